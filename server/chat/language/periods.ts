import dayjs from 'dayjs';
import { describeCount } from '@/domain/analysis/wording';
import { getWeekStartDate, shiftDate, type LocalDate } from '@/domain/calendar';
import type { DateRange } from '../reply';
import { parseDatePhrases, resolveDate } from './dates';

type Unit = 'day' | 'week' | 'month' | 'year';
type Mention = DateRange & { index: number; length: number };

/** The start of a period that has only an end, such as "before March". */
export const OPEN_START_DATE = '1970-01-01';

const CALENDAR_PATTERN = /(?<!the )\b(this|last) (week|month|year)s?\b/g;
const ROLLING_PATTERN =
  /\b(?:(?:last|past|previous) (\d{1,3})|the (?:last|past)|past) (day|week|month|year)s?\b/g;
const ADJACENT_PATTERN =
  /^(?:and |what about |how about |in |the )*(?:(day|week|month|year) (before|after)(?: that)?|(previous|following) (day|week|month|year))$/;
const YEAR_PATTERN = /\b(20\d\d)\b(?! (?:km|miles|tss|kj))/g;
const PREPOSITION_PATTERN = /\b(since|after|before|until) (?:the )?$/;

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

function getWeekendRange(date: LocalDate): DateRange {
  const startDate = shiftDate(getWeekStartDate(date), 5);
  const label = dayjs(startDate).format('[on the weekend of] D MMMM');
  return { startDate, endDate: shiftDate(startDate, 1), label };
}

/** Resolves a follow-up such as "and the month before" against the period of the last answer. */
export function findAdjacentPeriod(text: string, period: DateRange): DateRange | undefined {
  const match = ADJACENT_PATTERN.exec(text);
  if (!match || period.startDate === OPEN_START_DATE) return undefined;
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
    const range = phrase.text.includes('weekend')
      ? getWeekendRange(date)
      : getDatedRange(date, unit);
    return { ...range, index: phrase.index, length: phrase.text.length };
  });
  const years = [...text.matchAll(YEAR_PATTERN)]
    .filter(([year]) => !phrases.some((phrase) => phrase.text.includes(year)))
    .map(({ 0: year, index }) => ({
      ...getDatedRange(`${year}-01-01`, 'year'),
      index,
      length: year.length,
    }));
  return [...datedPeriods, ...years];
}

function removePreposition({ label }: DateRange): string {
  return label.replace(/^(in|on) /, '');
}

function findMentions(text: string, today: LocalDate): Mention[] {
  return [
    ...[...text.matchAll(CALENDAR_PATTERN)].map(({ 0: label, 1: which, 2: unit, index }) => ({
      ...getCalendarRange(
        shiftByUnit(today, which === 'last' ? -1 : 0, unit as Unit),
        unit as Unit,
        label.replace(/s$/, ''),
      ),
      index,
      length: label.length,
    })),
    ...[...text.matchAll(ROLLING_PATTERN)].map(({ 0: phrase, 1: count = '1', 2: unit, index }) => ({
      ...getRollingRange(today, Number(count), unit as Unit),
      index,
      length: phrase.length,
    })),
    ...findNamedPeriods(text, today),
  ].sort((a, b) => a.index - b.index);
}

function applyPreposition(
  range: DateRange,
  preposition: string | undefined,
  today: LocalDate,
): DateRange {
  const label = `${preposition} ${removePreposition(range)}`;
  switch (preposition) {
    case 'since':
      return { startDate: range.startDate, endDate: today, label };
    case 'after':
      return { startDate: shiftDate(range.endDate, 1), endDate: today, label };
    case 'before':
      return { startDate: OPEN_START_DATE, endDate: shiftDate(range.startDate, -1), label };
    case 'until':
      return { startDate: OPEN_START_DATE, endDate: range.endDate, label };
    default:
      return range;
  }
}

/** Returns the past periods that `rawText` names, in order of mention, and the text without them. */
export function parsePeriods(rawText: string, today: LocalDate) {
  const text = rawText
    .replace('fortnight', '2 weeks')
    .replace('season', 'year')
    .replace(/(?<=since |from )the (?:start|beginning) of (the )?/, (_phrase, article) =>
      article ? 'this ' : '',
    )
    .replace(/year to date|\bytd\b|for the year|since this year/, 'this year')
    .replace(/lately|recently/, 'last 4 weeks')
    .replace(/\bfrom (.+) onwards?/, 'since $1')
    .replace(/\b(till|up to)\b/g, 'until')
    .replace('prior to', 'before');
  const periods: DateRange[] = [];
  let remainingText = '';
  let endIndex = 0;
  for (const { index, length, ...range } of findMentions(text, today)) {
    const precedingText = text.slice(endIndex, index);
    const period = applyPreposition(range, PREPOSITION_PATTERN.exec(precedingText)?.[1], today);
    const previous = periods.at(-1);
    const endsPrevious =
      /^ *(to|through|(and |but )?(until|before)) (the )?$/.test(precedingText) ||
      (/^ *and (the )?$/.test(precedingText) && /between (the )?$/.test(remainingText));
    if (
      previous &&
      endsPrevious &&
      !text.includes('compar') &&
      previous.startDate <= period.endDate
    ) {
      const start = /^(since|after) /.test(previous.label)
        ? previous.label
        : `from ${removePreposition(previous)}`;
      const end = `${precedingText.includes('before') ? 'and before' : 'to'} ${removePreposition(range)}`;
      periods.splice(-1, 1, { ...previous, endDate: period.endDate, label: `${start} ${end}` });
    } else periods.push(period);
    remainingText += precedingText.replace(PREPOSITION_PATTERN, '');
    endIndex = Math.max(endIndex, index + length);
  }
  return { periods, remainingText: remainingText + text.slice(endIndex) };
}

export function findPeriods(text: string, today: LocalDate): DateRange[] {
  return parsePeriods(text, today).periods;
}
