import dayjs from 'dayjs';
import type { PairedDevice, PowerRange } from '@/bluetooth/deviceManager';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { classifySignal } from '../deviceHealth';
import { CAPABILITY_LABELS, DEVICE_TYPE_LABELS } from '../deviceText';
import { useDeviceManager, useDeviceState } from '../useDeviceManager';

/** Pairs of label and value; a fact that is unknown is left out. */
function listFacts(device: PairedDevice, powerRange: PowerRange | null) {
  const { type, capabilities, connectionState, rssi, batteryPct, lastSeen } = device;
  const capabilityLabels = capabilities.map((capability) => CAPABILITY_LABELS[capability]);
  return Object.entries({
    Type: DEVICE_TYPE_LABELS[type],
    Provides: Object.values(CAPABILITY_LABELS)
      .filter((label) => capabilityLabels.includes(label))
      .join(' · '),
    'ERG range': type === 'trainer' && powerRange && `${powerRange.minW}–${powerRange.maxW} W`,
    Signal: rssi !== null && classifySignal(rssi).label,
    Battery: batteryPct !== null && `${batteryPct} %`,
    'Last connected':
      connectionState !== 'connected' && dayjs(lastSeen).format('D MMM YYYY, HH:mm'),
  }).filter(([, value]) => value);
}

export function DeviceSheet({ device, onClose }: { device: PairedDevice; onClose: () => void }) {
  const { forgetDevice, setAutoConnect } = useDeviceManager();
  const powerRange = useDeviceState((state) => state.powerRange);

  function forgetAndClose() {
    onClose();
    forgetDevice(device.id);
  }

  return (
    <Sheet
      title={device.name}
      onClose={onClose}
      footer={<Button label="Forget device" variant="danger" onPress={forgetAndClose} />}
    >
      {listFacts(device, powerRange).map(([label, value]) => (
        <Row key={label} accessible gap="lg" align="flex-start">
          <Text tone="secondary">{label}</Text>
          <Column fill>
            <Text align="right">{value}</Text>
          </Column>
        </Row>
      ))}
      {device.type === 'power' && (
        <Text variant="detail">
          Seeing half your power? Set dual-sided pedals to send one combined value in the maker’s
          app.
        </Text>
      )}
      <SwitchRow
        title="Connect automatically"
        detail="At launch and before each ride"
        value={device.autoConnect}
        onChange={(autoConnect) => setAutoConnect(device.id, autoConnect)}
      />
    </Sheet>
  );
}
