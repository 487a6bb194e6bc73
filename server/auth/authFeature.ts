import { eq, lt } from 'drizzle-orm';
import { authEndpoints } from '@/domain/contract/auth';
import { describeAccount, findOrCreateRider } from '../account/accounts';
import {
  beginAuthorization,
  deleteExpiredAuthorizations,
  redeemAuthorization,
} from '../connections/authorization';
import { saveConnection } from '../connections/connections';
import { removeConnections, revokeTokensJob } from '../connections/revocation';
import { getTimestamp } from '../context';
import { sessions } from '../db/schema/sessions';
import { runInTransaction } from '../db/transaction';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import type { JobDefinition } from '../jobs/jobQueue';
import { createSessionToken } from './sessions';
import { confirmDeauthorizationJob, createStravaWebhookRouter } from './stravaWebhook';

const deleteExpiredCredentialsJob: JobDefinition = {
  name: 'delete-expired-credentials',
  schedule: '7 * * * *',
  async run(context) {
    await context.db.delete(sessions).where(lt(sessions.expiresAt, getTimestamp(context)));
    await deleteExpiredAuthorizations(context);
  },
};

export const authFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(authEndpoints.startSignIn, (context, { body }) =>
      beginAuthorization(context, context.rideService, body),
    ),

    implementEndpoint(authEndpoints.completeSignIn, (context, { body }) =>
      runInTransaction(context, async (transaction) => {
        const grant = await redeemAuthorization(transaction, context.rideService, body);
        const rider = await findOrCreateRider(transaction, grant.athleteId, body);
        await saveConnection(transaction, rider.id, context.rideService.id, grant);
        return {
          sessionToken: await createSessionToken(transaction, rider.id),
          athleteName: grant.athleteName,
          account: await describeAccount(transaction, rider),
          profile: rider,
        };
      }),
    ),

    implementEndpoint(authEndpoints.signOut, async ({ db }, { tokenHash }) => {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    }),

    implementEndpoint(authEndpoints.disconnect, (context, { rider }) =>
      runInTransaction(context, async (transaction) => {
        await removeConnections(transaction, rider.id, context.rideService.id);
        await transaction.db.delete(sessions).where(eq(sessions.userId, rider.id));
      }),
    ),
  ],
  createRouter: createStravaWebhookRouter,
  jobs: [revokeTokensJob, confirmDeauthorizationJob, deleteExpiredCredentialsJob],
};
