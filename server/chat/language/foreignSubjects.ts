import type { Concept } from './lexicon';
import { isCoachingWord } from './spelling';
import { hasConcept, type Utterance } from './utterance';
import { isRequest } from './words';

const OBJECT_PATTERN = /\b(?:my|our|the|an?) (\w+)/g;
const DEFINED_TERM_PATTERN = /^(?:whats|what is|what are) (?:an? |my )?(\w+)/g;
const CYCLING_CONCEPTS: Concept[] = [
  'workout',
  'workoutName',
  'interval',
  'event',
  'ftp',
  'power',
  'rideMetric',
];

/**
 * True for "move my haircut to Friday" and "what is hypoxic training": the wording of a training
 * question, about something that the coach has no word for.
 */
export function hasForeignSubject(clauses: readonly Utterance[]): boolean {
  const isAboutCycling = clauses.some((clause) => hasConcept(clause, ...CYCLING_CONCEPTS));
  const patterns = isAboutCycling ? [DEFINED_TERM_PATTERN] : [DEFINED_TERM_PATTERN, OBJECT_PATTERN];
  return clauses
    .filter(({ words, concepts }) => isRequest(words) && !concepts.has('workoutName'))
    .flatMap(({ words }) => patterns.flatMap((pattern) => [...words.join(' ').matchAll(pattern)]))
    .some(([, word]) => !isCoachingWord(word!));
}
