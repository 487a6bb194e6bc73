import { formatMinutes } from '@/domain/units';
import type { Segment } from '@/domain/workout/workout';
import { getZoneIndex } from '@/domain/workout/zones';
import { ZONE_COLORS } from '@/theme/palettes';
import { findPeakPct, splitAtZoneBoundaries } from './geometry/blocks';
import { buildWorkoutProfile, type ChartProfile } from './geometry/chartProfile';
import { InspectableChart } from './InspectableChart';
import { describeWorkoutSecond } from './readouts';

interface WorkoutChartProps {
  segments: readonly Segment[];
  ftpW: number;
  height: number;
}

function buildZoneLegend({ blocks: { solid = [] } }: ChartProfile) {
  const zoneIndexes = new Set<number>(
    solid
      .flatMap(splitAtZoneBoundaries)
      .map(({ startPct, endPct }) => getZoneIndex((startPct + endPct) / 2)),
  );
  return ZONE_COLORS.flatMap((color, index) =>
    zoneIndexes.has(index) ? { name: `Z${index + 1}`, color } : [],
  );
}

export function WorkoutChart({ segments, ftpW, height }: WorkoutChartProps) {
  const profile = buildWorkoutProfile(segments, ftpW);
  const peakPct = Math.round(findPeakPct(segments));
  return (
    <InspectableChart
      testID="workout-chart"
      profile={profile}
      height={height}
      summary={`Workout profile: ${formatMinutes(profile.durationSec)}, up to ${peakPct} % of FTP`}
      legend={buildZoneLegend(profile)}
      getReadout={(timeSec) => describeWorkoutSecond(segments, ftpW, timeSec)}
    />
  );
}
