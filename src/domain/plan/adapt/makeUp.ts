import { findMinBy } from '../aggregation';
import { findItemCandidate, isEasyCategory, listCandidates, type Candidate } from '../catalog';
import type { PlanItem } from '../planItem';
import type { PlanRide } from '../rideMatching';
import { isFatiguedDay } from '../week/fatigue';
import { calculateBudget } from '../week/budget';
import { findViolation, MAX_HARD_DAY_COUNT } from '../week/dayRules';
import { countHardDays, getItemDay, isPendingWorkout, upsertItem, type Week } from '../week/week';
import { createWorkoutFields } from '../week/weekItems';

/** In TSS: the missed workout itself is preferred to any other that is closer in load. */
const OTHER_WORKOUT_COST = 100;

/** The rider started the workout of `item`, on its day or a later one. */
function isStarted({ date, workoutId }: PlanItem, rides: readonly PlanRide[]): boolean {
  return rides.some((ride) => ride.localDate >= date && ride.workoutId === workoutId);
}

/** Returns the missed workout, or an easier one that fits, with zone 2 up to the displaced load. */
function findMakeUpWorkout(week: Week, missedItem: PlanItem, displacedItem: PlanItem) {
  const missed = findItemCandidate(missedItem);
  if (!missed) return undefined;
  // An unplanned ride on the missed day leaves less load to restore.
  const restorableTss = displacedItem.targetTss + calculateBudget(week).deficitTss;
  const maxTss = Math.max(Math.min(missedItem.targetTss, restorableTss), displacedItem.targetTss);
  const otherWorkoutIds = week.items.map(({ workoutId }) => workoutId);
  return findMinBy(
    listCandidates(missed.category, getItemDay(week, displacedItem).minutes),
    ({ workoutId, level, targetTss }) => {
      if (level > missed.level || targetTss > maxTss) return Infinity;
      if (workoutId === missed.workoutId) return maxTss - targetTss;
      return otherWorkoutIds.includes(workoutId)
        ? Infinity
        : maxTss - targetTss + OTHER_WORKOUT_COST;
    },
  );
}

function displaceItem(
  week: Week,
  missedItem: PlanItem,
  displacedItem: PlanItem,
  workout: Candidate,
) {
  const addedTss = Math.max(0, workout.targetTss - displacedItem.targetTss);
  return {
    ...upsertItem(week, { ...displacedItem, ...createWorkoutFields(workout) }),
    makeUps: [...week.makeUps, { missedItemId: missedItem.id, displacedItem, addedTss }],
  };
}

/**
 * Lets a missed hard workout replace the smallest later easy one where the rules allow. A workout
 * that the rider started, and a make-up that was missed too, are not rescheduled.
 */
export function scheduleMakeUp(week: Week, missedItem: PlanItem): Week {
  const isMakeUp = week.makeUps.some(({ displacedItem }) => displacedItem.id === missedItem.id);
  if (isMakeUp || isStarted(missedItem, week.rides) || countHardDays(week) >= MAX_HARD_DAY_COUNT) {
    return week;
  }
  const options = week.items
    .filter((item) => isPendingWorkout(item) && !item.isPinned && isEasyCategory(item.category))
    .flatMap((item) => {
      const day = getItemDay(week, item);
      const workout = findMakeUpWorkout(week, missedItem, item);
      if (!workout || day.rides.length > 0 || isFatiguedDay(week, day)) return [];
      if (findViolation(week, day, workout)) return [];
      const changedWeek = displaceItem(week, missedItem, item, workout);
      if (calculateBudget(changedWeek).freeTss < 0) return [];
      const lostTss = Math.max(0, missedItem.targetTss - workout.targetTss);
      return { changedWeek, cost: item.targetTss + 2 * lostTss };
    });
  return findMinBy(options, ({ cost }) => cost)?.changedWeek ?? week;
}

/** Restores what each make-up displaced, once its workout is ridden on an earlier day after all. */
export function revertMakeUps(initialWeek: Week): Week {
  let week = initialWeek;
  for (const makeUp of initialWeek.makeUps) {
    const missedItem = week.items.find(({ id }) => id === makeUp.missedItemId);
    const earlierRides = week.rides.filter(
      ({ localDate }) => localDate < makeUp.displacedItem.date,
    );
    if (missedItem?.status === 'missed' && !isStarted(missedItem, earlierRides)) continue;
    const item = week.items.find(({ id }) => id === makeUp.displacedItem.id);
    const isUnchanged =
      item?.isHard &&
      isPendingWorkout(item) &&
      !item.isPinned &&
      item.date === makeUp.displacedItem.date;
    week = {
      ...(isUnchanged ? upsertItem(week, makeUp.displacedItem) : week),
      makeUps: week.makeUps.filter((other) => other !== makeUp),
    };
  }
  return week;
}
