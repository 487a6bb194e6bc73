import { describe, expect, it } from 'vitest';
import { createSimulatedRider } from '@test/plan/simulatedRider';
import { findItemCandidate } from './catalog';
import { calculateProgression } from './progression';

describe('progression', () => {
  it.each([
    [{ effortRating: 'easy' }, 1, 'which you rated easy'],
    [{ effortRating: 'moderate' }, 1, 'which you rated moderate'],
    [{}, 1, 'which you completed'],
    [{ effortRating: 'maximal' }, -1, 'which took everything you had'],
    [{ difficultyPct: 90, effortRating: 'easy' }, -1, 'which you turned down'],
    [{ durationSec: 1800, tss: 30 }, -1, 'which you did not finish'],
  ])(
    'follows a threshold workout ridden with %o by a step of sign %i',
    (fields, sign, expectedText) => {
      const rider = createSimulatedRider('0 60 60 60 0 120 90', 40);
      const findThresholdItem = () =>
        rider.plan.week.items.find(({ category }) => category === 'threshold');
      const item = findThresholdItem();
      rider.followPlanUntil(3);
      rider.rideItem(item, fields);
      rider.setDay(4);
      rider.followPlanUntil(7);
      const nextItem = findThresholdItem();
      expect(Math.sign(findItemCandidate(nextItem).level - findItemCandidate(item).level)).toBe(
        sign,
      );
      expect(nextItem.reason).toContain(`${item.name}, ${expectedText}`);
    },
  );

  it('steps back after an FTP increase', () => {
    const rider = createSimulatedRider('0 60 60 60 0 120 90', 40);
    rider.followPlanUntil(7);
    const getLevel = (ftpW) =>
      calculateProgression({ ...rider.plan.week, ftpW }, 'threshold').level;
    expect(getLevel(275)).toBeCloseTo(getLevel(250) - 2);
  });
});
