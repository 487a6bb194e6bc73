import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { RAMP_TEST_PROGRAM } from '@/domain/player/rampTest';
import { FREE_RIDE_PROGRAM } from '@/domain/player/rideProgram';
import { formatCount } from '@/domain/units';
import { CATEGORY_LABELS, WORKOUT_CATEGORIES } from '@/domain/workout/workout';
import { GUTTER, SPACE } from '@/theme/tokens';
import { openPreRideCheck } from '../workoutRoutes';
import { DurationSlider } from './DurationSlider';
import type { LibraryFilter } from './libraryFilter';
import { SearchField } from './SearchField';

const SCOPE_LABELS = { all: 'All', own: 'My workouts', ...CATEGORY_LABELS };
const SCOPES = ['all', 'own', ...WORKOUT_CATEGORIES] as const;

interface LibraryControlsProps {
  filter: LibraryFilter;
  matchCount: number;
  hasOwnWorkouts: boolean;
  isWide: boolean;
  onChange: (changes: Partial<LibraryFilter>) => void;
}

export function LibraryControls({
  filter,
  matchCount,
  hasOwnWorkouts,
  isWide,
  onChange,
}: LibraryControlsProps) {
  const scopes = SCOPES.filter(
    (scope) => scope !== 'own' || hasOwnWorkouts || filter.scope === 'own',
  );
  const slider = (
    <DurationSlider
      range={filter.minuteRange}
      onChange={(minuteRange) => onChange({ minuteRange })}
    />
  );
  return (
    <Column gap="sm">
      <Row gap="xxl">
        <Column fill>
          <SearchField onSearch={(searchText) => onChange({ searchText })} />
        </Column>
        {isWide && <Column fill>{slider}</Column>}
      </Row>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Category"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {scopes.map((scope) => (
          <Chip
            key={scope}
            label={SCOPE_LABELS[scope]}
            isSelected={scope === filter.scope}
            onPress={() => onChange({ scope })}
          />
        ))}
      </ScrollView>
      <Column>
        {!isWide && slider}
        <Row justify="space-between" wrap>
          <Text variant="overline" role="status" testID="workout-count">
            {formatCount(matchCount, 'workout')}
          </Text>
          <Row>
            {[FREE_RIDE_PROGRAM, RAMP_TEST_PROGRAM].map(({ id, name }) => (
              <Button
                key={id}
                label={name}
                variant="plain"
                isCompact
                style={styles.link}
                onPress={() => openPreRideCheck({ workoutId: id })}
              />
            ))}
          </Row>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -GUTTER },
  chips: { gap: SPACE.sm, paddingHorizontal: GUTTER },
  link: { paddingHorizontal: SPACE.md },
});
