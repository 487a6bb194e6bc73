import { and, eq } from 'drizzle-orm';
import { planEndpoints } from '@/domain/contract/plan';
import { users } from '../db/schema/users';
import { matchSubscribers } from '../entitlement/entitlements';
import type { ServerFeature } from '../feature';
import { implementEndpoint } from '../http/implementEndpoint';
import { markEventRidden } from './eventRide';
import { refreshPlansJob, scanDuePlansJob } from './midnightRefresh';
import {
  answerReducedWeek,
  deleteAvailabilityOverride,
  movePlanItem,
  saveAvailability,
  saveAvailabilityOverride,
  saveWeeklyHours,
  swapPlanItem,
} from './planCommands';
import {
  getAvailability,
  getLoad,
  getPlanItemOptions,
  getPlanWeek,
  getTrainNow,
} from './planQueries';
import { updatePlan } from './planRefresh';

export const planFeature: ServerFeature = {
  endpoints: [
    implementEndpoint(planEndpoints.getAvailability, (context, { rider }) =>
      getAvailability(context, rider),
    ),
    implementEndpoint(planEndpoints.saveAvailability, (context, { rider, body }) =>
      saveAvailability(context, rider, body.days),
    ),
    implementEndpoint(planEndpoints.saveAvailabilityOverride, (context, { rider, body }) =>
      saveAvailabilityOverride(context, rider, body),
    ),
    implementEndpoint(planEndpoints.deleteAvailabilityOverride, (context, { rider, params }) =>
      deleteAvailabilityOverride(context, rider, params.overrideId),
    ),
    implementEndpoint(planEndpoints.getPlan, (context, { rider, query }) =>
      getPlanWeek(context, rider, query.weekStartDate),
    ),
    implementEndpoint(planEndpoints.getPlanItemOptions, (context, { rider, params }) =>
      getPlanItemOptions(context, rider, params.itemId),
    ),
    implementEndpoint(planEndpoints.movePlanItem, (context, { rider, params, body }) =>
      movePlanItem(context, rider, params.itemId, body.date),
    ),
    implementEndpoint(planEndpoints.swapPlanItem, (context, { rider, params, body }) =>
      swapPlanItem(context, rider, params.itemId, body.direction),
    ),
    implementEndpoint(planEndpoints.markEventRidden, (context, { rider, params }) =>
      markEventRidden(context, rider, params.itemId),
    ),
    implementEndpoint(planEndpoints.answerReducedWeek, (context, { rider, body }) =>
      answerReducedWeek(context, rider, body.isAccepted),
    ),
    implementEndpoint(planEndpoints.saveWeeklyHours, (context, { rider, body }) =>
      saveWeeklyHours(context, rider, body.weeklyHours),
    ),
    implementEndpoint(planEndpoints.getTrainNow, (context, { rider }) =>
      getTrainNow(context, rider),
    ),
    implementEndpoint(planEndpoints.getLoad, (context, { rider, query }) =>
      getLoad(context, rider, query.range),
    ),
  ],
  jobs: [scanDuePlansJob, refreshPlansJob],
  async onRidesChanged(context, { userId }) {
    const [subscriber] = await context.db
      .select()
      .from(users)
      .where(and(eq(users.id, userId), matchSubscribers(context)));
    if (subscriber) await updatePlan(context, subscriber);
  },
};
