import { BIG_DAY_TSS } from '@/domain/analysis/rideFacts';
import { describeDay, describeOnDay, joinSentences } from '@/domain/analysis/wording';
import { shiftDate } from '@/domain/calendar';
import { advanceLoadDay } from '@/domain/load/trainingLoad';
import { formatSignedInteger } from '@/domain/units';
import { calculateTargetPower } from '@/domain/workout/targetPower';
import { findNextItem, listWeekItems } from '../../analysis/nextPlanItem';
import { findQuantity } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type PlanTurn } from '../turn';
import { proposeMinutes } from './moveSession';
import {
  describeDatedSession,
  describeForm,
  describeSession,
  FORM_LIMITS,
  linkWorkout,
} from './phrases';
import { chooseWorkout } from './sessionChoice';
import { adviseReducedWeek, assessTrainingLoad, describeRecentLoad } from './trainingLoad';

const MAX_RECOVERY_DAYS = 6;
/** An easy day's TSS as a fraction of CTL. */
const EASY_DAY_FRACTION = 0.3;

function findReportedTss({ text, previous }: PlanTurn): number | undefined {
  return findQuantity(text, 'tss') ?? previous.reportedTss;
}

/** Projects easy days until form is back in the band for hard work. */
async function predictReadiness(turn: PlanTurn): Promise<Reply> {
  const { load, today, week } = turn;
  const reportedTss = findReportedTss(turn);
  const isUnrecorded =
    reportedTss !== undefined && load.days.slice(-2).every(({ tss }) => tss < reportedTss * 0.8);
  const yesterday = load.days.find(({ date }) => date === shiftDate(today, -1))!;
  let day = isUnrecorded ? advanceLoadDay(yesterday, reportedTss) : load.current;
  const wasHard =
    day.tss >= BIG_DAY_TSS ||
    listWeekItems(week).some(
      (item) => item.date === day.date && item.isHard && item.status === 'done',
    );
  for (
    let dayCount = 0;
    dayCount < MAX_RECOVERY_DAYS && (day.tsb < FORM_LIMITS.tired || (wasHard && dayCount === 0));
    dayCount++
  ) {
    day = advanceLoadDay(day, day.ctl * EASY_DAY_FRACTION);
  }
  const feelsTired = hasConcept(turn, 'tired') || turn.previous.concepts?.includes('tired');
  const readyDate = shiftDate(day.date, 1);
  const hardItem = await findNextItem(turn, ({ isHard }) => isHard);
  const isTooSoon = hardItem?.canEdit && hardItem.date < readyDate;
  return {
    text: joinSentences(
      hasConcept(turn, 'event') && 'An all-day event can take up to a week to clear.',
      isUnrecorded && `I can’t see that ride yet, so I have counted ${reportedTss} TSS for today.`,
      readyDate === today
        ? `${feelsTired ? 'Take one or two easy days, and go hard again once a warm-up feels normal.' : 'A big effort usually needs one or two easy days. By your recorded rides, you can go hard today if your legs agree.'} ${describeForm(turn)}`
        : `Rest or ride easy first, and go hard again ${describeOnDay(readyDate, today)}, when your form should be about ${formatSignedInteger(day.tsb)}.`,
      hardItem &&
        `Your next hard session is ${describeDatedSession(hardItem, today)}${isTooSoon ? '; move it if your legs are still heavy' : ''}.`,
    ),
    suggestions: isTooSoon ? [`Move ${describeDay(hardItem.date, today)}’s workout`] : [],
    topic: { reportedTss },
  };
}

function compareRestAndSpin(turn: PlanTurn): Reply {
  return {
    text: `Either works, so choose the one that leaves you fresher. A recovery ride means 30–60 minutes under 55 % of FTP, which is ${calculateTargetPower(turn.rider.ftpW, 55)} W for you. If you can’t keep it that easy, or you are short of sleep, rest completely. ${describeForm(turn)}`,
    links: linkWorkout(chooseWorkout(turn, 'recovery', 0)),
  };
}

function adviseTiredRider(turn: PlanTurn): Reply {
  const { plannedItem } = turn.trainNow;
  const isRequired = plannedItem && !plannedItem.isOptional && !plannedItem.locked;
  const workout = chooseWorkout(turn, 'recovery', 0);
  const needsRest =
    !hasConcept(turn, 'recover', 'fresh') ||
    hasConcept(turn, 'tired', 'sleep', 'ache') ||
    turn.load.current.tsb < FORM_LIMITS.veryTired;
  return {
    text: joinSentences(
      needsRest
        ? `Trust how you feel: rest today, or spin ${describeSession(workout)}${isRequired && plannedItem.category !== 'recovery' ? ` instead of ${plannedItem.name}` : ''}.`
        : 'Your numbers don’t demand a rest, but keep at least one day off a week, and take another whenever your legs ask for it.',
      hasConcept(turn, 'sleep') && 'Hard work needs seven to nine hours of sleep to pay off.',
      describeForm(turn),
      describeRecentLoad(turn),
    ),
    links: needsRest ? linkWorkout(workout) : [],
    proposal: needsRest && isRequired ? proposeMinutes(turn.today, turn.today, 0) : undefined,
  };
}

export const adviseRecovery = routeByAspect<PlanTurn>(
  [
    [['recoveryWeek'], adviseReducedWeek],
    [['overtraining'], assessTrainingLoad],
    [
      ['recoveryAid'],
      () => ({
        text: 'Sleep, a meal with carbohydrate and protein soon after riding, and truly easy days do most of the work. Stretching, massage, foam rolling and cold water can ease soreness, so use them if you like them, but they replace none of those three.',
      }),
    ],
    [
      (turn) =>
        hasConcept(turn, 'when', 'readiness') ||
        (hasConcept(turn, 'nextHardDay') && !hasConcept(turn, 'tired', 'sleep')) ||
        findReportedTss(turn) !== undefined,
      predictReadiness,
    ],
    [
      (turn) =>
        hasConcept(turn, 'recoveryCategory', 'easy') &&
        hasConcept(turn, 'choice', 'technique') &&
        !hasConcept(turn, 'tired'),
      compareRestAndSpin,
    ],
  ],
  adviseTiredRider,
);
