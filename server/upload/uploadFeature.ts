import { eq, sql } from 'drizzle-orm';
import { uploadEndpoints } from '@/domain/contract/upload';
import type { ServerContext } from '../context';
import { rides } from '../db/schema/rides';
import { uploads } from '../db/schema/uploads';
import { runWithRiderLock } from '../db/transaction';
import type { ServerFeature } from '../feature';
import { HttpError } from '../http/httpError';
import { implementEndpoint } from '../http/implementEndpoint';
import { enqueueJob } from '../jobs/jobQueue';
import { matchRide, requireRide, uploadColumns } from '../rides/rideQueries';
import { uploadRideJob } from './uploadJob';

async function getUploadStatus({ db }: ServerContext, userId: string, rideId: string) {
  const hasSamples = sql<boolean>`${rides.endedAt} is not null`;
  return requireRide(
    await db
      .select({ ...uploadColumns, failure: uploads.failure, hasSamples })
      .from(rides)
      .leftJoin(uploads, eq(uploads.rideId, rides.id))
      .where(matchRide(userId, rideId)),
  );
}

function requestUpload(context: ServerContext, userId: string, rideId: string) {
  return runWithRiderLock(context, userId, async (transaction) => {
    const status = await getUploadStatus(transaction, userId, rideId);
    if (status.uploadState !== 'none' && status.uploadState !== 'failed') return status;
    if (!status.hasSamples) {
      throw new HttpError('refused', 'This ride has no recorded data to send to Strava.');
    }
    const newUpload = {
      uploadState: 'pending',
      externalUploadId: null,
      externalActivityId: null,
      failure: null,
      attemptCount: 0,
    } as const;
    await transaction.db
      .insert(uploads)
      .values({ rideId, ...newUpload })
      .onConflictDoUpdate({ target: uploads.rideId, set: newUpload });
    await enqueueJob(transaction, uploadRideJob, { userId, rideId, attemptCount: 0 });
    return newUpload;
  });
}

export const uploadFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(uploadEndpoints.requestUpload, (context, { rider, params }) =>
      requestUpload(context, rider.id, params.rideId),
    ),
    implementEndpoint(uploadEndpoints.getUploadStatus, (context, { rider, params }) =>
      getUploadStatus(context, rider.id, params.rideId),
    ),
  ],
  jobs: [uploadRideJob],
};
