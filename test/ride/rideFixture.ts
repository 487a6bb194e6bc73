import { randomUUID } from 'node:crypto';
import type { Database } from 'sql.js';
import type { RideProgram } from '@/domain/player/rideProgram';
import type { DeviceType } from '@/domain/player/sensorReading';
import { createRideController } from '@/features/player/controller/createRideController';
import { createRideRepository } from '@/storage/rides/createRideRepository';
import { openRideTables } from '@/storage/rides/rideTables';
import { createDeviceFixture } from '../bluetooth/deviceFixture';
import { createFakeClock } from '../fakeClock';
import { createProgram } from './rideData';
import { connectToDatabase, createMemoryDatabase } from './sqliteConnection';

type DeviceOptions = NonNullable<Parameters<typeof createDeviceFixture>[0]>;

type RideFixture = ReturnType<typeof launchApp>;

/** The production controller, device manager and repository, on fake equipment and real SQLite. */
function launchApp(database: Database, deviceOptions: DeviceOptions) {
  const devices = createDeviceFixture(deviceOptions);
  const storage = { isFailing: false };
  const connection = connectToDatabase(database, (sql) => {
    if (storage.isFailing && sql !== 'rollback') throw new Error('database or disk is full');
  });
  const repository = createRideRepository(() => openRideTables(connection));
  const controller = createRideController({
    clock: devices.clock,
    deviceManager: devices.deviceManager,
    repository,
    createRideId: randomUUID,
    getMaxHr: () => null,
    storeRide: repository.saveRide,
  });
  return {
    ...devices,
    database,
    storage,
    repository,
    controller,
    getRide: () => controller.store.getState(),
  };
}

interface RideFixtureOptions extends DeviceOptions {
  /** Defaults to ten minutes at 80 %, which is 200 W. */
  program?: RideProgram;
  deviceTypes?: DeviceType[];
  isPowerMatching?: boolean;
}

/** Pairs the devices and starts a ride at FTP 250. */
export async function startRideFixture({
  program = createProgram({}),
  deviceTypes = ['trainer'],
  isPowerMatching = false,
  ...deviceOptions
}: RideFixtureOptions = {}): Promise<RideFixture> {
  const fixture = launchApp(await createMemoryDatabase(), deviceOptions);
  await fixture.pairDevices(...deviceTypes);
  fixture.controller.startRide({ program, ftpW: 250, isPowerMatching });
  return fixture;
}

/** Kills the app and launches it `downtimeMs` later, with only what it had stored. */
export async function relaunchApp(fixture: RideFixture, downtimeMs = 0): Promise<RideFixture> {
  fixture.storage.isFailing = true;
  // Lets a transaction in progress roll back, as SQLite's journal does after a kill.
  await fixture.clock.advance(0);
  const relaunchedFixture = launchApp(fixture.database, {
    clock: createFakeClock(fixture.clock.getEpochMs() + downtimeMs),
    rememberedDevices: fixture.rememberedDeviceStore.getState().devices,
    trainerQuirks: fixture.trainer.quirks,
  });
  void relaunchedFixture.deviceManager.connectRememberedDevices();
  await relaunchedFixture.controller.findInterruptedRide();
  return relaunchedFixture;
}
