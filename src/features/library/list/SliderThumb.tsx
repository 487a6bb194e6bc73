import { StyleSheet, View } from 'react-native';
import { clampToRange } from '@/components/charts/geometry/scale';
import { MIN_HEIGHT, RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { MinuteRange } from './libraryFilter';

export const THUMB_SIZE: number = MIN_HEIGHT.control;

/** Keyed by `KeyboardEvent.key` and by accessibility action name. */
const STEP_COUNTS: Record<string, number> = {
  Home: -Infinity,
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
  End: Infinity,
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
};

interface SliderThumbProps {
  label: string;
  minutes: number;
  range: MinuteRange;
  stepMinutes: number;
  x: number;
  onChange: (minutes: number) => void;
}

/** Handles the keyboard and screen readers. Pointer events go to the slider's track. */
export function SliderThumb({ label, minutes, range, stepMinutes, x, onChange }: SliderThumbProps) {
  const { colors } = useTheme();

  function applyInput(inputName: string): boolean {
    const stepCount = STEP_COUNTS[inputName];
    if (stepCount) onChange(clampToRange(minutes + stepCount * stepMinutes, range));
    return stepCount !== undefined;
  }

  const webProps = {
    onKeyDown: (event: { key: string; preventDefault(): void }) => {
      if (applyInput(event.key)) event.preventDefault();
    },
  };

  return (
    <View
      accessible
      // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range[0]}
      aria-valuemax={range[1]}
      aria-valuenow={minutes}
      aria-valuetext={`${minutes} minutes`}
      tabIndex={0}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => applyInput(nativeEvent.actionName)}
      style={[styles.thumb, { left: x - THUMB_SIZE / 2 }]}
      {...webProps}
    >
      <View style={[styles.knob, { backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  knob: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
