import type { Lap, Sample } from '@/domain/ride/ride';
import { formatClockTime } from '@/domain/units';
import { calculateTargetPower, interpolateSegmentPct } from '@/domain/workout/targetPower';
import type { Segment } from '@/domain/workout/workout';
import { getZoneIndex } from '@/domain/workout/zones';
import { layOutSegments } from './geometry/blocks';

/** The description of one inspected second. */
export interface Readout {
  title: string;
  detail: string;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeWorkoutSecond(
  segments: readonly Segment[],
  ftpW: number,
  timeSec: number,
): Readout {
  const blocks = layOutSegments(segments);
  const segmentIndex = blocks.findIndex(({ endSec }) => timeSec < endSec);
  const segment = segments[segmentIndex]!;
  const ftpPct = interpolateSegmentPct(segment, timeSec - blocks[segmentIndex]!.startSec);
  return {
    title: joinDetails(formatClockTime(timeSec), segment.label),
    detail: segment.isFreeRide
      ? 'No target: ride by feel'
      : joinDetails(
          `Z${getZoneIndex(ftpPct) + 1}`,
          `${Math.round(ftpPct)} % FTP`,
          `${calculateTargetPower(ftpW, ftpPct)} W`,
          segment.cadenceTarget !== null && `${segment.cadenceTarget} rpm`,
        ),
  };
}

export function describeRideSecond(laps: readonly Lap[], ftpW: number, sample: Sample): Readout {
  const { t, powerW, targetPowerW, hr, cadence } = sample;
  const lap = laps.find(({ startT, durationSec }) => t >= startT && t < startT + durationSec);
  const detail = joinDetails(
    powerW !== null && `${Math.round((powerW * 100) / ftpW)} % FTP`,
    powerW !== null && `${powerW} W`,
    hr !== null && `${hr} bpm`,
    cadence !== null && `${cadence} rpm`,
  );
  return {
    title: joinDetails(
      formatClockTime(t),
      lap?.segment.label,
      targetPowerW !== null && `target ${targetPowerW} W`,
    ),
    detail: detail || 'No readings',
  };
}
