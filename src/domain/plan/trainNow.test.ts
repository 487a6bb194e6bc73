import { describe, expect, it } from 'vitest';
import { createSimulatedRider, getDate } from '@test/plan/simulatedRider';
import { chooseTrainNow } from './trainNow';

const chooseAtForm = (rider, form) => chooseTrainNow({ ...rider.plan.week, form });

describe('chooseTrainNow', () => {
  it.each([
    [-30, ['recovery']],
    [-25.01, ['recovery']],
    [-25, ['z2']],
    [-10.01, ['z2']],
    [-10, ['sweet_spot', 'threshold']],
    [5, ['sweet_spot', 'threshold']],
    [5.01, ['vo2max', 'intervals']],
  ])('at form %d picks from %j, within 60 minutes on an off day', (form, categories) => {
    const { workout, warning, primary } = chooseAtForm(
      createSimulatedRider('0 0 0 90 0 180 0', 60),
      form,
    );
    expect(categories).toContain(workout.category);
    expect(workout.durationSec).toBeLessThanOrEqual(3600);
    expect({ warning, primary }).toEqual({ warning: null, primary: null });
  });

  it('picks the planned workout in its band, and otherwise stands beside it within the day’s time', () => {
    const rider = createSimulatedRider('45 0 0 60 0 120 0', 40);
    const { workoutId } = rider.getItem(0);
    expect(chooseAtForm(rider, 10)).toMatchObject({
      isPlanned: true,
      primary: 'train_now',
      workout: { workoutId },
    });
    expect(chooseAtForm(rider, -15)).toMatchObject({
      primary: 'planned',
      plannedItem: { workoutId },
      workout: { category: 'z2', durationSec: 2700 },
    });
  });

  it.each([
    ['Tomorrow is a hard day.', '0 60 0 60 0 120 0', () => {}],
    ['Yesterday was a hard day.', '0 60 0 60 0 120 0', (rider) => rider.followPlanUntil(4)],
    ['Yesterday was a race day.', '0 60 0 60 0 60 R120', () => {}],
    ['You have already ridden today.', '0 0 0 60 0 120 0', (rider) => rider.addRide({ tss: 30 })],
    ['This is a reduced week.', '0 0 0 60 0 120 0', (rider) => rider.answerReducedWeek('accepted')],
    [
      'You are tapering for your priority race.',
      '0 0 0 60 0 120 0',
      (rider) =>
        rider.addOverride({ kind: 'event', eventKind: 'race', date: getDate(2), isPriority: true }),
    ],
  ])('picks the band’s easiest workout and warns: %s', (warning, availability, prepareRider) => {
    const rider = createSimulatedRider(availability, 40);
    prepareRider(rider);
    expect(chooseAtForm(rider, 0)).toMatchObject({
      workout: { category: 'sweet_spot', durationSec: 1800 },
      reason: expect.stringContaining(
        ' 0, which calls for sweet spot or threshold. This is the easiest such workout.',
      ),
      warning,
      alternative: { category: 'recovery' },
    });
  });

  it('states that the form precedes a ride of today', () => {
    const rider = createSimulatedRider('0 0 0 60 0 120 0', 40);
    expect(chooseAtForm(rider, 0).reason).toMatch(/^Your form is 0,/);
    rider.addRide({ tss: 30 });
    expect(chooseAtForm(rider, 0).reason).toMatch(/^Your form before today’s riding was 0,/);
  });
});
