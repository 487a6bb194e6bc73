import { planEndpoints } from '@/domain/contract/plan';
import type { PlanItem } from '@/domain/plan/planItem';
import { useEndpointQuery } from '@/services/useEndpoint';

/** Reads the moves and swaps of `item`. They are not cached, because any change can outdate them. */
export function useItemOptions(item: PlanItem | undefined, isEnabled: boolean) {
  return useEndpointQuery(
    planEndpoints.getPlanItemOptions,
    { params: { itemId: item?.id ?? '' } },
    { enabled: isEnabled && item !== undefined, gcTime: 0, meta: { isPersisted: false } },
  );
}
