import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { describeOnDay, joinSentences } from '@/domain/analysis/wording';
import { joinPhrases } from '@/domain/plan/explain/changeExplanation';
import { getWeekdayName, shiftDate, type LocalDate } from '@/domain/calendar';
import { availabilityOverrideSchema } from '@/domain/plan/availability';
import { isPending } from '@/domain/plan/planItem';
import { findNextItem, listWeekItems } from '../../analysis/nextPlanItem';
import { createItemMatcher, findPlanDay, findPlanWeek, findPreviousItem } from '../data/planLookup';
import { addMissingMonths, findDates, hasVagueDate } from '../language/dates';
import { parseDayAvailability } from '../language/dayAvailability';
import { findDayCount, findDurationSec } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type Answer, type PlanTurn } from '../turn';
import { offerAvailableTime, proposeMinutes, proposeMove } from './moveSession';
import { describeNextItem, describeSession, linkScreen } from './phrases';

/** The day that follows one of these is where a session goes, not where it is. */
const DESTINATION_PATTERN =
  /\b(?:to|until|till|for|(?:do|put|make) .*?(?:on|it)) (?:the |next |this )?(?:\w+day|tomorrow|tonight|weekend)\b(?!s)/;

const RANGE_PATTERN =
  /\b(to|until|till|through|and back)\b|day \w+day\b(?! (?:and|or) \w+day)|weekend/;

const DAY_LIST_PATTERN =
  /(?:day|tomorrow|tonight) (?:and|or) (?:on )?(?:\w+day|tomorrow)\b(?! (?:is|works|i can|ride|go)\b)/;

const UNKNOWN_DAYS_REPLY: Reply = {
  text: 'I can’t tell which days you mean. To change your plan, name them, as in “away 14 to 18 March” or “move Tuesday to Friday”.',
  links: linkScreen('availability'),
};

function requestsDayOff(turn: PlanTurn): boolean {
  // In "my kid is off school, move Thursday", "off" only gives the reason.
  const isReason =
    hasConcept(turn, 'move') && /\boff (?:sick|ill|school|work|to)\b/.test(turn.text);
  return hasConcept(turn, 'dayOff') && !isReason;
}

/** True for "can't ride Thursday or Friday", whose second day is no destination. */
function listsDaysOff(turn: PlanTurn): boolean {
  return (
    hasConcept(turn, 'unavailable', 'dayOff') &&
    !hasConcept(turn, 'move', 'instead') &&
    DAY_LIST_PATTERN.test(turn.text)
  );
}

function findAbsence(turn: PlanTurn): [LocalDate, LocalDate] | undefined {
  const { text, today, week } = turn;
  const isUnavailable = hasConcept(turn, 'unavailable') && !hasConcept(turn, 'instead');
  if (!isUnavailable && !listsDaysOff(turn)) return undefined;
  const [first, second] = findDates(text, today, 'future');
  // "In 3 days" is when the absence starts, not its length.
  const dayCount = findDayCount(text.replace(/\bin \d+ days/, '')) ?? 0;
  if (first && second) {
    const { freeDates, blockedDates } = parseDayAvailability(text, today);
    const excludesDestination =
      blockedDates.includes(second) && !blockedDates.includes(first) && hasConcept(turn, 'move');
    if (excludesDestination || freeDates.includes(first) || freeDates.includes(second))
      return undefined;
    const namesBothDays = text.includes(' and ') || (isUnavailable && text.includes(' or '));
    const isRange = RANGE_PATTERN.test(text) || (namesBothDays && second === shiftDate(first, 1));
    return isRange && !/\b(move|push|do|put) .*(to|on) \w+day/.test(text)
      ? [first, second < first ? shiftDate(second, 7) : second]
      : undefined;
  }
  if (first && /until|till/.test(text) && !hasConcept(turn, 'move')) return [today, first];
  if (dayCount > 1) return [first ?? today, shiftDate(first ?? today, dayCount - 1)];
  if (first || !hasConcept(turn, 'week')) return undefined;
  const sunday = shiftDate(week.weekStartDate, 6);
  return hasConcept(turn, 'nextWeek')
    ? [shiftDate(sunday, 1), shiftDate(sunday, 7)]
    : [today, sunday];
}

async function proposeTimeOff(turn: PlanTurn): Promise<Reply> {
  const [date, endDate] = findAbsence(turn)!;
  const cause = hasConcept(turn, 'travel') ? 'travel' : 'other';
  const { data: override, error } = availabilityOverrideSchema.safeParse({
    kind: 'time_off',
    id: randomUUID(),
    date,
    endDate,
    cause,
  });
  if (!override) return { text: error.issues[0]!.message, links: linkScreen('availability') };

  const nextWeek = await findPlanWeek(turn, shiftDate(turn.today, 7));
  const sessions = [turn.week, ...(nextWeek ? [nextWeek] : [])]
    .flatMap(listWeekItems)
    .filter(
      (item) => isPending(item) && !item.isOptional && item.date >= date && item.date <= endDate,
    )
    .map((item) => `${item.name} on ${getWeekdayName(item.date)}`);
  const range = [date, endDate].map((day) => dayjs(day).format('ddd D MMM')).join(' to ');
  return {
    text: joinSentences(
      sessions.length > 0
        ? `Time off from ${range} takes out ${joinPhrases(sessions, 'and')}.`
        : `Nothing is planned yet from ${range}, and I can keep it free.`,
      'The plan rebuilds around the gap, but the other days won’t absorb all of the lost load, and you shouldn’t try to.',
    ),
    proposal: { label: `Take ${range} off`, change: { kind: 'override', override } },
  };
}

async function rescheduleBetweenDays(turn: PlanTurn, dates: LocalDate[]): Promise<Reply> {
  const [from, to] = /instead of|rather than/.test(turn.text)
    ? [dates[1]!, dates[0]!]
    : [dates[0]!, dates[1]!];
  // "Swap Friday and Saturday" may name the empty day first.
  for (const [sourceDate, targetDate] of hasConcept(turn, 'swap')
    ? [
        [from, to],
        [to, from],
      ]
    : [[from, to]]) {
    const item = (await findPlanDay(turn, sourceDate!))?.items[0];
    if (item) return proposeMove(turn, item, targetDate);
  }
  return explainEmptyDay(turn, from);
}

async function explainEmptyDay(turn: PlanTurn, date: LocalDate): Promise<Reply> {
  const nextItem = await findNextItem(turn);
  return {
    text: `Nothing is planned ${describeOnDay(date, turn.today)}, so there is nothing to move. ${describeNextItem(nextItem, turn.today)}`,
    proposal:
      date > shiftDate(turn.week.weekStartDate, 6) && hasConcept(turn, 'unavailable')
        ? proposeMinutes(date, turn.today, 0)
        : undefined,
    topic: { itemId: nextItem?.id },
  };
}

async function rescheduleItem(turn: PlanTurn): Promise<Reply> {
  const dates = findDates(turn.text, turn.today, 'future').filter((date) => date >= turn.today);
  const { freeDates, blockedDates, textWithoutBlockedDays } = parseDayAvailability(
    turn.text,
    turn.today,
  );
  const [date] = dates;
  const otherDate = dates.slice(1).find((day) => !blockedDates.includes(day));
  if (date && otherDate && !listsDaysOff(turn))
    return rescheduleBetweenDays(turn, [date, otherDate]);

  const availableSec = findDurationSec(turn.text);
  if (date && availableSec && !hasConcept(turn, 'move', 'instead'))
    return offerAvailableTime(turn, date, availableSec);

  const isMatch = createItemMatcher(turn);
  const previousItem =
    findPreviousItem(turn) ??
    (turn.previous.date && (await findPlanDay(turn, turn.previous.date))?.items[0]);
  const isUnavailable = hasConcept(turn, 'unavailable', 'dayOff');
  if (!date && !isMatch && !previousItem && !hasConcept(turn, 'move', 'instead', 'nextSession'))
    return UNKNOWN_DAYS_REPLY;
  const isDestination =
    !isUnavailable &&
    (DESTINATION_PATTERN.test(textWithoutBlockedDays) ||
      (Boolean(previousItem) && !hasConcept(turn, 'move')));
  // "Friday is free but not Thursday" names the destination first.
  if (
    date &&
    dates[1] &&
    (freeDates.includes(date) || (isDestination && !isMatch && !previousItem))
  )
    return rescheduleBetweenDays(turn, [dates[1], date]);
  const item =
    date && !isDestination
      ? (await findPlanDay(turn, date))?.items[0]
      : (!isMatch && previousItem) ||
        (await findNextItem(turn, isMatch ?? (({ locked }) => !locked)));
  if (!item) {
    return date && !isDestination
      ? explainEmptyDay(turn, date)
      : {
          text: 'I can’t find that session among those still to ride. Tell me its day, as in “move Tuesday to Friday”.',
          links: linkScreen('plan'),
        };
  }
  if ((requestsDayOff(turn) || listsDaysOff(turn)) && item.canEdit) {
    return {
      text: joinSentences(
        `That drops ${describeSession(item)}, and the plan rearranges the rest of the week without stacking load.`,
        dates.length > 1 && 'I take one day off at a time, so ask me for the other next.',
      ),
      proposal: proposeMinutes(item.date, turn.today, 0),
      topic: { itemId: item.id },
    };
  }
  const dayOffset = Number(hasConcept(turn, 'dayLater')) - Number(hasConcept(turn, 'dayEarlier'));
  return proposeMove(
    turn,
    item,
    dayOffset
      ? shiftDate(item.date, dayOffset)
      : isDestination
        ? dates.find((day) => !blockedDates.includes(day))
        : undefined,
  );
}

const answerByAspect = routeByAspect<PlanTurn>(
  [
    [
      ['backToBack'],
      () => ({
        text: 'Not two hard days in a row: the second would be too tired to do its job, so the plan never schedules it. Make the first day the hard one and the second a longer zone 2 ride. Set the days you are free, and the plan arranges that.',
        links: linkScreen('availability'),
      }),
    ],
    [
      ['permanent'],
      () => ({
        text: 'For a lasting change, edit your usual week in the availability editor and put any group ride or race on its new day. Events are locked, and the plan rebuilds around them as soon as you save.',
        links: linkScreen('availability'),
      }),
    ],
    [({ text, today }) => hasVagueDate(text, today), () => UNKNOWN_DAYS_REPLY],
    [(turn) => findAbsence(turn) !== undefined, proposeTimeOff],
    [
      (turn) => hasConcept(turn, 'timeZone') && !hasConcept(turn, 'move'),
      () => ({
        text: 'Plan days follow your local calendar date, and your time zone updates when you open the app there, so no session shifts. Keep the first ride after a long journey easy. If you won’t have a bike, tell me the days, as in “away Friday to Monday”.',
      }),
    ],
  ],
  rescheduleItem,
);

export const rescheduleSession: Answer<PlanTurn> = (turn) =>
  answerByAspect({ ...turn, text: addMissingMonths(turn.text, turn.today) });
