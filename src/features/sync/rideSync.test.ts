import { createFakeClock } from '@test/fakeClock';
import { connectToDatabase, createMemoryDatabase } from '@test/ride/sqliteConnection';
import { createRideRecording } from '@test/server/rideRecording';
import { setUpTestServer, waitUntilPassing } from '@test/server/testServer';
import { UPLOAD_REQUEST } from '@test/server/uploadFixture';
import { beforeEach, expect, it } from 'vitest';
import { createApi } from '@/api/api';
import { accountEndpoints } from '@/domain/contract/account';
import { rideEndpoints } from '@/domain/contract/rides';
import { uploadEndpoints } from '@/domain/contract/upload';
import { convertToSamples } from '@/domain/ride/sampleColumns';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import { createRideRepository } from '@/storage/rides/createRideRepository';
import { openRideTables } from '@/storage/rides/rideTables';
import { useSessionStore } from '@/storage/sessionStore';
import { createRideSync } from './rideSync';
import { useTaskStore } from './taskStore';

const server = setUpTestServer();
let repository, clock, rideSync, rider;

/** Replaces the queue and its timers, as a restart of the app does. */
function launchRideSync() {
  clock = createFakeClock();
  rideSync = createRideSync(createApi(`${server.url}/api`), repository, clock);
}

function setSession({ sessionToken, userId }) {
  useSessionStore.setState({ session: { token: sessionToken, userId, athleteName: '' } });
}

async function saveRide(options = {}) {
  const { header, samples: columns } = createRideRecording({ durationSec: 400, ...options });
  const samples = convertToSamples(columns);
  await rideSync.saveRide(summarizeRide(header, samples, { maxHr: null }), samples);
  return (await repository.getRide(header.id)).ride;
}

/** Lets retries run until `assertion` passes. */
function retryUntil(assertion) {
  return waitUntilPassing(async () => {
    await clock.advance(120_000);
    await assertion();
  });
}

const waitForRide = ({ id }, expectedFields) =>
  retryUntil(async () => expect((await repository.getRide(id)).ride).toMatchObject(expectedFields));
const waitForEmptyQueue = () => retryUntil(() => expect(useTaskStore.getState().tasks).toEqual([]));
const waitForRequest = (requestLine) =>
  waitUntilPassing(() => expect(server.requestLines).toContain(requestLine));
const listAccountRides = async ({ call }) =>
  (await call(rideEndpoints.listRides, { query: {} })).rides;
const failInternally = (_request, response) =>
  response.status(500).json({ error: { code: 'internal', message: '' } });
const dropConnection = (request) => request.socket.destroy();

beforeEach(async () => {
  // The job of an earlier test's upload must not reach this test's interceptors.
  await server.queryRows('delete from uploads');
  await server.runJobs();
  const database = await createMemoryDatabase();
  repository = createRideRepository(() => openRideTables(connectToDatabase(database)));
  rider = await server.signInRider();
  setSession(rider);
  useTaskStore.setState({ tasks: [] });
  launchRideSync();
});

it('keeps an upload pending while offline and completes it after a restart', async () => {
  const restoreNetwork = server.interceptRequests('POST /api/rides', dropConnection);
  const ride = await saveRide();
  await rideSync.requestUpload(ride);
  await waitForRequest('POST /api/rides');
  await waitForRide(ride, { syncState: 'pending', uploadState: 'pending' });

  restoreNetwork();
  launchRideSync();
  rideSync.requestSync();
  await waitForRide(ride, { syncState: 'synced', uploadState: 'uploading' });
  await server.runQueuedJobs();
  server.advanceTime(60_000);
  await server.runJobs();

  await waitForRide(ride, {
    uploadState: 'uploaded',
    externalActivityId: expect.stringMatching(/^\d+$/),
  });
  await waitForEmptyQueue();
});

it('marks an upload as failed on a 500 and sends it on retry', async () => {
  const restoreServer = server.interceptRequests('POST /api/rides', failInternally);
  const ride = await saveRide();
  await waitForRide(ride, { syncState: 'failed' });
  await rideSync.requestUpload(ride);
  await waitForRide(ride, { syncState: 'failed', uploadState: 'failed' });

  restoreServer();
  await rideSync.requestUpload(ride);
  await waitForRide(ride, { syncState: 'synced', uploadState: 'uploading' });
});

it('resumes an upload that lacked permission once the rider has connected again', async () => {
  setSession(await server.signInRider({ ...rider, untickedScopes: ['activity:write'] }));
  const ride = await saveRide();
  await rideSync.requestUpload(ride);
  await waitForRide(ride, { uploadState: 'failed' });

  setSession(await server.signInRider(rider));
  await rideSync.retryUnauthorizedUploads();
  await waitForRequest(UPLOAD_REQUEST);
  await waitForRide(ride, { uploadState: 'uploading' });
});

it('tracks an upload that another device requested, and learns why it failed', async () => {
  const ride = await saveRide();
  await waitForRide(ride, { syncState: 'synced' });
  const heldResponse = new Promise((resolve) =>
    server.interceptRequests(UPLOAD_REQUEST, (_request, response) => resolve(response)),
  );
  await rider.call(uploadEndpoints.requestUpload, { params: { rideId: ride.id } });
  rideSync.trackUploads(rider.userId, await listAccountRides(rider));

  (await heldResponse).status(400).json({ error: 'Unreadable file' });
  await retryUntil(() =>
    expect(useTaskStore.getState().tasks[0].status.failure.message).toContain('Unreadable file'),
  );
});

it('sends a ride again after a 500, without an action of the rider', async () => {
  const restoreServer = server.interceptRequests('POST /api/rides', failInternally);
  const ride = await saveRide();
  await waitForRide(ride, { syncState: 'failed' });

  restoreServer();
  await waitForRide(ride, { syncState: 'synced' });
});

it('sends a refused ride again only after a restart', async () => {
  const futureRide = await saveRide({ localDate: '2027-01-20' });
  await waitForRide(futureRide, { syncState: 'failed' });
  await waitForRide(await saveRide(), { syncState: 'synced' });
  expect(server.countRequests('POST /api/rides')).toBe(2);

  server.setTime('2027-01-21T00:00:00Z');
  launchRideSync();
  rideSync.requestSync();
  await waitForRide(futureRide, { syncState: 'synced' });
});

it('never sends a ride under another account', async () => {
  const restoreNetwork = server.interceptRequests('POST /api/rides', dropConnection);
  const firstRide = await saveRide();
  await waitForRequest('POST /api/rides');

  const otherRider = await server.signInRider();
  setSession(otherRider);
  restoreNetwork();
  await rideSync.addRidesToAccount([firstRide.id]);
  await expect(rideSync.requestUpload(firstRide)).rejects.toThrow('does not belong');
  const secondRide = await saveRide();
  await waitForRide(secondRide, { syncState: 'synced' });
  expect(await listAccountRides(otherRider)).toMatchObject([{ id: secondRide.id }]);

  setSession(rider);
  rideSync.requestSync();
  await waitForRide(firstRide, { syncState: 'synced', ownerUserId: rider.userId });
});

it('sends a rating and a removal, and sends a removed ride again to upload it', async () => {
  const ride = await saveRide();
  rideSync.sendEffortRating(ride, 'hard');
  await waitForEmptyQueue();
  const stored = await rider.call(rideEndpoints.getRide, { params: { rideId: ride.id } });
  expect(stored.ride.effortRating).toBe('hard');

  rideSync.removeFromAccount(ride);
  await waitForEmptyQueue();
  expect(await listAccountRides(rider)).toEqual([]);

  await rideSync.requestUpload(ride);
  await waitForRide(ride, { uploadState: 'uploading' });
  expect(await listAccountRides(rider)).toMatchObject([{ id: ride.id }]);
});

it('lets a later account take released rides', async () => {
  const ride = await saveRide();
  await waitForRide(ride, { syncState: 'synced' });
  await rider.call(accountEndpoints.deleteAccountData);
  await rideSync.releaseRides(rider.userId);

  const laterRider = await server.signInRider();
  setSession(laterRider);
  await rideSync.addRidesToAccount([ride.id]);
  await waitForRide(ride, { syncState: 'synced', ownerUserId: laterRider.userId });
});

it('releases the rides of another account only once that was deleted elsewhere', async () => {
  const ride = await saveRide();
  await waitForRide(ride, { syncState: 'synced' });
  setSession(await server.signInRider());
  await rideSync.releaseOrphanedRides();
  await waitForRide(ride, { syncState: 'synced', ownerUserId: rider.userId });

  await rider.call(accountEndpoints.deleteAccountData);
  await rideSync.releaseOrphanedRides();
  await waitForRide(ride, { syncState: 'local', ownerUserId: null });
});
