import type { Measurement } from '@/domain/player/sensorReading';
import type { TrainerMode } from '@/domain/player/trainerMode';
import type { DeviceState } from '../deviceManager';
import { waitForDelay } from '../timers';
import { createTrainerController, type TrainerController } from '../trainer/trainerController';
import type { DeviceContext } from './deviceContext';
import type { DeviceLink } from './deviceLink';

const RELEASE_TIMEOUT_MS = 3000;

/** Keeps the requested mode across connections, and gives each trainer connection a controller. */
export function createTrainerSupervisor({ clock, store, isRideActive }: DeviceContext) {
  let requestedMode: TrainerMode | null = null;
  let activeLink: DeviceLink | null = null;
  let controller: TrainerController | null = null;

  function publishStatus(status: Pick<DeviceState, 'ergStatus' | 'powerRange'>) {
    const { ergStatus, powerRange } = store.getState();
    if (status.ergStatus !== ergStatus || status.powerRange !== powerRange) store.setState(status);
  }

  function detachLink(link: DeviceLink) {
    if (link !== activeLink) return;
    activeLink = controller = null;
    publishStatus({ ergStatus: 'no_trainer', powerRange: null });
  }

  return {
    attachLink(deviceName: string, link: DeviceLink) {
      const { connection, signal, profile } = link;
      activeLink = link;
      signal.addEventListener('abort', () => detachLink(link));
      controller =
        profile.trainerFeatures &&
        createTrainerController({
          connection,
          signal,
          clock,
          deviceName,
          features: profile.trainerFeatures,
          getMode: () => (link === activeLink ? requestedMode : { kind: 'released' }),
          isRideActive,
          onStatus: (status) => {
            if (link === activeLink) publishStatus(status);
          },
        });
      if (controller) void controller.applyMode();
      else publishStatus({ ergStatus: 'unsupported', powerRange: null });
    },
    /** A trainer keeps its last target after a disconnection, so the load is released first. */
    async releaseLink(link: DeviceLink) {
      const loadedController =
        link === activeLink && requestedMode?.kind === 'erg' ? controller : null;
      detachLink(link);
      if (!loadedController) return;
      await Promise.race([
        loadedController.applyMode(),
        waitForDelay(clock, RELEASE_TIMEOUT_MS, link.signal),
      ]);
    },
    requestMode: (mode: TrainerMode) => {
      requestedMode = mode;
      void controller?.applyMode();
    },
    checkMeasurement: (measurement: Measurement, timestampMs: number) =>
      controller?.checkMeasurement(measurement, timestampMs),
  };
}
