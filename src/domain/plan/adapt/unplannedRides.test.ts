import { describe, expect, it } from 'vitest';
import { createSimulatedRider, getDate } from '@test/plan/simulatedRider';

/** Plans VO2max, zone 2 and threshold from Tuesday, and zone 2 on Saturday (long) and Sunday. */
const createRider = () => createSimulatedRider('0 90 90 90 0 180 120', 50);

describe('extra riding', () => {
  it('reports no shortfall when the ridden and remaining TSS meet the target', () => {
    const rider = createRider();
    rider.addRide({ tss: 120 });
    const { doneTss, remainingTss, targetTss, notices } = rider.getWeek();
    expect((doneTss + remainingTss) / targetTss).toBeGreaterThanOrEqual(0.95);
    expect(notices).toEqual([]);
  });

  it.each([12, 18, 30])('of %i TSS a day never makes a later workout longer or harder', (tss) => {
    const rider = createRider();
    for (let dayIndex = 0; dayIndex < 5; dayIndex++) {
      rider.followPlanUntil(dayIndex);
      const previousItems = [rider.getItem(5), rider.getItem(6)];
      rider.addRide({ tss });
      for (const [index, item] of [rider.getItem(5), rider.getItem(6)].entries()) {
        expect(item?.targetTss ?? 0).toBeLessThanOrEqual(previousItems[index]?.targetTss ?? 0);
        expect(item?.durationSec ?? 0).toBeLessThanOrEqual(previousItems[index]?.durationSec ?? 0);
      }
    }
  });

  it('shortens another easy ride before the long ride', () => {
    const rider = createRider();
    const longRide = rider.getItem(5);
    rider.addRide({ tss: 18 });
    expect(rider.getWeek().changes).toHaveLength(1);
    expect(rider.getItem(5)).toEqual(longRide);
  });

  it('restores the load that it replaced once a workout is missed', () => {
    const rider = createRider();
    rider.followPlanUntil(1);
    rider.rideItem(rider.getItem(1), { tss: rider.getItem(1).targetTss + 45 });
    rider.followPlanUntil(3);
    rider.setDay(4);
    const { doneTss, remainingTss, targetTss, changes } = rider.getWeek();
    expect(targetTss - doneTss - remainingTss).toBeLessThan(rider.getItem(3).targetTss - 25);
    expect(changes[0].text).toContain('your extra riding made up for Thursday’s missed workout');
  });
});

describe('an easy ride instead of a hard workout', () => {
  it('leaves the other days unchanged and no longer asks for the workout', () => {
    const rider = createRider();
    rider.followPlanUntil(1);
    const { remainingTss } = rider.getWeek();
    const { targetTss } = rider.getItem(1);
    rider.addRide({ tss: targetTss });
    expect(rider.getWeek()).toMatchObject({
      changes: [],
      notices: [],
      remainingTss: remainingTss - targetTss,
    });
    expect(rider.getItem(1).reason).toContain('No need to do both');
    expect(rider.getTrainNow()).toMatchObject({ plannedItem: null, primary: null });
  });

  it('becomes extra riding in the rebuild that removes the workout', () => {
    const rider = createRider();
    rider.followPlanUntil(1);
    const { tss } = rider.addRide({ tss: rider.getItem(1).targetTss });
    rider.answerReducedWeek('accepted');
    const { doneTss, remainingTss, targetTss } = rider.getWeek();
    expect(rider.plan.storedWeek.snapshots[1].surplusTss).toBe(tss);
    expect(doneTss + remainingTss).toBeLessThanOrEqual(targetTss);
  });

  it('does not let the make-up exceed the target', () => {
    const rider = createRider();
    rider.followPlanUntil(1);
    rider.addRide({ tss: rider.getItem(1).targetTss });
    rider.setDay(2);
    const { doneTss, remainingTss, targetTss } = rider.getWeek();
    expect(rider.getItem(6).isHard).toBe(true);
    expect(doneTss + remainingTss).toBeLessThanOrEqual(targetTss);
  });
});

describe('a hard ride on an easy day', () => {
  it('cancels the make-up when it is the missed workout', () => {
    const rider = createRider();
    const missedItem = rider.getItem(1);
    rider.setDay(2);
    rider.rideItem(missedItem, { localDate: getDate(2) });
    expect(rider.getItem(3)?.isHard ?? false).toBe(false);
    expect(rider.getItem(6).category).toBe('threshold');
    expect(rider.getWeek().changes[0].text).toContain('Wednesday turned into a hard day');
  });

  it('adds no load to a week that is short of its target', () => {
    const rider = createSimulatedRider('0 75 90 90 120 60 R90', 71);
    rider.followPlanUntil(2);
    rider.setDay(3);
    rider.moveItem(rider.getItem(3), getDate(4));
    const [fridayItem, saturdayItem] = [rider.getItem(4), rider.getItem(5)];
    rider.addRide({ tss: 188 });
    expect(rider.getWeek().days[3].items).toMatchObject([{ status: 'done', isReplaced: true }]);
    expect(rider.getItem(4)).toMatchObject({ category: 'z2', status: 'planned' });
    expect(rider.getItem(4).targetTss).toBeLessThanOrEqual(fridayItem.targetTss);
    expect(rider.getItem(5)).toEqual(saturdayItem);
  });

  it('returns the hard workout that it displaced when it is removed', () => {
    const rider = createRider();
    rider.followPlanUntil(2);
    const ride = rider.addRide({ tss: rider.getItem(2).targetTss, highIntensitySec: 1200 });
    expect(rider.getItem(3)?.isHard ?? false).toBe(false);
    rider.removeRide(ride);
    expect(rider.getItem(3).isHard).toBe(true);
    expect(rider.getWeek().changes[0].text).toContain('you removed Wednesday’s ride');
  });
});
