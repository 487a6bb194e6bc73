import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWide } from '@/theme/useIsWide';
import { Column } from './Flex';

/** Two stacks of cards: side by side on a wide window, otherwise `first` above `second`. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Column gap="md" style={isWide && styles.sideBySide}>
      <Column gap="md" fill={isWide}>
        {first}
      </Column>
      <Column gap="md" fill={isWide}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
});
