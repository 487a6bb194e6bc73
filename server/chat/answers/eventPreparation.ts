import { randomUUID } from 'node:crypto';
import { describeDuration, describeOnDay, joinSentences } from '@/domain/analysis/wording';
import { countDaysBetween, shiftDate, type LocalDate } from '@/domain/calendar';
import { advanceLoadDay } from '@/domain/load/trainingLoad';
import { availabilityOverrideSchema, DEFAULT_EVENT_MINUTES } from '@/domain/plan/availability';
import { formatSignedInteger } from '@/domain/units';
import { findNextItem, listWeekItems } from '../../analysis/nextPlanItem';
import { getAvailability } from '../../plan/planQueries';
import { findPlanDay } from '../data/planLookup';
import { EVENT_NOTES, EVENT_TRAINING_NOTES } from '../knowledge/events';
import { listNotes } from '../knowledge/notes';
import { findDates, parseDatePhrases } from '../language/dates';
import { findDurationSec } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type PlanTurn } from '../turn';
import { describeForm, describePowerRange, hasTrainingLoad, linkScreen } from './phrases';

const TAPER_DAYS = 14;
const ASSUMED_EVENT_MINUTES = { short: 60, long: 300 };
const PAST_EVENT_PATTERN =
  /\b(raced|(did|rode|had|finished) (an?|my|the)( \w+){1,2}) (on )?\w+day\b/g;

export async function explainGroupRide(turn: PlanTurn): Promise<Reply> {
  const item =
    listWeekItems(turn.week).find(({ kind }) => kind === 'group_ride') ??
    (await findNextItem(turn, ({ kind }) => kind === 'group_ride'));
  const ride = turn.week.days.flatMap(({ rides }) => rides).find(({ id }) => id === item?.rideId);
  return {
    text: joinSentences(
      !hasConcept(turn, 'credit', 'plan', 'why') && EVENT_NOTES.groupRide,
      'A group ride counts as one of your two hard days unless you mark it as easy, so no hard workout goes next to it.',
      item
        ? `${item.name} ${describeOnDay(item.date, turn.today)} is set as ${item.isHard ? 'hard' : 'easy'}, with ${ride ? `${Math.round(ride.tss)} TSS recorded` : `an estimated ${Math.round(item.targetTss)} TSS`}.`
        : 'Your plan has none yet; add it to your availability.',
    ),
    links: linkScreen('availability'),
  };
}

export function explainTaperEffect(turn: PlanTurn): Reply {
  if (!hasTrainingLoad(turn)) return { text: EVENT_NOTES.taperFitness };
  const { current } = turn.load;
  const tapered = Array.from({ length: 7 }, () => current.ctl / 2).reduce(advanceLoadDay, current);
  const describeChange = (field: 'ctl' | 'atl') =>
    `${Math.round(current[field])} to ${Math.round(tapered[field])}`;
  return {
    text: `${EVENT_NOTES.taperFitness} A week at half your usual load would take your fitness from ${describeChange('ctl')}, fatigue from ${describeChange('atl')}, and form from ${formatSignedInteger(current.tsb)} to ${formatSignedInteger(tapered.tsb)}.`,
  };
}

async function adviseRaceForm(turn: PlanTurn): Promise<Reply> {
  const race = await findNextItem(turn, ({ kind }) => kind === 'race');
  const eve = race && turn.load.projection.find(({ date }) => date === shiftDate(race.date, -1));
  return {
    text: joinSentences(
      EVENT_NOTES.raceForm,
      describeForm(turn),
      eve &&
        `Ride the plan and you start ${race.name} ${describeOnDay(race.date, turn.today)} at about ${formatSignedInteger(eve.tsb)}.`,
    ),
    links: linkScreen('fitness'),
  };
}

function advisePacing(turn: PlanTurn): Reply {
  const describeRange = (...ftpPcts: number[]) => describePowerRange(turn.rider.ftpW, ftpPcts);
  if (hasConcept(turn, 'shortRace'))
    return {
      text: `Expect a hard start, then save every effort you can for the moves that matter. ${EVENT_NOTES.groupRide}`,
    };
  return {
    text: hasConcept(turn, 'timeTrial')
      ? `For about an hour, hold ${describeRange(95, 100)}; for 20–30 minutes, ${describeRange(100, 105)}. Ride the first five minutes at the bottom of the range, however good you feel.`
      : `On a long day, ride the flat at ${describeRange(65, 75)} and long climbs at ${describeRange(78, 88)}. The first hour should feel too easy, and eat from the start.`,
  };
}

/** "In three weeks" and "in June" are too vague to put an event on. */
function findEventDate(turn: PlanTurn): LocalDate | undefined {
  const { text, today, previous } = turn;
  // In "and on Friday?", the event stays on the day of the previous question.
  if (
    previous.intent === 'prepare_for_event' &&
    previous.date &&
    !hasConcept(turn, 'event', 'instead')
  )
    return previous.date;
  const namesDay =
    hasConcept(turn, 'weekday', 'today', 'tomorrow') ||
    parseDatePhrases(text, today).some(
      (phrase) => phrase.start.isCertain('day') && !/week|month/.test(phrase.text),
    );
  if (!namesDay) return undefined;
  return findDates(text.replace(PAST_EVENT_PATTERN, ''), today, 'future').sort().at(-1);
}

function assumeEventMinutes(turn: PlanTurn): number {
  if (hasConcept(turn, 'longEvent')) return ASSUMED_EVENT_MINUTES.long;
  return hasConcept(turn, 'shortRace', 'timeTrial')
    ? ASSUMED_EVENT_MINUTES.short
    : DEFAULT_EVENT_MINUTES;
}

/** Adds to `advice` where the named event stands in the plan, or offers to put it there. */
async function relateToPlan(turn: PlanTurn, advice: string): Promise<Reply> {
  const { today } = turn;
  const date = findEventDate(turn);
  if (!date || date < today) {
    return {
      text: `${advice} Add the date in your availability as a priority race, and the plan tapers for it.`,
      links: linkScreen('availability'),
    };
  }
  const day = describeOnDay(date, today);
  const { overrides } = await getAvailability(turn.context, turn.rider);
  const isKnown =
    overrides.some((other) => other.kind === 'event' && other.date === date) ||
    (await findPlanDay(turn, date))?.items[0]?.kind === 'race';
  if (isKnown)
    return {
      text: `${advice} Your plan is already built around the race ${day}.`,
      links: linkScreen('plan'),
      topic: { date },
    };

  const durationSec =
    findDurationSec(turn.text) ??
    (turn.previous.date === date ? turn.previous.durationSec : undefined) ??
    60 * assumeEventMinutes(turn);
  const isPriority = countDaysBetween(today, date) >= TAPER_DAYS;
  const { data: override } = availabilityOverrideSchema.safeParse({
    kind: 'event',
    id: randomUUID(),
    date,
    eventKind: 'race',
    minutes: Math.round(durationSec / 60),
    isPriority,
  });
  if (!override) return { text: advice, links: linkScreen('availability') };
  return {
    text: `${advice} Your plan has no race ${day}; I can add one of ${describeDuration(durationSec)} and ${isPriority ? 'taper for it' : 'ease the days around it'}.`,
    proposal: { label: `Add a race ${day}`, change: { kind: 'override', override } },
    topic: { date, durationSec },
  };
}

/** True for "race tomorrow" and for "race on Sunday, what do I ride on Saturday?". */
function isAboutDayBefore(turn: PlanTurn): boolean {
  const dates = findDates(turn.text, turn.today, 'future').sort();
  const [rideDate, eventDate] = dates.length > 1 ? dates : [turn.today, ...dates];
  return hasConcept(turn, 'dayBefore') || eventDate === shiftDate(rideDate!, 1);
}

export const prepareForEvent = routeByAspect<PlanTurn>(
  [
    [['warmUp'], () => ({ text: EVENT_NOTES.warmUp })],
    [['groupRide'], explainGroupRide],
    [['fitnessLoss'], explainTaperEffect],
    [['tsb'], adviseRaceForm],
    [['pacing', 'power', 'feel'], advisePacing],
    [isAboutDayBefore, (turn) => relateToPlan(turn, EVENT_NOTES.dayBefore)],
    [['taper'], (turn) => relateToPlan(turn, EVENT_NOTES.taper)],
  ],
  (turn) =>
    relateToPlan(
      turn,
      joinSentences(listNotes(EVENT_TRAINING_NOTES, turn)[0], EVENT_NOTES.general),
    ),
);
