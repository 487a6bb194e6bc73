import { StyleSheet } from 'react-native';
import { WorkoutChart } from '@/components/charts/WorkoutChart';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { calculateMeanPct } from '@/domain/workout/steps';
import type { Workout } from '@/domain/workout/workout';
import { estimateWorkoutLoad } from '@/domain/workout/workoutLoad';
import { useIsWide } from '@/theme/useIsWide';

export function WorkoutOverview({ workout, ftpW }: { workout: Workout; ftpW: number }) {
  const chartHeight = useIsWide() ? 280 : 170;
  const { tss, intensityFactor } = estimateWorkoutLoad(workout);
  const meanPowerW = (ftpW * calculateMeanPct(workout.segments)) / 100;
  const workKj = Math.round((meanPowerW * workout.durationSec) / 1000);
  return (
    <>
      <Card isTinted>
        <Row gap="sm" align="flex-start">
          <Figure
            label="Time"
            unit="min"
            style={styles.time}
            variant="metric"
            value={Math.round(workout.durationSec / 60)}
          />
          <Figure
            label="TSS"
            term="tss"
            variant="metric"
            value={Math.round(tss)}
            testID="workout-tss"
          />
          <Figure label="IF" term="if" variant="metric" value={intensityFactor.toFixed(2)} />
        </Row>
        <Text variant="detail">
          Estimated at your FTP of {ftpW} W · {workKj} kJ
        </Text>
      </Card>
      <Card>
        <WorkoutChart segments={workout.segments} ftpW={ftpW} height={chartHeight} />
        {workout.description !== '' && <Text>{workout.description}</Text>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1.3 },
});
