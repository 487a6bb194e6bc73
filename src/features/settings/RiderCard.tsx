import { Card } from '@/components/ui/Card';
import { GLOSSARY } from '@/components/ui/glossary';
import { NumberField, useNumberInput } from '@/components/ui/NumberField';
import { ftpSchema, maxHrSchema } from '@/domain/profile';
import { editProfile, useProfileStore } from '@/storage/profileStore';
import { useWeightInput } from './useWeightInput';

export function RiderCard() {
  const { ftpW, maxHr, units } = useProfileStore();
  const ftpInput = useNumberInput(ftpSchema, ftpW);
  const maxHrInput = useNumberInput(maxHrSchema.nullable(), maxHr);
  return (
    <Card title="Rider">
      <NumberField
        label="FTP"
        unit="W"
        hint={GLOSSARY.ftp.message}
        input={ftpInput}
        onCommit={(value) => editProfile({ ftpW: value })}
      />
      <NumberField
        label="Max heart rate"
        unit="bpm"
        placeholder="Optional"
        hint="Estimates the load of rides without power."
        input={maxHrInput}
        onCommit={(value) => editProfile({ maxHr: value })}
      />
      <WeightField key={units} />
    </Card>
  );
}

function WeightField() {
  const { input, unit, typedWeightKg } = useWeightInput();
  return (
    <NumberField
      label="Weight"
      unit={unit}
      placeholder="Optional"
      hint="Used for fuelling advice."
      input={input}
      onCommit={() => editProfile({ weightKg: typedWeightKg })}
    />
  );
}
