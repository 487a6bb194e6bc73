import type { PlanWeek, PlanWeekItem } from '@/domain/contract/plan';
import {
  isPending,
  prescriptionSchema,
  type PlanItem,
  type Prescription,
} from '@/domain/plan/planItem';
import type { ServerContext } from '../context';
import type { Rider } from '../db/schema/users';
import { getPlanWeek } from '../plan/planQueries';

export function listWeekItems(week: PlanWeek): PlanWeekItem[] {
  return week.days.flatMap(({ items }) => items);
}

/** Returns the first required item still to be ridden, in the current `week` or the next. */
export async function findNextItem(
  { context, rider, week }: { context: ServerContext; rider: Rider; week: PlanWeek },
  isMatch: (item: PlanWeekItem) => boolean = () => true,
): Promise<PlanWeekItem | undefined> {
  const searchWeek = (candidate: PlanWeek) =>
    listWeekItems(candidate).find((item) => isPending(item) && !item.isOptional && isMatch(item));
  return (
    searchWeek(week) ??
    (week.nextWeekStartDate
      ? searchWeek(await getPlanWeek(context, rider, week.nextWeekStartDate))
      : undefined)
  );
}

/** Returns null for an event, which has no workout. */
export function extractPrescription(
  item: PlanItem | Prescription | null | undefined,
): Prescription | null {
  return prescriptionSchema.safeParse(item).data ?? null;
}
