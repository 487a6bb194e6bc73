import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { CAPABILITY_LABELS } from '@/features/devices/deviceText';
import { useRideController } from './controller/useRideController';

export function useRideToasts() {
  const { events, store } = useRideController();

  useEffect(
    () =>
      events.on('sensorDropped', (metric) => {
        // The banner already explains the values that went with the trainer.
        if (metric !== 'hr' && store.getState().pauseReason === 'trainer_drop') return;
        showToast(`${CAPABILITY_LABELS[metric]} signal lost. Reconnecting…`, 'warning');
      }),
    [events, store],
  );

  useEffect(
    () =>
      store.subscribe((ride, previousRide) => {
        // In a pause, the toast would cover the banner that says how to carry on.
        if (ride.status !== 'riding') return;
        if (previousRide.isTargetsOnly && !ride.isTargetsOnly) showToast('Trainer connected');
      }),
    [store],
  );
}
