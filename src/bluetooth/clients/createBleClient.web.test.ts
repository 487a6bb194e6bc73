import { expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createFakeEquipment } from '@test/bluetooth/fakeEquipment';
import { createFakeWebBluetooth } from '@test/bluetooth/fakeWebBluetooth';
import { createFakeClock } from '@test/fakeClock';
import { createDeviceManager } from '../devices/createDeviceManager';
import { createBleClient } from './createBleClient.web';

function createBrowserFixture() {
  const clock = createFakeClock();
  const { trainer, peripherals } = createFakeEquipment(clock);
  const bluetooth = createFakeWebBluetooth(Object.values(peripherals), () => Promise.resolve());
  vi.stubGlobal('window', new EventTarget());
  vi.stubGlobal('navigator', { bluetooth });
  async function loadPage(devices = []) {
    const rememberedDeviceStore = createStore(() => ({ devices }));
    const deviceManager = createDeviceManager({
      bleClient: createBleClient(),
      clock,
      rememberedDeviceStore,
    });
    await deviceManager.connectRememberedDevices();
    await clock.advance(1000);
    return deviceManager;
  }
  return { clock, trainer, bluetooth, loadPage };
}

const createRememberedTrainer = (id) => ({
  id,
  name: 'Trainer',
  type: 'trainer',
  capabilities: [],
  autoConnect: true,
});

it('reports a browser without Web Bluetooth before any press', async () => {
  const { loadPage } = createBrowserFixture();
  vi.stubGlobal('navigator', {});
  expect((await loadPage()).store.getState().adapterState).toBe('unsupported');
});

it.each([
  ['NotFoundError', 'User cancelled the requestDevice() chooser.', 'on', null],
  ['NotFoundError', 'Bluetooth adapter not available.', 'off', null],
  ['NotFoundError', 'Bluetooth Low Energy not available.', 'unsupported', null],
  [
    'NotFoundError',
    'User or their enterprise policy has disabled Web Bluetooth.',
    'unauthorized',
    null,
  ],
  [
    'NotFoundError',
    'User denied the browser permission to scan for Bluetooth devices.',
    'unauthorized',
    null,
  ],
  ['SecurityError', 'Access is disallowed by permissions policy.', 'unauthorized', null],
  ['UnknownError', 'Unknown error.', 'on', { reason: 'discovery_failed' }],
])('interprets the chooser error %s "%s"', async (name, message, adapterState, pairingFailure) => {
  const { bluetooth, loadPage } = createBrowserFixture();
  const deviceManager = await loadPage();
  bluetooth.chooserOutcomes.push(new DOMException(message, name));
  await deviceManager.discoverDevices();
  expect(deviceManager.store.getState()).toMatchObject({
    adapterState,
    pairingFailure,
    devices: [],
  });
});

it('needs the chooser after a reload, and keeps one row when the device has a new id', async () => {
  const { clock, loadPage } = createBrowserFixture();
  const deviceManager = await loadPage([createRememberedTrainer('earlier-id')]);
  expect(deviceManager.store.getState().devices).toMatchObject([
    { connectionState: 'disconnected' },
  ]);
  await Promise.all([deviceManager.connectDevice('earlier-id'), clock.advance(1000)]);
  expect(deviceManager.store.getState().devices).toMatchObject([
    { id: 'trainer', connectionState: 'connected' },
  ]);
});

it('starts writing a release within the pagehide event', async () => {
  const { clock, trainer, loadPage } = createBrowserFixture();
  const deviceManager = await loadPage();
  deviceManager.requestTrainerMode({ kind: 'erg', targetPowerW: 300 });
  await Promise.all([deviceManager.discoverDevices(), clock.advance(1000)]);
  window.dispatchEvent(new Event('pagehide'));
  expect(trainer.writes.slice(-2).map(({ hex }) => hex)).toEqual([
    '05 2C 01',
    '11 00 00 00 00 00 00',
  ]);
});

it('reconnects after a reload where the browser keeps its permissions', async () => {
  const { clock, bluetooth, loadPage } = createBrowserFixture();
  const requestDevice = vi.spyOn(bluetooth, 'requestDevice');
  const firstPage = await loadPage();
  await Promise.all([firstPage.discoverDevices(), clock.advance(1000)]);
  firstPage.forgetDevice('trainer');
  bluetooth.getDevices = async () => [await requestDevice.mock.results[0].value];

  const secondPage = await loadPage([createRememberedTrainer('trainer')]);
  expect(secondPage.store.getState().ergStatus).toBe('ready');
  expect(requestDevice).toHaveBeenCalledOnce();
});
