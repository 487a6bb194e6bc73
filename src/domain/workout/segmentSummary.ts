import { formatClockTime } from '../units';
import { groupRepeats, type SegmentGroup } from './repeatGroups';
import type { Segment } from './workout';

/** Formats as `45–75`, or as `45` if both values round to it. */
export function formatRange(startValue: number, endValue: number, separator = '–'): string {
  const [start, end] = [Math.round(startValue), Math.round(endValue)];
  return start === end ? `${start}` : `${start}${separator}${end}`;
}

/** Formats as `55→40`, or as `55` for a constant target. */
export function formatRamp(startValue: number, endValue: number): string {
  return formatRange(startValue, endValue, '→');
}

/** Formats as `3:00 at 116 %`. */
export function formatSegmentTarget({
  durationSec,
  startPct,
  endPct,
  isFreeRide,
}: Segment): string {
  const target = isFreeRide ? 'free ride' : `at ${formatRamp(startPct, endPct)} %`;
  return `${formatClockTime(durationSec)} ${target}`;
}

/** Formats as `5 × 3:00 at 116 %` or `3 × (3:00 at 92 %, 1:00 at 108 %)`, without recoveries. */
function formatSegmentGroup(group: SegmentGroup): string {
  if (group.kind === 'segment') return formatSegmentTarget(group.segment);
  const repetition = formatWorkGroups(group.children);
  return `${group.repeatCount} × ${group.children.length > 1 ? `(${repetition})` : repetition}`;
}

function formatWorkGroups(groups: readonly SegmentGroup[]): string {
  return groups
    .filter((group) => group.kind === 'repeat' || group.segment.role === 'work')
    .map(formatSegmentGroup)
    .join(', ');
}

/** Returns the segments from the first work segment to the last. */
export function sliceMainSet(segments: readonly Segment[]): Segment[] {
  const roles = segments.map(({ role }) => role);
  return segments.slice(roles.indexOf('work'), roles.lastIndexOf('work') + 1);
}

export function summarizeMainSet(segments: readonly Segment[]): string {
  return formatWorkGroups(groupRepeats(sliceMainSet(segments)));
}
