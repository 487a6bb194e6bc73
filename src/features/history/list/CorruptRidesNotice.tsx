import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { formatCount } from '@/domain/units';
import { useRideRepository } from '@/services/rideStorage';

export function CorruptRidesNotice({ rideIds }: { rideIds: string[] }) {
  const repository = useRideRepository();
  const countText = formatCount(rideIds.length, 'ride');
  const removal = useMutation({
    async mutationFn() {
      const isConfirmed = await requestConfirmation({
        title: `Remove ${countText}?`,
        message: 'The damaged data will be removed from this device for good.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) await Promise.all(rideIds.map(repository.eraseRide));
    },
    onError: () => showToast('Could not remove the damaged data. Try again.', 'error'),
  });

  return (
    rideIds.length > 0 && (
      <Notice
        severity="warning"
        title={`${countText} could not be read`}
        message="The saved data is damaged. Your other rides are not affected."
      >
        <Button label="Remove damaged data" isCompact onPress={() => removal.mutate()} />
      </Notice>
    )
  );
}
