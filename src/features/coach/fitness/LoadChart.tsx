import { StyleSheet, View } from 'react-native';
import { AXIS_HEIGHT, AxisLabels, MAX_LABEL_FONT_SCALE } from '@/components/charts/AxisLabels';
import { ChartCursor } from '@/components/charts/ChartCursor';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartInspector } from '@/components/charts/ChartInspector';
import { ChartSurface } from '@/components/charts/surface/ChartSurface';
import { Dot } from '@/components/ui/Dot';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { LoadDay } from '@/domain/load/loadDay';
import { formatSignedInteger } from '@/domain/units';
import { formatDayLabel } from '@/features/plan/planText';
import { ZONE_COLORS } from '@/theme/palettes';
import { SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { buildLoadChart, type LoadChartColors } from './loadGeometry';

const VALUE_AXIS_WIDTH = 30;
const LEGEND = [
  { name: 'ctl', label: 'Fitness' },
  { name: 'atl', label: 'Fatigue' },
  { name: 'tsb', label: 'Form' },
] as const;

interface LoadChartProps {
  /** The history, then the projection. */
  days: readonly LoadDay[];
  currentIndex: number;
  selectedIndex: number;
  height: number;
  onSelect: (index: number) => void;
}

function LoadPlot({
  days,
  currentIndex,
  selectedIndex,
  width,
  height,
  colors,
  onSelect,
}: LoadChartProps & { width: number; colors: LoadChartColors }) {
  const { shapes, gridLines, dateLabels, toX } = buildLoadChart(
    days,
    currentIndex,
    { width, height },
    colors,
  );
  const lastIndex = days.length - 1;
  const current = days[currentIndex]!;
  const { date, ctl, atl, tsb } = days[selectedIndex]!;
  return (
    <Row align="stretch">
      <View aria-hidden style={styles.valueAxis}>
        {gridLines.map(({ value, y }) => (
          <Text
            key={y}
            variant="caption"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={[styles.valueLabel, { top: y }]}
          >
            {value < 0 ? formatSignedInteger(value) : value}
          </Text>
        ))}
      </View>
      <ChartInspector
        label={`Fitness curves: fitness went from ${Math.round(days[0]!.ctl)} to ${Math.round(current.ctl)} in ${currentIndex + 1} days`}
        valueText={`${formatDayLabel(date, current.date)}: fitness ${Math.round(ctl)}, fatigue ${Math.round(atl)}, form ${formatSignedInteger(tsb)}`}
        width={width}
        value={selectedIndex / lastIndex}
        stepFraction={1 / lastIndex}
        // The selection stays when the pointer leaves, so that the day's rides can be reached.
        onChange={(fraction) => fraction !== null && onSelect(Math.round(fraction * lastIndex))}
      >
        <ChartSurface shapes={shapes} width={width} height={height} />
        <ChartCursor x={toX(selectedIndex)} height={height} />
        <AxisLabels labels={dateLabels} width={width} />
      </ChartInspector>
    </Row>
  );
}

export function LoadChart(props: LoadChartProps) {
  const { accent, track } = useTheme().colors;
  const colors = { ctl: accent, atl: ZONE_COLORS[4], tsb: ZONE_COLORS[1], grid: track };
  return (
    <Column gap="sm">
      <ChartFrame height={props.height + AXIS_HEIGHT}>
        {({ width }) => <LoadPlot {...props} width={width - VALUE_AXIS_WIDTH} colors={colors} />}
      </ChartFrame>
      <Row gap="md" wrap>
        {LEGEND.map(({ name, label }) => (
          <Row key={name} gap="xs">
            <Dot color={colors[name]} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
        <Text variant="caption">Dashed: your plan</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  valueAxis: { width: VALUE_AXIS_WIDTH },
  valueLabel: {
    position: 'absolute',
    right: SPACE.xs,
    marginTop: -TEXT_VARIANTS.caption.lineHeight / 2,
  },
});
