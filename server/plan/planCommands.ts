import type { LocalDate } from '@/domain/calendar';
import type { PlanWeek } from '@/domain/contract/plan';
import type { EditResult } from '@/domain/plan/adapt/itemEdit';
import { moveItem } from '@/domain/plan/adapt/moveItem';
import { swapItem } from '@/domain/plan/adapt/swapItem';
import type { Availability, AvailabilityOverride } from '@/domain/plan/availability';
import { findOverrideRefusal, mergeOverride } from '@/domain/plan/overrides';
import type { PlanItem, SwapDirection } from '@/domain/plan/planItem';
import { applyItemEdit, editCurrentWeek, refreshRiderPlan } from '@/domain/plan/rider/riderPlan';
import { createCurrentPlanWeek } from '@/domain/plan/rider/weekView';
import type { Week } from '@/domain/plan/week/week';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { runWithRiderLock } from '../db/transaction';
import { HttpError } from '../http/httpError';
import { requirePlanItem } from './planQueries';
import { updatePlan } from './planRefresh';
import {
  getPlanSettings,
  getRiderToday,
  updatePlanSettings,
  type PlanSettings,
} from './planStorage';

function changeSettings(
  context: ServerContext,
  rider: Rider,
  getChanges: (settings: PlanSettings, today: LocalDate) => Partial<PlanSettings>,
): Promise<PlanWeek> {
  return runWithRiderLock(context, rider.id, async (transaction) => {
    const settings = await getPlanSettings(transaction, rider.id);
    const changes = getChanges(settings, getRiderToday(context, rider));
    await updatePlanSettings(transaction, rider.id, changes);
    return createCurrentPlanWeek(await updatePlan(transaction, rider));
  });
}

export function saveAvailability(context: ServerContext, rider: Rider, days: Availability[]) {
  const availability = days.toSorted((a, b) => a.weekday - b.weekday);
  return changeSettings(context, rider, () => ({ availability }));
}

export function saveAvailabilityOverride(
  context: ServerContext,
  rider: Rider,
  override: AvailabilityOverride,
) {
  return changeSettings(context, rider, ({ overrides }, today) => {
    const refusal = findOverrideRefusal(overrides, override, today);
    if (refusal) throw new HttpError('refused', refusal);
    return { overrides: mergeOverride(overrides, override, today) };
  });
}

export function deleteAvailabilityOverride(
  context: ServerContext,
  rider: Rider,
  overrideId: string,
) {
  return changeSettings(context, rider, ({ overrides }) => ({
    overrides: overrides.filter(({ id }) => id !== overrideId),
  }));
}

export function saveWeeklyHours(context: ServerContext, rider: Rider, weeklyHours: number) {
  return changeSettings(context, rider, (_, date) => ({ fitnessEstimate: { weeklyHours, date } }));
}

async function editPlanItem(
  context: ServerContext,
  rider: Rider,
  itemId: string,
  editItem: (week: Week, item: PlanItem) => EditResult,
): Promise<PlanWeek> {
  const editedPlan = await updatePlan(context, rider, (data) => {
    const plan = refreshRiderPlan(data);
    const { week, reason } = editItem(plan.week, requirePlanItem(plan, itemId));
    if (!week) throw new HttpError('refused', reason);
    return applyItemEdit(plan, week);
  });
  return createCurrentPlanWeek(editedPlan);
}

export function movePlanItem(
  context: ServerContext,
  rider: Rider,
  itemId: string,
  date: LocalDate,
) {
  return editPlanItem(context, rider, itemId, (week, item) => moveItem(week, item, date));
}

export function swapPlanItem(
  context: ServerContext,
  rider: Rider,
  itemId: string,
  direction: SwapDirection,
) {
  return editPlanItem(context, rider, itemId, (week, item) => swapItem(week, item, direction));
}

/** A rider may also take a reduced week that was not offered. */
export async function answerReducedWeek(context: ServerContext, rider: Rider, isAccepted: boolean) {
  const reducedWeekAnswer = isAccepted ? 'accepted' : 'declined';
  const plan = await updatePlan(context, rider, (data) =>
    editCurrentWeek(refreshRiderPlan(data), { reducedWeekAnswer }),
  );
  return createCurrentPlanWeek(plan);
}
