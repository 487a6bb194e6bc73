import { z } from 'zod';
import type { LocalDate } from '@/domain/calendar';
import type { ExportProviderId } from '@/domain/contract/exports';
import type { Workout } from '@/domain/workout/workout';
import type { OAuthProvider } from './oauthProvider';

export interface CalendarAccess {
  accessToken: string;
  athleteId: string;
}

export interface EntryLocator {
  /** The same for every export of this entry. */
  entryKey: string;
  date: LocalDate;
}

export interface CalendarEntry extends EntryLocator {
  workout: Workout;
}

/**
 * A training platform with a calendar. Calls reject with a `ProviderError`. After a lost response,
 * `remoteId` is null or stale although the entry exists.
 */
export interface CalendarProvider extends OAuthProvider {
  id: ExportProviderId;
  /** Updates the entry, or creates it. Resolves to its remote id. */
  saveEntry: (
    access: CalendarAccess,
    entry: CalendarEntry,
    remoteId: string | null,
  ) => Promise<string>;
  /** Resolves to false if the calendar has no such entry. */
  deleteEntry: (
    access: CalendarAccess,
    entry: EntryLocator,
    remoteId: string | null,
  ) => Promise<boolean>;
}

/** `requestProvider` yields a string for an id that a double cannot hold. */
export const remoteIdSchema = z.union([z.int(), z.string().regex(/^\w+$/)]).transform(String);
