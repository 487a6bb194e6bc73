import type { Lap, Sample } from '@/domain/ride/ride';
import { formatMinutes } from '@/domain/units';
import { Text } from '../ui/Text';
import { buildRideProfile } from './geometry/chartProfile';
import { InspectableChart } from './InspectableChart';
import { describeRideSecond } from './readouts';
import { useChartColors } from './useChartColors';

interface RideChartProps {
  laps: readonly Lap[];
  samples: readonly Sample[];
  ftpW: number;
  height: number;
}

export function RideChart({ laps, samples, ftpW, height }: RideChartProps) {
  const { foreground, heartRate } = useChartColors();
  const lines = [
    { metric: 'powerW', name: 'Power', color: foreground },
    { metric: 'hr', name: 'Heart rate', color: heartRate },
  ] as const;
  const legend = lines.filter(({ metric }) => samples.some((sample) => sample[metric] !== null));
  if (legend.length === 0 && samples.every(({ targetPowerW }) => targetPowerW === null)) {
    return <Text variant="detail">This ride has no power or heart rate to chart.</Text>;
  }

  const subject = legend.map(({ name }) => name.toLowerCase()).join(' and ') || 'targets';
  return (
    <InspectableChart
      testID="ride-chart"
      profile={buildRideProfile(laps, samples, ftpW)}
      height={height}
      summary={`Ride chart: ${subject} over ${formatMinutes(samples.length)}`}
      legend={legend}
      getReadout={(timeSec) => describeRideSecond(laps, ftpW, samples[timeSec]!)}
    />
  );
}
