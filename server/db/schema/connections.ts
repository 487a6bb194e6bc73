import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { AuthorizationRequest, ProviderId } from '@/domain/contract/auth';
import { isoTimestamp } from '../columns';
import { createUserIdColumn } from './users';

/** An authorization that waits for the provider's redirect. */
export const authorizationStates = pgTable('authorization_states', {
  stateHash: text().primaryKey(),
  provider: text().$type<ProviderId>().notNull(),
  client: text().$type<AuthorizationRequest['client']>().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** A grant that waits for the app to present its code and verifier. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  provider: text().$type<ProviderId>().notNull(),
  codeChallenge: text().notNull(),
  encryptedGrant: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

export const connections = pgTable(
  'connections',
  {
    userId: createUserIdColumn(),
    provider: text().$type<ProviderId>().notNull(),
    athleteId: text().notNull(),
    scopes: text().array().notNull(),
    encryptedTokens: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.provider] }),
    index().on(table.provider, table.athleteId),
  ],
);
