import { and, eq } from 'drizzle-orm';
import type { ProviderId } from '@/domain/contract/auth';
import type { ServerContext } from '../context';
import { connections } from '../db/schema/connections';
import { runInTransaction } from '../db/transaction';
import { enqueueJob, type JobDefinition } from '../jobs/jobQueue';
import { ProviderError } from '../providers/providerRequest';
import { decryptJson } from '../secrets';
import { matchConnection } from './connections';

/** It has no `userId`, because it has to outlive a deleted account. */
interface Revocation {
  provider: ProviderId;
  athleteId: string;
  encryptedTokens: string;
}

export const revokeTokensJob: JobDefinition<Revocation> = {
  name: 'revoke-tokens',
  async run({ db, settings, oauthProviders }, { provider, athleteId, encryptedTokens }) {
    // Providers revoke an athlete's whole authorization, which would end a newer connection too.
    const connectionCount = await db.$count(
      connections,
      and(eq(connections.provider, provider), eq(connections.athleteId, athleteId)),
    );
    if (connectionCount > 0) return;
    try {
      await oauthProviders
        .find(({ id }) => id === provider)
        ?.revokeTokens(decryptJson(settings.tokenEncryptionKey, encryptedTokens));
    } catch (error) {
      const isAlreadyRevoked =
        error instanceof ProviderError && ['unauthorized', 'disconnected'].includes(error.kind);
      if (!isAlreadyRevoked) throw error;
    }
  },
};

/** Erases the tokens of one provider, or of all, now. A job revokes them at the provider. */
export function removeConnections(
  context: ServerContext,
  userId: string,
  providerId?: ProviderId,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const removedConnections = await transaction.db
      .delete(connections)
      .where(providerId ? matchConnection(userId, providerId) : eq(connections.userId, userId))
      .returning();
    for (const { provider, athleteId, encryptedTokens } of removedConnections) {
      await enqueueJob(transaction, revokeTokensJob, { provider, athleteId, encryptedTokens });
    }
  });
}
