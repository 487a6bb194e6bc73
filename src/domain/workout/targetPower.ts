import type { Segment } from './workout';

/** Returns the percentage of FTP at `offsetSec` from the start of `segment`. */
export function interpolateSegmentPct(
  { startPct, endPct, durationSec }: Pick<Segment, 'startPct' | 'endPct' | 'durationSec'>,
  offsetSec: number,
): number {
  return startPct + ((endPct - startPct) * offsetSec) / durationSec;
}

/** Multiplies before dividing: the reverse order rounds 250 W × 44 % × 115 % to 126, not 127. */
export function calculateTargetPower(ftpW: number, ftpPct: number, difficultyPct = 100): number {
  return Math.round((ftpW * ftpPct * difficultyPct) / 10_000);
}
