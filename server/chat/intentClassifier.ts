import { weighEvidence } from './language/evidence';
import { assessDependence, calculateContextBonus } from './language/followUps';
import { hasForeignSubject } from './language/foreignSubjects';
import { rewriteHarmlessWording } from './language/harmlessWording';
import {
  findPossibleMedicalName,
  hasMedicalTerm,
  isHarmless,
  removeRideMoments,
} from './language/healthRules';
import { scoreIntents, type KnownIntent } from './language/intentModel';
import { isKnownWord } from './language/spelling';
import { hasConcept, joinClauses, parseClauses, type Utterance } from './language/utterance';
import { isRequest } from './language/words';

export type Intent = KnownIntent | 'unknown';

const MIN_SCORE = 0.3;
/**
 * A medical score from `decisive` always wins. One from `plausible` wins within `margin` of the
 * best score, and otherwise adds a caution to the answer.
 */
const MEDICAL_SCORES = { decisive: 0.4, plausible: 0.2, margin: 0.15 };
const MIN_SCORED_CLAUSE_WORD_COUNT = 3;
/** Each half of a message needs this score to be answered as a question of its own. */
const MIN_SEPARATE_QUESTION_SCORE = 0.6;

interface Classification {
  intent: Intent;
  /** Every known intent, from the nearest to the farthest. */
  nearestIntents: KnownIntent[];
  /** True if the message might describe a symptom, whatever its intent. */
  hasHealthHint: boolean;
}

export function isTrainingIntent(intent: Intent): boolean {
  return intent !== 'unknown' && !intent.startsWith('decline_');
}

async function rankIntents(utterance: Utterance, previousIntent?: Intent) {
  const bonus = previousIntent === 'decline_off_topic' ? 0 : calculateContextBonus(utterance);
  return (await scoreIntents(utterance))
    .map(({ intent, score }) => {
      const modelScore = intent === 'decline_medical' && isHarmless(utterance) ? 0 : score;
      const contextScore = intent === previousIntent ? bonus : 0;
      return {
        intent,
        modelScore,
        score: modelScore + weighEvidence(utterance, intent) + contextScore,
      };
    })
    .sort((a, b) => b.score - a.score);
}
type Ranking = Awaited<ReturnType<typeof rankIntents>>;

function getMedicalScore(ranking: Ranking): number {
  return ranking.find(({ intent }) => intent === 'decline_medical')!.modelScore;
}

function isRankedMedical(ranking: Ranking): boolean {
  const { decisive, plausible, margin } = MEDICAL_SCORES;
  return (
    getMedicalScore(ranking) >= Math.min(decisive, Math.max(plausible, ranking[0]!.score - margin))
  );
}

/** Ranks each statement alone, because a training question dilutes the symptom next to it. */
function rankStatements(clauses: Utterance[]): Promise<Ranking[]> {
  const statements = clauses.filter(
    ({ words }) =>
      clauses.length > 1 && words.length >= MIN_SCORED_CLAUSE_WORD_COUNT && !isRequest(words),
  );
  return Promise.all(statements.map((statement) => rankIntents(removeRideMoments(statement))));
}

async function classifyWording(
  clauses: Utterance[],
  previousIntent?: Intent,
): Promise<Classification> {
  const utterance = joinClauses(clauses);
  const ranking = await rankIntents(utterance, previousIntent);
  const nearestIntents = ranking.map(({ intent }) => intent);
  const best = ranking[0]!;
  const isIntelligible = utterance.words.some((word) => isKnownWord(word) || /\d/.test(word));

  const rankings = [ranking, ...(await rankStatements(clauses))];
  const mayBeMedical =
    rankings.some(isRankedMedical) ||
    (best.intent !== 'decline_off_topic' && findPossibleMedicalName(utterance) !== undefined);
  if (hasMedicalTerm(utterance) || (isIntelligible && mayBeMedical))
    return { intent: 'decline_medical', nearestIntents, hasHealthHint: true };

  const isAboutOtherSubject = isTrainingIntent(best.intent) && hasForeignSubject(clauses);
  const isConfident = isIntelligible && best.score >= MIN_SCORE && !isAboutOtherSubject;
  return {
    intent: isConfident ? best.intent : 'unknown',
    nearestIntents,
    hasHealthHint:
      (Math.max(...rankings.map(getMedicalScore)) >= MEDICAL_SCORES.plausible &&
        assessDependence(utterance) !== 'fragment' &&
        !hasConcept(utterance, 'fresh')) ||
      hasConcept(utterance, 'ache', 'bodyPart'),
  };
}

/** Withdraws a medical refusal if the message has no sign of a symptom without its harmless wording. */
export async function classifyClauses(
  clauses: Utterance[],
  previousIntent?: Intent,
): Promise<Classification> {
  const original = await classifyWording(clauses, previousIntent);
  const rewrite = original.intent === 'decline_medical' && rewriteHarmlessWording(clauses);
  if (!rewrite || hasConcept(joinClauses(rewrite.clauses), 'abnormality')) return original;
  const rewritten = await classifyWording(rewrite.clauses, previousIntent);
  return rewritten.hasHealthHint
    ? original
    : { ...rewritten, hasHealthHint: rewrite.hasHealthHint };
}

export interface Question {
  utterance: Utterance;
  intent: KnownIntent;
}

/** Returns two questions if a later clause asks about another training subject, else undefined. */
export async function splitQuestions(
  clauses: Utterance[],
): Promise<[Question, Question] | undefined> {
  const splitIndex = clauses.flatMap(({ words }, index) => (isRequest(words) ? index : []))[1];
  if (!splitIndex) return undefined;
  const [first, second] = await Promise.all(
    [clauses.slice(0, splitIndex), clauses.slice(splitIndex)]
      .map(joinClauses)
      .map(async (utterance) => {
        const { intent, score } = (await rankIntents(utterance))[0]!;
        return (
          isTrainingIntent(intent) && score >= MIN_SEPARATE_QUESTION_SCORE && { utterance, intent }
        );
      }),
  );
  return first && second && first.intent !== second.intent ? [first, second] : undefined;
}

export async function classifyIntent(text: string, previousIntent?: Intent): Promise<Intent> {
  return (await classifyClauses(parseClauses(text), previousIntent)).intent;
}
