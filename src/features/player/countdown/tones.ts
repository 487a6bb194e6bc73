export const TONE_SAMPLE_RATE_HZ = 16_000;

/** `tick` marks each of the last three seconds of a segment, and `start` the next segment. */
export const TONES = {
  tick: { frequencyHz: 880, durationSec: 0.11 },
  start: { frequencyHz: 1320, durationSec: 0.4 },
};
export type ToneName = keyof typeof TONES;

export interface TonePlayer {
  playTone: (toneName: ToneName) => Promise<void>;
  dispose: () => void;
}

const PEAK_AMPLITUDE = 0.6;
/** Without an attack and a release, the edges of a tone click. */
const ATTACK_SEC = 0.005;

/** Returns mono samples from −1 to 1. */
export function synthesizeTone(toneName: ToneName): Float32Array<ArrayBuffer> {
  const { frequencyHz, durationSec } = TONES[toneName];
  return Float32Array.from({ length: durationSec * TONE_SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeSec = sampleIndex / TONE_SAMPLE_RATE_HZ;
    const envelope = Math.min(timeSec / ATTACK_SEC, 1, (2 * (durationSec - timeSec)) / durationSec);
    return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
}
