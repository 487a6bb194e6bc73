import { focusManager, onlineManager } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { syncProfile } from '@/features/account/profileSync';
import type { Services } from '@/services/services';
import { useProfileStore } from '@/storage/profileStore';
import { getCurrentUserId, useSessionStore } from '@/storage/sessionStore';
import { offerUnownedRides } from './offerUnownedRides';
import { createRetryLoop } from './retryLoop';
import { getRideSync } from './useRideSync';

/** Syncs at launch, at sign-in, and when the app or the network returns. The result stops it. */
export function startAccountSync(services: Services): () => void {
  const requestProfileSync = createRetryLoop(services.clock, async () => {
    if (getCurrentUserId() !== null) await syncProfile(services.api);
    return 'finished';
  });

  /** Resolves once the owners of the local rides are checked; the next call repeats a failed check. */
  function requestFullSync(): Promise<void> {
    const rideSync = getRideSync(services);
    requestProfileSync();
    rideSync.requestSync();
    return rideSync.releaseOrphanedRides().catch(() => undefined);
  }

  const subscriptions = [
    onlineManager.subscribe((isOnline) => isOnline && void requestFullSync()),
    focusManager.subscribe((isFocused) => isFocused && void requestFullSync()),
    useSessionStore.subscribe(({ session, expiredUserId }, previous) => {
      if (previous.session && expiredUserId !== null)
        showToast('Signed out. Connect with Strava again to sync your rides.', 'warning');
      if (session === null || session.token === previous.session?.token) return;
      // After a storage failure here, each upload stays failed and keeps its retry button.
      getRideSync(services)
        .retryUnauthorizedUploads()
        .catch(() => undefined);
      const ownerCheck = requestFullSync();
      const isReconnection = session.userId === previous.session?.userId;
      if (!isReconnection) void ownerCheck.then(() => offerUnownedRides(services));
    }),
    useProfileStore.subscribe(
      ({ unsyncedFields }) => unsyncedFields.length > 0 && requestProfileSync(),
    ),
  ];
  void requestFullSync();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
