import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { RideRow, type RideRowProps } from './RideRow';

function DeleteHint() {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.hint, { backgroundColor: colors.dangerTint }]}
    >
      <Icon icon={Trash} tone="danger" size={24} />
    </Column>
  );
}

/** A swipe to the left calls `onDelete` and springs back, so a recycled row is never left open. */
export function SwipeableRideRow({ onOpen, ...props }: RideRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // On web, the end of a swipe also presses the row.
  const isSwipingRef = useRef(false);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <DeleteHint />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        props.onDelete();
      }}
    >
      <RideRow {...props} onOpen={() => !isSwipingRef.current && onOpen()} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  hint: { width: 88, marginLeft: SPACE.sm, borderRadius: RADIUS.card },
});
