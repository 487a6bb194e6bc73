import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const subscriptionPlanSchema = z.enum(['monthly', 'yearly']);
export type SubscriptionPlan = z.infer<typeof subscriptionPlanSchema>;

export const purchaseSourceSchema = z.enum(['app_store', 'web']);
export type PurchaseSource = z.infer<typeof purchaseSourceSchema>;

const entitlementSchema = z.object({
  /** False from `expiresAt` on. */
  active: z.boolean(),
  /** `plan`, `expiresAt` and `source` are null until the first purchase. */
  plan: subscriptionPlanSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
  source: purchaseSourceSchema.nullable(),
  /** The opaque id under which a store knows this account. */
  customerReference: z.uuid(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const offerSchema = z.object({
  plan: subscriptionPlanSchema,
  /** Per period, in major units: 9.99. */
  price: z.number(),
  /** ISO 4217. */
  currency: z.string(),
});
export type Offer = z.infer<typeof offerSchema>;

export const entitlementEndpoints = {
  getEntitlement: {
    method: 'GET',
    path: '/entitlement',
    access: 'rider',
    response: entitlementSchema,
  },
  /** Until the operator configures a checkout, `offers` is empty and `checkoutUrl` is null. */
  getOffers: {
    method: 'GET',
    path: '/offers',
    access: 'public',
    response: z.object({
      offers: z.array(offerSchema),
      /** The app adds `customerReference`, `plan`, `returnUrl` and `cancelUrl` to its query. */
      checkoutUrl: z.url().nullable(),
      /** Changes or cancels a web subscription. The app adds `customerReference` to its query. */
      managementUrl: z.url().nullable(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
