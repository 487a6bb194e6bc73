import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { TonePlayer } from './tones';

// Deactivating the audio session after each tone would interrupt a video that the rider watches.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** Plays the files that scripts/generateSounds.ts writes. */
export function createTonePlayer(): TonePlayer {
  const players = {
    tick: createAudioPlayer(require('@assets/sounds/tick.wav') as number, PLAYER_OPTIONS),
    start: createAudioPlayer(require('@assets/sounds/start.wav') as number, PLAYER_OPTIONS),
  };
  let audioModeChange: Promise<void> | undefined;

  return {
    async playTone(toneName) {
      await (audioModeChange ??= setAudioModeAsync({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode: true,
      }));
      await players[toneName].seekTo(0);
      players[toneName].play();
    },
    dispose() {
      for (const player of Object.values(players)) player.release();
    },
  };
}
