import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { rideEndpoints } from '@/domain/contract/rides';
import { useServices } from '@/services/services';
import { useCurrentUserId } from '@/storage/sessionStore';
import { useRideSync } from './useRideSync';

/** The pages of the signed-in account's rides, from every device, newest first. */
export function useAccountRides() {
  const { api } = useServices();
  const rideSync = useRideSync();
  const userId = useCurrentUserId();
  return useInfiniteQuery({
    queryKey: [userId, 'rides'],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await api.callEndpoint(rideEndpoints.listRides, { query: { cursor } }, signal);
      rideSync.trackUploads(userId!, page.rides);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: userId !== null,
    subscribed: useIsFocused(),
    meta: { isPersisted: false },
  });
}
