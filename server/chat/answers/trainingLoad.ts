import { describeCount, joinSentences } from '@/domain/analysis/wording';
import { sumBy } from '@/domain/plan/aggregation';
import { listWeekItems } from '../../analysis/nextPlanItem';
import type { Proposal, Reply } from '../reply';
import type { PlanTurn } from '../turn';
import { describeForm, FORM_LIMITS, hasTrainingLoad } from './phrases';

/** Seven days with more than this multiple of the weekly target are an overload. */
const OVERLOAD_RATIO = 1.3;
const REDUCED_WEEK_PROPOSAL: Proposal = {
  label: 'Make this a reduced week',
  change: { kind: 'reduced_week' },
};

function sumRecentTss({ load }: PlanTurn): number {
  return Math.round(sumBy(load.days.slice(-7), ({ tss }) => tss));
}

export function describeRecentLoad(turn: PlanTurn): string | undefined {
  if (!hasTrainingLoad(turn)) return undefined;
  return `You rode ${sumRecentTss(turn)} TSS in the last seven days, against a weekly target of ${turn.week.targetTss}.`;
}

function isOverloaded(turn: PlanTurn): boolean {
  const { week, load } = turn;
  if (week.reducedWeek) return week.reducedWeek.state === 'offered';
  return (
    load.current.tsb < FORM_LIMITS.veryTired || sumRecentTss(turn) > week.targetTss * OVERLOAD_RATIO
  );
}

export function adviseReducedWeek(turn: PlanTurn): Reply {
  if (turn.week.reducedWeek?.state === 'accepted')
    return {
      text: joinSentences('You are in one now.', turn.week.reducedWeek.text, describeForm(turn)),
    };
  return {
    text: joinSentences(
      isOverloaded(turn)
        ? 'Now is a good time.'
        : 'Your numbers don’t call for one yet: the plan offers one after three weeks above target, or when form falls below −25.',
      describeRecentLoad(turn),
      describeForm(turn),
      'A reduced week is about 60 % of your normal load, and you can take one whenever you feel you need it.',
    ),
    proposal: REDUCED_WEEK_PROPOSAL,
  };
}

export function assessTrainingLoad(turn: PlanTurn): Reply {
  const hardDayCount = listWeekItems(turn.week).filter(
    ({ isHard, status }) => isHard && status !== 'missed',
  ).length;
  return {
    text: joinSentences(
      isOverloaded(turn) ? 'By the numbers, it is time to ease off.' : 'Not by the numbers.',
      describeRecentLoad(turn),
      `This week’s plan has ${describeCount(hardDayCount, 'hard day')}.`,
      describeForm(turn),
      'Numbers can’t see work, sleep or health: if you stay tired after several easy days, see a doctor.',
    ),
    proposal: isOverloaded(turn) ? REDUCED_WEEK_PROPOSAL : undefined,
  };
}
