import type { LocalDate } from '@/domain/calendar';
import { findDates } from './dates';

const DAY = String.raw`(?:(?:to|on|for|this|next) )*(?:\w+day|tomorrow|tonight|the weekend)\b`;
const FREE_SUFFIX = String.raw` (?:(?:is|im|i am) (?:free|fine|ok|okay|good|open|clear)|works|i can)\b(?! (?:\w+ )?${DAY})`;
const FREE_DAY_PATTERN = new RegExp(
  String.raw`\b(?:${DAY}${FREE_SUFFIX}|(?:can (?:ride|do|train)|(?:im|am|but) free) ${DAY})`,
  'g',
);
const BLOCKED_PREFIX =
  '(?:(?<!why )not(?: free)?|except|other than|apart from|any ?(?:day|where) but|cant (?:ride|do|train|make)|busy)';
const BLOCKED_SUFFIX =
  ' (?:is (?:out|busy|no good|not)|isnt|(?:doesnt|does not|wont) (?:work|suit))';
const BLOCKED_DAYS_PATTERN = new RegExp(
  String.raw`\b(?:${DAY}${BLOCKED_SUFFIX}|${BLOCKED_PREFIX} ${DAY}(?:(?: \w+day)* (?:or|nor|and) ${DAY}(?!${FREE_SUFFIX}))*)`,
  'g',
);

/** Returns the days that `text` offers ("Friday is free") and rules out ("not to Wednesday"). */
export function parseDayAvailability(text: string, today: LocalDate) {
  const findMatchingDates = (pattern: RegExp) =>
    (text.match(pattern) ?? []).flatMap((phrase) => findDates(phrase, today, 'future'));
  return {
    freeDates: findMatchingDates(FREE_DAY_PATTERN),
    blockedDates: findMatchingDates(BLOCKED_DAYS_PATTERN),
    textWithoutBlockedDays: text.replace(BLOCKED_DAYS_PATTERN, ''),
  };
}
