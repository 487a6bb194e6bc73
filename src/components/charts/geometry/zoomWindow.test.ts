import { describe, expect, it } from 'vitest';
import { calculateWindowStart, calculateZoomDuration } from './zoomWindow';

describe('zoom window', () => {
  it('gives a 15-second effort at least 18 points on a small phone', () => {
    const windowSec = calculateZoomDuration([{ durationSec: 600 }, { durationSec: 15 }], 312);
    expect((15 / windowSec) * 312).toBeGreaterThanOrEqual(18);
  });

  it.each([
    [50, 0],
    [1000, 800],
    [3500, 3000],
  ])('starts the window for cursorSec %i at %i', (cursorSec, expectedStartSec) => {
    expect(calculateWindowStart(cursorSec, 600, 3600)).toBe(expectedStartSec);
  });
});
