import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomClearance } from '@/components/navigation/useBottomClearance';
import { Row } from '@/components/ui/Flex';
import { LoadingView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import { VirtualList } from '@/components/ui/VirtualList';
import { describeDuration } from '@/domain/analysis/wording';
import type { LocalDate } from '@/domain/calendar';
import { formatCount } from '@/domain/units';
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
import { RideRow } from './RideRow';

const WIDE_COLUMN_COUNT = 3;

function WeekHeading({ week, today }: { week: WeekTotals; today: LocalDate }) {
  return (
    <Row wrap justify="space-between" align="baseline" style={styles.heading}>
      <Text variant="overline" headingLevel={2}>
        {formatWeekTitle(week.weekStartDate, today)}
      </Text>
      <Text variant="caption" testID="week-totals">
        {formatCount(week.rideCount, 'ride')} · {describeDuration(week.durationSec)} · {week.tss}{' '}
        TSS
      </Text>
    </Row>
  );
}

const getItemKey = (item: HistoryItem) =>
  item.kind === 'week' ? item.week.weekStartDate : item.ride.id;

export interface HistoryListProps {
  rides: HistoryRide[];
  hasOlderRides: boolean;
  onEndReached: () => void;
  notices: ReactElement;
  RowComponent?: typeof RideRow;
}

export function HistoryList({
  rides,
  hasOlderRides,
  onEndReached,
  notices,
  RowComponent = RideRow,
}: HistoryListProps) {
  const today = useToday();
  const columnCount = useIsWide() ? WIDE_COLUMN_COUNT : 1;
  const bottomClearance = useBottomClearance();
  const items = groupRidesByWeek(rides);
  const [rideToDelete, setRideToDelete] = useState<HistoryRide | null>(null);

  const renderItem = ({ item }: { item: HistoryItem }) =>
    item.kind === 'week' ? (
      <WeekHeading week={item.week} today={today} />
    ) : (
      <View style={styles.cell}>
        <RowComponent
          ride={item.ride}
          today={today}
          onOpen={() => router.push(`/history/${item.ride.id}`)}
          onDelete={() => setRideToDelete(item.ride)}
        />
      </View>
    );

  return (
    <View style={styles.list}>
      <VirtualList
        key={columnCount}
        data={items}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={({ kind }) => kind}
        numColumns={columnCount}
        overrideItemLayout={(layout, { kind }) => {
          layout.span = kind === 'week' ? columnCount : 1;
        }}
        ListHeaderComponent={notices}
        ListHeaderComponentStyle={styles.notices}
        ListFooterComponent={hasOlderRides ? <LoadingView label="Loading older rides…" /> : null}
        contentContainerStyle={{ paddingBottom: bottomClearance }}
      />
      {rideToDelete && (
        <DeleteRideSheet ride={rideToDelete} onClose={() => setRideToDelete(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Each cell has half of the gap on every side; the list's margin cancels that at its edges.
  list: { flex: 1, marginHorizontal: -SPACE.xs },
  cell: { padding: SPACE.xs },
  heading: { columnGap: SPACE.md, padding: SPACE.xs, paddingTop: SPACE.lg },
  notices: { paddingHorizontal: SPACE.xs },
});
