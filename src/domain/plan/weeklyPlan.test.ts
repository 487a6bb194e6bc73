import { describe, expect, it } from 'vitest';
import { parseAvailability } from '@test/plan/availabilityFixture';
import { FIRST_MONDAY, getDate } from '@test/plan/simulatedRider';
import { sumTargetTss } from './aggregation';
import { planItemSchema } from './planItem';
import { buildWeeklyPlan } from './weeklyPlan';

function buildPlan(availability, ctl, atl = ctl) {
  const plan = buildWeeklyPlan({
    weekStartDate: FIRST_MONDAY,
    ctl,
    atl,
    availability: parseAvailability(availability),
  });
  const requiredItems = plan.items.filter(({ isOptional }) => !isOptional);
  return {
    ...plan,
    requiredItems,
    optionalItems: plan.items.filter(({ isOptional }) => isOptional),
    scheduledTss: sumTargetTss(requiredItems),
    days: Array.from({ length: 7 }, (_, index) =>
      requiredItems.find(({ date }) => date === getDate(index)),
    ),
  };
}

describe('buildWeeklyPlan', () => {
  it('builds a classic week: two spaced hard days and the long ride on the longest day', () => {
    const { days, targetTss, scheduledTss, items } = buildPlan('60 90 90 90 60 240 120', 55);
    expect(targetTss).toBeCloseTo(55 * 7 * 1.05);
    expect(scheduledTss / targetTss).toBeGreaterThanOrEqual(0.95);
    expect(days.map((item) => item?.category)).toEqual([
      undefined,
      'vo2max',
      'z2',
      'threshold',
      undefined,
      'z2',
      'z2',
    ]);
    expect(days[5].durationSec).toBe(Math.max(...items.map(({ durationSec }) => durationSec)));
    expect(days[5].reason).toBe('Your long ride, on the day you have the most time.');
    expect(planItemSchema.array().parse(items)).toEqual(items);
  });

  it('is deterministic', () => {
    expect(buildPlan('60 60 G90 60 0 120 R120', 47)).toEqual(
      buildPlan('60 60 G90 60 0 120 R120', 47),
    );
  });

  it('reads a race from its label and defaults its duration when eventKind and minutes are absent', () => {
    const availability = [
      { weekday: 6, mode: 'event', minutes: 0, label: 'Sunday race' },
      { weekday: 0, mode: 'available', minutes: 120 },
    ];
    const { items } = buildWeeklyPlan({
      weekStartDate: FIRST_MONDAY,
      ctl: 60,
      atl: 60,
      availability,
    });
    expect(items).toMatchObject([
      { category: 'recovery' },
      { kind: 'race', durationSec: 7200, targetTss: 144 },
    ]);
  });

  it('gives a new rider the target of CTL 15, with one intense day', () => {
    const { targetTss, requiredItems } = buildPlan('0 60 60 60 0 120 90', 0);
    expect(targetTss).toBeCloseTo(110.25);
    expect(requiredItems.map(({ category }) => category).sort()).toEqual(['threshold', 'z2', 'z2']);
  });

  it('shows the shortfall of 3 × 45 minutes instead of adding intensity', () => {
    const { requiredItems, scheduledTss, notices } = buildPlan('0 45 0 45 0 45 0', 40);
    expect(requiredItems.map(({ category }) => category).sort()).toEqual([
      'threshold',
      'vo2max',
      'z2',
    ]);
    expect(scheduledTss).toBeGreaterThan(135);
    expect(notices).toMatchObject([
      {
        action: 'edit_availability',
        text: expect.stringContaining(`${scheduledTss} TSS, ${294 - scheduledTss} below`),
      },
    ]);
  });

  it.each([
    ['0 60 0 0 60 0 0', ['sweet_spot', 'threshold']],
    ['0 60 0 0 0 G90 0', ['group_ride', 'sweet_spot']],
    ['0 60 0 0 0 150 0', ['threshold', 'z2']],
    ['0 0 0 0 0 60 60', ['threshold', 'z2']],
    ['0 0 0 0 0 G90 60', ['group_ride', 'z2']],
    ['60 0 0 0 0 0 60', ['threshold', 'z2']],
  ])('gives the two riding days of %s one hard day: %j', (availability, expectedCategories) => {
    const { requiredItems } = buildPlan(availability, 25);
    expect(requiredItems.map(({ category, kind }) => category ?? kind).sort()).toEqual(
      expectedCategories,
    );
  });

  it('keeps the only rest day when the target needs nearly every minute of all seven', () => {
    const { requiredItems, notices } = buildPlan('180 60 198 299 75 180 45', 119.1);
    expect(requiredItems).toHaveLength(6);
    expect(notices[0].text).toContain('fits your time with enough recovery');
  });

  it('fills 300-minute days with added zone 2', () => {
    const { days, scheduledTss } = buildPlan('0 100 100 100 0 300 300', 100);
    expect(scheduledTss).toBeGreaterThanOrEqual(735 * 0.95);
    for (const item of days.slice(5)) {
      expect(item.category).toBe('z2');
      expect(item.extraEnduranceSec).toBeGreaterThanOrEqual(7200);
    }
  });

  it('keeps events above the target, warns, and offers only recovery', () => {
    const { requiredItems, optionalItems, notices } = buildPlan('60 60 G120 60 60 120 R156', 30);
    expect(requiredItems.map(({ kind }) => kind)).toEqual(['group_ride', 'race']);
    expect(new Set(optionalItems.map(({ category }) => category))).toEqual(new Set(['recovery']));
    expect(notices).toMatchObject([
      { severity: 'warning', text: expect.stringContaining('301 TSS, above your target of 221') },
    ]);
  });

  it('keeps consecutive races, with an easy day before and recovery or rest after', () => {
    const { days, notices } = buildPlan('90 90 R120 R120 90 180 90', 75);
    expect(days.slice(2, 4)).toMatchObject([{ locked: true }, { locked: true }]);
    expect(days[1]?.targetTss ?? 0).toBeLessThan(50);
    expect(days[4]?.category ?? 'recovery').toBe('recovery');
    expect(days.filter((item) => item?.isHard)).toHaveLength(2);
    expect(notices[0].text).toContain('Wednesday and Thursday are hard events back to back');
  });

  it('counts a group ride as a hard day unless it is marked easy', () => {
    const countHardWorkouts = (availability) =>
      buildPlan(availability, 50).requiredItems.filter(({ isHard, locked }) => isHard && !locked)
        .length;
    expect(countHardWorkouts('0 60 60 60 0 G120 90')).toBe(1);
    expect(countHardWorkouts('0 60 60 60 0 E120 90')).toBe(2);
  });

  it('does not make both Monday and Sunday hard, which would be consecutive next week', () => {
    const { days } = buildPlan('60 0 0 0 90 0 60', 40);
    expect(days.filter((item) => item?.isHard)).toHaveLength(2);
    expect([days[0].isHard, days[6].isHard]).toContain(false);
  });

  it('gives a weekly racer two easy days before the hard workout', () => {
    const { days } = buildPlan('45 90 90 90 60 60 R120', 60);
    expect(days.findIndex((item) => item?.isHard)).toBe(2);
  });

  it.each([
    ['G60 150 240 90 60 90 65', 87],
    ['120 0 198 0 60 0 44', 53],
  ])('meets a target that only the largest rides reach: %s at CTL %i', (availability, ctl) => {
    const { scheduledTss, targetTss } = buildPlan(availability, ctl);
    expect(scheduledTss / targetTss).toBeGreaterThanOrEqual(0.95);
  });

  it('delays intensity for a fatigued rider', () => {
    const { days } = buildPlan('90 90 90 90 90 180 120', 50, 85);
    expect(days.findIndex((item) => item?.isHard)).toBeGreaterThanOrEqual(2);
  });

  it.each([
    [30, 44.1],
    [80, 90],
  ])('at CTL %i offers optional zone 2 of up to %d TSS from form −10', (ctl, maxTss) => {
    const availability = '120 120 120 120 120 300 300';
    const { optionalItems } = buildPlan(availability, ctl, ctl + 10);
    expect(optionalItems).toMatchObject([{ category: 'z2' }]);
    expect(optionalItems[0].targetTss).toBeLessThanOrEqual(maxTss);
    expect(optionalItems[0].targetTss).toBeGreaterThan(maxTss * 0.85);
    expect(buildPlan(availability, ctl, ctl + 10.1).optionalItems).toEqual([]);
  });

  it('plans nothing, and says why, without an available day', () => {
    const { items, notices, restReasons } = buildPlan('0 0 0 0 0 0 0', 40);
    expect(items).toEqual([]);
    expect(notices).toMatchObject([{ action: 'edit_availability' }]);
    expect(restReasons).toEqual(Array(7).fill('Not one of your riding days.'));
  });
});
