import { queryOptions } from '@tanstack/react-query';

/** Gesture Handler and Reanimated would add a third to the first web load. */
export const gestureViewsQuery = queryOptions({
  queryKey: ['device', 'gestureViews'],
  queryFn: () => import('./gestureViews'),
  staleTime: 'static',
  meta: { isPersisted: false },
});
