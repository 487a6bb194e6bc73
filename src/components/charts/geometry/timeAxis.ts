import { formatClockTime } from '@/domain/units';
import type { Viewport } from './viewport';

export interface AxisLabel {
  /** The centre of the label. */
  x: number;
  text: string;
}

const TICK_INTERVALS_MIN = [0.25, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 240, 480];
const MIN_LABEL_SPACING = 60;

/** Returns labels at the shortest round interval that leaves room for each. */
export function buildTimeLabels({ timeRange: [startSec, endSec], toX }: Viewport): AxisLabel[] {
  const intervalMin = TICK_INTERVALS_MIN.find(
    (minutes) => toX(minutes * 60) - toX(0) >= MIN_LABEL_SPACING,
  );
  if (intervalMin === undefined) return [];
  const intervalSec = intervalMin * 60;
  const labels: AxisLabel[] = [];
  const firstSec = Math.ceil(startSec / intervalSec) * intervalSec;
  for (let timeSec = firstSec; timeSec <= endSec; timeSec += intervalSec) {
    labels.push({ x: toX(timeSec), text: formatClockTime(timeSec) });
  }
  return labels;
}
