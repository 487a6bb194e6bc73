// Writes the countdown tones to assets/sounds. Run it with `npx tsx scripts/generateSounds.ts`.
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import {
  synthesizeTone,
  TONE_SAMPLE_RATE_HZ,
  TONES,
  type ToneName,
} from '@/features/player/countdown/tones';

for (const toneName of Object.keys(TONES) as ToneName[]) {
  const file = new WaveFile();
  file.fromScratch(1, TONE_SAMPLE_RATE_HZ, '32f', synthesizeTone(toneName));
  file.toBitDepth('16');
  writeFileSync(`assets/sounds/${toneName}.wav`, file.toBuffer());
}
