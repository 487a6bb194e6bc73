import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { formatClockTime } from '@/domain/units';
import { ZONE_NAMES } from '@/domain/workout/zones';
import { ZONE_COLORS } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';

export function ZoneTimeCard({ timeInZoneSec }: { timeInZoneSec: number[] }) {
  const longestSec = Math.max(...timeInZoneSec);
  if (longestSec === 0) return null;
  return (
    <Card title="Time in zone">
      <Column role="list" gap="xs">
        {timeInZoneSec.map((zoneSec, zoneIndex) => (
          <Row key={zoneIndex} accessible role="listitem" gap="sm">
            <Text variant="detail" style={styles.name}>
              Z{zoneIndex + 1} {ZONE_NAMES[zoneIndex]}
            </Text>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * zoneSec) / longestSec}%`,
                    backgroundColor: ZONE_COLORS[zoneIndex],
                  },
                ]}
              />
            </View>
            <Text
              variant="detail"
              tone={zoneSec > 0 ? 'text' : 'secondary'}
              align="right"
              isTabular
              style={styles.time}
            >
              {formatClockTime(zoneSec)}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 96 },
  track: { flex: 1 },
  bar: { minWidth: 2, height: SPACE.md, borderRadius: RADIUS.pill },
  time: { minWidth: 52 },
});
