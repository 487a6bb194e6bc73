import { clampToRange } from '@/components/charts/geometry/scale';

/** The on-target band takes this share of the gauge, at its centre. */
export const BAND_WIDTH_PCT = 24;
const TOLERANCE_FRACTION = 0.05;
/** Below 200 W, 5 % is less than the noise of a pedal stroke. */
const MIN_TOLERANCE_W = 10;

/** Returns the needle's position from 0 to 100, where 50 is the target. */
export function calculateNeedlePct({
  powerW,
  targetPowerW,
}: Record<'powerW' | 'targetPowerW', number | null>) {
  if (powerW === null || targetPowerW === null) return null;
  const toleranceW = Math.max(MIN_TOLERANCE_W, targetPowerW * TOLERANCE_FRACTION);
  const offsetPct = ((powerW - targetPowerW) / toleranceW) * (BAND_WIDTH_PCT / 2);
  return Math.round(clampToRange(50 + offsetPct, [0, 100]));
}

export function classifyNeedle(needlePct: number): 'below' | 'on' | 'above' {
  if (Math.abs(needlePct - 50) <= BAND_WIDTH_PCT / 2) return 'on';
  return needlePct < 50 ? 'below' : 'above';
}
