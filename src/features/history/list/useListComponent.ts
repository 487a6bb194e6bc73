import { queryOptions, useQuery } from '@tanstack/react-query';
import { HistoryList } from './HistoryList';

/** Swiping needs Gesture Handler and Reanimated, which would add a third to the first web load. */
export const swipeableListQuery = queryOptions({
  queryKey: ['device', 'swipeableList'],
  queryFn: () => import('./SwipeableHistoryList'),
  staleTime: 'static',
  meta: { isPersisted: false },
});

/** `List` is undefined while its code loads, and has no swiping if that fails. */
export function useListComponent() {
  const { data, isError } = useQuery(swipeableListQuery);
  return { List: isError ? HistoryList : data?.SwipeableHistoryList };
}
