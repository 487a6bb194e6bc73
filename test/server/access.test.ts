import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { accountEndpoints } from '@/domain/contract/account';
import { exportEndpoints } from '@/domain/contract/exports';
import { createCaller, obtainAuthorizationProof } from './apiClient';
import { ALL_ENDPOINTS, createExampleRequest, isSessionEnding } from './exampleRequests';
import { setUpTestServer } from './testServer';
import { prepareUpload, UPLOAD_REQUEST, setUpInstantProcessing } from './uploadFixture';

const PRIVATE_TEXT = 'Private to the owner';
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const RIDER_ENDPOINTS = ALL_ENDPOINTS.filter(({ access }) => access !== 'public');
const COACH_ENDPOINTS = ALL_ENDPOINTS.filter(({ access }) => access === 'subscriber');
const DATA_ENDPOINTS = RIDER_ENDPOINTS.filter((endpoint) => !isSessionEnding(endpoint));

const server = setUpTestServer();
setUpInstantProcessing(server);

const callExample = (call, endpoint, id = randomUUID(), text = undefined) =>
  call(endpoint, createExampleRequest(endpoint, id, text)).then(
    (body) => ({ status: 200, text: JSON.stringify(body) }),
    ({ status, code, message }) => ({ status, code, text: message }),
  );

/** Creates data in every feature by calling each endpoint that deletes nothing. */
async function createRiderWithData() {
  const rider = await server.signInSubscriber();
  const params = { providerId: 'intervals_icu' };
  const proof = await obtainAuthorizationProof(
    (body) => rider.call(exportEndpoints.startExportConnection, { params, body }),
    server.fakes.intervalsIcu.logins[0],
  );
  await rider.call(exportEndpoints.completeExportConnection, { params, body: proof });

  const id = randomUUID();
  let responseText = '';
  for (const endpoint of DATA_ENDPOINTS.filter(({ method }) => method !== 'DELETE')) {
    responseText += (await callExample(rider.call, endpoint, id, PRIVATE_TEXT)).text;
  }
  await server.runJobs();
  return { ...rider, ids: [...new Set(responseText.match(UUID_PATTERN))], responseText };
}

describe('the contract', () => {
  it('is implemented completely, and each endpoint once', () => {
    const modules = import.meta.glob(['@/domain/contract/*.ts', '!**/*.test.ts'], { eager: true });
    const declaredNames = Object.values(modules)
      .flatMap((module) => Object.entries(module))
      .filter(([exportName]) => exportName.endsWith('Endpoints'))
      .flatMap(([, endpoints]) => Object.values(endpoints))
      .map(({ method, path }) => `${method} ${path}`);
    expect(ALL_ENDPOINTS.map(({ name }) => name).sort()).toEqual(declaredNames.sort());
  });

  it('opens only sign-in and the offers to the public', () => {
    expect(
      ALL_ENDPOINTS.filter(({ access }) => access === 'public').map(({ name }) => name),
    ).toEqual(['POST /auth/ride-service/start', 'POST /auth/ride-service/callback', 'GET /offers']);
  });

  it('reserves the coach for subscribers', () => {
    const coachPathPattern = /plan|availability|\/load|train-now|chat|analys|export-files/;
    const coachPaths = ALL_ENDPOINTS.filter(({ path }) => coachPathPattern.test(path));
    expect(COACH_ENDPOINTS).toEqual(expect.arrayContaining(coachPaths));
  });
});

describe('access', () => {
  let freeRider, lapsedRider, revokedSubscriber;
  beforeAll(async () => {
    freeRider = await server.signInRider();
    lapsedRider = await server.signInSubscriber();
    await lapsedRider.endSubscription();
    revokedSubscriber = await server.signInSubscriber();
    server.fakes.strava.oauth.revokeGrant(revokedSubscriber.athleteId);
    await server.fakes.strava.sendDeauthorizationEvent(revokedSubscriber.athleteId);
    await server.runJobs();
  });

  it.each(RIDER_ENDPOINTS)('$name needs a session', async (endpoint) => {
    expect((await callExample(server.call, endpoint)).status).toBe(401);
    expect((await callExample(createCaller(server.url, 'unknown'), endpoint)).status).toBe(401);
  });

  it.each(COACH_ENDPOINTS)(
    '$name needs an entitlement and a Strava connection',
    async (endpoint) => {
      expect((await callExample(freeRider.call, endpoint)).status).toBe(403);
      expect((await callExample(lapsedRider.call, endpoint)).status).toBe(403);
      expect(await callExample(revokedSubscriber.call, endpoint)).toMatchObject({
        status: 401,
        code: 'reconnect_required',
      });
    },
  );
});

describe('the data of a rider', () => {
  it('is neither shown nor changed by any endpoint that another rider calls with its ids', async () => {
    const owner = await createRiderWithData();
    expect(owner.responseText).toContain(PRIVATE_TEXT);
    const expectedRows = await server.dumpRows();

    const otherRider = await server.signInSubscriber();
    for (const endpoint of DATA_ENDPOINTS) {
      const unknownId = randomUUID();
      const hasId = JSON.stringify(createExampleRequest(endpoint, unknownId)).includes(unknownId);
      for (const id of hasId ? owner.ids : [unknownId]) {
        const { status, text } = await callExample(otherRider.call, endpoint, id);
        expect(status, endpoint.name).toBeLessThan(500);
        expect(text, endpoint.name).not.toContain(PRIVATE_TEXT);
      }
    }
    await server.runJobs();
    expect(await server.dumpRows()).toEqual(expect.arrayContaining(expectedRows));
  });

  it('gives another rider 409 for posting its ride id, and 404 for the ride afterwards', async () => {
    const { id } = await (await server.signInRider()).saveRide({ durationSec: 60 });
    const otherRider = await server.signInSubscriber();
    await expect(otherRider.saveRide({ id })).rejects.toMatchObject({ status: 409 });
    for (const endpoint of DATA_ENDPOINTS.filter(({ path }) => path.includes(':rideId'))) {
      const { status } = await callExample(otherRider.call, endpoint, id);
      expect(status, endpoint.name).toBe(endpoint.method === 'DELETE' ? 200 : 404);
    }
  });

  it('survives a lapse of the subscription', async () => {
    const rider = await createRiderWithData();
    const listDataRows = async () =>
      (await server.dumpRows()).filter((row) => !row.startsWith('entitlements'));
    const expectedRows = await listDataRows();
    await rider.endSubscription();
    expect(await listDataRows()).toEqual(expectedRows);
  });

  it('is gone from every table and the job queue after deletion, except a paid entitlement', async () => {
    const earlierRows = await server.dumpRows();
    const rider = await createRiderWithData();
    server.interceptRequests(UPLOAD_REQUEST, (_request, response) => response.sendStatus(429));
    await (await prepareUpload(rider)).requestUpload();
    await server.runQueuedJobs();

    await rider.call(accountEndpoints.deleteAccountData);
    expect((await server.dumpRows()).join()).not.toContain(rider.userId);
    await server.runJobs();
    // The state of an unfinished authorization names no rider.
    const remainingRows = (await server.dumpRows()).filter(
      (row) => !earlierRows.includes(row) && !row.startsWith('authorization_states'),
    );
    expect(remainingRows).toEqual([
      expect.stringMatching(/^customers/),
      expect.stringMatching(/^entitlements/),
    ]);
    expect(server.fakes.strava.oauth.listGrants().map(({ athleteId }) => athleteId)).not.toContain(
      rider.athleteId,
    );
  });
});
