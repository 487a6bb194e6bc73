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
import { formatRideLoad } from '../planText';
import { PlanItemEntry } from './PlanItemEntry';

interface DayCardProps {
  day: PlanDay;
  today: LocalDate;
  onEditItem: (item: PlanWeekItem) => void;
}

function UnplannedRideEntry({ ride }: { ride: CountedRide }) {
  const separator = useIsWide() ? '\n' : ' · ';
  return (
    <Touchable onPress={() => router.navigate(`/history/${ride.id}`)} style={styles.ride}>
      <Text variant="strong">{ride.name}</Text>
      <Text variant="detail">
        {formatRideLoad(ride)}
        {separator}
        <Text variant="label" tone="accent">
          Done, unplanned
        </Text>
      </Text>
    </Touchable>
  );
}

/** A row of the week on a phone, and a column of it on a wide window. */
export function DayCard({
  day: { date, items, rides, restReason },
  today,
  onEditItem,
}: DayCardProps) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const isToday = date === today;
  const dateTone = isToday ? 'accent' : 'secondary';
  const unplannedRides = rides.filter(({ id }) => items.every(({ rideId }) => rideId !== id));
  return (
    <Card
      role="group"
      aria-label={getWeekdayName(date) + (isToday ? ', today' : '')}
      testID="plan-day"
      style={[
        isWide ? styles.column : styles.row,
        isToday && { borderColor: colors.accent, borderWidth: 1 },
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
        {items.map((item) => (
          <PlanItemEntry
            key={item.id}
            item={item}
            ride={rides.find(({ id }) => id === item.rideId)}
            today={today}
            onEdit={onEditItem}
          />
        ))}
        {unplannedRides.map((ride) => (
          <UnplannedRideEntry key={ride.id} ride={ride} />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.md, paddingLeft: SPACE.sm },
  column: { flex: 1, padding: SPACE.md },
  dateGutter: { minWidth: 44, alignItems: 'center', paddingTop: 3 },
  dateHeader: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  entries: { flexGrow: 1 },
  ride: { minHeight: MIN_HEIGHT.control },
});
