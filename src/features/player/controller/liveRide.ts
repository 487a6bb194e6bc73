import type { Emitter } from 'nanoevents';
import { createPlayerState, type PlayerState } from '@/domain/player/playerState';
import { getLiveAverage } from '@/domain/player/readingWindow';
import { FREE_RIDE_PROGRAM } from '@/domain/player/rideProgram';
import { createSampleLog, type SampleLog } from '@/domain/player/sampleLog';
import {
  canExtendRide,
  isUnderErgControl,
  selectLivePower,
  selectTargetPower,
} from '@/domain/player/selectors';
import { LIVE_METRICS } from '@/domain/player/sensors';
import {
  canStepBack,
  getNextSegment,
  getSegmentRemainingSec,
  getTotalDurationSec,
} from '@/domain/player/timeline';
import { INITIAL_PROFILE } from '@/domain/profile';
import type { LiveRide, RideEvents } from './rideController';

const COUNTDOWN_SEC = 3;

export function selectLiveRide(state: PlayerState, sampleLog: SampleLog): LiveRide {
  const { setup, timeline, sensors, nowMs, elapsedSec, pauseReason, finishReason } = state;
  const { tss, workKj } = sampleLog.getMetrics();
  return {
    status: finishReason ? 'finished' : pauseReason ? 'paused' : 'riding',
    pauseReason,
    finishReason,
    mode: setup.program.mode,
    workoutName: setup.program.name,
    ftpW: setup.ftpW,
    powerW: selectLivePower(state),
    hr: getLiveAverage(sensors.hr, nowMs),
    cadence: getLiveAverage(sensors.cadence, nowMs),
    targetPowerW: selectTargetPower(state),
    manualTargetW: state.manualTargetW,
    difficultyPct: state.difficultyPct,
    isErgEnabled: state.isErgEnabled,
    isLoadReleased: state.loadRelease.isReleased && isUnderErgControl(state),
    isTargetsOnly: state.trainerStatus === 'absent',
    elapsedSec,
    totalDurationSec: getTotalDurationSec(timeline),
    segmentRemainingSec: getSegmentRemainingSec(timeline, elapsedSec),
    segmentAvgPowerW: sampleLog.getAveragePowerFrom(timeline.lapStartT),
    tss,
    workKj,
    distanceM: state.odometer.distanceM,
    laps: timeline.laps,
    segment: timeline.lapSegment,
    lapStartT: timeline.lapStartT,
    segments: timeline.segments,
    nextSegment: getNextSegment(timeline),
    canStepBack: canStepBack(timeline),
    canExtend: canExtendRide(state),
    samples: sampleLog.samples,
  };
}

export function createIdleRide(): LiveRide {
  const { ftpW } = INITIAL_PROFILE;
  const program = FREE_RIDE_PROGRAM;
  const setup = { rideId: '', startedAt: '', localDate: '', program, ftpW, isPowerMatching: false };
  const state = createPlayerState(setup, program.segments, 0);
  return { ...selectLiveRide(state, createSampleLog(ftpW)), status: 'idle' };
}

/** A catch-up over several seconds emits no countdown, because those seconds are over. */
export function emitRideEvents(
  events: Emitter<RideEvents>,
  previousRide: LiveRide,
  ride: LiveRide,
) {
  if (previousRide.status === 'idle' || previousRide.status === 'finished') return;
  for (const metric of LIVE_METRICS) {
    if (previousRide[metric] !== null && ride[metric] === null)
      events.emit('sensorDropped', metric);
  }
  const remainingSec = previousRide.segmentRemainingSec - 1;
  if (ride.elapsedSec === previousRide.elapsedSec + 1 && remainingSec <= COUNTDOWN_SEC) {
    events.emit('countdown', remainingSec);
  }
}
