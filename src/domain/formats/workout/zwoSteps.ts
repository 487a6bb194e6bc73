import { FileError } from '../fileError';
import {
  assertStepCount,
  assertUnambiguousNumber,
  parseDecimal,
  quoteExcerpt,
  type SourceStep,
} from './workoutSource';

/** Keys are in lower case. */
type Attributes = Record<string, string>;
type Target = SourceStep['target'];

/** A value near the middle of each of Zwift's six zones. */
const ZWIFT_ZONE_PCTS = [50, 65, 81, 95, 110, 125];

/** Returns no step for an element that takes no time. `tag` is in lower case. */
export function convertZwoElement(tag: string, attributes: Attributes): SourceStep[] {
  // Without its `>`, a tag takes the next one as attributes.
  if (Object.keys(attributes).some((name) => name.startsWith('<'))) {
    throw new FileError(`A step of type ${quoteExcerpt(tag)} lacks its closing “/>”.`);
  }
  switch (tag) {
    case 'steadystate':
    case 'solidstate':
      return [createStep(attributes, readSteadyTarget(attributes))];
    case 'warmup':
    case 'ramp':
      return [createStep(attributes, readRampTarget(attributes))];
    case 'cooldown':
      return [createStep(attributes, sortDescending(readRampTarget(attributes)))];
    case 'freeride':
    case 'maxeffort':
      return [createStep(attributes, null)];
    case 'intervalst':
      return expandIntervals(attributes);
    case 'textnotification':
    case 'gameplayevent':
      return [];
    default:
      if (!attributes.duration && !attributes.onduration) return [];
      throw new FileError(`This workout has a step of unknown type ${quoteExcerpt(tag)}.`);
  }
}

function readText(attributes: Attributes, name: string): string {
  return attributes[name.toLowerCase()]?.trim() ?? '';
}

function readNumber(attributes: Attributes, name: string): number | undefined {
  const text = readText(attributes, name);
  if (!text) return undefined;
  const value = parseDecimal(text);
  if (Number.isNaN(value)) {
    throw new FileError(
      `A step’s ${name} is ${quoteExcerpt(text)}. It must be a number from 0 up.`,
    );
  }
  return value;
}

function readDuration(attributes: Attributes, name: string): number {
  const durationSec = readNumber(attributes, name);
  if (durationSec === undefined) throw new FileError(`A step in this workout has no ${name}.`);
  const text = readText(attributes, name);
  // Some programs write every number with three decimals.
  if (!text.endsWith('.000')) assertUnambiguousNumber(text, `A step’s ${name}`);
  return durationSec;
}

/** Returns `[low, high]`. A bound that is absent or 0 takes the value of the other. */
function readRange(attributes: Attributes, prefix: string): [number, number] {
  const low = readNumber(attributes, `${prefix}Low`);
  const high = readNumber(attributes, `${prefix}High`);
  return [low || high || 0, high || low || 0];
}

function readMidpoint(attributes: Attributes, prefix: string): number {
  const [low, high] = readRange(attributes, prefix);
  return (low + high) / 2;
}

/** On a steady step, a low and a high power are a range to stay in, not a ramp. */
function readSteadyTarget(attributes: Attributes, phase: '' | 'On' | 'Off' = ''): Target {
  const ftpFraction =
    readNumber(attributes, `${phase}Power`) || readMidpoint(attributes, `Power${phase}`);
  const zone = readNumber(attributes, phase ? `Power${phase}Zone` : 'Zone') ?? 0;
  const pct = ftpFraction * 100 || ZWIFT_ZONE_PCTS[zone - 1];
  return pct ? { startPct: pct, endPct: pct } : null;
}

function readRampTarget(attributes: Attributes): Target {
  const start = readNumber(attributes, 'PowerLow');
  const end = readNumber(attributes, 'PowerHigh');
  if (start === undefined || end === undefined || start === end)
    return readSteadyTarget(attributes);
  return { startPct: start * 100, endPct: end * 100 };
}

/** Editors disagree on whether a cool-down's `PowerLow` is its start or its end. */
function sortDescending(target: Target): Target {
  return target && target.startPct < target.endPct
    ? { startPct: target.endPct, endPct: target.startPct }
    : target;
}

function readCadence(attributes: Attributes): number {
  return readNumber(attributes, 'Cadence') || readMidpoint(attributes, 'Cadence');
}

function createStep(attributes: Attributes, target: Target): SourceStep {
  return {
    durationSec: readDuration(attributes, 'Duration'),
    target,
    cadence: readCadence(attributes),
  };
}

function expandIntervals(attributes: Attributes): SourceStep[] {
  const repeatCount = Math.round(readNumber(attributes, 'Repeat') ?? 1);
  assertStepCount(repeatCount);
  const steps = [
    {
      durationSec: readDuration(attributes, 'OnDuration'),
      target: readSteadyTarget(attributes, 'On'),
      cadence: readCadence(attributes),
    },
    {
      durationSec: readDuration(attributes, 'OffDuration'),
      target: readSteadyTarget(attributes, 'Off'),
      cadence: readNumber(attributes, 'CadenceResting'),
    },
  ].filter(({ durationSec }) => durationSec > 0);
  return Array.from({ length: repeatCount }, () => steps).flat();
}
