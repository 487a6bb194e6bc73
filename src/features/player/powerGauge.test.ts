import { describe, expect, it } from 'vitest';
import { calculateNeedlePct, classifyNeedle } from './powerGauge';

describe('power gauge', () => {
  it.each([
    [300, 300, 'on'],
    [315, 300, 'on'],
    [317, 300, 'above'],
    [283, 300, 'below'],
    [91, 100, 'on'],
    [0, 100, 'below'],
    [0, 0, 'on'],
  ])('classifies %i W at a target of %i W as %s', (powerW, targetPowerW, expectedClass) => {
    expect(classifyNeedle(calculateNeedlePct({ powerW, targetPowerW }))).toBe(expectedClass);
  });

  it('keeps the needle on the gauge, and hides it without both values', () => {
    expect(calculateNeedlePct({ powerW: 1200, targetPowerW: 150 })).toBe(100);
    expect(calculateNeedlePct({ powerW: null, targetPowerW: 150 })).toBeNull();
    expect(calculateNeedlePct({ powerW: 150, targetPowerW: null })).toBeNull();
  });
});
