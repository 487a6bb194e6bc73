import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, MIN_HEIGHT, SPACE } from '@/theme/tokens';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { navigateBack } from './navigateBack';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here when there is no previous screen. */
  backHref?: Href;
  /** Icon buttons or compact buttons. */
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, backHref, actions }: TitleBarProps) {
  return (
    <Row gap="md" style={styles.bar}>
      {backHref !== undefined && (
        <IconButton label="Back" icon={ChevronLeft} onPress={() => navigateBack(backHref)} />
      )}
      <Column fill>
        <Text
          variant={backHref ? 'title' : 'screenTitle'}
          headingLevel={1}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.header}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE.header}>
            {subtitle}
          </Text>
        )}
      </Column>
      {Boolean(actions) && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_HEIGHT.control, marginVertical: SPACE.md },
});
