import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { MS_PER_DAY } from '@/domain/calendar';
import { accountEndpoints } from '@/domain/contract/account';
import { authEndpoints } from '@/domain/contract/auth';
import { rideEndpoints } from '@/domain/contract/rides';
import { uploadEndpoints } from '@/domain/contract/upload';
import { createCaller } from '@test/server/apiClient';
import { setUpTestServer, waitUntilPassing } from '@test/server/testServer';

const server = setUpTestServer();

const getAccount = (rider) => rider.call(accountEndpoints.getAccount);
const expectSignedOut = (rider) => expect(getAccount(rider)).rejects.toMatchObject({ status: 401 });
const expectStatus = (rider, rideServiceStatus) =>
  expect(getAccount(rider)).resolves.toMatchObject({ rideServiceStatus });
const findGrant = (rider) =>
  server.fakes.strava.oauth.listGrants().find(({ athleteId }) => athleteId === rider.athleteId);

describe('a session', () => {
  it('expires 90 days after its last use', async () => {
    const [activeRider, idleRider] = [await server.signInRider(), await server.signInRider()];
    server.advanceTime(89 * MS_PER_DAY);
    await getAccount(activeRider);
    server.advanceTime(2 * MS_PER_DAY);
    await expectSignedOut(idleRider);

    await server.context.jobQueue.send('delete-expired-credentials', {});
    await server.runJobs();
    expect(await server.queryRows('select user_id from sessions')).toEqual([
      { user_id: activeRider.userId },
    ]);
    await expectStatus(activeRider, 'connected');
  });

  it('is resolved for each of several simultaneous requests', async () => {
    const [first, second] = [await server.signInRider(), await server.signInRider()];
    const unknown = { call: createCaller(server.url, 'unknown') };
    const riders = [second, unknown, first, second, first, unknown];
    const results = await Promise.allSettled(riders.map(getAccount));
    expect(results.map(({ value }) => value?.userId)).toEqual(riders.map(({ userId }) => userId));
  });

  it('ends at sign-out, on that device only', async () => {
    const phone = await server.signInRider();
    const tablet = await server.signInRider({ athleteId: phone.athleteId });
    await phone.call(authEndpoints.signOut);
    await expectSignedOut(phone);
    await expectStatus(tablet, 'connected');
  });
});

describe('disconnecting', () => {
  it('revokes access at Strava, signs out all devices and keeps the rides', async () => {
    const phone = await server.signInRider();
    const tablet = await server.signInRider({ athleteId: phone.athleteId });
    await phone.saveRide({ durationSec: 60 });
    await phone.call(authEndpoints.disconnect);
    await server.runJobs();

    expect(findGrant(phone)).toBeUndefined();
    await expectSignedOut(tablet);
    const returningRider = await server.signInRider({ athleteId: phone.athleteId });
    expect((await returningRider.call(rideEndpoints.listRides)).rides).toHaveLength(1);
  });

  it('retries the revocation after an outage, unless the rider has connected again', async () => {
    const [leavingRider, returningRider] = [await server.signInRider(), await server.signInRider()];
    const endOutage = server.interceptRequests(
      'POST /dev/strava/oauth/revoke',
      (_request, response) => response.sendStatus(503),
    );
    await leavingRider.call(authEndpoints.disconnect);
    await returningRider.call(authEndpoints.disconnect);
    await waitUntilPassing(async () =>
      expect(await server.queryRows(`select from pgboss.job where state = 'retry'`)).toHaveLength(
        2,
      ),
    );
    await server.signInRider({ athleteId: returningRider.athleteId });
    endOutage();
    await server.runJobs();

    expect(findGrant(leavingRider)).toBeUndefined();
    expect(findGrant(returningRider)).toBeDefined();
  });
});

describe('the Strava webhook', () => {
  it('echoes the challenge only for the verify token', async () => {
    const validate = (token) =>
      fetch(
        `${server.url}/api/auth/ride-service/webhook?hub.mode=subscribe&hub.challenge=c1&hub.verify_token=${token}`,
      );
    const response = await validate(server.fakes.strava.settings.webhookVerifyToken);
    expect(await response.json()).toEqual({ 'hub.challenge': 'c1' });
    expect((await validate('other')).status).toBe(401);
  });

  it('erases the tokens after a real deauthorization, but not after a forged one', async () => {
    const [revokingRider, otherRider] = [await server.signInRider(), await server.signInRider()];
    server.fakes.strava.oauth.revokeGrant(revokingRider.athleteId);
    for (const { athleteId } of [revokingRider, otherRider, otherRider, otherRider]) {
      expect((await server.fakes.strava.sendDeauthorizationEvent(athleteId)).status).toBe(200);
    }
    expect(
      await server.queryRows(`select from pgboss.job where name = 'confirm-deauthorization'`),
    ).toHaveLength(2);
    await server.runJobs();

    await expectStatus(revokingRider, 'revoked');
    await expectStatus(otherRider, 'connected');
    expect(
      await server.queryRows('select from connections where user_id = $1', [revokingRider.userId]),
    ).toEqual([]);
  });
});

describe('tokens', () => {
  it('appear neither in the database nor in the log, also when calls fail', async () => {
    const rider = await server.signInRider();
    const { accessToken, refreshToken } = findGrant(rider);
    server.interceptRequests('POST /dev/strava/api/v3/uploads', (request, response) =>
      response.status(403).json(request.headers),
    );
    const { id: rideId } = await rider.saveRide({ durationSec: 60 });
    await rider.call(uploadEndpoints.requestUpload, { params: { rideId } });
    await server.runJobs();
    const { db, logger } = server.context;
    await db
      .execute(sql`select ${accessToken} from missing_table`)
      .catch((error) => logger.error({ err: error }, 'Query failed'));

    const log = server.logLines.join('');
    expect(log).toContain('returned status 403');
    expect(log).toContain('missing_table');
    expect(log).not.toMatch(/(code|state)=/);
    const storedText = log + (await server.dumpRows()).join('');
    const { clientSecret } = server.fakes.strava.settings;
    for (const secret of [rider.sessionToken, accessToken, refreshToken, clientSecret]) {
      expect(storedText).not.toContain(secret);
    }
  });
});
