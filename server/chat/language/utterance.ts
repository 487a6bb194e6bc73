import { findConcepts, type Concept } from './lexicon';
import { correctSpelling } from './spelling';
import { splitWords } from './words';

/** Bounds the time that a long message of unknown words can take. */
const MAX_CORRECTED_WORD_COUNT = 80;

/** Concepts that are written as notation and not as words: "3x12", "40/20s", "IF 0.85". */
const NOTATIONS: [Concept, RegExp][] = [
  ['interval', /\b\d ?[x×] ?\d|\b[1-4][05]\/[1-4][05]s?\b/i],
  ['intensityFactor', /\b[Ii][Ff] (of |was |is )?[01]?\.\d|[a-z] IF\b/],
  ['condition', /\b(\d{3}|1,?[0-2]\d\d) ?(kcal|cal\w*) (a|per) day/i],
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
  return { words, concepts };
}

export function hasConcept(
  { concepts }: Pick<Utterance, 'concepts'>,
  ...candidates: Concept[]
): boolean {
  return candidates.some((concept) => concepts.has(concept));
}
