import type { Emitter } from 'nanoevents';
import type { StoreApi } from 'zustand/vanilla';
import type { FinishReason, PauseReason } from '@/domain/player/playerState';
import type { RideMode, RideProgram } from '@/domain/player/rideProgram';
import type { LiveMetric } from '@/domain/player/sensors';
import type { EffortRating, Lap, RideSummary, Sample } from '@/domain/ride/ride';
import type { Segment } from '@/domain/workout/workout';
import type { UnfinishedRide } from '@/storage/rides/rideRepository';

/**
 * The current ride. Each field is a primitive or keeps its identity until it changes, so a
 * component that selects one field renders only for that field. While `status` is `idle`, the
 * other fields describe an empty free ride.
 */
export interface LiveRide {
  status: 'idle' | 'riding' | 'paused' | 'finished';
  pauseReason: PauseReason | null;
  finishReason: FinishReason | null;
  mode: RideMode;
  workoutName: string;
  ftpW: number;

  /** 3-second averages; null after 5 s without data. */
  powerW: number | null;
  hr: number | null;
  cadence: number | null;
  /** Null in a free-ride step, and in a free ride without `manualTargetW`. */
  targetPowerW: number | null;
  manualTargetW: number | null;
  difficultyPct: number;
  isErgEnabled: boolean;
  /** ERG dragged the rider to a stall; the load returns with the cadence. */
  isLoadReleased: boolean;
  /** No trainer is connected. */
  isTargetsOnly: boolean;

  /** Timer seconds; equals `samples.length`. */
  elapsedSec: number;
  /** `elapsedSec` at the end of the last segment, after the skips and extensions so far. */
  totalDurationSec: number;
  segmentRemainingSec: number;
  segmentAvgPowerW: number | null;
  /** Null until 30 seconds have power. */
  tss: number | null;
  workKj: number | null;
  distanceM: number;

  /** The past: finished visits in order. One that is shorter than its `segment` was left early. */
  laps: readonly Lap[];
  /** The present, from `lapStartT`: a member of `segments`, or its rest after an undone skip. */
  segment: Segment;
  lapStartT: number;
  /** The whole workout. The members after `segment.index` are still to come. */
  segments: readonly Segment[];
  nextSegment: Segment | null;
  canStepBack: boolean;
  canExtend: boolean;
  /** One append-only array per ride. Its identity never changes: select `elapsedSec` with it. */
  samples: readonly Sample[];
}

export interface RideState extends LiveRide {
  /** Set while `status` is `finished`. */
  summary: RideSummary | null;
  /** The latest write failed. The ride is intact in memory and the write is being retried. */
  hasStorageFailure: boolean;
  /** A stored ride that was neither saved nor discarded; see `findInterruptedRide`. */
  interruptedRide: (UnfinishedRide & { summary: RideSummary }) | null;
}

export function isRideActive({ status }: LiveRide): boolean {
  return status === 'riding' || status === 'paused';
}

/** A finished ride qualifies while it exists only in memory. */
export function needsBackgroundExecution(state: RideState): boolean {
  return isRideActive(state) || state.hasStorageFailure;
}

export interface RideEvents {
  /** Once per drop, when the metric's value becomes null. */
  sensorDropped: (metric: LiveMetric) => void;
  /** 3, 2 and 1 before a segment runs out, and 0 when it does. */
  countdown: (remainingSec: number) => void;
}

interface RideOptions {
  program: RideProgram;
  ftpW: number;
  isPowerMatching: boolean;
}

/** A command that does not apply to the current state does nothing. */
export interface RideController {
  store: StoreApi<RideState>;
  events: Emitter<RideEvents>;
  /** A current ride is not lost: it becomes an interrupted ride. */
  startRide: (options: RideOptions) => void;
  pauseRide: () => void;
  /** While the trainer is disconnected, the ride carries on with targets only. */
  resumeRide: () => void;
  /** Skipping the last segment finishes the ride. */
  skipSegment: () => void;
  /** Returns to the previous segment: to the second at which it was skipped, else to its start. */
  stepBack: () => void;
  /** Adds five minutes. */
  extendLastSegment: () => void;
  /** Moves by one step of `DIFFICULTY_RANGE`. */
  changeDifficulty: (direction: 1 | -1) => void;
  setErgEnabled: (isErgEnabled: boolean) => void;
  /** For a free ride. The value is clamped to `MANUAL_TARGET_RANGE`. */
  setManualTarget: (targetPowerW: number | null) => void;
  finishRide: () => void;
  /** Undoes a finish whose reason is `rider`; the ride is then paused. */
  reopenRide: () => void;
  setEffortRating: (effortRating: EffortRating | null) => void;
  /** Finishes the ride and moves it to History. If the promise rejects, the ride is kept. */
  saveRide: () => Promise<void>;
  discardRide: () => void;
  /** While there is no current ride, sets `interruptedRide` to the newest unfinished one. */
  findInterruptedRide: () => Promise<void>;
  /** Makes `interruptedRide` the current ride: paused, or finished if it was. */
  recoverRide: () => void;
}
