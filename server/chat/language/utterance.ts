import { findConcepts, isSubjectConcept, type Concept } from './lexicon';
import { correctSpelling } from './spelling';
import { splitWords } from './words';
import { findNamedWorkouts } from './workoutNames';

/** Bounds the time that a long message of unknown words can take. */
const MAX_CORRECTED_WORD_COUNT = 80;

/** Concepts that are written as notation and not as words: "3x12", "40/20s", "IF 0.85". */
const NOTATIONS: [Concept, RegExp][] = [
  ['interval', /\b\d ?[x×] ?\d|\b[1-4][05]\/[1-4][05]s?\b/i],
  ['intensityFactor', /\b[Ii][Ff] (of |was |is )?[01]?\.\d|[a-z] IF\b/],
  ['condition', /\b(\d{3}|1,?[0-2]\d\d) ?(kcal|cal\w*) (a|per) day/i],
  ['illness', /\btemp(erature)? (of |is |was )?(3[89]|40|10[0-4])\b/i],
  ['abnormality', /\b(hr|heart rate|pulse)\b\D{1,20}\b2[1-9]\d\b(?! ?w)/i],
  ['aboveThreshold', /\b(if|intensity factor) (of |was |is )?1\.\d/i],
];

/** A rider's message after shorthand expansion and spelling correction. */
export interface Utterance {
  words: string[];
  concepts: ReadonlySet<Concept>;
}

export function parseUtterance(text: string): Utterance {
  // "I'll ride" is often typed like the symptom "ill".
  const words = splitWords(
    text.replace(/\bi['’]ll\b|\bill(?= (be|do|have|need|ride|miss|go|get|try)\b)/gi, 'i will'),
  ).map((word, index) => (index < MAX_CORRECTED_WORD_COUNT ? correctSpelling(word) : word));
  const concepts = findConcepts(words);
  for (const [concept, pattern] of NOTATIONS) if (pattern.test(text)) concepts.add(concept);
  if (findNamedWorkouts(text).length > 0) concepts.add('workoutName');
  return { words, concepts };
}

export function hasSubject({ concepts }: Utterance): boolean {
  return [...concepts].some(isSubjectConcept);
}

/** True if the message has a concept from each of `conceptGroups`. */
export function hasConceptCombination(utterance: Utterance, conceptGroups: Concept[][]): boolean {
  return conceptGroups.every((concepts) => hasConcept(utterance, ...concepts));
}

export function hasConcept(
  { concepts }: Pick<Utterance, 'concepts'>,
  ...candidates: Concept[]
): boolean {
  return candidates.some((concept) => concepts.has(concept));
}
