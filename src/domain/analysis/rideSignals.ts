import { averageReadings, calculateRideMetrics } from '../ride/metrics';
import type { RideSummary, Sample } from '../ride/ride';

const MIN_PACING_DURATION_SEC = 1200;
const MIN_DECOUPLING_DURATION_SEC = 3600;
/** Left out of a ride that has no segment marked as its warm-up. */
const DEFAULT_WARM_UP_SEC = 600;
const MIN_READING_COVERAGE = 0.8;
export const MAX_STEADY_VARIABILITY = 1.06;
/** Heart rate is not proportional to power, so a larger change would look like decoupling. */
const MAX_STEADY_POWER_CHANGE = 0.04;

/** The figures of an analysis that need samples. Each compares the halves of the ride's main part. */
export interface RideSignals {
  halfPowersW: [number, number] | null;
  halfHrs: [number, number] | null;
  /** The loss of power per heartbeat. Null unless the ride was steady and at least an hour long. */
  decouplingPct: number | null;
}

type SignalSource = Pick<RideSummary, 'laps' | 'ftpW'>;

function selectMainPart({ laps }: SignalSource, samples: readonly Sample[]): readonly Sample[] {
  const mainLaps = laps.filter(({ segment }) => !['warm_up', 'cool_down'].includes(segment.role));
  const lastLap = mainLaps.at(-1);
  return samples.slice(
    mainLaps[0]?.startT || DEFAULT_WARM_UP_SEC,
    lastLap && lastLap.startT + lastLap.durationSec,
  );
}

function averageHalves(
  samples: readonly Sample[],
  field: 'powerW' | 'hr',
): [number, number] | null {
  const middleIndex = Math.floor(samples.length / 2);
  const [first, second] = [samples.slice(0, middleIndex), samples.slice(middleIndex)].map(
    (half) => {
      const readingCount = half.filter((sample) => sample[field] !== null).length;
      return readingCount < half.length * MIN_READING_COVERAGE
        ? null
        : averageReadings(half, field);
    },
  );
  return first && second ? [first, second] : null;
}

export function measureRideSignals(ride: SignalSource, samples: readonly Sample[]): RideSignals {
  const mainPart = selectMainPart(ride, samples);
  if (mainPart.length < MIN_PACING_DURATION_SEC)
    return { halfPowersW: null, halfHrs: null, decouplingPct: null };

  const halfPowersW = averageHalves(mainPart, 'powerW');
  const halfHrs = averageHalves(mainPart, 'hr');
  if (!halfPowersW || !halfHrs || samples.length < MIN_DECOUPLING_DURATION_SEC) {
    return { halfPowersW, halfHrs, decouplingPct: null };
  }

  const { npW, avgPowerW } = calculateRideMetrics(mainPart, ride.ftpW);
  const powerRatio = halfPowersW[1] / halfPowersW[0];
  const hrRatio = halfHrs[1] / halfHrs[0];
  const isSteady =
    npW! / avgPowerW! <= MAX_STEADY_VARIABILITY &&
    Math.abs(powerRatio - 1) <= MAX_STEADY_POWER_CHANGE;
  return {
    halfPowersW,
    halfHrs,
    decouplingPct: isSteady ? (1 - powerRatio / hrRatio) * 100 : null,
  };
}
