import type { Measurement } from '@/domain/player/sensorReading';
import type { TrainerMode } from '@/domain/player/trainerMode';
import type { ErgStatus } from '../deviceManager';
import { raceWithTimeout } from '../timers';
import { createTrainerController, type TrainerController } from '../trainer/trainerController';
import type { DeviceContext } from './deviceContext';
import type { DeviceLink } from './deviceLink';

const RELEASE_TIMEOUT_MS = 3000;

/** Keeps the requested mode across connections, and gives each trainer connection a controller. */
export function createTrainerSupervisor({ clock, store, isRideActive }: DeviceContext) {
  let requestedMode: TrainerMode | null = null;
  let activeLink: DeviceLink | null = null;
  let controller: TrainerController | null = null;

  function publishStatus(ergStatus: ErgStatus) {
    const powerRange = activeLink?.profile.trainerFeatures?.powerRange ?? null;
    if (ergStatus !== store.getState().ergStatus) store.setState({ ergStatus, powerRange });
  }

  function detachLink(link: DeviceLink) {
    if (link !== activeLink) return;
    activeLink = controller = null;
    publishStatus('no_trainer');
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
          closeConnection: link.close,
          clock,
          deviceName,
          features: profile.trainerFeatures,
          getMode: () => (link === activeLink ? requestedMode : { kind: 'released' }),
          isRideActive,
          onStatus: (ergStatus) => {
            if (link === activeLink) publishStatus(ergStatus);
          },
        });
      if (controller) void controller.applyMode();
      else publishStatus('unsupported');
    },
    /** A trainer keeps its last target after a disconnection, so the load is released first. */
    async releaseLink(link: DeviceLink) {
      const loadedController =
        link === activeLink && requestedMode?.kind === 'erg' ? controller : null;
      detachLink(link);
      if (!loadedController) return;
      await raceWithTimeout(clock, loadedController.applyMode(), RELEASE_TIMEOUT_MS);
    },
    requestMode: (mode: TrainerMode) => {
      requestedMode = mode;
      void controller?.applyMode();
    },
    checkMeasurement: (measurement: Measurement, timestampMs: number) =>
      controller?.checkMeasurement(measurement, timestampMs),
  };
}
