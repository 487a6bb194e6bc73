import { stemmer } from 'stemmer';
import { ASPECT_TERMS, SUBJECT_TERMS } from './concepts';
import { MEDICAL_TERMS } from './medicalTerms';
import { splitWords } from './words';

const TERMS_BY_CONCEPT = { ...SUBJECT_TERMS, ...ASPECT_TERMS, ...MEDICAL_TERMS };
export type Concept = keyof typeof TERMS_BY_CONCEPT;

const MAX_TERM_WORD_COUNT = 4;

/** Words whose stem is another word with another meaning, as "fasted" and "fast". */
const UNSTEMMED_WORDS = new Set(
  splitWords(`squeezing shaking expecting crashed ringing collapsed
    ate stands stretching bailed fitness freshness normalized literally cooked fried smoked billing politics ironic
    fasted fasting tired skipped fatigued opener openers sweets chills poorly standing
    racing races operation logged busy sitting`),
);

export function stemWord(word: string): string {
  return UNSTEMMED_WORDS.has(word) ? word : stemmer(word);
}

const conceptsByTerm = new Map<string, Concept[]>();
for (const [concept, terms] of Object.entries(TERMS_BY_CONCEPT)) {
  for (const term of terms.split(',')) {
    const key = splitWords(term).map(stemWord).join(' ');
    conceptsByTerm.set(key, [...(conceptsByTerm.get(key) ?? []), concept as Concept]);
  }
}

export const LEXICON_WORDS = Object.values(TERMS_BY_CONCEPT).flatMap(splitWords);

export function findConcepts(words: readonly string[]): Set<Concept> {
  const stems = words.map(stemWord);
  const concepts = new Set<Concept>();
  for (let startIndex = 0; startIndex < stems.length; startIndex++) {
    for (let wordCount = 1; wordCount <= MAX_TERM_WORD_COUNT; wordCount++) {
      const term = stems.slice(startIndex, startIndex + wordCount).join(' ');
      conceptsByTerm.get(term)?.forEach((concept) => concepts.add(concept));
    }
  }
  return concepts;
}

export function isSubjectConcept(concept: Concept): boolean {
  return concept in SUBJECT_TERMS;
}
