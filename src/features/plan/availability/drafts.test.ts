import { expect, it } from 'vitest';
import { getFieldErrors } from '../fields/fieldErrors';
import {
  createOverrideDraft,
  createWeekdayDraft,
  parseOverrideDraft,
  parseWeekdayDraft,
} from './drafts';

const id = '5f0c6f0e-8a55-4d55-9a3c-0d6a1f1f7a11';
const date = '2027-01-09';
const draft = createWeekdayDraft({ weekday: 2, mode: 'available', minutes: 60 });

it.each([
  { weekday: 0, mode: 'off', minutes: 0 },
  { weekday: 1, mode: 'available', minutes: 45 },
  { weekday: 2, mode: 'event', minutes: 90, label: 'Club', eventKind: 'group_ride', isEasy: true },
])('round-trips a weekday with mode $mode', (day) => {
  expect(parseWeekdayDraft(createWeekdayDraft(day)).data).toEqual(day);
});

it.each([
  {
    kind: 'event',
    id,
    date,
    eventKind: 'race',
    label: 'Nationals',
    minutes: 400,
    isEasy: false,
    isPriority: true,
  },
  { kind: 'time_off', id, date, endDate: '2027-01-20', cause: 'illness' },
  { kind: 'duration', id, date, minutes: 0 },
  { kind: 'duration', id, date, minutes: 45 },
])('round-trips an override of kind $kind', (override) => {
  expect(parseOverrideDraft(createOverrideDraft(override)).data).toEqual(override);
});

it('accepts minutes with surrounding spaces', () => {
  expect(parseWeekdayDraft({ ...draft, minutesText: ' 90 ' }).data?.minutes).toBe(90);
});

it.each(['', '0', '29', '301', 'two hours'])(
  'names the range for the minutes %j',
  (minutesText) => {
    expect(getFieldErrors(parseWeekdayDraft({ ...draft, minutesText }))).toEqual({
      minutes: 'Enter a number from 30 to 300 minutes.',
    });
  },
);

it('ignores the hidden fields of an off day', () => {
  expect(
    parseWeekdayDraft({ ...draft, mode: 'off', minutesText: 'x', label: 'Club' }).data,
  ).toEqual({ weekday: 2, mode: 'off', minutes: 0 });
});
