import dayjs from 'dayjs';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import { restorePlayerState } from '@/domain/player/checkpoint';
import type { PlayerInput } from '@/domain/player/playerReducer';
import { createPlayerState, type PlayerState } from '@/domain/player/playerState';
import type { SampleLog } from '@/domain/player/sampleLog';
import { selectRideHeader } from '@/domain/player/selectors';
import type { RideSummary, Sample } from '@/domain/ride/ride';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import type { UnfinishedRide } from '@/storage/rides/rideRepository';
import { createIdleRide, emitRideEvents, selectLiveRide } from './liveRide';
import {
  isRideActive,
  type RideController,
  type RideEvents,
  type RideState,
} from './rideController';
import { type RideDependencies, type RideSession, startRideSession } from './rideSession';

interface RideControllerOptions extends RideDependencies {
  createRideId: () => string;
  getMaxHr: () => number | null;
  /** Stores a finished ride in `repository`, for the signed-in account if there is one. */
  storeRide: (summary: RideSummary, samples: readonly Sample[]) => Promise<void>;
}

export function createRideController(options: RideControllerOptions): RideController {
  const { clock, deviceManager, repository } = options;
  const events = createNanoEvents<RideEvents>();
  const idleState = { ...createIdleRide(), summary: null, hasStorageFailure: false };
  const store = createStore<RideState>(() => ({ ...idleState, interruptedRide: null }));
  let session: RideSession | null = null;

  store.subscribe((state, previousState) => {
    if (isRideActive(state) !== isRideActive(previousState))
      deviceManager.setRideActive(isRideActive(state));
  });

  const dispatchInput = (input: PlayerInput) => session?.dispatchInput(input);

  function summarizeState(state: PlayerState, samples: readonly Sample[]): RideSummary {
    return summarizeRide(selectRideHeader(state), samples, { maxHr: options.getMaxHr() });
  }

  function restoreState({ checkpoint, samples, distanceM }: UnfinishedRide): PlayerState {
    const progress = { checkpoint, elapsedSec: samples.length, distanceM };
    return restorePlayerState(progress, clock.getMonotonicMs(), clock.getEpochMs());
  }

  function publishState(state: PlayerState, sampleLog: SampleLog) {
    const previousRide = store.getState();
    const ride = selectLiveRide(state, sampleLog);
    // The effort rating is all that can change in a finished ride.
    const isSummaryCurrent = previousRide.summary?.effortRating === state.effortRating;
    const summary =
      state.finishReason &&
      (isSummaryCurrent ? previousRide.summary : summarizeState(state, sampleLog.samples));
    store.setState({ ...ride, summary });
    emitRideEvents(events, previousRide, ride);
  }

  function reportWriteResult(hasStorageFailure: boolean) {
    if (hasStorageFailure !== store.getState().hasStorageFailure)
      store.setState({ hasStorageFailure });
  }

  function closeSession() {
    session?.closeSession();
    session = null;
    store.setState(idleState);
  }

  function openSession(initialState: PlayerState, storedSamples: readonly Sample[]) {
    closeSession();
    store.setState({ interruptedRide: null });
    session = startRideSession({
      ...options,
      initialState,
      storedSamples,
      publishState,
      reportWriteResult,
    });
  }

  return {
    store,
    events,
    pauseRide: () => dispatchInput({ type: 'pause' }),
    resumeRide: () => dispatchInput({ type: 'resume' }),
    skipSegment: () => dispatchInput({ type: 'skip' }),
    stepBack: () => dispatchInput({ type: 'step_back' }),
    extendLastSegment: () => dispatchInput({ type: 'extend' }),
    changeDifficulty: (direction) => dispatchInput({ type: 'change_difficulty', direction }),
    setErgEnabled: (isErgEnabled) => dispatchInput({ type: 'set_erg', isErgEnabled }),
    setManualTarget: (targetPowerW) => dispatchInput({ type: 'set_manual_target', targetPowerW }),
    finishRide: () => dispatchInput({ type: 'finish' }),
    reopenRide: () => dispatchInput({ type: 'reopen' }),
    setEffortRating: (effortRating) => dispatchInput({ type: 'rate_effort', effortRating }),

    startRide({ program: { description, segments, ...program }, ftpW, isPowerMatching }) {
      const startTime = dayjs(clock.getEpochMs());
      const dates = {
        startedAt: startTime.toISOString(),
        localDate: startTime.format('YYYY-MM-DD'),
      };
      const setup = { rideId: options.createRideId(), ...dates, program, ftpW, isPowerMatching };
      openSession(createPlayerState(setup, segments, clock.getMonotonicMs()), []);
    },

    async saveRide() {
      dispatchInput({ type: 'finish' });
      const savedSession = session;
      const { summary, samples } = store.getState();
      if (!savedSession || !summary) return;
      savedSession.setWritingEnabled(false);
      try {
        await options.storeRide(summary, samples);
      } catch (error) {
        savedSession.setWritingEnabled(session === savedSession);
        throw error;
      }
      if (session === savedSession) closeSession();
    },

    discardRide() {
      if (!session) return;
      session.setWritingEnabled(false);
      // If this fails, the ride is offered as an interrupted ride and can be discarded again.
      repository.deleteRide(session.rideId).catch(() => {});
      closeSession();
    },

    async findInterruptedRide() {
      const ride = await repository.findUnfinishedRide();
      if (session) return;
      // The trainer still holds the target that it had when the app was terminated.
      if (ride) deviceManager.requestTrainerMode({ kind: 'released' });
      const interruptedRide = ride && {
        ...ride,
        summary: summarizeState(restoreState(ride), ride.samples),
      };
      store.setState({ interruptedRide });
    },

    recoverRide() {
      const { interruptedRide } = store.getState();
      if (interruptedRide) openSession(restoreState(interruptedRide), interruptedRide.samples);
    },
  };
}
