import { weightSchema } from '@/domain/profile';
import { MAX_RIDE_DURATION_SEC } from '@/domain/ride/ride';
import { POUNDS_PER_KILOGRAM } from '@/domain/units';

const SPELLED_QUANTITIES = Object.entries({
  'an hour and a half': '90 minutes',
  'hour and a half': '90 minutes',
  'half an hour': '30 minutes',
  'half hour': '30 minutes',
  'a couple of': '2',
  'couple of': '2',
  'a few': '3',
  'forty five': '45',
  one: '1',
  two: '2',
  three: '3',
  four: '4',
  five: '5',
  six: '6',
  seven: '7',
  eight: '8',
  nine: '9',
  ten: '10',
  twelve: '12',
  twenty: '20',
  thirty: '30',
  forty: '40',
  ninety: '90',
});

/** Rewrites "two and a half hours" as "2.5 hours". `text` is words separated by single spaces. */
export function convertToDigits(text: string): string {
  return SPELLED_QUANTITIES.reduce(
    (result, [words, digits]) => result.replaceAll(` ${words} `, ` ${digits} `),
    ` ${text} `,
  )
    .replace(/(\d) and a half/g, '$1.5')
    .replace(
      /(?<!\b(?:g|grams?|carbs|ml|litres?|bottles?|gels?|eat|drink)) an (?:easy |hard )?hour/g,
      ' 1 hour',
    )
    .trim();
}

/** Returns the first number that one of the `|`-separated `units` follows. */
export function findQuantity(text: string, units: string): number | undefined {
  const match = new RegExp(`(?:^| )(\\d{1,5}(?:\\.\\d+)?) (?:${units})s?(?: |$)`).exec(text);
  return match ? Number(match[1]) : undefined;
}

/**
 * Returns the last duration in `text`, as in "it says 90 minutes but I have 1 hour". A frequency
 * such as "every 30 minutes" is no duration.
 */
export function findDurationSec(text: string): number | undefined {
  const match = [
    ...text.matchAll(
      /(?<![\w/.]|every (?:\d+-)?)(?:(\d+(?:\.\d+)?) hours?(?:(?: and)? (\d+) minutes?)?|(\d+) minutes?)/g,
    ),
  ].at(-1);
  const durationSec = Math.round(
    Number(match?.[1] ?? 0) * 3600 + Number(match?.[2] ?? match?.[3] ?? 0) * 60,
  );
  return durationSec > 0 && durationSec <= MAX_RIDE_DURATION_SEC ? durationSec : undefined;
}

/** Returns the number that ends a follow-up such as "what about 5?". */
export function findBareNumber(text: string): number | undefined {
  return Number(/\b(?:and|about|for) (\d{1,3}(?:\.\d)?)$/.exec(text)?.[1]) || undefined;
}

export function findDayCount(text: string): number | undefined {
  const match = /\b(\d{1,3}|a) (day|week|fortnight|month)/.exec(text);
  const daysPerUnit: Record<string, number> = { day: 1, week: 7, fortnight: 14, month: 30 };
  return match ? (Number(match[1]) || 1) * daysPerUnit[match[2]!]! : undefined;
}

/** Returns 0 if `text` has no mass. */
export function findMassKg(text: string): number {
  return (
    findQuantity(text, 'kg|kilo') ?? (findQuantity(text, 'lb|pound') ?? 0) / POUNDS_PER_KILOGRAM
  );
}

export function findWeightKg(text: string): number | undefined {
  return weightSchema.safeParse(findMassKg(text)).data;
}

/** Accepts a three-digit number without a unit, as in "I averaged 280". */
export function findPowerW(text: string): number | undefined {
  const bareNumber = /(?:^| )(\d{3})(?= |$)(?! (?:%|tss|km|k |lb|pound|bpm|minute|mile))/.exec(
    text,
  )?.[1];
  return findQuantity(text, 'w|watt') ?? (bareNumber ? Number(bareNumber) : undefined);
}
