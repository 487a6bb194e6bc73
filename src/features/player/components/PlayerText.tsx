import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { LiveText } from '@/components/live/liveElements';
import { MISSING_VALUE } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/palettes';
import { TEXT_VARIANTS } from '@/theme/tokens';
import type { RideState } from '../controller/rideController';
import { useRideController, useRideState } from '../controller/useRideController';
import { fitFontSize, usePlayerLayout } from '../layout/playerLayout';

/** The player cannot scroll, so its text is one line and follows the system size only this far. */
const MAX_FONT_SCALE = 1.15;
const DASH_SIZE_RATIO = 0.6;

export function PlayerText({ variant = 'body', style, ...props }: ComponentProps<typeof Text>) {
  const { textScale } = usePlayerLayout();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const sizeStyle = {
    fontSize: Math.round(fontSize * textScale),
    lineHeight: Math.round(lineHeight * textScale),
  };
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[sizeStyle, style]}
      {...props}
    />
  );
}

export type ValueSelector = (state: RideState) => string | number | null;

interface LiveDigitsProps {
  selectValue: ValueSelector;
  maxFontSize: number;
  maxWidth: number;
  tone?: Tone;
  testID: string;
}

export function LiveValue({ selectValue }: { selectValue: ValueSelector }) {
  const { store } = useRideController();
  return (
    <LiveText store={store} selectValue={(state) => String(selectValue(state) ?? MISSING_VALUE)} />
  );
}

/** One large number, which shrinks where it would not fit `maxWidth`. */
export function LiveDigits({ selectValue, maxFontSize, maxWidth, tone, testID }: LiveDigitsProps) {
  const fittedFontSize = useRideState((state) => {
    const value = selectValue(state);
    return value === null ? null : fitFontSize(String(value), maxFontSize, maxWidth);
  });
  const fontSize = fittedFontSize ?? maxFontSize * DASH_SIZE_RATIO;
  return (
    <Text
      testID={testID}
      variant="metric"
      tone={fittedFontSize === null ? 'secondary' : tone}
      allowFontScaling={false}
      style={[styles.digits, { fontSize, lineHeight: Math.round(maxFontSize * 1.08) }]}
    >
      <LiveValue selectValue={selectValue} />
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { includeFontPadding: false } });
