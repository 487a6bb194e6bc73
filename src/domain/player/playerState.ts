import type { LocalDate } from '../calendar';
import type { EffortRating, Pause } from '../ride/ride';
import { FULL_LOAD, type LoadRelease } from './loadRelease';
import { createOdometer, type Odometer } from './odometer';
import { INITIAL_POWER_MATCH, type PowerMatch } from './powerMatch';
import type { RideProgram } from './rideProgram';
import { INITIAL_SENSORS, type Sensors } from './sensors';
import { createTimeline, type Timeline } from './timeline';

export const DIFFICULTY_RANGE = { minPct: 50, maxPct: 150, stepPct: 5 } as const;
export const MANUAL_TARGET_RANGE = { minW: 30, maxW: 1500 } as const;

/**
 * Pedalling ends an `auto` pause, and `trainer_drop` becomes `auto` when the trainer returns.
 * `manual` and `interrupted` (the ride was recovered at a later launch) need Resume.
 */
export type PauseReason = 'manual' | 'auto' | 'trainer_drop' | 'interrupted';

/** `rider`: ended early, or skipped the last segment. `exhausted`: the end of a ramp test. */
export const FINISH_REASONS = ['completed', 'rider', 'exhausted', 'time_limit'] as const;
export type FinishReason = (typeof FINISH_REASONS)[number];

/** `uncontrolled`: connected, but it rejects targets. */
export type TrainerStatus = 'absent' | 'uncontrolled' | 'controlled';

/** What is fixed when a ride starts. */
interface RideSetup {
  rideId: string;
  startedAt: string;
  localDate: LocalDate;
  program: Omit<RideProgram, 'description' | 'segments'>;
  ftpW: number;
  isPowerMatching: boolean;
}

export interface PlayerState {
  setup: RideSetup;
  /** The monotonic time up to which the state has been advanced. */
  nowMs: number;
  /** The number of recorded samples, which is also the timer second in progress. */
  elapsedSec: number;
  /** Timer time within the second in progress. */
  partialSecondMs: number;
  /** The timer runs while `pauseReason` and `finishReason` are both null. */
  pauseReason: PauseReason | null;
  finishReason: FinishReason | null;
  /** The time since the timer stopped. */
  stoppedMs: number;
  pauses: Pause[];
  timeline: Timeline;
  difficultyPct: number;
  isErgEnabled: boolean;
  /** The target of a free ride; null leaves the load to the rider's gears. */
  manualTargetW: number | null;
  effortRating: EffortRating | null;
  trainerStatus: TrainerStatus;
  sensors: Sensors;
  odometer: Odometer;
  loadRelease: LoadRelease;
  powerMatch: PowerMatch;
  /** Consecutive seconds without pedalling. */
  idleSec: number;
  /** Consecutive seconds below the target in the steps of a ramp test. */
  shortfallSec: number;
}

export function createPlayerState(
  setup: RideSetup,
  segments: RideProgram['segments'],
  nowMs: number,
): PlayerState {
  return {
    setup,
    nowMs,
    elapsedSec: 0,
    partialSecondMs: 0,
    pauseReason: null,
    finishReason: null,
    stoppedMs: 0,
    pauses: [],
    timeline: createTimeline(segments),
    difficultyPct: 100,
    isErgEnabled: true,
    manualTargetW: null,
    effortRating: null,
    trainerStatus: 'absent',
    sensors: INITIAL_SENSORS,
    odometer: createOdometer(),
    loadRelease: FULL_LOAD,
    powerMatch: INITIAL_POWER_MATCH,
    idleSec: 0,
    shortfallSec: 0,
  };
}
