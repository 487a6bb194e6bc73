import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { GUTTER, MAX_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { SEVERITIES, type Severity } from './Notice';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const useToastStore = create(() => ({ toasts: [] as { message: string; severity: Severity }[] }));

/** Shows `message` briefly at the top of the window. A toast never intercepts a touch. */
export function showToast(message: string, severity: Severity = 'info') {
  const toast = { message, severity };
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((other) => other.message !== message), toast],
  }));
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => {
    useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
  }, TOAST_DURATION_MS);
}

export function ToastOutlet() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toasts } = useToastStore();
  return (
    <View role="status" style={[styles.outlet, { top: insets.top + SPACE.sm }]}>
      {toasts.map(({ message, severity }) => {
        const { icon, tone, surface } = SEVERITIES[severity];
        return (
          <Row
            key={message}
            testID="toast"
            gap="sm"
            style={[styles.toast, { backgroundColor: colors[surface], borderColor: colors[tone] }]}
          >
            <Icon icon={icon} tone={tone} />
            <Text variant="label" style={styles.message}>
              {message}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: SPACE.xs,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  message: { flexShrink: 1, maxWidth: MAX_WIDTH.dialog },
});
