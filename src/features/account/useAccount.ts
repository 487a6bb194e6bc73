import { accountEndpoints } from '@/domain/contract/account';
import { useEndpointQuery } from '@/services/useEndpoint';

export function useAccount() {
  return useEndpointQuery(accountEndpoints.getAccount, {});
}
