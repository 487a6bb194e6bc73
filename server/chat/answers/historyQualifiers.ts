import { hasConcept } from '../language/utterance';
import type { DateRange, Reply } from '../reply';
import { findCategories, type Turn } from '../turn';

const MAX_PERIOD_COUNT = 4;

function compilePhrases(...phrases: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${phrases.join('|')})\b`);
}

/** Phrases that the date parser would shorten to one day or widen to a whole month. */
const PARTIAL_PERIOD_PATTERN = compilePhrases(
  'weekends|weekdays?|(?<!last |this )weekend rides',
  '(?:on|every) (?:mon|tues|wednes|thurs|fri|satur|sun)day(?:s|(?<=every [a-z]+))',
  '(?<!this |last |day )(?:morning|afternoon|evening|night)s?',
  String.raw`(?:the|\d+) (?:day|week|month)s? (?:before|after)(?! yesterday)`,
  '(?:early|mid|late) [a-z]+|(?:(?:first|second|last) (?:week|half)|end) of [a-z]+',
);

const UNSUPPORTED_QUALIFIER_PATTERN = compilePhrases(
  '(?:in|out)doors?|inside|outside|zwift|turbo|trainer|road|gravel|commutes?|imported',
  'easy|races?|(?:group|club) rides?|(?:ramp|ftp) tests?',
  'spring|summer|autumn|winter|quarter|q[1-4]|christmas|easter|(?:per|each) month',
  'shortest|lowest|slowest|easiest|worst|least|fewest|many (?:weeks|months)',
  String.raw`(?:before|after|until|(?<!(?:long|days|been|it) )since|not|except|excluding|without|apart from|other than)(?: (?:the |my |an? )?\w+)?`,
  String.raw`(?:(?:over|under|above|below) )?\d+ (?:w|watts|bpm|rpm|kj|calories|kph|mph)`,
  String.raw`(?:over|under|above|below|\w+ than|(?:last|first)(?! 1\b)) \d+|the \d+(?:st|nd|rd|th)`,
);

/**
 * Declines a question with a qualifier that no history query applies, whose figure would be wrong.
 * `unreadText` is the question without its periods and limits.
 */
export function declineUnsupportedQualifier(
  turn: Turn,
  periods: DateRange[],
  unreadText: string,
): Reply | undefined {
  if (periods.length > MAX_PERIOD_COUNT || findCategories(turn).length > 1)
    return {
      text: `Ask me about one kind of workout and up to ${MAX_PERIOD_COUNT} periods at a time.`,
    };
  const phrase = (PARTIAL_PERIOD_PATTERN.exec(turn.text) ??
    UNSUPPORTED_QUALIFIER_PATTERN.exec(unreadText))?.[0];
  if (!phrase && !hasConcept(turn, 'workoutName')) return undefined;
  return {
    text: `I can’t search your rides by ${phrase ? `“${phrase}”` : 'workout name'}. Ask by dates, kind of workout, duration, distance or TSS, as in “how many rides over 2 hours since March”.`,
    topic: { concepts: [] },
  };
}
