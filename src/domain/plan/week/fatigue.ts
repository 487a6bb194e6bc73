import type { Week, WeekDay } from './week';

/** Below this form a rider needs recovery rather than training. */
export const RECOVERY_FORM = -25;
const FATIGUED_FORM = -20;
/** Roughly what a day without intensity restores. */
const FORM_GAIN_PER_DAY = 10;
const MAX_FATIGUED_DAY_COUNT = 3;

/** Whether today's form is so low that `day` is too early for intensity. */
export function isFatiguedDay({ days, form, today }: Week, { date, index }: WeekDay): boolean {
  if (form >= FATIGUED_FORM || date < today) return false;
  const dayCount = Math.min(MAX_FATIGUED_DAY_COUNT, (FATIGUED_FORM - form) / FORM_GAIN_PER_DAY);
  return index - days.findIndex((day) => day.date === today) < dayCount;
}
