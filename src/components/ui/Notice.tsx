import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { NeutralSurfaceContext } from './Button';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export const SEVERITIES = {
  info: { icon: Info, tone: 'accent', surface: 'accentTint' },
  warning: { icon: TriangleAlert, tone: 'warning', surface: 'warningTint' },
  error: { icon: CircleAlert, tone: 'danger', surface: 'dangerTint' },
} as const;
export type Severity = keyof typeof SEVERITIES;

interface NoticeProps {
  severity?: Severity;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  /** Compact buttons that resolve the notice. */
  children?: ReactNode;
  testID?: string;
}

/** An inline banner: what happened and what to do. */
export function Notice({ severity = 'info', title, message, icon, children, testID }: NoticeProps) {
  const { colors } = useTheme();
  const { icon: defaultIcon, tone, surface } = SEVERITIES[severity];
  return (
    <Row
      role={severity === 'error' ? 'alert' : 'status'}
      testID={testID}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[surface] }]}
    >
      <Icon icon={icon ?? defaultIcon} tone={tone} />
      <Column fill gap="sm">
        <Column>
          {title !== undefined && <Text variant="label">{title}</Text>}
          {message !== undefined && (
            <Text variant="detail" tone="text">
              {message}
            </Text>
          )}
        </Column>
        {Boolean(children) && (
          <Row gap="sm" wrap>
            <NeutralSurfaceContext value="card">{children}</NeutralSurfaceContext>
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderCurve: 'continuous',
  },
});
