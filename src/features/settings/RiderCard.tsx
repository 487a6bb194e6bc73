import { Card } from '@/components/ui/Card';
import { GLOSSARY } from '@/components/ui/glossary';
import { NumberField, useNumberInput } from '@/components/ui/NumberField';
import {
  createRangeSchema,
  ftpSchema,
  maxHrSchema,
  weightSchema,
  type Profile,
} from '@/domain/profile';
import { POUNDS_PER_KILOGRAM } from '@/domain/units';
import { editProfile, useProfileStore } from '@/storage/profileStore';

export function RiderCard() {
  const { ftpW, maxHr, weightKg, units } = useProfileStore();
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
      <WeightField key={units} weightKg={weightKg} units={units} />
    </Card>
  );
}

function WeightField({ weightKg, units }: Pick<Profile, 'weightKg' | 'units'>) {
  const [unit, unitsPerKg] = units === 'metric' ? ['kg', 1] : ['lb', POUNDS_PER_KILOGRAM];
  const schema = createRangeSchema(
    Math.ceil(weightSchema.minValue! * unitsPerKg),
    Math.floor(weightSchema.maxValue! * unitsPerKg),
    unit,
  );
  const input = useNumberInput(
    schema.nullable(),
    weightKg && Number((weightKg * unitsPerKg).toFixed(1)),
  );
  return (
    <NumberField
      label="Weight"
      unit={unit}
      placeholder="Optional"
      hint="Used for fuelling advice."
      input={input}
      onCommit={(value) => editProfile({ weightKg: value && value / unitsPerKg })}
    />
  );
}
