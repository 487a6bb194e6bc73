import { describe, expect, it } from 'vitest';
import { shiftDate } from '../calendar';
import { calculateFitnessScore, getBenchmarkBand } from './fitnessScore';
import { advanceLoadDay, calculateLoadHistory } from './trainingLoad';

const THURSDAY = '2027-01-07';
const createDailyTss = (dayCount, tss) =>
  Array.from({ length: dayCount }, (_, index) => ({
    date: shiftDate(THURSDAY, index - dayCount),
    tss,
  }));

describe('calculateLoadHistory', () => {
  it('averages over 42 and 7 days, and decays on days without a ride', () => {
    const { getLoadDay } = calculateLoadHistory(createDailyTss(30, 100), null, THURSDAY);
    const [ctl, atl] = [42, 7].map((dayCount) => 100 * (1 - (1 - 1 / dayCount) ** 30));
    const wednesday = getLoadDay('2027-01-06');
    expect(wednesday).toMatchObject({
      ctl: expect.closeTo(ctl),
      atl: expect.closeTo(atl),
      tsb: expect.closeTo(ctl - atl),
    });
    expect(getLoadDay(THURSDAY)).toEqual(advanceLoadDay(wednesday, 0));
    expect(getLoadDay('2020-01-01')).toMatchObject({ ctl: 0, atl: 0, tsb: 0 });
  });

  it('holds the weekly-hours estimate from Sunday to the day before the answer', () => {
    const { getLoadDay, isEstimated } = calculateLoadHistory(
      [],
      { weeklyHours: 7, date: THURSDAY },
      THURSDAY,
    );
    expect(isEstimated).toBe(true);
    expect(getLoadDay('2027-01-03')).toMatchObject({ ctl: 50, atl: 50 });
    expect(getLoadDay('2027-01-06')).toMatchObject({ ctl: 50, atl: 50 });
    expect(getLoadDay(THURSDAY).ctl).toBeLessThan(50);
  });

  it('ignores an estimate below the fitness that rides show', () => {
    const [estimated, measured] = [{ weeklyHours: 7, date: THURSDAY }, null].map((estimate) =>
      calculateLoadHistory(createDailyTss(100, 80), estimate, THURSDAY),
    );
    expect(estimated.getLoadDay(THURSDAY)).toEqual(measured.getLoadDay(THURSDAY));
    expect(estimated.isEstimated).toBe(false);
  });
});

describe('calculateFitnessScore', () => {
  it.each([
    [0, 0, 'Starting out'],
    [52, 35, 'Club rider'],
    [150, 100, 'Professional'],
    [200, 100, 'Professional'],
  ])('scores CTL %i as %i (%s)', (ctl, expectedScore, expectedLabel) => {
    expect(calculateFitnessScore(ctl)).toBe(expectedScore);
    expect(getBenchmarkBand(expectedScore).label).toBe(expectedLabel);
  });
});
