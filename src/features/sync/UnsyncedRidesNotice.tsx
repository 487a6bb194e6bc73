import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { formatCount } from '@/domain/units';
import { useRideList } from '@/services/useRideList';
import { useCurrentUserId } from '@/storage/sessionStore';
import { useRideSync } from './useRideSync';

const NOTICES = [
  {
    syncState: 'local',
    severity: 'info',
    text: 'only on this device',
    action: 'Add to my account',
  },
  { syncState: 'pending', severity: 'info', text: 'waiting to sync', action: 'Sync now' },
  { syncState: 'failed', severity: 'error', text: 'could not be synced', action: 'Try again' },
] as const;

/** Lists the rides on this device that the signed-in account could have, but does not. */
export function UnsyncedRidesNotice() {
  const userId = useCurrentUserId();
  const addition = useMutation({ mutationFn: useRideSync().addRidesToAccount });
  const rides =
    useRideList().data?.rides.filter(({ ownerUserId }) => (ownerUserId ?? userId) === userId) ?? [];

  return (
    <>
      {NOTICES.map(({ syncState, severity, text, action }) => {
        const rideIds = rides.filter((ride) => ride.syncState === syncState).map(({ id }) => id);
        return (
          rideIds.length > 0 && (
            <Notice
              key={syncState}
              severity={severity}
              title={`${formatCount(rideIds.length, 'ride')} ${text}`}
            >
              <Button label={action} isCompact onPress={() => addition.mutate(rideIds)} />
            </Notice>
          )
        );
      })}
      <RequestErrorNotice error={addition.error} />
    </>
  );
}
