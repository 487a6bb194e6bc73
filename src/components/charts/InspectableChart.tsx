import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { Dot } from '../ui/Dot';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { AXIS_HEIGHT } from './AxisLabels';
import { ChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { ChartInspector } from './ChartInspector';
import type { ChartProfile } from './geometry/chartProfile';
import type { Readout } from './readouts';
import { REFERENCE_LABEL_WIDTH } from './ReferenceLabel';
import { StaticPlot } from './StaticPlot';

interface InspectableChartProps {
  profile: ChartProfile;
  /** The height of the plot and its axis. */
  height: number;
  summary: string;
  legend: readonly { name: string; color: string }[];
  getReadout: (timeSec: number) => Readout;
  testID: string;
}

/** A whole profile below a line that describes the second under the finger or pointer. */
export function InspectableChart({
  profile,
  height,
  summary,
  legend,
  getReadout,
  testID,
}: InspectableChartProps) {
  const [fraction, setFraction] = useState<number | null>(null);
  const { durationSec } = profile;
  const readout =
    fraction === null
      ? null
      : getReadout(Math.min(Math.round(fraction * durationSec), durationSec - 1));

  return (
    <Column gap="xs" testID={testID}>
      <Column testID="chart-readout" style={styles.readout}>
        {readout ? (
          <Text variant="label" isTabular numberOfLines={1}>
            {readout.title}
          </Text>
        ) : (
          <Row wrap style={styles.legend}>
            {legend.map(({ name, color }) => (
              <Row key={name} gap="xs">
                <Dot color={color} />
                <Text variant="label">{name}</Text>
              </Row>
            ))}
          </Row>
        )}
        <Text variant="detail" isTabular numberOfLines={1}>
          {readout?.detail ?? 'Drag across the chart for details'}
        </Text>
      </Column>
      <ChartFrame height={height}>
        {(size) => {
          const plotSize = {
            width: size.width - REFERENCE_LABEL_WIDTH,
            height: size.height - AXIS_HEIGHT,
          };
          return (
            <ChartInspector
              label={summary}
              valueText={readout ? `${readout.title}, ${readout.detail}` : 'Start'}
              width={plotSize.width}
              value={fraction}
              stepFraction={Math.max(30 / durationSec, 1 / 240)}
              onChange={setFraction}
            >
              <StaticPlot profile={profile} {...plotSize} />
              {fraction !== null && (
                <ChartCursor x={fraction * plotSize.width} height={plotSize.height} />
              )}
            </ChartInspector>
          );
        }}
      </ChartFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: TEXT_VARIANTS.label.lineHeight + TEXT_VARIANTS.detail.lineHeight },
  legend: { columnGap: SPACE.md },
});
