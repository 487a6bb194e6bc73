import { StyleSheet, View } from 'react-native';
import { LiveTranslation } from '@/components/live/liveElements';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { useRideController, useRideState } from '../controller/useRideController';
import { usePlayerLayout } from '../layout/playerLayout';
import { BAND_WIDTH_PCT, calculateNeedlePct, classifyNeedle } from '../powerGauge';

const NEEDLE_WIDTH = 6;

function Needle({ color }: { color: string }) {
  const { store } = useRideController();
  const { metricsWidth, cardPadding } = usePlayerLayout();
  const trackWidth = metricsWidth - 2 * (cardPadding.paddingHorizontal + StyleSheet.hairlineWidth);
  return (
    <LiveTranslation
      store={store}
      selectValue={(state) => ((calculateNeedlePct(state) ?? 0) * trackWidth) / 100}
    >
      <View style={[styles.needle, { backgroundColor: color }]} />
    </LiveTranslation>
  );
}

export function PowerGauge() {
  const { colors } = useTheme();
  const { powerFontSize } = usePlayerLayout();
  const position = useRideState((state) => {
    const needlePct = calculateNeedlePct(state);
    return needlePct === null || state.status === 'paused' ? null : classifyNeedle(needlePct);
  });
  return (
    <View
      accessible
      role="img"
      aria-label={position ? `Power is ${position} target` : 'Power gauge, idle'}
      style={[
        styles.track,
        { height: Math.round(powerFontSize / 9), backgroundColor: colors.track },
      ]}
    >
      <View
        style={[styles.band, { backgroundColor: position === 'on' ? colors.accent : colors.track }]}
      />
      {position && <Needle color={position === 'on' ? colors.text : colors.warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center', marginVertical: SPACE.xs, borderRadius: RADIUS.pill },
  band: { flex: 1, width: `${BAND_WIDTH_PCT}%`, borderRadius: RADIUS.pill },
  needle: {
    position: 'absolute',
    top: -SPACE.xs,
    bottom: -SPACE.xs,
    width: NEEDLE_WIDTH,
    marginLeft: -NEEDLE_WIDTH / 2,
    borderRadius: RADIUS.pill,
  },
});
