import { useEffect } from 'react';
import { Column } from '@/components/ui/Flex';
import { AdapterNotice } from './components/AdapterNotice';
import { DeviceDiscovery } from './components/DeviceDiscovery';
import { DeviceWarnings } from './components/DeviceWarnings';
import { PairedDeviceList } from './components/PairedDeviceList';
import { useDeviceManager } from './useDeviceManager';

/** The paired devices, their warnings and the means to pair more. Mount it in a card or a sheet. */
export function DevicePairing() {
  const { connectRememberedDevices, resetDiscovery } = useDeviceManager();
  useEffect(() => {
    void connectRememberedDevices();
    return resetDiscovery;
  }, [connectRememberedDevices, resetDiscovery]);

  return (
    <Column gap="md">
      <AdapterNotice />
      <PairedDeviceList />
      <DeviceWarnings />
      <DeviceDiscovery />
    </Column>
  );
}
