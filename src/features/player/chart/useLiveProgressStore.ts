import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { useRideController } from '../controller/useRideController';
import { createLiveProgressSelector } from './liveProgress';

/** Derives the chart's store, which changes with the cursor and not per notification. */
export function useLiveProgressStore() {
  const { store: rideStore } = useRideController();
  const { showBoundary } = useErrorBoundary();
  const [selectProgress] = useState(createLiveProgressSelector);
  const [progressStore] = useState(() => createStore(() => selectProgress(rideStore.getState())));

  useEffect(() => {
    function updateProgress() {
      // A ride may spend hours behind a video or with the screen off.
      if (AppState.currentState === 'background') return;
      // This listener runs inside the ride controller, which a chart error must not reach.
      try {
        progressStore.setState(selectProgress(rideStore.getState()), true);
      } catch (error) {
        showBoundary(error);
      }
    }
    updateProgress();
    const unsubscribeFromRide = rideStore.subscribe(updateProgress);
    const appStateSubscription = AppState.addEventListener('change', updateProgress);
    return () => {
      unsubscribeFromRide();
      appStateSubscription.remove();
    };
  }, [rideStore, progressStore, selectProgress, showBoundary]);

  return progressStore;
}
