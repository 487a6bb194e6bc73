import type { SegmentGroup } from '../../workout/repeatGroups';
import { stripLabelNumber, type Step } from '../../workout/steps';
import { interpolateSegmentPct } from '../../workout/targetPower';
import type { Segment } from '../../workout/workout';

/** The structure of platforms that have repeats but no ramps. */
export type StepBlock = Step | { repeatCount: number; blocks: StepBlock[] };

export interface BlockOptions {
  maxRampStepCount: number;
  canNestRepeats: boolean;
}

/** These platforms take a cadence range, not a single value. */
export const CADENCE_MARGIN_RPM = 5;
const MIN_RAMP_STEP_SEC = 60;

export function buildStepBlocks(
  groups: readonly SegmentGroup[],
  options: BlockOptions,
): StepBlock[] {
  return groups.flatMap((group) => convertGroup(group, options));
}

function convertGroup(group: SegmentGroup, options: BlockOptions): StepBlock[] {
  if (group.kind === 'segment') return splitRamp(group.segment, options);
  const blocks = buildStepBlocks(group.children, options);
  if (!group.recovery) return repeatBlocks(blocks, group.repeatCount, options);
  const blocksWithRecovery = [...blocks, ...splitRamp(group.recovery, options)];
  return [...repeatBlocks(blocksWithRecovery, group.repeatCount - 1, options), ...blocks];
}

function repeatBlocks(
  blocks: StepBlock[],
  repeatCount: number,
  options: BlockOptions,
): StepBlock[] {
  const canRepeat = options.canNestRepeats || blocks.every((block) => !('blocks' in block));
  return canRepeat && repeatCount > 1
    ? [{ repeatCount, blocks }]
    : Array.from({ length: repeatCount }, () => blocks).flat();
}

/** Returns consecutive parts of a ramp, or a steady segment as one step. */
function splitRamp(segment: Segment, { maxRampStepCount }: BlockOptions): Step[] {
  const maxStepCount = segment.startPct === segment.endPct ? 1 : maxRampStepCount;
  const stepCount = Math.min(
    maxStepCount,
    Math.floor(segment.durationSec / MIN_RAMP_STEP_SEC) || 1,
  );
  const getOffsetSec = (index: number) => Math.round((segment.durationSec * index) / stepCount);
  return Array.from({ length: stepCount }, (_, index) => ({
    ...segment,
    label: stripLabelNumber(segment.label),
    durationSec: getOffsetSec(index + 1) - getOffsetSec(index),
    startPct: interpolateSegmentPct(segment, getOffsetSec(index)),
    endPct: interpolateSegmentPct(segment, getOffsetSec(index + 1)),
  }));
}
