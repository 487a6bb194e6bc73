import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import type { EffortRating, Ride } from '@/domain/ride/ride';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import { useRideSync } from '@/features/sync/useRideSync';
import { useRideRepository } from '@/services/rideStorage';
import { useProfileStore } from '@/storage/profileStore';
import { EffortCard } from './EffortCard';

/** Rates a ride that is on this device, in the account, or both. */
export function SavedEffortCard({
  ride,
}: {
  ride: Pick<Ride, 'id' | 'ownerUserId' | 'effortRating'>;
}) {
  const repository = useRideRepository();
  const rideSync = useRideSync();
  const maxHr = useProfileStore((profile) => profile.maxHr);
  const { mutate, variables, isPending, isSuccess } = useMutation({
    scope: { id: 'effort-rating' },
    async mutationFn(effortRating: EffortRating | null) {
      const stored = await repository.getRide(ride.id);
      if (stored) {
        // The rating can change an estimated TSS.
        const summary = summarizeRide({ ...stored.ride, effortRating }, stored.samples, { maxHr });
        await repository.saveRide(summary, stored.samples);
      }
      rideSync.sendEffortRating(ride, effortRating);
    },
    onError: () => showToast('Could not save your rating. Try again.', 'error'),
  });
  return (
    <EffortCard
      effortRating={isPending || isSuccess ? variables : ride.effortRating}
      onRate={mutate}
    />
  );
}
