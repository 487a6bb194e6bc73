import { describeOnDay, joinSentences } from '@/domain/analysis/wording';
import { MIN_DAY_MINUTES } from '@/domain/plan/availability';
import type { SwapDirection } from '@/domain/plan/planItem';
import { getPlanItemOptions } from '../../plan/planQueries';
import { findReferencedSession } from '../data/planLookup';
import { findDurationSec } from '../language/quantities';
import { hasConcept } from '../language/utterance';
import type { Reply } from '../reply';
import { routeByAspect, type PlanTurn } from '../turn';
import { offerAvailableTime } from './moveSession';
import {
  describeDatedSession,
  describeForm,
  describeSession,
  FORM_LIMITS,
  linkScreen,
  linkWorkout,
} from './phrases';

/** Adds a swap of the session in question to `advice`, if the plan's rules allow one. */
async function offerSwap(turn: PlanTurn, direction: SwapDirection, advice: string): Promise<Reply> {
  const { item, date } = await findReferencedSession(turn);
  const topic = { itemId: item?.id, date };
  if (!item?.canEdit) {
    const restNote = !item && date && `Nothing is planned ${describeOnDay(date, turn.today)}.`;
    return { text: joinSentences(restNote, advice), topic };
  }
  const { swaps } = await getPlanItemOptions(turn.context, turn.rider, item.id);
  const { workout, reason } = swaps.find((swap) => swap.direction === direction)!;
  const session = describeDatedSession(item, turn.today);
  if (!workout)
    return { text: joinSentences(`I can’t make ${session} ${direction}.`, reason, advice), topic };
  return {
    text: joinSentences(
      `I can swap ${session} for the ${direction} ${describeSession(workout)}.`,
      advice,
    ),
    links: linkWorkout(workout),
    proposal: {
      label: `Swap to ${describeSession(workout)}`,
      change: { kind: 'swap', itemId: item.id, direction, workoutId: workout.workoutId },
    },
    topic,
  };
}

async function shortenSession(turn: PlanTurn): Promise<Reply> {
  const advice =
    'When you trim a workout yourself, keep the warm-up and the intervals, and skip the easy riding at the end.';
  const availableSec = findDurationSec(turn.text) ?? Infinity;
  const { item } = await findReferencedSession(turn);
  if (!item?.canEdit || availableSec >= item.durationSec || availableSec < MIN_DAY_MINUTES * 60)
    return offerSwap(turn, 'shorter', advice);
  return offerAvailableTime(turn, item.date, availableSec);
}

function describeStep({ rider }: PlanTurn): string {
  return `about ${Math.round(rider.ftpW * 0.05)} W at threshold`;
}

function adviseEasing(turn: PlanTurn): Reply | Promise<Reply> {
  const advice = `In the player, lower the difficulty by 5–10 % first; each 5 % is ${describeStep(turn)}, and the workout still does its job.`;
  const isAboutPlan = hasConcept(turn, 'tomorrow', 'weekday') && !hasConcept(turn, 'pastTense');
  if (isAboutPlan || (hasConcept(turn, 'easier') && !hasConcept(turn, 'midRide', 'percent')))
    return offerSwap(turn, 'easier', advice);
  return {
    text: joinSentences(
      advice,
      'If the lower target also fails, drop the remaining sets and finish with easy spinning.',
      turn.load.current.tsb < FORM_LIMITS.tired && describeForm(turn),
    ),
  };
}

function adviseHardening(turn: PlanTurn): Reply | Promise<Reply> {
  const advice = `In the player, try one 5 % step first, ${describeStep(turn)}, and only on hard days: easy rides are meant to feel easy.`;
  if (!hasConcept(turn, 'habitual')) return offerSwap(turn, 'harder', advice);
  return {
    text: `${advice} If threshold work is still comfortable, your FTP of ${turn.rider.ftpW} W is probably too low, so take the ramp test.`,
    links: linkScreen('ramp_test'),
  };
}

function adviseProgression({ text }: PlanTurn): Reply {
  const [, repeatCount, minutes] = /\b([1-9]) ?x ?(\d{1,2})\b/.exec(text)?.map(Number) ?? [];
  if (!repeatCount || !minutes || minutes < 4) {
    return {
      text: 'Once you finish a workout in control, add one repetition or 10–20 % more work time before you raise the power. Rate each ride afterwards, and your plan takes these steps for you.',
    };
  }
  const describeSet = (count: number, share: number) =>
    `${count} × ${Math.round((repeatCount * minutes * share) / count)} min`;
  return {
    text: `Build up to ${repeatCount} × ${minutes} min in shorter pieces at the same power: ${describeSet(repeatCount + 1, 0.6)}, then ${describeSet(repeatCount + 1, 0.75)}, then ${describeSet(repeatCount + 1, 0.9)}. Move on when you finish one in control; beyond it, add work time before power.`,
  };
}

export const adjustDifficulty = routeByAspect<PlanTurn>(
  [
    [['progression'], adviseProgression],
    [
      ['restInterval'],
      () => ({
        text: 'A minute more of recovery, or a short pause, is better than abandoning the set. If you need it more than once, lower the difficulty by 5 % instead: unbroken efforts do more for you.',
      }),
    ],
    [['shorter'], shortenSession],
    [
      ['longer', 'extraInterval'],
      () => ({
        text: 'Add easy zone 2 after the main set rather than more intervals: 15–30 minutes builds fitness without spoiling the next hard day.',
      }),
    ],
    [['easier', 'midRide'], adviseEasing],
    [['harder', 'easy'], adviseHardening],
    [(turn) => /\b1(0[1-9]|[1-5]\d) %/.test(turn.text), adviseHardening],
    [(turn) => findDurationSec(turn.text) !== undefined, shortenSession],
  ],
  adviseEasing,
);
