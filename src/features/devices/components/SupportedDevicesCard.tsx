import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { DEVICE_TYPE_LABELS, WAKE_ADVICE } from '../deviceText';
import { DeviceBadge } from './DeviceIndicators';

const PURPOSES = [
  { type: 'trainer', purpose: 'Holds each target for you.' },
  { type: 'power', purpose: 'Records the same power as outdoors.' },
  { type: 'hr', purpose: 'Shows how hard the effort is for you.' },
  { type: 'cadence', purpose: 'Counts your pedal strokes.' },
] as const;

export function SupportedDevicesCard() {
  return (
    <Card title="What you can pair">
      {PURPOSES.map(({ type, purpose }) => (
        <Row key={type} accessible gap="md">
          <DeviceBadge type={type} />
          <Column fill>
            <Text variant="label">{DEVICE_TYPE_LABELS[type]}</Text>
            <Text variant="detail">
              {purpose} {WAKE_ADVICE[type]}
            </Text>
          </Column>
        </Row>
      ))}
      <Text variant="detail">
        Pair devices here, not in your system’s Bluetooth settings. Trainers need Bluetooth FTMS for
        ERG. Devices that only have ANT+ can’t connect.
      </Text>
    </Card>
  );
}
