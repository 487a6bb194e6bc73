import { and, between, desc, eq, gt, lte, min, sql, type Placeholder } from 'drizzle-orm';
import { getLocalDate, getWeekStartDate, shiftDate, type LocalDate } from '@/domain/calendar';
import type { StoredWeek } from '@/domain/plan/adapt/storedWeek';
import { DEFAULT_AVAILABILITY } from '@/domain/plan/availability';
import type { PlanRide } from '@/domain/plan/rideMatching';
import { RIDE_HISTORY_DAYS, type RiderData } from '@/domain/plan/rider/riderPlan';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { aggregateJsonRows, SINGLE_ROW } from '../db/jsonRows';
import { definePreparedQuery } from '../db/preparedQuery';
import { planSettings, planWeeks } from '../db/schema/plan';
import { rides } from '../db/schema/rides';
import type { Rider } from '../db/schema/users';

/** An older ride changes the first day of the one-year curve by less than 0.001. */
const LOAD_HISTORY_DAYS = 2 * 365;
/** The current week and the three before it. */
const RECENT_WEEK_COUNT = 4;

export type PlanSettings = Omit<typeof planSettings.$inferSelect, 'userId'>;

const DEFAULT_PLAN_SETTINGS: PlanSettings = {
  availability: null,
  overrides: [],
  fitnessEstimate: null,
};

export function getRiderToday(context: ServerContext, rider: Pick<Rider, 'timeZone'>): LocalDate {
  return getLocalDate(context.getEpochMs(), rider.timeZone);
}

const settingsFields = {
  availability: planSettings.availability,
  overrides: planSettings.overrides,
  fitnessEstimate: planSettings.fitnessEstimate,
};

function selectSettings(db: Database) {
  return db
    .select(settingsFields)
    .from(planSettings)
    .where(eq(planSettings.userId, sql.placeholder('userId')));
}

const getSettingsQuery = definePreparedQuery((db) =>
  selectSettings(db).prepare('get_plan_settings'),
);

export async function getPlanSettings(
  { db }: ServerContext,
  userId: string,
): Promise<PlanSettings> {
  const [settings] = await getSettingsQuery(db).execute({ userId });
  return settings ?? DEFAULT_PLAN_SETTINGS;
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

function matchRidesFrom(startDate: Placeholder) {
  return and(
    eq(rides.userId, sql.placeholder('userId')),
    between(rides.localDate, startDate, sql.placeholder('endDate')),
  );
}

const planRideFields = {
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
};

function selectPlanRides(db: Database) {
  return db
    .select(planRideFields)
    .from(rides)
    .where(matchRidesFrom(sql.placeholder('startDate')))
    .orderBy(rides.localDate, rides.startedAt, rides.id);
}

const getPlanRidesQuery = definePreparedQuery((db) =>
  db
    .select({ rides: aggregateJsonRows(planRideFields, selectPlanRides(db)) })
    .from(SINGLE_ROW)
    .prepare('list_plan_rides'),
);

/** Both dates are inclusive. */
export async function listPlanRides(
  { db }: ServerContext,
  userId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PlanRide[]> {
  const [row] = await getPlanRidesQuery(db).execute({ userId, startDate, endDate });
  return row!.rides;
}

/** Two years of rows are a third faster to read as two arrays than as objects. */
function aggregateDailyTss(db: Database) {
  const days = db
    .select({ date: rides.localDate, tss: sql`coalesce(sum(${rides.tss}), 0)` })
    .from(rides)
    .where(matchRidesFrom(sql.placeholder('loadStartDate')))
    .groupBy(rides.localDate)
    .orderBy(rides.localDate);
  return sql<[LocalDate[], number[]] | [null, null]>`(
    select json_build_array(array_agg(date), array_agg(tss)) from ${days} as days(date, tss)
  )`;
}

const storedWeekFields = { plan: planWeeks.plan };

function selectStoredWeeks(db: Database) {
  return db
    .select(storedWeekFields)
    .from(planWeeks)
    .where(
      and(
        eq(planWeeks.userId, sql.placeholder('userId')),
        lte(planWeeks.weekStartDate, sql.placeholder('endDate')),
      ),
    )
    .orderBy(desc(planWeeks.weekStartDate));
}

const getStoredWeeksQuery = definePreparedQuery((db) =>
  selectStoredWeeks(db).limit(sql.placeholder('weekCount')).prepare('list_stored_weeks'),
);

/** Returns the latest `weekCount` stored weeks that start on or before `date`, newest first. */
export async function listStoredWeeks(
  { db }: ServerContext,
  userId: string,
  date: LocalDate,
  weekCount: number,
): Promise<StoredWeek[]> {
  const rows = await getStoredWeeksQuery(db).execute({ userId, endDate: date, weekCount });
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

const getSaveWeekQuery = definePreparedQuery((db) =>
  db
    .insert(planWeeks)
    .values({
      userId: sql.placeholder('userId'),
      weekStartDate: sql.placeholder('weekStartDate'),
      refreshedDate: sql.placeholder('refreshedDate'),
      plan: sql.placeholder('plan'),
    })
    .onConflictDoUpdate({
      target: [planWeeks.userId, planWeeks.weekStartDate],
      set: { refreshedDate: sql`excluded.refreshed_date`, plan: sql`excluded.plan` },
    })
    .prepare('save_stored_week'),
);

export async function saveStoredWeek(
  { db }: ServerContext,
  userId: string,
  plan: StoredWeek,
  refreshedDate: LocalDate,
): Promise<void> {
  const { weekStartDate } = plan;
  await getSaveWeekQuery(db).execute({ userId, weekStartDate, refreshedDate, plan });
}

const getRiderDataQuery = definePreparedQuery((db) =>
  db
    .select({
      settings: aggregateJsonRows(settingsFields, selectSettings(db)),
      dailyTss: aggregateDailyTss(db),
      rides: aggregateJsonRows(planRideFields, selectPlanRides(db)),
      weeks: aggregateJsonRows(storedWeekFields, selectStoredWeeks(db).limit(RECENT_WEEK_COUNT)),
    })
    .from(SINGLE_ROW)
    .prepare('read_rider_data'),
);

/** Reads with one statement, and so from one snapshot. */
export async function readRiderData(context: ServerContext, rider: Rider): Promise<RiderData> {
  const today = getRiderToday(context, rider);
  const weekStartDate = getWeekStartDate(today);
  const [row] = await getRiderDataQuery(context.db).execute({
    userId: rider.id,
    loadStartDate: shiftDate(weekStartDate, -LOAD_HISTORY_DAYS),
    startDate: shiftDate(weekStartDate, -RIDE_HISTORY_DAYS),
    endDate: today,
  });
  const { settings, weeks, rides } = row!;
  const [dates, tssValues] = row!.dailyTss;
  const { availability, overrides, fitnessEstimate } = settings[0] ?? DEFAULT_PLAN_SETTINGS;
  return {
    riderId: rider.id,
    ftpW: rider.ftpW,
    today,
    availability: availability ?? DEFAULT_AVAILABILITY,
    overrides,
    fitnessEstimate,
    storedWeeks: weeks.map(({ plan }) => plan).reverse(),
    dailyTss: dates?.map((date, index) => ({ date, tss: tssValues[index]! })) ?? [],
    rides,
  };
}
