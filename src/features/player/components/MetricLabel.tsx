import type { Metric } from '@/bluetooth/deviceManager';
import { Row } from '@/components/ui/Flex';
import { useDeviceState } from '@/features/devices/useDeviceManager';
import { SHORT_DEVICE_NAMES } from '../deviceSummary';
import { PlayerText } from './PlayerText';

/** The name of a tile, followed by the device that feeds `metric`. */
export function MetricLabel({ label, metric }: { label: string; metric?: Metric }) {
  const sourceType = useDeviceState(
    ({ devices, sources }) => metric && devices.find(({ id }) => id === sources[metric])?.type,
  );
  return (
    <Row gap="sm">
      <PlayerText variant="overline">{label}</PlayerText>
      {sourceType && (
        <PlayerText variant="caption" testID={`${metric}-source`}>
          {SHORT_DEVICE_NAMES[sourceType]}
        </PlayerText>
      )}
    </Row>
  );
}
