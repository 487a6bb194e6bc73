import { describe, expect, it } from 'vitest';
import { RIDER_PROFILES, simulateSeason } from './seasonSimulation';

const FINAL_CTL_RANGES = {
  new: [16, 30],
  'short of time': [19, 23],
  'high volume': [95, 125],
  'weekly racer': [60, 72],
  erratic: [20, 50],
  returning: [48, 70],
};

const listWorkouts = (week) =>
  week.days
    .flatMap(({ items }) => items)
    .filter(({ locked, isOptional }) => !locked && !isOptional);

describe('a 26-week season', () => {
  it.each(Object.entries(RIDER_PROFILES))('of the %s rider breaks no rule', (name, profile) => {
    const { weeks, violations } = simulateSeason(profile);
    expect(violations).toEqual([]);

    const workoutLists = weeks.map(({ planned }) => listWorkouts(planned));
    const repeatedWorkouts = workoutLists.flatMap((workouts, index) => {
      const recentIds = weeks
        .slice(Math.max(0, index - 3), index)
        .flatMap(({ ridden }) => listWorkouts(ridden).map(({ workoutId }) => workoutId));
      return workouts.filter(({ workoutId }) => recentIds.includes(workoutId));
    });
    expect(repeatedWorkouts.map(({ date, workoutId }) => `${date} ${workoutId}`)).toEqual([]);

    const [minCtl, maxCtl] = FINAL_CTL_RANGES[name];
    expect(weeks.at(-1).ctl).toBeGreaterThan(minCtl);
    expect(weeks.at(-1).ctl).toBeLessThan(maxCtl);
  });
});
