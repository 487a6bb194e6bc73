import { QueryClient } from '@tanstack/react-query';
import type { Entitlement } from '@/domain/contract/entitlement';
import { getCurrentUserId, useSessionStore } from '@/storage/sessionStore';
import { createHttpClient, type CallEndpoint } from './httpClient';
import { hasErrorCode } from './requestError';

export interface Api {
  callEndpoint: CallEndpoint;
  /** The key of each server query starts with the user id, so no account sees another's data. */
  queryClient: QueryClient;
}

export const getEntitlementQueryKey = (userId: string | null) => [userId, 'entitlement'];

export function createApi(baseUrl: string, fetchResponse: typeof fetch = fetch): Api {
  const queryClient = new QueryClient({
    defaultOptions: {
      // `always` makes an offline request fail, so that a screen can say so, instead of pausing it.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 30_000,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'unavailable'),
      },
      mutations: { networkMode: 'always' },
    },
  });

  useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession && previousSession.userId !== session?.userId) {
      queryClient.removeQueries({ queryKey: [previousSession.userId] });
    }
  });

  const callEndpoint = createHttpClient({
    baseUrl,
    fetch: fetchResponse,
    getSessionToken: () => useSessionStore.getState().session?.token,
    onUnauthenticated: () => {
      const expiredUserId = getCurrentUserId();
      if (expiredUserId) useSessionStore.setState({ session: null, expiredUserId });
    },
    onSubscriptionRequired: () => {
      const queryKey = getEntitlementQueryKey(getCurrentUserId());
      queryClient.setQueryData<Entitlement>(
        queryKey,
        (entitlement) => entitlement && { ...entitlement, active: false },
      );
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    },
  });

  return { callEndpoint, queryClient };
}
