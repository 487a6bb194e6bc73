import { date, json, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import type { FitnessEstimate } from '@/domain/load/trainingLoad';
import type { StoredWeek } from '@/domain/plan/adapt/storedWeek';
import type { Availability, AvailabilityOverride } from '@/domain/plan/availability';
import { createUserIdColumn } from './users';

export const planSettings = pgTable('plan_settings', {
  userId: createUserIdColumn().primaryKey(),
  /** Null until the rider saves a usual week. */
  availability: json().$type<Availability[]>(),
  overrides: json().$type<AvailabilityOverride[]>().notNull().default([]),
  fitnessEstimate: json().$type<FitnessEstimate>(),
});

/** A week is read and replaced as a whole, so it is one row: a rider cannot have half a plan. */
export const planWeeks = pgTable(
  'plan_weeks',
  {
    userId: createUserIdColumn(),
    weekStartDate: date().notNull(),
    /** The rider's local date at the latest refresh. */
    refreshedDate: date().notNull(),
    plan: json().$type<StoredWeek>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.weekStartDate] })],
);
