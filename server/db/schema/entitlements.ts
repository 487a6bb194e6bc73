import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { PurchaseSource, SubscriptionPlan } from '@/domain/contract/entitlement';
import { isoTimestamp } from '../columns';

/** Keyed by athlete instead of user, so that a paid subscription outlives account deletion. */
export const customers = pgTable('customers', {
  externalAthleteId: text().primaryKey(),
  customerReference: uuid('customer_reference').notNull().unique().defaultRandom(),
});

/** The newest purchase event of each store. A store knows nothing of the other's subscription. */
export const entitlements = pgTable(
  'entitlements',
  {
    externalAthleteId: text()
      .notNull()
      .references(() => customers.externalAthleteId, { onDelete: 'cascade' }),
    source: text().$type<PurchaseSource>().notNull(),
    active: boolean().notNull(),
    plan: text().$type<SubscriptionPlan>().notNull(),
    expiresAt: isoTimestamp().notNull(),
    occurredAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.externalAthleteId, table.source] })],
);
