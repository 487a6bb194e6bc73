import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useIsWide } from '@/theme/useIsWide';
import { useTheme } from '@/theme/useTheme';

export function QuestionBubble({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View
      role="group"
      aria-label="You"
      testID="chat-question"
      style={[styles.bubble, styles.question, { backgroundColor: colors.accentTint }]}
    >
      <Text selectable>{text}</Text>
    </View>
  );
}

export function CoachBubble({
  isUrgent,
  testID,
  children,
}: PropsWithChildren<{ isUrgent?: boolean; testID?: string }>) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const surface = isUrgent
    ? { backgroundColor: colors.dangerTint, borderColor: colors.danger }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View
      role="group"
      aria-label="Coach"
      testID={testID}
      style={[styles.bubble, styles.reply, isWide && styles.wideReply, surface]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  question: { maxWidth: '85%', alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  wideReply: { maxWidth: '75%' },
  reply: {
    maxWidth: '94%',
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACE.xs,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
