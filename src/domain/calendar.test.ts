import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  countDaysBetween,
  getLocalDate,
  getWeekdayName,
  getWeekStartDate,
  shiftDate,
  timeZoneSchema,
} from './calendar';

it('returns the date in the given time zone', () => {
  const epochMs = Date.parse('2027-01-03T19:00:00Z');
  expect(getLocalDate(epochMs, 'Australia/Sydney')).toBe('2027-01-04');
  expect(getLocalDate(epochMs, 'America/Los_Angeles')).toBe('2027-01-03');
  expect(timeZoneSchema.safeParse('Mars/Olympus').success).toBe(false);
});

it('starts each week on the Monday at most six days earlier', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      const date = shiftDate('2027-01-04', dayCount);
      expect(getWeekdayName(getWeekStartDate(date))).toBe('Monday');
      expect(countDaysBetween(getWeekStartDate(date), date)).toBe(((dayCount % 7) + 7) % 7);
    }),
    { seed: 1 },
  );
});
