import dayjs from 'dayjs';
import {
  countDaysBetween,
  formatCalendarDate,
  getWeekStartDate,
  type LocalDate,
  shiftDate,
} from '@/domain/calendar';
import type { RideSummary } from '@/domain/ride/ride';

type RideStart = Pick<
  RideSummary,
  'startedAt' | 'localDate' | 'source' | 'distanceM' | 'isTssEstimated'
>;

/** Formats as `Today, 18:05` or `Mon 4 Jan, 18:05`. */
export function formatRideStart(ride: RideStart, today: LocalDate): string {
  const { startedAt, localDate, source, distanceM, isTssEstimated } = ride;
  const dayText =
    ['Today', 'Yesterday'][countDaysBetween(localDate, today)] ??
    formatCalendarDate(localDate, today, 'ddd D MMM');
  // The rider gives a manual entry only a date, so its time is an assumption.
  const canBeManualEntry = source === 'imported' && distanceM === 0 && isTssEstimated;
  return canBeManualEntry ? dayText : `${dayText}, ${dayjs(startedAt).format('HH:mm')}`;
}

/** Formats as `This week` or `21 Dec – 27 Dec`. */
export function formatWeekTitle(weekStartDate: LocalDate, today: LocalDate): string {
  const ageInWeeks = countDaysBetween(weekStartDate, getWeekStartDate(today)) / 7;
  return (
    ['This week', 'Last week'][ageInWeeks] ??
    `${dayjs(weekStartDate).format('D MMM')} – ${formatCalendarDate(shiftDate(weekStartDate, 6), today, 'D MMM')}`
  );
}

/** Formats as `74`, or `≈74` for an estimate. */
export function formatTss({ tss, isTssEstimated }: Pick<RideSummary, 'tss' | 'isTssEstimated'>) {
  return tss === null ? null : `${isTssEstimated ? '≈' : ''}${Math.round(tss)}`;
}
