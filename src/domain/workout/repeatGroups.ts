import type { Segment } from './workout';

export interface RepeatGroup {
  kind: 'repeat';
  repeatCount: number;
  /** One repetition, which may contain repeats of its own. */
  children: SegmentGroup[];
  /** Played between repetitions, and not after the last. */
  recovery: Segment | null;
}
export type SegmentGroup = { kind: 'segment'; segment: Segment } | RepeatGroup;

/** The most segments in one repetition. It keeps the search linear in the segment count. */
const MAX_PERIOD = 120;

interface RepeatMatch {
  period: number;
  repeatCount: number;
  segmentCount: number;
  recovery: Segment | null;
}

function haveSameTarget(first: Segment, second: Segment | undefined): boolean {
  return (
    first.durationSec === second?.durationSec &&
    first.startPct === second.startPct &&
    first.endPct === second.endPct &&
    first.cadenceTarget === second.cadenceTarget &&
    first.role === second.role &&
    first.isFreeRide === second.isFreeRide
  );
}

function matchRepeat(
  segments: readonly Segment[],
  startIndex: number,
  period: number,
): RepeatMatch {
  let endIndex = startIndex + period;
  while (haveSameTarget(segments[endIndex - period]!, segments[endIndex])) endIndex++;
  const lastSegment = segments[startIndex + period - 1]!;
  const recovery = period > 1 && lastSegment.role === 'recovery' ? lastSegment : null;
  const omittedCount = recovery ? 1 : 0;
  const repeatCount = Math.floor((endIndex - startIndex + omittedCount) / period);
  return { period, repeatCount, segmentCount: repeatCount * period - omittedCount, recovery };
}

/** Returns the repeat at `startIndex` that covers most segments; a tie takes the shortest period. */
function findLongestRepeat(segments: readonly Segment[], startIndex: number): RepeatMatch | null {
  if (segments[startIndex]!.role === 'recovery') return null;
  const maxPeriod = Math.min(MAX_PERIOD, (segments.length - startIndex + 1) / 2);
  let longestMatch: RepeatMatch | null = null;
  for (let period = 1; period <= maxPeriod; period++) {
    // A multiple of the period within the matched run would rescan that run and end where it ends.
    if (longestMatch && period % longestMatch.period === 0 && period <= longestMatch.segmentCount) {
      continue;
    }
    const match = matchRepeat(segments, startIndex, period);
    if (match.repeatCount > 1 && match.segmentCount > (longestMatch?.segmentCount ?? 0)) {
      longestMatch = match;
    }
  }
  return longestMatch;
}

/** Folds consecutive repetitions into nested groups, such as 3 sets of 13 efforts. Ignores labels. */
export function groupRepeats(segments: readonly Segment[]): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  for (let index = 0; index < segments.length;) {
    const match = findLongestRepeat(segments, index);
    if (match) {
      const { period, repeatCount, recovery } = match;
      const children = groupRepeats(segments.slice(index, index + period - (recovery ? 1 : 0)));
      groups.push({ kind: 'repeat', repeatCount, children, recovery });
    } else {
      groups.push({ kind: 'segment', segment: segments[index]! });
    }
    index += match?.segmentCount ?? 1;
  }
  return groups;
}
