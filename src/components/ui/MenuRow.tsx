import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_HEIGHT, SPACE } from '@/theme/tokens';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

/** A row inside a card or sheet. It is a button only when it has `onPress`. */
export function MenuRow({ title, detail, icon, trailing, ...props }: MenuRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} tone="secondary" size={22} />}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </Column>
      {trailing ?? (props.onPress && <Icon icon={ChevronRight} tone="secondary" />)}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={[styles.row, props.style]}>
      {content}
    </Touchable>
  ) : (
    <Row testID={props.testID} style={[styles.row, props.style]}>
      {content}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_HEIGHT.button, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
