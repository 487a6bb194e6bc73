import { calculateToleranceTss } from '../week/weekInput';
import type { SearchSpace } from './searchSpace';

/** The penalty for each undesirable property of a week. The search minimizes their sum. */
export const COSTS = {
  // The week's intensity
  noHardDay: 140,
  missingHardDay: 90,
  missingSweetSpot: 10,
  intensityWithoutEndurance: 120,
  intensityWhileFatigued: 150,
  sweetSpotBesideHardDay: 14,
  hardDayAfterLongRide: 15,
  intensityAfterWeekend: 20,
  hardDayTwoDaysFromRace: 14,
  hardDaysTwoDaysApart: 2,
  intensityAfterRidingDay: 1.5,
  intensityPerMinuteUnderAnHour: 0.25,
  intensityPerOversizeTss: 0.8,

  // The long ride
  noLongRide: 65,
  intensityInLongRide: 60,
  rideLongerThanLongRide: 30,
  longRideAfterHardDay: 11,

  // The sequence of riding and rest days
  noRestOrRecoveryDay: 35,
  noRestDay: 20,
  rideCountDeviation: 8,
  rideWhileFatigued: 10,
  rideAfterWeekend: 6,
  restBeforeRace: 4,
  recoveryRide: 5,
  dayBeyondThreeRidingDays: 3,
  dayBeyondTwoRestDays: 3,
  consecutiveRidingDays: 0.5,

  // The target
  targetNotMet: 55,
  wholeTargetMissing: 200,

  // The workouts
  repeatedWorkout: 90,
  sameWorkoutInWeek: 150,
  repeatedMainSet: 8,
  sameFamilyInWeek: 3,
  recoveryPerMinute: 0.1,
  levelBelowProgression: 5,
  levelAboveProgression: 12,
  noStepUp: 20,
  extension: 1,
  extensionPerMinute: 0.04,
  easyRideIntensityFactor: 20,

  // A rebuild
  changedRole: 6,
  changedWorkout: 5,
  changedLongRide: 20,
  increaseWhileReducing: 30,
};

/** Grows with the square of the distance from the ride's share of the week. */
export function scoreDeviation(tss: number, idealTss: number): number {
  return (tss - idealTss) ** 2 / idealTss;
}

/** `tss` is the total of the open days. */
export function isTargetMet({ week, budgetTss }: SearchSpace, tss: number): boolean {
  // `budgetTss` is rounded down, which uses up to 1 TSS of the tolerance.
  return budgetTss - tss + 1 <= calculateToleranceTss(week.targetTss);
}

/** `tss` is the total of the open days. */
export function scoreTotalTss(space: SearchSpace, tss: number): number {
  const missingTss = space.budgetTss - tss;
  if (missingTss < 0) return Infinity;
  return (
    (isTargetMet(space, tss) ? 0 : COSTS.targetNotMet) +
    (COSTS.wholeTargetMissing * missingTss) / space.week.targetTss
  );
}
