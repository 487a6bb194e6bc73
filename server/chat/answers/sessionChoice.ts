import { BIG_DAY_TSS } from '@/domain/analysis/rideFacts';
import { describeDuration, describeOnDay, joinSentences } from '@/domain/analysis/wording';
import { shiftDate } from '@/domain/calendar';
import { findMinBy } from '@/domain/plan/aggregation';
import { MAX_DAY_MINUTES, MIN_DAY_MINUTES } from '@/domain/plan/availability';
import { isEasyCategory, isHardCategory, listCandidates } from '@/domain/plan/catalog';
import type { Prescription } from '@/domain/plan/planItem';
import { calculateProgression } from '@/domain/plan/progression';
import { sumRideTss } from '@/domain/plan/rideMatching';
import { findBundledWorkout } from '@/domain/workout/library';
import { WORKOUT_CATEGORIES, type WorkoutCategory } from '@/domain/workout/workout';
import { listWeekItems } from '../../analysis/nextPlanItem';
import { findPlanDay } from '../data/planLookup';
import { CATEGORY_GUIDES } from '../knowledge/workouts';
import { findDates } from '../language/dates';
import { findDurationSec } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { findCategories, routeByAspect, type PlanTurn } from '../turn';
import { offerAvailableTime } from './moveSession';
import { describeForm, describeSession, FORM_LIMITS, linkWorkout } from './phrases';
import { explainPlanDay } from './weeklyPlan';
import { explainWorkout } from './workoutGuide';

const SHORTENING_STEP_SEC = 15 * 60;
const MAX_MINUTES = { recovery: 45, intense: 90 };

/** Returns the workout that best fills `durationSec` at the level that the plan gives the rider. */
export function chooseWorkout(
  { week, load, today, rider }: PlanTurn,
  category: WorkoutCategory,
  durationSec: number,
  rejectedWorkoutId?: string,
): Prescription {
  const maxMinutes =
    category === 'z2'
      ? MAX_DAY_MINUTES
      : MAX_MINUTES[category === 'recovery' ? 'recovery' : 'intense'];
  const minutes = Math.min(maxMinutes, Math.max(MIN_DAY_MINUTES, Math.floor(durationSec / 60)));
  const plannedId = listWeekItems(week).find((item) => item.category === category)?.workoutId;
  const { level } =
    findBundledWorkout(plannedId ?? '') ??
    calculateProgression({ rides: [], ctl: load.current.ctl, today, ftpW: rider.ftpW }, category);
  const getFamilyId = (workoutId = '') => findBundledWorkout(workoutId)?.familyId;
  return findMinBy(
    listCandidates(category, minutes).filter(
      ({ workoutId }) => getFamilyId(workoutId) !== getFamilyId(rejectedWorkoutId),
    ),
    (candidate) =>
      Math.abs(candidate.level - level) +
      (minutes * 60 - candidate.durationSec) / 300 +
      candidate.extraEnduranceSec / 900,
  )!;
}

/** Returns the hardest category that is wise today, and the reason when form is not it. */
async function findIntensityLimit(
  turn: PlanTurn,
): Promise<{ category: WorkoutCategory; reason?: string }> {
  const { trainNow, today } = turn;
  if (trainNow.form < FORM_LIMITS.veryTired) return { category: 'recovery' };
  if (isHardCategory(trainNow.plannedItem?.category ?? null)) return { category: 'intervals' };
  for (const date of [shiftDate(today, -1), today, shiftDate(today, 1)]) {
    const day = await findPlanDay(turn, date);
    const isHard =
      day?.items.some((item) => item.isHard && item.status !== 'missed') ||
      sumRideTss(day?.rides ?? []) >= BIG_DAY_TSS;
    if (!isHard) continue;
    const needsEasyDay =
      trainNow.form < FORM_LIMITS.tired || date === today || day?.items[0]?.kind === 'race';
    return {
      category: needsEasyDay ? 'z2' : 'sweet_spot',
      reason: `${describeOnDay(date, today)} ${date < today ? 'was' : 'is already'} a hard day, so no hard workout now.`,
    };
  }
  if (trainNow.warning) return { category: 'z2', reason: trainNow.warning.split(/(?<=\.) /)[0] };
  return trainNow.form < FORM_LIMITS.tired
    ? { category: 'z2' }
    : { category: 'intervals', reason: 'Neither yesterday nor tomorrow is a hard day.' };
}

function listRequestedCategories(turn: PlanTurn): WorkoutCategory[] {
  const categories = findCategories(turn);
  if (categories.length > 0) return categories;
  const isEasy = hasConcept(turn, 'easy');
  if (isEasy === hasConcept(turn, 'hard')) return [];
  const plannedCategory = turn.trainNow.plannedItem?.category;
  if (isEasy) return ['z2'];
  if (plannedCategory && isHardCategory(plannedCategory)) return [plannedCategory];
  return [turn.trainNow.form > FORM_LIMITS.fresh ? 'vo2max' : 'threshold'];
}

/** "Long or short?" asks for a choice, and sets no limit. */
function isShortOfTime(turn: PlanTurn): boolean {
  return hasConcept(turn, 'quick') && !turn.words.includes('long');
}

function findAvailableSec(turn: PlanTurn): number | undefined {
  const { previous, trainNow } = turn;
  const statedSec = findDurationSec(turn.text);
  if (statedSec) return statedSec;
  if (isShortOfTime(turn)) return MIN_DAY_MINUTES * 60;
  if (!hasConcept(turn, 'shorter')) return previous.durationSec;
  const offeredSec = previous.durationSec ?? (trainNow.plannedItem ?? trainNow.workout).durationSec;
  return Math.max(MIN_DAY_MINUTES * 60, offeredSec - SHORTENING_STEP_SEC);
}

async function recommendForRequest(turn: PlanTurn): Promise<Reply> {
  const { plannedItem, workout: defaultWorkout } = turn.trainNow;
  const requested = listRequestedCategories(turn);
  const limit = await findIntensityLimit(turn);
  const allowed = WORKOUT_CATEGORIES.slice(0, WORKOUT_CATEGORIES.indexOf(limit.category) + 1);
  const options =
    requested.length > 0
      ? requested
      : [turn.previous.category ?? plannedItem?.category ?? defaultWorkout.category];
  const category =
    options.find((option) => option === plannedItem?.category) ??
    options.findLast((option) => allowed.includes(option)) ??
    limit.category;

  const availableSec = findAvailableSec(turn);
  const rejectedWorkoutId = hasConcept(turn, 'alternative')
    ? (turn.previous.workoutId ?? plannedItem?.workoutId ?? defaultWorkout.workoutId)
    : undefined;
  const isPlanned =
    !rejectedWorkoutId &&
    plannedItem?.category === category &&
    plannedItem.durationSec <= (availableSec ?? Infinity);
  const workout = isPlanned
    ? plannedItem
    : chooseWorkout(turn, category, availableSec ?? 3600, rejectedWorkoutId);
  return {
    text: joinSentences(
      `Go with ${requested.length > 0 ? `${CATEGORY_GUIDES[category].name} work: ` : ''}${describeSession(workout)}${isPlanned ? ', which is today’s planned session' : ''}.`,
      availableSec &&
        availableSec < workout.durationSec &&
        `Nothing is shorter, so end it after ${describeDuration(availableSec)}; what you ride still counts.`,
      describeForm(turn),
      !isPlanned && !options.every(isEasyCategory) && limit.reason,
      !isPlanned &&
        plannedItem &&
        !plannedItem.locked &&
        `Ride it instead of the planned ${describeSession(plannedItem)}, not as well.`,
    ),
    links: linkWorkout(workout),
    topic: {
      category,
      durationSec: availableSec ?? workout.durationSec,
      workoutId: workout.workoutId ?? undefined,
    },
  };
}

function recommendSecondRide(turn: PlanTurn): Reply {
  const { tss, date } = turn.load.current;
  const workout = chooseWorkout(turn, 'recovery', 0);
  return {
    text: joinSentences(
      date === turn.today
        ? `You already have ${Math.round(tss)} TSS today, and that is the day’s training.`
        : 'I have no ride recorded for today yet, so save or add it to make it count.',
      `If you ride again, keep it easy: ${describeSession(workout)} at most.`,
      describeForm(turn),
    ),
    links: linkWorkout(workout),
  };
}

function recommendDefault(turn: PlanTurn): Reply {
  const { plannedItem, workout, reason, warning, alternative } = turn.trainNow;
  if (plannedItem) {
    return {
      text: joinSentences(
        `Today’s ${plannedItem.isOptional ? 'optional ride' : 'session'} is ${describeSession(plannedItem)}.`,
        plannedItem.reason,
        describeForm(turn),
      ),
      links: linkWorkout(plannedItem),
      suggestions: ['How should it feel?', 'How should I fuel it?'],
      topic: { itemId: plannedItem.id, date: turn.today },
    };
  }
  return {
    text: joinSentences(
      `Nothing is planned today, so resting is fine. If you want to ride, do ${describeSession(workout)}.`,
      reason,
      warning,
    ),
    links: [...linkWorkout(workout), ...linkWorkout(alternative)],
    topic: { category: workout.category, durationSec: workout.durationSec },
  };
}

function adviseLaterDay(turn: PlanTurn): Reply | Promise<Reply> {
  const availableSec = findDurationSec(turn.text);
  return availableSec
    ? offerAvailableTime(turn, findDates(turn.text, turn.today, 'future')[0]!, availableSec)
    : explainPlanDay(turn);
}

export const recommendSession = routeByAspect<PlanTurn>(
  [
    [['cadence', 'definition', 'why'], explainWorkout],
    [
      (turn) => (findDates(turn.text, turn.today, 'future').sort()[0] ?? '') > turn.today,
      adviseLaterDay,
    ],
    [
      (turn) =>
        hasConcept(turn, 'secondRide') ||
        (turn.load.current.date === turn.today &&
          turn.load.current.tss >= 20 &&
          !turn.trainNow.plannedItem),
      recommendSecondRide,
    ],
    [
      (turn) =>
        listRequestedCategories(turn).length > 0 ||
        isShortOfTime(turn) ||
        hasConcept(turn, 'shorter', 'alternative') ||
        findDurationSec(turn.text) !== undefined,
      recommendForRequest,
    ],
  ],
  recommendDefault,
);
