import { describe, expect, it } from 'vitest';
import { createIdleRide } from './controller/liveRide';
import { selectRideCondition } from './rideCondition';

const normalRide = { ...createIdleRide(), mode: 'workout', isTargetsOnly: false };

describe('selectRideCondition', () => {
  it.each([
    [{}, 'ready', null],
    [{}, 'pending', null],
    [{}, 'refused', 'erg_unavailable'],
    [{ isErgEnabled: false }, 'unsupported', 'erg_off'],
    [{ isTargetsOnly: true }, 'no_trainer', 'targets_only'],
    [{ isTargetsOnly: true, pauseReason: 'trainer_drop' }, 'no_trainer', 'trainer_drop'],
    [{ pauseReason: 'interrupted' }, 'ready', 'interrupted'],
    [
      { isTargetsOnly: true, pauseReason: 'interrupted' },
      'no_trainer',
      'interrupted_without_trainer',
    ],
    [{ hasStorageFailure: true, isErgEnabled: false }, 'ready', 'storage_failure'],
    [{ hasStorageFailure: true, isLoadReleased: true }, 'ready', 'load_released'],
    [{ mode: 'free_ride', isTargetsOnly: true }, 'no_trainer', null],
    [{ mode: 'free_ride', manualTargetW: 150 }, 'unsupported', 'erg_unavailable'],
  ])('maps %j with ergStatus %s to %s', (changes, ergStatus, expectedCondition) => {
    expect(selectRideCondition({ ...normalRide, ...changes }, ergStatus)).toBe(expectedCondition);
  });
});
