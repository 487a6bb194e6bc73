import { integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { UploadFailure } from '@/domain/contract/upload';
import type { UploadState } from '@/domain/ride/ride';
import { rides } from './rides';

/** A ride without a row has the upload state `none`. */
export const uploads = pgTable('uploads', {
  rideId: uuid()
    .primaryKey()
    .references(() => rides.id, { onDelete: 'cascade' }),
  uploadState: text().$type<Exclude<UploadState, 'none'>>().notNull(),
  /** Set once Strava has accepted the file; the job then polls instead of sending it again. */
  externalUploadId: text(),
  externalActivityId: text(),
  failure: json().$type<UploadFailure>(),
  /** Calls to Strava since the rider requested the upload. */
  attemptCount: integer().notNull(),
});
