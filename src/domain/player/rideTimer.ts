import { MAX_PAUSE_COUNT, type Pause } from '../ride/ride';
import { FULL_LOAD } from './loadRelease';
import type { FinishReason, PauseReason, PlayerState, TrainerStatus } from './playerState';

/** The rules that count consecutive seconds start again after a stop. */
function resetSecondCounts(state: PlayerState): PlayerState {
  const powerMatch = { ...state.powerMatch, previousTargetW: null };
  return { ...state, idleSec: 0, shortfallSec: 0, loadRelease: FULL_LOAD, powerMatch };
}

export function pauseTimer(state: PlayerState, pauseReason: PauseReason): PlayerState {
  return { ...resetSecondCounts(state), pauseReason, finishReason: null };
}

export function finishTimer(state: PlayerState, finishReason: FinishReason): PlayerState {
  return { ...resetSecondCounts(state), pauseReason: null, finishReason };
}

function appendPause(pauses: Pause[], pause: Pause): Pause[] {
  if (pause.durationSec === 0) return pauses;
  const lastPause = pauses.at(-1);
  if (!lastPause || (lastPause.t < pause.t && pauses.length < MAX_PAUSE_COUNT))
    return [...pauses, pause];
  return [
    ...pauses.slice(0, -1),
    { ...lastPause, durationSec: lastPause.durationSec + pause.durationSec },
  ];
}

export function resumeTimer(state: PlayerState): PlayerState {
  const pause = { t: state.elapsedSec, durationSec: Math.round(state.stoppedMs / 1000) };
  return { ...state, pauseReason: null, stoppedMs: 0, pauses: appendPause(state.pauses, pause) };
}

/** A drop pauses the ride, and the trainer's return lets pedalling resume it. */
export function changeTrainerStatus(state: PlayerState, trainerStatus: TrainerStatus): PlayerState {
  const { pauseReason, finishReason } = state;
  const nextState = { ...state, trainerStatus };
  if (trainerStatus !== 'absent') {
    return pauseReason === 'trainer_drop' ? pauseTimer(nextState, 'auto') : nextState;
  }
  const isStoppedByRider =
    finishReason !== null || (pauseReason !== null && pauseReason !== 'auto');
  return state.trainerStatus === 'absent' || isStoppedByRider
    ? nextState
    : pauseTimer(nextState, 'trainer_drop');
}
