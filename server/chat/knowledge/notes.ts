import type { Concept } from '../language/lexicon';
import type { Utterance } from '../language/utterance';

/** Texts by the concept that asks for them, most specific first. */
export type Notes = Partial<Record<Concept, string>>;

export function listNotes(notes: Notes, { concepts }: Utterance): string[] {
  return Object.entries(notes)
    .filter(([concept]) => concepts.has(concept as Concept))
    .map(([, text]) => text);
}
