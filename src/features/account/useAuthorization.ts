import { useMutation } from '@tanstack/react-query';
import { parse as parseUrl } from 'expo-linking';
import { useRoutePath } from 'expo-router';
import { describeRequestError } from '@/api/requestError';
import { showExplanation } from '@/components/ui/dialog';
import { authEndpoints } from '@/domain/contract/auth';
import { useServices } from '@/services/services';
import { openConsentPage, type RequestAuthorizationUrl } from './browserAuthorization';
import { completeAuthorization } from './completeAuthorization';

export function showAuthorizationFailure(message: string) {
  showExplanation({ title: 'Not connected', message });
}

/** A mutation that takes the rider through a provider's consent page and back to this screen. */
export function useAuthorization(requestAuthorizationUrl: RequestAuthorizationUrl) {
  const services = useServices();
  const returnPath = useRoutePath() ?? '/';
  return useMutation({
    mutationFn: async () => {
      const redirectUrl = await openConsentPage(requestAuthorizationUrl, returnPath);
      if (redirectUrl === null) return;
      const { failureMessage } = await completeAuthorization(
        services,
        parseUrl(redirectUrl).queryParams,
      );
      if (failureMessage) showAuthorizationFailure(failureMessage);
    },
    onError: (error) => showAuthorizationFailure(describeRequestError(error)),
  });
}

export function useStravaAuthorization() {
  const { api } = useServices();
  return useAuthorization((body) => api.callEndpoint(authEndpoints.startSignIn, { body }));
}
