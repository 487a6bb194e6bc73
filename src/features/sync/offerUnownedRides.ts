import { requestConfirmation } from '@/components/ui/dialog';
import { formatCount } from '@/domain/units';
import { getRideRepository } from '@/services/rideStorage';
import type { Services } from '@/services/services';
import { getRideSync } from './useRideSync';

/** Asks whether the rides that belong to no account should join the signed-in one. */
export async function offerUnownedRides(services: Services) {
  const rideIds = await getRideRepository(services).listRideIds({ ownerUserId: null });
  if (rideIds.length === 0) return;

  const isConfirmed = await requestConfirmation({
    title: `Add ${formatCount(rideIds.length, 'earlier ride')} to your account?`,
    message:
      'Rides in your account count towards your fitness and appear on your other devices. Nothing goes to Strava unless you upload it.',
    confirmLabel: 'Add to my account',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await getRideSync(services).addRidesToAccount(rideIds);
}
