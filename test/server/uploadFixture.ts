import { beforeEach } from 'vitest';
import { uploadEndpoints } from '@/domain/contract/upload';
import type { RideOptions } from './rideRecording';
import type { TestRider } from './testRider';
import type { setUpTestServer } from './testServer';

export const UPLOAD_REQUEST = 'POST /dev/strava/api/v3/uploads';
export const TOKEN_REQUEST = 'POST /dev/strava/oauth/token';

/** Saves a ride, of one minute by default, and returns the calls that concern its upload. */
export async function prepareUpload(rider: TestRider, rideOptions?: RideOptions) {
  const { id: rideId } = await rider.saveRide({ durationSec: 60, ...rideOptions });
  return {
    rideId,
    requestUpload: () => rider.call(uploadEndpoints.requestUpload, { params: { rideId } }),
    getStatus: () => rider.call(uploadEndpoints.getUploadStatus, { params: { rideId } }),
  };
}

/** Before each test, makes the fake Strava process uploads at once. */
export function setUpInstantProcessing(server: ReturnType<typeof setUpTestServer>) {
  beforeEach(() => {
    server.fakes.strava.behavior.processingDurationMs = 0;
  });
  return {
    listActivities: (rider: TestRider) =>
      server.fakes.strava.uploads.filter(
        ({ athleteId, activityId }) => athleteId === rider.athleteId && activityId,
      ),
  };
}
