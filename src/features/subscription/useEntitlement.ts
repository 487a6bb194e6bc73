import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getEntitlementQueryKey } from '@/api/api';
import { useServices } from '@/services/services';
import { useCurrentUserId } from '@/storage/sessionStore';

export function useEntitlement(refetchIntervalMs?: number) {
  const { billing } = useServices();
  const userId = useCurrentUserId();
  return useQuery({
    queryKey: getEntitlementQueryKey(userId),
    queryFn: billing.getEntitlement,
    enabled: userId !== null,
    subscribed: useIsFocused(),
    refetchInterval: refetchIntervalMs,
  });
}

/** True while the rider is signed in and the last known entitlement is active. */
export function useIsSubscriber(): boolean {
  return useEntitlement().data?.active === true;
}
