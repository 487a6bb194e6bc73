import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ConnectButton } from '@/features/account/ConnectButton';
import { useSessionStore } from '@/storage/sessionStore';

export function ConnectCard({ isRevoked }: { isRevoked: boolean }) {
  const hasExpired = useSessionStore(({ expiredUserId }) => expiredUserId !== null);
  return (
    <Card>
      <Text variant="cardTitle" headingLevel={2}>
        Connect ride-tracking account
      </Text>
      {isRevoked || hasExpired ? (
        <Notice
          severity="warning"
          title={isRevoked ? 'Strava access was removed' : 'You have been signed out'}
          message="Connect again to continue. Your rides, plan and subscription are kept."
        />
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
