import type { Checkpoint } from '@/domain/player/checkpoint';
import type { Ride, RideSummary, Sample, SyncFields } from '@/domain/ride/ride';

export type RideOverview = Omit<Ride, 'laps' | 'pauses'>;

export interface RideList {
  /** The saved rides, newest first. */
  rides: RideOverview[];
  /** Rides whose stored values cannot be read. They stay until `deleteRide` is called. */
  corruptRideIds: string[];
  /** Rides deleted on this device, which must not be shown again from the account. */
  deletedRideIds: string[];
}

export interface StoredRide {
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
  /** Calls `listener` after each change of `listRides`. The result unsubscribes. */
  subscribeToChanges: (listener: (rideIds: readonly string[]) => void) => () => void;
  /** Reads no laps or samples, and is answered from memory after the first call. */
  listRides: () => Promise<RideList>;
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
  /** Ignores ids that are not those of saved rides. */
  updateSyncFields: (rideIds: readonly string[], changes: Partial<SyncFields>) => Promise<void>;
  /** Leaves a tombstone, also for a ride that this device never stored. */
  deleteRide: (rideId: string) => Promise<void>;
  /** Atomic, and safe to repeat after a failure. */
  writeProgress: (progress: RideProgress) => Promise<void>;
  /** Returns the newest readable ride that was neither saved nor deleted. */
  findUnfinishedRide: () => Promise<UnfinishedRide | null>;
}
