import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { chatEndpoints, type ChatExchange } from '@/domain/contract/chat';
import { useServices } from '@/services/services';
import { useCurrentUserId } from '@/storage/sessionStore';

/** The stored conversation. Page 0 is the newest. */
export function useChatHistory() {
  const { api } = useServices();
  const options = infiniteQueryOptions({
    queryKey: [useCurrentUserId(), chatEndpoints.listExchanges.path],
    queryFn: ({ pageParam, signal }) =>
      api.callEndpoint(chatEndpoints.listExchanges, { query: pageParam }, signal),
    initialPageParam: {},
    getNextPageParam: ({ exchanges, hasEarlier }) =>
      hasEarlier ? { beforeSequence: exchanges[0]?.sequence } : undefined,
  });
  const query = useInfiniteQuery({ ...options, subscribed: useIsFocused() });

  async function appendExchange(exchange: ChatExchange) {
    // A read that started before the exchange was stored would remove it again.
    await api.queryClient.cancelQueries({ queryKey: options.queryKey });
    api.queryClient.setQueryData(options.queryKey, (data) => {
      const [newestPage, ...olderPages] = data?.pages ?? [];
      if (!data || !newestPage || newestPage.exchanges.some(({ id }) => id === exchange.id))
        return data;
      return {
        ...data,
        pages: [{ ...newestPage, exchanges: [...newestPage.exchanges, exchange] }, ...olderPages],
      };
    });
  }

  const exchanges = [...(query.data?.pages ?? [])].reverse().flatMap((page) => page.exchanges);
  return { query, exchanges, appendExchange };
}
