import { useState } from 'react';
import { useDeviceState } from '../useDeviceManager';
import { DeviceSheet } from './DeviceSheet';
import { PairedDeviceRow } from './PairedDeviceRow';

export function PairedDeviceList() {
  const devices = useDeviceState((state) => state.devices);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDevice = devices.find(({ id }) => id === selectedId);
  return (
    <>
      {devices.map((device) => (
        <PairedDeviceRow key={device.id} device={device} onPress={() => setSelectedId(device.id)} />
      ))}
      {selectedDevice && (
        <DeviceSheet device={selectedDevice} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
