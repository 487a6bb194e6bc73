import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { accountEndpoints, type Account } from '@/domain/contract/account';
import type { Entitlement } from '@/domain/contract/entitlement';
import { getCurrentUserId, useSessionStore } from '@/storage/sessionStore';
import { createHttpClient, type CallEndpoint } from './httpClient';
import { hasErrorCode, type RequestError } from './requestError';

export interface Api {
  callEndpoint: CallEndpoint;
  /** The key of each server query starts with the user id, so no account sees another's data. */
  queryClient: QueryClient;
}

export const getEntitlementQueryKey = (userId: string | null) => [userId, 'entitlement'];

/** Changes a cached response now, and marks it stale. */
function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  changes: Partial<Data>,
) {
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && { ...data, ...changes });
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Records what a 401 or 403 says about the account, so that each screen offers the remedy. */
function applyAccessError(queryClient: QueryClient, { code }: RequestError) {
  const userId = getCurrentUserId();
  if (userId === null) return;
  if (code === 'unauthenticated') {
    useSessionStore.setState({ session: null, expiredUserId: userId });
  } else if (code === 'reconnect_required') {
    const queryKey = [userId, accountEndpoints.getAccount.path];
    patchQueryData<Account>(queryClient, queryKey, { rideServiceStatus: 'revoked' });
  } else if (code === 'subscription_required') {
    patchQueryData<Entitlement>(queryClient, getEntitlementQueryKey(userId), { active: false });
  }
}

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
    onErrorResponse: (error) => applyAccessError(queryClient, error),
  });

  return { callEndpoint, queryClient };
}
