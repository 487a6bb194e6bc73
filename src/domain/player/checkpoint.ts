import { z } from 'zod';
import { MAX_RIDE_DURATION_SEC, rideHeaderSchema } from '../ride/ride';
import { segmentSchema, workoutSchema } from '../workout/workout';
import { createOdometer } from './odometer';
import { createPlayerState, FINISH_REASONS, type PlayerState } from './playerState';
import { RIDE_MODES } from './rideProgram';

/** Bounds the effect of a system clock that was changed while the app was not running. */
const MAX_INTERRUPTION_MS = MAX_RIDE_DURATION_SEC * 1000;

const headerShape = rideHeaderSchema.shape;

// The single segment of a free ride is longer than a workout's may be.
const playedSegmentSchema = segmentSchema.extend({ durationSec: z.int().min(1) });

/** The part of `PlayerState` that samples cannot restore. It does not change every second. */
export const checkpointSchema = z.object({
  setup: z.object({
    rideId: headerShape.id,
    startedAt: headerShape.startedAt,
    localDate: headerShape.localDate,
    program: z.object({
      mode: z.enum(RIDE_MODES),
      id: workoutSchema.shape.id,
      name: headerShape.workoutName,
      category: headerShape.workoutCategory,
      durationSec: headerShape.plannedDurationSec,
    }),
    ftpW: headerShape.ftpW,
    isPowerMatching: z.boolean(),
  }),
  timeline: z.object({
    segments: z.array(playedSegmentSchema).min(1),
    laps: headerShape.laps,
    lapSegment: playedSegmentSchema,
    lapStartT: headerShape.durationSec,
    skippedParts: z.array(segmentSchema),
  }),
  pauses: headerShape.pauses,
  finishReason: z.enum(FINISH_REASONS).nullable(),
  difficultyPct: headerShape.difficultyPct,
  isErgEnabled: z.boolean(),
  manualTargetW: z.int().nullable(),
  effortRating: headerShape.effortRating,
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export function selectCheckpoint(state: PlayerState): Checkpoint {
  const { setup, timeline, pauses, finishReason } = state;
  const { difficultyPct, isErgEnabled, manualTargetW, effortRating } = state;
  const riderChoices = { difficultyPct, isErgEnabled, manualTargetW, effortRating };
  return { setup, timeline, pauses, finishReason, ...riderChoices };
}

interface RecordedProgress {
  checkpoint: Checkpoint;
  elapsedSec: number;
  distanceM: number;
}

/** The result is paused unless it is finished. The time since its last sample becomes a pause. */
export function restorePlayerState(
  { checkpoint, elapsedSec, distanceM }: RecordedProgress,
  nowMs: number,
  epochMs: number,
): PlayerState {
  const { setup, timeline, pauses, finishReason } = checkpoint;
  const knownSec = pauses.reduce((sum, { durationSec }) => sum + durationSec, elapsedSec);
  const interruptionMs = epochMs - Date.parse(setup.startedAt) - knownSec * 1000;
  return {
    ...createPlayerState(setup, timeline.segments, nowMs),
    ...checkpoint,
    elapsedSec,
    odometer: createOdometer(distanceM),
    pauseReason: finishReason ? null : 'interrupted',
    stoppedMs: Math.min(MAX_INTERRUPTION_MS, Math.max(0, interruptionMs)),
  };
}
