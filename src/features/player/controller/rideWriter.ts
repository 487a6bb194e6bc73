import { shallow } from 'zustand/shallow';
import type { Clock } from '@/domain/clock';
import { selectCheckpoint } from '@/domain/player/checkpoint';
import type { PlayerState } from '@/domain/player/playerState';
import { isTimerRunning } from '@/domain/player/selectors';
import type { Sample } from '@/domain/ride/ride';
import type { RideProgress, RideRepository } from '@/storage/rides/rideRepository';

const RETRY_DELAY_MS = 1000;

interface RideWriterOptions {
  clock: Clock;
  repository: RideRepository;
  getState: () => PlayerState;
  /** The ride's append-only array. What it holds when the writer is created is already stored. */
  samples: readonly Sample[];
  reportResult: (hasFailed: boolean) => void;
}

interface RideWriter {
  /** Starts writing whatever storage lacks, unless a write or the delay after one is in progress. */
  requestWrite: () => void;
  setEnabled: (isEnabled: boolean) => void;
}

/** Memory is the queue: after a slow or failed write, the next one carries all missing samples. */
export function createRideWriter(options: RideWriterOptions): RideWriter {
  const { clock, repository, getState, samples, reportResult } = options;
  let storedSampleCount = samples.length;
  let storedChange: RideProgress['change'] = null;
  let nextWriteMs = -Infinity;
  let isEnabled = true;

  function findUnstoredProgress(): RideProgress | null {
    const state = getState();
    const change = { checkpoint: selectCheckpoint(state), isTimerRunning: isTimerRunning(state) };
    const isChangeStored =
      storedChange?.isTimerRunning === change.isTimerRunning &&
      shallow(storedChange.checkpoint, change.checkpoint);
    if (isChangeStored && storedSampleCount === samples.length) return null;
    return {
      rideId: state.setup.rideId,
      change: isChangeStored ? null : change,
      newSamples: samples.slice(storedSampleCount),
      distanceM: state.odometer.distanceM,
    };
  }

  async function writeProgress(progress: RideProgress) {
    nextWriteMs = Infinity;
    const hasFailed = await repository.writeProgress(progress).then(
      () => false,
      () => true,
    );
    if (hasFailed) {
      nextWriteMs = clock.getMonotonicMs() + RETRY_DELAY_MS;
      // The margin covers a timer that fires early.
      clock.scheduleTimeout(requestWrite, RETRY_DELAY_MS * 1.1);
    } else {
      nextWriteMs = -Infinity;
      storedSampleCount += progress.newSamples.length;
      storedChange = progress.change ?? storedChange;
    }
    if (isEnabled) reportResult(hasFailed);
    requestWrite();
  }

  function requestWrite() {
    if (!isEnabled || clock.getMonotonicMs() < nextWriteMs) return;
    const progress = findUnstoredProgress();
    if (progress) void writeProgress(progress);
  }

  return {
    requestWrite,
    setEnabled(value) {
      isEnabled = value;
      requestWrite();
    },
  };
}
