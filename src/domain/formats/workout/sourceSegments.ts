import {
  MAX_SEGMENT_PCT,
  MAX_WORKOUT_DURATION_SEC,
  segmentSchema,
  type Segment,
} from '../../workout/workout';
import { getZoneIndex, ZONE_NAMES } from '../../workout/zones';
import { FileError } from '../fileError';
import {
  assertStepCount,
  sanitizeLine,
  type SourceStep,
  type WorkoutSource,
} from './workoutSource';

type UnclassifiedSegment = Omit<Segment, 'index' | 'role'>;

/** The intensity assumed for the load of a free-ride step. */
const FREE_RIDE_PCT = 65;
/** A longer cue is a coach's sentence, not the name of a step. */
const MAX_LABEL_LENGTH = 40;
const MIN_PEAK_PCT = 10;
const MIN_ENDURANCE_SEC = 15 * 60;
const ENDURANCE_ZONE_INDEX = 1;
const ROLE_LABELS: Partial<Record<Segment['role'], string>> = {
  warm_up: 'Warm-up',
  recovery: 'Recovery',
  cool_down: 'Cool-down',
};

/** Rounds `steps`, checks the limits, and derives the roles and labels that files lack. */
export function convertToSegments({ steps, powerHint }: WorkoutSource): Segment[] {
  const segments = roundSteps(steps);
  if (segments.length === 0) throw new FileError('This file holds no workout steps.');
  assertStepCount(segments.length);
  assertPlausiblePeak(segments, powerHint);
  return deriveRoles(segments).map((role, index) => {
    const segment = segments[index]!;
    const defaultLabel = segment.isFreeRide
      ? 'Free ride'
      : (ROLE_LABELS[role] ?? ZONE_NAMES[getMeanZoneIndex(segment)]);
    return { ...segment, index, role, label: segment.label || defaultLabel };
  });
}

/** Rounds end times, not durations, so that rounding errors do not accumulate. */
function roundSteps(steps: readonly SourceStep[]): UnclassifiedSegment[] {
  let endSec = 0;
  return steps.flatMap(({ target, cadence = 0, ...step }) => {
    const startSec = Math.round(endSec);
    endSec += step.durationSec;
    if (Math.round(endSec) > MAX_WORKOUT_DURATION_SEC) {
      throw new FileError('This workout is over the limit of 12 hours.');
    }
    const durationSec = Math.round(endSec) - startSec;
    if (durationSec === 0) return [];
    const label = sanitizeLine(step.label ?? '');
    return {
      durationSec,
      startPct: roundPct(target?.startPct ?? FREE_RIDE_PCT),
      endPct: roundPct(target?.endPct ?? FREE_RIDE_PCT),
      cadenceTarget: cadence ? roundCadence(cadence) : null,
      label: label.length <= MAX_LABEL_LENGTH ? label : '',
      isFreeRide: target === null,
    };
  });
}

function roundPct(pct: number): number {
  return Math.round(pct * 100) / 100;
}

/** A peak outside the limits means that the file has watts, percent and fractions mixed up. */
function assertPlausiblePeak(segments: UnclassifiedSegment[], powerHint: string): void {
  const targetPcts = segments.flatMap(({ isFreeRide, startPct, endPct }) =>
    isFreeRide ? [] : [startPct, endPct],
  );
  if (targetPcts.length === 0) return;
  const peakPct = Math.max(...targetPcts);
  const peakText = `The hardest step is ${peakPct.toLocaleString('en-US')} % of FTP`;
  if (peakPct > MAX_SEGMENT_PCT) {
    throw new FileError(`${peakText}, over the limit of 1,000 %. ${powerHint}`);
  }
  if (peakPct < MIN_PEAK_PCT) throw new FileError(`${peakText}, too low to ride. ${powerHint}`);
}

function roundCadence(cadence: number): number | null {
  return segmentSchema.shape.cadenceTarget.safeParse(Math.round(cadence)).data ?? null;
}

function getMeanZoneIndex({ startPct, endPct }: UnclassifiedSegment) {
  return getZoneIndex((startPct + endPct) / 2);
}

/** Work is zone 3 and above or, in an easier workout, its highest zone. */
function deriveRoles(segments: UnclassifiedSegment[]): Segment['role'][] {
  const zoneIndexes = segments.map((segment, index) => {
    const isOpeningRamp = index === 0 && segment.startPct < segment.endPct;
    const isClosingRamp = index === segments.length - 1 && segment.startPct > segment.endPct;
    return isOpeningRamp || isClosingRamp ? -1 : getMeanZoneIndex(segment);
  });
  const minWorkZoneIndex = Math.min(ENDURANCE_ZONE_INDEX + 1, Math.max(...zoneIndexes));
  const workFlags = segments.map(
    ({ isFreeRide }, index) => isFreeRide || zoneIndexes[index]! >= minWorkZoneIndex,
  );
  const firstWorkIndex = workFlags.indexOf(true);
  const lastWorkIndex = workFlags.lastIndexOf(true);
  return segments.map(({ durationSec }, index) => {
    if (workFlags[index]) return 'work';
    if (zoneIndexes[index] === ENDURANCE_ZONE_INDEX && durationSec > MIN_ENDURANCE_SEC) {
      return 'endurance';
    }
    if (index < firstWorkIndex) return 'warm_up';
    return index > lastWorkIndex ? 'cool_down' : 'recovery';
  });
}
