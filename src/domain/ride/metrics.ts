import { createPowerAccumulator, type PowerMetrics } from './powerAccumulator';
import type { Sample } from './ride';

/** A shorter ride has no TSS. */
export const MIN_TSS_DURATION_SEC = 300;

export function calculateRideMetrics(
  samples: readonly Partial<Pick<Sample, 'powerW'>>[],
  ftpW: number,
): PowerMetrics {
  const accumulator = createPowerAccumulator(ftpW);
  for (const sample of samples) accumulator.addPower(sample.powerW ?? null);
  const metrics = accumulator.getMetrics();
  return samples.length < MIN_TSS_DURATION_SEC ? { ...metrics, tss: null } : metrics;
}

/**
 * Returns the rounded mean of the readings in `field`, or null if there is none. As on a head
 * unit, zero counts towards power and not towards cadence.
 */
export function averageReadings(
  samples: readonly Sample[],
  field: 'powerW' | 'targetPowerW' | 'hr' | 'cadence',
): number | null {
  let readingSum = 0;
  let readingCount = 0;
  for (const sample of samples) {
    const reading = sample[field];
    if (reading === null || (reading === 0 && field === 'cadence')) continue;
    readingSum += reading;
    readingCount += 1;
  }
  return readingCount > 0 ? Math.round(readingSum / readingCount) : null;
}
