import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface OptionRowProps {
  title: string;
  reason: string;
  isAllowed: boolean;
  isBusy: boolean;
  disabled: boolean;
  trailing?: ReactNode;
  testID?: string;
  onPress: () => void;
}

/** A refused option is plain text, not a dimmed button, so that its reason stays readable. */
export function OptionRow({
  title,
  reason,
  isAllowed,
  isBusy,
  trailing,
  ...props
}: OptionRowProps) {
  const { colors } = useTheme();
  if (isAllowed) {
    return (
      <MenuRow
        title={title}
        detail={reason}
        trailing={
          isBusy ? <ActivityIndicator aria-label="Saving" color={colors.accent} /> : trailing
        }
        style={[styles.option, { backgroundColor: colors.control }]}
        {...props}
      />
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={`${title} is not possible. ${reason}`}
      style={[styles.option, styles.refused]}
    >
      <Column fill>
        <Text variant="strong" tone="secondary">
          {title}
        </Text>
        <Text variant="detail">{reason}</Text>
      </Column>
      <Icon icon={Ban} tone="secondary" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.control },
  refused: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
