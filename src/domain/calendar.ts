import dayjs from 'dayjs';
import { z } from 'zod';

/** A calendar date in the rider's time zone, as `YYYY-MM-DD`. String order is date order. */
export const localDateSchema = z.iso.date();
export type LocalDate = string;

export const MS_PER_DAY = 86_400_000;

/** Index 0 is Monday. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

const padNumber = (value: number, digitCount: number) => String(value).padStart(digitCount, '0');

// A date-only ISO string parses as UTC midnight, so this arithmetic is free of DST effects.
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  const shiftedDate = new Date(Date.parse(date) + dayCount * MS_PER_DAY);
  if (Number.isNaN(shiftedDate.getTime()))
    throw new RangeError(`Cannot shift date ${date} by dayCount ${dayCount}`);
  // `toISOString` takes more than twice as long.
  const month = padNumber(shiftedDate.getUTCMonth() + 1, 2);
  const day = padNumber(shiftedDate.getUTCDate(), 2);
  return `${padNumber(shiftedDate.getUTCFullYear(), 4)}-${month}-${day}`;
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekdayName(date: LocalDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)]!;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStartDate(date: LocalDate): LocalDate {
  return shiftDate(date, -getWeekdayIndex(date));
}

/** Formats `date` with the Day.js `template`, and adds the year if it is not that of `today`. */
export function formatCalendarDate(date: LocalDate, today: LocalDate, template: string): string {
  return dayjs(date).format(date.slice(0, 4) === today.slice(0, 4) ? template : `${template} YYYY`);
}

// Constructing an Intl.DateTimeFormat costs about 50 times as much as using one.
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError if `timeZone` is not an IANA time zone. */
export function getLocalDate(epochMs: number, timeZone: string): LocalDate {
  const cacheKey = timeZone.toLowerCase();
  const dateFormat =
    dateFormatsByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatsByTimeZone.set(cacheKey, dateFormat);
  const [month, day, year] = dateFormat.format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((timeZone) => {
    try {
      getLocalDate(0, timeZone);
      return true;
    } catch {
      return false;
    }
  }, 'timeZone must be an IANA time zone');
