import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { rideEndpoints } from '@/domain/contract/rides';
import { useServices } from '@/services/services';
import { useCurrentUserId } from '@/storage/sessionStore';

/** The pages of the signed-in account's rides, from every device, newest first. */
export function useAccountRides() {
  const { api } = useServices();
  const userId = useCurrentUserId();
  return useInfiniteQuery({
    queryKey: [userId, 'rides'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.callEndpoint(rideEndpoints.listRides, { query: { cursor } }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: userId !== null,
    subscribed: useIsFocused(),
    meta: { isPersisted: false },
  });
}
