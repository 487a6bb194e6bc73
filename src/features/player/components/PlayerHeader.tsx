import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Dot } from '@/components/ui/Dot';
import { Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { useDeviceState } from '@/features/devices/useDeviceManager';
import { MIN_HEIGHT, RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { useRideController, useRideState } from '../controller/useRideController';
import { summarizeDevices } from '../deviceSummary';
import { toggleErg } from '../input/rideCommands';
import { usePlayerLayout } from '../layout/playerLayout';
import { canHoldTargets, isErgOn } from '../rideCondition';
import { PlayerText } from './PlayerText';

/** Fits the widest label, so that switching moves nothing. */
const PILL_WIDTH = 76;

export function PlayerTitle({
  onEnd,
  onOpenDevices,
}: {
  onEnd: () => void;
  onOpenDevices: () => void;
}) {
  const { colors } = useTheme();
  const { isLandscape } = usePlayerLayout();
  const workoutName = useRideState((state) => state.workoutName);
  const { text, tone } = summarizeDevices(useDeviceState((state) => state.devices));
  return (
    <Row fill gap="sm">
      <IconButton label="End ride" icon={X} onPress={onEnd} />
      <Touchable
        accessibilityHint="Opens your devices"
        onPress={onOpenDevices}
        style={styles.title}
      >
        <PlayerText variant={isLandscape ? 'strong' : 'label'}>{workoutName}</PlayerText>
        <Row gap="xs">
          <Dot color={colors[tone]} />
          <PlayerText variant="caption" style={styles.devices}>
            {text}
          </PlayerText>
        </Row>
      </Touchable>
    </Row>
  );
}

function ErgSwitch() {
  const { colors } = useTheme();
  const { textScale } = usePlayerLayout();
  const controller = useRideController();
  const isOn = useRideState(isErgOn);
  const isActive = useDeviceState(({ ergStatus }) => canHoldTargets(ergStatus)) && isOn;
  return (
    <Touchable
      role="switch"
      aria-label="ERG"
      aria-checked={isOn}
      testID="erg-switch"
      onPress={() => toggleErg(controller)}
      style={styles.switch}
    >
      <View
        style={[
          styles.pill,
          {
            width: PILL_WIDTH * textScale,
            backgroundColor: isActive ? colors.accent : colors.control,
          },
        ]}
      >
        <PlayerText variant="label" tone={isActive ? 'onAccent' : 'text'} align="center">
          {isActive ? 'ERG on' : isOn ? 'No ERG' : 'ERG off'}
        </PlayerText>
      </View>
    </Touchable>
  );
}

export function PlayerActions({ onOpenOptions }: { onOpenOptions: () => void }) {
  return (
    <Row gap="xs">
      <ErgSwitch />
      <IconButton label="Ride options" icon={Ellipsis} onPress={onOpenOptions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: MIN_HEIGHT.control, justifyContent: 'center' },
  devices: { flex: 1 },
  switch: { height: MIN_HEIGHT.rideControl, justifyContent: 'center' },
  pill: {
    height: MIN_HEIGHT.control,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
