import { getWeekStartDate, shiftDate, type LocalDate } from '@/domain/calendar';
import {
  LOAD_RANGE_DAY_COUNTS,
  type AvailabilityResponse,
  type LoadRange,
  type LoadResponse,
  type PlanItemOptions,
  type PlanWeek,
  type TrainNow,
} from '@/domain/contract/plan';
import { listMoveOptions } from '@/domain/plan/adapt/moveItem';
import { listSwapOptions } from '@/domain/plan/adapt/swapItem';
import { DEFAULT_AVAILABILITY } from '@/domain/plan/availability';
import { isOverrideInEffect } from '@/domain/plan/overrides';
import type { PlanItem } from '@/domain/plan/planItem';
import { createLoadResponse } from '@/domain/plan/rider/loadView';
import { previewNextWeek, type RiderPlan } from '@/domain/plan/rider/riderPlan';
import { createCurrentPlanWeek, createPlanWeek } from '@/domain/plan/rider/weekView';
import { chooseTrainNow } from '@/domain/plan/trainNow';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { HttpError } from '../http/httpError';
import { getCurrentPlan } from './planRefresh';
import {
  findNextWeekStartDate,
  getPlanSettings,
  getRiderToday,
  listPlanRides,
  listStoredWeeks,
} from './planStorage';

/** PostgreSQL rejects the year 0000, which the date schema accepts. */
const MIN_WEEK_START_DATE = '0001-01-01';

export async function getAvailability(
  context: ServerContext,
  rider: Rider,
): Promise<AvailabilityResponse> {
  const { availability, overrides } = await getPlanSettings(context, rider.id);
  const today = getRiderToday(context, rider);
  return {
    days: availability ?? DEFAULT_AVAILABILITY,
    overrides: overrides.filter((override) => isOverrideInEffect(override, today)),
    isDefault: availability === null,
    today,
  };
}

/** Returns the week that contains `date`, by default the current one. */
export async function getPlanWeek(
  context: ServerContext,
  rider: Rider,
  date?: LocalDate,
): Promise<PlanWeek> {
  const plan = await getCurrentPlan(context, rider);
  const currentStartDate = plan.week.weekStartDate;
  const startDate = getWeekStartDate(date ?? currentStartDate);
  if (startDate === currentStartDate) return createCurrentPlanWeek(plan);
  if (startDate === shiftDate(currentStartDate, 7)) {
    const stored = previewNextWeek(plan);
    return createPlanWeek(plan, {
      stored,
      rides: [],
      previousWeekStartDate: currentStartDate,
      nextWeekStartDate: null,
    });
  }

  const [stored, previous] =
    startDate < MIN_WEEK_START_DATE ? [] : await listStoredWeeks(context, rider.id, startDate, 2);
  if (stored?.weekStartDate !== startDate) {
    throw new HttpError('not_found', 'There is no plan for that week.');
  }
  return createPlanWeek(plan, {
    stored,
    rides: await listPlanRides(context, rider.id, startDate, shiftDate(startDate, 6)),
    previousWeekStartDate: previous?.weekStartDate ?? null,
    nextWeekStartDate: await findNextWeekStartDate(context, rider.id, startDate),
  });
}

export function requirePlanItem({ week }: RiderPlan, itemId: string): PlanItem {
  const item = week.items.find(({ id }) => id === itemId);
  if (!item) throw new HttpError('not_found', 'That workout is not in this week’s plan.');
  return item;
}

export async function getPlanItemOptions(
  context: ServerContext,
  rider: Rider,
  itemId: string,
): Promise<PlanItemOptions> {
  const plan = await getCurrentPlan(context, rider);
  const item = requirePlanItem(plan, itemId);
  return { moves: listMoveOptions(plan.week, item), swaps: listSwapOptions(plan.week, item) };
}

export async function getTrainNow(context: ServerContext, rider: Rider): Promise<TrainNow> {
  return chooseTrainNow((await getCurrentPlan(context, rider)).week);
}

export async function getLoad(
  context: ServerContext,
  rider: Rider,
  range: LoadRange,
): Promise<LoadResponse> {
  const plan = await getCurrentPlan(context, rider);
  const { today } = plan.data;
  const startDate = shiftDate(today, -LOAD_RANGE_DAY_COUNTS[range]);
  const rides =
    range === '6w' ? plan.data.rides : await listPlanRides(context, rider.id, startDate, today);
  return createLoadResponse(plan, range, rides);
}

/** Returns the current week, six weeks of load and Train Now from one read. */
export async function getCoachOverview(context: ServerContext, rider: Rider) {
  const plan = await getCurrentPlan(context, rider);
  return {
    week: createCurrentPlanWeek(plan),
    load: createLoadResponse(plan, '6w', plan.data.rides),
    trainNow: chooseTrainNow(plan.week),
  };
}
