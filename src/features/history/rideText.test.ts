import { expect, it } from 'vitest';
import { formatRideStart, formatWeekTitle } from './rideText';

const TODAY = '2026-01-14';

it.each([
  ['2026-01-14', 'Today, 18:05'],
  ['2026-01-13', 'Yesterday, 18:05'],
  ['2026-01-15', 'Thu 15 Jan, 18:05'],
  ['2025-12-31', 'Wed 31 Dec 2025, 18:05'],
])('formats a ride on %s as "%s"', (localDate, expectedText) => {
  const startedAt = new Date(`${localDate}T18:05`).toISOString();
  expect(formatRideStart({ localDate, startedAt }, TODAY)).toBe(expectedText);
});

it('shows no time for a manual entry', () => {
  const ride = { localDate: TODAY, source: 'imported', distanceM: 0, isTssEstimated: true };
  expect(formatRideStart(ride, TODAY)).toBe('Today');
});

it.each([
  ['2026-01-12', 'This week'],
  ['2026-01-05', 'Last week'],
  ['2025-12-29', '29 Dec – 4 Jan'],
  ['2025-12-22', '22 Dec – 28 Dec 2025'],
])('formats the week of %s as "%s"', (weekStartDate, expectedText) => {
  expect(formatWeekTitle(weekStartDate, TODAY)).toBe(expectedText);
});
