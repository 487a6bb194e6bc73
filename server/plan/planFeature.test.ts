import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { shiftDate } from '@/domain/calendar';
import { planEndpoints as endpoints } from '@/domain/contract/plan';
import { rideEndpoints } from '@/domain/contract/rides';
import { parseAvailability } from '@test/plan/availabilityFixture';
import { setUpTestServer } from '@test/server/testServer';

const MONDAY = '2027-01-04';
const server = setUpTestServer({ time: `${MONDAY}T08:00:00Z` });

const getDate = (dayIndex) => shiftDate(MONDAY, dayIndex);
const setDay = (dayIndex) => server.setTime(`${getDate(dayIndex)}T08:00:00Z`);
const getMainItem = (week, dayIndex) => week.days[dayIndex].items.find((item) => !item.isOptional);

/** Seven hours a week is a CTL of 50. */
async function signInFitRider(availability = '0 90 90 90 0 180 120', options = {}) {
  const rider = await server.signInSubscriber(options);
  await rider.call(endpoints.saveWeeklyHours, { body: { weeklyHours: 7 } });
  const body = { days: parseAvailability(availability) };
  const getWeek = (weekStartDate?: string) =>
    rider.call(endpoints.getPlan, { query: { weekStartDate } });
  return { rider, getWeek, week: await rider.call(endpoints.saveAvailability, { body }) };
}

describe('GET /plan', () => {
  it('gives a new subscriber a plan at once and asks for weekly hours until answered', async () => {
    const rider = await server.signInSubscriber();
    const week = await rider.call(endpoints.getPlan, { query: {} });
    expect(week).toMatchObject({ targetTss: 110, needsWeeklyHours: true, period: 'current' });
    expect(week.scheduledTss).toBeGreaterThanOrEqual(96);
    expect(await rider.call(endpoints.getAvailability)).toMatchObject({ isDefault: true });
    expect(await rider.call(endpoints.getLoad, { query: {} })).toMatchObject({ score: 0 });

    const answered = await rider.call(endpoints.saveWeeklyHours, { body: { weeklyHours: 7 } });
    expect(answered).toMatchObject({ targetTss: 368, needsWeeklyHours: false });
    expect(answered.changes[0].text).toContain('your weekly target is now 368 TSS');
    expect(await rider.call(endpoints.getLoad, { query: {} })).toMatchObject({
      score: 33,
      isEstimated: true,
    });
  });

  it.each([0, 3, 6])(
    'locks a Wednesday group ride and a Sunday race saved on day %i, with Mondays at recovery or off',
    async (dayIndex) => {
      setDay(dayIndex);
      const { week, getWeek } = await signInFitRider('60 60 G90 60 60 120 R120');
      for (const shownWeek of [week, await getWeek(getDate(7))]) {
        expect(getMainItem(shownWeek, 2)).toMatchObject({
          locked: true,
          kind: 'group_ride',
          durationSec: 5400,
          targetTss: 84,
        });
        expect(getMainItem(shownWeek, 6)).toMatchObject({
          locked: true,
          kind: 'race',
          workoutId: null,
        });
        expect(shownWeek.days[0].items.filter(({ category }) => category !== 'recovery')).toEqual(
          [],
        );
      }
    },
  );

  it('keeps the ids of a preview when its week arrives, and shows the past week', async () => {
    const { rider, week, getWeek } = await signInFitRider();
    const preview = await getWeek(week.nextWeekStartDate);
    expect(preview).toMatchObject({ period: 'next', nextWeekStartDate: null });
    expect(getMainItem(preview, 5).canEdit).toBe(false);

    setDay(7);
    expect(getMainItem(await getWeek(), 5).id).toBe(getMainItem(preview, 5).id);
    expect(getMainItem(await getWeek(getDate(3)), 5).status).toBe('missed');
    await rider.saveRide({ localDate: getDate(5), durationSec: 9000, powerW: 165 });
    const pastWeek = await getWeek(MONDAY);
    expect(pastWeek).toMatchObject({
      period: 'past',
      previousWeekStartDate: null,
      nextWeekStartDate: getDate(7),
    });
    expect(getMainItem(pastWeek, 5).status).toBe('done');
  });

  it.each(['2026-12-28', '2027-01-18', '0000-01-01', '9999-12-31'])(
    'has no week for %s',
    async (date) => {
      const rider = await server.signInSubscriber();
      await expect(
        rider.call(endpoints.getPlan, { query: { weekStartDate: date } }),
      ).rejects.toMatchObject({ status: 404 });
    },
  );

  it('starts the week on Monday in the rider’s time zone', async () => {
    server.setTime('2027-01-10T19:00:00Z');
    const sydney = await signInFitRider(undefined, { timeZone: 'Australia/Sydney' });
    const london = await signInFitRider(undefined, { timeZone: 'Europe/London' });
    expect(sydney.week).toMatchObject({ weekStartDate: '2027-01-11', today: '2027-01-11' });
    expect(london.week).toMatchObject({ weekStartDate: MONDAY, today: '2027-01-10' });
  });

  it('stays in a week that daylight saving time makes 169 hours long', async () => {
    server.setTime('2027-10-24T22:30:00Z');
    const { week, getWeek } = await signInFitRider(undefined, { timeZone: 'Europe/Berlin' });
    expect(week.today).toBe('2027-10-25');
    server.advanceTime(168 * 3_600_000);
    expect(await getWeek()).toMatchObject({ weekStartDate: '2027-10-25', today: '2027-10-31' });
  });
});

describe('rides', () => {
  it('adapts to an unplanned ride, and back when it is removed', async () => {
    const { rider, week, getWeek } = await signInFitRider();
    const ride = await rider.saveRide({ durationSec: 3 * 3600, powerW: 204 });
    const adapted = await getWeek();
    expect(adapted).toMatchObject({ doneTss: 200, targetTss: week.targetTss });
    expect(adapted.changes[0].text).toMatch(/: Monday’s ride was 200 TSS above plan\.$/);
    expect(adapted.scheduledTss + 200).toBeLessThanOrEqual(week.targetTss);

    await rider.call(rideEndpoints.deleteRide, { params: { rideId: ride.id } });
    expect((await getWeek()).days).toEqual(week.days);
  });

  it('adds one estimated ride for "I rode this", however often it is pressed', async () => {
    const { rider, week, getWeek } = await signInFitRider('0 60 G90 60 0 120 R120');
    const markRidden = (dayIndex) =>
      rider.call(endpoints.markEventRidden, { params: { itemId: getMainItem(week, dayIndex).id } });
    setDay(3);
    await Promise.all([markRidden(2), markRidden(2)]);
    expect((await getWeek()).days[2]).toMatchObject({
      items: [{ status: 'done', canMarkRidden: false }],
      rides: [{ name: 'Club ride', tss: 84, isTssEstimated: true }],
    });
    await expect(markRidden(6)).rejects.toMatchObject({ code: 'refused' });

    setDay(7);
    await markRidden(6);
    expect(getMainItem(await getWeek(MONDAY), 6).status).toBe('done');
  });
});

describe('edits', () => {
  it('moves an item under its id and refuses a move that breaks a rule', async () => {
    const { rider, week } = await signInFitRider('0 90 90 90 0 180 120');
    const params = { itemId: getMainItem(week, 1).id };
    const { moves } = await rider.call(endpoints.getPlanItemOptions, { params });
    expect(moves.filter(({ isAllowed }) => !isAllowed).map(({ reason }) => reason)).toEqual([
      'Monday is an off day.',
      'Thursday is a hard day, so this would make two in a row.',
      'Friday is an off day.',
    ]);
    await expect(
      rider.call(endpoints.movePlanItem, { params, body: { date: getDate(2) } }),
    ).rejects.toMatchObject({
      code: 'refused',
      message: expect.stringContaining('Thursday, Saturday or Sunday would work.'),
    });
    const moved = await rider.call(endpoints.movePlanItem, { params, body: { date: getDate(6) } });
    expect(getMainItem(moved, 6)).toMatchObject({ id: params.itemId, status: 'moved' });
  });

  it('swaps an item for the workout that its options showed', async () => {
    const { rider, week } = await signInFitRider();
    const params = { itemId: getMainItem(week, 3).id };
    const { swaps } = await rider.call(endpoints.getPlanItemOptions, { params });
    const swapped = await rider.call(endpoints.swapPlanItem, {
      params,
      body: { direction: 'shorter' },
    });
    expect(getMainItem(swapped, 3)).toMatchObject({ ...swaps[0].workout, id: params.itemId });
    expect(swaps[0].workout.durationSec).toBeLessThan(getMainItem(week, 3).durationSec);
  });

  it('saves, refuses and deletes overrides', async () => {
    const { rider } = await signInFitRider();
    const save = (body) =>
      rider.call(endpoints.saveAvailabilityOverride, { body: { id: randomUUID(), ...body } });
    const race = {
      id: randomUUID(),
      kind: 'event',
      eventKind: 'race',
      date: getDate(5),
      label: 'Hill climb',
    };
    await save({ kind: 'duration', date: getDate(5), minutes: 45 });
    expect(getMainItem(await save(race), 5)).toMatchObject({
      name: 'Hill climb',
      durationSec: 7200,
    });
    expect((await rider.call(endpoints.getAvailability)).overrides).toMatchObject([race]);

    await expect(save({ kind: 'duration', date: getDate(5), minutes: 0 })).rejects.toThrow(
      'already has Hill climb',
    );
    await expect(save({ kind: 'duration', date: '2026-01-01', minutes: 0 })).rejects.toThrow(
      'too long ago',
    );
    await expect(save({ kind: 'duration', date: '2031-01-01', minutes: 0 })).rejects.toThrow(
      'two years',
    );

    const week = await rider.call(endpoints.deleteAvailabilityOverride, {
      params: { overrideId: race.id },
    });
    expect(getMainItem(week, 5)).toMatchObject({ locked: false, category: 'z2' });
  });

  it('lists time off that has ended for as long as it affects the current week', async () => {
    const { rider } = await signInFitRider();
    setDay(3);
    const illness = {
      id: randomUUID(),
      kind: 'time_off',
      cause: 'illness',
      date: getDate(0),
      endDate: getDate(2),
    };
    const week = await rider.call(endpoints.saveAvailabilityOverride, { body: illness });
    expect(getMainItem(week, 3).reason).toContain('after illness');
    setDay(6);
    expect((await rider.call(endpoints.getAvailability)).overrides).toEqual([illness]);
    setDay(7);
    expect((await rider.call(endpoints.getAvailability)).overrides).toEqual([]);
  });

  it('applies and undoes a reduced week', async () => {
    const { rider, week } = await signInFitRider();
    const answer = (isAccepted) =>
      rider.call(endpoints.answerReducedWeek, { body: { isAccepted } });
    expect(await answer(true)).toMatchObject({
      targetTss: 221,
      reducedWeek: { state: 'accepted' },
    });
    expect(await answer(false)).toMatchObject({ days: week.days, reducedWeek: null });
  });
});

describe('GET /train-now', () => {
  it('picks a recovery workout at form −30', async () => {
    const rider = await server.signInSubscriber();
    // From no load, form is TSS × (1/42 − 1/7), so 252 TSS gives −30.
    await rider.saveRide({ localDate: getDate(-1), durationSec: 9072, powerW: 250 });
    const trainNow = await rider.call(endpoints.getTrainNow);
    expect(trainNow.form).toBeCloseTo(-30);
    expect(trainNow).toMatchObject({
      workout: { category: 'recovery' },
      reason: 'Your form is −30, so today is for recovery.',
    });
  });
});

describe('GET /load', () => {
  it.each([
    ['6w', 42],
    ['3m', 91],
    ['1y', 365],
  ])('covers %s with each day’s rides and a projection', async (range, dayCount) => {
    const rider = await server.signInSubscriber();
    const ride = await rider.saveRide({ localDate: getDate(-dayCount) });
    const { days, current, projection } = await rider.call(endpoints.getLoad, { query: { range } });
    expect(days).toHaveLength(dayCount);
    expect(days[0]).toMatchObject({ ctl: expect.closeTo(64 / 42), rides: [{ id: ride.id }] });
    expect(days.at(-1)).toMatchObject(current);
    expect(projection.map(({ date }) => date)).toEqual(
      Array.from({ length: 14 }, (_, index) => getDate(index)),
    );
    expect(projection.at(-1).ctl).toBeGreaterThan(current.ctl);
  });
});
