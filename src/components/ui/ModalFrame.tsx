import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MAX_FONT_SCALE, MAX_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { IconButton } from './Button';
import { ExclusiveModal } from './ExclusiveModal';
import { Column, Row } from './Flex';
import { SystemModal } from './SystemModal';
import { Text } from './Text';

const Modal = Platform.OS === 'ios' ? ExclusiveModal : SystemModal;

export interface ModalFrameProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** Rendered above the panel, inside the same native window. */
  overlay?: ReactNode;
}

/** A modal panel: within reach of the thumb on a phone, centred on a wider window. */
export function ModalFrame({ title, onClose, children, footer, overlay }: ModalFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowDimensions().width > MAX_WIDTH.dialog + 2 * GUTTER;
  const paddingBottom = Math.max(insets.bottom, GUTTER);
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <Modal label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={GUTTER - paddingBottom}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Column
          fill
          align="center"
          justify={isCentered ? 'center' : 'flex-end'}
          style={{
            padding: GUTTER,
            paddingTop: insets.top + GUTTER,
            paddingBottom,
          }}
        >
          <View style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.track }]}>
            <Row gap="md" style={styles.section}>
              <Text
                variant="cardTitle"
                headingLevel={2}
                maxFontSizeMultiplier={MAX_FONT_SCALE.header}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
              <Column gap="md" style={styles.section}>
                {children}
              </Column>
            </ScrollView>
            {Boolean(footer) && (
              <Column gap="sm" style={styles.section}>
                {footer}
              </Column>
            )}
          </View>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={styles.backdrop}
          />
        </Column>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    cursor: 'auto',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xl,
    borderRadius: RADIUS.sheet,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
  },
  section: { paddingHorizontal: SPACE.xl },
  title: { flex: 1 },
});
