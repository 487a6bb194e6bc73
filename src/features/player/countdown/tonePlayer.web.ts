import { synthesizeTone, TONE_SAMPLE_RATE_HZ, type TonePlayer } from './tones';

/** Unlike a media element, Web Audio does not take the audio focus from the rider's music. */
export function createTonePlayer(): TonePlayer {
  let context: AudioContext | undefined;

  return {
    async playTone(toneName) {
      context ??= new AudioContext();
      const samples = synthesizeTone(toneName);
      const buffer = context.createBuffer(1, samples.length, TONE_SAMPLE_RATE_HZ);
      buffer.copyToChannel(samples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
      await context.resume();
    },
    dispose: () => void context?.close(),
  };
}
