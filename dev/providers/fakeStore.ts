import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import express, { Router } from 'express';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { purchaseSourceSchema } from '@/domain/contract/entitlement';
import type { PurchaseEvent } from '@server/entitlement/entitlements';
import { validateInput } from '@server/http/validation';
import { FAKE_OFFERS, storeOrderSchema, type StoreOrder } from '../server/devApi';
import type { FakeEnvironment } from './fakeOAuth';
import { renderFormPage } from './page';

const STORE_PATH = '/dev/store';
const WEBHOOK_SECRET = `whsec_${btoa('fake-store-webhook-secret')}`;

const PERIOD_BY_PLAN = { monthly: 'month', yearly: 'year' } as const;

const checkoutQuerySchema = storeOrderSchema.extend({ returnUrl: z.url(), cancelUrl: z.url() });

function renderCheckoutPage({ plan }: StoreOrder): string {
  const { price } = FAKE_OFFERS.find((offer) => offer.plan === plan)!;
  return renderFormPage(
    'Subscribe to Crankwise Coach',
    `<p>$${price} per ${PERIOD_BY_PLAN[plan]}. Nothing is charged.</p>
     <button name="isPaid" value="true">Pay</button>
     <button class="secondary">Cancel</button>`,
  );
}

/** A store with a checkout page. It reports each change through the signed purchase webhook. */
export function createFakeStore({ publicUrl, getEpochMs }: FakeEnvironment) {
  const webhook = new Webhook(WEBHOOK_SECRET);
  const lastEventMsByCustomer = new Map<string, number>();

  function sendEvent(event: PurchaseEvent): Promise<Response> {
    const [messageId, sentAt, body] = [randomUUID(), new Date(), JSON.stringify(event)];
    return fetch(`${publicUrl}/api/entitlement/webhook`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(dayjs(sentAt).unix()),
        'webhook-signature': webhook.sign(messageId, sentAt, body),
      },
      body,
    });
  }

  async function reportOrder(order: StoreOrder, active: boolean): Promise<void> {
    // The server orders events by `occurredAt`, and a test's clock stands still.
    const lastEventMs = lastEventMsByCustomer.get(order.customerReference) ?? 0;
    const occurredAt = dayjs(Math.max(getEpochMs(), lastEventMs + 1));
    lastEventMsByCustomer.set(order.customerReference, occurredAt.valueOf());
    const response = await sendEvent({
      ...order,
      active,
      occurredAt: occurredAt.toISOString(),
      expiresAt: occurredAt.add(active ? 1 : 0, PERIOD_BY_PLAN[order.plan]).toISOString(),
    });
    if (!response.ok) throw new Error(`The purchase webhook failed: ${await response.text()}`);
  }

  const startSubscription = (order: StoreOrder) => reportOrder(order, true);
  const endSubscription = (order: StoreOrder) => reportOrder(order, false);

  const routes = Router().use(express.json(), express.urlencoded());
  routes.post('/purchases', async (request, response) => {
    await startSubscription(validateInput(storeOrderSchema, request.body, 'body'));
    response.sendStatus(204);
  });
  routes.post('/lapses', async (request, response) => {
    const order = validateInput(storeOrderSchema, request.body, 'body');
    for (const source of purchaseSourceSchema.options) await endSubscription({ ...order, source });
    response.sendStatus(204);
  });
  routes.all('/checkout', async (request, response) => {
    const { returnUrl, cancelUrl, ...order } = validateInput(
      checkoutQuerySchema,
      request.query,
      'query',
    );
    if (request.method === 'GET') return void response.send(renderCheckoutPage(order));
    const isPaid = (request.body as { isPaid?: string } | undefined)?.isPaid;
    if (isPaid) await startSubscription(order);
    response.redirect(isPaid ? returnUrl : cancelUrl);
  });
  routes.all('/subscription', async (request, response) => {
    const order = validateInput(storeOrderSchema, request.query, 'query');
    if (request.method === 'GET')
      return void response.send(renderFormPage('Your subscription', '<button>End it now</button>'));
    await endSubscription(order);
    response.send(renderFormPage('Subscription ended', '<p>You can close this page.</p>'));
  });

  const settings = {
    webhookSecret: WEBHOOK_SECRET,
    checkoutUrl: `${publicUrl}${STORE_PATH}/checkout`,
    managementUrl: `${publicUrl}${STORE_PATH}/subscription`,
    offers: FAKE_OFFERS,
  };
  const router = Router().use(STORE_PATH, routes);
  return { router, settings, sendEvent, startSubscription, endSubscription };
}
