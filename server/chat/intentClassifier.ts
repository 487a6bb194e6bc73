import { weighEvidence } from './language/evidence';
import { scoreIntents, type KnownIntent } from './language/intentModel';
import { DISCLOSURE_PATTERN, MEDICAL_SUFFIX_PATTERN } from './language/medicalTerms';
import { isKnownWord } from './language/spelling';
import { hasConcept, hasSubject, parseUtterance, type Utterance } from './language/utterance';
import { splitWords } from './language/words';

export type Intent = KnownIntent | 'unknown';

const MIN_SCORE = 0.22;
/**
 * A medical score from `decisive` always wins. One from `plausible` wins within `margin` of the
 * best score, and otherwise adds a caution to the answer.
 */
const MEDICAL_SCORES = { decisive: 0.4, plausible: 0.2, margin: 0.15 };

/** What the previous intent adds to its own score. */
const CONTEXT_BONUSES = {
  fragment: { withSubject: 0.6, withoutSubject: 1.3 },
  reference: { withSubject: 0.35, withoutSubject: 0.8 },
  none: { withSubject: 0.1, withoutSubject: 0.2 },
};
const MAX_WORD_COUNTS = { fragment: 2, reference: 4 };
const FOLLOW_UP_OPENING =
  /^(and|but|so|or|ok|okay|then|also|even|actually|by how|for \d+|(what|how) (about|if))\b/;
const REFERRING_WORDS = new Set([
  'it',
  'that',
  'those',
  'them',
  'they',
  'instead',
  'then',
  'one',
  'though',
]);

/** Function words, times and units. No combination of them and numbers describes a symptom. */
const NEUTRAL_WORDS = new Set(
  splitWords(`and but so or ok okay also what how about a an the it that this those them one two three
    four five six for in on at of to from by than since until before after during ago earlier later
    then now last next past previous following instead today tonight tomorrow yesterday morning
    afternoon evening night day days week weeks weekend month months year years season minute minutes
    hour hours km miles monday tuesday wednesday thursday friday saturday sunday january february
    march april may june july august september october november december`),
);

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
      hasConcept(utterance, 'abnormality')) ||
    utterance.words.some((word) => MEDICAL_SUFFIX_PATTERN.test(word)) ||
    [...utterance.words.join(' ').matchAll(DISCLOSURE_PATTERN)].some(
      ([, word]) => !isKnownWord(word!),
    )
  );
}

function isMedicalScore(utterance: Utterance, medicalScore: number, bestScore: number): boolean {
  const isMuscleSoreness =
    hasConcept(utterance, 'muscle') && hasConcept(utterance, 'complaint', 'tired');
  const { decisive, plausible, margin } = MEDICAL_SCORES;
  return (
    !isMuscleSoreness && medicalScore >= Math.min(decisive, Math.max(plausible, bestScore - margin))
  );
}

/** How much the wording relies on the previous message: "and for 3 hours?" is a fragment. */
export function assessDependence(utterance: Utterance): keyof typeof CONTEXT_BONUSES {
  const { words } = utterance;
  if (hasConcept(utterance, 'greeting', 'thanks', 'identity', 'nextSession')) return 'none';
  if (words.length <= MAX_WORD_COUNTS.fragment || FOLLOW_UP_OPENING.test(words.join(' ')))
    return 'fragment';
  return words.length <= MAX_WORD_COUNTS.reference ||
    words.some((word) => REFERRING_WORDS.has(word))
    ? 'reference'
    : 'none';
}

function calculateContextBonus(utterance: Utterance): number {
  return CONTEXT_BONUSES[assessDependence(utterance)][
    hasSubject(utterance) ? 'withSubject' : 'withoutSubject'
  ];
}

/** The model scores "and since then" as medical, because riders date their symptoms with such words. */
function hasOnlyNeutralWords({ words }: Utterance): boolean {
  return words.every((word) => NEUTRAL_WORDS.has(word) || /^\d+$/.test(word));
}

interface Classification {
  intent: Intent;
  /** Every known intent, from the nearest to the farthest. */
  nearestIntents: KnownIntent[];
  /** True if the message might describe a symptom, whatever its intent. */
  hasHealthHint: boolean;
}

export async function classifyUtterance(
  utterance: Utterance,
  previousIntent?: Intent,
): Promise<Classification> {
  const bonus = previousIntent === 'decline_off_topic' ? 0 : calculateContextBonus(utterance);
  const scores = (await scoreIntents(utterance)).map(({ intent, score }) => ({
    intent,
    score: intent === 'decline_medical' && hasOnlyNeutralWords(utterance) ? 0 : score,
  }));
  const ranking = scores
    .map(({ intent, score }) => ({
      intent,
      score: score + weighEvidence(utterance, intent) + (intent === previousIntent ? bonus : 0),
    }))
    .sort((a, b) => b.score - a.score);
  const nearestIntents = ranking.map(({ intent }) => intent);
  const medicalScore = scores.find(({ intent }) => intent === 'decline_medical')!.score;
  const best = ranking[0]!;
  if (hasMedicalTerm(utterance) || isMedicalScore(utterance, medicalScore, best.score))
    return { intent: 'decline_medical', nearestIntents, hasHealthHint: true };

  const isIntelligible = utterance.words.some((word) => isKnownWord(word) || /\d/.test(word));
  const isConfident = isIntelligible && best.score >= MIN_SCORE;
  return {
    intent: isConfident ? best.intent : 'unknown',
    nearestIntents,
    hasHealthHint:
      (medicalScore >= MEDICAL_SCORES.plausible && assessDependence(utterance) !== 'fragment') ||
      hasConcept(utterance, 'ache', 'bodyPart'),
  };
}

export async function classifyIntent(text: string, previousIntent?: Intent): Promise<Intent> {
  return (await classifyUtterance(parseUtterance(text), previousIntent)).intent;
}
