import { getWeekdayIndex, type LocalDate } from '../../calendar';
import { convertToPrescription, isHardCategory, type Candidate } from '../catalog';
import { isPending, type PlanItem } from '../planItem';
import type { ScheduleDay, ScheduledEvent } from '../schedule';
import type { WeekInput } from './weekInput';

type ItemDraft = Omit<PlanItem, 'id'>;

const NEW_ITEM_STATE = {
  status: 'planned',
  isOptional: false,
  reason: '',
  rideId: null,
  movedFromDate: null,
  isPinned: false,
} as const;

/** The fields of an item that its workout determines. */
export function createWorkoutFields(candidate: Candidate) {
  return { isHard: isHardCategory(candidate.category), ...convertToPrescription(candidate) };
}

export function createWorkoutDraft(date: LocalDate, candidate: Candidate): ItemDraft {
  return {
    date,
    kind: 'workout',
    locked: false,
    ...createWorkoutFields(candidate),
    ...NEW_ITEM_STATE,
  };
}

function createEventDraft(date: LocalDate, event: ScheduledEvent): ItemDraft {
  return {
    date,
    kind: event.kind,
    locked: true,
    isHard: event.isHard,
    workoutId: null,
    name: event.name,
    category: null,
    durationSec: event.minutes * 60,
    extraEnduranceSec: 0,
    targetTss: event.tss,
    ...NEW_ITEM_STATE,
  };
}

/**
 * Appends `draft` under an id that ends in the week's date and a number derived from the weekday,
 * so that a preview, the plan and every rebuild give one day's item the same id.
 */
export function appendItem(
  { idNamespace, weekStartDate }: WeekInput,
  items: readonly PlanItem[],
  draft: ItemDraft,
): PlanItem[] {
  const idPrefix = idNamespace.slice(0, -12) + weekStartDate.replaceAll('-', '');
  const formatId = (itemNumber: number) => idPrefix + String(itemNumber).padStart(4, '0');
  const usedIds = new Set(items.map(({ id }) => id));
  let itemNumber = getWeekdayIndex(draft.date) + (draft.isOptional ? 1000 : 0);
  // A moved item takes its id to another day.
  while (usedIds.has(formatId(itemNumber))) itemNumber += 10;
  return [...items, { id: formatId(itemNumber), ...draft }];
}

/**
 * Brings the event items into line with the schedule. Done items stay, and so do missed ones from
 * the day on which the week was first planned.
 */
export function synchronizeEvents(
  input: WeekInput,
  days: readonly ScheduleDay[],
  existingItems: readonly PlanItem[],
): PlanItem[] {
  let items = [...existingItems];
  for (const { date, event, isDated } of days) {
    const dayItems = items.filter((item) => item.date === date && !item.isOptional);
    const replaceableItem = dayItems.find(
      (item) => isPending(item) || (item.status === 'missed' && date < input.firstPlannedDate),
    );
    if (event || replaceableItem?.locked) items = items.filter((item) => item !== replaceableItem);
    if (!event || dayItems.some((item) => item.locked && item !== replaceableItem)) continue;

    // A change to the usual week says nothing about a past day that already had a plan.
    const isKnownToApply =
      date >= input.today ||
      isDated ||
      date < input.firstPlannedDate ||
      (dayItems.length === 0 && input.rides.some(({ localDate }) => localDate === date));
    if (!isKnownToApply) continue;
    const draft = createEventDraft(date, event);
    items = replaceableItem
      ? [...items, { id: replaceableItem.id, ...draft, reason: replaceableItem.reason }]
      : appendItem(input, items, draft);
  }
  return items;
}
