import { z } from 'zod';

/** The messages are shown beside form fields, so they use the rider's words. */
export function createRangeSchema(min: number, max: number, unit: string) {
  const message = `Enter a number from ${min} to ${max} ${unit}.`;
  return z.number(message).min(min, message).max(max, message);
}

const WHOLE_NUMBER_MESSAGE = 'Enter a whole number.';

export const ftpSchema = createRangeSchema(50, 600, 'W').int(WHOLE_NUMBER_MESSAGE);
export const maxHrSchema = createRangeSchema(100, 230, 'bpm').int(WHOLE_NUMBER_MESSAGE);
export const weightSchema = createRangeSchema(30, 250, 'kg');

/** The values that follow a rider from device to device. */
export const profileSchema = z.object({
  ftpW: ftpSchema,
  maxHr: maxHrSchema.nullable(),
  weightKg: weightSchema.nullable(),
  units: z.enum(['metric', 'imperial']),
  theme: z.enum(['system', 'light', 'dark']),
});
export type Profile = z.infer<typeof profileSchema>;

export const INITIAL_PROFILE: Profile = {
  ftpW: 180,
  maxHr: null,
  weightKg: null,
  units: 'metric',
  theme: 'system',
};
