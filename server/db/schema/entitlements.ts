import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { PurchaseSource, SubscriptionPlan } from '@/domain/contract/entitlement';
import { isoTimestamp } from '../columns';

/** Keyed by athlete instead of user, so that a paid subscription outlives account deletion. */
export const entitlements = pgTable('entitlements', {
  externalAthleteId: text().primaryKey(),
  customerReference: uuid('customer_reference').notNull().unique().defaultRandom(),
  active: boolean().notNull().default(false),
  plan: text().$type<SubscriptionPlan>(),
  expiresAt: isoTimestamp(),
  source: text().$type<PurchaseSource>(),
  /** Of the newest purchase event applied. */
  occurredAt: isoTimestamp(),
});
