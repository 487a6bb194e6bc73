import Constants from 'expo-constants';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { AccountCard } from '@/features/account/AccountCard';
import { ExportConnectionsCard } from '@/features/exports/ExportConnectionsCard';
import { CountdownCard } from '@/features/player/countdown/CountdownSettings';
import { DisplayCard } from './DisplayCard';
import { RiderCard } from './RiderCard';

export function SettingsScreen() {
  return (
    <Screen title="Settings" maxWidth="wide">
      <TwoColumns
        first={
          <>
            <RiderCard />
            <DisplayCard />
          </>
        }
        second={
          <>
            <AccountCard />
            <ExportConnectionsCard />
            <CountdownCard />
          </>
        }
      />
      <Text variant="caption" align="center">
        Crankwise {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
