import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';
import { useRideController } from '../controller/useRideController';
import { getPlayerSettings } from '../playerSettingsStore';
import { createTonePlayer } from './tonePlayer';

function logCueFailure(error: unknown) {
  console.warn('A countdown cue failed', error);
}

export function useCountdownCues() {
  const { events } = useRideController();
  useEffect(() => {
    const tonePlayer = createTonePlayer();
    const unsubscribe = events.on('countdown', (remainingSec) => {
      const { isSoundEnabled, isVibrationEnabled } = getPlayerSettings();
      const isStart = remainingSec === 0;
      if (isSoundEnabled) tonePlayer.playTone(isStart ? 'start' : 'tick').catch(logCueFailure);
      if (isVibrationEnabled) {
        impactAsync(isStart ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light).catch(
          logCueFailure,
        );
      }
    });
    return () => {
      unsubscribe();
      tonePlayer.dispose();
    };
  }, [events]);
}
