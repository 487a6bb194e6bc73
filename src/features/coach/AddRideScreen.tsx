import { Screen } from '@/components/ui/Screen';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { SubscriberGate } from '@/features/subscription/SubscriberGate';
import { FileImportCard } from './outdoor/FileImportCard';
import { ManualRideCard } from './outdoor/ManualRideCard';

const TITLE_BAR = { title: 'Add an outdoor ride', backHref: '/coach' } as const;

export function AddRideScreen() {
  return (
    <SubscriberGate {...TITLE_BAR}>
      <Screen {...TITLE_BAR} maxWidth="wide">
        <TwoColumns first={<FileImportCard />} second={<ManualRideCard />} />
      </Screen>
    </SubscriberGate>
  );
}
