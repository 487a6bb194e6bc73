import { isDeepStrictEqual } from 'node:util';
import {
  findStoredWeek,
  refreshRiderPlan,
  type RiderData,
  type RiderPlan,
} from '@/domain/plan/rider/riderPlan';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { readRiderData, saveStoredWeek } from './planStorage';

/**
 * Refreshes and stores the rider's current week, after `editData` if given. Every write of a week
 * happens here, under the rider's lock.
 */
export function updatePlan(
  context: ServerContext,
  rider: Rider,
  editData: (data: RiderData) => RiderData = (data) => data,
): Promise<RiderPlan> {
  return runWithRiderLock(context, rider.id, async (transaction) => {
    const plan = refreshRiderPlan(editData(await readRiderData(transaction, rider)));
    await saveStoredWeek(transaction, rider.id, plan.storedWeek, plan.data.today);
    return plan;
  });
}

/** Takes the lock only if the stored week is out of date, so no read waits for the midnight job. */
export async function getCurrentPlan(context: ServerContext, rider: Rider): Promise<RiderPlan> {
  const data = await readRiderData(context, rider);
  const storedWeek = findStoredWeek(data, data.today);
  const plan = storedWeek && refreshRiderPlan(data);
  return plan && isDeepStrictEqual(plan.storedWeek, storedWeek) ? plan : updatePlan(context, rider);
}
