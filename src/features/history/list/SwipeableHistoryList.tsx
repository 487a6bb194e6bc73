import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { HistoryList, type HistoryListProps } from './HistoryList';
import { SwipeableRideRow } from './SwipeableRideRow';

export function SwipeableHistoryList(props: HistoryListProps) {
  return (
    <GestureHandlerRootView>
      <HistoryList {...props} RowComponent={SwipeableRideRow} />
    </GestureHandlerRootView>
  );
}
