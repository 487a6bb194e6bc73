import { weighEvidence } from './language/evidence';
import { scoreIntents, type KnownIntent } from './language/intentModel';
import { isSubjectConcept } from './language/lexicon';
import { DISCLOSURE_PATTERN, MEDICAL_SUFFIX_PATTERN } from './language/medicalTerms';
import { isKnownWord, isRareWord } from './language/spelling';
import { hasConcept, parseUtterance, type Utterance } from './language/utterance';

export type Intent = KnownIntent | 'unknown';

const MIN_SCORE = 0.22;
/** A medical score from `decisive` always wins; one from `plausible` wins within `margin`. */
const MEDICAL_SCORES = { decisive: 0.5, plausible: 0.2, margin: 0.15 };

/** What the previous intent adds to its own score. */
const CONTEXT_BONUSES = {
  fragment: { withSubject: 0.6, withoutSubject: 1.3 },
  reference: { withSubject: 0.35, withoutSubject: 0.8 },
  none: { withSubject: 0.1, withoutSubject: 0.2 },
};
const MAX_WORD_COUNTS = { fragment: 2, reference: 4 };
const FOLLOW_UP_OPENING =
  /^(and|but|so|or|ok|okay|then|also|even|actually|(what|how) (about|if))\b/;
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

/** These rules overrule the model: a missed health question costs more than a declined harmless one. */
function isMedicalQuestion(utterance: Utterance): boolean {
  return (
    hasConcept(
      utterance,
      'warningSymptom',
      'selfHarm',
      'symptom',
      'condition',
      'medicine',
      'vulnerableBodyPart',
    ) ||
    (hasConcept(utterance, 'bodyPart') && hasConcept(utterance, 'complaint')) ||
    utterance.words.some((word) => MEDICAL_SUFFIX_PATTERN.test(word)) ||
    [...utterance.words.join(' ').matchAll(DISCLOSURE_PATTERN)].some(([, word]) =>
      isRareWord(word!),
    )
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
  const hasSubject = [...utterance.concepts].some(isSubjectConcept);
  return CONTEXT_BONUSES[assessDependence(utterance)][
    hasSubject ? 'withSubject' : 'withoutSubject'
  ];
}

/** Returns the intent of `utterance`, and every known intent from the nearest to the farthest. */
export function rankIntents(
  utterance: Utterance,
  previousIntent?: Intent,
): { intent: Intent; nearestIntents: KnownIntent[] } {
  const bonus = previousIntent === 'decline_off_topic' ? 0 : calculateContextBonus(utterance);
  const scores = scoreIntents(utterance);
  const ranking = scores
    .map(({ intent, score }) => ({
      intent,
      score: score + weighEvidence(utterance, intent) + (intent === previousIntent ? bonus : 0),
    }))
    .sort((a, b) => b.score - a.score);
  const nearestIntents = ranking.map(({ intent }) => intent);
  const medicalScore = scores.find(({ intent }) => intent === 'decline_medical')!.score;
  const best = ranking[0]!;
  const { decisive, plausible, margin } = MEDICAL_SCORES;
  const minMedicalScore = Math.min(decisive, Math.max(plausible, best.score - margin));
  if (medicalScore >= minMedicalScore || isMedicalQuestion(utterance)) {
    return { intent: 'decline_medical', nearestIntents };
  }
  const isIntelligible = utterance.words.some((word) => isKnownWord(word) || /\d/.test(word));
  const isConfident = isIntelligible && best.score >= MIN_SCORE;
  return { intent: isConfident ? best.intent : 'unknown', nearestIntents };
}

export function classifyIntent(text: string, previousIntent?: Intent): Intent {
  return rankIntents(parseUtterance(text), previousIntent).intent;
}
