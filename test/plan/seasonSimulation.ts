import fc from 'fast-check';
import type { PlanWeek } from '@/domain/contract/plan';
import type { PlanItem } from '@/domain/plan/planItem';
import { findBundledWorkout } from '@/domain/workout/library';
import { listViolations } from './ruleChecker';
import { createSimulatedRider, getDate, type SimulatedRider } from './simulatedRider';

const SEASON_DAY_COUNT = 26 * 7;

interface RiderProfile {
  availability: string;
  ctl: number;
  /** Probabilities per item or per day. */
  missRate?: number;
  extraRideRate?: number;
  moveRate?: number;
  optionalRate?: number;
  /** The first and last day index without any riding. */
  breakDayIndexes?: [number, number];
  overrides?: object[];
}

export const RIDER_PROFILES = {
  new: { availability: '0 60 60 60 0 120 90', ctl: 0, optionalRate: 1 },
  'short of time': { availability: '0 45 0 45 0 45 0', ctl: 30 },
  'high volume': { availability: '60 120 150 120 90 300 240', ctl: 85, optionalRate: 0.8 },
  'weekly racer': {
    availability: '45 90 90 90 60 60 R120',
    ctl: 58,
    optionalRate: 0.5,
    overrides: [
      {
        kind: 'event',
        eventKind: 'race',
        date: getDate(83),
        label: 'Regional champs',
        minutes: 180,
        isPriority: true,
      },
    ],
  },
  erratic: {
    availability: '60 60 G90 60 60 180 120',
    ctl: 40,
    missRate: 0.25,
    extraRideRate: 0.12,
    moveRate: 0.1,
    optionalRate: 0.3,
    overrides: [
      { kind: 'time_off', cause: 'travel', date: getDate(37), endDate: getDate(40) },
      { kind: 'time_off', cause: 'illness', date: getDate(72), endDate: getDate(75) },
    ],
  },
  returning: {
    availability: '0 90 90 90 60 180 150',
    ctl: 60,
    optionalRate: 1,
    breakDayIndexes: [14, 34],
  },
} satisfies Record<string, RiderProfile>;

/** The rider's ability follows fitness, and a workout far above it is abandoned. */
function rideWorkout(rider: SimulatedRider, item: PlanItem, noise: number): void {
  const workout = findBundledWorkout(item.workoutId ?? '');
  if (!workout || item.category === 'z2' || item.category === 'recovery') {
    return void rider.rideItem(item, { tss: item.targetTss * (0.97 + noise * 0.06) });
  }
  const excessLevel = workout.level - (2.5 + rider.plan.week.ctl / 14) + noise - 0.5;
  if (excessLevel > 1.5) {
    return void rider.rideItem(item, {
      tss: item.targetTss / 2,
      durationSec: item.durationSec / 2,
    });
  }
  const ratingIndex = [-1.2, 0, 0.9].filter((limit) => excessLevel > limit).length;
  rider.rideItem(item, {
    effortRating: (['easy', 'moderate', 'hard', 'maximal'] as const)[ratingIndex],
  });
}

function simulateDay(
  rider: SimulatedRider,
  profile: RiderProfile,
  dayIndex: number,
  getRandom: () => number,
) {
  const occursAt = (rate = 0) => getRandom() < rate;
  const findDueItem = (isOptional: boolean) =>
    rider.plan.week.items.find(
      (item) =>
        item.date === getDate(dayIndex) && item.isOptional === isOptional && item.status !== 'done',
    );
  if (rider.getWeek().reducedWeek?.state === 'offered') rider.answerReducedWeek('accepted');
  const movedItem = occursAt(profile.moveRate) && findDueItem(false);
  if (movedItem) rider.moveItem(movedItem, getDate(dayIndex + 1));
  if (occursAt(profile.extraRideRate))
    return void rider.addRide({ tss: 40 + Math.round(getRandom() * 160) });
  const item = !occursAt(profile.missRate) && findDueItem(false);
  if (item) rideWorkout(rider, item, getRandom());
  const optionalItem = occursAt(profile.optionalRate) && findDueItem(true);
  if (optionalItem) rider.rideItem(optionalItem);
}

/** Returns each of 26 weeks as it stood on its Monday morning and on its Sunday night. */
export function simulateSeason(profile: RiderProfile) {
  const randomValues = fc.sample(fc.noBias(fc.nat(999)), {
    seed: 26,
    numRuns: SEASON_DAY_COUNT * 6,
  });
  const rider = createSimulatedRider(profile.availability, profile.ctl);
  profile.overrides?.forEach(rider.addOverride);
  const [breakStartIndex, breakEndIndex] = profile.breakDayIndexes ?? [-1, -1];
  const weeks: { ctl: number; form: number; planned: PlanWeek; ridden: PlanWeek }[] = [];
  const violations: string[] = [];
  for (let mondayIndex = 0; mondayIndex < SEASON_DAY_COUNT; mondayIndex += 7) {
    rider.setDay(mondayIndex);
    const { ctl, form } = rider.plan.week;
    const planned = rider.getWeek();
    for (let dayIndex = mondayIndex; dayIndex < mondayIndex + 7; dayIndex++) {
      rider.setDay(dayIndex);
      violations.push(...listViolations(rider.plan.week));
      if (dayIndex >= breakStartIndex && dayIndex <= breakEndIndex) continue;
      simulateDay(rider, profile, dayIndex, () => randomValues.pop()! / 1000);
      violations.push(...listViolations(rider.plan.week));
    }
    weeks.push({ ctl, form, planned, ridden: rider.getWeek() });
  }
  return { weeks, violations };
}
