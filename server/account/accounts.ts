import { eq } from 'drizzle-orm';
import type { Account } from '@/domain/contract/account';
import type { Profile } from '@/domain/profile';
import { findConnection } from '../connections/connections';
import { removeConnections } from '../connections/revocation';
import { getTimestamp, type ServerContext } from '../context';
import { customers } from '../db/schema/entitlements';
import { users, type Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { deleteUnpaidCustomer } from '../entitlement/entitlements';
import { deleteRiderJobs } from '../jobs/jobQueue';

/** An existing account keeps its profile and takes only `timeZone`. */
export async function findOrCreateRider(
  context: ServerContext,
  externalAthleteId: string,
  { profile, timeZone }: { profile: Profile; timeZone: string },
): Promise<Rider> {
  const [rider] = await context.db
    .insert(users)
    .values({ ...profile, externalAthleteId, timeZone, createdAt: getTimestamp(context) })
    .onConflictDoUpdate({ target: users.externalAthleteId, set: { timeZone } })
    .returning();
  await context.db.insert(customers).values({ externalAthleteId }).onConflictDoNothing();
  return rider!;
}

export async function describeAccount(context: ServerContext, rider: Rider): Promise<Account> {
  const { id, uploadScope } = context.rideService;
  const identity = { userId: rider.id, externalAthleteId: rider.externalAthleteId };
  const connection = await findConnection(context, rider.id, id);
  if (!connection) return { ...identity, rideServiceStatus: 'revoked' };
  const canUpload = connection.scopes.includes(uploadScope);
  return { ...identity, rideServiceStatus: canUpload ? 'connected' : 'upload_not_permitted' };
}

export function deleteRider(context: ServerContext, rider: Rider): Promise<void> {
  return runWithRiderLock(context, rider.id, async (transaction) => {
    await deleteRiderJobs(transaction, rider.id);
    await removeConnections(transaction, rider.id);
    await deleteUnpaidCustomer(transaction, rider);
    await transaction.db.delete(users).where(eq(users.id, rider.id));
  });
}
