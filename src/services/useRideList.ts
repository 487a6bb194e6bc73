import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RideRepository } from '@/storage/rides/rideRepository';
import { useRideRepository } from './rideStorage';

export function createRideListQuery(repository: RideRepository) {
  return queryOptions({
    queryKey: ['device', 'rides'],
    queryFn: repository.listRides,
    staleTime: 0,
    structuralSharing: false,
    meta: { isPersisted: false },
  });
}

/** The rides stored on this device, kept current. */
export function useRideList() {
  const repository = useRideRepository();
  const query = useQuery(createRideListQuery(repository));
  const { refetch } = query;
  useEffect(() => repository.subscribeToChanges(() => void refetch()), [repository, refetch]);
  return query;
}
