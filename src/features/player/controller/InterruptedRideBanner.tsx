import { router, useIsFocused } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatClockTime } from '@/domain/units';
import { isRideActive } from './rideController';
import { useRideController, useRideState } from './useRideController';

/** Offers the way back into a ride that is neither saved nor discarded; otherwise renders nothing. */
export function InterruptedRideBanner() {
  const controller = useRideController();
  const isFocused = useIsFocused();
  const hasCurrentRide = useRideState(({ status }) => status !== 'idle');
  const isActive = useRideState(isRideActive);
  const workoutName = useRideState((state) => state.workoutName);
  const interruptedRide = useRideState((state) => state.interruptedRide);

  useEffect(() => {
    // If storage is unavailable, History and the player say so.
    if (!hasCurrentRide) controller.findInterruptedRide().catch(() => {});
  }, [controller, hasCurrentRide]);

  function openRide() {
    controller.recoverRide();
    router.push(isRideActive(controller.store.getState()) ? '/ride/player' : '/ride/summary');
  }

  function endRide() {
    controller.recoverRide();
    controller.finishRide();
    router.push('/ride/summary');
  }

  if (!isFocused || (!hasCurrentRide && !interruptedRide)) return null;

  const canContinue = interruptedRide ? !interruptedRide.checkpoint.finishReason : isActive;
  const summary = interruptedRide?.summary;
  return (
    <Notice
      icon={RotateCcw}
      title={canContinue ? 'You have an unfinished ride' : 'Your last ride is not saved yet'}
      message={
        summary
          ? `${summary.workoutName} · ${formatClockTime(summary.durationSec)} ridden`
          : workoutName
      }
    >
      <Button
        testID="recover-ride-button"
        label={canContinue ? 'Continue ride' : 'Review and save'}
        variant="accent"
        isCompact
        onPress={openRide}
      />
      {canContinue && (
        <Button label="Save or discard" variant="plain" isCompact onPress={endRide} />
      )}
    </Notice>
  );
}
