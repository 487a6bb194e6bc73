import { useAccountRides } from '@/features/sync/useAccountRides';
import { useRideList } from '@/services/useRideList';
import { useCurrentUserId } from '@/storage/sessionStore';
import { mergeAccountRides } from './list/historyItems';

/** The rides of this device and of the signed-in account, newest first. */
export function useHistoryRides() {
  const userId = useCurrentUserId();
  const deviceQuery = useRideList();
  const accountQuery = useAccountRides();
  const rides = deviceQuery.data
    ? mergeAccountRides(deviceQuery.data, accountQuery.data ?? [], userId)
    : [];
  return { rides, deviceQuery, accountQuery };
}
