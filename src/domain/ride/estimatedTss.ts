import { calculateRideMetrics } from './metrics';
import type { EffortRating, Sample } from './ride';

const RESTING_HR = 60;
const DEFAULT_MAX_HR = 190;
const THRESHOLD_HR_FRACTION = 0.9;

export const TSS_PER_HOUR_BY_EFFORT: Record<EffortRating, number> = {
  easy: 35,
  moderate: 55,
  hard: 75,
  maximal: 90,
};

/** Banister's training impulse per minute. */
function calculateTrimpRate(hr: number, maxHr: number): number {
  const reserveFraction = Math.max(0, (Math.min(hr, maxHr) - RESTING_HR) / (maxHr - RESTING_HR));
  return 0.64 * reserveFraction * Math.exp(1.92 * reserveFraction);
}

/** Returns the readings in `field`, or none if they cover less than half of `samples`. */
function listRepresentativeReadings(samples: readonly Sample[], field: 'hr' | 'targetPowerW') {
  const readings = samples.map((sample) => sample[field]).filter((reading) => reading !== null);
  return readings.length * 2 >= samples.length ? readings : [];
}

function estimateFromHeartRate(samples: readonly Sample[], maxHr: number): number | null {
  const heartRates = listRepresentativeReadings(samples, 'hr');
  if (heartRates.length === 0) return null;
  const trimpRateSum = heartRates.reduce((sum, hr) => sum + calculateTrimpRate(hr, maxHr), 0);
  const thresholdTrimpRate = calculateTrimpRate(THRESHOLD_HR_FRACTION * maxHr, maxHr);
  return (100 * trimpRateSum) / heartRates.length / thresholdTrimpRate;
}

function estimateFromTargets(samples: readonly Sample[], ftpW: number): number | null {
  const targets = listRepresentativeReadings(samples, 'targetPowerW').map((powerW) => ({ powerW }));
  const { intensityFactor } = calculateRideMetrics(targets, ftpW);
  return intensityFactor === null ? null : 100 * intensityFactor ** 2;
}

interface EstimationContext {
  ftpW: number;
  maxHr: number | null;
  effortRating: EffortRating | null;
}

/** Estimates from heart rate, else the effort rating, else the targets, else a moderate effort. */
export function estimateTssPerHour(
  samplesWithoutPower: readonly Sample[],
  { ftpW, maxHr, effortRating }: EstimationContext,
): number {
  return (
    estimateFromHeartRate(samplesWithoutPower, maxHr ?? DEFAULT_MAX_HR) ??
    (effortRating && TSS_PER_HOUR_BY_EFFORT[effortRating]) ??
    estimateFromTargets(samplesWithoutPower, ftpW) ??
    TSS_PER_HOUR_BY_EFFORT.moderate
  );
}
