import { useState } from 'react';
import { View } from 'react-native';
import { findPeakPct } from '@/components/charts/geometry/blocks';
import { MiniProfile } from '@/components/charts/MiniProfile';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatClockTime, formatMinutes } from '@/domain/units';
import { CATEGORY_LABELS, type Workout } from '@/domain/workout/workout';
import { estimateWorkoutLoad } from '@/domain/workout/workoutLoad';
import type { ImportPreview } from './importPreview';

/** The list is not virtualized, and a rider can pick a whole directory. */
const MAX_ROW_COUNT = 50;
const PROFILE_HEIGHT = 96;
const THUMBNAIL_SIZE = { width: 96, height: 40 };

export function ImportPreviewContent({ workouts, refusals }: ImportPreview) {
  const Preview = workouts.length === 1 ? WorkoutPreview : WorkoutPreviewRow;
  return (
    <>
      {refusals.map(({ fileName, message }, index) => (
        <Notice key={index} severity="error" title={`Can’t import ${fileName}`} message={message} />
      ))}
      {workouts.slice(0, MAX_ROW_COUNT).map((workout) => (
        <Preview key={workout.id} workout={workout} />
      ))}
      {workouts.length > MAX_ROW_COUNT && (
        <Text variant="detail">and {workouts.length - MAX_ROW_COUNT} more</Text>
      )}
    </>
  );
}

function WorkoutPreview({ workout }: { workout: Workout }) {
  const [width, setWidth] = useState(0);
  const { name, description, category, durationSec, segments } = workout;
  return (
    <>
      <Column>
        <Text variant="strong">{name}</Text>
        <Text variant="detail">
          {CATEGORY_LABELS[category]} · up to {Math.round(findPeakPct(segments))} % of FTP
        </Text>
      </Column>
      <View
        style={{ height: PROFILE_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <MiniProfile segments={segments} width={width} height={PROFILE_HEIGHT} />}
      </View>
      <Row gap="md" align="flex-start">
        <Figure label="Time" value={formatClockTime(durationSec)} />
        <Figure label="TSS" term="tss" value={Math.round(estimateWorkoutLoad(workout).tss)} />
        <Figure label="Steps" value={segments.length} />
      </Row>
      {description !== '' && (
        <Text variant="detail" numberOfLines={4}>
          {description}
        </Text>
      )}
      {segments.some(({ isFreeRide }) => isFreeRide) && (
        <Notice message="In its free-ride segments ERG turns off, and you set the effort with your gears." />
      )}
    </>
  );
}

function WorkoutPreviewRow({ workout }: { workout: Workout }) {
  return (
    <Row gap="md" accessible testID="import-preview-row">
      <Column fill>
        <Text variant="strong">{workout.name}</Text>
        <Text variant="detail">
          {CATEGORY_LABELS[workout.category]} · {formatMinutes(workout.durationSec)}
        </Text>
      </Column>
      <MiniProfile segments={workout.segments} {...THUMBNAIL_SIZE} />
    </Row>
  );
}
