import { z } from 'zod';
import type { LocalDate } from '@/domain/calendar';
import type { ExportProviderId } from '@/domain/contract/exports';
import type { Workout } from '@/domain/workout/workout';
import type { OAuthProvider } from './oauthProvider';

export interface CalendarAccess {
  accessToken: string;
  athleteId: string;
}

export interface CalendarEntry {
  /** The same for every export of this entry. */
  entryKey: string;
  date: LocalDate;
  workout: Workout;
}

/** A training platform with a calendar. Calls reject with a `ProviderError`. */
export interface CalendarProvider extends OAuthProvider {
  id: ExportProviderId;
  /** Updates the entry `remoteId`, or creates one if there is none. Resolves to its remote id. */
  saveEntry: (
    access: CalendarAccess,
    entry: CalendarEntry,
    remoteId: string | null,
  ) => Promise<string>;
  /** Also resolves if the rider has already deleted the entry. */
  deleteEntry: (access: CalendarAccess, remoteId: string) => Promise<void>;
}

/** `requestProvider` yields a string for an id that a double cannot hold. */
export const remoteIdSchema = z.union([z.int(), z.string().regex(/^\w+$/)]).transform(String);
