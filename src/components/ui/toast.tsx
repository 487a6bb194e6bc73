import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useTabBarGeometry } from '@/components/navigation/useBottomClearance';
import { GUTTER, MAX_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { SEVERITIES, type Severity } from './Notice';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** Covers a title bar's two lines of text. */
const TOAST_MIN_HEIGHT = 56;

interface Toast {
  message: string;
  severity: Severity;
}

const useToastStore = create(() => ({ toasts: [] as Toast[] }));

/** Shows `message` briefly. A toast never intercepts a touch. */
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

function ToastView({ message, severity }: Toast) {
  const { colors } = useTheme();
  const { icon, tone, surface } = SEVERITIES[severity];
  return (
    <Row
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
}

/** Problems appear at the top; confirmations above the tab bar or footer, clear of the title. */
export function ToastOutlet() {
  const top = useSafeAreaInsets().top + SPACE.xs;
  const { clearance } = useTabBarGeometry();
  const { toasts } = useToastStore();
  const renderToast = (toast: Toast) => <ToastView key={toast.message} {...toast} />;
  return (
    <View role="status" style={[styles.outlet, { top, bottom: clearance }]}>
      {toasts.filter(({ severity }) => severity !== 'info').map(renderToast)}
      <View style={styles.spacer} />
      {toasts.filter(({ severity }) => severity === 'info').map(renderToast)}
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
  spacer: { flex: 1 },
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    minHeight: TOAST_MIN_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  message: { flexShrink: 1 },
});
