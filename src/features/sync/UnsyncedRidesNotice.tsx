import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { formatCount } from '@/domain/units';
import { useRideQuery } from '@/services/rideQueries';
import { useRideRepository } from '@/services/rideStorage';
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

function SyncStateNotice({ syncState, severity, text, action }: (typeof NOTICES)[number]) {
  const repository = useRideRepository();
  const rideSync = useRideSync();
  const userId = useCurrentUserId();
  const filter = { ownerUserId: syncState === 'local' ? null : userId, syncStates: [syncState] };
  const rideCount = useRideQuery(['count', filter], ({ countRides }) => countRides(filter)).data;
  const addition = useMutation({
    mutationFn: async () => rideSync.addRidesToAccount(await repository.listRideIds(filter)),
  });
  if (!rideCount) return null;
  return (
    <>
      <Notice severity={severity} title={`${formatCount(rideCount, 'ride')} ${text}`}>
        <Button label={action} isCompact onPress={() => addition.mutate()} />
      </Notice>
      <RequestErrorNotice error={addition.error} />
    </>
  );
}

/** Lists the rides on this device that the signed-in account could have, but does not. */
export function UnsyncedRidesNotice() {
  return NOTICES.map((notice) => <SyncStateNotice key={notice.syncState} {...notice} />);
}
