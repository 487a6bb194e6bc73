import type { Checkpoint } from '@/domain/player/checkpoint';
import type { Ride, RideSummary, Sample, SyncFields } from '@/domain/ride/ride';

export type RideOverview = Omit<Ride, 'laps' | 'pauses'>;

/** A row of `rides` after validation. */
export type RideEntry = { rideId: string } & (
  | { kind: 'saved'; overview: RideOverview }
  | { kind: 'unfinished'; checkpoint: Checkpoint }
  | { kind: 'deleted' | 'corrupt' }
);

export interface RidePage {
  /** Saved rides, newest first. */
  rides: RideOverview[];
  /** Rides whose stored values cannot be read. They stay until `eraseRide` is called. */
  corruptRideIds: string[];
  /** On the first page: the rides deleted on this device, which the account may still list. */
  deletedRideIds: string[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** Selects the saved rides that match every given field. */
export interface RideFilter {
  rideIds?: readonly string[];
  /** Null selects the rides that belong to no account. */
  ownerUserId?: string | null;
  syncStates?: readonly SyncFields['syncState'][];
  uploadStates?: readonly SyncFields['uploadState'][];
}

interface StoredRide {
  ride: Ride;
  samples: Sample[];
}

/** What a ride in progress has gained since its previous write. */
export interface RideProgress {
  rideId: string;
  /** Null if neither the checkpoint nor `isTimerRunning` has changed. */
  change: { checkpoint: Checkpoint; isTimerRunning: boolean } | null;
  newSamples: readonly Sample[];
  distanceM: number;
}

export interface UnfinishedRide {
  checkpoint: Checkpoint;
  samples: Sample[];
  distanceM: number;
}

/** Operations run one at a time, in the order of the calls. Each rejects if storage fails. */
export interface RideRepository {
  /** Calls `listener` after a ride is saved, updated or deleted. The result unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void;
  /** Reads no laps or samples. `offset` is the `nextOffset` of the previous page. */
  listRides: (offset?: number) => Promise<RidePage>;
  /** Oldest first. */
  listRideIds: (filter: RideFilter) => Promise<string[]>;
  countRides: (filter: RideFilter) => Promise<number>;
  /** Returns the accounts, other than `userId`, that own a ride on this device. */
  listOtherOwnerIds: (userId: string) => Promise<string[]>;
  /** Returns the maximum of each entry of `bestPowersW` over the rides before `startedAt`. */
  findBestPowersBefore: (startedAt: string) => Promise<RideSummary['bestPowersW']>;
  /** Reads no laps or samples. Resolves to null if this device has no row for the ride. */
  findEntry: (rideId: string) => Promise<RideEntry | null>;
  /** Resolves to null unless the ride is saved; rejects if it is corrupt. */
  getRide: (rideId: string) => Promise<StoredRide | null>;
  /**
   * Inserts or replaces a recorded, imported or downloaded ride; a deleted one stays deleted.
   * Omitted `syncFields` keep their stored value, or default to a local ride without an owner.
   */
  saveRide: (
    summary: RideSummary,
    samples: readonly Sample[],
    syncFields?: Partial<SyncFields>,
  ) => Promise<void>;
  updateSyncFields: (filter: RideFilter, changes: Partial<SyncFields>) => Promise<void>;
  /** Leaves a tombstone, also for a ride that this device never stored. */
  deleteRide: (rideId: string) => Promise<void>;
  /** Leaves no tombstone, so that the account's intact copy of a corrupt ride stays in History. */
  eraseRide: (rideId: string) => Promise<void>;
  /** Atomic, and safe to repeat after a failure. */
  writeProgress: (progress: RideProgress) => Promise<void>;
  /** Returns the newest readable ride that was neither saved nor deleted. */
  findUnfinishedRide: () => Promise<UnfinishedRide | null>;
}
