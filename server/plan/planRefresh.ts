import { isDeepStrictEqual } from 'node:util';
import {
  findStoredWeek,
  refreshRiderPlan,
  type RiderData,
  type RiderPlan,
} from '@/domain/plan/rider/riderPlan';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { lockRiders, runInTransaction, runWithRiderLock } from '../db/transaction';
import { readRiderData, saveStoredWeek } from './planStorage';

/** Every write of a week happens here. `transaction` must hold the rider's lock. */
async function saveRefreshedPlan(transaction: ServerContext, data: RiderData): Promise<RiderPlan> {
  const plan = refreshRiderPlan(data);
  await saveStoredWeek(transaction, data.riderId, plan.storedWeek, data.today);
  return plan;
}

/** Refreshes and stores the rider's current week, after `editData` if given. */
export function updatePlan(
  context: ServerContext,
  rider: Rider,
  editData: (data: RiderData) => RiderData = (data) => data,
): Promise<RiderPlan> {
  return runWithRiderLock(context, rider.id, async (transaction) =>
    saveRefreshedPlan(transaction, editData(await readRiderData(transaction, rider))),
  );
}

/** Refreshes and stores the current weeks of several riders in one transaction. */
export function updatePlans(context: ServerContext, userIds: string[]): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    for (const rider of await lockRiders(transaction, userIds)) {
      await saveRefreshedPlan(transaction, await readRiderData(transaction, rider));
    }
  });
}

/** Takes the lock only if the stored week is out of date, so no read waits for the midnight job. */
export async function getCurrentPlan(context: ServerContext, rider: Rider): Promise<RiderPlan> {
  const data = await readRiderData(context, rider);
  const storedWeek = findStoredWeek(data, data.today);
  const plan = storedWeek && refreshRiderPlan(data);
  return plan && isDeepStrictEqual(plan.storedWeek, storedWeek) ? plan : updatePlan(context, rider);
}
