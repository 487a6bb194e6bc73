import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { CallEndpoint } from '@/api/httpClient';
import { rideEndpoints, type AccountRideListItem } from '@/domain/contract/rides';
import { useServices } from '@/services/services';
import { useCurrentUserId } from '@/storage/sessionStore';

const PAGE_SIZE = 500;

async function fetchRidesFrom(
  callEndpoint: CallEndpoint,
  signal: AbortSignal,
  cursor?: string,
): Promise<AccountRideListItem[]> {
  const { rides, nextCursor } = await callEndpoint(
    rideEndpoints.listRides,
    { query: { cursor, limit: PAGE_SIZE } },
    signal,
  );
  return nextCursor === null
    ? rides
    : [...rides, ...(await fetchRidesFrom(callEndpoint, signal, nextCursor))];
}

/** All rides of the signed-in account, from every device, newest first. */
export function useAccountRides() {
  const { api } = useServices();
  const userId = useCurrentUserId();
  return useQuery({
    queryKey: [userId, 'rides'],
    queryFn: ({ signal }) => fetchRidesFrom(api.callEndpoint, signal),
    enabled: userId !== null,
    subscribed: useIsFocused(),
    meta: { isPersisted: false },
  });
}
