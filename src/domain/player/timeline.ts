import { type Lap, MAX_LAP_COUNT, MAX_RIDE_DURATION_SEC } from '../ride/ride';
import { interpolateSegmentPct } from '../workout/targetPower';
import { MAX_SEGMENT_COUNT, MAX_WORKOUT_DURATION_SEC, type Segment } from '../workout/workout';

const EXTENSION_SEC = 300;

/** The rider's path through a workout. In this module, `t` is the timer second in progress. */
export interface Timeline {
  segments: Segment[];
  /** The finished visits. One that is shorter than its `segment` was left early. */
  laps: Lap[];
  /** What the current visit plays: a member of `segments`, or the rest of one. */
  lapSegment: Segment;
  lapStartT: number;
  /** The unridden rest of each segment whose latest visit ended in a skip. */
  skippedParts: Segment[];
}

export function createTimeline(workoutSegments: readonly Segment[]): Timeline {
  const segments = workoutSegments.map((segment, index) => ({ ...segment, index }));
  const [lapSegment] = segments;
  if (!lapSegment) throw new RangeError('workoutSegments must not be empty');
  return { segments, laps: [], lapSegment, lapStartT: 0, skippedParts: [] };
}

export function getSegmentRemainingSec({ lapSegment, lapStartT }: Timeline, t: number): number {
  return lapStartT + lapSegment.durationSec - t;
}

/** Returns the timer second at which the ride ends if nothing more is skipped or added. */
export function getTotalDurationSec({ segments, lapSegment, lapStartT }: Timeline): number {
  return segments
    .slice(lapSegment.index + 1)
    .reduce((sum, { durationSec }) => sum + durationSec, lapStartT + lapSegment.durationSec);
}

export function getNextSegment({ segments, lapSegment }: Timeline): Segment | null {
  return segments[lapSegment.index + 1] ?? null;
}

/** Returns the finished laps followed by the current visit, if that has a sample. */
export function listLaps({ laps, lapSegment, lapStartT }: Timeline, t: number): Lap[] {
  if (t === lapStartT) return laps;
  return [...laps, { segment: lapSegment, startT: lapStartT, durationSec: t - lapStartT }];
}

function splitLapSegment({ lapSegment, lapStartT }: Timeline, t: number) {
  const riddenSec = t - lapStartT;
  const currentPct = interpolateSegmentPct(lapSegment, riddenSec);
  return {
    riddenPart: { ...lapSegment, durationSec: riddenSec, endPct: currentPct },
    remainingPart: {
      ...lapSegment,
      durationSec: lapSegment.durationSec - riddenSec,
      startPct: currentPct,
    },
  };
}

export function startLap(timeline: Timeline, lapSegment: Segment, t: number): Timeline {
  return {
    ...timeline,
    laps: listLaps(timeline, t),
    lapSegment,
    lapStartT: t,
    skippedParts: timeline.skippedParts.filter(({ index }) => index !== lapSegment.index),
  };
}

/** Returns null in the last segment. */
export function skipSegment(timeline: Timeline, t: number): Timeline | null {
  const nextSegment = getNextSegment(timeline);
  const skippedParts = [...timeline.skippedParts, splitLapSegment(timeline, t).remainingPart];
  return nextSegment && startLap({ ...timeline, skippedParts }, nextSegment, t);
}

/** The lap limit leaves room for every later segment and extension. */
export function canStepBack({ laps, lapSegment }: Timeline): boolean {
  return lapSegment.index > 0 && laps.length < MAX_LAP_COUNT - 2 * MAX_SEGMENT_COUNT;
}

/** Returns to the previous segment: to the second at which it was skipped, else to its start. */
export function stepBack(timeline: Timeline, t: number): Timeline {
  if (!canStepBack(timeline)) return timeline;
  const previousIndex = timeline.lapSegment.index - 1;
  const skippedPart = timeline.skippedParts.find(({ index }) => index === previousIndex);
  return startLap(timeline, skippedPart ?? timeline.segments[previousIndex]!, t);
}

export function canExtendLastSegment(timeline: Timeline): boolean {
  return (
    timeline.segments.at(-1)!.durationSec + EXTENSION_SEC <= MAX_WORKOUT_DURATION_SEC &&
    getTotalDurationSec(timeline) + EXTENSION_SEC <= MAX_RIDE_DURATION_SEC
  );
}

function extendSegment(segment: Segment): Segment {
  return { ...segment, durationSec: segment.durationSec + EXTENSION_SEC };
}

export function extendLastSegment(timeline: Timeline, t: number): Timeline {
  const { lapSegment, lapStartT } = timeline;
  const segments = [...timeline.segments.slice(0, -1), extendSegment(timeline.segments.at(-1)!)];
  if (getNextSegment(timeline)) return { ...timeline, segments };
  if (lapSegment.startPct === lapSegment.endPct || t === lapStartT) {
    return { ...timeline, segments, lapSegment: extendSegment(lapSegment) };
  }
  // Only the rest of a ramp in progress is stretched, so that the target does not jump.
  const { riddenPart, remainingPart } = splitLapSegment(timeline, t);
  return startLap(
    { ...timeline, segments, lapSegment: riddenPart },
    extendSegment(remainingPart),
    t,
  );
}
