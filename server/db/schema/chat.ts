import {
  bigint,
  boolean,
  date,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ChatLink } from '@/domain/contract/chat';
import type { Proposal, Topic } from '../../chat/reply';
import { isoTimestamp } from '../columns';
import { createUserIdColumn } from './users';

export const chatExchanges = pgTable(
  'chat_exchanges',
  {
    /** Chosen by the app, so that a retry is recognized. */
    id: uuid().notNull(),
    userId: createUserIdColumn(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    createdAt: isoTimestamp().notNull(),
    /** The only date on which `proposal` can be applied. */
    localDate: date().notNull(),
    question: text().notNull(),
    reply: text().notNull(),
    isUrgent: boolean().notNull().default(false),
    links: json().$type<ChatLink[]>().notNull().default([]),
    suggestions: json().$type<string[]>().notNull().default([]),
    proposal: json().$type<Proposal>(),
    isApplied: boolean().notNull().default(false),
    topic: json().$type<Topic>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.sequence),
  ],
);
