import { shiftDate } from '../../calendar';
import type { Week } from './week';

export const REPEAT_WINDOW_DAYS = 21;

/** Returns the workouts that were planned or ridden in this week and the three before it. */
export function collectRecentWorkoutIds(week: Week): Set<string | null> {
  const startDate = shiftDate(week.weekStartDate, -REPEAT_WINDOW_DAYS);
  return new Set(
    [
      ...week.rides.filter(({ localDate }) => localDate >= startDate),
      ...week.earlierItems.filter(({ isOptional }) => !isOptional),
      ...week.items,
    ].map(({ workoutId }) => workoutId),
  );
}
