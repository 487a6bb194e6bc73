import { randomUUID } from 'node:crypto';
import { describeDay, describeDuration, describeOnDay } from '@/domain/analysis/wording';
import { countDaysBetween, getWeekdayName, type LocalDate } from '@/domain/calendar';
import type { MoveOption, PlanWeekItem } from '@/domain/contract/plan';
import { findMinBy } from '@/domain/plan/aggregation';
import {
  MAX_DAY_MINUTES,
  MIN_DAY_MINUTES,
  type AvailabilityOverride,
} from '@/domain/plan/availability';
import { listWeekItems } from '../../analysis/nextPlanItem';
import { getPlanItemOptions } from '../../plan/planQueries';
import { parseDayAvailability } from '../language/dayAvailability';
import { findOverrideMoveRefusal } from '../planChanges';
import type { Proposal, Reply } from '../reply';
import type { PlanTurn } from '../turn';
import { describeSession, linkScreen } from './phrases';

/** Proposes the time available on one date; 0 takes the day off. */
export function proposeMinutes(date: LocalDate, today: LocalDate, minutes: number): Proposal {
  const day = describeDay(date, today);
  return {
    label: minutes > 0 ? `Set ${day} to ${describeDuration(minutes * 60)}` : `Take ${day} off`,
    change: { kind: 'override', override: { kind: 'duration', id: randomUUID(), date, minutes } },
  };
}

export function offerAvailableTime(
  { today }: PlanTurn,
  date: LocalDate,
  availableSec: number,
): Reply {
  const minutes = Math.min(
    MAX_DAY_MINUTES,
    Math.max(MIN_DAY_MINUTES, Math.floor(availableSec / 60)),
  );
  return {
    text: `I can set your time ${describeOnDay(date, today)} to ${describeDuration(minutes * 60)}, for that date only, and the plan will refit the week around it.`,
    proposal: proposeMinutes(date, today, minutes),
    topic: { date },
  };
}

function explainFixedItem({ today }: PlanTurn, item: PlanWeekItem): Reply {
  const session = `${item.name} ${describeOnDay(item.date, today)}`;
  if (item.status === 'done')
    return { text: `${session} is already done, so there is nothing to move.` };
  if (item.isOptional)
    return { text: `${session} is optional: ride it on any easy day, or skip it.` };
  if (item.locked) {
    return {
      text: `${session} is a fixed event, so I can’t move it. Change it in your availability, and the plan rebuilds around it.`,
      links: linkScreen('availability'),
    };
  }
  return {
    text: `${session} is in next week’s preview, and sessions can be moved once their week starts. I can mark the day as off now, and the week will be planned around it.`,
    proposal: proposeMinutes(item.date, today, 0),
  };
}

function offerMove(
  { today }: PlanTurn,
  item: PlanWeekItem,
  date: LocalDate,
  effect: string,
  override?: AvailabilityOverride,
): Reply {
  return {
    text: `I can move ${describeSession(item)} from ${describeDay(item.date, today)} to ${describeDay(date, today)}. ${effect}`,
    proposal: {
      label: `Move to ${describeDay(date, today)}`,
      change: { kind: 'move', itemId: item.id, date, override },
    },
  };
}

function offerNearestFreeDay(
  turn: PlanTurn,
  item: PlanWeekItem,
  moves: MoveOption[],
  preferredDate: LocalDate,
): Reply {
  const { blockedDates } = parseDayAvailability(turn.text, turn.today);
  const allowedMoves = moves.filter(
    ({ date, isAllowed }) => isAllowed && !blockedDates.includes(date),
  );
  const isFree = (date: LocalDate) =>
    !listWeekItems(turn.week).some((other) => other.date === date && !other.isOptional);
  const move = findMinBy(
    allowedMoves.filter(({ date }) => isFree(date)),
    ({ date }) => Math.abs(countDaysBetween(preferredDate, date)),
  );
  if (move) return offerMove(turn, item, move.date, move.reason);
  return {
    text: `Name the day that suits you for ${describeSession(item)}, or take ${describeDay(item.date, turn.today)} off and let the plan rearrange the week.`,
    proposal: proposeMinutes(item.date, turn.today, 0),
    suggestions: allowedMoves.map(
      ({ date }) => `Swap ${getWeekdayName(item.date)} and ${getWeekdayName(date)}`,
    ),
  };
}

/** A rider who asks for a day has time on it, whatever their usual week says. Returns a refusal as text. */
async function offerMoveWithExtraTime(
  turn: PlanTurn,
  item: PlanWeekItem,
  { date, reason }: MoveOption,
): Promise<Reply | string> {
  if (listWeekItems(turn.week).some((other) => other.date === date && other.locked)) return reason;
  const override = {
    kind: 'duration',
    id: randomUUID(),
    date,
    minutes: Math.ceil(item.durationSec / 60),
  } as const;
  const refusal = await findOverrideMoveRefusal(turn.context, turn.rider, item.id, override);
  const effect = `Your availability doesn’t allow for it ${describeOnDay(date, turn.today)}, so this also opens that day for ${describeDuration(item.durationSec)}, this week only.`;
  return refusal ?? offerMove(turn, item, date, effect, override);
}

async function chooseMove(turn: PlanTurn, item: PlanWeekItem, date?: LocalDate): Promise<Reply> {
  if (date === item.date)
    return {
      text: `${describeSession(item)} is already planned ${describeOnDay(date, turn.today)}.`,
    };
  const { moves } = await getPlanItemOptions(turn.context, turn.rider, item.id);
  if (!date) return offerNearestFreeDay(turn, item, moves, item.date);

  const move = moves.find((option) => option.date === date);
  if (move?.isAllowed) return offerMove(turn, item, date, move.reason);
  const result = move
    ? await offerMoveWithExtraTime(turn, item, move)
    : 'A session can only move within its own week.';
  if (typeof result !== 'string') return result;
  const alternative = offerNearestFreeDay(turn, item, moves, date);
  return {
    ...alternative,
    text: `${describeDay(date, turn.today)} won’t work. ${result} ${alternative.text}`,
  };
}

/** Proposes `requestedDate` if the plan's rules allow it, and otherwise the nearest free day. */
export async function proposeMove(
  turn: PlanTurn,
  item: PlanWeekItem,
  requestedDate?: LocalDate,
): Promise<Reply> {
  if (!item.canEdit) return { ...explainFixedItem(turn, item), topic: { date: item.date } };
  return { ...(await chooseMove(turn, item, requestedDate)), topic: { itemId: item.id } };
}
