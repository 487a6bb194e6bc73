import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/useTheme';
import { describePairingFailure } from '../deviceText';
import { useDeviceManager, useDeviceState } from '../useDeviceManager';
import { ScanResultRow } from './ScanResultRow';

function ScanProgress() {
  const { colors } = useTheme();
  const { stopScan } = useDeviceManager();
  return (
    <Row gap="md">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Column fill role="status">
        <Text variant="label">Looking for devices…</Text>
        <Text variant="caption">Pedal to wake them, and close other cycling apps.</Text>
      </Column>
      <Button label="Stop" aria-label="Stop looking" isCompact onPress={stopScan} />
    </Row>
  );
}

/** The pair button, and what follows a press: the scan, its results and any failure. */
export function DeviceDiscovery({ isMainAction = false }: { isMainAction?: boolean }) {
  const { discoverDevices } = useDeviceManager();
  const { adapterState, isScanning, scanResults, pairingDeviceIds, pairingFailure, devices } =
    useDeviceState((state) => state);
  if (adapterState === 'unsupported') return null;

  const failureText = pairingFailure && describePairingFailure(pairingFailure);
  // A device from the browser's chooser has no row of its own until it is paired.
  const isPairingChoice = pairingDeviceIds.length > 0 && scanResults.length === 0;
  const idleLabel = devices.length > 0 ? 'Pair another device' : 'Pair a device';
  return (
    <>
      {isScanning ? (
        <ScanProgress />
      ) : (
        <Button
          testID="pair-device-button"
          label={isPairingChoice ? 'Pairing…' : idleLabel}
          icon={BluetoothSearching}
          variant={isMainAction ? 'accent' : 'neutral'}
          isBusy={isPairingChoice}
          onPress={() => void discoverDevices()}
        />
      )}
      {failureText && (
        <Notice severity="warning" title={failureText.title} message={failureText.advice} />
      )}
      {scanResults.map((scanResult) => (
        <ScanResultRow key={scanResult.id} scanResult={scanResult} />
      ))}
    </>
  );
}
