import { useNumberInput } from '@/components/ui/NumberField';
import { createRangeSchema, weightSchema } from '@/domain/profile';
import { POUNDS_PER_KILOGRAM } from '@/domain/units';
import { useProfileStore } from '@/storage/profileStore';

/** An optional number input for the rider's weight, in the rider's units. */
export function useWeightInput() {
  const { weightKg, units } = useProfileStore();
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
  return { input, unit, typedWeightKg: input.value ? input.value / unitsPerKg : null };
}
