import { createPowerAccumulator, type PowerMetrics } from '../ride/powerAccumulator';
import type { Sample } from '../ride/ride';

/** The samples of a ride in progress. No operation's cost depends on the length of the ride. */
export interface SampleLog {
  /** Append-only; its identity never changes. */
  samples: readonly Sample[];
  appendSamples: (newSamples: readonly Sample[]) => void;
  getMetrics: () => PowerMetrics;
  /** Returns the rounded mean power of the samples from `startT`, or null if none has power. */
  getAveragePowerFrom: (startT: number) => number | null;
}

export function createSampleLog(ftpW: number): SampleLog {
  const samples: Sample[] = [];
  const accumulator = createPowerAccumulator(ftpW);
  // Index t holds the total of the samples before t.
  const cumulativeWorkJ = [0];
  const cumulativePowerSec = [0];

  return {
    samples,
    appendSamples(newSamples) {
      for (const sample of newSamples) {
        samples.push(sample);
        accumulator.addPower(sample.powerW);
        cumulativeWorkJ.push(cumulativeWorkJ.at(-1)! + (sample.powerW ?? 0));
        cumulativePowerSec.push(cumulativePowerSec.at(-1)! + (sample.powerW === null ? 0 : 1));
      }
    },
    getMetrics: accumulator.getMetrics,
    getAveragePowerFrom(startT) {
      const workJ = cumulativeWorkJ.at(-1)! - cumulativeWorkJ[startT]!;
      const powerSec = cumulativePowerSec.at(-1)! - cumulativePowerSec[startT]!;
      return powerSec > 0 ? Math.round(workJ / powerSec) : null;
    },
  };
}
