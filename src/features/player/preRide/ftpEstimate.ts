import { ftpSchema } from '@/domain/profile';

/** The ratios are cautious: a workout that is too easy costs less than one that cannot be finished. */
export const RIDER_LEVELS = [
  { title: 'Starting out', detail: 'New to cycling, or back after a long break', wattsPerKg: 1.7 },
  { title: 'Recreational', detail: 'A ride or two in most weeks', wattsPerKg: 2.3 },
  { title: 'Training regularly', detail: 'Three or more rides a week', wattsPerKg: 3 },
  { title: 'Racing', detail: 'Years of structured training', wattsPerKg: 3.7 },
] as const;

const TYPICAL_WEIGHT_KG = 72;
/** Power does not keep rising with body mass. */
const MAX_EFFECTIVE_WEIGHT_KG = 85;

/** Returns a valid FTP, rounded to 5 W. */
export function estimateFtp(wattsPerKg: number, weightKg: number | null): number {
  const effectiveWeightKg = Math.min(weightKg ?? TYPICAL_WEIGHT_KG, MAX_EFFECTIVE_WEIGHT_KG);
  return Math.max(ftpSchema.minValue!, Math.round((wattsPerKg * effectiveWeightKg) / 5) * 5);
}
