import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { EffortRating, LapResult, Pause, RideHeader } from '@/domain/ride/ride';
import type { SampleColumns } from '@/domain/ride/sampleColumns';
import type { WorkoutCategory } from '@/domain/workout/workout';
import { isoTimestamp } from '../columns';
import { createUserIdColumn } from './users';

/** A row is a `RideSummary` with `userId` and `endedAt`. */
export const rides = pgTable(
  'rides',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    source: text().$type<RideHeader['source']>().notNull(),
    workoutId: text(),
    workoutName: text().notNull(),
    workoutCategory: text().$type<WorkoutCategory>(),
    plannedDurationSec: integer(),
    startedAt: isoTimestamp().notNull(),
    /** Includes pauses. Null for a manual entry, whose time of day is unknown. */
    endedAt: isoTimestamp(),
    localDate: date().notNull(),
    durationSec: integer().notNull(),
    distanceM: doublePrecision().notNull(),
    ftpW: smallint().notNull(),
    difficultyPct: smallint().notNull(),
    effortRating: text().$type<EffortRating>(),
    avgSpeedMs: doublePrecision().notNull(),
    avgPowerW: doublePrecision(),
    npW: doublePrecision(),
    intensityFactor: doublePrecision(),
    tss: doublePrecision(),
    isTssEstimated: boolean().notNull(),
    workKj: doublePrecision(),
    avgHr: doublePrecision(),
    avgCadence: doublePrecision(),
    highIntensitySec: integer().notNull(),
    timeInZoneSec: integer().array().notNull(),
    bestPowersW: integer().array().$type<(number | null)[]>().notNull(),
    pauses: json().$type<Pause[]>().notNull(),
    laps: json().$type<LapResult[]>().notNull(),
  },
  (table) => [
    index().on(table.userId, table.localDate),
    index().on(table.userId, table.startedAt, table.id),
  ],
);

export const rideSamples = pgTable('ride_samples', {
  rideId: uuid()
    .primaryKey()
    .references(() => rides.id, { onDelete: 'cascade' }),
  samples: json().$type<SampleColumns>().notNull(),
});
