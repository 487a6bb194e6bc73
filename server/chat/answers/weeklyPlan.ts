import {
  describeCount,
  describeDay,
  describeDuration,
  joinSentences,
} from '@/domain/analysis/wording';
import { getWeekdayName, shiftDate, type LocalDate } from '@/domain/calendar';
import type { PlanWeek } from '@/domain/contract/plan';
import { sumBy } from '@/domain/plan/aggregation';
import type { PlanItem } from '@/domain/plan/planItem';
import { findNextItem, listWeekItems } from '../../analysis/nextPlanItem';
import { createItemMatcher, findPlanDay, findPlanWeek } from '../data/planLookup';
import { CATEGORY_GUIDES } from '../knowledge/workouts';
import { findDates } from '../language/dates';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type PlanTurn } from '../turn';
import { explainGroupRide } from './eventPreparation';
import {
  describeDatedSession,
  describeNextItem,
  describeSession,
  linkScreen,
  linkWorkout,
} from './phrases';
import { adviseReducedWeek } from './trainingLoad';

const SPACING_RULE =
  'The plan has at most two hard days a week, events included, and never two in a row; the rest is easier so that those two count.';

const WEEK_OPENINGS: Record<PlanWeek['period'], string> = {
  past: 'Last week had',
  current: 'This week has',
  next: 'Next week’s preview has',
};

async function selectWeek(turn: PlanTurn): Promise<PlanWeek> {
  const weekOffset = hasConcept(turn, 'nextWeek')
    ? 1
    : /(?<!than |from |to )last week/.test(turn.text)
      ? -1
      : 0;
  return (await findPlanWeek(turn, shiftDate(turn.today, weekOffset * 7))) ?? turn.week;
}

function findPlanNotice({ notices }: PlanWeek): string | undefined {
  return notices.find(({ action }) => action !== 'ramp_test')?.text;
}

function summarizeWeek(week: PlanWeek): string {
  const items = listWeekItems(week).filter(
    ({ isOptional, status }) => !isOptional && status !== 'missed',
  );
  const duration = describeDuration(sumBy(items, ({ durationSec }) => durationSec));
  return joinSentences(
    `${WEEK_OPENINGS[week.period]} ${describeCount(items.length, 'session')}, ${items.filter(({ isHard }) => isHard).length} of them hard: ${duration} and ${week.scheduledTss} TSS for a target of ${week.targetTss}.`,
    week.period === 'current' && `You have ridden ${week.doneTss} TSS so far.`,
  );
}

function describeItemLine(item: PlanItem): string {
  const note =
    item.status === 'done' || item.status === 'missed'
      ? `, ${item.status}`
      : item.isOptional
        ? ', optional'
        : '';
  return `${getWeekdayName(item.date).slice(0, 3)}: ${describeSession(item)}${note}`;
}

async function listWeek(turn: PlanTurn): Promise<Reply> {
  const week = await selectWeek(turn);
  return {
    text: [summarizeWeek(week), ...listWeekItems(week).map(describeItemLine)].join('\n'),
    links: linkScreen('plan'),
  };
}

async function describePlanDay(turn: PlanTurn, date: LocalDate) {
  const day = await findPlanDay(turn, date);
  const item = day?.items[0];
  const dayName = describeDay(date, turn.today);
  if (!day)
    return { text: `The plan covers this week and next, so it has nothing for ${dayName}.` };
  return {
    item,
    text: item
      ? `${dayName} has ${describeSession(item)}${item.isOptional ? ' as an optional ride' : ''}. ${item.reason}`
      : `${dayName} is a rest day. ${day.restReason ?? ''}`,
  };
}

export async function explainPlanDay(turn: PlanTurn): Promise<Reply> {
  const [date = turn.previous.date ?? turn.today, secondDate] = findDates(
    turn.text,
    turn.today,
    'future',
  );
  const { item, text } = await describePlanDay(turn, date);
  const second = secondDate ? await describePlanDay(turn, secondDate) : undefined;
  const isWhy = hasConcept(turn, 'why');
  const nextItem =
    item || second || isWhy ? undefined : await findNextItem(turn, (other) => other.date > date);
  return {
    text: joinSentences(
      text,
      second?.text,
      isWhy &&
        !item?.isHard &&
        (hasConcept(turn, 'easy') || turn.words.includes('recovery')) &&
        'Hard days are never back to back, and the day after a race is always recovery or off.',
      nextItem && describeNextItem(nextItem, turn.today),
    ),
    links: [...linkWorkout(item ?? nextItem), ...linkWorkout(second?.item)],
    topic: { itemId: (item ?? nextItem)?.id, date: nextItem?.date ?? date },
  };
}

async function explainTarget(turn: PlanTurn): Promise<Reply> {
  const week = await selectWeek(turn);
  return {
    text: joinSentences(
      `Your target is ${week.targetTss} TSS, with ${week.doneTss} ridden so far.`,
      week.targetReason,
      'A normal week is fitness × 7 days × 1.05.',
      findPlanNotice(week),
      hasConcept(turn, 'why') &&
        'Rides I can’t see lower it, so add your outdoor rides on the Coach tab.',
    ),
    links: linkScreen('plan'),
  };
}

async function locateSession(turn: PlanTurn): Promise<Reply> {
  const item = await findNextItem(turn, createItemMatcher(turn));
  return {
    text: joinSentences(
      item
        ? `The next one is ${describeDatedSession(item, turn.today)}. ${item.reason}`
        : 'There is none left this week or next.',
      (!item || hasConcept(turn, 'why')) && SPACING_RULE,
    ),
    links: linkWorkout(item),
    topic: { itemId: item?.id, date: item?.date },
  };
}

async function locateRestDay(turn: PlanTurn): Promise<Reply> {
  const nextWeek = await findPlanWeek(turn, shiftDate(turn.today, 7));
  const day = [...turn.week.days, ...(nextWeek?.days ?? [])].find(
    ({ date, items }) => date >= turn.today && items.every(({ isOptional }) => isOptional),
  );
  return {
    text: day
      ? joinSentences(`Your next day off is ${describeDay(day.date, turn.today)}.`, day.restReason)
      : 'Every day has a session. Mark one as off in your availability.',
  };
}

function explainChanges({ week, today }: PlanTurn): Reply {
  const lines = week.changes
    .slice(0, 2)
    .map(({ date, text }) => joinSentences(`${describeDay(date, today)}: ${text}`));
  return {
    text:
      lines.join('\n') ||
      'Nothing has changed this week. The plan is rebuilt each Monday and when your availability changes, and it adapts after a missed or extra ride.',
    links: linkScreen('plan'),
  };
}

async function explainStructure(turn: PlanTurn): Promise<Reply> {
  const week = await selectWeek(turn);
  return {
    text: joinSentences(
      summarizeWeek(week),
      week.targetReason,
      findPlanNotice(week) ?? SPACING_RULE,
    ),
    links: linkScreen('plan'),
  };
}

export const explainWeeklyPlan = routeByAspect<PlanTurn>(
  [
    [['recoveryWeek'], adviseReducedWeek],
    [['groupRide'], explainGroupRide],
    [
      ['optional'],
      () => ({
        text: 'An optional ride is extra zone 2 outside your weekly target. Ride it when you feel fresh and fitness builds faster; skip it and it never counts as missed.',
      }),
    ],
    [(turn) => turn.words.includes('left'), listWeek],
    [['weekday', 'today', 'tomorrow'], explainPlanDay],
    [['target', 'tss'], explainTarget],
    [['total'], listWeek],
    [
      (turn) => hasConcept(turn, 'why') && hasConcept(turn, 'z2Category'),
      () => ({
        text: `Most of your week is zone 2 on purpose. ${CATEGORY_GUIDES.z2.purpose} ${SPACING_RULE}`,
      }),
    ],
    [(turn) => createItemMatcher(turn) !== undefined, locateSession],
    [['restDay'], locateRestDay],
    [['planChange'], explainChanges],
    [['why', 'definition', 'planLogic'], explainStructure],
  ],
  listWeek,
);
