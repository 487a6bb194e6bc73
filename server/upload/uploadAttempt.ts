import type { UploadFailure } from '@/domain/contract/upload';
import { callProvider, findConnection } from '../connections/connections';
import type { ServerContext } from '../context';
import { isDatabaseUnavailable } from '../db/connectionError';
import type { uploads } from '../db/schema/uploads';
import { ProviderError } from '../providers/providerRequest';
import type { UploadProgress } from '../providers/rideServiceClient';
import { buildActivityUpload } from './activityUpload';

type Upload = typeof uploads.$inferSelect;

interface AttemptResult {
  changes: Partial<Upload>;
  /** Set if the service has said when to try again. */
  retryAfterSec?: number;
}

export function createFailure(reason: UploadFailure['reason'], message: string): AttemptResult {
  return { changes: { uploadState: 'failed', failure: { reason, message } } };
}

const MISSING_PERMISSION = createFailure(
  'reconnect_required',
  'Strava has not allowed uploads. Connect again and keep “Upload your activities” ticked.',
);

function interpretProgress(progress: UploadProgress): AttemptResult {
  switch (progress.status) {
    case 'processing':
      return { changes: { uploadState: 'uploading', externalUploadId: progress.uploadId } };
    case 'ready':
      return { changes: { uploadState: 'uploaded', externalActivityId: progress.activityId } };
    case 'rejected':
      return createFailure('rejected', `Strava did not accept this ride: ${progress.reason}`);
  }
}

function interpretError(context: ServerContext, { kind, response }: ProviderError): AttemptResult {
  switch (kind) {
    case 'disconnected':
      return createFailure(
        'reconnect_required',
        'Strava access has ended. Connect again to upload.',
      );
    // `callProvider` has already refreshed the token, so the cause is a missing scope.
    case 'unauthorized':
      return MISSING_PERMISSION;
    // The operator's application is inactive or misconfigured.
    case 'forbidden':
    case 'rejected':
      return createFailure(
        'unavailable',
        'Strava is not accepting uploads from Crankwise at the moment. Try again later.',
      );
    case 'rate_limited':
      return {
        changes: {},
        retryAfterSec: context.rideService.getRateLimitDelaySec(response!.headers),
      };
    case 'unavailable':
      return { changes: {} };
  }
}

/** Makes one call to the ride service: it sends the file, or polls if the service has it. */
export async function attemptUpload(
  context: ServerContext,
  userId: string,
  { rideId, externalUploadId }: Upload,
): Promise<AttemptResult> {
  const { rideService, logger } = context;
  const connection = await findConnection(context, userId, rideService.id);
  if (connection && !connection.scopes.includes(rideService.uploadScope)) return MISSING_PERMISSION;
  try {
    return interpretProgress(
      await callProvider(context, userId, rideService, async ({ accessToken }) =>
        externalUploadId
          ? rideService.getUploadProgress(accessToken, externalUploadId)
          : rideService.startUpload(
              accessToken,
              await buildActivityUpload(context, userId, rideId),
            ),
      ),
    );
  } catch (error) {
    if (isDatabaseUnavailable(error)) throw error;
    logger.warn({ err: error, rideId }, 'Upload attempt failed');
    return error instanceof ProviderError
      ? interpretError(context, error)
      : createFailure('rejected', 'This ride could not be converted to a file for Strava.');
  }
}
