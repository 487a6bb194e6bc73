import type { ProviderId } from '@/domain/contract/auth';

export interface ProviderTokens {
  accessToken: string;
  refreshToken: string | null;
  /** Null if the access token does not expire. */
  expiresAtMs: number | null;
}

export interface ProviderGrant {
  athleteId: string;
  athleteName: string;
  /** The scopes that the rider granted, which can be fewer than those requested. */
  scopes: string[];
  tokens: ProviderTokens;
}

/** A provider's side of the authorization code flow. Calls reject with a `ProviderError`. */
export interface OAuthProvider {
  id: ProviderId;
  buildAuthorizationUrl: (request: {
    state: string;
    redirectUri: string;
    client: 'web' | 'native';
  }) => string;
  exchangeCode: (request: {
    code: string;
    redirectUri: string;
    /** The `scope` parameter of the redirect. */
    scope: string | undefined;
  }) => Promise<ProviderGrant>;
  /** Rejects with the kind `disconnected` if, and only if, the refresh token is no longer valid. */
  refreshTokens?: (refreshToken: string) => Promise<ProviderTokens>;
  revokeTokens: (tokens: ProviderTokens) => Promise<void>;
}
