import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { ProviderId } from '@/domain/contract/auth';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { connections } from '../db/schema/connections';
import { runInTransaction } from '../db/transaction';
import type { OAuthProvider, ProviderGrant, ProviderTokens } from '../providers/oauthProvider';
import { ProviderError } from '../providers/providerRequest';
import { decryptJson, encryptJson } from '../secrets';

/** An access token with less time left is refreshed before use. */
const EXPIRY_MARGIN_MS = 60_000;

type Connection = typeof connections.$inferSelect;

export function matchConnection(userId: string | SQLWrapper, providerId: ProviderId | SQLWrapper) {
  return and(eq(connections.userId, userId), eq(connections.provider, providerId));
}

function decryptTokens({ settings }: ServerContext, connection: Connection): ProviderTokens {
  try {
    return decryptJson(settings.tokenEncryptionKey, connection.encryptedTokens);
  } catch {
    // The row stays, so that restoring the key restores the connection.
    throw new ProviderError('disconnected', 'TOKEN_ENCRYPTION_KEY does not decrypt stored tokens');
  }
}

const getConnectionQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(connections)
    .where(matchConnection(sql.placeholder('userId'), sql.placeholder('providerId')))
    .prepare('find_connection'),
);

export async function findConnection(
  { db }: ServerContext,
  userId: string,
  providerId: ProviderId,
): Promise<Connection | undefined> {
  const [connection] = await getConnectionQuery(db).execute({ userId, providerId });
  return connection;
}

export async function saveConnection(
  { db, settings }: ServerContext,
  userId: string,
  providerId: ProviderId,
  { athleteId, scopes, tokens }: ProviderGrant,
): Promise<void> {
  const values = {
    athleteId,
    scopes,
    encryptedTokens: encryptJson(settings.tokenEncryptionKey, tokens),
  };
  await db
    .insert(connections)
    .values({ userId, provider: providerId, ...values })
    .onConflictDoUpdate({ target: [connections.userId, connections.provider], set: values });
}

/**
 * A transaction that stays open during a request to a provider. Only part of the pool can be in
 * one, so that a provider that stops answering does not block all other requests. Not re-entrant.
 */
export function runInProviderTransaction<T>(
  context: ServerContext,
  operation: (context: ServerContext) => Promise<T>,
): Promise<T> {
  return context.providerTransactionSemaphore.runExclusive(() =>
    runInTransaction(context, operation),
  );
}

/**
 * Replaces the tokens of `staleConnection`, unless another caller already has: the row lock lets
 * one process refresh while the others wait for its result. If the provider has revoked access, it
 * erases the connection and returns null.
 */
export function refreshConnection(
  context: ServerContext,
  provider: OAuthProvider,
  staleConnection: Connection,
): Promise<ProviderTokens | null> {
  const condition = matchConnection(staleConnection.userId, provider.id);
  return runInProviderTransaction(context, async ({ db }) => {
    const [connection] = await db.select().from(connections).where(condition).for('update');
    if (!connection) return null;
    const storedTokens = decryptTokens(context, connection);
    if (connection.encryptedTokens !== staleConnection.encryptedTokens) return storedTokens;

    const tokens = await requestNewTokens(provider, storedTokens);
    if (tokens) {
      const encryptedTokens = encryptJson(context.settings.tokenEncryptionKey, tokens);
      await db.update(connections).set({ encryptedTokens }).where(condition);
    } else {
      await db.delete(connections).where(condition);
    }
    return tokens;
  });
}

async function requestNewTokens(provider: OAuthProvider, { refreshToken }: ProviderTokens) {
  if (!provider.refreshTokens || !refreshToken) return null;
  try {
    return await provider.refreshTokens(refreshToken);
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.kind === 'disconnected') return null;
    // A 401 from a token endpoint concerns our client credentials, not the rider's access.
    throw error.kind === 'unauthorized' ? new ProviderError('unavailable', error.message) : error;
  }
}

/**
 * Calls `operation` with a valid access token, and once more with a new one if the provider refuses
 * it. Rejects with the kind `disconnected` if the rider has to connect again. `context` must not be
 * a transaction: a rollback would lose a rotated refresh token.
 */
export async function callProvider<T>(
  context: ServerContext,
  userId: string,
  provider: OAuthProvider,
  operation: (access: { accessToken: string; athleteId: string }) => Promise<T>,
): Promise<T> {
  const createDisconnectedError = () =>
    new ProviderError('disconnected', `User ${userId} has no valid ${provider.id} connection`);
  const connection = await findConnection(context, userId, provider.id);
  if (!connection) throw createDisconnectedError();

  const { athleteId } = connection;
  const { accessToken, expiresAtMs } = decryptTokens(context, connection);
  if (expiresAtMs === null || expiresAtMs - context.getEpochMs() > EXPIRY_MARGIN_MS) {
    try {
      return await operation({ accessToken, athleteId });
    } catch (error) {
      if (!(error instanceof ProviderError && error.kind === 'unauthorized')) throw error;
    }
  }
  const tokens = await refreshConnection(context, provider, connection);
  if (!tokens) throw createDisconnectedError();
  return operation({ accessToken: tokens.accessToken, athleteId });
}
