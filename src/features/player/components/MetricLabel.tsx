import type { Metric } from '@/bluetooth/deviceManager';
import { Row } from '@/components/ui/Flex';
import { useSourceType } from '@/features/devices/useDeviceManager';
import { SHORT_DEVICE_NAMES } from '../deviceSummary';
import { PlayerText } from './PlayerText';

/** The name of a tile, followed by the device that feeds `metric`. */
export function MetricLabel({ label, metric }: { label: string; metric?: Metric }) {
  const sourceType = useSourceType(metric);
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
