import { getWeekdayName, type LocalDate } from '../../calendar';
import type { MoveOption } from '../../contract/plan';
import { formatMinutes } from '../../units';
import { findMinBy } from '../aggregation';
import { findItemCandidate, isEasyCategory, isSameMainSet, listCandidates } from '../catalog';
import { formatCategory, joinPhrases } from '../explain/changeExplanation';
import type { PlanItem } from '../planItem';
import { findViolation, getDayName, getMaxMinutes } from '../week/dayRules';
import { collectRecentWorkoutIds } from '../week/recentWorkouts';
import {
  findMainItem,
  getItemDay,
  removeItems,
  upsertItem,
  type Week,
  type WeekDay,
} from '../week/week';
import { createWorkoutFields } from '../week/weekItems';
import { findEditRefusal, refuseEdit, type EditResult } from './itemEdit';

/** In TSS. */
const REPEATED_WORKOUT_COST = 10;
const MIN_SHORTENED_FRACTION = 2 / 3;

/** Returns the largest easy workout that `day` allows, up to the load of `item`. */
function findShortenedWorkout(week: Week, day: WeekDay, item: PlanItem) {
  const recentWorkoutIds = collectRecentWorkoutIds(week);
  const category = day.isAfterRace || item.category === 'recovery' ? 'recovery' : 'z2';
  return findMinBy(listCandidates(category, getMaxMinutes(day)), ({ workoutId, targetTss }) =>
    targetTss > item.targetTss
      ? Infinity
      : Number(recentWorkoutIds.has(workoutId)) * REPEATED_WORKOUT_COST - targetTss,
  );
}

/** Returns the longest workout that `day` allows with the main set of `item`. */
function findSameMainSetWorkout(day: WeekDay, item: PlanItem) {
  const current = findItemCandidate(item);
  if (!current) return undefined;
  return findMinBy(listCandidates(current.category, day.minutes), (candidate) =>
    isSameMainSet(candidate, current) && candidate.targetTss <= item.targetTss
      ? Number(candidate.extraEnduranceSec > 0) - candidate.durationSec
      : Infinity,
  );
}

/**
 * Shortens a zone 2 ride that nearly fits `day`, or the zone 2 around an intense workout's main
 * set. Any other item is returned unchanged.
 */
function fitItemToDay(week: Week, day: WeekDay, item: PlanItem): PlanItem {
  const fraction = (getMaxMinutes(day) * 60) / item.durationSec;
  const isEasy = isEasyCategory(item.category);
  if (fraction >= 1 || day.isAfterRace || (isEasy && fraction < MIN_SHORTENED_FRACTION))
    return item;
  const workout = isEasy
    ? findShortenedWorkout(week, day, item)
    : findSameMainSetWorkout(day, item);
  return workout ? { ...item, ...createWorkoutFields(workout) } : item;
}

/** Gives `day`, which the moved item has left, to the workout that the move displaced. */
function placeDisplacedItem(week: Week, displacedItem: PlanItem, day: WeekDay): EditResult {
  const dayName = getDayName(day.index);
  const { name } = displacedItem;
  const item: PlanItem = {
    ...displacedItem,
    date: day.date,
    status: 'planned',
    movedFromDate: null,
    isPinned: displacedItem.isPinned && displacedItem.movedFromDate === null,
  };
  const violation =
    day.rides.length > 0 ? 'You have already ridden today.' : findViolation(week, day, item);
  if (!violation) {
    return { week: upsertItem(week, item), reason: `${name} moves to ${dayName} in exchange.` };
  }
  if (!isEasyCategory(item.category)) {
    return refuseEdit(`${name} is on that day and cannot move to ${dayName}. ${violation}`);
  }
  const workout = day.rides.length > 0 ? undefined : findShortenedWorkout(week, day, item);
  if (!workout) return { week, reason: `Replaces ${name}.` };
  return {
    week: upsertItem(week, { ...item, ...createWorkoutFields(workout), isPinned: false }),
    reason: `Replaces ${name}; ${dayName} gets ${formatMinutes(workout.durationSec)} of ${formatCategory(workout.category)} instead.`,
  };
}

function tryMove(week: Week, item: PlanItem, date: LocalDate): EditResult {
  const day = week.days.find((other) => other.date === date);
  const editRefusal = findEditRefusal(item);
  if (editRefusal) return refuseEdit(editRefusal);
  if (!day) return refuseEdit('A workout can only move within its own week.');
  if (date < week.today) return refuseEdit(`${getDayName(day.index)} has passed.`);
  if (date === item.date) return { week, reason: `It is already on ${getDayName(day.index)}.` };
  if (day.rides.length > 0) return refuseEdit('You have already ridden today.');

  const displacedItem = day.event ? undefined : findMainItem(week, date);
  const otherItemsWeek = removeItems(week, [item, displacedItem]);
  const fittedItem = fitItemToDay(week, day, item);
  const violation = findViolation(otherItemsWeek, day, fittedItem);
  if (violation) return refuseEdit(violation);

  const isMovedBack = item.movedFromDate === date;
  const movedWeek = upsertItem(otherItemsWeek, {
    ...fittedItem,
    date,
    status: isMovedBack ? 'planned' : 'moved',
    movedFromDate: isMovedBack ? null : (item.movedFromDate ?? item.date),
    isPinned: true,
  });
  const result = displacedItem
    ? placeDisplacedItem(movedWeek, displacedItem, getItemDay(week, item))
    : { week: movedWeek, reason: `${getWeekdayName(item.date)} becomes a rest day.` };
  if (!result.week || fittedItem === item) return result;
  return {
    ...result,
    reason: `Shortened to ${formatMinutes(fittedItem.durationSec)}. ${result.reason}`,
  };
}

export function listMoveOptions(week: Week, item: PlanItem): MoveOption[] {
  return week.days
    .filter(({ date }) => date >= week.today && date !== item.date)
    .map(({ date }) => {
      const result = tryMove(week, item, date);
      return { date, isAllowed: result.week !== null, reason: result.reason };
    });
}

/** A refusal names the rule and the days that would work. */
export function moveItem(week: Week, item: PlanItem, date: LocalDate): EditResult {
  const result = tryMove(week, item, date);
  if (result.week || findEditRefusal(item)) return result;
  const dayNames = listMoveOptions(week, item)
    .filter(({ isAllowed }) => isAllowed)
    .map((option) => getWeekdayName(option.date));
  const advice =
    dayNames.length > 0
      ? `${joinPhrases(dayNames, 'or')} would work.`
      : 'No other day this week works.';
  return refuseEdit(`${result.reason} ${advice}`);
}
