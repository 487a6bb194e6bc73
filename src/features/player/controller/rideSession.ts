import type { DeviceManager, DeviceState } from '@/bluetooth/deviceManager';
import type { Clock } from '@/domain/clock';
import { type PlayerInput, reducePlayerState } from '@/domain/player/playerReducer';
import type { PlayerState, TrainerStatus } from '@/domain/player/playerState';
import { createSampleLog, type SampleLog } from '@/domain/player/sampleLog';
import {
  isTimerRunning,
  selectLivePower,
  selectNextDeadlineMs,
  selectTrainerMode,
} from '@/domain/player/selectors';
import type { Sample } from '@/domain/ride/ride';
import type { RideRepository } from '@/storage/rides/rideRepository';
import { createRideWriter } from './rideWriter';

export interface RideDependencies {
  clock: Clock;
  deviceManager: DeviceManager;
  repository: RideRepository;
}

interface RideSessionOptions extends RideDependencies {
  initialState: PlayerState;
  storedSamples: readonly Sample[];
  publishState: (state: PlayerState, sampleLog: SampleLog) => void;
  reportWriteResult: (hasFailed: boolean) => void;
}

export interface RideSession {
  rideId: string;
  dispatchInput: (input: PlayerInput) => void;
  setWritingEnabled: (isEnabled: boolean) => void;
  /** Stops the inputs and releases the trainer. Unstored progress is still written. */
  closeSession: () => void;
}

function getTrainerStatus({ ergStatus }: DeviceState): TrainerStatus {
  if (ergStatus === 'no_trainer') return 'absent';
  // A trainer that is off target or does not answer may still load the rider into a stall.
  return ergStatus === 'unsupported' || ergStatus === 'refused' ? 'uncontrolled' : 'controlled';
}

function isRunningInSameSecond(previousState: PlayerState, state: PlayerState): boolean {
  return (
    isTimerRunning(previousState) &&
    isTimerRunning(state) &&
    previousState.elapsedSec === state.elapsedSec
  );
}

/** Runs one ride: feeds the reducer from sensors, timers and commands, and applies the effects. */
export function startRideSession(options: RideSessionOptions): RideSession {
  const { clock, deviceManager, repository, initialState, publishState } = options;
  let state = initialState;
  let timer: { dueMs: number; cancelTimeout: () => void } | null = null;

  const sampleLog = createSampleLog(state.setup.ftpW);
  sampleLog.appendSamples(options.storedSamples);
  const writer = createRideWriter({
    clock,
    repository,
    getState: () => state,
    samples: sampleLog.samples,
    reportResult: options.reportWriteResult,
  });

  /** An earlier timer is kept: its tick changes nothing and schedules the next one. */
  function scheduleTick() {
    const dueMs = selectNextDeadlineMs(state);
    if (dueMs >= (timer?.dueMs ?? Infinity)) return;
    timer?.cancelTimeout();
    const cancelTimeout = clock.scheduleTimeout(() => {
      timer = null;
      dispatchInput({ type: 'tick' });
    }, dueMs - clock.getMonotonicMs());
    timer = { dueMs, cancelTimeout };
  }

  function dispatchInput(input: PlayerInput) {
    const previousState = state;
    const event = { ...input, timestampMs: clock.getMonotonicMs() };
    const transition = reducePlayerState(state, event, clock.maxTimerDelayMs);
    state = transition.state;
    sampleLog.appendSamples(transition.newSamples);
    if (input.type === 'reading' && isRunningInSameSecond(previousState, state)) {
      // Each update of the screen costs a frame, so only power does not wait for the next second.
      if (selectLivePower(state) !== selectLivePower(previousState)) publishState(state, sampleLog);
      return;
    }
    // An effect can dispatch again, so each one reads `state` anew. The most urgent is first.
    deviceManager.requestTrainerMode(selectTrainerMode(state));
    scheduleTick();
    publishState(state, sampleLog);
    writer.requestWrite();
  }

  const unsubscribeFromReadings = deviceManager.subscribeToReadings((reading) =>
    dispatchInput({ type: 'reading', reading }),
  );
  const unsubscribeFromDevices = deviceManager.store.subscribe((deviceState) => {
    const trainerStatus = getTrainerStatus(deviceState);
    if (trainerStatus !== state.trainerStatus)
      dispatchInput({ type: 'trainer_status', trainerStatus });
  });
  dispatchInput({
    type: 'trainer_status',
    trainerStatus: getTrainerStatus(deviceManager.store.getState()),
  });

  return {
    rideId: state.setup.rideId,
    dispatchInput,
    setWritingEnabled: writer.setEnabled,
    closeSession() {
      unsubscribeFromReadings();
      unsubscribeFromDevices();
      timer?.cancelTimeout();
      deviceManager.requestTrainerMode({ kind: 'released' });
    },
  };
}
