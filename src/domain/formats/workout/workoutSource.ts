import { MAX_SEGMENT_COUNT, type Segment } from '../../workout/workout';
import { FileError } from '../fileError';

/** A step as a file states it: not rounded, and not yet checked against the limits. */
export interface SourceStep {
  durationSec: number;
  /** Null for a step without a power target. */
  target: Pick<Segment, 'startPct' | 'endPct'> | null;
  cadence?: number;
  label?: string;
}

export interface WorkoutSource {
  name: string;
  description: string;
  steps: SourceStep[];
  /** Tells the rider how the file states power, in case its targets are implausible. */
  powerHint: string;
}

export function assertStepCount(stepCount: number): void {
  if (stepCount > MAX_SEGMENT_COUNT) {
    throw new FileError('This workout is over the limit of 2,000 steps.');
  }
}

/** Accepts a decimal point or comma. Returns NaN unless `text` is a non-negative number. */
export function parseDecimal(text: string): number {
  const isDecimal = /^(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(text);
  return isDecimal && text.length < 40 ? Number(text.replace(',', '.')) : NaN;
}

/** For seconds and watts, where a thousands separator would be read as the end of the integer. */
export function assertUnambiguousNumber(text: string, subject: string): void {
  if (/^[1-9][., ]\d{3}$/.test(text)) {
    throw new FileError(
      `${subject} is ${quoteExcerpt(text)}. If that means ${text.replace(/\D/, '')}, write it without the separator.`,
    );
  }
}

/** Replaces each run of white space, control characters and unpaired surrogates with a space. */
export function sanitizeLine(text: string, maxLength = Infinity): string {
  const replaceInvalid = (input: string) =>
    input.replace(/[\s\0-\x1f\x7f\ud800-\udfff\ufffe\uffff]+/gu, ' ').trim();
  // The cut can split a surrogate pair.
  return replaceInvalid(replaceInvalid(text).slice(0, maxLength));
}

/** Formats part of a file for an error message. */
export function quoteExcerpt(text: string): string {
  return `“${sanitizeLine(text, 30)}”`;
}
