import { and, eq, inArray } from 'drizzle-orm';
import { isUploadUnfinished, UNFINISHED_UPLOAD_STATES } from '@/domain/contract/upload';
import { uploads } from '../db/schema/uploads';
import { runInTransaction } from '../db/transaction';
import { enqueueJob, type JobDefinition } from '../jobs/jobQueue';
import { attemptUpload, createFailure } from './uploadAttempt';

const MIN_DELAY_SEC = 2;
const MAX_DELAY_SEC = 30 * 60;
/** With these delays, about a day. */
const MAX_ATTEMPT_COUNT = 60;

interface UploadJobData {
  userId: string;
  rideId: string;
  /** The job is stale, and does nothing, unless this equals the row's `attemptCount`. */
  attemptCount: number;
  /** The backoff delay before this job. */
  backoffSec?: number;
}

/**
 * Each job makes one attempt, then stores the result and enqueues its successor atomically. If the
 * process dies after Strava received the file, the file is sent again, and Strava answers with the
 * id of the activity that it duplicates.
 */
export const uploadRideJob: JobDefinition<UploadJobData> = {
  name: 'upload-ride',
  async run(context, { userId, rideId, attemptCount, backoffSec = MIN_DELAY_SEC }) {
    const isCurrent = and(
      eq(uploads.rideId, rideId),
      eq(uploads.attemptCount, attemptCount),
      inArray(uploads.uploadState, UNFINISHED_UPLOAD_STATES),
    );
    const [upload] = await context.db.select().from(uploads).where(isCurrent);
    if (!upload) return;

    const { changes, retryAfterSec } =
      attemptCount < MAX_ATTEMPT_COUNT
        ? await attemptUpload(context, userId, upload)
        : createFailure('unavailable', 'Strava could not be reached. Try again later.');

    await runInTransaction(context, async (transaction) => {
      const [updatedUpload] = await transaction.db
        .update(uploads)
        .set({ ...changes, attemptCount: attemptCount + 1 })
        .where(isCurrent)
        .returning();
      if (!updatedUpload || !isUploadUnfinished(updatedUpload)) return;

      const hasProgressed = updatedUpload.uploadState !== upload.uploadState;
      const nextJob = {
        userId,
        rideId,
        attemptCount: updatedUpload.attemptCount,
        backoffSec: hasProgressed ? MIN_DELAY_SEC : Math.min(backoffSec * 2, MAX_DELAY_SEC),
      };
      await enqueueJob(transaction, uploadRideJob, nextJob, retryAfterSec ?? nextJob.backoffSec);
    });
  },
};
