import type { PropsWithChildren } from 'react';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

export function SimulatorSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <Text variant="overline" headingLevel={3}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
