import type { PlanItem } from '../planItem';
import type { Week } from '../week/week';

/** The outcome of a move or a swap. */
export interface EditResult {
  /** Null when the edit is refused. */
  week: Week | null;
  /** What the edit does, or why it is refused, in the rider's words. */
  reason: string;
}

export function refuseEdit(reason: string): EditResult {
  return { week: null, reason };
}

/** Returns why an item of the current week cannot be moved or swapped at all, or null. */
export function findEditRefusal(item: PlanItem): string | null {
  if (item.status === 'done') return 'You have already ridden this.';
  if (item.locked) return `${item.name} is fixed. Change it in your availability.`;
  if (item.status === 'missed') return 'That day has passed, and the week has adapted to it.';
  return item.isOptional ? 'This ride is optional: ride it or leave it.' : null;
}
