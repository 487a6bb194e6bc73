import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { IconButton } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { useToday } from '@/services/useToday';
import { DeleteRideSheet } from '../DeleteRideSheet';
import type { HistoryRide } from '../list/historyItems';
import { formatRideStart } from '../rideText';
import { StorageErrorView } from '../StorageErrorView';
import { RideDetails } from './RideDetails';
import { useHistoryRide } from './useHistoryRide';

export function RideDetailScreen() {
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const today = useToday();
  const { ride: foundRide, isSettled, deviceQuery, accountQuery } = useHistoryRide(rideId);
  const [rideToDelete, setRideToDelete] = useState<HistoryRide | null>(null);
  // A deleted ride stays on screen while the screen slides away.
  const [deletedRide, setDeletedRide] = useState<HistoryRide>();
  const ride = foundRide ?? deletedRide;

  function renderContent() {
    if (ride) return <RideDetails key={rideId} listedRide={ride} />;
    if (deviceQuery.isError)
      return <StorageErrorView title="Could not load this ride" onRetry={deviceQuery.refetch} />;
    if (!isSettled) return <QueryStatus query={accountQuery} subject="this ride" />;
    return (
      <StatusView
        icon={SearchX}
        title="This ride is not here"
        message="It was deleted on this device, or belongs to an account that is not connected."
      />
    );
  }

  return (
    <Screen
      title={ride?.workoutName ?? 'Ride'}
      subtitle={ride && formatRideStart(ride, today)}
      backHref="/history"
      maxWidth="wide"
      actions={
        ride && (
          <IconButton label="Delete ride" icon={Trash} onPress={() => setRideToDelete(ride)} />
        )
      }
    >
      {renderContent()}
      {rideToDelete && (
        <DeleteRideSheet
          ride={rideToDelete}
          onClose={() => setRideToDelete(null)}
          onDeleted={() => {
            setDeletedRide(rideToDelete);
            navigateBack('/history');
          }}
        />
      )}
    </Screen>
  );
}
