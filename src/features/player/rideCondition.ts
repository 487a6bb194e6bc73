import type { ErgStatus } from '@/bluetooth/deviceManager';
import type { PauseReason } from '@/domain/player/playerState';
import type { RideState } from './controller/rideController';

export type RideCondition =
  | PauseReason
  | 'interrupted_without_trainer'
  | 'load_released'
  | 'storage_failure'
  | 'targets_only'
  | 'erg_off'
  | 'erg_unavailable';

/** In a free ride, ERG is on only while the rider has set a target. */
export function isErgOn({ mode, isErgEnabled, manualTargetW }: RideState): boolean {
  return mode === 'free_ride' ? manualTargetW !== null : isErgEnabled;
}

export function canHoldTargets(ergStatus: ErgStatus): boolean {
  return ergStatus === 'ready' || ergStatus === 'pending';
}

/** Returns the most urgent condition that the rider should know about. */
export function selectRideCondition(ride: RideState, ergStatus: ErgStatus): RideCondition | null {
  if (ride.pauseReason === 'interrupted' && ride.isTargetsOnly)
    return 'interrupted_without_trainer';
  if (ride.pauseReason) return ride.pauseReason;
  if (ride.isLoadReleased) return 'load_released';
  if (ride.hasStorageFailure) return 'storage_failure';
  if (ride.mode === 'free_ride' && !isErgOn(ride)) return null;
  if (ride.isTargetsOnly) return 'targets_only';
  if (!isErgOn(ride)) return 'erg_off';
  return canHoldTargets(ergStatus) ? null : 'erg_unavailable';
}
