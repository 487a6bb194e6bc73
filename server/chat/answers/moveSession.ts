import { randomUUID } from 'node:crypto';
import { describeDay, describeOnDay, joinSentences } from '@/domain/analysis/wording';
import { countDaysBetween, getWeekdayName, type LocalDate } from '@/domain/calendar';
import type { PlanWeekItem } from '@/domain/contract/plan';
import { findMinBy } from '@/domain/plan/aggregation';
import { getPlanItemOptions } from '../../plan/planQueries';
import type { Proposal, Reply } from '../reply';
import type { PlanTurn } from '../turn';
import { describeSession, linkScreen } from './phrases';

export function proposeDayOff(date: LocalDate, today: LocalDate): Proposal {
  return {
    label: `Take ${describeDay(date, today)} off`,
    change: {
      kind: 'override',
      override: { kind: 'duration', id: randomUUID(), date, minutes: 0 },
    },
  };
}

function explainFixedItem({ today }: PlanTurn, item: PlanWeekItem): Reply {
  const session = `${item.name} ${describeOnDay(item.date, today)}`;
  if (item.status === 'done')
    return { text: `${session} is already done, so there is nothing to move.` };
  if (item.locked) {
    return {
      text: `${session} is a fixed event, so I can’t move it. Change it in your availability, and the plan rebuilds around it.`,
      links: linkScreen('availability'),
    };
  }
  return {
    text: `${session} is in next week’s preview, and sessions can be moved once their week starts. I can mark the day as off now, and the week will be planned around it.`,
    proposal: proposeDayOff(item.date, today),
  };
}

/** Proposes `requestedDate` if the plan's rules allow it, and otherwise the nearest day that they do. */
export async function proposeMove(
  turn: PlanTurn,
  item: PlanWeekItem,
  requestedDate?: LocalDate,
): Promise<Reply> {
  if (!item.canEdit) return { ...explainFixedItem(turn, item), topic: { date: item.date } };
  const { today, week } = turn;
  const topic = { itemId: item.id };
  if (requestedDate === item.date)
    return {
      text: `${describeSession(item)} is already planned ${describeOnDay(item.date, today)}.`,
      topic,
    };

  const { moves } = await getPlanItemOptions(turn.context, turn.rider, item.id);
  const isOccupied = (date: LocalDate) =>
    week.days.some((day) => day.date === date && day.items.some(({ isOptional }) => !isOptional));
  const move = findMinBy(
    moves.filter(({ isAllowed }) => isAllowed),
    ({ date }) =>
      date === requestedDate
        ? -1
        : Math.abs(countDaysBetween(requestedDate ?? item.date, date)) + (isOccupied(date) ? 7 : 0),
  );
  const refusal =
    requestedDate &&
    move?.date !== requestedDate &&
    joinSentences(
      `${describeDay(requestedDate, today)} won’t work.`,
      moves.find(({ date }) => date === requestedDate)?.reason ??
        'A session can only move within its own week.',
    );
  if (!move) {
    return {
      text: joinSentences(
        refusal,
        `No other day this week can take ${describeSession(item)}. If you can’t ride ${describeOnDay(item.date, today)}, take the day off: dropping one session costs very little.`,
      ),
      proposal: proposeDayOff(item.date, today),
      topic,
    };
  }
  return {
    text: joinSentences(
      refusal,
      `I can move ${describeSession(item)} from ${describeDay(item.date, today)} to ${describeDay(move.date, today)}${refusal ? ' instead' : ''}.`,
      move.reason,
    ),
    proposal: {
      label: `Move to ${getWeekdayName(move.date)}`,
      change: { kind: 'move', itemId: item.id, date: move.date },
    },
    topic,
  };
}
