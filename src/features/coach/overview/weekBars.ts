import type { PlanDay } from '@/domain/contract/plan';
import type { PlanItem } from '@/domain/plan/planItem';
import { listRemainingItems } from '@/domain/plan/rideMatching';
import type { WorkoutCategory } from '@/domain/workout/workout';

export interface BarPart {
  key: string;
  tss: number;
  /** Selects the colour; null for an unplanned ride. */
  category: WorkoutCategory | null;
  isDone: boolean;
}

function getColorCategory({ category, kind }: PlanItem): WorkoutCategory {
  return category ?? (kind === 'race' ? 'intervals' : 'threshold');
}

/** Returns what was ridden on `day`, then what is still scheduled. */
export function listBarParts({ date, items, rides }: PlanDay): BarPart[] {
  const riddenParts = rides.map(({ id, tss }) => {
    const item = items.find(({ rideId }) => rideId === id);
    return { key: id, tss, category: item ? getColorCategory(item) : null, isDone: true };
  });
  const datedRides = rides.map((ride) => ({ ...ride, localDate: date }));
  const scheduledParts = listRemainingItems(items, datedRides).map((item) => ({
    key: item.id,
    tss: item.targetTss,
    category: getColorCategory(item),
    isDone: false,
  }));
  return [...riddenParts, ...scheduledParts];
}
