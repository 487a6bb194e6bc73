import { useMutation } from '@tanstack/react-query';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { isUploadUnfinished, type UploadStatus } from '@/domain/contract/upload';
import { ConnectButton } from '@/features/account/ConnectButton';
import { useAccount } from '@/features/account/useAccount';
import { useCurrentUserId } from '@/storage/sessionStore';
import { UPLOAD_BADGES } from './UploadBadge';
import { useRideSync } from './useRideSync';
import { useUploadStatus, type SyncedRide } from './useUploadStatus';

function describeUpload(
  { uploadState, externalActivityId, failure }: UploadStatus,
  needsConnection: boolean,
): string {
  if (needsConnection && isUploadUnfinished({ uploadState })) return 'Connect again to finish it.';
  return {
    none: 'Send this ride to Strava.',
    pending: 'It goes to Strava when the connection is back.',
    uploading: 'You can leave this screen.',
    uploaded: `Activity ${externalActivityId}`,
    failed: failure?.message ?? 'The ride itself is safe.',
  }[uploadState];
}

/** The state of a saved ride on Strava, with the rider's next step. */
export function UploadCard({ ride }: { ride: SyncedRide }) {
  const rideSync = useRideSync();
  const userId = useCurrentUserId();
  const rideServiceStatus = useAccount().data?.rideServiceStatus ?? 'connected';
  const status = useUploadStatus(ride);
  const upload = useMutation({ mutationFn: () => rideSync.requestUpload(ride) });

  const { uploadState, externalActivityId } = status;
  const { label, icon, tone } = UPLOAD_BADGES[uploadState];
  const isOfAnotherAccount = userId !== null && (ride.ownerUserId ?? userId) !== userId;
  const needsConnection =
    userId === null ||
    rideServiceStatus !== 'connected' ||
    status.failure?.reason === 'reconnect_required';

  function renderAction() {
    if (uploadState === 'uploaded') {
      const activityUrl = `https://www.strava.com/activities/${externalActivityId}`;
      return (
        <Button
          role="link"
          label="View on Strava"
          isCompact
          onPress={() => void Linking.openURL(activityUrl)}
        />
      );
    }
    if (isOfAnotherAccount) return null;
    if (needsConnection) return <ConnectButton variant="neutral" isCompact />;
    return (
      <Button
        label={
          { none: 'Upload', pending: 'Try now', uploading: 'Upload', failed: 'Retry' }[uploadState]
        }
        isCompact
        isBusy={upload.isPending || uploadState === 'uploading'}
        onPress={() => upload.mutate()}
      />
    );
  }

  return (
    <Card testID="upload-card" aria-live="polite">
      <Row gap="sm" justify="flex-end" wrap>
        <Row
          gap="md"
          style={[styles.status, needsConnection && uploadState === 'failed' && styles.longStatus]}
        >
          <Icon icon={icon} tone={tone} size={22} />
          <Column fill>
            <Text variant="strong">{label}</Text>
            <Text variant="detail">
              {isOfAnotherAccount
                ? 'This ride belongs to another account.'
                : describeUpload(status, needsConnection)}
            </Text>
          </Column>
        </Row>
        {renderAction()}
      </Row>
      <RequestErrorNotice error={upload.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexBasis: 150 },
  longStatus: { flexBasis: 260 },
});
