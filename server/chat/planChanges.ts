import type { LocalDate } from '@/domain/calendar';
import { moveItem } from '@/domain/plan/adapt/moveItem';
import type { AvailabilityOverride } from '@/domain/plan/availability';
import { findOverrideRefusal, mergeOverride } from '@/domain/plan/overrides';
import {
  applyItemEdit,
  editCurrentWeek,
  refreshRiderPlan,
  type RiderPlan,
} from '@/domain/plan/rider/riderPlan';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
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
function moveAfterOverride(
  originalPlan: RiderPlan,
  plan: RiderPlan,
  itemId: string,
  date: LocalDate,
) {
  const item = requirePlanItem(originalPlan, itemId);
  return moveItem({ ...plan.week, items: originalPlan.week.items }, item, date);
}

/** Returns why the item could not move to the date of `override` once that is saved. Writes nothing. */
export async function findOverrideMoveRefusal(
  context: ServerContext,
  rider: Rider,
  itemId: string,
  override: AvailabilityOverride,
): Promise<string | null> {
  const originalPlan = await getCurrentPlan(context, rider);
  const { overrides, today } = originalPlan.data;
  const refusal = findOverrideRefusal(overrides, override, today);
  if (refusal) return refusal;
  const plan = refreshRiderPlan({
    ...editCurrentWeek(originalPlan),
    overrides: mergeOverride(overrides, override, today),
  });
  const { week, reason } = moveAfterOverride(originalPlan, plan, itemId, override.date);
  return week ? null : reason;
}

async function moveWithOverride(
  context: ServerContext,
  rider: Rider,
  itemId: string,
  override: AvailabilityOverride,
) {
  const originalPlan = await getCurrentPlan(context, rider);
  await saveAvailabilityOverride(context, rider, override);
  await updatePlan(context, rider, (data) => {
    const plan = refreshRiderPlan(data);
    const { week, reason } = moveAfterOverride(originalPlan, plan, itemId, override.date);
    if (!week) throw new HttpError('refused', reason);
    return applyItemEdit(plan, week);
  });
}

/** The plan's commands check their own rules again, against the plan as it is now. */
export async function applyPlanChange(context: ServerContext, rider: Rider, change: PlanChange) {
  switch (change.kind) {
    case 'move':
      if (change.override) return moveWithOverride(context, rider, change.itemId, change.override);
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
