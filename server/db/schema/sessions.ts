import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createUserIdColumn } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);
