import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bike from 'lucide-react-native/icons/bike';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DeviceType } from '@/domain/player/sensorReading';
import { MIN_HEIGHT, RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { classifySignal, isBatteryLow, SIGNAL_LEVELS } from '../deviceHealth';

const DEVICE_ICONS = { trainer: Bike, power: Zap, hr: HeartPulse, cadence: RefreshCw };
const FULL_BATTERY_PCT = 70;
const BAR_HEIGHT_STEP = 4;

export function DeviceBadge({
  type,
  isConnected,
}: {
  type: DeviceType | null;
  isConnected?: boolean;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: isConnected ? colors.accentTint : colors.control }]}
    >
      <Icon
        icon={type ? DEVICE_ICONS[type] : Bluetooth}
        tone={isConnected ? 'accent' : 'secondary'}
        size={22}
      />
    </View>
  );
}

export function SignalBars({ rssi }: { rssi: number }) {
  const { colors } = useTheme();
  return (
    <Row
      role="img"
      aria-label={`${classifySignal(rssi).label} signal`}
      align="flex-end"
      style={styles.bars}
    >
      {SIGNAL_LEVELS.map(({ minRssi, label }, index) => (
        <View
          key={label}
          style={[
            styles.bar,
            {
              height: BAR_HEIGHT_STEP * (index + 1.5),
              backgroundColor: rssi >= minRssi ? colors.secondary : colors.track,
            },
          ]}
        />
      ))}
    </Row>
  );
}

export function BatteryLevel({ batteryPct }: { batteryPct: number }) {
  const isLow = isBatteryLow(batteryPct);
  const tone = isLow ? 'warning' : 'secondary';
  const chargedIcon = batteryPct >= FULL_BATTERY_PCT ? BatteryFull : BatteryMedium;
  return (
    <Row role="img" aria-label={`Battery ${batteryPct} %`} gap="xs">
      <Text variant="caption" tone={tone} isTabular>
        {batteryPct} %
      </Text>
      <Icon icon={isLow ? BatteryLow : chargedIcon} tone={tone} size={18} />
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MIN_HEIGHT.control,
    height: MIN_HEIGHT.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  bars: { gap: 2 },
  bar: { width: 4, borderRadius: 1 },
});
