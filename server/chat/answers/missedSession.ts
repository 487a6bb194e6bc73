import {
  describeDay,
  describeDuration,
  describeOnDay,
  joinSentences,
} from '@/domain/analysis/wording';
import { countDaysBetween } from '@/domain/calendar';
import { FITNESS_TIME_CONSTANT_DAYS } from '@/domain/load/trainingLoad';
import { findNextItem, listWeekItems } from '../../analysis/nextPlanItem';
import { findPlanDay } from '../data/planLookup';
import { listRides } from '../data/rideHistory';
import { findDates } from '../language/dates';
import { findDayCount } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type PlanTurn } from '../turn';
import { describeNextItem, describeSession, linkRide, linkWorkout } from './phrases';
import { chooseWorkout } from './sessionChoice';

const MIN_BREAK_DAYS = 7;
const RETURN_RIDE_SEC = 45 * 60;

async function adviseAfterBreak(turn: PlanTurn): Promise<Reply> {
  const { load, today, rider } = turn;
  const [lastRide] = await listRides(turn, {}, 'latest');
  const dayCount =
    findDayCount(turn.text) ??
    Math.max(MIN_BREAK_DAYS, countDaysBetween(lastRide?.localDate ?? today, today));
  const before = load.days.at(-1 - dayCount) ?? load.days[0]!;
  const workout = chooseWorkout(turn, 'z2', RETURN_RIDE_SEC);
  return {
    text: joinSentences(
      lastRide &&
        `The last ride I have is from ${describeDay(lastRide.localDate, today)}. Your fitness is ${Math.round(load.current.ctl)}, against ${Math.round(before.ctl)} ${describeOnDay(before.date, today)}${before.ctl > load.current.ctl ? ', and it comes back faster than it was built' : ''}.`,
      dayCount > MIN_BREAK_DAYS
        ? `Ride only easy for the first week, however fresh your form looks, starting with ${describeSession(workout)}. Then take the ramp test, since ${rider.ftpW} W may be too high for now.`
        : `Don’t make up the lost rides: start with ${describeSession(workout)}, then pick up the plan.`,
    ),
    links: linkWorkout(workout),
  };
}

async function explainCredit(turn: PlanTurn): Promise<Reply> {
  const rule =
    'A planned session is marked done when a ride that day reaches 70 % of its time or TSS; a hard one also needs hard riding.';
  const [date] = findDates(turn.text, turn.today, 'past');
  const [ride] = await listRides(
    turn,
    { period: date ? { startDate: date, endDate: date } : undefined },
    'latest',
  );
  if (!ride)
    return {
      text: `Whatever you ride counts towards your load, but I can’t see that ride yet, so save it, or add it on the Coach tab. ${rule}`,
    };
  const item = (await findPlanDay(turn, ride.localDate))?.items[0];
  return {
    text: joinSentences(
      `Whatever you ride counts: ${ride.workoutName} ${describeOnDay(ride.localDate, turn.today)} added ${Math.round(ride.tss ?? 0)} TSS in ${describeDuration(ride.durationSec)}.`,
      rule,
      item &&
        `${item.name} is ${item.status === 'done' ? 'marked done' : 'not marked done, but there is no need to repeat it'}.`,
    ),
    links: linkRide(ride),
  };
}

async function adviseAfterMiss(turn: PlanTurn): Promise<Reply> {
  const { today } = turn;
  const date = findDates(turn.text, today, 'past').find((day) => day < today) ?? turn.previous.date;
  const day = date ? await findPlanDay(turn, date) : undefined;
  const items = date ? (day?.items ?? []) : listWeekItems(turn.week);
  const missedItem = items.findLast(({ status }) => status === 'missed');
  const nextItem = await findNextItem(turn);
  const reply = { links: linkWorkout(nextItem), topic: { itemId: nextItem?.id } };
  if (day && day.date < today && !missedItem) {
    const [ride] = day.rides;
    return {
      ...reply,
      text: joinSentences(
        `Your plan has nothing missed ${describeOnDay(day.date, today)}, so there is nothing to make up.`,
        ride && `${ride.name} counted for ${Math.round(ride.tss)} TSS.`,
        describeNextItem(nextItem, today),
      ),
    };
  }
  const isRepeated =
    turn.previous.intent === 'handle_missed_session' && !hasConcept(turn, 'makeUp');
  return {
    text: joinSentences(
      isRepeated
        ? 'Dropping one session is fine: the week still does its job.'
        : 'Let it go, and don’t double up: stacking sessions costs more than missing one.',
      missedItem &&
        `Missing ${missedItem.name} ${describeOnDay(missedItem.date, today)} costs about ${(missedItem.targetTss / FITNESS_TIME_CONSTANT_DAYS).toFixed(1)} of your ${Math.round(turn.load.current.ctl)} fitness points.`,
      !isRepeated &&
        'The plan brings a missed hard workout back by itself when the week has room for it.',
      describeNextItem(nextItem, today),
    ),
    ...reply,
  };
}

export const handleMissedSession = routeByAspect<PlanTurn>(
  [
    [['credit'], explainCredit],
    [
      (turn) => hasConcept(turn, 'comeback') || (findDayCount(turn.text) ?? 0) >= MIN_BREAK_DAYS,
      adviseAfterBreak,
    ],
  ],
  adviseAfterMiss,
);
