import type { ComponentPropsWithRef, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MAX_WIDTH, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { TitleBar, type TitleBarProps } from '../navigation/TitleBar';
import { useBottomClearance } from '../navigation/useBottomClearance';

interface ScreenProps extends TitleBarProps {
  children: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `wide` is for a screen that has several columns on a tablet. */
  maxWidth?: 'text' | 'wide';
  /**
   * False when `children` is a virtualized list. Without a `footer`, that list pads its content by
   * `useBottomClearance()`.
   */
  isScrollable?: boolean;
  scrollViewProps?: ComponentPropsWithRef<typeof ScrollView>;
}

/** The frame of every screen but the player: safe areas, title bar, scrolling and keyboard. */
export function Screen({
  children,
  footer,
  maxWidth = 'text',
  isScrollable = true,
  scrollViewProps,
  ...titleBarProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const columnStyle = [styles.column, { maxWidth: MAX_WIDTH[maxWidth] }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers what the footer's padding keeps clear.
      keyboardVerticalOffset={footer ? GUTTER - bottomClearance : 0}
      role="main"
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={columnStyle}>
        <TitleBar {...titleBarProps} />
      </View>
      {isScrollable ? (
        <ScrollView
          {...scrollViewProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.scrollContent,
            { paddingBottom: footer ? SPACE.xs : bottomClearance },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.fill]}>{children}</View>
      )}
      {Boolean(footer) && (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomClearance }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: GUTTER, paddingHorizontal: GUTTER },
  scrollContent: { flexGrow: 1 },
  footer: { maxWidth: MAX_WIDTH.text, gap: SPACE.sm, paddingTop: SPACE.sm },
});
