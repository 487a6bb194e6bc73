import { doublePrecision, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import type { Profile } from '@/domain/profile';
import { isoTimestamp } from '../columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  externalAthleteId: text('external_athlete_id').notNull().unique(),
  ftpW: smallint().notNull(),
  maxHr: smallint(),
  weightKg: doublePrecision(),
  units: text().$type<Profile['units']>().notNull(),
  theme: text().$type<Profile['theme']>().notNull(),
  timeZone: text().notNull(),
  createdAt: isoTimestamp().notNull(),
});
export type Rider = typeof users.$inferSelect;

/** Every table of rider data has this column, so that deleting the user deletes the data. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
