import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { Metric } from '@/bluetooth/deviceManager';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SENSOR_TIMEOUT_MS } from '@/domain/player/readingWindow';
import { useServices } from '@/services/services';
import { CAPABILITY_LABELS, DEVICE_TYPE_LABELS } from '../deviceText';
import { useDeviceManager, useSourceType } from '../useDeviceManager';

/** The latest value of `metric`. It subscribes only while the screen is focused. */
function useLatestValue(metric: Metric): number | null {
  const { clock } = useServices();
  const { subscribeToReadings } = useDeviceManager();
  const [latestValue, setLatestValue] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const clearValue = () => setLatestValue(null);
      let cancelTimeout: (() => void) | undefined;
      const unsubscribe = subscribeToReadings(({ measurement: { [metric]: value } }) => {
        if (value === undefined) return;
        setLatestValue(Math.round(value));
        cancelTimeout?.();
        cancelTimeout = clock.scheduleTimeout(clearValue, SENSOR_TIMEOUT_MS);
      });
      return () => {
        unsubscribe();
        cancelTimeout?.();
        clearValue();
      };
    }, [clock, metric, subscribeToReadings]),
  );
  return latestValue;
}

function LiveReading({ metric, unit }: { metric: Metric; unit: string }) {
  const value = useLatestValue(metric);
  const sourceType = useSourceType(metric);
  return (
    <Column fill testID={`live-${metric}`}>
      <Row>
        <Figure label={CAPABILITY_LABELS[metric]} value={sourceType ? value : null} unit={unit} />
      </Row>
      <Text variant="caption">{sourceType ? DEVICE_TYPE_LABELS[sourceType] : 'No source'}</Text>
    </Column>
  );
}

/** Lets the rider check that each metric arrives, and from which device. */
export function LiveReadingsCard() {
  return (
    <Card isTinted>
      <Row gap="sm" align="flex-start">
        <LiveReading metric="powerW" unit="W" />
        <LiveReading metric="hr" unit="bpm" />
        <LiveReading metric="cadence" unit="rpm" />
      </Row>
    </Card>
  );
}
