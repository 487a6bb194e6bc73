import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Ride } from '@/domain/ride/ride';
import { useCurrentUserId } from '@/storage/sessionStore';
import { useUploadStatus, type SyncedRide } from './useUploadStatus';

export const UPLOAD_BADGES = {
  none: { label: 'Not uploaded', icon: CloudUpload, tone: 'secondary' },
  pending: { label: 'Upload pending', icon: Clock, tone: 'warning' },
  uploading: { label: 'Uploading…', icon: CloudUpload, tone: 'accent' },
  uploaded: { label: 'Uploaded', icon: CircleCheck, tone: 'success' },
  failed: { label: 'Upload failed', icon: CircleAlert, tone: 'danger' },
} as const;

/** The upload status in a list row. "Not uploaded" needs an account and a ride recorded here. */
export function UploadBadge({ ride }: { ride: SyncedRide & Pick<Ride, 'source'> }) {
  const { uploadState } = useUploadStatus(ride);
  const isSignedIn = useCurrentUserId() !== null;
  if (uploadState === 'none' && (!isSignedIn || ride.source === 'imported')) return null;
  const { label, icon, tone } = UPLOAD_BADGES[uploadState];
  return (
    <Row gap="xs">
      <Icon icon={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
