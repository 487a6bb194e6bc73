// The authorization code flow, shared by all providers. None of them supports PKCE, so their codes
// stay on the server, and the app receives a code of ours that is bound to its verifier.
import { and, eq, gt, lt } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import {
  NATIVE_RETURN_URL,
  WEB_RETURN_PATH,
  type AuthorizationProof,
  type AuthorizationRequest,
  type AuthorizationResult,
} from '@/domain/contract/auth';
import { getTimestamp, type ServerContext } from '../context';
import { authorizationCodes, authorizationStates } from '../db/schema/connections';
import { HttpError } from '../http/httpError';
import { validateInput } from '../http/validation';
import type { OAuthProvider, ProviderGrant } from '../providers/oauthProvider';
import { ProviderError } from '../providers/providerRequest';
import { decryptJson, encryptJson, generateToken, hashToken } from '../secrets';

const STATE_LIFETIME_MS = 15 * 60_000;
const CODE_LIFETIME_MS = 2 * 60_000;
/** An expired state is kept this long because it identifies the app to return to. */
const EXPIRED_STATE_RETENTION_MS = 24 * 3_600_000;

const redirectQuerySchema = z.object({
  state: z.string(),
  code: z.string().optional(),
  scope: z.string().optional(),
  error: z.string().optional(),
});

function getRedirectPath(provider: OAuthProvider): string {
  return `/oauth/${provider.id}/redirect`;
}

function getRedirectUri({ settings }: ServerContext, provider: OAuthProvider): string {
  return `${settings.publicUrl}/api${getRedirectPath(provider)}`;
}

export async function beginAuthorization(
  context: ServerContext,
  provider: OAuthProvider,
  { client, codeChallenge }: AuthorizationRequest,
): Promise<{ authorizationUrl: string }> {
  const state = generateToken();
  await context.db.insert(authorizationStates).values({
    stateHash: hashToken(state),
    provider: provider.id,
    client,
    codeChallenge,
    expiresAt: getTimestamp(context, STATE_LIFETIME_MS),
  });
  const redirectUri = getRedirectUri(context, provider);
  return { authorizationUrl: provider.buildAuthorizationUrl({ state, redirectUri, client }) };
}

async function exchangeProviderCode(
  context: ServerContext,
  provider: OAuthProvider,
  query: z.infer<typeof redirectQuerySchema>,
  codeChallenge: string,
): Promise<AuthorizationResult> {
  if (!query.code) {
    const error = query.error === 'access_denied' ? 'access_denied' : 'provider_unavailable';
    return { provider: provider.id, error };
  }
  try {
    const redirectUri = getRedirectUri(context, provider);
    const grant = await provider.exchangeCode({
      code: query.code,
      redirectUri,
      scope: query.scope,
    });
    const code = generateToken();
    await context.db.insert(authorizationCodes).values({
      codeHash: hashToken(code),
      provider: provider.id,
      codeChallenge,
      encryptedGrant: encryptJson(context.settings.tokenEncryptionKey, grant),
      expiresAt: getTimestamp(context, CODE_LIFETIME_MS),
    });
    return { provider: provider.id, code };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    context.logger.warn({ err: error, provider: provider.id }, 'Code exchange failed');
    return { provider: provider.id, error: 'provider_unavailable' };
  }
}

/** Serves the redirect URI of each provider: `/api/oauth/<id>/redirect`. */
export function createRedirectRouter(context: ServerContext): Router {
  const router = Router();
  for (const provider of context.oauthProviders) {
    router.get(getRedirectPath(provider), async (request, response) => {
      const query = validateInput(redirectQuerySchema, request.query, 'query');
      const [state] = await context.db
        .delete(authorizationStates)
        .where(
          and(
            eq(authorizationStates.stateHash, hashToken(query.state)),
            eq(authorizationStates.provider, provider.id),
          ),
        )
        .returning();
      const result: AuthorizationResult =
        state && state.expiresAt > getTimestamp(context)
          ? await exchangeProviderCode(context, provider, query, state.codeChallenge)
          : { provider: provider.id, error: 'expired' };
      const returnUrl =
        state?.client === 'native'
          ? NATIVE_RETURN_URL
          : context.settings.webAppUrl + WEB_RETURN_PATH;
      response.redirect(`${returnUrl}?${new URLSearchParams(result).toString()}`);
    });
  }
  return router;
}

/** Returns the grant once, and only to the app that began the authorization. */
export async function redeemAuthorization(
  context: ServerContext,
  provider: OAuthProvider,
  { code, codeVerifier }: AuthorizationProof,
): Promise<ProviderGrant> {
  const [row] = await context.db
    .delete(authorizationCodes)
    .where(
      and(
        eq(authorizationCodes.codeHash, hashToken(code)),
        eq(authorizationCodes.provider, provider.id),
        eq(authorizationCodes.codeChallenge, hashToken(codeVerifier)),
        gt(authorizationCodes.expiresAt, getTimestamp(context)),
      ),
    )
    .returning();
  if (!row) throw new HttpError('refused', 'This connection attempt has expired. Connect again.');
  return decryptJson(context.settings.tokenEncryptionKey, row.encryptedGrant);
}

export async function deleteExpiredAuthorizations(context: ServerContext): Promise<void> {
  await context.db
    .delete(authorizationStates)
    .where(lt(authorizationStates.expiresAt, getTimestamp(context, -EXPIRED_STATE_RETENTION_MS)));
  await context.db
    .delete(authorizationCodes)
    .where(lt(authorizationCodes.expiresAt, getTimestamp(context)));
}
