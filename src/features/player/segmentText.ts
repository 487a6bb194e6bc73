import { joinDetails } from '@/components/charts/readouts';
import { formatClockTime } from '@/domain/units';
import { formatRamp } from '@/domain/workout/segmentSummary';
import { calculateTargetPower } from '@/domain/workout/targetPower';
import type { Segment } from '@/domain/workout/workout';
import { getZoneIndex, type ZoneIndex } from '@/domain/workout/zones';
import type { LiveRide } from './controller/rideController';

export function selectTargetZone({ targetPowerW, ftpW }: LiveRide): ZoneIndex | null {
  return targetPowerW === null ? null : getZoneIndex((targetPowerW * 100) / ftpW);
}

/** Formats as `Z3 · 90 % · 90 rpm`, at the present difficulty. */
export function describeSegment(
  segment: Segment,
  zoneIndex: ZoneIndex | null,
  difficultyPct: number,
) {
  const scalePct = (ftpPct: number) => Math.round((ftpPct * difficultyPct) / 100);
  return joinDetails(
    zoneIndex === null ? 'No target: ride by feel' : `Z${zoneIndex + 1}`,
    !segment.isFreeRide && `${formatRamp(scalePct(segment.startPct), scalePct(segment.endPct))} %`,
    segment.cadenceTarget !== null && `${segment.cadenceTarget} rpm`,
  );
}

/** Formats as `1:00 at 270 W`. */
export function describeNextSegment(segment: Segment, ftpW: number, difficultyPct: number) {
  const toWatts = (ftpPct: number) => calculateTargetPower(ftpW, ftpPct, difficultyPct);
  const target = segment.isFreeRide
    ? 'by feel'
    : `at ${formatRamp(toWatts(segment.startPct), toWatts(segment.endPct))} W`;
  return `${formatClockTime(segment.durationSec)} ${target}`;
}
