import { expect, it } from 'vitest';
import { MS_PER_DAY } from '@/domain/calendar';
import { accountEndpoints } from '@/domain/contract/account';
import { setUpTestServer, waitUntilPassing } from '@test/server/testServer';

const server = setUpTestServer({ settings: { schedulerIntervalSec: 1 } });

it('registers each schedule, and runs its job when it is due', async () => {
  const { jobQueue } = server.context;
  const schedules = await jobQueue.getSchedules();
  expect(Object.fromEntries(schedules.map(({ name, cron }) => [name, cron]))).toEqual({
    'delete-expired-credentials': '7 * * * *',
    'delete-orphaned-entitlements': '37 3 * * *',
    'scan-due-plans': '*/15 * * * *',
  });

  await (await server.signInSubscriber()).call(accountEndpoints.deleteAccountData);
  const rider = await server.signInRider();
  server.advanceTime(500 * MS_PER_DAY);
  await rider.startSubscription();

  // A schedule fires once per minute, and one can have been due when the server started.
  await server.queryRows('delete from pgboss.job where singleton_on is not null');
  // The scheduler reads the system clock, by which this expression is always due.
  for (const { name } of schedules) await jobQueue.schedule(name, '* * * * *', {});
  await waitUntilPassing(async () => {
    expect(await server.queryRows('select from sessions')).toEqual([]);
    expect(await server.queryRows('select from customers')).toHaveLength(1);
    expect(await server.queryRows('select user_id from plan_weeks')).toEqual([
      { user_id: rider.userId },
    ]);
  });
});
