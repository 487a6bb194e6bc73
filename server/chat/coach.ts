import { joinSentences } from '@/domain/analysis/wording';
import type { LocalDate } from '@/domain/calendar';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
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
import { assessDependence, classifyUtterance } from './intentClassifier';
import { HEALTH_CAUTION, HEALTH_REMINDER } from './knowledge/safety';
import type { KnownIntent } from './language/intentModel';
import { convertToDigits } from './language/quantities';
import { hasSubject, parseUtterance } from './language/utterance';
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

export async function answerQuestion(
  context: ServerContext,
  rider: Rider,
  { question, today, previousTopic }: { question: string; today: LocalDate; previousTopic?: Topic },
): Promise<Reply & { topic: Topic }> {
  const utterance = parseUtterance(question);
  const { intent, nearestIntents, hasHealthHint } = await classifyUtterance(
    utterance,
    previousTopic?.intent,
  );
  const text = convertToDigits(utterance.words.join(' '));
  const dependence = assessDependence(utterance);
  const previous = (dependence !== 'none' && previousTopic) || {};
  const isElliptical =
    dependence === 'fragment' && intent === previousTopic?.intent && !hasSubject(utterance);
  const reply =
    intent === 'unknown'
      ? admitUncertainty(nearestIntents)
      : await ANSWERS[intent]({
          ...utterance,
          context,
          rider,
          today,
          text,
          previous,
          isElliptical,
        });
  const isTrainingAnswer = intent !== 'unknown' && !intent.startsWith('decline_');
  const caution =
    previousTopic?.intent === 'decline_medical' ? HEALTH_REMINDER : hasHealthHint && HEALTH_CAUTION;
  return {
    ...reply,
    text: joinSentences(reply.text, isTrainingAnswer && caution),
    topic: { concepts: [...utterance.concepts], ...reply.topic, intent },
  };
}
