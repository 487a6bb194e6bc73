import { gestureViewsQuery } from '@/features/gestures/gestureViewsQuery';
import { createRideListQuery } from '@/services/rideQueries';
import { getRideRepository } from '@/services/rideStorage';
import type { Services } from '@/services/services';
import { canDatabaseExist } from '@/storage/sqlite/storageAccess';

/** Loads what History needs before its tab is opened. History itself reports any failure. */
export async function prefetchHistory(services: Services) {
  if (!(await canDatabaseExist().catch(() => false))) return;
  const { queryClient } = services.api;
  await queryClient.prefetchInfiniteQuery(createRideListQuery(getRideRepository(services)));
  await queryClient.prefetchQuery(gestureViewsQuery);
}
