import {
  infiniteQueryOptions,
  type QueryClient,
  type QueryKey,
  useQuery,
} from '@tanstack/react-query';
import type { RideRepository } from '@/storage/rides/rideRepository';
import { RIDE_QUERY_KEY, useRideRepository } from './rideStorage';

const DEVICE_QUERY = { staleTime: Infinity, meta: { isPersisted: false } };

/** The pages of the rides stored on this device, kept current. */
export function createRideListQuery(repository: RideRepository) {
  return infiniteQueryOptions({
    ...DEVICE_QUERY,
    queryKey: [...RIDE_QUERY_KEY, 'list'],
    queryFn: ({ pageParam }) => repository.listRides(pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
  });
}

/** The result of `readData`, kept current. `queryKey` names the operation and its arguments. */
export function useRideQuery<Data>(
  queryKey: QueryKey,
  readData: (repository: RideRepository) => Promise<Data>,
  { enabled = true } = {},
) {
  const repository = useRideRepository();
  return useQuery({
    ...DEVICE_QUERY,
    queryKey: [...RIDE_QUERY_KEY, ...queryKey],
    queryFn: () => readData(repository),
    gcTime: 0,
    enabled,
  });
}

export function useRideEntry(rideId: string, options: { enabled: boolean }) {
  return useRideQuery(['entry', rideId], ({ findEntry }) => findEntry(rideId), options);
}

/** Resolves once the queries have the latest change, so that the next screen shows no stale ride. */
export function waitForRideQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: RIDE_QUERY_KEY, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}
