import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { createStore } from 'zustand';
import type { LiveRide } from '../controller/rideController';
import { useRideController } from '../controller/useRideController';
import { createLiveProgressSelector } from './liveProgress';

/** Derives the chart's store, which changes with the cursor and not per notification. */
export function useLiveProgressStore() {
  const { store: rideStore } = useRideController();
  const { showBoundary } = useErrorBoundary();
  const [selectProgress] = useState(createLiveProgressSelector);
  const [progressStore] = useState(() => createStore(() => selectProgress(rideStore.getState())));

  useEffect(() => {
    function updateProgress(ride: LiveRide) {
      // This listener runs inside the ride controller, which a chart error must not reach.
      try {
        progressStore.setState(selectProgress(ride), true);
      } catch (error) {
        showBoundary(error);
      }
    }
    updateProgress(rideStore.getState());
    return rideStore.subscribe(updateProgress);
  }, [rideStore, progressStore, selectProgress, showBoundary]);

  return progressStore;
}
