import { boolean, date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { ExportProviderId } from '@/domain/contract/exports';
import { createUserIdColumn } from './users';

/** A workout in a provider's calendar. It outlives the connection, so a reconnect duplicates none. */
export const exportedEntries = pgTable(
  'exported_entries',
  {
    userId: createUserIdColumn(),
    provider: text().$type<ExportProviderId>().notNull(),
    athleteId: text().notNull(),
    entryKey: text().notNull(),
    /** True if `entryKey` is the id of a plan item. */
    isPlanned: boolean().notNull(),
    date: date().notNull(),
    /** The provider's id; null until a response confirms the entry, which can exist even so. */
    remoteId: text(),
  },
  ({ userId, provider, athleteId, entryKey }) => [
    primaryKey({ columns: [userId, provider, athleteId, entryKey] }),
  ],
);
