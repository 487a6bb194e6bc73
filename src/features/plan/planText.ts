import dayjs from 'dayjs';
import {
  countDaysBetween,
  formatCalendarDate,
  getWeekdayName,
  getWeekStartDate,
  shiftDate,
  type LocalDate,
} from '@/domain/calendar';
import type { CountedRide } from '@/domain/contract/plan';
import type { PlanItem } from '@/domain/plan/planItem';
import { formatMinutes } from '@/domain/units';

/** Formats as `Thu 7 Jan`, with the year if it is not that of `today`. */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  return formatCalendarDate(date, today, 'ddd D MMM');
}

export function formatRelativeWeek(weekStartDate: LocalDate, today: LocalDate): string {
  const ageInWeeks = countDaysBetween(weekStartDate, getWeekStartDate(today)) / 7;
  return ['Next week', 'This week', 'Last week'][ageInWeeks + 1] ?? `${ageInWeeks} weeks ago`;
}

export function formatWeekDates(weekStartDate: LocalDate): string {
  return [weekStartDate, shiftDate(weekStartDate, 6)]
    .map((date) => dayjs(date).format('D MMM'))
    .join(' – ');
}

export function formatRideLoad({
  durationSec,
  tss,
  isTssEstimated,
}: Omit<CountedRide, 'id' | 'name'>): string {
  return formatItemLoad({ durationSec, targetTss: tss }) + (isTssEstimated ? ' (estimated)' : '');
}

export function formatItemLoad({
  durationSec,
  targetTss,
}: Pick<PlanItem, 'durationSec' | 'targetTss'>): string {
  return `${formatMinutes(durationSec)} · ${Math.round(targetTss)}\u00A0TSS`;
}

/** Formats a workout with added zone 2 as `Aero Base 120, extended`. */
export function formatItemName({
  name,
  extraEnduranceSec,
}: Pick<PlanItem, 'name' | 'extraEnduranceSec'>): string {
  return extraEnduranceSec > 0 ? `${name}, extended` : name;
}

export function formatItemStatus(
  item: Pick<PlanItem, 'status' | 'date' | 'isOptional' | 'movedFromDate'>,
  today: LocalDate,
): string {
  if (item.status === 'done') return 'Done';
  if (item.status === 'missed') return 'Missed';
  if (item.isOptional) return 'Optional';
  if (item.movedFromDate) return `Moved from ${getWeekdayName(item.movedFromDate)}`;
  return item.date === today ? 'Today' : 'Planned';
}

export function formatMoveConfirmation(date: LocalDate): string {
  return `Moved to ${getWeekdayName(date)}`;
}
