import { desc, eq, inArray, sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/calendar';
import { planWeeks } from '../db/schema/plan';
import { users } from '../db/schema/users';
import { matchSubscribers } from '../entitlement/entitlements';
import { enqueueJob, type JobDefinition } from '../jobs/jobQueue';
import { updatePlan } from './planRefresh';
import { getRiderToday } from './planStorage';

const BATCH_SIZE = 100;

/** Each rider is one transaction. One that fails stays due, so the next scan retries it. */
export const refreshPlansJob: JobDefinition<{ userIds: string[] }> = {
  name: 'refresh-plans',
  async run(context, { userIds }) {
    for (const rider of await context.db.select().from(users).where(inArray(users.id, userIds))) {
      await updatePlan(context, rider).catch((error: unknown) =>
        context.logger.error({ err: error, userId: rider.id }, 'Plan refresh failed'),
      );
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
