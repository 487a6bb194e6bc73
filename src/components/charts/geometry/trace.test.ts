import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTracePath } from './trace';
import { createViewport } from './viewport';

function buildPath(values, width) {
  const viewport = createViewport([0, values.length], 100, { width, height: 100 });
  return buildTracePath({ getValue: (index) => values[index] ?? null, toY: (y) => y }, viewport);
}

const readYValues = (path) => [...path.matchAll(/ ([\d.]+)/g)].map(([, y]) => Number(y));

describe('buildTracePath', () => {
  it('breaks the line at a missing reading, but not at zero', () => {
    expect(buildPath([10, 0, null, 30, 40], 50)).toBe('M5 10L15 0M35 30L45 40');
  });

  it('draws an isolated reading as a dot and nothing without readings', () => {
    expect(buildPath([null, 7, null], 30)).toBe('M15 7L15 7');
    expect(buildPath([null, null], 30)).toBe('');
  });

  it('keeps both extremes within two vertices per point of width at any duration', () => {
    const sampleCountArbitrary = fc.integer({ min: 10, max: 86_400 });
    const property = fc.property(sampleCountArbitrary, fc.nat(), (sampleCount, peakOffset) => {
      const values = Array.from({ length: sampleCount }, (_, index) => 200 + (index % 7));
      values[peakOffset % sampleCount] = 1400;
      values[(peakOffset + 1) % sampleCount] = 0;
      const yValues = readYValues(buildPath(values, 320));
      expect(yValues.length).toBeLessThanOrEqual(640);
      expect(yValues).toEqual(expect.arrayContaining([0, 1400]));
    });
    fc.assert(property, { seed: 4, numRuns: 25 });
  });
});
