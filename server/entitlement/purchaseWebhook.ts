import express, { Router, type Request } from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { DEFAULT_MAX_BODY_BYTES } from '@/domain/contract/endpoint';
import { getTimestamp, type ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { validateInput } from '../http/validation';
import { applyPurchaseEvent, purchaseEventSchema } from './entitlements';

/** An event dated in the future would supersede every real event until then. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

function verifyPayload(webhook: Webhook, request: Request): unknown {
  try {
    return webhook.verify(String(request.body ?? ''), request.headers as Record<string, string>);
  } catch (error) {
    const code = error instanceof WebhookVerificationError ? 'unauthenticated' : 'invalid_request';
    throw new HttpError(code, `Webhook verification failed: ${(error as Error).message}`);
  }
}

export function createPurchaseWebhookRouter(context: ServerContext): Router {
  const webhook = new Webhook(context.settings.billing.webhookSecret);
  const parseBytes = express.raw({ type: () => true, limit: DEFAULT_MAX_BODY_BYTES });

  return Router().post('/entitlement/webhook', parseBytes, async (request, response) => {
    const event = validateInput(purchaseEventSchema, verifyPayload(webhook, request), 'body');
    if (event.occurredAt > getTimestamp(context, MAX_CLOCK_SKEW_MS)) {
      throw new HttpError(
        'invalid_request',
        `body.occurredAt: ${event.occurredAt} is in the future`,
      );
    }
    await applyPurchaseEvent(context, event);
    response.json(null);
  });
}
