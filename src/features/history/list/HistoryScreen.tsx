import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { LoadingView, StatusView } from '@/components/ui/StatusView';
import { StorageErrorView } from '../StorageErrorView';
import { useHistoryRides } from '../useHistoryRides';
import { CorruptRidesNotice } from './CorruptRidesNotice';
import { HistoryList } from './HistoryList';

export function HistoryScreen() {
  const { rides, deviceQuery, accountQuery } = useHistoryRides();

  const notices = (
    <Column gap="sm">
      <CorruptRidesNotice rideIds={deviceQuery.data?.corruptRideIds ?? []} />
      {accountQuery.isError && (
        <Notice
          severity="warning"
          icon={CloudOff}
          message="Your account cannot be reached, so rides from your other devices may be missing."
        >
          <Button
            label="Try again"
            isCompact
            isBusy={accountQuery.isFetching}
            onPress={() => void accountQuery.refetch()}
          />
        </Notice>
      )}
    </Column>
  );

  function renderStatus() {
    if (deviceQuery.isError)
      return <StorageErrorView title="Could not load your rides" onRetry={deviceQuery.refetch} />;
    if (deviceQuery.isPending || accountQuery.isLoading)
      return <LoadingView label="Loading your rides…" />;
    return (
      <StatusView
        icon={Bike}
        title="No rides yet"
        message="Every ride that you save appears here, week by week."
      >
        <Button label="Choose a workout" variant="accent" onPress={() => router.navigate('/')} />
      </StatusView>
    );
  }

  return rides.length > 0 ? (
    <Screen title="History" isScrollable={false}>
      <HistoryList rides={rides} notices={notices} />
    </Screen>
  ) : (
    <Screen title="History">
      {notices}
      {renderStatus()}
    </Screen>
  );
}
