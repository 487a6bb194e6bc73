import { and, eq } from 'drizzle-orm';
import express, { Router } from 'express';
import { z } from 'zod';
import { DEFAULT_MAX_BODY_BYTES } from '@/domain/contract/endpoint';
import { findConnection, refreshConnection } from '../connections/connections';
import type { ServerContext } from '../context';
import { connections } from '../db/schema/connections';
import { HttpError } from '../http/httpError';
import { validateInput } from '../http/validation';
import { enqueueJob, type JobDefinition } from '../jobs/jobQueue';
import { parseProviderJson } from '../providers/providerRequest';
import { stravaIdSchema } from '../providers/strava/stravaSchemas';
import { hashToken } from '../secrets';

const WEBHOOK_PATH = '/auth/ride-service/webhook';

/** Bounds the token requests that forged events can cause to one per rider in this time. */
const CONFIRMATION_DELAY_SEC = 30;

const validationQuerySchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

const deauthorizationEventSchema = z.object({
  object_type: z.literal('athlete'),
  owner_id: stravaIdSchema,
  updates: z.object({ authorized: z.literal('false') }),
});

/** Strava does not sign events, so only a refused token refresh erases the connection. */
export const confirmDeauthorizationJob: JobDefinition<{ userId: string }> = {
  name: 'confirm-deauthorization',
  async run(context, { userId }) {
    const connection = await findConnection(context, userId, context.rideService.id);
    if (connection) await refreshConnection(context, context.rideService, connection);
  },
};

async function handleEvent(context: ServerContext, event: unknown): Promise<void> {
  const athleteId = deauthorizationEventSchema.safeParse(event).data?.owner_id;
  if (!athleteId) return;
  const [connection] = await context.db
    .select({ userId: connections.userId })
    .from(connections)
    .where(and(eq(connections.provider, 'strava'), eq(connections.athleteId, athleteId)));
  if (!connection) return;
  await enqueueJob(context, confirmDeauthorizationJob, connection, CONFIRMATION_DELAY_SEC);
}

export function createStravaWebhookRouter(context: ServerContext): Router {
  const router = Router();
  const { webhookVerifyToken } = context.settings.strava;
  if (!webhookVerifyToken) return router;

  router.get(WEBHOOK_PATH, (request, response) => {
    const query = validateInput(validationQuerySchema, request.query, 'query');
    if (hashToken(query['hub.verify_token']) !== hashToken(webhookVerifyToken)) {
      throw new HttpError('unauthenticated', 'hub.verify_token does not match.');
    }
    response.json({ 'hub.challenge': query['hub.challenge'] });
  });

  const parseText = express.text({ type: 'application/json', limit: DEFAULT_MAX_BODY_BYTES });
  return router.post(WEBHOOK_PATH, parseText, async (request, response) => {
    await handleEvent(context, parseProviderJson(String(request.body)));
    response.json(null);
  });
}
