import { Router, type Response } from 'express';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { stringify } from 'lossless-json';
import multer from 'multer';
import { z } from 'zod';
import type { FakeGrant } from '../fakeOAuth';
import { sendFault } from './fault';

const MAX_FILE_BYTES = 25 * 2 ** 20;

const uploadFieldsSchema = z.strictObject({
  data_type: z.literal('fit'),
  name: z.string().optional(),
  description: z.string().optional(),
  external_id: z.string().optional(),
  sport_type: z.enum(['Ride', 'VirtualRide']).optional(),
  trainer: z.literal('1').optional(),
});

interface FakeUpload {
  id: number;
  athleteId: string;
  fields: z.infer<typeof uploadFieldsSchema>;
  activity: ParsedFit | null;
  processedAtMs: number;
  activityId: bigint | null;
  error: string | null;
}

async function decodeActivity(bytes: Buffer): Promise<ParsedFit | null> {
  const activity = await new FitParser({ force: false })
    .parseAsync(new Uint8Array(bytes).buffer)
    .catch(() => null);
  const isValid =
    activity?.file_ids?.[0]?.type === 'activity' &&
    activity.sessions?.length &&
    activity.records?.length &&
    activity.records.every(({ timestamp }) => timestamp);
  return isValid ? activity : null;
}

const getStartTime = ({ activity }: Pick<FakeUpload, 'activity'>) =>
  Number(activity?.sessions?.[0]?.start_time);

const getGrant = (response: Response) => response.locals.grant as FakeGrant;

/** The `/uploads` routes. They expect the caller's grant in `response.locals.grant`. */
export function createFakeUploads(getEpochMs: () => number) {
  const uploads: FakeUpload[] = [];
  const behavior = {
    processingDurationMs: 1000,
    nextActivityId: 17_000_000_001n,
    formatDuplicateError: (activityId: bigint) => `ride.fit duplicate of activity ${activityId}`,
    /** Strava reports a duplicate either at once, with status 400, or during polling. */
    isDuplicateReportedAtOnce: false,
  };

  function processActivity(athleteId: string, activity: ParsedFit | null) {
    if (!activity) return { activityId: null, error: 'Improperly formatted data.' };
    const originalId = uploads.find(
      (upload) =>
        upload.athleteId === athleteId && getStartTime(upload) === getStartTime({ activity }),
    )?.activityId;
    return originalId
      ? { activityId: null, error: behavior.formatDuplicateError(originalId) }
      : { activityId: behavior.nextActivityId++, error: null };
  }

  function sendUpload(response: Response, upload: FakeUpload, isProcessed: boolean) {
    const result = upload.error
      ? { status: 'There was an error processing your activity.', error: upload.error }
      : { status: 'Your activity is ready.', activity_id: upload.activityId };
    const body = {
      id: upload.id,
      id_str: String(upload.id),
      external_id: null,
      error: null,
      status: 'Your activity is still being processed.',
      activity_id: null,
      ...(isProcessed && { ...result, external_id: upload.fields.external_id ?? null }),
    };
    response.type('json').send(stringify(body));
  }

  const router = Router();
  const parseForm = multer({ limits: { fileSize: MAX_FILE_BYTES } }).single('file');

  router.post('/', parseForm, async (request, response) => {
    const { athleteId, scopes } = getGrant(response);
    if (!scopes.includes('activity:write')) {
      return sendFault(response, 401, 'AccessToken', 'activity:write_permission', 'missing');
    }
    const { data: fields, error } = uploadFieldsSchema.safeParse(request.body);
    if (!fields) return sendFault(response, 400, 'Upload', error.issues[0]!.path.join());
    if (!request.file) return sendFault(response, 400, 'Upload', 'file', 'empty');

    const activity = await decodeActivity(request.file.buffer);
    const upload = {
      id: uploads.length + 1,
      athleteId,
      fields,
      activity,
      processedAtMs: getEpochMs() + behavior.processingDurationMs,
      ...processActivity(athleteId, activity),
    };
    uploads.push(upload);
    const isRefused = Boolean(activity && upload.error && behavior.isDuplicateReportedAtOnce);
    sendUpload(response.status(isRefused ? 400 : 201), upload, isRefused);
  });

  router.get('/:uploadId', (request, response) => {
    const upload = uploads[Number(request.params.uploadId) - 1];
    if (upload?.athleteId !== getGrant(response).athleteId) {
      return sendFault(response, 404, 'Upload', 'id');
    }
    sendUpload(response, upload, getEpochMs() >= upload.processedAtMs);
  });

  return { router, uploads, behavior };
}
