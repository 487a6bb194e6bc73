import { describeDuration } from '@/domain/analysis/wording';
import { METRES_PER_MILE } from '@/domain/units';

/** A bound on one figure of a ride, in the unit of `field`. */
export interface RideLimit {
  field: 'durationSec' | 'distanceM' | 'tss';
  comparison: keyof typeof COMPARISON_PHRASES;
  value: number;
  /** Completes "rides of …", as in "over 50 km". */
  label: string;
}

const COMPARISON_PHRASES = {
  'at least': 'at least|not? (?:less|shorter) than|or (?:more|longer|over)|plus',
  'at most': 'at most|up to|not? (?:more|longer) than|or (?:less|shorter|under)',
  over: 'over|above|(?:more|longer|further|farther|higher|greater|bigger) than',
  under: 'under|below|sub|(?:less|fewer|shorter|lower) than',
};
const COMPARISON = Object.values(COMPARISON_PHRASES).join('|');
const NUMBER = String.raw`\d{1,5}(?:\.\d+)?`;
const UNIT = String.raw`(?:hour|minute|km|kilomet(?:re|er)|k|mile|mi|tss)s?\b(?! (?:per |an? |1 )?(?:hour|week|month))`;
const RANGE_PATTERN = new RegExp(
  String.raw`\b(?:between )?(${NUMBER})(?: (${UNIT}))?(?:(?<=between .*) and | to |-)(${NUMBER}) (${UNIT})`,
  'g',
);
const LEADING_TSS_PATTERN = new RegExp(
  `tss (?:of )?((?:${COMPARISON}) ${NUMBER})\\b(?! (?:${UNIT}|day|week|month))`,
  'g',
);
const LIMIT_PATTERN = new RegExp(
  String.raw`\b(?:(${COMPARISON}) )?(${NUMBER}) (${UNIT})(?: (or (?:more|longer|over|less|shorter|under)|plus)\b(?! than| \d))?`,
  'g',
);

function convertQuantity(amount: number, unit: string): Omit<RideLimit, 'comparison'> {
  if (unit === 'tss') return { field: 'tss', value: amount, label: `${amount} TSS` };
  if (unit.startsWith('k'))
    return { field: 'distanceM', value: amount * 1000, label: `${amount} km` };
  if (/^mi(les?)?$/.test(unit))
    return { field: 'distanceM', value: amount * METRES_PER_MILE, label: `${amount} mi` };
  const value = Math.round(amount * (unit.startsWith('hour') ? 3600 : 60));
  return { field: 'durationSec', value, label: describeDuration(value) };
}

function createLimit(phrase: string, amount: number, unit: string): RideLimit {
  const comparison = Object.entries(COMPARISON_PHRASES).find(([, phrases]) =>
    new RegExp(`^(?:${phrases})$`).test(phrase),
  )![0] as RideLimit['comparison'];
  const quantity = convertQuantity(amount, unit);
  return { ...quantity, comparison, label: `${comparison} ${quantity.label}` };
}

/**
 * Returns the bounds that `text` names, and the text without them. With `isBareMinimum`, a quantity
 * without a comparison, as in "3 hour rides", is a minimum.
 */
export function parseRideLimits(text: string, isBareMinimum: boolean) {
  const limits: RideLimit[] = [];
  const remainingText = text
    .replace(
      RANGE_PATTERN,
      (_range, min, minUnit, max, unit) =>
        `at least ${min} ${minUnit ?? unit} at most ${max} ${unit}`,
    )
    .replace(
      /(\d+) hours? (?:and )?(\d+) minutes/g,
      (_duration, hours, minutes) => `${hours * 60 + Number(minutes)} minutes`,
    )
    .replace(LEADING_TSS_PATTERN, '$1 tss')
    .replace(
      LIMIT_PATTERN,
      (phrase, prefix: string | undefined, amount, unit: string, suffix?: string) => {
        if (!prefix && !suffix && !isBareMinimum) return phrase;
        limits.push(createLimit(prefix ?? suffix ?? 'at least', Number(amount), unit));
        return '';
      },
    );
  return { limits, remainingText: remainingText.replace(/ +/g, ' ').trim() };
}
