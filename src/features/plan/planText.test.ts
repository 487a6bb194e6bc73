import { expect, it } from 'vitest';
import {
  formatItemName,
  formatItemStatus,
  formatRelativeWeek,
  formatRideLoad,
  formatDayLabel,
} from './planText';

const today = '2027-01-07';

it.each([
  ['2027-01-11', 'Next week'],
  ['2027-01-04', 'This week'],
  ['2026-12-28', 'Last week'],
  ['2026-12-14', '3 weeks ago'],
])('formats the week of %s as %s', (weekStartDate, expectedText) => {
  expect(formatRelativeWeek(weekStartDate, today)).toBe(expectedText);
});

it('adds the year only to a date of another year', () => {
  expect(formatDayLabel('2027-03-01', today)).toBe('Mon 1 Mar');
  expect(formatDayLabel('2026-12-31', today)).toBe('Thu 31 Dec 2026');
});

it('names the zone 2 that is added to a workout', () => {
  expect(formatItemName({ name: 'Aero Base 120', extraEnduranceSec: 3600 })).toBe(
    'Aero Base 120, extended',
  );
});

it('labels estimated TSS', () => {
  expect(formatRideLoad({ durationSec: 5400, tss: 82.5, isTssEstimated: true })).toBe(
    '90 min · 83\u00A0TSS (estimated)',
  );
});

it.each([
  [{}, 'Today'],
  [{ date: '2027-01-08' }, 'Planned'],
  [{ isOptional: true }, 'Optional'],
  [{ isOptional: true, status: 'done' }, 'Done'],
  [{ status: 'moved', movedFromDate: '2027-01-09' }, 'Moved from Saturday'],
  [{ status: 'missed', movedFromDate: '2027-01-09' }, 'Missed'],
])('formats the status of %j as %s', (changes, expectedText) => {
  const item = {
    status: 'planned',
    date: today,
    isOptional: false,
    movedFromDate: null,
    ...changes,
  };
  expect(formatItemStatus(item, today)).toBe(expectedText);
});
