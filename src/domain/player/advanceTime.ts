import { MAX_RIDE_DURATION_SEC, type Sample } from '../ride/ride';
import { FULL_LOAD, getLoadFraction, isBelowTarget, updateLoadRelease } from './loadRelease';
import { addRiddenSecond } from './odometer';
import type { FinishReason, PlayerState } from './playerState';
import { updatePowerMatch } from './powerMatch';
import { appendRampStep, MAX_SHORTFALL_SEC } from './rampTest';
import { finishTimer, pauseTimer } from './rideTimer';
import {
  isTimerRunning,
  isUnderErgControl,
  selectSecondEndMs,
  selectTargetPower,
} from './selectors';
import { sampleSensors } from './sensors';
import { getNextSegment, getSegmentRemainingSec, startLap } from './timeline';

const AUTO_PAUSE_IDLE_SEC = 10;

export interface PlayerTransition {
  state: PlayerState;
  /** The seconds that ended during this transition, in order. */
  newSamples: Sample[];
}

function isInRampStep({ setup, timeline }: PlayerState): boolean {
  return setup.program.mode === 'ramp_test' && timeline.lapSegment.role === 'work';
}

function recordSample(state: PlayerState, sample: Sample, endMs: number): PlayerState {
  const isErgSecond = isUnderErgControl(state);
  const isAtFullLoad =
    isErgSecond && !state.loadRelease.isReleased && getLoadFraction(state.loadRelease) === 1;
  return {
    ...state,
    nowMs: endMs,
    elapsedSec: state.elapsedSec + 1,
    partialSecondMs: 0,
    odometer: addRiddenSecond(state.odometer, sample.speedMs, endMs),
    idleSec: sample.powerW === 0 && !sample.cadence ? state.idleSec + 1 : 0,
    shortfallSec: isInRampStep(state) && isBelowTarget(sample) ? state.shortfallSec + 1 : 0,
    loadRelease: isErgSecond
      ? updateLoadRelease(state.loadRelease, sample, state.timeline.lapSegment.cadenceTarget)
      : FULL_LOAD,
    powerMatch: state.setup.isPowerMatching
      ? updatePowerMatch(
          state.powerMatch,
          state.sensors,
          isAtFullLoad ? sample.targetPowerW : null,
          endMs,
        )
      : state.powerMatch,
  };
}

function enterNextSegment(state: PlayerState): PlayerState {
  const { timeline, elapsedSec, setup } = state;
  const nextSegment = getNextSegment(timeline);
  if (!nextSegment || getSegmentRemainingSec(timeline, elapsedSec) > 0) return state;
  return {
    ...state,
    timeline: appendRampStep(startLap(timeline, nextSegment, elapsedSec), setup.program.mode),
  };
}

function findFinishReason(state: PlayerState): FinishReason | null {
  const isExhausted = state.shortfallSec >= MAX_SHORTFALL_SEC || state.loadRelease.isReleased;
  if (isInRampStep(state) && isExhausted) return 'exhausted';
  if (state.elapsedSec >= MAX_RIDE_DURATION_SEC) return 'time_limit';
  return getSegmentRemainingSec(state.timeline, state.elapsedSec) > 0 ? null : 'completed';
}

function stopTimerIfDue(state: PlayerState): PlayerState {
  const finishReason = findFinishReason(state);
  if (finishReason) return finishTimer(state, finishReason);
  return state.idleSec >= AUTO_PAUSE_IDLE_SEC ? pauseTimer(state, 'auto') : state;
}

/**
 * Brings the state up to `timestampMs`, one whole second at a time, so the result does not depend
 * on how late or how often this is called.
 */
export function advanceTime(initialState: PlayerState, timestampMs: number): PlayerTransition {
  const nowMs = Math.max(timestampMs, initialState.nowMs);
  let state = initialState;
  const newSamples: Sample[] = [];

  while (isTimerRunning(state) && selectSecondEndMs(state) <= nowMs) {
    const endMs = selectSecondEndMs(state);
    const sample = {
      t: state.elapsedSec,
      ...sampleSensors(state.sensors, endMs),
      targetPowerW: selectTargetPower(state),
    };
    newSamples.push(sample);
    state = stopTimerIfDue(enterNextSegment(recordSample(state, sample, endMs)));
  }

  const remainingMs = nowMs - state.nowMs;
  state = isTimerRunning(state)
    ? { ...state, nowMs, partialSecondMs: state.partialSecondMs + remainingMs }
    : { ...state, nowMs, stoppedMs: state.stoppedMs + remainingMs };
  return { state, newSamples };
}
