import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen or list that is empty, offline or failed. */
export function StatusView({ icon, title, message, children }: StatusViewProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
        <Icon icon={icon} tone="accent" size={28} />
      </View>
      <Column gap="xs">
        <Text variant="cardTitle" align="center" headingLevel={2}>
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </View>
  );
}

export function LoadingView({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.accent} size="large" />
      <Text variant="detail">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xxl,
  },
  badge: { padding: SPACE.lg, borderRadius: RADIUS.pill },
});
