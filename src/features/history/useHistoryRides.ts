import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccountRides } from '@/features/sync/useAccountRides';
import { createRideListQuery } from '@/services/rideQueries';
import { useRideRepository } from '@/services/rideStorage';
import { useCurrentUserId } from '@/storage/sessionStore';
import { dropIncompleteWeeks, mergeAccountRides } from './list/historyItems';

/** The loaded rides of this device and of the signed-in account, newest first. */
export function useHistoryRides() {
  const userId = useCurrentUserId();
  const deviceQuery = useInfiniteQuery(createRideListQuery(useRideRepository()));
  const accountQuery = useAccountRides();
  const devicePages = deviceQuery.data?.pages ?? [];
  const accountRides = accountQuery.data?.pages.flatMap(({ rides }) => rides) ?? [];

  // An unreachable account must not hide the older rides of this device.
  const incompleteQueries = [deviceQuery, accountQuery].filter(
    ({ hasNextPage, isError }) => hasNextPage && !isError,
  );
  // `isFetching` is read during render, because only then does its change cause another render.
  const idleQueries = incompleteQueries.filter(({ isFetching }) => !isFetching);
  const rides = dropIncompleteWeeks(
    deviceQuery.data ? mergeAccountRides(devicePages, accountRides, userId) : [],
    incompleteQueries.flatMap(({ data }) => data?.pages.at(-1)?.rides.at(-1)?.localDate ?? []),
  );

  return {
    rides,
    corruptRideIds: devicePages.flatMap(({ corruptRideIds }) => corruptRideIds),
    hasOlderRides: incompleteQueries.length > 0,
    loadOlderRides: () => {
      for (const query of idleQueries) void query.fetchNextPage({ cancelRefetch: false });
    },
    deviceQuery,
    accountQuery,
  };
}
