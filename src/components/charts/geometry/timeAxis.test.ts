import { describe, expect, it } from 'vitest';
import { buildTimeLabels } from './timeAxis';
import { createViewport } from './viewport';

describe('buildTimeLabels', () => {
  it.each([
    [[0, 3600], '0:00 15:00 30:00 45:00 1:00:00'],
    [[1790, 2090], '30:00 31:00 32:00 33:00 34:00'],
    [[0, 86_400], '0:00 8:00:00 16:00:00 24:00:00'],
  ])('labels %j at round times that fit 320 points', (timeRange, expectedTexts) => {
    const labels = buildTimeLabels(createViewport(timeRange, 100, { width: 320, height: 100 }));
    expect(labels.map(({ text }) => text).join(' ')).toBe(expectedTexts);
  });
});
