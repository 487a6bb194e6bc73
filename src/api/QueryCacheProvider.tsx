import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query, type QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { MS_PER_DAY } from '@/domain/calendar';

const MAX_CACHE_AGE_MS = 30 * MS_PER_DAY;

onlineManager.setEventListener((setOnline) => {
  const applyState = ({ isConnected }: NetworkState) => setOnline(isConnected !== false);
  void getNetworkStateAsync().then(applyState);
  const subscription = addNetworkStateListener(applyState);
  return () => subscription.remove();
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

/** Unlike the library's default, this keeps the data of a query whose last refetch failed. */
function shouldDehydrateQuery({ state, meta }: Query): boolean {
  return (
    state.data !== undefined &&
    meta?.isPersisted !== false &&
    Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS
  );
}

const persistOptions = {
  persister: createAsyncStoragePersister({
    key: 'crankwise.queryCache',
    storage: AsyncStorage,
    throttleTime: 250,
    retry: removeOldestQuery,
  }),
  maxAge: MAX_CACHE_AGE_MS,
  // Another app version can expect other response shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery },
};

/** Provides `queryClient`, and saves its cache so that the plan can be read offline. */
export function QueryCacheProvider({
  queryClient,
  children,
}: PropsWithChildren<{ queryClient: QueryClient }>) {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // A change can have been made after the last save of the cache, so restored data is stale.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
