import { useQuery } from '@tanstack/react-query';
import { HistoryList } from './HistoryList';

const importSwipeableList = () => import('./SwipeableHistoryList');

/**
 * Swiping needs Gesture Handler and Reanimated, 213 kB of gzip on web, so they load with History.
 * `List` is undefined meanwhile, and the list without swiping if they cannot be loaded.
 */
export function useListComponent() {
  const { data, isError } = useQuery({
    queryKey: ['device', 'swipeableList'],
    queryFn: importSwipeableList,
    staleTime: 'static',
    meta: { isPersisted: false },
  });
  return { List: isError ? HistoryList : data?.SwipeableHistoryList };
}
