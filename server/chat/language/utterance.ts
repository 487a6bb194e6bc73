import { findConcepts, isSubjectConcept, type Concept } from './lexicon';
import { MEDICAL_PATTERNS } from './medicalTerms';
import { correctSpelling } from './spelling';
import { splitClauses, splitWords } from './words';
import { findNamedWorkouts } from './workoutNames';

/** Bounds the time that a long message of unknown words can take. */
const MAX_CORRECTED_WORD_COUNT = 80;

/** Concepts that are written as notation and not as words: "3x12", "40/20s", "IF 0.85". */
const NOTATIONS: (readonly [Concept, RegExp])[] = [
  ['interval', /\b\d ?[x×] ?\d|\b[1-4][05]\/[1-4][05]s?\b/i],
  ['intensityFactor', /\b[Ii][Ff] (of |was |is )?[01]?\.\d|[a-z] IF\b/],
  ['aboveThreshold', /\b(if|intensity factor) (of |was |is )?1\.\d/i],
  ...MEDICAL_PATTERNS,
];

/** One or more clauses of a message, after shorthand expansion and spelling correction. */
export interface Utterance {
  words: string[];
  concepts: ReadonlySet<Concept>;
}

export function parseClauses(text: string): Utterance[] {
  let wordCount = 0;
  return splitClauses(text).map((clause) => {
    const words = splitWords(clause).map((word) =>
      wordCount++ < MAX_CORRECTED_WORD_COUNT ? correctSpelling(word) : word,
    );
    const concepts = findConcepts(words);
    for (const [concept, pattern] of NOTATIONS) if (pattern.test(clause)) concepts.add(concept);
    if (findNamedWorkouts(clause).length > 0) concepts.add('workoutName');
    return { words, concepts };
  });
}

export function joinClauses(clauses: readonly Utterance[]): Utterance {
  return {
    words: clauses.flatMap(({ words }) => words),
    concepts: new Set(clauses.flatMap(({ concepts }) => [...concepts])),
  };
}

export function parseUtterance(text: string): Utterance {
  return joinClauses(parseClauses(text));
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
