import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { SubscriptionPlan } from '@/domain/contract/entitlement';
import type { PurchaseOutcome } from '@/services/billing';
import { useServices } from '@/services/services';
import { useCurrentUserId } from '@/storage/sessionStore';
import { useEntitlement } from './useEntitlement';

const ENTITLEMENT_POLL_INTERVAL_MS = 3000;

export type PaywallOutcome = PurchaseOutcome | 'nothing_to_restore';

export function usePurchase() {
  const { api, billing } = useServices();
  const offers = useQuery({
    queryKey: [useCurrentUserId(), 'offers'],
    queryFn: billing.getOffers,
    meta: { isPersisted: false },
  });

  const transaction = useMutation({
    mutationFn: async (request: SubscriptionPlan | 'restore'): Promise<PaywallOutcome> => {
      if (request !== 'restore') return billing.purchase(request);
      return (await billing.restore()).active ? 'purchased' : 'nothing_to_restore';
    },
    onSuccess: () => api.queryClient.invalidateQueries(),
  });

  // A web checkout returns by loading the app again, with these parameters in the address.
  const { checkout, cancelled } = useLocalSearchParams();
  const checkoutOutcome: PaywallOutcome = cancelled ? 'cancelled' : 'pending';
  const outcome = transaction.isIdle && checkout === 'ended' ? checkoutOutcome : transaction.data;
  const { data: entitlement } = useEntitlement(
    outcome === 'pending' || outcome === 'purchased' ? ENTITLEMENT_POLL_INTERVAL_MS : undefined,
  );

  const hasLapsed = entitlement?.active === false && entitlement.plan !== null;
  return { offers, transaction, outcome, hasLapsed };
}
