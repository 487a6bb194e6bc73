import { GLOSSARY } from '@/components/ui/glossary';
import { MenuRow } from '@/components/ui/MenuRow';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWeightInput } from '@/features/settings/useWeightInput';
import { editProfile } from '@/storage/profileStore';
import { estimateFtp, RIDER_LEVELS } from './ftpEstimate';

interface FtpEstimateSheetProps {
  onChoose: (ftpW: number) => void;
  onClose: () => void;
}

export function FtpEstimateSheet({ onChoose, onClose }: FtpEstimateSheetProps) {
  const { input, unit, typedWeightKg } = useWeightInput();

  function chooseEstimate(ftpW: number) {
    if (input.validate() === undefined) return;
    if (input.isEdited) editProfile({ weightKg: typedWeightKg });
    onChoose(ftpW);
  }

  return (
    <Sheet title="Estimate your FTP" onClose={onClose}>
      <Text variant="detail">{GLOSSARY.ftp.message}</Text>
      <NumberField label="Weight" unit={unit} placeholder="Optional" input={input} />
      <Text variant="overline" headingLevel={3}>
        Which sounds like you?
      </Text>
      {RIDER_LEVELS.map(({ title, detail, wattsPerKg }) => {
        const ftpW = estimateFtp(wattsPerKg, typedWeightKg);
        return (
          <MenuRow
            key={title}
            title={title}
            detail={detail}
            trailing={<Text variant="cardTitle" tone="accent" isTabular>{`${ftpW} W`}</Text>}
            onPress={() => chooseEstimate(ftpW)}
          />
        );
      })}
      <Text variant="detail">
        For a measured figure, ride the ramp test in the Library. It takes about 20 minutes.
      </Text>
    </Sheet>
  );
}
