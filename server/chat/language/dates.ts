import { GB as dateParser, type ParsedResult } from 'chrono-node/en';
import dayjs from 'dayjs';
import { getWeekdayIndex, shiftDate, type LocalDate } from '@/domain/calendar';

/** Whether a bare weekday or month is the coming one or the one gone by. */
type Tense = 'future' | 'past';

const NON_DATE_PATTERN =
  /^(for|within) |second|minute|hour|^(this|last|past|next) (\w+ )?(days|weeks?|months?|years?)$|^[\d\s./-]{1,7}$/;

const MONTH =
  '(january|february|march|april|may|june|july|august|september|october|november|december)';
const DAY_RANGE = String.raw`(\d\d?)(?:st|nd|rd|th)?(?:-| (?:to|until|till) (?:the )?|(?<=[a-z]) )(\d\d?)(?:st|nd|rd|th)?`;
const NO_UNIT = '(?= |$)(?! (?:minute|second|hour))';
const MONTH_THEN_DAY_PATTERN = new RegExp(String.raw`\b${MONTH} ([12]\d|3[01])${NO_UNIT}`, 'g');
const MONTH_THEN_RANGE_PATTERN = new RegExp(
  String.raw`\b(?:from )?${MONTH} ${DAY_RANGE}${NO_UNIT}(?! ${MONTH})`,
  'g',
);
const RANGE_THEN_MONTH_PATTERN = new RegExp(
  String.raw`\b(?:from )?(?:the )?${DAY_RANGE} (?:of )?${MONTH}\b`,
  'g',
);
/** Matches the ordinal of "on the 14th", but not that of "the 2nd ride" or "14th of May". */
const BARE_ORDINAL_PATTERN = new RegExp(
  String.raw`(?<!${MONTH} (?:the )?)\b\d\d?(?:st|nd|rd|th)(?=$| \d| (?:to|until|till|through|and|or|for|so|but|is|off|i|can|next|this|of (?:next|this))\b)`,
  'g',
);
const VAGUE_TIME_PATTERN =
  /\b(?:in (?:\d+|a) (?:week|fortnight|month)|(?:next|this) month|after next|\d\d?-\d\d?$|\d days (?:\w+ )?(?:next|this) week)/;

/** Matches "the sun", "I sat" and "we'd like" after shorthand expansion, "I may" and "a march". */
const HOMOGRAPH_PATTERN = new RegExp(
  [
    'the sunday (?:is|was|has|comes|came)',
    'sunday (?:is|was) shining',
    'saturday (?:in (?:meetings|traffic)|at (?:a|my) desk|around all)',
    '(?:in the|some) sunday(?! ride| workout| session)',
    '(?:i|ive|we|he|she|they) (?:saturday|may|march)',
    'getting wednesday',
    'wednesday (?:like to|love to|prefer|rather(?! than))',
    '(?<!(?:\\d|st|nd|rd|th|in|of|since|until) )may (?:i|we|be|not|have|need)',
    '(?:a|protest) march',
  ]
    .map((phrase) => String.raw`\b${phrase}\b`)
    .join('|'),
  'g',
);

/** Rewrites "10-20 january" and "january 10 to 20" as "from 10 january to 20 january". */
export function expandDayRanges(text: string): string {
  const expandRange = (range: string, firstDay: string, lastDay: string, month: string) =>
    Number(firstDay) < Number(lastDay) ? `from ${firstDay} ${month} to ${lastDay} ${month}` : range;
  return text
    .replace(MONTH_THEN_RANGE_PATTERN, '$2-$3 $1')
    .replace(RANGE_THEN_MONTH_PATTERN, expandRange);
}

/** Rewrites "the 28th to the 3rd" with the months in which those days next fall, unless `text` names a month. */
export function addMissingMonths(text: string, today: LocalDate): string {
  if (new RegExp(String.raw`\b(${MONTH}|month)\b`).test(text)) return text;
  let date = dayjs(today);
  return text
    .replace(/(?<=\d(?:st|nd|rd|th)) (?=\d\d?(?:st|nd|rd|th))/, ' to ')
    .replace(BARE_ORDINAL_PATTERN, (ordinal) => {
      const day = parseInt(ordinal);
      if (day < 1 || day > 31) return ordinal;
      while (date.date() !== day) date = date.add(1, 'day');
      return date.format('D MMMM').toLowerCase();
    });
}

/** True if `text` names a time whose days are unknown, such as "in March" or "in 2 weeks". */
export function hasVagueDate(text: string, today: LocalDate): boolean {
  return (
    VAGUE_TIME_PATTERN.test(text) ||
    text.search(BARE_ORDINAL_PATTERN) >= 0 ||
    parseDatePhrases(text, today).some(
      ({ start }) => start.isCertain('month') && !start.isCertain('day'),
    )
  );
}

function replaceWithSeparator(phrase: string): string {
  return ';'.padEnd(phrase.length);
}

/** Every rewrite keeps the length of `text`, so a result's `index` is valid in `text`. */
export function parseDatePhrases(text: string, today: LocalDate): ParsedResult[] {
  const separatedText = text
    .replace(HOMOGRAPH_PATTERN, replaceWithSeparator)
    .replace(/(today|yesterday|tomorrow|night|morning|[a-z]{3}day)s\b/g, '$1 ')
    // chrono-node would merge "friday to tuesday" into one range and put its ends in date order.
    .replace(/(?<= )(to|until|till|through)(?= )/g, replaceWithSeparator)
    // It would start "for 2 weeks from monday" two weeks after Monday.
    .replace(/(?<=\bfor \w+ (?:day|week)s? )from(?= )/g, replaceWithSeparator)
    // It would also read "friday now" as today.
    .replace(/(?<!from )(?<= )now\b/g, replaceWithSeparator)
    // It drops the weekday of "morning on friday", and reads "june 14" as June 2014.
    .replace(/(?<=(?:morning|afternoon|evening|night) +)on(?= )/g, replaceWithSeparator)
    .replace(MONTH_THEN_DAY_PATTERN, '$2 $1')
    // It would read "thursday the 14 may" as two days, and "hours a week before may" as one.
    .replace(/(?<=day )the(?= \d)/g, '   ')
    .replace(/(?<=\ba week )(before|after)(?= )/g, replaceWithSeparator)
    .replace('day after tomorrow', (phrase) => 'in 2 days'.padEnd(phrase.length))
    .replace('day before yesterday', (phrase) => '2 days ago'.padEnd(phrase.length));
  return dateParser
    .parse(separatedText, { instant: new Date(`${today}T12:00:00Z`), timezone: 0 })
    .filter((result) => !NON_DATE_PATTERN.test(result.text));
}

export function resolveDate(
  { start, text }: ParsedResult,
  today: LocalDate,
  tense: Tense,
): LocalDate {
  const isBareWeekday =
    start.isCertain('weekday') && !start.isCertain('day') && !/next|last/.test(text);
  if (isBareWeekday) {
    // chrono-node numbers weekdays from Sunday.
    const daysAhead = (start.get('weekday')! + 13 - getWeekdayIndex(today)) % 7;
    return shiftDate(today, tense === 'future' || daysAhead === 0 ? daysAhead : daysAhead - 7);
  }
  const getDateInYear = (year: number) =>
    new Date(Date.UTC(year, start.get('month')! - 1, start.get('day')!)).toISOString().slice(0, 10);
  if (start.isCertain('year') || !start.isCertain('month'))
    return getDateInYear(start.get('year')!);
  const year = Number(today.slice(0, 4));
  const date = getDateInYear(year);
  if (tense === 'future') return date < today ? getDateInYear(year + 1) : date;
  return date > today ? getDateInYear(year - 1) : date;
}

/** Returns the days that `text` names, in order of mention. A weekend is two days. */
export function findDates(text: string, today: LocalDate, tense: Tense): LocalDate[] {
  const dates = parseDatePhrases(text, today)
    .filter(
      ({ start, text: phrase }) =>
        start.isCertain('month') || start.isCertain('weekday') || phrase.startsWith('this '),
    )
    .filter(({ start }) => Math.abs(start.get('year')! - Number(today.slice(0, 4))) < 100)
    .flatMap((result) => {
      const date = resolveDate(result, today, tense);
      if (!result.text.includes('weekend')) return date;
      const saturday = shiftDate(date, 5 - getWeekdayIndex(date));
      return [saturday, shiftDate(saturday, 1)];
    });
  return [...new Set(dates)];
}
