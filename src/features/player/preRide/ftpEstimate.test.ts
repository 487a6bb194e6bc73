import { describe, expect, it } from 'vitest';
import { estimateFtp } from './ftpEstimate';

describe('estimateFtp', () => {
  it.each([
    [2.3, null, 165],
    [3, 58.5, 175],
    [1.7, 140, 145],
    [1.7, 30, 50],
  ])('returns %f W/kg at %s kg as %i W', (wattsPerKg, weightKg, expectedFtpW) => {
    expect(estimateFtp(wattsPerKg, weightKg)).toBe(expectedFtpW);
  });
});
