import { hasErrorCode } from '@/api/requestError';
import { rideEndpoints } from '@/domain/contract/rides';
import { useRideEntry } from '@/services/rideQueries';
import { useEndpointQuery } from '@/services/useEndpoint';
import { useCurrentUserId } from '@/storage/sessionStore';
import { convertAccountRide, type HistoryRide } from '../list/historyItems';
import { useHistoryRides } from '../useHistoryRides';

/** Samples are large, so they are dropped from the cache when the screen closes. */
export const SAMPLE_QUERY = { gcTime: 0, structuralSharing: false, meta: { isPersisted: false } };

export function useAccountRide(rideId: string, { enabled }: { enabled: boolean }) {
  return useEndpointQuery(
    rideEndpoints.getRide,
    { params: { rideId } },
    { enabled, ...SAMPLE_QUERY },
  );
}

/** Looks for a ride in the loaded pages of History, then on this device, then in the account. */
export function useHistoryRide(rideId: string) {
  const userId = useCurrentUserId();
  const listedRide = useHistoryRides().rides.find(({ id }) => id === rideId);
  const deviceQuery = useRideEntry(rideId, { enabled: !listedRide });
  const entry = deviceQuery.data;
  const needsAccount = !listedRide && (entry === null || entry?.kind === 'corrupt');
  const accountQuery = useAccountRide(rideId, { enabled: needsAccount });

  function selectRide(): HistoryRide | undefined {
    if (listedRide) return listedRide;
    if (entry?.kind === 'saved') return entry.overview;
    if (needsAccount && accountQuery.data)
      return convertAccountRide(accountQuery.data.ride, userId);
  }

  const isAbsentFromAccount =
    !needsAccount ||
    userId === null ||
    hasErrorCode(accountQuery.error, 'not_found', 'invalid_request');
  return {
    ride: selectRide(),
    /** True once every source has answered, so that an undefined `ride` does not exist. */
    isSettled: deviceQuery.isSuccess && isAbsentFromAccount,
    deviceQuery,
    accountQuery,
  };
}
