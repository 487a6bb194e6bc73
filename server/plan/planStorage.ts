import { and, between, desc, eq, gt, lte, min, sql } from 'drizzle-orm';
import { getLocalDate, getWeekStartDate, shiftDate, type LocalDate } from '@/domain/calendar';
import type { StoredWeek } from '@/domain/plan/adapt/storedWeek';
import { DEFAULT_AVAILABILITY } from '@/domain/plan/availability';
import type { PlanRide } from '@/domain/plan/rideMatching';
import { RIDE_HISTORY_DAYS, type RiderData } from '@/domain/plan/rider/riderPlan';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { planSettings, planWeeks } from '../db/schema/plan';
import { rides } from '../db/schema/rides';
import type { Rider } from '../db/schema/users';

/** An older ride changes the first day of the one-year curve by less than 0.001. */
const LOAD_HISTORY_DAYS = 2 * 365;
/** The current week and the three before it. */
const RECENT_WEEK_COUNT = 4;

export type PlanSettings = Omit<typeof planSettings.$inferSelect, 'userId'>;

export function getRiderToday(context: ServerContext, rider: Pick<Rider, 'timeZone'>): LocalDate {
  return getLocalDate(context.getEpochMs(), rider.timeZone);
}

const getSettingsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(planSettings)
    .where(eq(planSettings.userId, sql.placeholder('userId')))
    .prepare('get_plan_settings'),
);

export async function getPlanSettings(
  { db }: ServerContext,
  userId: string,
): Promise<PlanSettings> {
  const [settings] = await getSettingsQuery(db).execute({ userId });
  return settings ?? { availability: null, overrides: [], fitnessEstimate: null };
}

export async function updatePlanSettings(
  { db }: ServerContext,
  userId: string,
  changes: Partial<PlanSettings>,
): Promise<void> {
  await db
    .insert(planSettings)
    .values({ userId, ...changes })
    .onConflictDoUpdate({ target: planSettings.userId, set: changes });
}

const isRideInRange = and(
  eq(rides.userId, sql.placeholder('userId')),
  between(rides.localDate, sql.placeholder('startDate'), sql.placeholder('endDate')),
);

const getPlanRidesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: rides.id,
      localDate: rides.localDate,
      workoutId: rides.workoutId,
      workoutName: rides.workoutName,
      workoutCategory: rides.workoutCategory,
      durationSec: rides.durationSec,
      ftpW: rides.ftpW,
      difficultyPct: rides.difficultyPct,
      effortRating: rides.effortRating,
      intensityFactor: rides.intensityFactor,
      tss: rides.tss,
      isTssEstimated: rides.isTssEstimated,
      highIntensitySec: rides.highIntensitySec,
    })
    .from(rides)
    .where(isRideInRange)
    .orderBy(rides.localDate, rides.startedAt, rides.id)
    .prepare('list_plan_rides'),
);

/** Both dates are inclusive. */
export function listPlanRides(
  { db }: ServerContext,
  userId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PlanRide[]> {
  return getPlanRidesQuery(db).execute({ userId, startDate, endDate });
}

const getDailyTssQuery = definePreparedQuery((db) =>
  db
    .select({ date: rides.localDate, tss: sql<number>`coalesce(sum(${rides.tss}), 0)` })
    .from(rides)
    .where(isRideInRange)
    .groupBy(rides.localDate)
    .orderBy(rides.localDate)
    .prepare('list_daily_tss'),
);

function listDailyTss(
  { db }: ServerContext,
  userId: string,
  startDate: LocalDate,
  endDate: LocalDate,
) {
  return getDailyTssQuery(db).execute({ userId, startDate, endDate });
}

const getStoredWeeksQuery = definePreparedQuery((db) =>
  db
    .select({ plan: planWeeks.plan })
    .from(planWeeks)
    .where(
      and(
        eq(planWeeks.userId, sql.placeholder('userId')),
        lte(planWeeks.weekStartDate, sql.placeholder('date')),
      ),
    )
    .orderBy(desc(planWeeks.weekStartDate))
    .limit(sql.placeholder('weekCount'))
    .prepare('list_stored_weeks'),
);

/** Returns the latest `weekCount` stored weeks that start on or before `date`, newest first. */
export async function listStoredWeeks(
  { db }: ServerContext,
  userId: string,
  date: LocalDate,
  weekCount: number,
): Promise<StoredWeek[]> {
  const rows = await getStoredWeeksQuery(db).execute({ userId, date, weekCount });
  return rows.map(({ plan }) => plan);
}

/** Skips the weeks in which the rider had no subscription, and so no plan. */
export async function findNextWeekStartDate(
  { db }: ServerContext,
  userId: string,
  date: LocalDate,
): Promise<LocalDate | null> {
  const [week] = await db
    .select({ startDate: min(planWeeks.weekStartDate) })
    .from(planWeeks)
    .where(and(eq(planWeeks.userId, userId), gt(planWeeks.weekStartDate, date)));
  return week?.startDate ?? null;
}

export async function saveStoredWeek(
  { db }: ServerContext,
  userId: string,
  plan: StoredWeek,
  refreshedDate: LocalDate,
): Promise<void> {
  await db
    .insert(planWeeks)
    .values({ userId, weekStartDate: plan.weekStartDate, refreshedDate, plan })
    .onConflictDoUpdate({
      target: [planWeeks.userId, planWeeks.weekStartDate],
      set: { refreshedDate, plan: sql`excluded.plan` },
    });
}

export async function readRiderData(context: ServerContext, rider: Rider): Promise<RiderData> {
  const { id, ftpW } = rider;
  const today = getRiderToday(context, rider);
  const weekStartDate = getWeekStartDate(today);
  const { availability, overrides, fitnessEstimate } = await getPlanSettings(context, id);
  return {
    riderId: id,
    ftpW,
    today,
    availability: availability ?? DEFAULT_AVAILABILITY,
    overrides,
    fitnessEstimate,
    dailyTss: await listDailyTss(context, id, shiftDate(weekStartDate, -LOAD_HISTORY_DAYS), today),
    rides: await listPlanRides(context, id, shiftDate(weekStartDate, -RIDE_HISTORY_DAYS), today),
    storedWeeks: (await listStoredWeeks(context, id, today, RECENT_WEEK_COUNT)).reverse(),
  };
}
