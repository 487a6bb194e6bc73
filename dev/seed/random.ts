import { hash } from 'node:crypto';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniform value from `min` to `max`. */
export type DrawNumber = (min: number, max: number) => number;

/** The same `seedText` gives the same sequence. */
export function createNumberSource(seedText: string): DrawNumber {
  const generator = xoroshiro128plus(hash('sha256', seedText, 'buffer').readInt32BE());
  generator.jump();
  return (min, max) => min + (max - min) * uniformFloat32(generator);
}

export function drawElement<T>(drawNumber: DrawNumber, elements: readonly T[]): T {
  return elements[Math.floor(drawNumber(0, elements.length))]!;
}
