import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ConnectButton } from '@/features/account/ConnectButton';
import { useSessionStore } from '@/storage/sessionStore';

const REVOKED_NOTICE = {
  title: 'Strava access was removed',
  message: 'Connect again to continue. Your rides, plan and subscription are kept.',
};

// The cause can be that the account was deleted on another device, so no data is promised.
const SIGNED_OUT_NOTICE = {
  title: 'You have been signed out',
  message: 'Connect again to continue. A paid subscription is kept.',
};

export function ConnectCard({ isRevoked }: { isRevoked: boolean }) {
  const hasExpired = useSessionStore(({ expiredUserId }) => expiredUserId !== null);
  return (
    <Card>
      <Text variant="cardTitle" headingLevel={2}>
        Connect ride-tracking account
      </Text>
      {isRevoked || hasExpired ? (
        <Notice severity="warning" {...(isRevoked ? REVOKED_NOTICE : SIGNED_OUT_NOTICE)} />
      ) : (
        <Text tone="secondary">
          Strava is your sign-in, so there is no password. Crankwise uploads the rides you choose
          and never reads your activities.
        </Text>
      )}
      <ConnectButton />
    </Card>
  );
}
