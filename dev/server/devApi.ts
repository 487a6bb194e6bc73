// The bodies of the development server's own routes. The app's dev entry imports this module too.
import { z } from 'zod';
import { timeZoneSchema } from '@/domain/calendar';
import {
  purchaseSourceSchema,
  subscriptionPlanSchema,
  type Offer,
} from '@/domain/contract/entitlement';

/** `GET` and `PUT /dev/faults`: how `/api` treats the requests of this browser. */
export const faultsSchema = z.object({
  delayMs: z.int().min(0).max(60_000).default(0),
  isOffline: z.boolean().default(false),
  refusalStatus: z.literal([401, 403, 500]).nullable().default(null),
});
export type Faults = z.infer<typeof faultsSchema>;

export const FAKE_OFFERS: Offer[] = [
  { plan: 'monthly', price: 9.99, currency: 'USD' },
  { plan: 'yearly', price: 89.99, currency: 'USD' },
];

/** `POST /dev/store/purchases` starts a subscription; `POST /dev/store/lapses` ends every source's. */
export const storeOrderSchema = z.object({
  customerReference: z.uuid(),
  plan: subscriptionPlanSchema.default('monthly'),
  source: purchaseSourceSchema.default('web'),
});
export type StoreOrder = z.infer<typeof storeOrderSchema>;

/** `POST /dev/athletes` adds a login to the consent page and returns `{ athleteId, label }`. */
export const athleteOptionsSchema = z.object({
  isSubscriber: z.boolean().default(false),
  /** The seeded rides end yesterday in `timeZone`. */
  historyDayCount: z.int().min(0).max(3650).default(0),
  timeZone: timeZoneSchema.default(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
});
export type AthleteOptions = z.infer<typeof athleteOptionsSchema>;
