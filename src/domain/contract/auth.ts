import { z } from 'zod';
import { timeZoneSchema } from '../calendar';
import { profileSchema } from '../profile';
import { accountSchema } from './account';
import type { Endpoint } from './endpoint';

export const providerIdSchema = z.enum(['strava', 'intervals_icu', 'training_peaks']);
export type ProviderId = z.infer<typeof providerIdSchema>;

/** Where the server sends the browser after a provider's consent page. No other address is used. */
export const WEB_RETURN_PATH = '/auth/callback';
export const NATIVE_RETURN_URL = 'crankwise://auth/callback';

/** The query of the return address. */
export const authorizationResultSchema = z.union([
  z.object({ provider: providerIdSchema, code: z.string() }),
  z.object({
    provider: providerIdSchema,
    error: z.enum(['access_denied', 'expired', 'provider_unavailable']),
  }),
]);
export type AuthorizationResult = z.infer<typeof authorizationResultSchema>;

export const authorizationRequestSchema = z.object({
  client: z.enum(['web', 'native']),
  /** The SHA-256 digest of `codeVerifier`, in lower-case hexadecimal. */
  codeChallenge: z.string().regex(/^[0-9a-f]{64}$/),
});
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export const authorizationUrlSchema = z.object({ authorizationUrl: z.url() });

export const authorizationProofSchema = z.object({
  /** The single-use `code` of the return address. */
  code: z.string().min(1).max(128),
  codeVerifier: z.string().min(32).max(128),
});
export type AuthorizationProof = z.infer<typeof authorizationProofSchema>;

export const authEndpoints = {
  startSignIn: {
    method: 'POST',
    path: '/auth/ride-service/start',
    access: 'public',
    body: authorizationRequestSchema,
    response: authorizationUrlSchema,
  },
  /** Also reconnects: it replaces the account's Strava tokens and permissions. */
  completeSignIn: {
    method: 'POST',
    path: '/auth/ride-service/callback',
    access: 'public',
    body: authorizationProofSchema.extend({
      timeZone: timeZoneSchema,
      /** The device's values. They are stored only if this call creates the account. */
      profile: profileSchema,
    }),
    response: z.object({
      sessionToken: z.string(),
      /** From Strava. The server does not store it. */
      athleteName: z.string(),
      account: accountSchema,
      profile: profileSchema,
    }),
  },
  /** Ends this session only. */
  signOut: { method: 'POST', path: '/auth/sign-out', access: 'rider', response: z.null() },
  /** Revokes Strava access and ends the sessions of all devices. The account's data stays. */
  disconnect: { method: 'DELETE', path: '/auth/ride-service', access: 'rider', response: z.null() },
} as const satisfies Record<string, Endpoint>;
