import { describe, expect, it } from 'vitest';
import { describeNextSegment, describeSegment } from './segmentText';

const steadySegment = { durationSec: 60, startPct: 90, endPct: 90, cadenceTarget: 95 };

describe('segment text', () => {
  it.each([
    [{}, 3, 'Z4 · 99 % · 95 rpm', '1:00 at 248 W'],
    [{ startPct: 50, cadenceTarget: null }, 1, 'Z2 · 55→99 %', '1:00 at 138→248 W'],
    [{ isFreeRide: true }, null, 'No target: ride by feel · 95 rpm', '1:00 by feel'],
  ])(
    'describes %j at a difficulty of 110',
    (changes, zoneIndex, expectedText, expectedNextText) => {
      const segment = { ...steadySegment, ...changes };
      expect(describeSegment(segment, zoneIndex, 110)).toBe(expectedText);
      expect(describeNextSegment(segment, 250, 110)).toBe(expectedNextText);
    },
  );
});
