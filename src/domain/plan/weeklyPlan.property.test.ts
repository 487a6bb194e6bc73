import { deepStrictEqual } from 'node:assert';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAvailability } from '@test/plan/availabilityFixture';
import { listViolations } from '@test/plan/ruleChecker';
import { createSimulatedRider, getDate } from '@test/plan/simulatedRider';
import { planEndpoints } from '../contract/plan';
import { SWAP_DIRECTIONS } from './planItem';
import { buildWeeklyPlan } from './weeklyPlan';

/** Zone 2 at 65 % of FTP. */
const EASY_TSS_PER_MINUTE = 0.7;

const minutesArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(30, 45, 60, 60, 75, 90, 120, 180) },
  { weight: 1, arbitrary: fc.integer({ min: 30, max: 300 }) },
);
const availabilityArbitrary = fc
  .array(
    fc.oneof(
      { weight: 4, arbitrary: fc.constant('0') },
      { weight: 9, arbitrary: minutesArbitrary.map(String) },
      {
        weight: 2,
        arbitrary: fc
          .tuple(fc.constantFrom('R', 'G', 'E'), minutesArbitrary)
          .map((parts) => parts.join('')),
      },
    ),
    { minLength: 7, maxLength: 7 },
  )
  .map((tokens) => tokens.join(' '));
const ctlArbitrary = fc.integer({ min: 0, max: 1200 }).map((tenths) => tenths / 10);

function sumTss(items) {
  return items.reduce((sum, { targetTss }) => sum + targetTss, 0);
}

/** Counts neither intensity nor the days next to a race, so it underestimates. */
function estimateCapacityTss(availability) {
  const isRace = (weekday) => availability[(weekday + 7) % 7].eventKind === 'race';
  return availability
    .filter(
      ({ mode, weekday }) => mode === 'available' && !isRace(weekday - 1) && !isRace(weekday + 1),
    )
    .reduce((sum, { minutes }) => sum + minutes * EASY_TSS_PER_MINUTE, 0);
}

describe('buildWeeklyPlan', () => {
  it('holds every rule and meets each reachable target over 2,000 random weeks', () => {
    const weekArbitrary = fc.tuple(
      availabilityArbitrary,
      ctlArbitrary,
      fc.integer({ min: -40, max: 30 }),
      fc.nat(52),
    );
    const property = fc.property(weekArbitrary, ([text, ctl, form, weekIndex]) => {
      const availability = parseAvailability(text);
      const atl = Math.max(0, ctl - form);
      const plan = buildWeeklyPlan({
        weekStartDate: getDate(weekIndex * 7),
        ctl,
        atl,
        availability,
      });
      const requiredItems = plan.items.filter(({ isOptional }) => !isOptional);
      const events = requiredItems.filter(({ locked }) => locked);
      const workoutIds = requiredItems.flatMap(({ workoutId }) => workoutId ?? []);
      const isTargetMet =
        sumTss(requiredItems) >= Math.min(plan.targetTss * 0.95, plan.targetTss - 15);

      expect(plan.targetTss).toBeCloseTo(Math.max(ctl, 15) * 7.35);
      expect(listViolations({ ...plan, availability })).toEqual([]);
      expect(new Set(workoutIds).size).toBe(workoutIds.length);
      expect(
        isTargetMet || sumTss(events) + estimateCapacityTss(availability) < plan.targetTss,
      ).toBe(true);
      expect(plan.notices.some(({ text }) => text.includes('below the target'))).toBe(!isTargetMet);
    });
    fc.assert(property, { numRuns: 2000, seed: 6 });
  });
});

const offsetArbitrary = fc.integer({ min: -2, max: 7 });
const createAction = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const actionArbitrary = fc.oneof(
  { weight: 3, arbitrary: createAction('skipDay') },
  { weight: 3, arbitrary: createAction('followPlan') },
  { weight: 4, arbitrary: createAction('move', { itemIndex: fc.nat(6), offset: fc.nat(4) }) },
  {
    weight: 2,
    arbitrary: createAction('swap', {
      itemIndex: fc.nat(6),
      direction: fc.constantFrom(...SWAP_DIRECTIONS),
    }),
  },
  {
    weight: 3,
    arbitrary: createAction('addRide', {
      tss: fc.integer({ min: 5, max: 220 }),
      highIntensitySec: fc.constantFrom(0, 0, 1200),
      ageDays: fc.nat(2),
    }),
  },
  createAction('removeRide'),
  createAction('setAvailability', { availability: availabilityArbitrary }),
  createAction('reduceWeek', { answer: fc.constantFrom('accepted', 'declined') }),
  createAction('addEvent', {
    offset: offsetArbitrary,
    eventKind: fc.constantFrom('race', 'group_ride'),
    isPriority: fc.boolean(),
  }),
  createAction('addTimeOff', {
    offset: offsetArbitrary,
    dayCount: fc.nat(4),
    cause: fc.constantFrom('illness', 'travel'),
  }),
  createAction('setDuration', {
    offset: offsetArbitrary,
    minutes: fc.constantFrom(0, 30, 90, 240),
  }),
);

/** Returns the day index after `action`. */
function applyAction(rider, dayIndex, { type, offset, itemIndex, ...fields }) {
  const date = getDate(dayIndex + (offset ?? 0));
  const workouts = rider.plan.week.items.filter(
    (item) => !item.locked && item.date >= getDate(dayIndex),
  );
  const item = workouts[itemIndex % workouts.length];
  const handlers = {
    skipDay: () => rider.setDay(++dayIndex),
    followPlan: () => rider.followPlanUntil(++dayIndex),
    move: () => item && rider.moveItem(item, date),
    swap: () => item && rider.swapItem(item, fields.direction),
    addRide: () => rider.addRide({ ...fields, localDate: getDate(dayIndex - fields.ageDays) }),
    removeRide: () => rider.removeRide(rider.rides.at(-1)),
    setAvailability: () => rider.setAvailability(fields.availability),
    reduceWeek: () => rider.answerReducedWeek(fields.answer),
    addEvent: () => rider.addOverride({ ...fields, kind: 'event', date }),
    addTimeOff: () =>
      rider.addOverride({
        ...fields,
        kind: 'time_off',
        date,
        endDate: getDate(dayIndex + offset + fields.dayCount),
      }),
    setDuration: () => rider.addOverride({ ...fields, kind: 'duration', date }),
  };
  handlers[type]();
  return dayIndex;
}

describe('refreshRiderPlan', () => {
  it('holds every rule, keeps the past and is idempotent after random actions', () => {
    const actionsArbitrary = fc.array(actionArbitrary, {
      minLength: 1,
      maxLength: 20,
      size: 'max',
    });
    const property = fc.property(
      availabilityArbitrary,
      ctlArbitrary,
      fc.nat(6),
      actionsArbitrary,
      (availability, ctl, startDayIndex, actions) => {
        const rider = createSimulatedRider(availability, ctl, startDayIndex);
        let dayIndex = startDayIndex;
        for (const action of actions) {
          const before = rider.plan.week;
          dayIndex = applyAction(rider, dayIndex, action);
          const { week, storedWeek } = rider.plan;
          expect(listViolations(week)).toEqual([]);

          const listPastWorkouts = (items) =>
            items
              .filter(
                ({ date, locked }) =>
                  !locked && date >= before.weekStartDate && date < before.today,
              )
              .map(({ id, date, workoutId }) => [id, date, workoutId].join());
          expect(listPastWorkouts([...week.earlierItems, ...week.items])).toEqual(
            listPastWorkouts(before.items),
          );

          rider.update();
          // The server makes this comparison to decide whether a read has to write.
          deepStrictEqual(rider.plan.storedWeek, JSON.parse(JSON.stringify(storedWeek)));
        }
        planEndpoints.getPlan.response.parse(rider.getWeek());
        planEndpoints.getTrainNow.response.parse(rider.getTrainNow());
      },
    );
    fc.assert(property, { numRuns: 400, seed: 6 });
  });
});
