import { and, desc, eq, exists, gt, notExists, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { MS_PER_DAY } from '@/domain/calendar';
import {
  purchaseSourceSchema,
  subscriptionPlanSchema,
  type Entitlement,
} from '@/domain/contract/entitlement';
import { getTimestamp, type ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { customers, entitlements } from '../db/schema/entitlements';
import { users, type Rider } from '../db/schema/users';
import { HttpError } from '../http/httpError';

/** A store can still renew a deleted account's subscription this long after it expired. */
const RENEWAL_GRACE_PERIOD_MS = 60 * MS_PER_DAY;

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine((timestamp) => timestamp >= '1970', 'The year must be from 1970 to 9999');

export const purchaseEventSchema = z.object({
  customerReference: z.uuid(),
  active: z.boolean(),
  plan: subscriptionPlanSchema,
  expiresAt: timestampSchema,
  source: purchaseSourceSchema,
  occurredAt: timestampSchema,
});
export type PurchaseEvent = z.infer<typeof purchaseEventSchema>;

const isOwnedByUser = eq(entitlements.externalAthleteId, users.externalAthleteId);
const isOwnedByCustomer = eq(entitlements.externalAthleteId, customers.externalAthleteId);

function matchActiveEntitlements(timestamp: string | Placeholder): SQL<boolean> {
  return sql`(${entitlements.active} and ${entitlements.expiresAt} > ${timestamp})`;
}

/** A condition on `users`: the rider's entitlement is active at `timestamp`. */
export function matchSubscribersAt(timestamp: string | Placeholder): SQL {
  return exists(
    sql`(select from ${entitlements} where ${isOwnedByUser} and ${matchActiveEntitlements(timestamp)})`,
  );
}

export function matchSubscribers(context: ServerContext): SQL {
  return matchSubscribersAt(getTimestamp(context));
}

const getEntitlementQuery = definePreparedQuery((db) => {
  const { plan, expiresAt, source, occurredAt } = entitlements;
  const active = sql<boolean>`${matchActiveEntitlements(sql.placeholder('now'))} is true`;
  return db
    .select({ customerReference: customers.customerReference, plan, expiresAt, source, active })
    .from(customers)
    .leftJoin(entitlements, isOwnedByCustomer)
    .where(eq(customers.externalAthleteId, sql.placeholder('externalAthleteId')))
    .orderBy(desc(active), desc(expiresAt), desc(occurredAt))
    .limit(1)
    .prepare('get_entitlement');
});

/** Of the entitlements of several sources, returns the active one that expires last. */
export async function getEntitlement(
  context: ServerContext,
  { externalAthleteId }: Rider,
): Promise<Entitlement> {
  const now = getTimestamp(context);
  const [entitlement] = await getEntitlementQuery(context.db).execute({ externalAthleteId, now });
  if (!entitlement) throw new HttpError('unauthenticated', 'This account has been deleted.');
  return entitlement;
}

/**
 * Within one source, the event with the latest `occurredAt` wins. Of simultaneous events, an inactive
 * one wins, then the one that expires later, so the result does not depend on the order of delivery.
 */
export async function applyPurchaseEvent(
  { db }: ServerContext,
  { customerReference, ...state }: PurchaseEvent,
): Promise<void> {
  const [customer] = await db
    .select({ externalAthleteId: customers.externalAthleteId })
    .from(customers)
    .where(eq(customers.customerReference, customerReference));
  if (!customer) {
    throw new HttpError('not_found', `No account has customerReference ${customerReference}`);
  }
  const storedRank = sql`(${entitlements.occurredAt}, not ${entitlements.active}, ${entitlements.expiresAt})`;
  await db
    .insert(entitlements)
    .values({ ...customer, ...state })
    .onConflictDoUpdate({
      target: [entitlements.externalAthleteId, entitlements.source],
      set: state,
      setWhere: sql`${storedRank} < (${state.occurredAt}, ${!state.active}, ${state.expiresAt})`,
    });
}

function matchCustomersWithout({ db }: ServerContext, entitlementCondition: SQL): SQL {
  return notExists(
    db.select().from(entitlements).where(and(isOwnedByCustomer, entitlementCondition)),
  );
}

export async function deleteUnpaidCustomer(context: ServerContext, rider: Rider): Promise<void> {
  const isUnpaid = matchCustomersWithout(context, matchActiveEntitlements(getTimestamp(context)));
  await context.db
    .delete(customers)
    .where(and(eq(customers.externalAthleteId, rider.externalAthleteId), isUnpaid));
}

/** Deletes the customers of deleted accounts, once no store can renew their entitlements. */
export async function deleteOrphanedCustomers(context: ServerContext): Promise<void> {
  const { db } = context;
  const isRenewable = gt(entitlements.expiresAt, getTimestamp(context, -RENEWAL_GRACE_PERIOD_MS));
  const hasNoUser = notExists(
    db.select().from(users).where(eq(users.externalAthleteId, customers.externalAthleteId)),
  );
  await db.delete(customers).where(and(hasNoUser, matchCustomersWithout(context, isRenewable)));
}
