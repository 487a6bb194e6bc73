import { weighEvidence } from './language/evidence';
import { scoreIntents, type KnownIntent } from './language/intentModel';
import { isSubjectConcept } from './language/lexicon';
import { MEDICAL_SUFFIX_PATTERN } from './language/medicalTerms';
import { hasConcept, parseUtterance, type Utterance } from './language/utterance';

export type Intent = KnownIntent | 'unknown';

const MIN_SCORE = 0.22;
/** From this score a question is declined as medical, even if another intent scores higher. */
const MIN_MEDICAL_SCORE = 0.36;
const MAX_FRAGMENT_WORD_COUNT = 4;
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
    utterance.words.some((word) => MEDICAL_SUFFIX_PATTERN.test(word))
  );
}

/** Whether the wording depends on the previous message, as in "and for 3 hours?". */
export function isFollowUp({ words }: Utterance): boolean {
  return (
    words.length <= MAX_FRAGMENT_WORD_COUNT ||
    FOLLOW_UP_OPENING.test(words.join(' ')) ||
    words.some((word) => REFERRING_WORDS.has(word))
  );
}

/** Returns what the previous intent adds to its own score. */
function calculateContextBonus(utterance: Utterance): number {
  if (hasConcept(utterance, 'greeting', 'thanks', 'identity')) return 0;
  const hasSubject = [...utterance.concepts].some(isSubjectConcept);
  if (isFollowUp(utterance)) return hasSubject ? 0.6 : 1.3;
  return hasSubject ? 0.1 : 0.3;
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
  if (medicalScore >= MIN_MEDICAL_SCORE || isMedicalQuestion(utterance))
    return { intent: 'decline_medical', nearestIntents };
  const best = ranking[0]!;
  const isConfident = utterance.words.length > 0 && best.score >= MIN_SCORE;
  return { intent: isConfident ? best.intent : 'unknown', nearestIntents };
}

export function classifyIntent(text: string, previousIntent?: Intent): Intent {
  return rankIntents(parseUtterance(text), previousIntent).intent;
}
