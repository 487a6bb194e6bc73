import dayjs from 'dayjs';
import { describeCount } from '@/domain/analysis/wording';
import { getWeekStartDate, shiftDate, type LocalDate } from '@/domain/calendar';
import type { DateRange } from '../reply';
import { parseDatePhrases, resolveDate } from './dates';

type Unit = 'day' | 'week' | 'month' | 'year';
type Mention = DateRange & { index: number };

const CALENDAR_PATTERN = /(?<!the )\b(this|last) (week|month|year)s?\b/g;
const ROLLING_PATTERN =
  /\b(?:(?:last|past|previous) (\d{1,3})|the (?:last|past)|past) (day|week|month|year)s?\b/g;
const ADJACENT_PATTERN =
  /^(?:and |what about |how about |in |the )*(?:(day|week|month|year) (before|after)(?: that)?|(previous|following) (day|week|month|year))$/;
const YEAR_PATTERN = /\b(20\d\d)\b(?! (?:km|miles|tss|kj))/g;

const LABEL_FORMATS: Record<Unit, string> = {
  day: '[on] D MMMM YYYY',
  week: '[in the week of] D MMMM',
  month: '[in] MMMM YYYY',
  year: '[in] YYYY',
};

function shiftByUnit(date: LocalDate, count: number, unit: Unit): LocalDate {
  return dayjs(date).add(count, unit).format('YYYY-MM-DD');
}

/** Returns the calendar day, week, month or year that contains `date`. */
export function getCalendarRange(date: LocalDate, unit: Unit, label: string): DateRange {
  const startDate =
    unit === 'week' ? getWeekStartDate(date) : dayjs(date).startOf(unit).format('YYYY-MM-DD');
  return { startDate, endDate: shiftDate(shiftByUnit(startDate, 1, unit), -1), label };
}

export function getRollingRange(today: LocalDate, count: number, unit: Unit): DateRange {
  const label = `in the last ${count === 1 ? unit : describeCount(count, unit)}`;
  return { startDate: shiftDate(shiftByUnit(today, -count, unit), 1), endDate: today, label };
}

function getDatedRange(date: LocalDate, unit: Unit): DateRange {
  const labelDate = unit === 'week' ? getWeekStartDate(date) : date;
  return getCalendarRange(date, unit, dayjs(labelDate).format(LABEL_FORMATS[unit]));
}

/** Resolves a follow-up such as "and the month before" against the period of the last answer. */
export function findAdjacentPeriod(text: string, period: DateRange): DateRange | undefined {
  const match = ADJACENT_PATTERN.exec(text);
  if (!match) return undefined;
  const unit = (match[1] ?? match[4]) as Unit;
  const isEarlier = match[2] === 'before' || match[3] === 'previous';
  const date = isEarlier
    ? shiftByUnit(period.startDate, -1, unit)
    : shiftByUnit(period.endDate, 1, unit);
  return getDatedRange(date, unit);
}

function findNamedPeriods(text: string, today: LocalDate): Mention[] {
  const phrases = parseDatePhrases(text, today).filter(
    ({ start }) =>
      (start.isCertain('month') || start.isCertain('weekday')) &&
      start.get('year')! >= 1970 &&
      start.get('year')! < 2100,
  );
  const datedPeriods = phrases.map((phrase) => {
    const date = resolveDate(phrase, today, 'past');
    const isMonth = !phrase.start.isCertain('day') && !phrase.start.isCertain('weekday');
    const unit = /weeks? ago/.test(phrase.text) ? 'week' : isMonth ? 'month' : 'day';
    return { ...getDatedRange(date, unit), index: phrase.index };
  });
  const years = [...text.matchAll(YEAR_PATTERN)]
    .filter(([year]) => !phrases.some((phrase) => phrase.text.includes(year)))
    .map(({ 0: year, index }) => ({
      ...getDatedRange(`${year}-01-01`, 'year'),
      index,
    }));
  return [...datedPeriods, ...years];
}

function removePreposition({ label }: DateRange): string {
  return label.replace(/^(in|on) /, '');
}

/** Returns the past periods that `text` names, in order of mention. */
export function findPeriods(rawText: string, today: LocalDate): DateRange[] {
  const text = rawText
    .replace('fortnight', '2 weeks')
    .replace('season', 'year')
    .replace(/year to date|\bytd\b|for the year/, 'this year')
    .replace(/lately|recently/, 'last 4 weeks');
  const mentions: Mention[] = [
    ...[...text.matchAll(CALENDAR_PATTERN)].map(({ 0: label, 1: which, 2: unit, index }) => ({
      ...getCalendarRange(
        shiftByUnit(today, which === 'last' ? -1 : 0, unit as Unit),
        unit as Unit,
        label.replace(/s$/, ''),
      ),
      index,
    })),
    ...[...text.matchAll(ROLLING_PATTERN)].map(({ 1: count = '1', 2: unit, index }) => ({
      ...getRollingRange(today, Number(count), unit as Unit),
      index,
    })),
    ...findNamedPeriods(text, today),
  ];
  const [first, second] = mentions.sort((a, b) => a.index - b.index);
  if (
    first &&
    second &&
    first.startDate <= second.endDate &&
    /\b(from .+ (to|until)|between .+ and) /.test(text)
  ) {
    return [
      {
        startDate: first.startDate,
        endDate: second.endDate,
        label: `from ${removePreposition(first)} to ${removePreposition(second)}`,
      },
    ];
  }
  return mentions.map(({ index, ...range }) =>
    /since (the )?$/.test(text.slice(0, index))
      ? { ...range, endDate: today, label: `since ${removePreposition(range)}` }
      : range,
  );
}
