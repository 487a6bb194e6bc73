import { json, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { RideSignals } from '@/domain/analysis/rideSignals';
import { isoTimestamp } from '../columns';
import { rides } from './rides';

/** The texts are written on request, since they depend on other rides and on the current plan. */
export const analyses = pgTable('analyses', {
  rideId: uuid()
    .primaryKey()
    .references(() => rides.id, { onDelete: 'cascade' }),
  signals: json().$type<RideSignals>().notNull(),
  createdAt: isoTimestamp().notNull(),
});
