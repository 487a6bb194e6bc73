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

function PairingInvitation() {
  return (
    <Column gap="xs">
      <Text variant="cardTitle" headingLevel={2}>
        Connect your trainer
      </Text>
      <Text tone="secondary">
        Crankwise sets the resistance for every interval, so all you do is pedal.
      </Text>
    </Column>
  );
}

function DeviceCards() {
  const hasDevices = useDeviceState(({ devices }) => devices.length > 0);
  const adapterState = useDeviceState((state) => state.adapterState);
  return (
    <>
      <AdapterNotice />
      {hasDevices && adapterState === 'on' && <LiveReadingsCard />}
      {(hasDevices || adapterState !== 'unsupported') && (
        <Card title={hasDevices ? 'Your devices' : undefined}>
          {hasDevices ? <PairedDeviceList /> : <PairingInvitation />}
          <DeviceWarnings />
          <DeviceDiscovery isMainAction={!hasDevices} />
        </Card>
      )}
    </>
  );
}

export function DevicesScreen() {
  const { connectRememberedDevices, resetDiscovery } = useDeviceManager();
  useFocusEffect(
    useCallback(() => {
      void connectRememberedDevices();
      return resetDiscovery;
    }, [connectRememberedDevices, resetDiscovery]),
  );

  return (
    <Screen title="Devices" maxWidth="wide">
      <TwoColumns first={<DeviceCards />} second={<SupportedDevicesCard />} />
    </Screen>
  );
}
