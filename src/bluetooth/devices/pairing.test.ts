import { describe, expect, it } from 'vitest';
import { createDeviceFixture } from '@test/bluetooth/deviceFixture';
import { FakeTrainer } from '@test/bluetooth/fakeTrainer';
import { createTrainerFixture } from '@test/bluetooth/trainerFixture';

describe('scanning', () => {
  it('lists each unpaired device once, with its type and signal, until resetDiscovery', async () => {
    const { deviceManager, clock, pairDevices, getDeviceState } = createDeviceFixture({
      trainerQuirks: { hasSensorServices: true },
    });
    await pairDevices('power', 'cadence');
    await deviceManager.discoverDevices();
    await clock.advance(5000);
    expect(getDeviceState().scanResults).toEqual([
      { id: 'trainer', name: 'Simulated Trainer', type: 'trainer', rssi: -52 },
      { id: 'hr', name: 'Simulated Heart Rate', type: 'hr', rssi: -58 },
    ]);
    deviceManager.resetDiscovery();
    await clock.advance(5000);
    expect(getDeviceState()).toMatchObject({ isScanning: false, scanResults: [] });
  });

  it('recovers by itself when Android refuses the sixth start in 30 s', async () => {
    const { deviceManager, clock, getDeviceState } = createDeviceFixture();
    for (let startCount = 0; startCount < 6; startCount += 1) {
      deviceManager.stopScan();
      await deviceManager.discoverDevices();
    }
    await clock.advance(1000);
    expect(getDeviceState()).toMatchObject({ isScanning: true, scanResults: [] });
    await clock.advance(30_000);
    expect(getDeviceState().scanResults).toHaveLength(4);
  });

  it('stops by itself and reports that nothing was found', async () => {
    const { deviceManager, clock, nearbyPeripherals, getDeviceState } = createDeviceFixture();
    nearbyPeripherals.length = 0;
    await deviceManager.discoverDevices();
    await clock.advance(45_000);
    expect(getDeviceState()).toMatchObject({
      isScanning: false,
      pairingFailure: { reason: 'nothing_found' },
    });
  });

  it.each(['off', 'unauthorized'])(
    'does not start while the adapter is %s',
    async (adapterState) => {
      const { deviceManager, bleClient, getDeviceState } = createDeviceFixture();
      bleClient.setAdapterState(adapterState);
      await deviceManager.discoverDevices();
      expect(getDeviceState()).toMatchObject({ adapterState, isScanning: false });
    },
  );
});

describe('pairing', () => {
  it('remembers devices in type order, with capabilities, signal and battery', async () => {
    const { pairDevices, getDeviceState } = createDeviceFixture();
    await pairDevices('hr', 'trainer');
    expect(getDeviceState().devices).toMatchObject([
      {
        id: 'trainer',
        capabilities: ['erg', 'speedMs', 'powerW', 'cadence'],
        connectionState: 'connected',
        batteryPct: null,
      },
      {
        id: 'hr',
        capabilities: ['hr'],
        rssi: -58,
        batteryPct: 85,
        lastSeen: '2026-01-05T12:00:00.400Z',
      },
    ]);
  });

  it('succeeds at the third attempt after two failures with status 133', async () => {
    const { trainer, clock, pairDevices, getDeviceState } = createDeviceFixture();
    trainer.connectionFailureCount = 2;
    await pairDevices('trainer', 'trainer');
    expect(getDeviceState().pairingDeviceIds).toEqual(['trainer']);
    await clock.advance(5000);
    expect(trainer.attemptCount).toBe(3);
    expect(getDeviceState()).toMatchObject({
      ergStatus: 'ready',
      pairingDeviceIds: [],
      pairingFailure: null,
    });
  });

  it('reports a device that left after the scan, and keeps it listed', async () => {
    const { trainer, clock, deviceManager, getDeviceState } = createDeviceFixture();
    await deviceManager.discoverDevices();
    await clock.advance(100);
    trainer.setInRange(false);
    void deviceManager.pairDevice('trainer');
    await clock.advance(20_000);
    expect(getDeviceState()).toMatchObject({
      devices: [],
      pairingFailure: { reason: 'connection_failed', deviceName: trainer.name },
    });
    expect(getDeviceState().scanResults[0].id).toBe('trainer');
  });

  it('refuses and disconnects a sensor that only measures wheel speed', async () => {
    const { cadenceSensor, pairDevices, getDeviceState } = createDeviceFixture();
    cadenceSensor.setValue(0x1816, 0x2a5c, [0x01, 0x00]);
    await pairDevices('cadence');
    expect(getDeviceState()).toMatchObject({
      devices: [],
      pairingFailure: { reason: 'unsupported_device' },
    });
    expect(cadenceSensor.isConnected).toBe(false);
  });

  it('pairs a trainer without FTMS as a power meter, until a firmware update adds it', async () => {
    const { trainer, clock, pairDevices, getDeviceState } = createDeviceFixture({
      trainerQuirks: { hasSensorServices: true },
    });
    const ftmsUuids = trainer.services.get(0x1826);
    trainer.services.delete(0x1826);
    await pairDevices('trainer');
    expect(getDeviceState()).toMatchObject({
      devices: [{ type: 'power' }],
      ergStatus: 'no_trainer',
    });
    trainer.services.set(0x1826, ftmsUuids);
    trainer.dropConnection();
    await clock.advance(2000);
    expect(getDeviceState()).toMatchObject({ devices: [{ type: 'trainer' }], ergStatus: 'ready' });
  });

  it('reports no ERG for a bike without a control point', async () => {
    const { trainer, pairDevices, getDeviceState } = createDeviceFixture();
    trainer.services.set(0x1826, [0x2ad2]);
    await pairDevices('trainer');
    expect(getDeviceState()).toMatchObject({
      ergStatus: 'unsupported',
      sources: { powerW: 'trainer' },
    });
  });

  it('moves the target to a trainer that replaces another in mid-ride', async () => {
    const fixture = await createTrainerFixture();
    const spareTrainer = new FakeTrainer(fixture.clock, fixture.rider, {}, 'spare');
    fixture.nearbyPeripherals.push(spareTrainer);
    await fixture.requestTarget(225);
    await fixture.pairDevices('spare');
    expect(fixture.getDeviceState()).toMatchObject({
      devices: [{ id: 'spare' }],
      ergStatus: 'ready',
      sources: { powerW: 'spare' },
    });
    expect(spareTrainer.targetPowerW).toBe(225);
    expect(fixture.trainer).toMatchObject({
      isConnected: false,
      appliedMode: { kind: 'released' },
    });
  });

  it('forgets a device while its reconnection is pending', async () => {
    const { trainer, clock, deviceManager, rememberedDeviceStore } = await createTrainerFixture();
    trainer.setInRange(false);
    await clock.advance(5000);
    deviceManager.forgetDevice('trainer');
    trainer.setInRange(true);
    await clock.advance(30_000);
    expect(trainer.isConnected).toBe(false);
    expect(rememberedDeviceStore.getState().devices).toEqual([]);
  });
});
