import type { Sample } from '../ride/ride';

const STALL_CADENCE = 50;
const STALL_MARGIN_BELOW_CADENCE_TARGET = 15;
const RECOVERY_MARGIN_ABOVE_STALL_CADENCE = 10;
const MIN_TARGET_FRACTION = 0.8;
const CONFIRMATION_SEC = 3;
const RAMP_SEC = 5;
const RAMP_START_FRACTION = 0.5;

/** From this power, a cadence of zero means frozen crank data and not a stopped rider. */
const MIN_PEDALLING_POWER_W = 40;

/** ERG raises torque as cadence falls, until the rider stalls. This state breaks that cycle. */
export interface LoadRelease {
  isReleased: boolean;
  /** Consecutive seconds that call for the opposite of `isReleased`. */
  confirmedSec: number;
  rampRemainingSec: number;
}

export const FULL_LOAD: LoadRelease = { isReleased: false, confirmedSec: 0, rampRemainingSec: 0 };

/** False without a power reading: missing power is not zero. */
export function isBelowTarget({ powerW, targetPowerW }: Sample): boolean {
  return powerW !== null && targetPowerW !== null && powerW < targetPowerW * MIN_TARGET_FRACTION;
}

function getPlausibleCadence({ cadence, powerW }: Sample): number | null {
  return cadence === 0 && (powerW ?? 0) >= MIN_PEDALLING_POWER_W ? null : cadence;
}

/** Advances by the one second of `sample`, which was ridden under ERG control. */
export function updateLoadRelease(
  { isReleased, confirmedSec, rampRemainingSec }: LoadRelease,
  sample: Sample,
  cadenceTarget: number | null,
): LoadRelease {
  const cadence = getPlausibleCadence(sample);
  const stallCadence = Math.min(
    STALL_CADENCE,
    (cadenceTarget ?? Infinity) - STALL_MARGIN_BELOW_CADENCE_TARGET,
  );
  const shouldToggle = isReleased
    ? cadence === null || cadence > stallCadence + RECOVERY_MARGIN_ABOVE_STALL_CADENCE
    : cadence !== null && cadence < stallCadence && isBelowTarget(sample);

  if (shouldToggle && confirmedSec + 1 >= CONFIRMATION_SEC) {
    return {
      isReleased: !isReleased,
      confirmedSec: 0,
      rampRemainingSec: isReleased ? RAMP_SEC : 0,
    };
  }
  return {
    isReleased,
    confirmedSec: shouldToggle ? confirmedSec + 1 : 0,
    rampRemainingSec: Math.max(0, rampRemainingSec - 1),
  };
}

/** Returns the share of the target to request: below 1 while the load ramps back. */
export function getLoadFraction({ rampRemainingSec }: LoadRelease): number {
  return 1 - ((1 - RAMP_START_FRACTION) * rampRemainingSec) / RAMP_SEC;
}
