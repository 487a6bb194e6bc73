import type { TrainerMode } from '@/domain/player/trainerMode';
import { createDeviceFixture } from './deviceFixture';
import type { TrainerQuirks } from './trainerQuirks';

/** A device fixture with a paired trainer and an active ride. */
export async function createTrainerFixture(trainerQuirks?: Partial<TrainerQuirks>) {
  const fixture = createDeviceFixture({ trainerQuirks });
  const { deviceManager, trainer, clock } = fixture;
  await fixture.pairDevices('trainer');
  deviceManager.setRideActive(true);

  /** Resolves to the hexadecimal control-point writes of the next `durationMs`. */
  async function requestMode(mode: TrainerMode, durationMs = 1000) {
    const startIndex = trainer.writes.length;
    deviceManager.requestTrainerMode(mode);
    await clock.advance(durationMs);
    return trainer.writes.slice(startIndex).map(({ hex }) => hex);
  }

  return {
    ...fixture,
    requestMode,
    requestTarget: (targetPowerW: number, durationMs?: number) =>
      requestMode({ kind: 'erg', targetPowerW }, durationMs),
  };
}
