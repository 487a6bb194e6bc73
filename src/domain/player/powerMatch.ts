import { getSecondAverage } from './readingWindow';
import type { Sensors } from './sensors';

const WINDOW_SEC = 10;
const SETTLING_SEC = 5;
const MAX_CORRECTION_STEP_W = 5;
const MAX_CORRECTION_FRACTION = 0.15;

/** A smaller change from one second to the next belongs to a ramp, which needs no settling. */
const MIN_TARGET_STEP_W = 5;

/** The trainer regulates against its own sensor; `correctionW` makes a meter read the target. */
export interface PowerMatch {
  /** Approaches meter power minus trainer power. */
  correctionW: number;
  offsetSumW: number;
  offsetCount: number;
  /** Seconds since the last step of the target. */
  steadySec: number;
  previousTargetW: number | null;
}

export const INITIAL_POWER_MATCH: PowerMatch = {
  correctionW: 0,
  offsetSumW: 0,
  offsetCount: 0,
  steadySec: 0,
  previousTargetW: null,
};

function limitMagnitude(value: number, maxMagnitude: number): number {
  return Math.max(-maxMagnitude, Math.min(maxMagnitude, value));
}

/** Advances by the second that ends at `endMs`. `targetW` is null unless ERG was at full load. */
export function updatePowerMatch(
  match: PowerMatch,
  sensors: Sensors,
  targetW: number | null,
  endMs: number,
): PowerMatch {
  const isSteady =
    targetW !== null && Math.abs(targetW - (match.previousTargetW ?? Infinity)) < MIN_TARGET_STEP_W;
  const nextMatch = {
    ...match,
    steadySec: isSteady ? match.steadySec + 1 : 0,
    previousTargetW: targetW,
  };
  if (!isSteady || nextMatch.steadySec < SETTLING_SEC) return nextMatch;

  const meterPowerW = getSecondAverage(sensors.meterPowerW, endMs);
  const trainerPowerW = getSecondAverage(sensors.trainerPowerW, endMs);
  // Coasting and stale data freeze the correction.
  if (!meterPowerW || !trainerPowerW) return nextMatch;

  const offsetSumW = match.offsetSumW + meterPowerW - trainerPowerW;
  const offsetCount = match.offsetCount + 1;
  if (offsetCount < WINDOW_SEC) return { ...nextMatch, offsetSumW, offsetCount };

  const stepW = limitMagnitude(offsetSumW / offsetCount - match.correctionW, MAX_CORRECTION_STEP_W);
  const correctionW = limitMagnitude(match.correctionW + stepW, targetW * MAX_CORRECTION_FRACTION);
  return { ...nextMatch, correctionW, offsetSumW: 0, offsetCount: 0 };
}

/** Returns the unrounded power to request so that the meter reads `targetW`. */
export function applyPowerMatch({ correctionW }: PowerMatch, targetW: number): number {
  return targetW - limitMagnitude(correctionW, targetW * MAX_CORRECTION_FRACTION);
}
