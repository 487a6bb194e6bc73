import type { UploadStatus } from '@/domain/contract/upload';
import type { Ride } from '@/domain/ride/ride';
import { findUploadTask, useTaskStore } from './taskStore';

export type SyncedRide = Pick<
  Ride,
  'id' | 'ownerUserId' | 'syncState' | 'uploadState' | 'externalActivityId'
>;

/** The queue has the newest status, also for a ride that this device does not store. */
export function useUploadStatus({ id, uploadState, externalActivityId }: SyncedRide): UploadStatus {
  const queuedStatus = useTaskStore(({ tasks }) => findUploadTask(tasks, id)?.status);
  return (
    (uploadState !== 'uploaded' && queuedStatus) || {
      uploadState,
      externalActivityId,
      failure: null,
    }
  );
}
