import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { AdapterNotice } from './components/AdapterNotice';
import { DeviceDiscovery } from './components/DeviceDiscovery';
import { DeviceWarnings } from './components/DeviceWarnings';
import { LiveReadingsCard } from './components/LiveReadingsCard';
import { PairedDeviceList } from './components/PairedDeviceList';
import { SupportedDevicesCard } from './components/SupportedDevicesCard';
import { useDeviceManager, useDeviceState } from './useDeviceManager';

function DeviceCards() {
  const hasDevices = useDeviceState(({ devices }) => devices.length > 0);
  const canDiscover = useDeviceState(({ adapterState }) => adapterState !== 'unsupported');
  return (
    <>
      <AdapterNotice />
      {hasDevices && (
        <>
          <LiveReadingsCard />
          <Card title="Your devices">
            <PairedDeviceList />
            <DeviceWarnings />
          </Card>
        </>
      )}
      {canDiscover && (
        <Card>
          {!hasDevices && (
            <Column gap="xs">
              <Text variant="cardTitle" headingLevel={2}>
                Connect your trainer
              </Text>
              <Text tone="secondary">
                Crankwise sets the resistance for every interval, so all you do is pedal.
              </Text>
            </Column>
          )}
          <DeviceDiscovery isMainAction={!hasDevices} />
        </Card>
      )}
    </>
  );
}

export function DevicesScreen() {
  const { connectRememberedDevices, stopScan } = useDeviceManager();
  useFocusEffect(
    useCallback(() => {
      void connectRememberedDevices();
      return stopScan;
    }, [connectRememberedDevices, stopScan]),
  );

  return (
    <Screen title="Devices" maxWidth="wide">
      <TwoColumns first={<DeviceCards />} second={<SupportedDevicesCard />} />
    </Screen>
  );
}
