const DRIVETRAIN_EFFICIENCY = 0.976;
const AIR_DENSITY_KG_M3 = 1.225;
const DRAG_AREA_M2 = 0.32;
const ROLLING_COEFFICIENT = 0.004;
const RIDER_AND_BIKE_MASS_KG = 84;
const GRAVITY_M_S2 = 9.81;

const DRAG_FACTOR = 0.5 * AIR_DENSITY_KG_M3 * DRAG_AREA_M2;
const ROLLING_FORCE_N = ROLLING_COEFFICIENT * RIDER_AND_BIKE_MASS_KG * GRAVITY_M_S2;

/** Returns the steady speed in m/s at `powerW` on a flat road without wind. */
export function calculateFlatRoadSpeed(powerW: number): number {
  // Wheel power = DRAG_FACTOR × v³ + ROLLING_FORCE_N × v. Cardano's formula gives its real root.
  const powerTerm = (DRIVETRAIN_EFFICIENCY * powerW) / (2 * DRAG_FACTOR);
  const rollingTerm = ROLLING_FORCE_N / (3 * DRAG_FACTOR);
  const discriminantRoot = Math.sqrt(powerTerm ** 2 + rollingTerm ** 3);
  return Math.cbrt(discriminantRoot + powerTerm) - Math.cbrt(discriminantRoot - powerTerm);
}
