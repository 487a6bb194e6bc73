import { hash, randomUUID } from 'node:crypto';
import { createHttpClient } from '@/api/httpClient';
import type { AuthorizationRequest } from '@/domain/contract/auth';
import type { Endpoint, EndpointInput } from '@/domain/contract/endpoint';

/** Calls through the app's own HTTP client. A rejection has `status`, `code` and `message`. */
export function createCaller(serverUrl: string, sessionToken?: string) {
  return async <E extends Endpoint>(endpoint: E, input = {} as EndpointInput<E>) => {
    let status: number | undefined;
    const callEndpoint = createHttpClient({
      baseUrl: `${serverUrl}/api`,
      fetch: async (url, init) => {
        const response = await fetch(url as string, init);
        status = response.status;
        return response;
      },
      getSessionToken: () => sessionToken,
    });
    try {
      return await callEndpoint(endpoint, input);
    } catch (error) {
      throw Object.assign(error as Error, { status });
    }
  };
}

interface Consent {
  /** The test login to choose; null presses Cancel. */
  athleteId: string | null;
  untickedScopes?: string[];
}

export async function getRedirectTarget(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const body = await response.text();
  const location = response.headers.get('Location');
  if (!location)
    throw new Error(`${url} returned ${response.status} instead of a redirect: ${body}`);
  return location;
}

/** Submits a fake provider's consent page and returns the URL of its redirect to the server. */
export function submitConsent(authorizationUrl: string, { athleteId, untickedScopes }: Consent) {
  const body = new URLSearchParams(athleteId ? { athleteId } : {});
  for (const scope of new URL(authorizationUrl).searchParams.get('scope')!.split(/[ ,]/)) {
    if (!untickedScopes?.includes(scope)) body.append('scope', scope);
  }
  return getRedirectTarget(authorizationUrl, { method: 'POST', body });
}

export function createVerifier() {
  const codeVerifier = randomUUID();
  return { codeVerifier, codeChallenge: hash('sha256', codeVerifier) };
}

/** Plays the browser's part of an authorization and returns the proof that completes it. */
export async function obtainAuthorizationProof(
  startAuthorization: (body: AuthorizationRequest) => Promise<{ authorizationUrl: string }>,
  consent: Consent,
) {
  const { codeVerifier, codeChallenge } = createVerifier();
  const { authorizationUrl } = await startAuthorization({ client: 'web', codeChallenge });
  const returnUrl = await getRedirectTarget(await submitConsent(authorizationUrl, consent));
  const code = new URL(returnUrl).searchParams.get('code');
  if (!code) throw new Error(`The authorization returned to ${returnUrl} without a code`);
  return { code, codeVerifier };
}
