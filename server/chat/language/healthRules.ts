import { findConcepts } from './lexicon';
import { isKnownWord } from './spelling';
import { hasConcept, type Utterance } from './utterance';
import { splitWords } from './words';

const MIN_DRUG_NAME_LENGTH = 5;

/** Before a word that is neither English nor cycling, these announce a condition or a drug. */
const DISCLOSURE_PATTERN =
  /\b(?:i have|i get|ive got|ive had|im on|taking|i take|took|put me on|started(?: on)?) (?:an? |some |bit |very |really |so |bad |mild )*([a-z]{4,})\b(?! to )/g;

/** After these, such a word names a location, an event or a product. */
const PROPER_NAME_MARKERS = new Set(splitWords('in at the near around up visiting called'));
const TRAVEL_PATTERN = /\b(off|going|flying|travell?ing|trip|driving|heading|flight) to$/;

export const OTHER_PERSON =
  '(?:wife|husband|partner|(?:girl|boy)?friend|mate|buddy|kid|child|children|son|daughter|baby|toddler|youngest|eldest|little one|mum|mom|dad|mother|father|brother|sister|boss|colleague|coach|nanny|childminder|dog|cat)s?';
/** Contexts in which the word replaced by "_" names a person. "Riding with _" also fits a condition. */
const PERSON_CONTEXT_PATTERN = new RegExp(
  String.raw`\b((my|our) ${OTHER_PERSON}|meet|meeting|racing against|(dinner|lunch|drinks|keep up) with) _|\bme and _ (are|will)\b|_ (and i are|wants|invited|asked|reckons|thinks)\b`,
);

/** Function words, times and units. No combination of them and numbers describes a symptom. */
const NEUTRAL_WORDS = new Set(
  splitWords(`and but so or ok okay also what how about a an the it is was that this those them one two
    three four five six for in on at of to from by than since until before after during ago earlier
    later then now last next past previous following instead today tonight tomorrow yesterday morning
    afternoon evening night day days week weeks weekend month months year years season minute minutes
    hour hours km miles monday tuesday wednesday thursday friday saturday sunday january february
    march april may june july august september october november december`),
);

const RIDE_MOMENT_PATTERN =
  /\b(on|in|during|after|since|by|at|mid|halfway through) (the |my |that |those |every |\w+days )?(last |first |final |hard |long )?(intervals?|reps?|sets?|efforts?|sprints?|rides?|workouts?|sessions?|ramp test|climbs?|descents?|end)\b/g;

/** Removes "on the last interval" and the like, which make a symptom resemble a training question. */
export function removeRideMoments({ words }: Utterance): Utterance {
  const keptWords = splitWords(words.join(' ').replace(RIDE_MOMENT_PATTERN, ''));
  return { words: keptWords, concepts: findConcepts(keptWords) };
}

/** These rules overrule the model: a missed health question costs more than a declined harmless one. */
export function hasMedicalTerm(utterance: Utterance): boolean {
  return (
    hasConcept(
      utterance,
      'warningSymptom',
      'selfHarm',
      'eatingDisorder',
      'symptom',
      'illness',
      'pregnancy',
      'condition',
      'medicine',
      'vulnerableBodyPart',
    ) ||
    (hasConcept(utterance, 'bodyPart') && hasConcept(utterance, 'complaint')) ||
    (hasConcept(utterance, 'bodyPart', 'muscle', 'heartRate') &&
      hasConcept(utterance, 'abnormality'))
  );
}

/** No list has every drug and condition, so any word that is neither English nor cycling may be one. */
export function findPossibleMedicalName({ words }: Utterance): string | undefined {
  const disclosedWords = [...words.join(' ').matchAll(DISCLOSURE_PATTERN)].map(([, word]) => word!);
  const otherWords = words.filter(
    (word, index) =>
      word.length >= MIN_DRUG_NAME_LENGTH &&
      !/\d/.test(word) &&
      !PROPER_NAME_MARKERS.has(words[index - 1] ?? '') &&
      !TRAVEL_PATTERN.test(`${words[index - 2]} ${words[index - 1]}`) &&
      !isKnownWord(word) &&
      !PERSON_CONTEXT_PATTERN.test(
        [
          ...words.slice(Math.max(0, index - 3), index),
          '_',
          ...words.slice(index + 1, index + 4),
        ].join(' '),
      ),
  );
  return [...disclosedWords, ...otherWords].find((word) => !isKnownWord(word));
}

/**
 * True for wording that the model mistakes for a symptom: how muscles feel, and "and since then", because
 * riders date their symptoms with such words.
 */
export function isHarmless(utterance: Utterance): boolean {
  return (
    (hasConcept(utterance, 'muscle') && hasConcept(utterance, 'complaint', 'tired', 'fresh')) ||
    utterance.words.every((word) => NEUTRAL_WORDS.has(word) || /^\d+$/.test(word))
  );
}
