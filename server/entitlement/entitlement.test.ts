import fc from 'fast-check';
import { Webhook } from 'standardwebhooks';
import { describe, expect, it } from 'vitest';
import { MS_PER_DAY } from '@/domain/calendar';
import { accountEndpoints } from '@/domain/contract/account';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import { setUpTestServer } from '@test/server/testServer';
import { deleteOrphanedCustomers } from './entitlements';

const server = setUpTestServer();

const getEntitlement = (rider) => rider.call(entitlementEndpoints.getEntitlement);
const createEvent = ({ customerReference }, changes = {}) => ({
  customerReference,
  active: true,
  plan: 'monthly',
  source: 'web',
  occurredAt: '2027-01-06T10:00:00Z',
  expiresAt: '2027-02-06T10:00:00Z',
  ...changes,
});
const sendEvent = (rider, changes) => server.fakes.store.sendEvent(createEvent(rider, changes));

describe('the purchase webhook', () => {
  it('unlocks every device of one account until expiresAt', async () => {
    const [phone, otherRider] = [await server.signInRider(), await server.signInRider()];
    const browser = await server.signInRider({ athleteId: phone.athleteId });
    await sendEvent(phone, { source: 'app_store', expiresAt: '2027-02-06T11:00:00+01:00' });

    expect(await getEntitlement(browser)).toMatchObject({
      active: true,
      plan: 'monthly',
      source: 'app_store',
      expiresAt: '2027-02-06T10:00:00.000Z',
    });
    expect(await getEntitlement(otherRider)).toMatchObject({ active: false, plan: null });
    server.setTime('2027-02-06T10:00:00Z');
    expect(await getEntitlement(browser)).toMatchObject({ active: false, plan: 'monthly' });
  });

  it('stays lapsed in whatever order and however often the events arrive', async () => {
    const lapse = { active: false, occurredAt: '2027-01-06T11:00:00Z' };
    const purchases = [{}, { occurredAt: lapse.occurredAt, expiresAt: '2028-01-01T00:00:00Z' }];
    const events = [lapse, ...purchases, ...purchases];
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(events, { minLength: events.length }),
        async (deliveries) => {
          const rider = await server.signInRider();
          for (const changes of deliveries)
            expect((await sendEvent(rider, changes)).status).toBe(200);
          expect(await getEntitlement(rider)).toMatchObject({ active: false });

          await sendEvent(rider, { occurredAt: '2027-01-06T11:00:01Z' });
          expect(await getEntitlement(rider)).toMatchObject({ active: true });
        },
      ),
      { seed: 1, numRuns: 6 },
    );
  });

  it.each([
    ['a lapse', { active: false }],
    ['a shorter renewal', {}],
  ])('keeps the subscription of one source after %s in the other', async (_name, changes) => {
    const rider = await server.signInRider();
    const paidYear = { source: 'app_store', plan: 'yearly', expiresAt: '2028-01-01T00:00:00.000Z' };
    await sendEvent(rider, { ...paidYear, occurredAt: '2027-01-01T00:00:00Z' });
    await sendEvent(rider, { source: 'web', ...changes });

    expect(await getEntitlement(rider)).toMatchObject({ ...paidYear, active: true });
    await rider.call(accountEndpoints.deleteAccountData);
    expect(await getEntitlement(await server.signInRider(rider))).toMatchObject({ active: true });
  });

  it('refuses an unsigned, wrongly signed, altered or old request', async () => {
    const rider = await server.signInRider();
    const body = JSON.stringify(createEvent(rider));
    const createHeaders = (secret, sentAt, signedBody) => ({
      'webhook-id': 'event-1',
      'webhook-timestamp': String(Math.floor(sentAt / 1000)),
      'webhook-signature': new Webhook(secret).sign('event-1', new Date(sentAt), signedBody),
    });
    const postEvent = async (headers) =>
      (await fetch(`${server.url}/api/entitlement/webhook`, { method: 'POST', headers, body }))
        .status;
    const { webhookSecret } = server.fakes.store.settings;

    expect(await postEvent({ Authorization: `Bearer ${rider.sessionToken}` })).toBe(401);
    expect(await postEvent(createHeaders(btoa('another secret'), Date.now(), body))).toBe(401);
    expect(await postEvent(createHeaders(webhookSecret, Date.now(), '{}'))).toBe(401);
    expect(await postEvent(createHeaders(webhookSecret, Date.now() - 400_000, body))).toBe(401);
    expect(await getEntitlement(rider)).toMatchObject({ active: false });
    expect(await postEvent(createHeaders(webhookSecret, Date.now(), body))).toBe(200);
  });

  it.each([
    [{ plan: 'weekly' }, 400],
    [{ occurredAt: '2030-01-01T00:00:00Z' }, 400],
    [{ expiresAt: '0000-01-01T00:00:00Z' }, 400],
    [{ expiresAt: '9999-12-31T23:59:59-10:00' }, 400],
    [{ customerReference: '6f0c1d0e-6c1e-4b53-9d3b-0a4a3f0a0001' }, 404],
  ])('answers a signed event with %o with status %i', async (changes, expectedStatus) => {
    expect((await sendEvent(await server.signInRider(), changes)).status).toBe(expectedStatus);
  });
});

describe('the entitlement of a deleted account', () => {
  const isStored = async ({ athleteId }) =>
    (await server.dumpRows()).some((row) => row.includes(athleteId));

  it('is restored at the next sign-in while it is paid', async () => {
    const rider = await server.signInSubscriber();
    await rider.call(accountEndpoints.deleteAccountData);
    const returningRider = await server.signInRider({ athleteId: rider.athleteId });

    expect(returningRider.userId).not.toBe(rider.userId);
    expect(await getEntitlement(returningRider)).toMatchObject({
      active: true,
      customerReference: rider.customerReference,
    });
  });

  it('is deleted at once if unpaid, and otherwise 60 days after it expires', async () => {
    const unpaidRider = await server.signInRider();
    const [paidRider, stayingRider] = [
      await server.signInSubscriber(),
      await server.signInSubscriber(),
    ];
    await unpaidRider.call(accountEndpoints.deleteAccountData);
    await paidRider.call(accountEndpoints.deleteAccountData);
    await server.runJobs();
    expect(await isStored(unpaidRider)).toBe(false);

    server.advanceTime((365 + 59) * MS_PER_DAY);
    await deleteOrphanedCustomers(server.context);
    expect(await isStored(paidRider)).toBe(true);
    server.advanceTime(2 * MS_PER_DAY);
    await deleteOrphanedCustomers(server.context);
    expect(await isStored(paidRider)).toBe(false);
    expect(await getEntitlement(await server.signInRider(stayingRider))).toMatchObject({
      plan: 'yearly',
    });
  });
});
