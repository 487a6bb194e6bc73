import { getWeekStartDate, type LocalDate } from '@/domain/calendar';
import type { PlanDay, PlanWeek, PlanWeekItem } from '@/domain/contract/plan';
import { findNextItem, listWeekItems } from '../../analysis/nextPlanItem';
import { getPlanWeek } from '../../plan/planQueries';
import { findDates } from '../language/dates';
import { hasConcept } from '../language/utterance';
import { findCategories, type PlanTurn, type Turn } from '../turn';

export const MIN_LONG_RIDE_SEC = 90 * 60;

/** Returns undefined unless `date` is in the plan's previous, current or next week. */
export async function findPlanWeek(
  { context, rider, week }: PlanTurn,
  date: LocalDate,
): Promise<PlanWeek | undefined> {
  const startDate = getWeekStartDate(date);
  if (startDate === week.weekStartDate) return week;
  const isAdjacent =
    startDate === week.nextWeekStartDate || startDate === week.previousWeekStartDate;
  return isAdjacent ? getPlanWeek(context, rider, date) : undefined;
}

export async function findPlanDay(turn: PlanTurn, date: LocalDate): Promise<PlanDay | undefined> {
  return (await findPlanWeek(turn, date))?.days.find((day) => day.date === date);
}

/** Returns a test for the kind of session that the question names, as in "my long ride". */
export function createItemMatcher(turn: Turn): ((item: PlanWeekItem) => boolean) | undefined {
  const categories = findCategories(turn);
  if (categories.length > 0)
    return ({ category }) => category !== null && categories.includes(category);
  if (hasConcept(turn, 'groupRide')) return ({ kind }) => kind === 'group_ride';
  if (hasConcept(turn, 'event')) return ({ kind }) => kind === 'race';
  if (hasConcept(turn, 'longRide'))
    return ({ durationSec, locked }) => !locked && durationSec >= MIN_LONG_RIDE_SEC;
  if (hasConcept(turn, 'interval', 'hardDay'))
    return ({ isHard, locked, category }) => !locked && (isHard || category === 'sweet_spot');
  return undefined;
}

interface SessionReference {
  /** Undefined if the plan has no such session. */
  item?: PlanWeekItem;
  date?: LocalDate;
}

/** Resolves a named day, else a named kind, else the session just discussed, else the next one. */
export async function findReferencedSession(turn: PlanTurn): Promise<SessionReference> {
  const isMatch = createItemMatcher(turn);
  const date =
    findDates(turn.text, turn.today, 'future').find((day) => day >= turn.today) ??
    (isMatch ? undefined : turn.previous.date);
  if (date) return { date, item: (await findPlanDay(turn, date))?.items[0] };
  const item = isMatch
    ? await findNextItem(turn, isMatch)
    : (findPreviousItem(turn) ?? (await findNextItem(turn)));
  return { item, date: item?.date };
}

export function findPreviousItem({ week, previous }: PlanTurn): PlanWeekItem | undefined {
  return listWeekItems(week).find(({ id }) => id === previous.itemId);
}
