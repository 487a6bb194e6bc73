import { z } from 'zod';
import { localDateSchema } from '../calendar';
import { workoutCategorySchema } from '../workout/workout';

/** A bundled workout and the zone 2 added to it. */
export const prescriptionSchema = z.object({
  workoutId: z.string(),
  name: z.string(),
  category: workoutCategorySchema,
  /** Includes `extraEnduranceSec`. */
  durationSec: z.int(),
  extraEnduranceSec: z.int(),
  targetTss: z.number(),
});
export type Prescription = z.infer<typeof prescriptionSchema>;

export const planItemSchema = prescriptionSchema.extend({
  /** Stable across moves, swaps and rebuilds, and from a week's preview to its plan. */
  id: z.uuid(),
  date: localDateSchema,
  kind: z.enum(['workout', 'group_ride', 'race']),
  /** Null for an event, as is `category`. */
  workoutId: z.string().nullable(),
  category: workoutCategorySchema.nullable(),
  /** `moved` is still to be ridden, on a day that the rider chose. */
  status: z.enum(['planned', 'done', 'missed', 'moved']),
  /** True for an event. */
  locked: z.boolean(),
  /** Outside the target; never becomes missed. */
  isOptional: z.boolean(),
  isHard: z.boolean(),
  reason: z.string(),
  /** The ride that completed the item. */
  rideId: z.uuid().nullable(),
  /** The day that the rider moved the item from. */
  movedFromDate: localDateSchema.nullable(),
  /** The rider moved or swapped the item, so rebuilds keep it. */
  isPinned: z.boolean(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

export const SWAP_DIRECTIONS = ['shorter', 'easier', 'harder'] as const;
export type SwapDirection = (typeof SWAP_DIRECTIONS)[number];

/** Whether the item is still to be ridden. */
export function isPending({ status }: Pick<PlanItem, 'status'>): boolean {
  return status === 'planned' || status === 'moved';
}
