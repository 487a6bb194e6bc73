import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NumberField, type useNumberInput } from '@/components/ui/NumberField';
import { editProfile, useProfileStore } from '@/storage/profileStore';
import { FtpEstimateSheet } from './FtpEstimateSheet';

export function FtpCard({ input }: { input: ReturnType<typeof useNumberInput<number>> }) {
  const isChosen = useProfileStore(({ chosenFields }) => chosenFields.includes('ftpW'));
  // The hint is fixed while the screen is open: a change on blur would move the pressed button.
  const [isFirstRide] = useState(!isChosen);
  const [isEstimating, setIsEstimating] = useState(false);

  function applyEstimate(ftpW: number) {
    editProfile({ ftpW });
    input.setText(null);
    setIsEstimating(false);
  }

  return (
    <Card>
      <NumberField
        label="FTP"
        unit="W"
        testID="ftp-input"
        hint={
          isFirstRide
            ? 'Enter the power you can hold for about an hour. It sets every target.'
            : 'It sets your targets, zones and TSS.'
        }
        trailing={
          <Button
            label="Not sure?"
            variant="plain"
            isCompact
            onPress={() => setIsEstimating(true)}
          />
        }
        input={input}
        onCommit={(ftpW) => editProfile({ ftpW })}
      />
      {isEstimating && (
        <FtpEstimateSheet onChoose={applyEstimate} onClose={() => setIsEstimating(false)} />
      )}
    </Card>
  );
}
