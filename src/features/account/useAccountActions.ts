import { useMutation } from '@tanstack/react-query';
import { requestConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { accountEndpoints } from '@/domain/contract/account';
import { authEndpoints } from '@/domain/contract/auth';
import { useRideSync } from '@/features/sync/useRideSync';
import { useServices } from '@/services/services';
import { endSession } from './session';

const CONFIRMATIONS = {
  signOut: {
    title: 'Sign out of this device?',
    message: 'Your rides stay on this device, and your other devices stay signed in.',
    confirmLabel: 'Sign out',
  },
  disconnect: {
    title: 'Disconnect Strava?',
    message:
      'Crankwise loses its access to Strava and all your devices are signed out. Your rides, plan and subscription are kept for when you connect again.',
    confirmLabel: 'Disconnect',
    isDestructive: true,
  },
  deleteData: {
    title: 'Delete your account data?',
    message:
      'This permanently deletes your rides, analyses, plan and chat from the Crankwise server. Rides on this device and on Strava stay.\n\nIt does not cancel a subscription: cancel that where you bought it.',
    confirmLabel: 'Delete permanently',
    isDestructive: true,
  },
};

/** The three ways to end the session of `userId`, as one mutation that asks first. */
export function useAccountActions(userId: string) {
  const { callEndpoint } = useServices().api;
  const rideSync = useRideSync();

  const actions = {
    signOut() {
      // Signing out must work offline; the server's session then ends when it expires.
      callEndpoint(authEndpoints.signOut, {}).catch(() => undefined);
      endSession();
    },
    async disconnect() {
      await callEndpoint(authEndpoints.disconnect, {});
      endSession();
    },
    async deleteData() {
      await callEndpoint(accountEndpoints.deleteAccountData, {});
      endSession();
      await rideSync.releaseRides(userId);
      showToast('Your account data has been deleted');
    },
  };

  return useMutation({
    mutationFn: async (actionName: keyof typeof actions) => {
      if (await requestConfirmation(CONFIRMATIONS[actionName])) await actions[actionName]();
    },
  });
}
