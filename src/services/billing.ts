import type { Entitlement, Offer, SubscriptionPlan } from '@/domain/contract/entitlement';

/** `pending`: the checkout ended, but the store has not confirmed a payment to the server yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** A store. Only its webhook to the server changes an entitlement; this is the rider's side. */
export interface Billing {
  getOffers: () => Promise<Offer[]>;
  /** Rejects if the store refuses the purchase. */
  purchase: (plan: SubscriptionPlan) => Promise<PurchaseOutcome>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}
