import type { Semaphore } from 'async-mutex';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { DatabaseAccess } from './db/database';
import type { OAuthProvider } from './providers/oauthProvider';
import type { RideServiceClient } from './providers/rideServiceClient';
import type { ServerSettings } from './settings';

/** Everything that an entry point chooses for the server. */
export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  getEpochMs: () => number;
}

export interface RidesChange {
  userId: string;
  /** The rides that were added or changed; empty after a deletion. */
  savedRideIds: string[];
}

/** The first parameter of every function that reads or writes server state. */
export interface ServerContext extends ServerDependencies, DatabaseAccess {
  jobQueue: PgBoss;
  /** See `runInProviderTransaction`. */
  providerTransactionSemaphore: Semaphore;
  rideService: RideServiceClient;
  /** `rideService` and the providers of all features. */
  oauthProviders: OAuthProvider[];
  /** Calls each feature's `onRidesChanged`. `context` must hold the rider's lock. */
  publishRidesChange: (context: ServerContext, change: RidesChange) => Promise<void>;
}

/** Returns the time `offsetMs` from now, as an ISO 8601 string. */
export function getTimestamp({ getEpochMs }: ServerDependencies, offsetMs = 0): string {
  return new Date(getEpochMs() + offsetMs).toISOString();
}
