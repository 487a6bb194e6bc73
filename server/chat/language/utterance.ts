import { findConcepts, type Concept } from './lexicon';
import { correctSpelling } from './spelling';
import { splitWords } from './words';

/** A rider's message after shorthand expansion and spelling correction. */
export interface Utterance {
  words: string[];
  concepts: ReadonlySet<Concept>;
}

export function parseUtterance(text: string): Utterance {
  // Without its apostrophe, "I'll" would be the symptom "ill".
  const words = splitWords(text.replace(/\bi['’]ll\b/gi, 'i will')).map(correctSpelling);
  return { words, concepts: findConcepts(words) };
}

export function hasConcept(
  { concepts }: Pick<Utterance, 'concepts'>,
  ...candidates: Concept[]
): boolean {
  return candidates.some((concept) => concepts.has(concept));
}
