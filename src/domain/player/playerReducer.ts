import type { EffortRating } from '../ride/ride';
import { advanceTime, type PlayerTransition } from './advanceTime';
import { addCounterReading } from './odometer';
import {
  DIFFICULTY_RANGE,
  MANUAL_TARGET_RANGE,
  type PlayerState,
  type TrainerStatus,
} from './playerState';
import { appendRampStep } from './rampTest';
import { changeTrainerStatus, finishTimer, pauseTimer, resumeTimer } from './rideTimer';
import { canExtendRide, isTimerRunning } from './selectors';
import type { SensorReading } from './sensorReading';
import { addSensorReading } from './sensors';
import { pauseIfSlept } from './sleepDetection';
import { extendLastSegment, skipSegment, stepBack } from './timeline';

/** A finished ride ignores these. */
type RiderCommand =
  | { type: 'pause' | 'resume' | 'skip' | 'step_back' | 'extend' | 'finish' }
  | { type: 'change_difficulty'; direction: 1 | -1 }
  | { type: 'set_erg'; isErgEnabled: boolean }
  | { type: 'set_manual_target'; targetPowerW: number | null };

export type PlayerInput =
  | RiderCommand
  | { type: 'tick' }
  | { type: 'reopen' }
  | { type: 'reading'; reading: SensorReading }
  | { type: 'trainer_status'; trainerStatus: TrainerStatus }
  | { type: 'rate_effort'; effortRating: EffortRating | null };

/** `timestampMs` is monotonic time. */
type PlayerEvent = PlayerInput & { timestampMs: number };

function applyReading(state: PlayerState, reading: SensorReading): PlayerState {
  const nextState = {
    ...state,
    sensors: addSensorReading(state.sensors, reading),
    odometer: addCounterReading(state.odometer, reading, isTimerRunning(state)),
  };
  const isPedalling = Boolean(reading.measurement.powerW || reading.measurement.cadence);
  return state.pauseReason === 'auto' && isPedalling ? resumeTimer(nextState) : nextState;
}

function applySkip(state: PlayerState): PlayerState {
  const { mode } = state.setup.program;
  if (mode === 'free_ride') return state;
  const timeline = skipSegment(state.timeline, state.elapsedSec);
  return timeline
    ? { ...state, timeline: appendRampStep(timeline, mode) }
    : finishTimer(state, 'rider');
}

function applyDifficultyChange(state: PlayerState, direction: 1 | -1): PlayerState {
  const { minPct, maxPct, stepPct } = DIFFICULTY_RANGE;
  const difficultyPct = state.difficultyPct + direction * stepPct;
  return difficultyPct < minPct || difficultyPct > maxPct ? state : { ...state, difficultyPct };
}

function applyManualTarget(state: PlayerState, targetPowerW: number | null): PlayerState {
  if (state.setup.program.mode !== 'free_ride') return state;
  const { minW, maxW } = MANUAL_TARGET_RANGE;
  const manualTargetW =
    targetPowerW === null ? null : Math.min(maxW, Math.max(minW, Math.round(targetPowerW)));
  return { ...state, manualTargetW };
}

function applyCommand(state: PlayerState, command: RiderCommand): PlayerState {
  const { timeline, elapsedSec } = state;
  switch (command.type) {
    case 'pause':
      return pauseTimer(state, 'manual');
    case 'resume':
      return resumeTimer(state);
    case 'finish':
      return finishTimer(state, 'rider');
    case 'skip':
      return applySkip(state);
    case 'step_back':
      return { ...state, timeline: stepBack(timeline, elapsedSec) };
    case 'extend':
      return canExtendRide(state)
        ? { ...state, timeline: extendLastSegment(timeline, elapsedSec) }
        : state;
    case 'change_difficulty':
      return applyDifficultyChange(state, command.direction);
    case 'set_erg':
      return { ...state, isErgEnabled: command.isErgEnabled };
    case 'set_manual_target':
      return applyManualTarget(state, command.targetPowerW);
  }
}

function applyInput(state: PlayerState, input: PlayerInput): PlayerState {
  switch (input.type) {
    case 'tick':
      return state;
    case 'reading':
      return applyReading(state, input.reading);
    case 'trainer_status':
      return changeTrainerStatus(state, input.trainerStatus);
    case 'rate_effort':
      return { ...state, effortRating: input.effortRating };
    case 'reopen':
      return state.finishReason === 'rider' ? pauseTimer(state, 'manual') : state;
    default:
      return state.finishReason ? state : applyCommand(state, input);
  }
}

/** Every event first advances time, so notifications keep a ride going while timers are suspended. */
export function reducePlayerState(
  state: PlayerState,
  event: PlayerEvent,
  maxTimerDelayMs = Infinity,
): PlayerTransition {
  const { timestampMs } = event;
  const transition = advanceTime(pauseIfSlept(state, timestampMs, maxTimerDelayMs), timestampMs);
  return { ...transition, state: applyInput(transition.state, event) };
}
