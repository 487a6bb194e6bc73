import { describe, expect, it } from 'vitest';
import { createDeviceFixture } from '@test/bluetooth/deviceFixture';
import { createTrainerFixture } from '@test/bluetooth/trainerFixture';

const listConnectionStates = ({ getDeviceState }) =>
  getDeviceState().devices.map(({ connectionState }) => connectionState);

describe('at launch', () => {
  it('requests no Bluetooth access without a remembered device, even for a ride', async () => {
    const { deviceManager, bleClient } = createDeviceFixture();
    await deviceManager.connectRememberedDevices();
    deviceManager.setRideActive(true);
    expect(bleClient.getAccessRequestCount()).toBe(0);
  });

  it('connects the autoConnect devices, and the others on request', async () => {
    const firstLaunch = createDeviceFixture();
    await firstLaunch.pairDevices('trainer', 'hr');
    firstLaunch.deviceManager.setAutoConnect('hr', false);

    const fixture = createDeviceFixture({
      rememberedDevices: firstLaunch.rememberedDeviceStore.getState().devices,
    });
    await fixture.deviceManager.connectRememberedDevices();
    await fixture.clock.advance(1000);
    expect(listConnectionStates(fixture)).toEqual(['connected', 'disconnected']);
    await fixture.deviceManager.connectDevice('hr');
    await fixture.clock.advance(1000);
    expect(listConnectionStates(fixture)).toEqual(['connected', 'connected']);
  });
});

describe('during a ride', () => {
  it.each([200, 19_900, 20_100, 3_600_000])(
    'restores the newest target within 3 s of a %i ms outage, while the sensors stay absent',
    async (outageMs) => {
      const fixture = await createTrainerFixture({ controlGrantDelayMs: 1100 });
      await fixture.pairDevices('hr', 'cadence');
      await fixture.requestTarget(200);
      for (const peripheral of fixture.nearbyPeripherals) peripheral.setInRange(false);
      await fixture.requestTarget(225, outageMs);
      expect(fixture.getDeviceState().ergStatus).toBe('no_trainer');

      fixture.trainer.setInRange(true);
      expect(await fixture.requestTarget(225, 3000)).toEqual(['00', '07', '05 E1 00']);
      expect(listConnectionStates(fixture)).toEqual(['connected', 'connecting', 'connecting']);
      fixture.heartRateStrap.setInRange(true);
      await fixture.clock.advance(3000);
      expect(listConnectionStates(fixture)).toEqual(['connected', 'connected', 'connecting']);
    },
  );

  it('restores ERG after a lost indication and a later disconnection', async () => {
    const { trainer, requestTarget } = await createTrainerFixture();
    trainer.lostIndicationCount = 1;
    await requestTarget(200);
    trainer.connectionFailureCount = 2;
    trainer.dropConnection();
    await requestTarget(225, 3000);
    expect(trainer).toMatchObject({ targetPowerW: 225, attemptCount: 4, connectionCount: 2 });
  });

  it('reconnects without a timer, as a suspended app must', async () => {
    const { trainer, clock, requestTarget } = await createTrainerFixture();
    await requestTarget(200);
    clock.suspendTimers();
    trainer.setInRange(false);
    await requestTarget(225, 300_000);
    trainer.setInRange(true);
    await clock.advance(3000);
    expect(trainer.targetPowerW).toBe(225);
  });

  it('reconnects when the subscription to measurements fails', async () => {
    const { heartRateStrap, clock, pairDevices, getDeviceState } = await createTrainerFixture();
    heartRateStrap.failingSubscriptionUuids.add(0x2a37);
    await pairDevices('hr');
    await clock.advance(2000);
    expect(getDeviceState().sources.hr).toBe('hr');
  });

  it('repeats a discovery that misses the trainer’s FTMS service, and keeps the meter', async () => {
    const fixture = await createTrainerFixture({ hasSensorServices: true });
    const { trainer, requestTarget } = fixture;
    await fixture.pairDevices('power');
    const ftmsUuids = trainer.services.get(0x1826);
    trainer.services.delete(0x1826);
    trainer.dropConnection();
    await requestTarget(225, 500);
    trainer.services.set(0x1826, ftmsUuids);
    await requestTarget(225, 2500);
    expect(trainer.targetPowerW).toBe(225);
    expect(listConnectionStates(fixture)).toEqual(['connected', 'connected']);
  });

  it('releases a trainer that returns after the ride has ended', async () => {
    const { trainer, deviceManager, clock, requestMode, requestTarget } =
      await createTrainerFixture();
    await requestTarget(300);
    trainer.setInRange(false);
    await requestMode({ kind: 'released' });
    deviceManager.setRideActive(false);
    trainer.setInRange(true);
    await clock.advance(3000);
    expect(trainer.appliedMode).toEqual({ kind: 'released' });
  });
});

describe('outside a ride', () => {
  it('stops searching after five minutes, until a ride starts', async () => {
    const fixture = createDeviceFixture();
    await fixture.pairDevices('trainer');
    fixture.trainer.setInRange(false);
    await fixture.clock.advance(330_000);
    expect(listConnectionStates(fixture)).toEqual(['disconnected']);
    fixture.trainer.setInRange(true);
    fixture.deviceManager.setRideActive(true);
    await fixture.clock.advance(1000);
    expect(listConnectionStates(fixture)).toEqual(['connected']);
  });

  it('disconnects a hidden app only once its ride has ended, and reconnects when it is shown', async () => {
    const { trainer, clock, deviceManager } = await createTrainerFixture();
    deviceManager.setAppVisible(false);
    clock.suspendTimers();
    await clock.advance(600_000);
    expect(trainer.isConnected).toBe(true);
    deviceManager.setRideActive(false);
    await clock.advance(302_000);
    expect(trainer.isConnected).toBe(false);
    deviceManager.setAppVisible(true);
    await clock.advance(1000);
    expect(trainer.isConnected).toBe(true);
  });
});
