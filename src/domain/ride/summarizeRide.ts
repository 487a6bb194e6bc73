import { calculateBestPower } from './bestPower';
import { estimateTssPerHour } from './estimatedTss';
import { averageReadings, calculateRideMetrics, MIN_TSS_DURATION_SEC } from './metrics';
import {
  BEST_POWER_DURATIONS_SEC,
  type Lap,
  type LapResult,
  type RideHeader,
  type RideSummary,
  type Sample,
} from './ride';

/** With power for a smaller share of the ride, the TSS of the other seconds is estimated. */
const MIN_POWER_COVERAGE = 0.75;

function summarizeLap(lap: Lap, samples: readonly Sample[]): LapResult {
  const lapSamples = samples.slice(lap.startT, lap.startT + lap.durationSec);
  return {
    ...lap,
    avgTargetPowerW: averageReadings(lapSamples, 'targetPowerW'),
    avgPowerW: averageReadings(lapSamples, 'powerW'),
    avgHr: averageReadings(lapSamples, 'hr'),
    avgCadence: averageReadings(lapSamples, 'cadence'),
  };
}

/** `samples` is empty for a manual entry. */
export function summarizeRide(
  header: RideHeader,
  samples: readonly Sample[],
  { maxHr }: { maxHr: number | null },
): RideSummary {
  const { durationSec, ftpW, effortRating } = header;
  const { powerSec, tss: measuredTss, ...powerMetrics } = calculateRideMetrics(samples, ftpW);
  const isTssEstimated =
    durationSec >= MIN_TSS_DURATION_SEC && powerSec < durationSec * MIN_POWER_COVERAGE;

  function estimateUnmeasuredTss() {
    const samplesWithoutPower = samples.filter(({ powerW }) => powerW === null);
    const tssPerHour = estimateTssPerHour(samplesWithoutPower, { ftpW, maxHr, effortRating });
    return (tssPerHour * (durationSec - powerSec)) / 3600;
  }

  return {
    ...header,
    ...powerMetrics,
    tss: isTssEstimated ? (measuredTss ?? 0) + estimateUnmeasuredTss() : measuredTss,
    isTssEstimated,
    laps: header.laps.map((lap) => summarizeLap(lap, samples)),
    avgSpeedMs: durationSec > 0 ? header.distanceM / durationSec : 0,
    avgHr: averageReadings(samples, 'hr'),
    avgCadence: averageReadings(samples, 'cadence'),
    bestPowersW: BEST_POWER_DURATIONS_SEC.map((bestDurationSec) =>
      calculateBestPower(samples, header.pauses, bestDurationSec),
    ),
  };
}
