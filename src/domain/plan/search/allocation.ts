import { sumBy } from '../aggregation';
import { getMaxMinutes } from '../week/dayRules';
import { PHASE_RULES } from '../week/phase';
import type { WeekDay } from '../week/week';
import { isIntenseRole, type Layout, type Role, type SearchSpace, type Slot } from './searchSpace';

type RidingRole = Exclude<Role, 'rest'>;

/** An open day on which a layout has a ride, and the TSS that the ride can hold. */
export interface RideSlot {
  slot: Slot;
  role: RidingRole;
  isLong: boolean;
  /** The ride's share of the budget, relative to the others. */
  weight: number;
  minTss: number;
  maxTss: number;
}

const MAX_RECOVERY_MINUTES = 60;
const LONG_RIDE_WEIGHT = 1.7;
const BEFORE_RACE_WEIGHT = 0.35;
/** Above this target only the easy rides grow. */
const FULL_INTENSITY_TARGET_TSS = 650;

/** Approximates the library: `mainSetTss` is what a main set adds to an hour of the base rate. */
const ROLE_LOADS = {
  recovery: { weight: 0.25, minTss: 11, tssPerMinute: 0.39, mainSetTss: 0 },
  endurance: { weight: 0.8, minTss: 18, tssPerMinute: 0.74, mainSetTss: 0 },
  sweet_spot: { weight: 1.05, minTss: 30, tssPerMinute: 0.74, mainSetTss: 18 },
  hard: { weight: 1.1, minTss: 36, tssPerMinute: 0.74, mainSetTss: 28 },
} satisfies Record<RidingRole, unknown>;

export function getRoleMinutes(day: WeekDay, role: RidingRole): number {
  return Math.min(getMaxMinutes(day), role === 'recovery' ? MAX_RECOVERY_MINUTES : Infinity);
}

/** Prefers a zone 2 day; otherwise the long ride contains that day's intervals. */
export function findLongRideIndex({ longRideIndexes }: SearchSpace, layout: Layout) {
  return (
    longRideIndexes.find((index) => layout[index] === 'endurance') ??
    longRideIndexes.find((index) => isIntenseRole(layout[index]))
  );
}

export function listRideSlots(space: SearchSpace, layout: Layout): RideSlot[] {
  const longRideIndex = findLongRideIndex(space, layout);
  const intenseWeightFactor = Math.min(1, FULL_INTENSITY_TARGET_TSS / space.week.targetTss);
  const rideSlots: RideSlot[] = [];
  for (const slot of space.slots) {
    const { day } = slot;
    const role = layout[day.index]!;
    if (!slot.isOpen || role === 'rest') continue;
    const { weight, minTss, tssPerMinute, mainSetTss } = ROLE_LOADS[role];
    const isLong = day.index === longRideIndex;
    const minutes = getRoleMinutes(day, role);
    const maxWeight = day.isBeforeRace ? BEFORE_RACE_WEIGHT : Infinity;
    const roleWeight = isIntenseRole(role) ? weight * intenseWeightFactor : weight;
    rideSlots.push({
      slot,
      role,
      isLong,
      weight:
        Math.min(isLong ? LONG_RIDE_WEIGHT : roleWeight, maxWeight) *
        PHASE_RULES[day.phase].loadFactor,
      minTss,
      maxTss: minutes * tssPerMinute + mainSetTss * Math.min(1, minutes / 60),
    });
  }
  return rideSlots;
}

/** Returns an upper bound on the sum of `maxTss` in any layout. */
export function estimateMaxTss({ slots, maxIntenseCount }: SearchSpace): number {
  const closedIntenseCount = slots.filter(
    ({ isOpen, roles }) => !isOpen && isIntenseRole(roles[0]),
  ).length;
  return (
    sumBy(slots, ({ day, isOpen, roles: [role = 'rest'] }) =>
      isOpen && role !== 'rest' ? getRoleMinutes(day, role) * ROLE_LOADS[role].tssPerMinute : 0,
    ) +
    Math.max(0, maxIntenseCount - closedIntenseCount) * ROLE_LOADS.hard.mainSetTss
  );
}

function getTss({ weight, minTss, maxTss }: RideSlot, tssPerWeight: number): number {
  return Math.min(maxTss, Math.max(minTss, weight * tssPerWeight));
}

/** Divides `budgetTss` in proportion to the weights, as far as each ride's range allows. */
export function allocateTss(rideSlots: readonly RideSlot[], budgetTss: number): number[] {
  let tssPerWeight = budgetTss / sumBy(rideSlots, ({ weight }) => weight);
  // Each pass hands the difference to the rides that are not at their limit.
  for (let passIndex = 0; passIndex < rideSlots.length; passIndex++) {
    const differenceTss = budgetTss - sumBy(rideSlots, (ride) => getTss(ride, tssPerWeight));
    if (Math.abs(differenceTss) < 1) break;
    const adjustableWeight = sumBy(rideSlots, (ride) =>
      getTss(ride, tssPerWeight) === (differenceTss > 0 ? ride.maxTss : ride.minTss)
        ? 0
        : ride.weight,
    );
    if (adjustableWeight === 0) break;
    tssPerWeight += differenceTss / adjustableWeight;
  }
  return rideSlots.map((ride) => getTss(ride, tssPerWeight));
}
