import { ftpSchema } from '../profile';
import { BEST_POWER_DURATIONS_SEC, type RideSummary } from '../ride/ride';
import { MAX_SEGMENT_PCT, type Segment } from '../workout/workout';
import type { RideMode, RideProgram } from './rideProgram';
import type { Timeline } from './timeline';

const WARM_UP_SEC = 300;
const WARM_UP_PCT = 46;
const STEP_SEC = 60;
const STEP_PCT = 6;
const INITIAL_STEP_COUNT = 20;
const MIN_UPCOMING_STEP_COUNT = 2;
export const FTP_FRACTION_OF_BEST_MINUTE = 0.75;

/** The test ends after this many consecutive seconds below the target. */
export const MAX_SHORTFALL_SEC = 10;

/** Index 0 is the warm-up. */
function createRampSegment(index: number): Segment {
  const ftpPct = WARM_UP_PCT + index * STEP_PCT;
  const segment = {
    index,
    startPct: ftpPct,
    endPct: ftpPct,
    cadenceTarget: null,
    isFreeRide: false,
  };
  return index === 0
    ? { ...segment, durationSec: WARM_UP_SEC, label: 'Warm-up', role: 'warm_up' }
    : { ...segment, durationSec: STEP_SEC, label: `Step ${index}`, role: 'work' };
}

export const RAMP_TEST_PROGRAM: RideProgram = {
  mode: 'ramp_test',
  id: 'ramp-test',
  name: 'Ramp test',
  description:
    'After five easy minutes the target rises every minute. Stay seated and ride until you can no longer hold it; your best minute gives your new FTP.',
  category: 'vo2max',
  durationSec: null,
  segments: Array.from({ length: INITIAL_STEP_COUNT + 1 }, (_, index) => createRampSegment(index)),
};

/** Keeps steps ahead of the rider, so that a test from an underestimated FTP does not run out. */
export function appendRampStep(timeline: Timeline, mode: RideMode): Timeline {
  if (mode !== 'ramp_test') return timeline;
  const { segments, lapSegment } = timeline;
  if (segments.length - 1 - lapSegment.index >= MIN_UPCOMING_STEP_COUNT) return timeline;
  const step = createRampSegment(segments.length);
  return step.endPct > MAX_SEGMENT_PCT ? timeline : { ...timeline, segments: [...segments, step] };
}

/** Returns null unless `ride` is a ramp test that got past its first step with a valid result. */
export function calculateRampTestFtp(
  ride: Pick<RideSummary, 'workoutId' | 'laps' | 'bestPowersW'>,
): number | null {
  if (ride.workoutId !== RAMP_TEST_PROGRAM.id) return null;
  if (!ride.laps.some(({ segment }) => segment.index > 1)) return null;
  const bestMinutePowerW = ride.bestPowersW[BEST_POWER_DURATIONS_SEC.indexOf(STEP_SEC)] ?? 0;
  return (
    ftpSchema.safeParse(Math.round(bestMinutePowerW * FTP_FRACTION_OF_BEST_MINUTE)).data ?? null
  );
}
