import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { clampToRange } from './geometry/scale';

interface ChartInspectorProps {
  /** The chart's text summary. */
  label: string;
  /** Describes the inspected position for screen readers. */
  valueText: string;
  width: number;
  /** The inspected position as a fraction of `width`, or null while nothing is inspected. */
  value: number | null;
  /** The change of `value` per arrow key or screen-reader swipe. */
  stepFraction: number;
  onChange: (value: number | null) => void;
  children: ReactNode;
}

/** Keyed by `KeyboardEvent.key` and by accessibility action name. */
const STEP_DIRECTIONS: Record<string, 1 | -1> = {
  ArrowRight: 1,
  ArrowLeft: -1,
  increment: 1,
  decrement: -1,
};

/** Selects a position in a chart by touch, hover, arrow key or screen reader. */
export function ChartInspector({
  label,
  valueText,
  width,
  value,
  stepFraction,
  onChange,
  children,
}: ChartInspectorProps) {
  const selectFraction = (fraction: number) => onChange(clampToRange(fraction, [0, 1]));
  const clearSelection = () => onChange(null);
  const followTouch = ({ nativeEvent }: GestureResponderEvent) =>
    selectFraction(nativeEvent.locationX / width);

  function stepSelection(inputName: string) {
    const direction = STEP_DIRECTIONS[inputName];
    if (direction) selectFraction((value ?? 0) + direction * stepFraction);
  }

  // React Native's types omit the keyboard props that react-native-web supports.
  const keyboardProps = { onKeyDown: ({ key }: { key: string }) => stepSelection(key) };

  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((value ?? 0) * 100)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => stepSelection(nativeEvent.actionName)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={followTouch}
      onResponderMove={followTouch}
      onResponderTerminate={clearSelection}
      onPointerMove={({ nativeEvent }) => selectFraction(nativeEvent.offsetX / width)}
      // A finger covers the chart, so its selection stays after it lifts.
      onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType !== 'touch' && clearSelection()}
      style={styles.inspector}
      {...keyboardProps}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  inspector: { touchAction: 'pan-y' },
  // Event coordinates are relative to the target, which must therefore be the inspector.
  content: { pointerEvents: 'none' },
});
