import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceState, DeviceStatus, RememberedDevice } from '../deviceManager';
import { DEVICE_TYPES } from './deviceProfile';

export type RememberedDeviceStore = StoreApi<{ devices: RememberedDevice[] }>;
export type DeviceRegistry = ReturnType<typeof createDeviceRegistry>;

const INITIAL_STATUS: DeviceStatus = {
  connectionState: 'disconnected',
  rssi: null,
  batteryPct: null,
};

/** Maintains `devices` in `store`: the remembered devices, each joined with its live status. */
export function createDeviceRegistry(
  store: StoreApi<DeviceState>,
  rememberedDeviceStore: RememberedDeviceStore,
) {
  const statuses = new Map<string, DeviceStatus>();
  const listDevices = () => rememberedDeviceStore.getState().devices;
  const findDevice = (deviceId: string) => listDevices().find(({ id }) => id === deviceId);
  const listOtherDevices = (deviceId: string) => listDevices().filter(({ id }) => id !== deviceId);
  const getStatus = (deviceId: string) => statuses.get(deviceId) ?? INITIAL_STATUS;

  function publishDevices() {
    const devices = listDevices()
      .map((device) => ({ ...device, ...getStatus(device.id) }))
      .sort(
        (first, second) => DEVICE_TYPES.indexOf(first.type) - DEVICE_TYPES.indexOf(second.type),
      );
    store.setState({ devices });
  }

  function saveDevice(device: RememberedDevice) {
    rememberedDeviceStore.setState({ devices: [...listOtherDevices(device.id), device] });
  }

  rememberedDeviceStore.subscribe(publishDevices);
  publishDevices();

  return {
    listDevices,
    findDevice,
    saveDevice,
    updateDevice(deviceId: string, changes: Partial<RememberedDevice>) {
      const device = findDevice(deviceId);
      if (device) saveDevice({ ...device, ...changes });
    },
    addCapabilities(deviceId: string, capabilities: RememberedDevice['capabilities']) {
      const device = findDevice(deviceId);
      if (!device || capabilities.every((capability) => device.capabilities.includes(capability)))
        return;
      saveDevice({
        ...device,
        capabilities: [...new Set([...device.capabilities, ...capabilities])],
      });
    },
    updateStatus(deviceId: string, changes: Partial<DeviceStatus>) {
      const status = { ...getStatus(deviceId), ...changes };
      if (!findDevice(deviceId) || shallow(status, getStatus(deviceId))) return;
      statuses.set(deviceId, status);
      publishDevices();
    },
    removeDevice(deviceId: string) {
      statuses.delete(deviceId);
      rememberedDeviceStore.setState({ devices: listOtherDevices(deviceId) });
    },
  };
}
