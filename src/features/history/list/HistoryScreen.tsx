import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { LoadingView, StatusView } from '@/components/ui/StatusView';
import { InterruptedRideBanner } from '@/features/player/controller/InterruptedRideBanner';
import { useIsSubscriber } from '@/features/subscription/useEntitlement';
import { StorageErrorView } from '../StorageErrorView';
import { useHistoryRides } from '../useHistoryRides';
import { CorruptRidesNotice } from './CorruptRidesNotice';
import { useListComponent } from './useListComponent';

export function HistoryScreen() {
  const { rides, corruptRideIds, hasOlderRides, loadOlderRides, deviceQuery, accountQuery } =
    useHistoryRides();
  const isSubscriber = useIsSubscriber();
  const { List } = useListComponent();

  const notices = (
    <Column gap="sm">
      <InterruptedRideBanner />
      <CorruptRidesNotice rideIds={corruptRideIds} />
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
    if (!List || deviceQuery.isPending || accountQuery.isLoading)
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

  const hasRides = rides.length > 0;
  return (
    <Screen
      title="History"
      maxWidth="wide"
      isScrollable={!hasRides}
      actions={
        isSubscriber && (
          <IconButton
            label="Add an outdoor ride"
            icon={Plus}
            onPress={() => router.push('/coach/add-ride')}
          />
        )
      }
    >
      {hasRides && List ? (
        <List
          rides={rides}
          hasOlderRides={hasOlderRides}
          onEndReached={loadOlderRides}
          notices={notices}
        />
      ) : (
        <>
          {notices}
          {renderStatus()}
        </>
      )}
    </Screen>
  );
}
