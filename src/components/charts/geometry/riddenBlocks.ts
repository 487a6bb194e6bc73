import type { Block } from './blocks';
import type { Range } from './scale';
import type { Timeline } from './trace';

/** Targets are whole watts, so consecutive steps of one ramp differ by at most 1 W. */
const ROUNDING_TOLERANCE_W = 1;

/**
 * Recovers the targets of one segment as they were ridden. A new block begins wherever the slope
 * of `targetPowerW` breaks, as it does at a change of difficulty.
 */
export function buildTargetBlocks(timeline: Timeline, [minSec, maxSec]: Range, ftpW: number) {
  const getTargetW = (timeSec: number) =>
    timeSec < maxSec ? (timeline[timeSec]?.targetPowerW ?? NaN) : NaN;
  const getStepW = (timeSec: number) => getTargetW(timeSec) - getTargetW(timeSec - 1);

  const blocks: Block[] = [];
  for (let startSec = minSec, endSec; startSec < maxSec; startSec = endSec) {
    endSec = startSec + 1;
    if (Number.isNaN(getTargetW(startSec))) continue;
    const firstStepW = getStepW(endSec);
    while (Math.abs(getStepW(endSec) - firstStepW) <= ROUNDING_TOLERANCE_W) endSec++;
    blocks.push({
      startSec,
      endSec,
      startPct: (getTargetW(startSec) * 100) / ftpW,
      endPct: (getTargetW(endSec - 1) * 100) / ftpW,
      isSegmentEnd: endSec === maxSec,
    });
  }
  return blocks;
}

/** Returns the average power of every `blockSec` seconds that were ridden without a target. */
export function buildAverageBlocks(timeline: Timeline, blockSec: number, ftpW: number) {
  const blocks: Block[] = [];
  for (let startSec = 0; startSec < timeline.length; startSec += blockSec) {
    const endSec = Math.min(startSec + blockSec, timeline.length);
    const powersW = timeline
      .slice(startSec, endSec)
      .flatMap((sample) => (sample?.targetPowerW === null ? (sample.powerW ?? []) : []));
    if (powersW.length === 0) continue;
    const totalW = powersW.reduce((sum, powerW) => sum + powerW, 0);
    const ftpPct = (totalW * 100) / powersW.length / ftpW;
    blocks.push({ startSec, endSec, startPct: ftpPct, endPct: ftpPct, isSegmentEnd: true });
  }
  return blocks;
}

/** Returns the time ranges of `timeline` that were not ridden. */
export function findSkippedRanges(timeline: Timeline): Range[] {
  const ranges: [number, number][] = [];
  for (let timeSec = 0; timeSec < timeline.length; timeSec++) {
    if (timeline[timeSec]) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.[1] === timeSec) lastRange[1]++;
    else ranges.push([timeSec, timeSec + 1]);
  }
  return ranges;
}
