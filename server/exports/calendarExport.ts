import { countDaysBetween, shiftDate, type LocalDate } from '@/domain/calendar';
import type { WeekExport } from '@/domain/contract/exports';
import type { PlanWeek } from '@/domain/contract/plan';
import { isPending } from '@/domain/plan/planItem';
import { extendWithEndurance } from '@/domain/workout/extendWorkout';
import { findBundledWorkout } from '@/domain/workout/library';
import type { Workout } from '@/domain/workout/workout';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { HttpError } from '../http/httpError';
import { getPlanWeek } from '../plan/planQueries';
import { getRiderToday } from '../plan/planStorage';
import type { CalendarProvider } from '../providers/calendarProvider';
import { removeObsoleteEntries, saveCalendarEntry, type ExportEntry } from './calendarEntries';

/** A travelling rider's device can be a day behind the account's time zone. */
const MIN_DAY_OFFSET = -1;
const MAX_DAY_OFFSET = 364;

const listItems = (week: PlanWeek) => week.days.flatMap((day) => day.items);

/** Returns the workouts still to be ridden. Events have no structure to export. */
export function listPendingEntries(week: PlanWeek): ExportEntry[] {
  return listItems(week).flatMap((item) => {
    const bundledWorkout = item.workoutId && findBundledWorkout(item.workoutId);
    if (!bundledWorkout || !isPending(item) || item.date < week.today) return [];
    const workout = extendWithEndurance(bundledWorkout, item.extraEnduranceSec);
    const name = item.isOptional ? `${workout.name} (optional)` : workout.name;
    return { entryKey: item.id, date: item.date, workout: { ...workout, name }, isPlanned: true };
  });
}

export async function exportWeek(
  context: ServerContext,
  rider: Rider,
  provider: CalendarProvider,
  weekStartDate: LocalDate,
): Promise<WeekExport> {
  const calendar = { userId: rider.id, provider };
  const week = await getPlanWeek(context, rider, weekStartDate);
  // Removal comes first, so that a workout that the provider refuses does not prevent it.
  // Past entries stay, because the provider may have attached a ride to them.
  const removedCount = await removeObsoleteEntries(context, calendar, {
    startDate: week.today > week.weekStartDate ? week.today : week.weekStartDate,
    endDate: shiftDate(week.weekStartDate, 6),
    items: listItems(week),
  });
  const entries = listPendingEntries(week);
  for (const entry of entries) await saveCalendarEntry(context, calendar, entry);
  return { sentCount: entries.length, removedCount };
}

async function findPlanItem(
  context: ServerContext,
  rider: Rider,
  workoutId: string,
  date: LocalDate,
) {
  try {
    const items = listItems(await getPlanWeek(context, rider, date));
    return items.find((item) => item.date === date && item.workoutId === workoutId);
  } catch (error) {
    if (error instanceof HttpError && error.code === 'not_found') return undefined;
    throw error;
  }
}

/** A workout sent to its planned day shares its entry with the export of that week. */
export async function exportWorkout(
  context: ServerContext,
  rider: Rider,
  provider: CalendarProvider,
  { workout, date }: { workout: Workout; date: LocalDate },
): Promise<void> {
  const dayOffset = countDaysBetween(getRiderToday(context, rider), date);
  if (dayOffset < MIN_DAY_OFFSET || dayOffset > MAX_DAY_OFFSET) {
    throw new HttpError('refused', 'Choose a day from today to a year from now.');
  }
  const item = await findPlanItem(context, rider, workout.id, date);
  await saveCalendarEntry(
    context,
    { userId: rider.id, provider },
    { entryKey: item?.id ?? `${date}-${workout.id}`, date, workout, isPlanned: item !== undefined },
  );
}
