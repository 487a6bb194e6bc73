import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { DIFFICULTY_RANGE, MANUAL_TARGET_RANGE } from '@/domain/player/playerState';
import type { Tone } from '@/theme/palettes';
import { MIN_HEIGHT, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { useRideController, useRideState } from '../controller/useRideController';
import { changeIntensity, togglePause } from '../input/rideCommands';
import { usePlayerLayout } from '../layout/playerLayout';
import { PlayerText } from './PlayerText';

const STEPPER_WIDTH = 140;

interface ControlButtonProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

function ControlButton({ label, icon, tone, style, ...props }: ControlButtonProps) {
  const { textScale } = usePlayerLayout();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon icon={icon} tone={tone} size={24 * textScale} />
    </Touchable>
  );
}

function useIntensity() {
  const isFreeRide = useRideState(({ mode }) => mode === 'free_ride');
  const difficultyPct = useRideState((state) => state.difficultyPct);
  const manualTargetW = useRideState((state) => state.manualTargetW);
  return isFreeRide
    ? {
        name: 'Target',
        valueText: manualTargetW === null ? 'Off' : `${manualTargetW} W`,
        isAtMin: manualTargetW === MANUAL_TARGET_RANGE.minW,
        isAtMax: manualTargetW === MANUAL_TARGET_RANGE.maxW,
      }
    : {
        name: 'Difficulty',
        valueText: `${difficultyPct} %`,
        isAtMin: difficultyPct === DIFFICULTY_RANGE.minPct,
        isAtMax: difficultyPct === DIFFICULTY_RANGE.maxPct,
      };
}

/** Each half is a button, also under the value, which keeps both wide on a small phone. */
function IntensityStepper() {
  const { colors } = useTheme();
  const controller = useRideController();
  const { textScale } = usePlayerLayout();
  const { name, valueText, isAtMin, isAtMax } = useIntensity();
  return (
    <Row
      align="stretch"
      style={[
        styles.stepper,
        { flexBasis: STEPPER_WIDTH * textScale, backgroundColor: colors.control },
      ]}
    >
      <ControlButton
        label={`Decrease ${name.toLowerCase()}`}
        testID="difficulty-decrease-button"
        icon={Minus}
        disabled={isAtMin}
        onPress={() => changeIntensity(controller, -1)}
        style={styles.decrease}
      />
      <ControlButton
        label={`Increase ${name.toLowerCase()}`}
        testID="difficulty-increase-button"
        icon={Plus}
        disabled={isAtMax}
        onPress={() => changeIntensity(controller, 1)}
        style={styles.increase}
      />
      <View accessible aria-live="polite" style={styles.stepperValue}>
        <PlayerText variant="strong" isTabular testID="difficulty-value">
          {valueText}
        </PlayerText>
        <PlayerText variant="caption">{name}</PlayerText>
      </View>
    </Row>
  );
}

export function RideControls() {
  const { colors } = useTheme();
  const { gap, controlHeight } = usePlayerLayout();
  const controller = useRideController();
  const isPaused = useRideState(({ status }) => status === 'paused');
  const hasSegments = useRideState(({ mode }) => mode !== 'free_ride');
  const canStepBack = useRideState((state) => state.canStepBack);
  const neutralStyle = { backgroundColor: colors.control };
  return (
    <Row align="stretch" style={{ gap, height: controlHeight }}>
      <IntensityStepper />
      {hasSegments && (
        <ControlButton
          label="Go back a segment"
          testID="step-back-button"
          icon={SkipBack}
          disabled={!canStepBack}
          onPress={controller.stepBack}
          style={neutralStyle}
        />
      )}
      <ControlButton
        label={isPaused ? 'Resume' : 'Pause'}
        testID={isPaused ? 'resume-button' : 'pause-button'}
        icon={isPaused ? Play : Pause}
        tone="onAccent"
        onPress={() => togglePause(controller)}
        style={[styles.pause, { backgroundColor: colors.accent }]}
      />
      {hasSegments && (
        <ControlButton
          label="Skip segment"
          testID="skip-button"
          icon={SkipForward}
          onPress={controller.skipSegment}
          style={neutralStyle}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: MIN_HEIGHT.rideControl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  pause: { flexGrow: 5 },
  stepper: {
    flexGrow: 5,
    flexShrink: 1,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  decrease: { alignItems: 'flex-start' },
  increase: { alignItems: 'flex-end' },
  stepperValue: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
