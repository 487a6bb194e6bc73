import type { Candidate } from '../catalog';
import type { PlanItem } from '../planItem';
import { calculateScheduledTss } from '../week/budget';
import { findViolation, MAX_HARD_DAY_COUNT } from '../week/dayRules';
import {
  countHardDays,
  createWeek,
  findMainItem,
  findVacatingItem,
  getItemDay,
  isPendingWorkout,
  removeItems,
  upsertItem,
  type Week,
} from '../week/week';
import { appendItem, createWorkoutDraft, createWorkoutFields } from '../week/weekItems';
import { createSearchSpace, type RebuildMode } from './searchSpace';
import { searchWorkouts } from './workoutSelection';

/**
 * Removes the workouts that the search may replace. A workout that the rider pinned, or whose day
 * already has a ride, stays unless it breaks a rule or takes the week over its target.
 */
function removeReplaceableWorkouts(week: Week): Week {
  const pendingWorkouts = week.items.filter(isPendingWorkout);
  let fixedWeek = removeItems(week, pendingWorkouts);
  for (const item of pendingWorkouts.sort((a, b) => Number(b.isPinned) - Number(a.isPinned))) {
    const day = getItemDay(week, item);
    const isExtraHardDay = item.isHard && countHardDays(fixedWeek) >= MAX_HARD_DAY_COUNT;
    const isFixed =
      (item.isPinned || (day.rides.length > 0 && !isExtraHardDay)) &&
      findViolation(fixedWeek, day, item) === null &&
      calculateScheduledTss([...fixedWeek.items, item]) <= week.targetTss;
    if (isFixed) fixedWeek = upsertItem(fixedWeek, item);
  }
  return fixedWeek;
}

/** A different workout is not the one that the rider moved. */
function replaceWorkout(item: PlanItem, candidate: Candidate): PlanItem {
  const replacement = { ...item, ...createWorkoutFields(candidate), isPinned: false };
  return candidate.workoutId === item.workoutId
    ? replacement
    : { ...replacement, status: 'planned', movedFromDate: null };
}

/** Plans the days from `week.today`. A day keeps its item's id, whatever workout it gets. */
export function rebuildWeek(week: Week, mode: RebuildMode): Week {
  let fixedWeek = removeReplaceableWorkouts(week);
  const replaceableItems = week.items.filter((item) => !fixedWeek.items.includes(item));
  // A ride that counted against a removed workout is now extra riding.
  if (replaceableItems.some((item) => getItemDay(week, item).rides.length > 0)) {
    fixedWeek = createWeek(week, fixedWeek);
  }
  const openDays = week.days.filter(
    ({ date, minutes, rides }) =>
      date >= week.today &&
      minutes > 0 &&
      rides.length === 0 &&
      !findMainItem(fixedWeek, date) &&
      !findVacatingItem(week, date),
  );
  const workouts = searchWorkouts(createSearchSpace(fixedWeek, openDays, replaceableItems, mode));

  let items = fixedWeek.items.concat(
    replaceableItems.flatMap((item): PlanItem[] => {
      const workout = workouts.find(({ day }) => day.date === item.date);
      return workout ? [replaceWorkout(item, workout.candidate)] : [];
    }),
  );
  for (const { day, candidate } of workouts) {
    if (findMainItem({ items }, day.date)) continue;
    items = appendItem(week, items, createWorkoutDraft(day.date, candidate));
  }
  return { ...fixedWeek, items };
}
