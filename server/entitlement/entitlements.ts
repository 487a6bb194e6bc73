import {
  and,
  eq,
  exists,
  isNull,
  lt,
  lte,
  not,
  notExists,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import { MS_PER_DAY } from '@/domain/calendar';
import {
  purchaseSourceSchema,
  subscriptionPlanSchema,
  type Entitlement,
} from '@/domain/contract/entitlement';
import { getTimestamp, type ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { entitlements } from '../db/schema/entitlements';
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
  const { customerReference, plan, expiresAt, source } = entitlements;
  const active = matchActiveEntitlements(sql.placeholder('now'));
  return db
    .select({ customerReference, plan, expiresAt, source, active })
    .from(entitlements)
    .where(eq(entitlements.externalAthleteId, sql.placeholder('externalAthleteId')))
    .prepare('get_entitlement');
});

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
 * The event with the latest `occurredAt` wins. Of simultaneous events, an inactive one wins, then
 * the one that expires later, so the result does not depend on the order of delivery.
 */
export async function applyPurchaseEvent({ db }: ServerContext, event: PurchaseEvent) {
  const isCustomer = eq(entitlements.customerReference, event.customerReference);
  if ((await db.$count(entitlements, isCustomer)) === 0) {
    throw new HttpError('not_found', `No account has customerReference ${event.customerReference}`);
  }
  const winsTie = event.active
    ? and(eq(entitlements.active, true), lte(entitlements.expiresAt, event.expiresAt))
    : undefined;
  const isSuperseded = or(
    isNull(entitlements.occurredAt),
    lt(entitlements.occurredAt, event.occurredAt),
    and(eq(entitlements.occurredAt, event.occurredAt), winsTie),
  );
  await db.update(entitlements).set(event).where(and(isCustomer, isSuperseded));
}

export async function deleteUnpaidEntitlement(context: ServerContext, rider: Rider) {
  await context.db
    .delete(entitlements)
    .where(
      and(
        eq(entitlements.externalAthleteId, rider.externalAthleteId),
        not(matchActiveEntitlements(getTimestamp(context))),
      ),
    );
}

/** Deletes the lapsed entitlements that deleted accounts left behind. */
export async function deleteOrphanedEntitlements(context: ServerContext): Promise<void> {
  const { db } = context;
  await db
    .delete(entitlements)
    .where(
      and(
        lt(entitlements.expiresAt, getTimestamp(context, -RENEWAL_GRACE_PERIOD_MS)),
        notExists(db.select({ id: users.id }).from(users).where(isOwnedByUser)),
      ),
    );
}
