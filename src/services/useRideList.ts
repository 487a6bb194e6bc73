import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRideRepository } from './rideStorage';

/** The rides stored on this device, kept current. */
export function useRideList() {
  const repository = useRideRepository();
  const query = useQuery({
    queryKey: ['device', 'rides'],
    queryFn: repository.listRides,
    staleTime: 0,
    structuralSharing: false,
    meta: { isPersisted: false },
  });
  const { refetch } = query;
  useEffect(() => repository.subscribeToChanges(() => void refetch()), [repository, refetch]);
  return query;
}
