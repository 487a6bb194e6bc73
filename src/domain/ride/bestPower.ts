import type { Pause, RideSummary, Sample } from './ride';

/** Returns each sample's second on a clock that keeps running during `pauses`. */
function listElapsedSeconds(sampleCount: number, pauses: readonly Pause[]): Float64Array {
  const elapsedSeconds = new Float64Array(sampleCount);
  let pauseIndex = 0;
  let pausedSec = 0;
  for (let t = 0; t < sampleCount; t += 1) {
    for (; pauseIndex < pauses.length && pauses[pauseIndex]!.t <= t; pauseIndex += 1) {
      pausedSec += pauses[pauseIndex]!.durationSec;
    }
    elapsedSeconds[t] = t + pausedSec;
  }
  return elapsedSeconds;
}

/**
 * Returns the highest mean power over `durationSec` consecutive seconds, or null if the ride is
 * shorter or has no power. Pauses and missing readings count as zero, so that two efforts with a
 * rest between them never set a record as one.
 */
export function calculateBestPower(
  samples: readonly Sample[],
  pauses: readonly Pause[],
  durationSec: number,
): number | null {
  if (samples.length < durationSec) return null;
  const elapsedSeconds = listElapsedSeconds(samples.length, pauses);
  let windowWorkJ = 0;
  let bestWorkJ = 0;
  for (let startT = 0, endT = 0; endT < samples.length; endT += 1) {
    windowWorkJ += samples[endT]!.powerW ?? 0;
    for (; elapsedSeconds[endT]! - elapsedSeconds[startT]! >= durationSec; startT += 1) {
      windowWorkJ -= samples[startT]!.powerW ?? 0;
    }
    bestWorkJ = Math.max(bestWorkJ, windowWorkJ);
  }
  return bestWorkJ > 0 ? Math.round(bestWorkJ / durationSec) : null;
}

type BestPowers = RideSummary['bestPowersW'];

/** For each entry of `bestPowersW`, returns whether it exceeds that entry of all `earlierBests`. */
export function markPersonalRecords(
  bestPowersW: BestPowers,
  earlierBests: readonly BestPowers[],
): boolean[] {
  return bestPowersW.map(
    (powerW, index) =>
      powerW !== null && earlierBests.every((earlierW) => powerW > (earlierW[index] ?? 0)),
  );
}
