import {
  and,
  asc,
  between,
  count,
  countDistinct,
  desc,
  eq,
  gt,
  gte,
  isNotNull,
  lt,
  lte,
  not,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import type { LocalDate } from '@/domain/calendar';
import type { WorkoutCategory } from '@/domain/workout/workout';
import { rides } from '../../db/schema/rides';
import type { RideLimit } from '../language/rideLimits';
import type { DateRange } from '../reply';
import type { Turn } from '../turn';

const MIN_HARD_IF = 0.8;
const OPERATORS = { over: gt, 'at least': gte, under: lt, 'at most': lte };

/** These queries read only the figures stored with each ride, never its samples. */
export interface RideFilter {
  period?: Pick<DateRange, 'startDate' | 'endDate'>;
  category?: WorkoutCategory;
  isHard?: boolean;
  limits?: RideLimit[];
  workoutId?: string;
}

function matchRides(
  { rider }: Turn,
  { period, category, isHard, limits = [], workoutId }: RideFilter,
) {
  return and(
    eq(rides.userId, rider.id),
    period && between(rides.localDate, period.startDate, period.endDate),
    category && eq(rides.workoutCategory, category),
    isHard ? gte(rides.intensityFactor, MIN_HARD_IF) : undefined,
    ...limits.map(({ field, comparison, value }) => OPERATORS[comparison](rides[field], value)),
    workoutId ? eq(rides.workoutId, workoutId) : undefined,
  );
}

function selectSum(value: SQLWrapper) {
  return sql`coalesce(sum(${value}), 0)`.mapWith(Number);
}

function selectTimeWeightedMean(value: SQLWrapper) {
  return sql<
    number | null
  >`sum(${value} * ${rides.durationSec}) / nullif(sum(${rides.durationSec}) filter (where ${value} is not null), 0)`;
}

/** `zoneSec` is the time in the zone with `zoneNumber`, from 1 to 7. */
export async function sumRides(turn: Turn, filter: RideFilter, zoneNumber = 1) {
  const [totals] = await turn.context.db
    .select({
      rideCount: count(),
      dayCount: countDistinct(rides.localDate),
      firstDate: sql<LocalDate | null>`min(${rides.localDate})::text`,
      durationSec: selectSum(rides.durationSec),
      distanceM: selectSum(rides.distanceM),
      tss: selectSum(rides.tss),
      workKj: selectSum(rides.workKj),
      zoneSec: selectSum(sql`${rides.timeInZoneSec}[${zoneNumber}::int]`),
      avgPowerW: selectTimeWeightedMean(rides.avgPowerW),
      avgSpeedMs: selectTimeWeightedMean(sql`nullif(${rides.avgSpeedMs}, 0)`),
      avgHr: selectTimeWeightedMean(rides.avgHr),
      avgCadence: selectTimeWeightedMean(rides.avgCadence),
    })
    .from(rides)
    .where(matchRides(turn, filter));
  return totals!;
}
export type RideTotals = Awaited<ReturnType<typeof sumRides>>;

const LISTED_COLUMNS = {
  id: rides.id,
  workoutName: rides.workoutName,
  localDate: rides.localDate,
  durationSec: rides.durationSec,
  tss: rides.tss,
  isTssEstimated: rides.isTssEstimated,
  ftpW: rides.ftpW,
};

/** Returns the ride with the highest positive `value`, the earliest among equals. */
export async function findTopRide(turn: Turn, filter: RideFilter, value: SQLWrapper) {
  const [ride] = await turn.context.db
    .select({ ...LISTED_COLUMNS, value: sql`${value}`.mapWith(Number) })
    .from(rides)
    .where(and(matchRides(turn, filter), gt(value, 0)))
    .orderBy(desc(value), asc(rides.startedAt))
    .limit(1);
  return ride;
}
export type RankedRide = NonNullable<Awaited<ReturnType<typeof findTopRide>>>;

export function listRides(turn: Turn, filter: RideFilter, order: 'latest' | 'earliest', limit = 1) {
  return turn.context.db
    .select(LISTED_COLUMNS)
    .from(rides)
    .where(matchRides(turn, filter))
    .orderBy((order === 'latest' ? desc : asc)(rides.startedAt))
    .limit(limit);
}

/** Returns the calendar week or month with the highest sum of `value`. */
export async function findBiggestPeriod(
  turn: Turn,
  filter: RideFilter,
  unit: 'week' | 'month',
  value: SQLWrapper,
): Promise<LocalDate | undefined> {
  const [row] = await turn.context.db
    .select({
      startDate: sql<LocalDate>`date_trunc(${unit}, ${rides.localDate}::timestamp)::date::text`,
    })
    .from(rides)
    .where(matchRides(turn, filter))
    .groupBy(sql`1`)
    .orderBy(desc(selectSum(value)))
    .limit(1);
  return row?.startDate;
}

export function selectFavouriteWorkout(turn: Turn, filter: RideFilter) {
  return turn.context.db
    .select({ name: rides.workoutName, rideCount: count() })
    .from(rides)
    .where(and(matchRides(turn, filter), isNotNull(rides.workoutCategory)))
    .groupBy(rides.workoutName)
    .orderBy(desc(count()), rides.workoutName)
    .limit(1);
}

/** Returns the length of the longest run of consecutive ride days. */
export async function countLongestStreak(turn: Turn, filter: RideFilter): Promise<number> {
  const days = turn.context.db
    .select({
      // Constant within a run.
      runKey: sql`${rides.localDate} - row_number() over (order by ${rides.localDate})::int`.as(
        'run_key',
      ),
    })
    .from(rides)
    .where(matchRides(turn, filter))
    .groupBy(rides.localDate)
    .as('days');
  const [streak] = await turn.context.db
    .select({ dayCount: count() })
    .from(days)
    .groupBy(sql`${days.runKey}`)
    .orderBy(desc(count()))
    .limit(1);
  return streak?.dayCount ?? 0;
}

export async function averageEfficiencyFactor(
  turn: Turn,
  filter: RideFilter,
): Promise<number | null> {
  const [row] = await turn.context.db
    .select({ mean: sql<number | null>`avg(${rides.npW} / nullif(${rides.avgHr}, 0))` })
    .from(rides)
    .where(and(matchRides(turn, filter), not(rides.isTssEstimated)));
  return row!.mean;
}
