import { useQuery } from '@tanstack/react-query';
import { gestureViewsQuery } from '@/features/gestures/gestureViewsQuery';
import { HistoryList } from './HistoryList';

/** `List` is undefined while its code loads, and has no swiping if that fails. */
export function useListComponent() {
  const { data, isError } = useQuery(gestureViewsQuery);
  return { List: isError ? HistoryList : data?.SwipeableHistoryList };
}
