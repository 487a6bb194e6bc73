import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { clampToRange, createLinearScale } from '@/components/charts/geometry/scale';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { formatRange } from '@/domain/workout/segmentSummary';
import { MIN_HEIGHT, RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { MAX_FILTER_MINUTES, MIN_FILTER_MINUTES, type MinuteRange } from './libraryFilter';
import { SliderThumb, THUMB_SIZE } from './SliderThumb';

const STEP_MINUTES = 15;
const FULL_RANGE: MinuteRange = [MIN_FILTER_MINUTES, MAX_FILTER_MINUTES];

interface DurationSliderProps {
  range: MinuteRange;
  onChange: (range: MinuteRange) => void;
}

export function DurationSlider({ range: [min, max], onChange }: DurationSliderProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(THUMB_SIZE);
  /** `anchor` is the value of the thumb that stays in place; the other thumb may cross it. */
  const dragRef = useRef({ originX: 0, anchor: min });
  const trackRange = [THUMB_SIZE / 2, width - THUMB_SIZE / 2] as const;
  const toX = createLinearScale(FULL_RANGE, trackRange);
  const toMinutes = createLinearScale(trackRange, FULL_RANGE);

  function updateDrag({ nativeEvent }: GestureResponderEvent) {
    const { originX, anchor } = dragRef.current;
    const stepCount = Math.round(toMinutes(nativeEvent.pageX - originX) / STEP_MINUTES);
    const value = clampToRange(stepCount * STEP_MINUTES, FULL_RANGE);
    const [nextMin, nextMax] = [Math.min(anchor, value), Math.max(anchor, value)];
    if (nextMin !== min || nextMax !== max) onChange([nextMin, nextMax]);
  }

  function startDrag(event: GestureResponderEvent) {
    const { pageX, locationX } = event.nativeEvent;
    const anchor = toMinutes(locationX) < (min + max) / 2 ? max : min;
    dragRef.current = { originX: pageX - locationX, anchor };
    updateDrag(event);
    // On Android, true stops the list from taking over the gesture.
    return true;
  }

  return (
    <Row>
      <Text variant="detail" isTabular style={styles.label}>
        {formatRange(min, max)} min
      </Text>
      <View
        role="group"
        aria-label="Duration"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={updateDrag}
        style={styles.slider}
      >
        <View
          style={[
            styles.track,
            { left: trackRange[0], right: trackRange[0], backgroundColor: colors.track },
          ]}
        />
        <View
          style={[
            styles.track,
            { left: toX(min), width: toX(max) - toX(min), backgroundColor: colors.accent },
          ]}
        />
        <SliderThumb
          label="Shortest duration"
          minutes={min}
          range={[MIN_FILTER_MINUTES, max]}
          stepMinutes={STEP_MINUTES}
          x={toX(min)}
          onChange={(minutes) => onChange([minutes, max])}
        />
        <SliderThumb
          label="Longest duration"
          minutes={max}
          range={[min, MAX_FILTER_MINUTES]}
          stepMinutes={STEP_MINUTES}
          x={toX(max)}
          onChange={(minutes) => onChange([min, minutes])}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 88 },
  slider: {
    flex: 1,
    height: MIN_HEIGHT.control,
    justifyContent: 'center',
    cursor: 'pointer',
    touchAction: 'pan-y',
    userSelect: 'none',
  },
  track: { position: 'absolute', height: 4, borderRadius: RADIUS.pill, pointerEvents: 'none' },
});
