import { calculateTargetPower } from '@/domain/workout/targetPower';
import type { RideController, RideState } from '../controller/rideController';
import { isErgOn } from '../rideCondition';

const MANUAL_TARGET_STEP_W = 5;

/** Takes over the rider's present power, so that ERG starts without a step in load, but never above FTP. */
function chooseFirstManualTarget({ powerW, ftpW, segment }: RideState): number {
  const targetW = powerW ? Math.min(powerW, ftpW) : calculateTargetPower(ftpW, segment.startPct);
  return Math.round(targetW / MANUAL_TARGET_STEP_W) * MANUAL_TARGET_STEP_W;
}

export function togglePause(controller: RideController) {
  if (controller.store.getState().status === 'paused') controller.resumeRide();
  else controller.pauseRide();
}

export function toggleErg(controller: RideController) {
  const ride = controller.store.getState();
  if (ride.mode !== 'free_ride') controller.setErgEnabled(!ride.isErgEnabled);
  else controller.setManualTarget(isErgOn(ride) ? null : chooseFirstManualTarget(ride));
}

/** Changes the difficulty of a workout, or the manual target of a free ride. */
export function changeIntensity(controller: RideController, direction: 1 | -1) {
  const { mode, manualTargetW } = controller.store.getState();
  if (mode !== 'free_ride') controller.changeDifficulty(direction);
  else if (manualTargetW === null) toggleErg(controller);
  else controller.setManualTarget(manualTargetW + direction * MANUAL_TARGET_STEP_W);
}
