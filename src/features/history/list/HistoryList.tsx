import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useBottomClearance } from '@/components/navigation/useBottomClearance';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/calendar';
import { formatClockTime, formatCount } from '@/domain/units';
import { useToday } from '@/services/useToday';
import { SPACE } from '@/theme/tokens';
import { DeleteRideSheet } from '../DeleteRideSheet';
import { formatWeekTitle } from '../rideText';
import {
  groupRidesByWeek,
  type HistoryItem,
  type HistoryRide,
  type WeekTotals,
} from './historyItems';
import { SwipeableRideRow } from './SwipeableRideRow';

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
  const bottomClearance = useBottomClearance();
  const [rideToDelete, setRideToDelete] = useState<HistoryRide | null>(null);

  const renderItem = ({ item }: { item: HistoryItem }) =>
    item.kind === 'week' ? (
      <WeekHeading week={item.week} today={today} />
    ) : (
      <View style={styles.row}>
        <SwipeableRideRow
          ride={item.ride}
          today={today}
          onOpen={() => router.push(`/history/${item.ride.id}`)}
          onDelete={() => setRideToDelete(item.ride)}
        />
      </View>
    );

  return (
    <GestureHandlerRootView>
      <FlashList
        data={groupRidesByWeek(rides)}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={notices}
        // By default a ride that is added at the top would be left above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomClearance }}
      />
      {rideToDelete && (
        <DeleteRideSheet ride={rideToDelete} onClose={() => setRideToDelete(null)} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  row: { paddingBottom: SPACE.sm },
});
