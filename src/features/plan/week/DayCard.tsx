import dayjs from 'dayjs';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getWeekdayName, type LocalDate } from '@/domain/calendar';
import type { CountedRide, PlanDay, PlanWeekItem } from '@/domain/contract/plan';
import { MIN_HEIGHT, SPACE } from '@/theme/tokens';
import { useIsWide } from '@/theme/useIsWide';
import { useTheme } from '@/theme/useTheme';
import type { ItemDrag } from '../drag/useItemDrag';
import { formatRideLoad } from '../planText';
import { PlanItemEntry } from './PlanItemEntry';

interface DayCardProps {
  day: PlanDay;
  today: LocalDate;
  drag: ItemDrag;
  onEditItem: (item: PlanWeekItem) => void;
}

function UnplannedRideEntry({
  ride,
  replacedItem,
}: {
  ride: CountedRide;
  replacedItem?: PlanWeekItem;
}) {
  const separator = useIsWide() ? '\n' : ' · ';
  return (
    <Touchable onPress={() => router.navigate(`/history/${ride.id}`)} style={styles.ride}>
      <Text variant="strong">{ride.name}</Text>
      <Text variant="detail">
        {formatRideLoad(ride)}
        {separator}
        <Text variant="label" tone="accent">
          {replacedItem ? 'Done' : 'Done, unplanned'}
        </Text>
      </Text>
      {replacedItem && <Text variant="detail">In place of {replacedItem.name}.</Text>}
    </Touchable>
  );
}

/** A row of the week on a phone, and a column of it on a wide window. */
export function DayCard({
  day: { date, items, rides, restReason },
  today,
  drag,
  onEditItem,
}: DayCardProps) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const isToday = date === today;
  const dateTone = isToday ? 'accent' : 'secondary';
  const dropState = drag.getDropState(date);
  const replacedItem = items.find(({ isReplaced }) => isReplaced);
  const shownItems = items.filter(({ rideId }) => !replacedItem || rideId !== replacedItem.rideId);
  const unplannedRides = rides.filter(({ id }) => shownItems.every(({ rideId }) => rideId !== id));
  return (
    <Card
      ref={(view) => drag.registerDayView(date, view)}
      isTinted={dropState === 'hovered'}
      role="group"
      aria-label={getWeekdayName(date) + (isToday ? ', today' : '')}
      testID="plan-day"
      style={[
        isWide ? styles.column : styles.row,
        styles.card,
        (dropState ? dropState !== 'refused' : isToday) && { borderColor: colors.accent },
        dropState && dropStyles[dropState],
      ]}
    >
      <View style={isWide ? styles.dateHeader : styles.dateGutter}>
        <Text variant="overline" tone={dateTone}>
          {dayjs(date).format('ddd')}
        </Text>
        <Text variant="cardTitle" tone={dateTone}>
          {dayjs(date).date()}
        </Text>
      </View>
      <Column gap="lg" style={styles.entries} fill={!isWide}>
        {shownItems.map((item) => (
          <PlanItemEntry
            key={item.id}
            item={item}
            ride={rides.find(({ id }) => id === item.rideId)}
            today={today}
            drag={drag}
            onEdit={onEditItem}
          />
        ))}
        {unplannedRides.map((ride) => (
          <UnplannedRideEntry
            key={ride.id}
            ride={ride}
            replacedItem={items.find(({ rideId }) => rideId === ride.id)}
          />
        ))}
        {items.length === 0 && rides.length === 0 && (
          <View>
            <Text variant="strong">Rest day</Text>
            <Text variant="detail">{restReason}</Text>
          </View>
        )}
      </Column>
    </Card>
  );
}

const dropStyles = StyleSheet.create({
  allowed: { borderStyle: 'dashed' },
  hovered: { borderStyle: 'solid' },
  refused: { opacity: 0.4 },
});

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  row: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.md, paddingLeft: SPACE.sm },
  column: { flex: 1, padding: SPACE.md },
  dateGutter: { minWidth: 44, alignItems: 'center', paddingTop: 3 },
  dateHeader: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  entries: { flexGrow: 1 },
  ride: { minHeight: MIN_HEIGHT.control },
});
