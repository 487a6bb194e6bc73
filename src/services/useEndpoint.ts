import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/contract/endpoint';
import { useCurrentUserId } from '@/storage/sessionStore';
import { useServices } from './services';

type EndpointQueryOptions<Data> = Omit<
  UseQueryOptions<Data>,
  'queryKey' | 'queryFn' | 'enabled'
> & { enabled?: boolean };

/**
 * Reads `endpoint` for the signed-in rider while the screen is focused. The result is saved for
 * offline use unless `options.meta.isPersisted` is false.
 */
export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { enabled = true, ...options }: EndpointQueryOptions<EndpointResponse<E>> = {},
) {
  const { api } = useServices();
  const userId = useCurrentUserId();
  return useQuery({
    queryKey: [userId, endpoint.path, input],
    queryFn: ({ signal }) => api.callEndpoint(endpoint, input, signal),
    enabled: enabled && userId !== null,
    subscribed: useIsFocused(),
    ...options,
  });
}

/**
 * Calls `endpoint`. A success marks every query stale, and the mutation stays pending until the
 * queries of the focused screen have been read again.
 */
export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  options: Omit<
    UseMutationOptions<EndpointResponse<E>, Error, EndpointInput<E>>,
    'mutationFn'
  > = {},
) {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (input: EndpointInput<E>): Promise<EndpointResponse<E>> => {
      const response = await api.callEndpoint(endpoint, input);
      await api.queryClient.invalidateQueries();
      return response;
    },
    ...options,
  });
}
