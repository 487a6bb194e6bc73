import { router } from 'expo-router';
import { describeRequestError } from '@/api/requestError';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/dialog';
import { Column, Row } from '@/components/ui/Flex';
import { MenuRow } from '@/components/ui/MenuRow';
import { showToast } from '@/components/ui/toast';
import type { CountedRide } from '@/domain/contract/plan';
import { rideEndpoints } from '@/domain/contract/rides';
import { formatRideLoad } from '@/features/plan/planText';
import { useEndpointMutation } from '@/services/useEndpoint';

export function CountedRideRow({ ride }: { ride: CountedRide }) {
  const removal = useEndpointMutation(rideEndpoints.deleteRide, {
    onSuccess: () => showToast('Ride removed from your account'),
    onError: (error) => showToast(describeRequestError(error), 'error'),
  });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this ride?',
      message: `“${ride.name}” will be deleted from your account and stop counting towards your fitness and plan. A copy on this device or on Strava stays.`,
      confirmLabel: 'Remove ride',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ params: { rideId: ride.id } });
  }

  return (
    <Row gap="sm" testID="counted-ride">
      <Column fill>
        <MenuRow
          title={ride.name}
          detail={formatRideLoad(ride)}
          trailing={false}
          onPress={() => router.navigate(`/history/${ride.id}`)}
        />
      </Column>
      <Button
        label="Remove"
        aria-label={`Remove ${ride.name}`}
        variant="plainDanger"
        isCompact
        isBusy={removal.isPending}
        onPress={() => void confirmRemoval()}
      />
    </Row>
  );
}
