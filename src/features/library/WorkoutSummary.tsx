import { useWindowDimensions } from 'react-native';
import { MiniProfile } from '@/components/charts/MiniProfile';
import { Dot } from '@/components/ui/Dot';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { formatMinutes } from '@/domain/units';
import { CATEGORY_LABELS, type Workout } from '@/domain/workout/workout';
import { estimateWorkoutLoad } from '@/domain/workout/workoutLoad';
import { CATEGORY_COLORS } from '@/theme/palettes';

const NARROW_WINDOW_WIDTH = 380;

/** A workout's name, category, duration and TSS beside its profile. */
export function WorkoutSummary({ workout }: { workout: Workout }) {
  const profileWidth = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 80 : 104;
  const tss = Math.round(estimateWorkoutLoad(workout).tss);
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {workout.name}
        </Text>
        <Row gap="sm">
          <Dot color={CATEGORY_COLORS[workout.category]} />
          <Column fill>
            <Text variant="detail">
              {`${CATEGORY_LABELS[workout.category]} · ${formatMinutes(workout.durationSec)} · ${tss} TSS`}
              {!workout.bundled && ' · Imported'}
            </Text>
          </Column>
        </Row>
      </Column>
      <MiniProfile segments={workout.segments} width={profileWidth} height={36} />
    </Row>
  );
}
