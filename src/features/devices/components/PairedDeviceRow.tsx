import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import type { PairedDevice } from '@/bluetooth/deviceManager';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CONNECTION_LABELS, DEVICE_TYPE_LABELS, WAKE_ADVICE } from '../deviceText';
import { useDeviceManager, useDeviceState } from '../useDeviceManager';
import { BatteryLevel, DeviceBadge, SignalBars } from './DeviceIndicators';

const CONNECTION_TONES = {
  connected: 'success',
  connecting: 'warning',
  disconnected: 'secondary',
} as const;

export function PairedDeviceRow({
  device,
  onPress,
}: {
  device: PairedDevice;
  onPress: () => void;
}) {
  const { id, name, type, rssi, batteryPct } = device;
  const { connectDevice } = useDeviceManager();
  const canConnect = useDeviceState(
    ({ adapterState }) => adapterState === 'on' || adapterState === 'unknown',
  );
  const connectionState =
    device.connectionState === 'connecting' && !canConnect
      ? 'disconnected'
      : device.connectionState;
  const hasConnectButton = connectionState === 'disconnected' && canConnect;
  return (
    <Row testID="paired-device-row" gap="sm">
      <Touchable
        accessibilityHint="Shows details, and lets you forget the device"
        onPress={onPress}
        style={styles.summary}
      >
        <Row gap="md">
          <DeviceBadge type={type} isConnected={connectionState === 'connected'} />
          <Column fill>
            <Text variant="strong">{name}</Text>
            <Row wrap>
              <Text variant="detail">{DEVICE_TYPE_LABELS[type]} · </Text>
              <Text variant="detail" tone={CONNECTION_TONES[connectionState]}>
                {CONNECTION_LABELS[connectionState]}
              </Text>
            </Row>
            {connectionState === 'connecting' && <Text variant="caption">{WAKE_ADVICE[type]}</Text>}
          </Column>
          {!hasConnectButton && (
            <Row gap="xs">
              <Column align="flex-end" gap="xs">
                {rssi !== null && <SignalBars rssi={rssi} />}
                {batteryPct !== null && <BatteryLevel batteryPct={batteryPct} />}
              </Column>
              <Icon icon={ChevronRight} tone="secondary" size={16} />
            </Row>
          )}
        </Row>
      </Touchable>
      {hasConnectButton && (
        <Button
          label="Connect"
          aria-label={`Connect ${name}`}
          isCompact
          onPress={() => void connectDevice(id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
