import { planEndpoints } from '@/domain/contract/plan';
import { useEndpointQuery } from '@/services/useEndpoint';
import { useToday } from '@/services/useToday';

/**
 * Reads this week's plan, and caches next week's preview. While the server is unreachable, `today`
 * follows the device, and the preview replaces the plan once its week has begun.
 */
export function useCurrentWeek() {
  const deviceDate = useToday();
  const currentQuery = useEndpointQuery(planEndpoints.getPlan, { query: {} });
  const nextWeekStartDate = currentQuery.data?.nextWeekStartDate ?? undefined;
  const nextQuery = useEndpointQuery(
    planEndpoints.getPlan,
    { query: { weekStartDate: nextWeekStartDate } },
    { enabled: nextWeekStartDate !== undefined },
  );
  const today = currentQuery.isSuccess ? currentQuery.data.today : deviceDate;
  const hasNextWeekBegun =
    nextQuery.data?.period === 'next' && today >= nextQuery.data.weekStartDate;
  return { query: hasNextWeekBegun ? nextQuery : currentQuery, today };
}
