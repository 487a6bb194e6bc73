import { z } from 'zod';
import type { ServerDependencies } from '../../context';
import { ProviderError, requestProvider } from '../providerRequest';
import type { ActivityUpload, RideServiceClient, UploadProgress } from '../rideServiceClient';
import { createStravaOAuth, UPLOAD_SCOPE } from './stravaOAuth';
import { faultSchema, uploadResponseSchema } from './stravaSchemas';

const DELETED_STATUS = 'The created activity has been deleted.';
const ERROR_STATUS = 'There was an error processing your activity.';
/** Matches `duplicate of activity 1` and `duplicate of <a href='/activities/1'`, escaped or not. */
const DUPLICATE_PATTERN = /duplicate of (?:activity |.*?\/activities\/)(\d+)/;

const SHORT_WINDOW_SEC = 15 * 60;
const DAILY_WINDOW_SEC = 24 * 3600;

/** A 400 has either the `error` of an upload or the `errors` of a fault. */
const rejectionSchema = z.union([
  z.object({ error: z.string() }).transform(({ error }) => error),
  faultSchema.transform(({ errors }) =>
    errors.map(({ field, code }) => `${field} ${code}`).join(', '),
  ),
]);

function interpretError(error: string): UploadProgress {
  const activityId = DUPLICATE_PATTERN.exec(error)?.[1];
  return activityId ? { status: 'ready', activityId } : { status: 'rejected', reason: error };
}

function interpretUpload(upload: z.infer<typeof uploadResponseSchema>): UploadProgress {
  if (upload.error || [DELETED_STATUS, ERROR_STATUS].includes(upload.status)) {
    return interpretError(upload.error || upload.status);
  }
  return upload.activity_id
    ? { status: 'ready', activityId: upload.activity_id }
    : { status: 'processing', uploadId: upload.id };
}

async function requestUpload(url: string, accessToken: string, init?: RequestInit) {
  try {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return interpretUpload(await requestProvider(url, { ...init, headers }, uploadResponseSchema));
  } catch (error) {
    if (!(error instanceof ProviderError && error.kind === 'rejected')) throw error;
    const { status, body } = error.response!;
    return interpretError(rejectionSchema.safeParse(body).data || `status ${status}`);
  }
}

function buildUploadForm({ externalId, name, description, isIndoor, fitFile }: ActivityUpload) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(fitFile)]), `${externalId}.fit`);
  form.append('data_type', 'fit');
  form.append('external_id', externalId);
  form.append('name', name);
  form.append('description', description);
  form.append('sport_type', isIndoor ? 'VirtualRide' : 'Ride');
  if (isIndoor) form.append('trainer', '1');
  return form;
}

/** Each header holds `short,daily`. */
function isDailyLimitReached(headers: Headers): boolean {
  const getDailyValue = (name: string) => Number(headers.get(name)?.split(',')[1]);
  return ['X-RateLimit', 'X-ReadRateLimit'].some(
    (prefix) => getDailyValue(`${prefix}-Usage`) >= getDailyValue(`${prefix}-Limit`),
  );
}

export function createStravaClient({
  settings,
  getEpochMs,
}: ServerDependencies): RideServiceClient {
  const uploadsUrl = `${settings.strava.apiUrl}/uploads`;
  return {
    ...createStravaOAuth(settings.strava),
    uploadScope: UPLOAD_SCOPE,
    startUpload: (accessToken, upload) =>
      requestUpload(uploadsUrl, accessToken, { method: 'POST', body: buildUploadForm(upload) }),
    getUploadProgress: (accessToken, uploadId) =>
      requestUpload(`${uploadsUrl}/${uploadId}`, accessToken),
    // The windows reset on the quarter hour and at midnight UTC.
    getRateLimitDelaySec(headers) {
      const windowSec = isDailyLimitReached(headers) ? DAILY_WINDOW_SEC : SHORT_WINDOW_SEC;
      return windowSec - (Math.floor(getEpochMs() / 1000) % windowSec);
    },
  };
}
