import type { Api } from '@/api/api';
import type { CallEndpoint } from '@/api/httpClient';
import {
  describeRequestError,
  hasErrorCode,
  isTransientError,
  RequestError,
} from '@/api/requestError';
import { rideEndpoints } from '@/domain/contract/rides';
import { uploadEndpoints, type UploadStatus } from '@/domain/contract/upload';
import { rideHeaderSchema, type SyncFields } from '@/domain/ride/ride';
import { convertToColumns } from '@/domain/ride/sampleColumns';
import type { RideRepository } from '@/storage/rides/rideRepository';
import { getCurrentUserId } from '@/storage/sessionStore';
import {
  findUploadTask,
  removeTasks,
  replaceTask,
  useTaskStore,
  type RideTask,
  type UploadTask,
} from './taskStore';

interface RideQueue {
  repository: RideRepository;
  /** Failed rides that would fail again. Only the rider or a restart of the app retries them. */
  refusedRideIds: Set<string>;
}

interface PassContext extends RideQueue {
  callEndpoint: CallEndpoint;
}

/** An error that would fail every other request as well ends the pass and leaves all pending. */
function rethrowIfGeneral(error: unknown) {
  if (isTransientError(error) || hasErrorCode(error, 'unauthenticated')) throw error;
}

function createFailedStatus(error: unknown): UploadStatus {
  return {
    uploadState: 'failed',
    externalActivityId: null,
    failure: { reason: 'unavailable', message: describeRequestError(error) },
  };
}

async function recordUploadStatus(
  { repository }: PassContext,
  task: UploadTask,
  status: UploadStatus,
) {
  const { uploadState, externalActivityId } = status;
  if (uploadState === task.status.uploadState) return;
  await repository.updateSyncFields(
    { rideIds: [task.rideId] },
    { uploadState, externalActivityId },
  );
  if (uploadState === 'uploaded') removeTasks((other) => other === task);
  else replaceTask(task, { ...task, status });
}

async function sendRide({ callEndpoint, repository }: PassContext, rideId: string) {
  const storedRide = await repository.getRide(rideId);
  if (!storedRide) return;
  await callEndpoint(rideEndpoints.saveRide, {
    body: {
      header: rideHeaderSchema.parse(storedRide.ride),
      samples: convertToColumns(storedRide.samples),
    },
  });
  await repository.updateSyncFields({ rideIds: [rideId] }, { syncState: 'synced' });
}

/** Resolves to true if the ride needs no further attempt. */
async function syncRide(context: PassContext, rideId: string): Promise<boolean> {
  try {
    await sendRide(context, rideId);
    return true;
  } catch (error) {
    rethrowIfGeneral(error);
    const isRefused = !hasErrorCode(error, 'internal', 'invalid_response');
    if (isRefused) context.refusedRideIds.add(rideId);
    await context.repository.updateSyncFields({ rideIds: [rideId] }, { syncState: 'failed' });
    const uploadTask = findUploadTask(useTaskStore.getState().tasks, rideId);
    if (uploadTask) await recordUploadStatus(context, uploadTask, createFailedStatus(error));
    return isRefused;
  }
}

/** On the device, `pending` means that the server has not accepted the request yet. */
async function fetchUploadStatus(
  context: PassContext,
  { rideId, status }: UploadTask,
): Promise<UploadStatus> {
  const input = { params: { rideId } };
  if (status.uploadState === 'uploading')
    return context.callEndpoint(uploadEndpoints.getUploadStatus, input);
  try {
    return await context.callEndpoint(uploadEndpoints.requestUpload, input);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    // The ride was removed from the account after it had been synced.
    await sendRide(context, rideId);
    return context.callEndpoint(uploadEndpoints.requestUpload, input);
  }
}

/** Resolves to true if the task needs no further attempt. */
async function runUploadTask(context: PassContext, task: UploadTask): Promise<boolean> {
  const status = await fetchUploadStatus(context, task).catch((error: unknown) => {
    rethrowIfGeneral(error);
    return createFailedStatus(error);
  });
  const isFinal = status.uploadState === 'uploaded' || status.uploadState === 'failed';
  const waitingState = status.uploadState === 'none' ? 'pending' : 'uploading';
  await recordUploadStatus(
    context,
    task,
    isFinal ? status : { ...status, uploadState: waitingState },
  );
  return isFinal;
}

/** Resolves to true if the task needs no further attempt. */
async function runTask(context: PassContext, task: RideTask): Promise<boolean> {
  if (task.kind === 'upload') return runUploadTask(context, task);
  const params = { rideId: task.rideId };
  try {
    if (task.kind === 'delete') await context.callEndpoint(rideEndpoints.deleteRide, { params });
    else
      await context.callEndpoint(rideEndpoints.rateRide, {
        params,
        body: { effortRating: task.effortRating },
      });
  } catch (error) {
    rethrowIfGeneral(error);
    if (!hasErrorCode(error, 'not_found')) return false;
  }
  removeTasks((other) => other === task);
  return true;
}

/** Sends the unsynced rides of `userId`, oldest first, and then runs that rider's tasks once. */
export async function runSyncPass(api: Api, queue: RideQueue, userId: string) {
  const callEndpoint: CallEndpoint = (endpoint, input) =>
    getCurrentUserId() === userId
      ? api.callEndpoint(endpoint, input)
      : Promise.reject(
          new RequestError('unauthenticated', `user ${userId} is no longer signed in`),
        );
  const context = { ...queue, callEndpoint };

  const listRideIds = (...syncStates: SyncFields['syncState'][]) =>
    queue.repository.listRideIds({ ownerUserId: userId, syncStates });
  // The rider's retry makes a refused ride pending again.
  for (const rideId of await listRideIds('pending')) queue.refusedRideIds.delete(rideId);
  const rideIds = (await listRideIds('pending', 'failed')).filter(
    (rideId) => !queue.refusedRideIds.has(rideId),
  );
  let finishedCount = 0;
  for (const rideId of rideIds) if (await syncRide(context, rideId)) finishedCount++;

  const tasks = useTaskStore
    .getState()
    .tasks.filter(
      (task) =>
        task.userId === userId && !(task.kind === 'upload' && task.status.uploadState === 'failed'),
    );
  for (const task of tasks) if (await runTask(context, task)) finishedCount++;

  if (finishedCount > 0) void api.queryClient.invalidateQueries();
  return finishedCount === rideIds.length + tasks.length ? 'finished' : 'unfinished';
}
