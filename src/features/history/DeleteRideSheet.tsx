import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Ride } from '@/domain/ride/ride';
import { useRideSync } from '@/features/sync/useRideSync';
import { waitForRideQueries } from '@/services/rideQueries';
import { useRideRepository } from '@/services/rideStorage';
import { useCurrentUserId } from '@/storage/sessionStore';

interface DeleteRideSheetProps {
  ride: Pick<Ride, 'id' | 'workoutName' | 'ownerUserId' | 'uploadState'>;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRideSheet({ ride, onClose, onDeleted }: DeleteRideSheetProps) {
  const repository = useRideRepository();
  const queryClient = useQueryClient();
  const rideSync = useRideSync();
  const userId = useCurrentUserId();
  const [isRemovedFromAccount, setIsRemovedFromAccount] = useState(false);
  const deletion = useMutation({
    async mutationFn() {
      await repository.deleteRide(ride.id);
      if (isRemovedFromAccount) rideSync.removeFromAccount(ride);
      await waitForRideQueries(queryClient);
    },
    onSuccess() {
      onClose();
      onDeleted?.();
    },
  });

  return (
    <Sheet
      title="Delete this ride?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Delete"
            variant="danger"
            isBusy={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <Button label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">
        “{ride.workoutName}” will be removed from this device for good.
        {ride.uploadState === 'uploaded' && ' The copy on Strava stays.'}
      </Text>
      {userId !== null && ride.ownerUserId === userId && (
        <SwitchRow
          title="Also remove it from my account"
          detail="It then no longer counts towards your fitness or plan."
          value={isRemovedFromAccount}
          onChange={setIsRemovedFromAccount}
        />
      )}
      {deletion.isError && (
        <Notice severity="error" message="Could not delete the ride. Try again." />
      )}
    </Sheet>
  );
}
