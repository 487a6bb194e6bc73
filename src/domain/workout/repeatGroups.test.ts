import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findBundledWorkout } from './library';
import { groupRepeats, type SegmentGroup } from './repeatGroups';
import { formatSegmentTarget, summarizeMainSet } from './segmentSummary';
import { createRecovery, createWork, indexSteps } from './steps';

function expandGroup(group: SegmentGroup): string[] {
  if (group.kind === 'segment') return [formatSegmentTarget(group.segment)];
  return Array.from({ length: group.repeatCount }).flatMap((_, index) => [
    ...(index > 0 && group.recovery ? [formatSegmentTarget(group.recovery)] : []),
    ...group.children.flatMap(expandGroup),
  ]);
}

it.each([
  ['vo2max-5x3-45', '5 × 3:00 at 116 %'],
  ['threshold-2x20-60', '2 × 20:00 at 97 %'],
  ['30-15s-3x13-60', '3 × 13 × 0:30 at 120 %'],
  ['over-unders-3x12-60', '3 × 3 × (3:00 at 92 %, 1:00 at 108 %)'],
  ['vo2max-ladder-5-5-4-4-3-3-60', '2 × 5:00 at 109 %, 2 × 4:00 at 112 %, 2 × 3:00 at 115 %'],
  ['threshold-ladder-7-5-4-30', '7:00 at 96 %, 5:00 at 99 %, 4:00 at 102 %'],
])('groups the main set of %s as %s', (workoutId, expectedSummary) => {
  expect(summarizeMainSet(findBundledWorkout(workoutId)!.segments)).toBe(expectedSummary);
});

it('returns groups that expand to the original segments', () => {
  const stepArbitrary = fc.constantFrom(
    createWork('Effort', 30, 120),
    createWork('Effort', 60, [90, 110]),
    createRecovery(15),
    createRecovery(300),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
      const segments = indexSteps(steps);
      expect(groupRepeats(segments).flatMap(expandGroup)).toEqual(
        segments.map(formatSegmentTarget),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
