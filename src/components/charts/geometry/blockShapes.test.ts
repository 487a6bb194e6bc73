import { describe, expect, it } from 'vitest';
import { layOutSegments } from './blocks';
import { buildZoneShapes } from './blockShapes';
import { createViewport } from './viewport';

const zoneColors = ['z1', 'z2', 'z3', 'z4', 'z5', 'z6', 'z7'];

function buildShapes(steps, timeRange, width = timeRange[1] - timeRange[0]) {
  const blocks = layOutSegments(
    steps.map(([durationSec, startPct, endPct = startPct]) => ({ durationSec, startPct, endPct })),
  );
  const viewport = createViewport(timeRange, 200, { width, height: 200 });
  return buildZoneShapes(blocks, viewport, { keyPrefix: 'test', zoneColors });
}

describe('buildZoneShapes', () => {
  it('returns one shape per zone for any number of segments', () => {
    const steps = Array.from({ length: 80 }, (_, index) => [15, index % 2 ? 50 : 130]);
    expect(buildShapes(steps, [0, 1200]).map(({ color }) => color)).toEqual(['z1', 'z6']);
  });

  it('colours a ramp by each zone that it crosses', () => {
    expect(buildShapes([[200, 60, 40]], [0, 200])).toMatchObject([
      { color: 'z1', path: 'M55 200L55 145.5L199 160L199 200Z' },
      { color: 'z2', path: 'M0 200L0 140L55 145.5L55 200Z' },
    ]);
  });

  it('keeps the slope of a ramp that the viewport clips', () => {
    expect(buildShapes([[100, 60, 70]], [20, 50])[0].path).toBe('M0 200L0 138L30 135L30 200Z');
  });

  it('keeps a sprint visible when its duration maps to a fraction of a point', () => {
    expect(buildShapes([[15, 200]], [0, 7200], 100)[0].path).toBe('M0 200L0 0L0.8 0L0.8 200Z');
  });
});
