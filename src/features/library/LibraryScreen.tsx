import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useBottomClearance } from '@/components/navigation/useBottomClearance';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { VirtualList } from '@/components/ui/VirtualList';
import { ImportWorkoutsButton } from '@/features/imports/ImportWorkoutsButton';
import { useOwnWorkouts } from '@/features/imports/ownWorkouts';
import { InterruptedRideBanner } from '@/features/player/controller/InterruptedRideBanner';
import { GUTTER, MAX_WIDTH } from '@/theme/tokens';
import { LibraryControls } from './list/LibraryControls';
import { INITIAL_FILTER, selectWorkouts } from './list/libraryFilter';
import { ROW_MARGIN, WorkoutRow } from './list/WorkoutRow';

const MIN_COLUMN_WIDTH = 360;

export function LibraryScreen() {
  const listWidth = Math.min(useWindowDimensions().width, MAX_WIDTH.wide);
  const columnCount = Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH));
  const bottomClearance = useBottomClearance();
  const ownWorkouts = useOwnWorkouts((state) => state.workouts);
  const [filter, setFilter] = useState(INITIAL_FILTER);
  // As a key, this clears the text that the search field holds.
  const [resetCount, setResetCount] = useState(0);
  const workouts = selectWorkouts(ownWorkouts, filter);

  function resetFilter() {
    setFilter(INITIAL_FILTER);
    setResetCount(resetCount + 1);
  }

  return (
    <Screen title="Library" maxWidth="wide" isScrollable={false} actions={<ImportWorkoutsButton />}>
      <Column fill style={styles.list}>
        <VirtualList
          data={workouts}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <WorkoutRow workout={item} />}
          keyboardDismissMode={Platform.select({ native: 'on-drag' })}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: GUTTER - ROW_MARGIN,
            paddingBottom: bottomClearance,
          }}
          ListHeaderComponent={
            <Column gap="md" style={styles.header}>
              <InterruptedRideBanner />
              <LibraryControls
                key={resetCount}
                filter={filter}
                matchCount={workouts.length}
                isWide={columnCount > 1}
                hasOwnWorkouts={ownWorkouts.length > 0}
                onChange={(changes) => setFilter((current) => ({ ...current, ...changes }))}
              />
            </Column>
          }
          ListEmptyComponent={
            <StatusView
              icon={SearchX}
              title="No workouts match"
              message="Try another name, category or duration."
            >
              <Button label="Reset filters" onPress={resetFilter} />
            </StatusView>
          }
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -GUTTER },
  header: { paddingHorizontal: ROW_MARGIN },
});
