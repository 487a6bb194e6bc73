// Every view that needs Gesture Handler is loaded through this one module, because Expo moves the
// code that two dynamic imports share into a chunk that loads at launch.
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { SwipeableHistoryList } from '@/features/history/list/SwipeableHistoryList';
export { LongPressDrag } from '@/features/plan/drag/LongPressDrag';
