import { describeRequestError } from '@/api/requestError';
import { authorizationResultSchema, type AuthorizationResult } from '@/domain/contract/auth';
import { EXPORT_PROVIDER_NAMES, exportEndpoints } from '@/domain/contract/exports';
import type { Services } from '@/services/services';
import { takePendingAuthorization } from './browserAuthorization';
import { signIn } from './session';

const FAILURE_MESSAGES = {
  access_denied: 'You did not give Crankwise access, so nothing was connected.',
  expired: 'That attempt to connect has expired. Please start again.',
  provider_unavailable: 'The other service did not answer. Try again in a few minutes.',
};

interface AuthorizationOutcome {
  /** The screen on which the rider started. */
  returnPath: string;
  /** Set for an export provider, since its sheet has closed during a redirect. */
  confirmation?: string;
  failureMessage?: string;
}

async function redeemResult(
  { api }: Services,
  result: AuthorizationResult | undefined,
): Promise<AuthorizationOutcome> {
  const pending = await takePendingAuthorization();
  const returnPath = pending?.returnPath ?? '/settings';
  if (!pending || !result) return { returnPath, failureMessage: FAILURE_MESSAGES.expired };
  if ('error' in result) return { returnPath, failureMessage: FAILURE_MESSAGES[result.error] };

  const proof = { code: result.code, codeVerifier: pending.codeVerifier };
  try {
    if (result.provider === 'strava') {
      await signIn(api, proof);
    } else {
      const params = { providerId: result.provider };
      await api.callEndpoint(exportEndpoints.completeExportConnection, { params, body: proof });
    }
    void api.queryClient.invalidateQueries();
    return result.provider === 'strava'
      ? { returnPath }
      : {
          returnPath,
          confirmation: `${EXPORT_PROVIDER_NAMES[result.provider]} is connected. You can now export workouts to it.`,
        };
  } catch (error) {
    return { returnPath, failureMessage: describeRequestError(error) };
  }
}

let lastCompletion: { resultKey: string; outcome: Promise<AuthorizationOutcome> } | undefined;

/**
 * Handles the query of the return address. On Android it arrives twice, as the browser's result
 * and as a deep link, in either order; both calls share one exchange of the single-use code.
 */
export function completeAuthorization(
  services: Services,
  query: unknown,
): Promise<AuthorizationOutcome> {
  const result = authorizationResultSchema.safeParse(query).data;
  const resultKey = JSON.stringify(result ?? null);
  if (lastCompletion?.resultKey !== resultKey)
    lastCompletion = { resultKey, outcome: redeemResult(services, result) };
  return lastCompletion.outcome;
}
