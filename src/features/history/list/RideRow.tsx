import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { MISSING_VALUE } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { describeDuration } from '@/domain/analysis/wording';
import type { LocalDate } from '@/domain/calendar';
import { UploadBadge } from '@/features/sync/UploadBadge';
import { ZONE_COLORS } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';
import { formatRideStart, formatTss } from '../rideText';
import type { HistoryRide } from './historyItems';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete ride' }];

/** Decorative: Ride detail has the same figures as text. */
function ZoneStrip({ timeInZoneSec }: Pick<HistoryRide, 'timeInZoneSec'>) {
  return (
    <View style={styles.zoneStrip}>
      {ZONE_COLORS.map((color, zoneIndex) => (
        <View key={color} style={{ flexGrow: timeInZoneSec[zoneIndex], backgroundColor: color }} />
      ))}
    </View>
  );
}

export interface RideRowProps {
  ride: HistoryRide;
  today: LocalDate;
  onOpen: () => void;
  onDelete: () => void;
}

export function RideRow({ ride, today, onOpen, onDelete }: RideRowProps) {
  return (
    <TouchableCard
      testID="ride-row"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onOpen}
    >
      <Column>
        <Row gap="xs" align="baseline">
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {ride.workoutName}
          </Text>
          <Text variant="smallMetric">{formatTss(ride) ?? MISSING_VALUE}</Text>
          <Text variant="caption">TSS</Text>
        </Row>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="detail">
            {formatRideStart(ride, today)} · {describeDuration(ride.durationSec)}
          </Text>
          <UploadBadge ride={ride} />
        </Row>
      </Column>
      {ride.timeInZoneSec.some(Boolean) && <ZoneStrip timeInZoneSec={ride.timeInZoneSec} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, marginRight: SPACE.sm },
  zoneStrip: {
    flexDirection: 'row',
    height: SPACE.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
