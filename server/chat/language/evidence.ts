import type { KnownIntent } from './intentModel';
import type { Concept } from './lexicon';
import { hasConceptCombination, type Utterance } from './utterance';

/** `weight` applies when the message has a concept from each group. */
type Evidence = [weight: number, ...conceptGroups: Concept[][]];

const CATEGORY: Concept[] = [
  'recoveryCategory',
  'z2Category',
  'sweetSpotCategory',
  'thresholdCategory',
  'vo2maxCategory',
  'intervalsCategory',
];
const SESSION: Concept[] = [...CATEGORY, 'workout', 'interval'];
const DAY: Concept[] = ['today', 'tomorrow', 'weekday'];
const METRIC: Concept[] = ['loadMetric', 'rideMetric', 'atl', 'ctl', 'score', 'intensityFactor'];
const READING: Concept[] = [
  'power',
  'heartRate',
  'cadence',
  'pacing',
  'target',
  'zone',
  'rideMetric',
];
const PERIOD: Concept[] = ['period', 'month', 'allTime'];

/** What a coach knows without examples. The strongest entry of an intent is added to its score. */
const EVIDENCE_BY_INTENT: Record<KnownIntent, Evidence[]> = {
  recommend_today_session: [
    [0.4, ['suggestion'], [...SESSION, 'today', 'minutes', 'hours']],
    [0.3, ['whatToDo'], ['today', 'minutes', 'hours']],
    [0.5, ['choice'], CATEGORY, ['today']],
    [0.7, ['secondRide']],
    [0.6, ['fresh', 'quick'], ['suggestion', 'whatToDo']],
    [0.2, ['easy', 'quick'], ['workout']],
  ],
  explain_workout: [
    [0.4, ['why', 'definition', 'technique'], SESSION],
    [0.4, ['cadence', 'erg', 'standing', 'coolDown', 'workoutName']],
    [1.2, ['workoutName'], ['timeTrial']],
    [0.7, ['climbing', 'strength', 'intervalsCategory'], ['improve']],
    [0.7, ['polarised']],
    [0.7, ['technique'], ['feel']],
  ],
  adjust_workout_difficulty: [
    [0.7, ['easier', 'harder', 'shorter', 'longer', 'difficulty', 'extraInterval']],
    [0.5, ['midRide', 'progression'], SESSION],
    [1.2, ['easier', 'harder'], ['sweat']],
    [0.6, ['percent'], ['easy', 'hard']],
    [0.3, ['percent']],
  ],
  reschedule_session: [
    [0.9, ['move', 'unavailable'], [...DAY, 'week']],
    [0.5, ['move', 'unavailable']],
    [0.9, ['permanent'], ['weekday']],
    [0.4, ['instead', 'permanent', 'backToBack', 'travel'], DAY],
  ],
  handle_missed_session: [
    [0.8, ['missed']],
    [0.4, ['credit'], ['workout']],
    [0.6, ['comeback'], ['week', 'month']],
    [0.55, ['didNot'], ['recentRide', 'weekday', 'week']],
  ],
  explain_weekly_plan: [
    [0.35, ['plan']],
    [0.35, ['why'], ['week', 'restDay']],
    [0.15, ['week']],
    [0.8, ['tss'], ['target', 'plan']],
    [0.6, ['hardDay'], ['week']],
    [0.5, ['nextWeek']],
  ],
  prepare_for_event: [
    [0.9, ['event', 'groupRide'], ['prepare', 'taper', 'warmUp', 'dayBefore']],
    [1, ['groupRide'], ['hardDay', 'credit']],
    [0.5, ['event', 'groupRide', 'fitnessLoss']],
  ],
  advise_fuelling: [
    [1.1, ['food']],
    [0.6, ['weightLoss', 'supplement', 'gram', 'bonk', 'protein']],
    [1.1, ['alcohol'], ['appraisal', 'before', 'after', 'recover']],
  ],
  advise_hydration: [[1, ['drink']]],
  explain_fitness_metrics: [
    [0.7, METRIC, ['definition', 'trend', 'why']],
    [1.1, ['score'], ['definition', 'trend', 'why', 'didNot']],
    [0.8, ['projection'], ['tsb', 'ctl']],
    [0.4, ['loadMetric', 'atl', 'score']],
  ],
  advise_recovery: [
    [0.7, ['tired', 'recoveryAid', 'overtraining']],
    [1, ['muscle'], ['complaint', 'tired']],
    [0.4, ['ache']],
    [1.3, ['nextHardDay'], ['pastTense']],
    [0.9, ['nextHardDay']],
    [0.5, ['sleep']],
    [0.9, ['recover'], ['choice'], ['recoveryCategory', 'easy']],
    [0.25, ['recover']],
  ],
  advise_ftp: [
    [0.8, ['ftp']],
    [1.2, ['aboveThreshold']],
  ],
  review_ride: [
    [0.7, ['review']],
    [0.6, ['recentRide'], READING],
    [0.9, ['why'], ['heartRate', 'rideMetric'], ['today', 'weekday']],
    [0.45, ['pastTense'], ['recentRide', 'today', 'weekday', ...READING]],
  ],
  query_ride_history: [
    [0.8, ['total', 'record', 'average', 'hours', 'distance', 'howMuch'], PERIOD],
    [0.6, ['total', 'record', 'when', 'howMuch'], ['pastTense']],
    [0.4, ['record'], ['power']],
    [2, ['burned'], ['work'], ['pastTense', 'week', ...PERIOD]],
  ],
  decline_medical: [],
  decline_off_topic: [
    [1.3, ['unrelated']],
    [0.8, ['equipment', 'appSupport', 'deviceSupport', 'rideSupport', 'exportSupport']],
    [2.5, ['untracked']],
  ],
};

export function weighEvidence(utterance: Utterance, intent: KnownIntent): number {
  const weights = EVIDENCE_BY_INTENT[intent].map(([weight, ...conceptGroups]) =>
    hasConceptCombination(utterance, conceptGroups) ? weight : 0,
  );
  return Math.max(0, ...weights);
}
