import { desc, eq, sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/calendar';
import { planWeeks } from '../db/schema/plan';
import { users } from '../db/schema/users';
import { matchSubscribers } from '../entitlement/entitlements';
import { enqueueJob, type JobDefinition } from '../jobs/jobQueue';
import { updatePlans } from './planRefresh';
import { getRiderToday } from './planStorage';

/** A batch holds the locks of its riders until it commits. */
const BATCH_SIZE = 50;

/** After a failure, each rider is tried alone. One that fails again stays due for the next scan. */
export const refreshPlansJob: JobDefinition<{ userIds: string[] }> = {
  name: 'refresh-plans',
  async run(context, { userIds }) {
    try {
      await updatePlans(context, userIds);
    } catch {
      for (const userId of userIds) {
        await updatePlans(context, [userId]).catch((error: unknown) =>
          context.logger.error({ err: error, userId }, 'Plan refresh failed'),
        );
      }
    }
  },
};

/**
 * Finds the subscribers whose local date has changed since their latest refresh, which marks missed
 * days and on Monday plans the new week. Every UTC offset is a multiple of 15 minutes.
 */
export const scanDuePlansJob: JobDefinition = {
  name: 'scan-due-plans',
  schedule: '*/15 * * * *',
  async run(context) {
    const { db } = context;
    const latestRefreshedDate = db
      .select({ date: planWeeks.refreshedDate })
      .from(planWeeks)
      .where(eq(planWeeks.userId, users.id))
      .orderBy(desc(planWeeks.weekStartDate))
      .limit(1);
    const subscribers = await db
      .select({
        id: users.id,
        timeZone: users.timeZone,
        refreshedDate: sql<LocalDate | null>`${latestRefreshedDate}`,
      })
      .from(users)
      .where(matchSubscribers(context));
    const userIds = subscribers
      .filter((rider) => (rider.refreshedDate ?? '') < getRiderToday(context, rider))
      .map(({ id }) => id);
    for (let startIndex = 0; startIndex < userIds.length; startIndex += BATCH_SIZE) {
      await enqueueJob(context, refreshPlansJob, {
        userIds: userIds.slice(startIndex, startIndex + BATCH_SIZE),
      });
    }
  },
};
