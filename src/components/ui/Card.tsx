import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle(isTinted = false) {
  const { colors } = useTheme();
  return [
    styles.card,
    isTinted
      ? { backgroundColor: colors.accentTint, borderColor: colors.accentTint }
      : { backgroundColor: colors.card, borderColor: colors.border },
  ];
}

interface CardProps extends ComponentPropsWithRef<typeof View> {
  title?: string;
  /** Marks the summary card at the top of a screen. */
  isTinted?: boolean;
}

export function Card({ title, isTinted, style, children, ...props }: CardProps) {
  const cardStyle = useCardStyle(isTinted);
  return (
    <View style={[cardStyle, style]} {...props}>
      {title !== undefined && (
        <Text variant="overline" headingLevel={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A card that is one button. It must contain no other control. */
export function TouchableCard({
  isTinted,
  style,
  ...props
}: TouchableProps & Pick<CardProps, 'isTinted'>) {
  const cardStyle = useCardStyle(isTinted);
  return <Touchable style={[cardStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
  },
});
