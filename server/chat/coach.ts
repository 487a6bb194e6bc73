import { isDeepStrictEqual } from 'node:util';
import { joinParagraphs, joinSentences } from '@/domain/analysis/wording';
import type { ChatExchange } from '@/domain/contract/chat';
import { answerConfirmation, NEGATED_CHANGE_REPLY } from './answers/confirmation';
import { admitUncertainty, declineMedical, declineOffTopic } from './answers/declines';
import { adjustDifficulty } from './answers/difficulty';
import { prepareForEvent } from './answers/eventPreparation';
import { explainFitnessMetrics } from './answers/fitnessMetrics';
import { adviseFtp } from './answers/ftp';
import { adviseFuelling } from './answers/fuelling';
import { queryRideHistory } from './answers/history';
import { adviseHydration } from './answers/hydration';
import { handleMissedSession } from './answers/missedSession';
import { adviseRecovery } from './answers/recovery';
import { rescheduleSession } from './answers/reschedule';
import { reviewRide } from './answers/rideReview';
import { recommendSession } from './answers/sessionChoice';
import { explainWeeklyPlan } from './answers/weeklyPlan';
import { explainWorkout } from './answers/workoutGuide';
import {
  classifyClauses,
  isTrainingIntent,
  splitQuestions,
  type Intent,
  type Question,
} from './intentClassifier';
import { HEALTH_CAUTION, HEALTH_REMINDER, NO_TRAINING_NOTE } from './knowledge/safety';
import { expandDayRanges } from './language/dates';
import { assessDependence } from './language/followUps';
import type { KnownIntent } from './language/intentModel';
import { removeNegatedChanges } from './language/negation';
import { convertToDigits } from './language/quantities';
import { hasSubject, joinClauses, parseClauses, type Utterance } from './language/utterance';
import { isRequest } from './language/words';
import type { Reply, Topic } from './reply';
import { providePlan, type Answer, type Turn } from './turn';

const ANSWERS: Record<KnownIntent, Answer<Turn>> = {
  recommend_today_session: providePlan(recommendSession),
  explain_workout: providePlan(explainWorkout),
  adjust_workout_difficulty: providePlan(adjustDifficulty),
  reschedule_session: providePlan(rescheduleSession),
  handle_missed_session: providePlan(handleMissedSession),
  explain_weekly_plan: providePlan(explainWeeklyPlan),
  prepare_for_event: providePlan(prepareForEvent),
  advise_fuelling: providePlan(adviseFuelling),
  advise_hydration: providePlan(adviseHydration),
  explain_fitness_metrics: providePlan(explainFitnessMetrics),
  advise_recovery: providePlan(adviseRecovery),
  advise_ftp: adviseFtp,
  review_ride: reviewRide,
  query_ride_history: queryRideHistory,
  decline_medical: declineMedical,
  decline_off_topic: declineOffTopic,
};

/** These answers tell the rider to train, so none may follow a warning symptom. */
const PRESCRIBING_INTENTS: Intent[] = [
  'recommend_today_session',
  'adjust_workout_difficulty',
  'advise_recovery',
  'handle_missed_session',
  'prepare_for_event',
  'advise_ftp',
];

const PLAN_CHANGE_INTENTS: Intent[] = [
  'reschedule_session',
  'adjust_workout_difficulty',
  'prepare_for_event',
  'advise_recovery',
  'explain_weekly_plan',
];

type ChatScope = Pick<Turn, 'context' | 'rider' | 'today'>;
type PastExchange = Pick<ChatExchange, 'isUrgent' | 'proposal'> & { topic: Topic };
type CoachReply = Reply & { topic: Topic };

async function answerQuestion(
  scope: ChatScope,
  { utterance, intent }: Question,
  previous: Partial<Topic>,
): Promise<CoachReply> {
  const reply = await ANSWERS[intent]({
    ...scope,
    ...utterance,
    text: expandDayRanges(convertToDigits(utterance.words.join(' '))),
    previous,
    isElliptical:
      assessDependence(utterance) === 'fragment' &&
      intent === previous.intent &&
      !hasSubject(utterance),
  });
  return {
    ...reply,
    text: joinSentences(reply.text),
    topic: { concepts: [...utterance.concepts], ...reply.topic, intent },
  };
}

function selectInheritedTopic(utterance: Utterance, topic?: Topic): Partial<Topic> {
  return topic && assessDependence(utterance) !== 'none' ? topic : {};
}

async function answerQuestionPair(
  scope: ChatScope,
  questions: [Question, Question],
  previousTopic?: Topic,
): Promise<CoachReply> {
  const first = await answerQuestion(
    scope,
    questions[0],
    selectInheritedTopic(questions[0].utterance, previousTopic),
  );
  const second = await answerQuestion(
    scope,
    questions[1],
    selectInheritedTopic(questions[1].utterance, first.topic),
  );
  // The second change depends on whether the rider applies the first.
  if (first.proposal && second.proposal)
    return {
      ...first,
      text: joinParagraphs(
        first.text,
        'I change one thing at a time, so ask me for the other next.',
      ),
    };
  return {
    ...second,
    text: joinParagraphs(first.text, second.text),
    links: [...(first.links ?? []), ...(second.links ?? [])].filter(
      (link, index, links) => links.findIndex((other) => isDeepStrictEqual(other, link)) === index,
    ),
    proposal: first.proposal ?? second.proposal,
  };
}

async function answerClauses(
  scope: ChatScope,
  clauses: Utterance[],
  conversation: PastExchange[],
): Promise<CoachReply> {
  const utterance = joinClauses(clauses);
  const previousTopic = conversation[0]?.topic;
  const proposal = conversation.slice(0, 2).find((exchange) => exchange.proposal)?.proposal;
  const confirmation = proposal && answerConfirmation(utterance, proposal);
  if (confirmation) return { ...confirmation, topic: previousTopic! };

  const { intent, nearestIntents, hasHealthHint } = await classifyClauses(
    clauses,
    previousTopic?.intent,
  );
  const otherClauses = removeNegatedChanges(clauses);
  if (PLAN_CHANGE_INTENTS.includes(intent) && otherClauses.length < clauses.length) {
    return otherClauses.some((clause) => isRequest(clause.words) || hasSubject(clause))
      ? answerClauses(scope, otherClauses, conversation)
      : { ...NEGATED_CHANGE_REPLY, topic: { intent } };
  }
  if (intent === 'unknown') return { ...admitUncertainty(nearestIntents), topic: { intent } };
  const questions = isTrainingIntent(intent) ? await splitQuestions(clauses) : undefined;
  const intents = [intent, ...(questions ?? []).map((question) => question.intent)];
  const wasUrgent = conversation.some(({ isUrgent }) => isUrgent);
  if (wasUrgent && intents.some((candidate) => PRESCRIBING_INTENTS.includes(candidate)))
    return { text: NO_TRAINING_NOTE, topic: { intent } };

  const reply = questions
    ? await answerQuestionPair(scope, questions, previousTopic)
    : await answerQuestion(
        scope,
        { utterance, intent },
        selectInheritedTopic(utterance, previousTopic),
      );
  const caution =
    wasUrgent || previousTopic?.intent === 'decline_medical'
      ? HEALTH_REMINDER
      : hasHealthHint && HEALTH_CAUTION;
  return caution && isTrainingIntent(intent)
    ? { ...reply, text: joinParagraphs(reply.text, caution) }
    : reply;
}

/** `conversation` holds the exchanges that the message may follow up on, newest first. */
export function answerMessage(
  scope: ChatScope,
  message: string,
  conversation: PastExchange[],
): Promise<CoachReply> {
  return answerClauses(scope, parseClauses(message), conversation);
}
