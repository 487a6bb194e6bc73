import LogOut from 'lucide-react-native/icons/log-out';
import Unplug from 'lucide-react-native/icons/unplug';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { ManageSubscriptionRow } from '@/features/subscription/ManageSubscriptionRow';
import { SubscriptionRow } from '@/features/subscription/SubscriptionRow';
import { UnsyncedRidesNotice } from '@/features/sync/UnsyncedRidesNotice';
import { useSessionStore } from '@/storage/sessionStore';
import { ConnectButton } from './ConnectButton';
import { useAccount } from './useAccount';
import { useAccountActions } from './useAccountActions';

const CONNECTION_PROBLEMS = {
  revoked: {
    title: 'Strava access was removed',
    message: 'Connect again to upload rides and use the coach.',
  },
  upload_not_permitted: {
    title: 'Uploads are not allowed',
    message: 'Connect again and leave the upload permission ticked.',
  },
};

export function AccountCard() {
  const { session, expiredUserId } = useSessionStore();
  return (
    <Card title="Account">
      {session ? (
        <ConnectedAccount userId={session.userId} athleteName={session.athleteName} />
      ) : (
        <>
          <MenuRow
            icon={UserRound}
            title={expiredUserId ? 'You have been signed out' : 'Not connected'}
            detail="Connect to upload rides, see them on every device and use the coach."
          />
          <ConnectButton />
        </>
      )}
    </Card>
  );
}

function ConnectedAccount({ userId, athleteName }: { userId: string; athleteName: string }) {
  const status = useAccount().data?.rideServiceStatus ?? 'connected';
  const action = useAccountActions(userId);
  return (
    <>
      <MenuRow
        icon={UserRound}
        title={athleteName || 'Your account'}
        detail={status === 'revoked' ? 'Signed in' : 'Connected with Strava'}
      />
      {status !== 'connected' && (
        <Notice severity="warning" {...CONNECTION_PROBLEMS[status]}>
          <ConnectButton isCompact />
        </Notice>
      )}
      <UnsyncedRidesNotice />
      <SubscriptionRow />
      <ManageSubscriptionRow />
      <MenuRow
        icon={LogOut}
        title="Sign out"
        disabled={action.isPending}
        onPress={() => action.mutate('signOut')}
      />
      <MenuRow
        icon={Unplug}
        title="Disconnect Strava"
        disabled={action.isPending}
        onPress={() => action.mutate('disconnect')}
      />
      <RequestErrorNotice error={action.error} />
      <Button
        label="Delete account data"
        variant="danger"
        disabled={action.isPending}
        onPress={() => action.mutate('deleteData')}
      />
    </>
  );
}
