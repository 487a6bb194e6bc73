import measureEditDistance from 'damerau-levenshtein';
import backgroundPhrases from './backgroundPhrases.json';
import { ENGLISH_WORDS } from './englishWords';
import { CONCEPTS_BY_DICTIONARY_WORD, LEXICON_WORDS, stemWord } from './lexicon';
import trainingPhrases from './trainingPhrases.json';
import { splitWords } from './words';
import { WORKOUT_NAME_WORDS } from './workoutNames';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

const countsByWord = new Map<string, number>();
for (const word of [
  ...[...Object.values(trainingPhrases).flat(), ...backgroundPhrases].flatMap(splitWords),
  ...LEXICON_WORDS,
  ...WORKOUT_NAME_WORDS,
]) {
  countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
}
/** Most frequent first, which breaks ties between equally near corrections. */
const vocabulary = [...countsByWord].sort((a, b) => b[1] - a[1]).map(([word]) => word);

const vocabularyStems = new Set(vocabulary.map(stemWord));
const familiarStems = new Set(
  [...LEXICON_WORDS, ...vocabulary.filter((word) => countsByWord.get(word)! > 1)].map(stemWord),
);

const { decline_medical, decline_off_topic, ...answeredPhrases } = trainingPhrases;
const coachingStems = new Set(
  [...LEXICON_WORDS, ...Object.values(answeredPhrases).flat().flatMap(splitWords)].map(stemWord),
);

/** False for a stem that is in no concept and in at most one training phrase. */
export function isFamiliarStem(stem: string): boolean {
  return familiarStems.has(stem);
}

/** True for a number, and for a word of a concept or of a phrase that the coach answers. */
export function isCoachingWord(word: string): boolean {
  return /\d/.test(word) || coachingStems.has(stemWord(word));
}

export function isKnownWord(word: string): boolean {
  if (ENGLISH_WORDS.has(word) || CONCEPTS_BY_DICTIONARY_WORD.has(word) || countsByWord.has(word))
    return true;
  return /(s|ed|ing)$/.test(word) && vocabularyStems.has(stemWord(word));
}

/** Returns the nearest vocabulary word. English words are kept, so "paint" is never "pain". */
export function correctSpelling(word: string): string {
  if (isKnownWord(word) || word.length < MIN_CORRECTED_LENGTH || /\d/.test(word)) return word;

  let nearestWord = word;
  let maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  for (const candidate of vocabulary) {
    if (candidate[0] !== word[0] || Math.abs(candidate.length - word.length) > maxEditCount)
      continue;
    const { steps } = measureEditDistance(word, candidate);
    if (steps > maxEditCount) continue;
    if (steps === 1) return candidate;
    nearestWord = candidate;
    maxEditCount = steps - 1;
  }
  return nearestWord;
}
