import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { Activity, type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useBottomClearance } from '@/components/navigation/useBottomClearance';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/calendar';
import { formatClockTime, formatCount } from '@/domain/units';
import { useToday } from '@/services/useToday';
import { SPACE } from '@/theme/tokens';
import { useIsWide } from '@/theme/useIsWide';
import { DeleteRideSheet } from '../DeleteRideSheet';
import { formatWeekTitle } from '../rideText';
import {
  groupRidesByWeek,
  type HistoryItem,
  type HistoryRide,
  type WeekTotals,
} from './historyItems';
import { SwipeableRideRow } from './SwipeableRideRow';

const WIDE_COLUMN_COUNT = 3;

function WeekHeading({ week, today }: { week: WeekTotals; today: LocalDate }) {
  return (
    <Row wrap justify="space-between" align="baseline" style={styles.heading}>
      <Text variant="overline" headingLevel={2}>
        {formatWeekTitle(week.weekStartDate, today)}
      </Text>
      <Text variant="caption" testID="week-totals">
        {formatCount(week.rideCount, 'ride')} · {formatClockTime(week.durationSec)} · {week.tss} TSS
      </Text>
    </Row>
  );
}

const getItemKey = (item: HistoryItem) =>
  item.kind === 'week' ? item.week.weekStartDate : item.ride.id;

interface HistoryListProps {
  rides: HistoryRide[];
  notices: ReactElement;
}

export function HistoryList({ rides, notices }: HistoryListProps) {
  const today = useToday();
  const columnCount = useIsWide() ? WIDE_COLUMN_COUNT : 1;
  const bottomClearance = useBottomClearance();
  // On web a covered screen has `display: none`. FlashList would measure each row as 0 high and
  // mount them all; a hidden Activity runs no layout effects.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  const [rideToDelete, setRideToDelete] = useState<HistoryRide | null>(null);

  const renderItem = ({ item }: { item: HistoryItem }) =>
    item.kind === 'week' ? (
      <WeekHeading week={item.week} today={today} />
    ) : (
      <View style={styles.cell}>
        <SwipeableRideRow
          ride={item.ride}
          today={today}
          onOpen={() => router.push(`/history/${item.ride.id}`)}
          onDelete={() => setRideToDelete(item.ride)}
        />
      </View>
    );

  return (
    <GestureHandlerRootView style={styles.list}>
      <Activity mode={isCovered ? 'hidden' : 'visible'}>
        <FlashList
          key={columnCount}
          data={groupRidesByWeek(rides)}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={({ kind }) => kind}
          numColumns={columnCount}
          overrideItemLayout={(layout, { kind }) => {
            layout.span = kind === 'week' ? columnCount : 1;
          }}
          ListHeaderComponent={notices}
          ListHeaderComponentStyle={styles.notices}
          // By default a ride that is added at the top would be left above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomClearance }}
        />
      </Activity>
      {rideToDelete && (
        <DeleteRideSheet ride={rideToDelete} onClose={() => setRideToDelete(null)} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Each cell has half of the gap on every side; the list's margin cancels that at its edges.
  list: { flex: 1, marginHorizontal: -SPACE.xs },
  cell: { padding: SPACE.xs },
  heading: { columnGap: SPACE.md, padding: SPACE.xs, paddingTop: SPACE.lg },
  notices: { paddingHorizontal: SPACE.xs },
});
