import { countDaysBetween, formatCalendarDate, getWeekdayName, type LocalDate } from '../calendar';

/** Formats as `45 min`, `2 h` or `2 h 30 min`; minutes alone below two hours. */
export function describeDuration(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  if (durationSec > 0 && durationSec < 60) return `${Math.round(durationSec)} s`;
  if (totalMinutes < 120) return `${totalMinutes} min`;
  const minutes = totalMinutes % 60;
  return `${describeNumber(Math.floor(totalMinutes / 60))} h${minutes > 0 ? ` ${minutes} min` : ''}`;
}

/** Formats as `5-second` or `20-minute`. */
export function describeEffortLength(durationSec: number): string {
  return durationSec < 60 ? `${durationSec}-second` : `${Math.round(durationSec / 60)}-minute`;
}

/** Rounds to an integer and groups thousands. */
export function describeNumber(value: number): string {
  return Math.round(value).toLocaleString('en-US');
}

/** Formats as `1 ride` or `3 rides`. */
export function describeCount(count: number, noun: string): string {
  return `${describeNumber(count)} ${noun}${Math.round(count) === 1 ? '' : 's'}`;
}

/** Formats 0.934 as `93 %`. */
export function describeRatio(ratio: number): string {
  return `${Math.round(ratio * 100)} %`;
}

/** Formats as `yesterday`, `today`, `tomorrow`, a weekday within six days, or else `3 March 2026`. */
export function describeDay(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (Math.abs(dayOffset) <= 6)
    return ['yesterday', 'today', 'tomorrow'][dayOffset + 1] ?? getWeekdayName(date);
  return formatCalendarDate(date, today, 'D MMMM');
}

/** As `describeDay`, with "on" where English needs it. */
export function describeOnDay(date: LocalDate, today: LocalDate): string {
  return `${Math.abs(countDaysBetween(today, date)) > 1 ? 'on ' : ''}${describeDay(date, today)}`;
}

/** Joins the truthy arguments and capitalizes each. */
export function joinSentences(...sentences: (string | false | 0 | null | undefined)[]): string {
  return sentences
    .flatMap((text) => (text ? text[0]!.toUpperCase() + text.slice(1) : []))
    .join(' ');
}

export function joinParagraphs(...paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Stops a line from breaking between a number and its unit. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (?=%|(?:W|h|min|g|kg|km|mi|L|ml|mg|rpm|bpm|TSS)\b)/g, '$1\u00A0');
}
