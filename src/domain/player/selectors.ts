import type { RideHeader } from '../ride/ride';
import { calculateTargetPower, interpolateSegmentPct } from '../workout/targetPower';
import { getLoadFraction } from './loadRelease';
import type { PlayerState } from './playerState';
import { applyPowerMatch } from './powerMatch';
import { getExpiryMs, getLiveAverage } from './readingWindow';
import { LIVE_METRICS } from './sensors';
import { canExtendLastSegment, listLaps } from './timeline';
import type { TrainerMode } from './trainerMode';

export function isTimerRunning({ pauseReason, finishReason }: PlayerState): boolean {
  return pauseReason === null && finishReason === null;
}

export function canExtendRide({ setup, timeline }: PlayerState): boolean {
  return setup.program.mode === 'workout' && canExtendLastSegment(timeline);
}

export function selectLivePower({ sensors, nowMs }: PlayerState): number | null {
  return getLiveAverage(sensors.powerW, nowMs);
}

/** Returns the target of the second in progress; null where the rider chooses the effort. */
export function selectTargetPower(state: PlayerState): number | null {
  const { lapSegment, lapStartT } = state.timeline;
  if (lapSegment.isFreeRide) return state.manualTargetW;
  const ftpPct = interpolateSegmentPct(lapSegment, state.elapsedSec - lapStartT);
  return calculateTargetPower(state.setup.ftpW, ftpPct, state.difficultyPct);
}

export function selectTrainerMode(state: PlayerState): TrainerMode {
  if (!isTimerRunning(state)) return { kind: 'released' };
  const targetPowerW = selectTargetPower(state);
  if (!state.isErgEnabled || targetPowerW === null) return { kind: 'flat_road' };
  if (state.loadRelease.isReleased) return { kind: 'released' };
  const matchedPowerW = applyPowerMatch(state.powerMatch, targetPowerW);
  return {
    kind: 'erg',
    targetPowerW: Math.round(matchedPowerW * getLoadFraction(state.loadRelease)),
  };
}

/** Returns whether a trainer holds the rider to the target, or would but for a load release. */
export function isUnderErgControl(state: PlayerState): boolean {
  return (
    state.isErgEnabled && state.trainerStatus === 'controlled' && selectTargetPower(state) !== null
  );
}

export function selectSecondEndMs({ nowMs, partialSecondMs }: PlayerState): number {
  return nowMs + (1000 - partialSecondMs);
}

/** Returns the next time at which the state changes without an input; Infinity if there is none. */
export function selectNextDeadlineMs(state: PlayerState): number {
  const expiriesMs = LIVE_METRICS.map((metric) => getExpiryMs(state.sensors[metric]));
  return Math.min(
    isTimerRunning(state) ? selectSecondEndMs(state) : Infinity,
    ...expiriesMs.filter((expiryMs) => expiryMs > state.nowMs),
  );
}

export function selectRideHeader(state: PlayerState): RideHeader {
  const { rideId, program, startedAt, localDate, ftpW } = state.setup;
  return {
    id: rideId,
    source: 'app',
    workoutId: program.id,
    workoutName: program.name,
    workoutCategory: program.category,
    plannedDurationSec: program.durationSec,
    startedAt,
    localDate,
    durationSec: state.elapsedSec,
    distanceM: Math.round(state.odometer.distanceM),
    ftpW,
    difficultyPct: state.difficultyPct,
    effortRating: state.effortRating,
    pauses: state.pauses.filter(({ t }) => t < state.elapsedSec),
    laps: program.mode === 'free_ride' ? [] : listLaps(state.timeline, state.elapsedSec),
  };
}
