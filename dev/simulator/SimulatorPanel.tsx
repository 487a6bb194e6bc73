import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { FakeTrainer } from '@test/bluetooth/fakeTrainer';
import type { Simulator } from './simulator';
import { SimulatorControls } from './SimulatorControls';

const POLL_INTERVAL_MS = 250;

function subscribeToPolling(onPoll: () => void) {
  const intervalId = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function describeTrainer({ isConnected, appliedMode }: FakeTrainer): string {
  if (!isConnected || !appliedMode) return 'trainer idle';
  if (appliedMode.kind === 'erg') return `trainer received ${appliedMode.targetPowerW} W`;
  return appliedMode.kind === 'released' ? 'trainer released' : 'trainer on a flat road';
}

/**
 * A handle that opens the simulator's controls, followed by `children`. Mount it below the app:
 * it takes its own space in the layout, so it covers nothing.
 */
export function SimulatorPanel({
  simulator,
  children,
}: PropsWithChildren<{ simulator: Simulator }>) {
  const { store, equipment } = simulator;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isPanelOpen, clockSpeed } = useStore(store);
  const trainerText = useSyncExternalStore(subscribeToPolling, () =>
    describeTrainer(equipment.trainer),
  );
  return (
    <View
      role="complementary"
      style={{ backgroundColor: colors.control, paddingBottom: insets.bottom }}
    >
      <Touchable
        testID="simulator-handle"
        onPress={() => store.setState({ isPanelOpen: true })}
        style={styles.handle}
      >
        <Text variant="caption" isTabular numberOfLines={1}>
          Simulator · ×{clockSpeed} · {trainerText}
        </Text>
        <Icon icon={ChevronUp} tone="secondary" size={14} />
      </Touchable>
      {isPanelOpen && (
        <Sheet title="Simulator" onClose={() => store.setState({ isPanelOpen: false })}>
          <SimulatorControls simulator={simulator} />
          {children}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
  },
});
