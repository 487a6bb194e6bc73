import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { accountEndpoints } from '@/domain/contract/account';
import { profileEndpoints } from '@/domain/contract/profile';
import { rideEndpoints } from '@/domain/contract/rides';
import { uploadEndpoints } from '@/domain/contract/upload';
import { createCaller } from '@test/server/apiClient';
import { createRideRecording } from '@test/server/rideRecording';
import { startFakeBackend } from './backend.fake';

let backend;
let call;
beforeEach(async () => {
  backend = await startFakeBackend();
  call = createCaller(backend.url, 'any-token');
});
afterEach(() => backend.stop());

describe('startFakeBackend', () => {
  it('stores, uploads, lists and deletes a ride', async () => {
    const body = createRideRecording();
    const params = { rideId: body.header.id };
    await call(rideEndpoints.saveRide, { body });
    await call(uploadEndpoints.requestUpload, { params });
    expect((await call(rideEndpoints.listRides)).rides).toMatchObject([
      {
        id: params.rideId,
        tss: expect.closeTo(64),
        uploadState: 'uploaded',
        externalActivityId: '1',
      },
    ]);

    await call(rideEndpoints.deleteRide, { params });
    await expect(call(rideEndpoints.getRide, { params })).rejects.toMatchObject({ status: 404 });
  });

  it('returns the best powers of earlier rides', async () => {
    const getBestPowers = async (before) =>
      (await call(rideEndpoints.getBestPowers, { query: { before } })).bestPowersW;
    const body = createRideRecording({ durationSec: 300 });
    await call(rideEndpoints.saveRide, { body });
    expect(await getBestPowers(body.header.startedAt)).toEqual([null, null, null, null]);
    expect(await getBestPowers('2100-01-01T00:00:00Z')).toEqual([200, 200, 200, null]);
  });

  it('reports that a deleted account no longer exists', async () => {
    const input = { params: { userId: backend.state.account.userId } };
    expect(await call(accountEndpoints.getAccountExistence, input)).toEqual({ exists: true });
    await call(accountEndpoints.deleteAccountData);
    expect(await call(accountEndpoints.getAccountExistence, input)).toEqual({ exists: false });
  });

  it('validates requests and replaced responses with the contract', async () => {
    await expect(
      call(profileEndpoints.updateProfile, { body: { ftpW: 12 } }),
    ).rejects.toMatchObject({ status: 400 });
    backend.handleEndpoint(profileEndpoints.getProfile, () => ({ ftpW: 'high' }));
    await expect(call(profileEndpoints.getProfile)).rejects.toMatchObject({ status: 500 });
  });

  it.each([
    [{ isOffline: true }, 'offline'],
    [{ refusalStatus: 401 }, 'unauthenticated'],
    [{ refusalStatus: 403 }, 'subscription_required'],
    [{ refusalStatus: 500 }, 'internal'],
  ])('fails with the switch %o', async (faults, expectedCode) => {
    Object.assign(backend.faults, faults);
    await expect(call(profileEndpoints.getProfile)).rejects.toMatchObject({ code: expectedCode });
  });

  it('withholds the response for delayMs', async () => {
    backend.faults.delayMs = 60_000;
    const request = fetch(`${backend.url}/api/offers`, { signal: AbortSignal.timeout(100) });
    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
