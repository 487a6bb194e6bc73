import type { DrawNumber } from './random';

export const SEED_MAX_HR = 188;
const UNLOADED_HR = 78;
const THRESHOLD_HR = 166;
const RISE_TIME_CONSTANT_SEC = 35;
const FALL_TIME_CONSTANT_SEC = 55;

/**
 * Returns a function to call once per second with power as a fraction of FTP. Heart rate follows
 * with a lag, drifts upwards with the work done, and differs from day to day.
 */
export function createHeartRateModel(drawNumber: DrawNumber) {
  const dailyOffset = drawNumber(-3, 3);
  const driftPerThresholdSec = drawNumber(3, 9) / 3600;
  let drift = 0;
  let hr = UNLOADED_HR;
  return (intensity: number): number => {
    drift += driftPerThresholdSec * intensity;
    const steadyHr = UNLOADED_HR + (THRESHOLD_HR - UNLOADED_HR) * intensity + dailyOffset + drift;
    const timeConstantSec = steadyHr > hr ? RISE_TIME_CONSTANT_SEC : FALL_TIME_CONSTANT_SEC;
    hr += (Math.min(steadyHr, SEED_MAX_HR - 2) - hr) / timeConstantSec + drawNumber(-0.35, 0.35);
    return Math.min(Math.round(hr), SEED_MAX_HR);
  };
}
