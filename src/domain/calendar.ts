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

const EPOCH_WEEKDAY_INDEX = WEEKDAY_NAMES.indexOf('Thursday');
const MAX_CACHED_DATE_COUNT = 10_000;

/** Planning a week converts the same few hundred dates for every rider. */
function memoizeConversion<Input, Output>(convertValue: (input: Input) => Output) {
  const outputs = new Map<Input, Output>();
  return (input: Input): Output => {
    let output = outputs.get(input);
    if (output === undefined) {
      if (outputs.size >= MAX_CACHED_DATE_COUNT) outputs.clear();
      output = convertValue(input);
      outputs.set(input, output);
    }
    return output;
  };
}

// A date-only ISO string parses as UTC midnight, so this arithmetic is free of DST effects.
const parseEpochDay = memoizeConversion((date: LocalDate) => Date.parse(date) / MS_PER_DAY);
const formatEpochDay = memoizeConversion(
  (epochDay: number) => new Date(epochDay * MS_PER_DAY).toISOString().split('T')[0]!,
);

/** Returns the days since 1970-01-01. Slicing keeps a long, unvalidated `date` out of the cache. */
function convertToEpochDay(date: LocalDate): number {
  return parseEpochDay(date.slice(0, 'YYYY-MM-DD'.length));
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatEpochDay(convertToEpochDay(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return convertToEpochDay(endDate) - convertToEpochDay(startDate);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return ((convertToEpochDay(date) % 7) + 7 + EPOCH_WEEKDAY_INDEX) % 7;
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
