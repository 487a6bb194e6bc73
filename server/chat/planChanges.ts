import { TransactionRollbackError } from 'drizzle-orm';
import type { PlanWeek } from '@/domain/contract/plan';
import { moveItem } from '@/domain/plan/adapt/moveItem';
import type { AvailabilityOverride } from '@/domain/plan/availability';
import { editCurrentWeek, refreshRiderPlan } from '@/domain/plan/rider/riderPlan';
import { createCurrentPlanWeek } from '@/domain/plan/rider/weekView';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { HttpError } from '../http/httpError';
import {
  answerReducedWeek,
  movePlanItem,
  saveAvailabilityOverride,
  swapPlanItem,
} from '../plan/planCommands';
import { getPlanItemOptions, requirePlanItem } from '../plan/planQueries';
import { getCurrentPlan, updatePlan } from '../plan/planRefresh';
import type { PlanChange } from './reply';

export const OUTDATED_MESSAGE = 'This suggestion is out of date. Ask again for a new one.';

/** An override rebuilds the week, so the move starts from the items as they were before it. */
async function moveWithOverride(
  context: ServerContext,
  rider: Rider,
  { itemId, date }: Extract<PlanChange, { kind: 'move' }>,
  override: AvailabilityOverride,
): Promise<PlanWeek> {
  const originalPlan = await getCurrentPlan(context, rider);
  const item = requirePlanItem(originalPlan, itemId);
  await saveAvailabilityOverride(context, rider, override);
  const movedPlan = await updatePlan(context, rider, (data) => {
    const plan = refreshRiderPlan(data);
    const { week, reason } = moveItem({ ...plan.week, items: originalPlan.week.items }, item, date);
    if (!week) throw new HttpError('refused', reason);
    return editCurrentWeek(plan, { items: week.items });
  });
  return createCurrentPlanWeek(movedPlan);
}

/** The plan's commands check their own rules again, against the plan as it is now. */
export async function applyPlanChange(context: ServerContext, rider: Rider, change: PlanChange) {
  switch (change.kind) {
    case 'move':
      if (change.override) return moveWithOverride(context, rider, change, change.override);
      return movePlanItem(context, rider, change.itemId, change.date);
    case 'swap': {
      const { swaps } = await getPlanItemOptions(context, rider, change.itemId);
      const swap = swaps.find(({ direction }) => direction === change.direction);
      if (swap?.workout?.workoutId !== change.workoutId)
        throw new HttpError('refused', OUTDATED_MESSAGE);
      return swapPlanItem(context, rider, change.itemId, change.direction);
    }
    case 'override':
      return saveAvailabilityOverride(context, rider, change.override);
    case 'reduced_week':
      return answerReducedWeek(context, rider, true);
  }
}

/** Tries `change` in a transaction that is rolled back, and returns the refusal's text, if any. */
export function findPlanRefusal(
  context: ServerContext,
  rider: Rider,
  change: PlanChange,
): Promise<string | null> {
  return runWithRiderLock(context, rider.id, async (transaction) => {
    await applyPlanChange(transaction, rider, change);
    throw new TransactionRollbackError();
  }).catch((error: unknown) => {
    if (error instanceof TransactionRollbackError) return null;
    if (error instanceof HttpError) return error.message;
    throw error;
  });
}
