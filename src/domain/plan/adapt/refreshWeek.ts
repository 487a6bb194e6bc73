import { getWeekdayName } from '../../calendar';
import { explainChange, explainOptionalRideChange } from '../explain/changeExplanation';
import { updateOptionalRides } from '../search/optionalRides';
import { rebuildWeek } from '../search/rebuildWeek';
import { createWeek } from '../week/week';
import type { WeekInput } from '../week/weekInput';
import { planNewWeek } from '../weeklyPlan';
import { revertMakeUps, scheduleMakeUp } from './makeUp';
import { findRebuildCause } from './rebuildCause';
import {
  createStoredWeek,
  listNewlyMissedWorkouts,
  prependChange,
  type StoredWeek,
} from './storedWeek';

/**
 * Brings `stored` up to date with `input`, or plans the week if there is none. It changes only what
 * has to change and explains it. With an unchanged input it returns an equal week.
 */
export function refreshWeek(input: WeekInput, stored: StoredWeek | undefined): StoredWeek {
  if (!stored) return createStoredWeek(planNewWeek(input));

  let week = revertMakeUps(createWeek(input, stored));
  const cause = findRebuildCause(stored, week);
  if (cause) week = rebuildWeek(week, cause.mode);
  let clause = cause?.clause;
  for (const missedItem of listNewlyMissedWorkouts(stored, week).filter(({ isHard }) => isHard)) {
    const changedWeek = scheduleMakeUp(week, missedItem);
    if (changedWeek !== week)
      clause ??= `you missed ${getWeekdayName(missedItem.date)}’s hard workout`;
    week = changedWeek;
  }
  week = updateOptionalRides(week);

  const text =
    explainChange(stored, week, clause ?? 'you rode the hard workout after all') ??
    explainOptionalRideChange(stored, week);
  return createStoredWeek(week, { ...stored, changes: prependChange(stored, input.today, text) });
}
