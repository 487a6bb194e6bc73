import { describe, expect, it } from 'vitest';
import { createSimulatedRider, getDate } from '@test/plan/simulatedRider';
import { sumBy, sumTargetTss } from '../aggregation';
import { previewNextWeek } from '../rider/riderPlan';

/** Plans VO2max, zone 2 and threshold from Tuesday, and zone 2 on Saturday (long) and Sunday. */
const createRider = (startDayIndex = 0) =>
  createSimulatedRider('0 90 90 90 0 180 120', 50, startDayIndex);

function listItemsFrom(rider, dayIndex) {
  return rider.plan.storedWeek.items.filter(
    ({ date, isOptional }) => date >= getDate(dayIndex) && !isOptional,
  );
}

describe('completed rides', () => {
  it('changes nothing else when the week is ridden as planned', () => {
    const rider = createRider();
    const plannedItems = listItemsFrom(rider, 0);
    rider.followPlanUntil(5);
    rider.rideItem(rider.getItem(5), { tss: rider.getItem(5).targetTss * 1.1 });
    expect(listItemsFrom(rider, 0).map(({ status, rideId, ...item }) => item)).toEqual(
      plannedItems.map(({ status, rideId, ...item }) => item),
    );
    expect(rider.getWeek()).toMatchObject({ changes: [], targetTss: 368 });
  });

  it('reports no shortfall for rides that are slightly below their plan', () => {
    const rider = createSimulatedRider('0 60 60 60 0 120 90', 50);
    rider.setDay(1);
    rider.rideItem(rider.getItem(1), { tss: rider.getItem(1).targetTss * 0.9 });
    expect(rider.getWeek().notices).toEqual([]);
  });

  it('turns the preview into the next week’s plan when the week is ridden as planned', () => {
    const rider = createRider();
    const preview = previewNextWeek(rider.plan);
    rider.followPlanUntil(7);
    expect(rider.plan.storedWeek).toEqual(preview);
  });

  it.each([
    ['70 % of the duration', 2, { duration: 0.7, tss: 0.4 }, {}, 'done'],
    ['70 % of the TSS', 2, { duration: 0.4, tss: 0.7 }, {}, 'done'],
    ['less of both', 2, { duration: 0.69, tss: 0.69 }, {}, 'planned'],
    ['an easy ride for a hard item', 1, { duration: 1, tss: 1 }, {}, 'planned'],
    ['a hard ride for a hard item', 1, { duration: 1, tss: 1 }, { highIntensitySec: 900 }, 'done'],
  ])('matches %s', (_, dayIndex, fractions, fields, expectedStatus) => {
    const rider = createRider();
    rider.followPlanUntil(dayIndex);
    const { durationSec, targetTss } = rider.getItem(dayIndex);
    rider.addRide({
      durationSec: durationSec * fractions.duration,
      tss: targetTss * fractions.tss,
      ...fields,
    });
    expect(rider.getItem(dayIndex).status).toBe(expectedStatus);
  });

  it('counts an unplanned 200 TSS, downgrades the adjacent hard day and shortens the rest', () => {
    const rider = createRider();
    rider.addRide({ tss: 200 });
    const week = rider.getWeek();
    expect(rider.getItem(1)?.isHard ?? false).toBe(false);
    expect(week.scheduledTss + 200).toBeLessThanOrEqual(week.targetTss);
    expect(week.scheduledTss + 200).toBeGreaterThanOrEqual(week.targetTss * 0.95);
    expect(week.changes[0].text).toMatch(/: Monday’s ride was 200 TSS above plan\.$/);
  });

  it('keeps Monday easy after a hard Sunday that is imported late', () => {
    const rider = createSimulatedRider('60 0 0 60 0 120 0', 30);
    expect(rider.getItem(0).isHard).toBe(true);
    rider.addRide({ localDate: getDate(-1), tss: 60, highIntensitySec: 1200 });
    expect(rider.getItem(0)?.isHard ?? false).toBe(false);
    expect(rider.getWeek().changes[0].text).toContain('Sunday turned into a hard day');
  });

  it('keeps an optional ride outside the target, also when it extends the day’s ride', () => {
    const rider = createSimulatedRider('0 60 0 60 0 300 0', 30);
    rider.followPlanUntil(5);
    const [workout, optionalItem] = rider.getWeek().days[5].items;
    rider.rideItem(workout, { tss: workout.targetTss + optionalItem.targetTss });
    expect(rider.getWeek().days[5].items).toMatchObject([{ status: 'done' }, { status: 'done' }]);
    expect(rider.plan.week.days[5]).toMatchObject({ surplusTss: 0, hasHardEffort: false });
  });
});

describe('missed days', () => {
  it('lets a missed hard workout replace a later easy one, until a late import reverses it', () => {
    const rider = createRider();
    const [tuesdayItem, ...laterItems] = listItemsFrom(rider, 0);
    rider.setDay(2);
    expect(rider.getItem(1).status).toBe('missed');
    expect(rider.getItem(6)).toMatchObject({
      workoutId: tuesdayItem.workoutId,
      id: laterItems.at(-1).id,
    });
    expect(listItemsFrom(rider, 2)).toHaveLength(laterItems.length);
    expect(rider.getWeek().changes[0].text).toBe(
      'Sunday is now VO2max: you missed Tuesday’s hard workout.',
    );

    rider.rideItem(tuesdayItem);
    expect(rider.getItem(1).status).toBe('done');
    expect(listItemsFrom(rider, 2)).toEqual(laterItems);
  });

  it('does not repeat a hard workout that the rider abandoned', () => {
    const rider = createRider();
    rider.setDay(1);
    rider.rideItem(rider.getItem(1), { durationSec: 800, tss: 10 });
    rider.setDay(2);
    expect(listItemsFrom(rider, 2).filter(({ isHard }) => isHard)).toHaveLength(1);
  });

  it('never moves a missed easy ride’s load to other days, even in a later rebuild', () => {
    const rider = createRider();
    rider.followPlanUntil(5);
    const sundayTss = rider.getItem(6).targetTss;
    rider.setDay(6);
    rider.addOverride({ kind: 'duration', date: getDate(6), minutes: 300 });
    expect(rider.getItem(6).targetTss).toBeLessThanOrEqual(sundayTss + 18);
    expect(rider.getWeek().notices[0].text).toContain('missed training is not piled onto');
  });

  it('plans only the remaining days’ share for a rider who starts on Saturday', () => {
    const { days, scheduledTss, targetTss } = createRider(5).getWeek();
    expect(days[1]).toMatchObject({
      items: [],
      restReason: 'This week’s plan starts on Saturday.',
    });
    expect(scheduledTss / targetTss).toBeCloseTo(300 / 570, 1);
  });

  it('plans one hard day for a rider who starts on Thursday', () => {
    expect(listItemsFrom(createRider(3), 0).map(({ isHard }) => isHard)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('plans one hard day from Thursday after a hard ride before the first plan', () => {
    const rider = createRider(3);
    rider.addRide({ localDate: getDate(1), tss: 70, highIntensitySec: 1200 });
    rider.update({ storedWeeks: [] });
    expect(listItemsFrom(rider, 0).filter(({ isHard }) => isHard)).toHaveLength(1);
  });

  it('does not report an event before the first plan as missed training', () => {
    const { notices } = createSimulatedRider('60 60 G90 60 60 120 R120', 50, 3).getWeek();
    expect(notices[0].text).toContain('your plan began on Thursday');
  });
});

describe('overrides', () => {
  it('shortens one date and keeps that item’s id', () => {
    const rider = createRider();
    const { id } = rider.getItem(3);
    rider.addOverride({ kind: 'duration', date: getDate(3), minutes: 45 });
    expect(rider.getItem(3)).toMatchObject({ id, category: 'threshold', durationSec: 2700 });
    expect(rider.getWeek().changes[0].text).toContain('Thursday is down to 45 min');
  });

  it('drops the load of an illness and returns without intensity', () => {
    const rider = createRider();
    const weekendTss = sumTargetTss(listItemsFrom(rider, 5));
    rider.addOverride({
      kind: 'time_off',
      cause: 'illness',
      date: getDate(0),
      endDate: getDate(3),
    });
    const items = listItemsFrom(rider, 0);
    expect(items.map(({ date, category }) => [date, category])).toEqual([
      [getDate(5), 'z2'],
      [getDate(6), 'z2'],
    ]);
    expect(sumTargetTss(items)).toBeLessThan(weekendTss * 0.7);
    expect(items.filter(({ durationSec }) => durationSec > 3600)).toEqual([]);
    expect(rider.getWeek().days[1].restReason).toBe('Time off to get well.');
  });

  it('drops an event on a day before the first plan when the rider removes it again', () => {
    const rider = createRider(3);
    rider.setAvailability('0 90 G90 90 0 180 120');
    expect(rider.getWeek().days[2].items).toMatchObject([{ locked: true, canMarkRidden: true }]);
    rider.setAvailability('0 90 90 90 0 180 120');
    expect(rider.getWeek().days[2].items).toEqual([]);
  });

  it('drops no load for time off on a day whose workout is done', () => {
    const rider = createRider();
    rider.followPlanUntil(2);
    const expectedItems = listItemsFrom(rider, 2);
    rider.addOverride({ kind: 'time_off', cause: 'travel', date: getDate(0), endDate: getDate(1) });
    expect(listItemsFrom(rider, 2)).toEqual(expectedItems);
  });

  it('keeps a dated race during travel', () => {
    const rider = createRider();
    rider.addOverride({ kind: 'time_off', cause: 'travel', date: getDate(4), endDate: getDate(7) });
    rider.addOverride({ kind: 'event', eventKind: 'race', date: getDate(6) });
    expect(listItemsFrom(rider, 4)).toMatchObject([{ kind: 'race' }]);
  });

  it.each([
    ['0 90 90 90 0 180 120', 50],
    ['60 120 150 120 90 300 240', 90],
    ['0 60 60 60 0 120 90', 70],
  ])('tapers %s at CTL %i by 41–60 % of volume and keeps intensity', (availability, ctl) => {
    const rider = createSimulatedRider(availability, ctl);
    const listWorkouts = () => listItemsFrom(rider, 0).filter(({ locked }) => !locked);
    const normalWorkouts = listWorkouts();
    rider.addOverride({ kind: 'event', eventKind: 'race', date: getDate(13), isPriority: true });
    const taperWeeks = [listWorkouts()];
    rider.followPlanUntil(7);
    taperWeeks.push(listWorkouts());

    const sumDurations = (items) => sumBy(items, ({ durationSec }) => durationSec);
    const volumeCut = 1 - sumDurations(taperWeeks.flat()) / (2 * sumDurations(normalWorkouts));
    expect(volumeCut).toBeGreaterThanOrEqual(0.41);
    expect(volumeCut).toBeLessThanOrEqual(0.6);
    for (const workouts of taperWeeks) {
      expect(workouts.some(({ isHard }) => isHard)).toBe(true);
      expect(workouts.length).toBeGreaterThanOrEqual(normalWorkouts.length - 1);
    }
  });
});

describe('a break', () => {
  it('is followed by one easy week with FTP test advice, and optional rides then regain fitness', () => {
    const rider = createSimulatedRider('0 90 120 90 90 240 180', 60);
    rider.followPlanUntil(7);
    rider.setDay(28);
    expect(rider.plan.week.ctl).toBeCloseTo(36.5, 0);
    expect(
      listItemsFrom(rider, 0).filter(({ category }) => !['z2', 'recovery'].includes(category)),
    ).toEqual([]);
    expect(rider.getWeek().notices.at(-1).action).toBe('ramp_test');
    expect(rider.getTrainNow()).toMatchObject({
      warning: 'You are coming back from a break.',
      alternative: { category: 'recovery' },
    });

    rider.followPlanUntil(36);
    expect(listItemsFrom(rider, 0).filter(({ isHard }) => isHard)).toHaveLength(2);
    rider.followPlanUntil(35 + 14 * 7, { includesOptional: true });
    expect(rider.plan.week.ctl).toBeGreaterThan(58);
  });
});

describe('the reduced week', () => {
  it('is offered after three weeks above target, and applied only when accepted', () => {
    const rider = createSimulatedRider('0 90 90 90 60 180 120', 40);
    rider.followPlanUntil(14, { includesOptional: true });
    expect(rider.getWeek().reducedWeek).toBeNull();
    rider.followPlanUntil(21, { includesOptional: true });
    const { targetTss, reducedWeek } = rider.getWeek();
    expect(reducedWeek.state).toBe('offered');
    expect(targetTss).toBeCloseTo(rider.plan.week.ctl * 7.35, 0);

    rider.answerReducedWeek('accepted');
    expect(rider.getWeek().scheduledTss / targetTss).toBeCloseTo(0.59, 1);
    expect(listItemsFrom(rider, 0).filter(({ isHard }) => isHard)).toEqual([]);
  });

  it('is offered at form below −25, until it is declined', () => {
    const rider = createRider();
    rider.addRide({ localDate: getDate(-1), tss: 560 });
    expect(rider.getWeek().reducedWeek.text).toContain('Your form is down to −30');
    rider.answerReducedWeek('declined');
    expect(rider.getWeek().reducedWeek).toBeNull();
  });
});

describe('FTP', () => {
  it('is flagged after an hour above IF 1.05, and changing it leaves past load alone', () => {
    const rider = createRider();
    rider.addRide({ durationSec: 3600, tss: 114, intensityFactor: 1.07 });
    expect(rider.getWeek().notices.at(-1).text).toContain('probably set too low');
    rider.update({ ftpW: 275 });
    expect(rider.getWeek().notices.filter(({ action }) => action === 'ramp_test')).toEqual([]);
    expect(rider.getWeek().doneTss).toBe(114);
  });
});
