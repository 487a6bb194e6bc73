import { describe, expect, it } from 'vitest';
import { createSimulatedRider, getDate } from '@test/plan/simulatedRider';
import { findItemCandidate } from '../catalog';

const createRider = () => createSimulatedRider('60 90 90 90 90 180 120', 50);

describe('moveItem', () => {
  it('leaves the old day at rest and survives a rebuild while its day is available', () => {
    const rider = createRider();
    const { id, workoutId } = rider.getItem(3);
    expect(rider.moveItem(rider.getItem(3), getDate(4))).toEqual({
      isApplied: true,
      reason: 'Thursday becomes a rest day.',
    });
    expect(rider.getWeek().changes.at(-1).text).toBe(
      'Thursday is now a rest day and Friday is now threshold: you changed the plan.',
    );
    rider.setAvailability('60 60 60 90 90 120 0');
    expect(rider.getItem(4)).toMatchObject({
      id,
      workoutId,
      status: 'moved',
      reason: expect.stringMatching(/^Your choice\. \w/),
    });
    expect(rider.getWeek().days[3].restReason).toBe('You moved this day’s workout to Friday.');

    rider.setAvailability('60 60 60 90 0 120 0');
    expect(rider.getItem(4)).toBeUndefined();
    expect(rider.plan.week.items.filter(({ status }) => status === 'moved')).toEqual([]);
  });

  it('exchanges two workouts, shortening an easy one that does not fit', () => {
    const rider = createRider();
    const longRideId = rider.getItem(5).id;
    expect(rider.moveItem(rider.getItem(3), getDate(5)).reason).toContain(
      'Thursday gets 90 min of zone 2 instead.',
    );
    expect(rider.getItem(3)).toMatchObject({ id: longRideId, durationSec: 5400 });
  });

  it.each([
    [1, 2, 'Thursday is a hard day, so this would make two in a row.'],
    [3, 4, 'Friday has 30 min, and this takes'],
    [2, 3, 'cannot move to Wednesday. Tuesday is a hard day'],
    [2, 0, 'Monday has passed.'],
    [2, 7, 'only move within its own week'],
  ])('refuses day %i to day %i and lists the valid days', (fromIndex, toIndex, expectedText) => {
    const rider = createSimulatedRider('0 90 90 90 0 180 120', 50);
    rider.setDay(1);
    rider.addOverride({ kind: 'duration', date: getDate(4), minutes: 30 });
    const { isApplied, reason } = rider.moveItem(rider.getItem(fromIndex), getDate(toIndex));
    expect(isApplied).toBe(false);
    expect(reason).toContain(expectedText);
    expect(reason).toMatch(/(would work|No other day this week works)\.$/);
  });

  it('shortens a long ride that nearly fits its new day', () => {
    const rider = createSimulatedRider('0 60 60 60 0 120 90', 45);
    const { id } = rider.getItem(5);
    expect(rider.moveItem(rider.getItem(5), getDate(6)).reason).toMatch(/^Shortened to 90 min\./);
    expect(rider.getItem(6)).toMatchObject({ id, durationSec: 5400 });
  });

  it('removes the zone 2 around a main set to fit a shorter day', () => {
    const rider = createRider();
    const { familyId, level, durationSec } = findItemCandidate(rider.getItem(1));
    expect(durationSec).toBeGreaterThan(3600);
    expect(rider.moveItem(rider.getItem(1), getDate(0)).reason).toMatch(/^Shortened to 60 min\./);
    expect(findItemCandidate(rider.getItem(0))).toMatchObject({
      familyId,
      level,
      durationSec: 3600,
    });
  });

  it('refuses to move an event', () => {
    const rider = createSimulatedRider('60 60 G90 60 60 120 0', 40);
    expect(rider.moveItem(rider.getItem(2), getDate(3)).reason).toBe(
      'Club ride is fixed. Change it in your availability.',
    );
  });
});

describe('swapItem', () => {
  it.each([
    ['shorter', 'durationSec', -1],
    ['easier', 'level', -1],
    ['harder', 'level', 1],
  ])('swaps for a %s workout and keeps the week within its target', (direction, field, sign) => {
    const rider = createRider();
    const item = rider.getItem(3);
    rider.swapItem(item, direction);
    expect(rider.getItem(3)).toMatchObject({ id: item.id, category: item.category });
    expect(
      Math.sign(findItemCandidate(rider.getItem(3))[field] - findItemCandidate(item)[field]),
    ).toBe(sign);
    expect(rider.getWeek().scheduledTss).toBeLessThanOrEqual(rider.plan.week.targetTss);
  });

  it('steps down through the categories to recovery, and then refuses', () => {
    const rider = createRider();
    const categories = new Set();
    while (rider.swapItem(rider.getItem(3), 'easier').isApplied)
      categories.add(rider.getItem(3).category);
    expect([...categories]).toEqual(['threshold', 'sweet_spot', 'z2', 'recovery']);
  });
});
