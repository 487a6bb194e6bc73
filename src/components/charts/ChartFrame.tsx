import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Text } from '../ui/Text';
import type { Size } from './geometry/shapes';

interface ChartFrameProps {
  /** Without it, the frame takes the remaining height of its parent. */
  height?: number;
  children: (size: Size) => ReactNode;
}

// A separate component, so that the error boundary also catches what `children` itself throws.
function ChartContent({ size, children }: Pick<ChartFrameProps, 'children'> & { size: Size }) {
  return <View style={StyleSheet.absoluteFill}>{children(size)}</View>;
}

/** Measures the space for a chart, and keeps an error in the chart from reaching its screen. */
export function ChartFrame({ height, children }: ChartFrameProps) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another measures as 0 × 0 on web.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      style={[styles.frame, height === undefined ? styles.fill : { height }]}
      onLayout={handleLayout}
    >
      <ErrorBoundary
        fallback={
          <Text variant="detail" align="center">
            The chart could not be drawn.
          </Text>
        }
      >
        {size && <ChartContent size={size}>{children}</ChartContent>}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center' }, fill: { flex: 1 } });
