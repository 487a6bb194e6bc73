import type { Api } from '@/api/api';
import type { Clock } from '@/domain/clock';
import { accountEndpoints } from '@/domain/contract/account';
import type { AccountRideListItem } from '@/domain/contract/rides';
import { isUploadUnfinished } from '@/domain/contract/upload';
import type { EffortRating, RideSummary, Sample, UploadState } from '@/domain/ride/ride';
import type { RideOverview, RideRepository } from '@/storage/rides/rideRepository';
import { getCurrentUserId } from '@/storage/sessionStore';
import { createRetryLoop } from './retryLoop';
import { runSyncPass } from './syncPass';
import { addTask, findUploadTask, removeTasks, useTaskStore } from './taskStore';

type OwnedRide = Pick<RideOverview, 'id' | 'ownerUserId'>;

/** Every change to a ride that the account must learn of. All of them work offline. */
export function createRideSync(api: Api, repository: RideRepository, clock: Clock) {
  const refusedRideIds = new Set<string>();
  const requestSync = createRetryLoop(clock, async () => {
    await useTaskStore.hydration;
    const userId = getCurrentUserId();
    return userId === null ? 'finished' : runSyncPass(api, { repository, refusedRideIds }, userId);
  });

  /** Queues the stored rides among `rideIds`, except those of another account. */
  async function addRidesToAccount(rideIds: readonly string[]) {
    const ownerUserId = getCurrentUserId();
    if (ownerUserId === null) return;
    const changes = { ownerUserId, syncState: 'pending' } as const;
    await repository.updateSyncFields({ rideIds, ownerUserId: null }, changes);
    await repository.updateSyncFields({ rideIds, ownerUserId, syncStates: ['failed'] }, changes);
    requestSync();
  }

  /** Frees the local rides of a deleted account, so that a later account can take them. */
  async function releaseRides(userId: string) {
    removeTasks((task) => task.userId === userId);
    await repository.updateSyncFields(
      { ownerUserId: userId, uploadStates: ['pending', 'uploading', 'failed'] },
      { uploadState: 'none' },
    );
    await repository.updateSyncFields(
      { ownerUserId: userId },
      { ownerUserId: null, syncState: 'local' },
    );
  }

  function enqueueUpload(userId: string, rideId: string, uploadState: UploadState) {
    const status = { uploadState, externalActivityId: null, failure: null };
    addTask({ kind: 'upload', userId, rideId, status });
    requestSync();
  }

  /** Also retries a failed upload. */
  async function requestUpload({ id: rideId, ownerUserId }: OwnedRide) {
    const userId = getCurrentUserId();
    if (userId === null || (ownerUserId ?? userId) !== userId)
      throw new Error(`ride ${rideId} does not belong to user ${userId}`);
    await addRidesToAccount([rideId]);
    await repository.updateSyncFields({ rideIds: [rideId] }, { uploadState: 'pending' });
    enqueueUpload(userId, rideId, 'pending');
  }

  return {
    requestSync,
    requestUpload,
    addRidesToAccount,
    releaseRides,

    /** Stores a new ride, for the signed-in account if there is one. */
    async saveRide(summary: RideSummary, samples: readonly Sample[]) {
      const ownerUserId = getCurrentUserId();
      await repository.saveRide(
        summary,
        samples,
        ownerUserId === null ? {} : { ownerUserId, syncState: 'pending' },
      );
      requestSync();
    },

    /** Requests the uploads again that failed for lack of Strava access, which a sign-in renews. */
    async retryUnauthorizedUploads() {
      await useTaskStore.hydration;
      for (const task of useTaskStore.getState().tasks) {
        const isUnauthorized =
          task.kind === 'upload' && task.status.failure?.reason === 'reconnect_required';
        if (isUnauthorized && task.userId === getCurrentUserId())
          await requestUpload({ id: task.rideId, ownerUserId: task.userId });
      }
    },

    /** Polls the unfinished uploads among `accountRides` that another device has requested. */
    trackUploads(userId: string, accountRides: readonly AccountRideListItem[]) {
      const { tasks } = useTaskStore.getState();
      for (const { id: rideId } of accountRides.filter(isUploadUnfinished)) {
        if (!findUploadTask(tasks, rideId)) enqueueUpload(userId, rideId, 'uploading');
      }
    },

    sendEffortRating(
      { id: rideId, ownerUserId: userId }: OwnedRide,
      effortRating: EffortRating | null,
    ) {
      if (userId !== null) addTask({ kind: 'rate', userId, rideId, effortRating });
      requestSync();
    },

    removeFromAccount({ id: rideId, ownerUserId: userId }: OwnedRide) {
      if (userId !== null) addTask({ kind: 'delete', userId, rideId });
      requestSync();
    },

    /** Releases the rides of the accounts that were deleted on another device. */
    async releaseOrphanedRides() {
      const currentUserId = getCurrentUserId();
      if (currentUserId === null) return;
      for (const userId of await repository.listOtherOwnerIds(currentUserId)) {
        const input = { params: { userId } };
        const { exists } = await api.callEndpoint(accountEndpoints.getAccountExistence, input);
        if (!exists) await releaseRides(userId);
      }
    },
  };
}
