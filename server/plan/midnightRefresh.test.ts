import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { planEndpoints } from '@/domain/contract/plan';
import { parseAvailability } from '@test/plan/availabilityFixture';
import { listViolations } from '@test/plan/ruleChecker';
import { setUpTestServer } from '@test/server/testServer';
import { refreshPlansJob, scanDuePlansJob } from './midnightRefresh';

// Sunday 23:30 in Sydney and 12:30 in London.
const server = setUpTestServer({ time: '2027-01-10T12:30:00Z' });

async function runScan() {
  await scanDuePlansJob.run(server.context, {});
  return server.runQueuedJobs();
}

async function listStoredWeeks({ userId }) {
  const rows = await server.queryRows(
    'select plan from plan_weeks where user_id = $1 order by week_start_date',
    [userId],
  );
  return rows.map(({ plan }) => plan);
}

describe('the midnight refresh', () => {
  it('plans each subscriber’s week on their own Monday, and marks missed days', async () => {
    const sydneyRider = await server.signInSubscriber({ timeZone: 'Australia/Sydney' });
    const londonRider = await server.signInSubscriber({ timeZone: 'Europe/London' });
    const freeRider = await server.signInRider();
    await runScan();
    expect(await runScan()).toBe(0);

    server.setTime('2027-01-10T13:00:00Z');
    await runScan();
    expect(await listStoredWeeks(sydneyRider)).toMatchObject([
      { weekStartDate: '2027-01-04' },
      { weekStartDate: '2027-01-11' },
    ]);
    expect(await listStoredWeeks(londonRider)).toMatchObject([{ weekStartDate: '2027-01-04' }]);
    expect(await listStoredWeeks(freeRider)).toEqual([]);

    server.setTime('2027-01-12T13:00:00Z');
    await runScan();
    const getTuesdayStatus = async (rider) => (await listStoredWeeks(rider)).at(-1).items[0].status;
    expect(await getTuesdayStatus(sydneyRider)).toBe('missed');
    expect(await getTuesdayStatus(londonRider)).toBe('planned');
  });

  it('plans the other riders of a batch in which one fails', async () => {
    const riders = await Promise.all([1, 2, 3].map(() => server.signInSubscriber()));
    await server.queryRows(`insert into plan_settings (user_id, overrides) values ($1, '{}')`, [
      riders[1].userId,
    ]);
    const logError = vi.spyOn(server.context.logger, 'error').mockImplementation(() => {});
    onTestFinished(() => logError.mockRestore());
    await refreshPlansJob.run(server.context, { userIds: riders.map(({ userId }) => userId) });

    const storedWeeks = await Promise.all(riders.map(listStoredWeeks));
    expect(storedWeeks.map(({ length }) => length)).toEqual([1, 0, 1]);
    expect(logError.mock.calls).toMatchObject([[{ userId: riders[1].userId }, expect.any(String)]]);
  });
});

describe('concurrent rebuilds', () => {
  it('leave one plan, which agrees with the stored availability and rides', async () => {
    server.setTime('2027-01-18T12:00:00Z');
    const rider = await server.signInSubscriber();
    const availabilities = ['60 0 60 0 60 0 120', '0 60 0 60 0 120 0', '0 0 G90 0 45 0 0'].map(
      parseAvailability,
    );
    await Promise.all([
      runScan(),
      rider.call(planEndpoints.saveWeeklyHours, { body: { weeklyHours: 7 } }),
      ...availabilities.flatMap((days) => [
        rider.call(planEndpoints.saveAvailability, { body: { days } }),
        rider.call(planEndpoints.getPlan, { query: {} }),
        rider.saveRide({ isManual: true, effortRating: 'easy', durationSec: 900 }),
      ]),
    ]);

    const storedWeeks = await listStoredWeeks(rider);
    const { days: availability } = await rider.call(planEndpoints.getAvailability);
    expect(storedWeeks).toHaveLength(1);
    expect(listViolations({ ...storedWeeks[0], availability })).toEqual([]);
    expect(await rider.call(planEndpoints.getPlan, { query: {} })).toMatchObject({
      targetTss: 368,
      doneTss: 27,
    });
    expect(await listStoredWeeks(rider)).toEqual(storedWeeks);
  });
});
