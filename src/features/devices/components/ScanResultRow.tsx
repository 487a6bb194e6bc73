import { ActivityIndicator } from 'react-native';
import type { ScanResult } from '@/bluetooth/deviceManager';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/useTheme';
import { DEVICE_TYPE_LABELS } from '../deviceText';
import { useDeviceManager, useDeviceState } from '../useDeviceManager';
import { DeviceBadge, SignalBars } from './DeviceIndicators';

export function ScanResultRow({
  scanResult: { id, name, type, rssi },
}: {
  scanResult: ScanResult;
}) {
  const { colors } = useTheme();
  const { pairDevice } = useDeviceManager();
  const isPairing = useDeviceState(({ pairingDeviceIds }) => pairingDeviceIds.includes(id));
  const replacedName = useDeviceState(
    ({ devices }) => devices.find((device) => device.type === type)?.name,
  );
  return (
    <Touchable testID="scan-result-row" aria-busy={isPairing} onPress={() => void pairDevice(id)}>
      <Row gap="md">
        <DeviceBadge type={type} />
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Row gap="sm" wrap>
            <Text variant="detail">{type ? DEVICE_TYPE_LABELS[type] : 'Sensor'}</Text>
            {rssi !== null && <SignalBars rssi={rssi} />}
          </Row>
          {replacedName !== undefined && <Text variant="caption">Replaces {replacedName}</Text>}
        </Column>
        {isPairing ? (
          <ActivityIndicator aria-label="Pairing" color={colors.accent} />
        ) : (
          <Text variant="label" tone="accent">
            Pair
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
