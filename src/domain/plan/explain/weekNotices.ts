import { getWeekdayName } from '../../calendar';
import type { PlanNotice } from '../../contract/plan';
import { findMinBy, sumTargetTss } from '../aggregation';
import { listRemainingItems, sumRoundedRideTss } from '../rideMatching';
import { calculateScheduledTss, type Budget } from '../week/budget';
import { getDayName } from '../week/dayRules';
import type { Phase } from '../week/phase';
import type { Week } from '../week/week';
import { calculateToleranceTss } from '../week/weekInput';

const TAPER_CLAUSE = 'you are tapering for your priority race';
export const PHASE_CLAUSES: Record<Phase, string> = {
  build: 'you are back to normal training',
  reduced: 'you chose a reduced week',
  taper: TAPER_CLAUSE,
  race_week: TAPER_CLAUSE,
  after_priority_race: 'you are recovering from your priority race',
  after_illness: 'you are easing back in after illness',
  after_break: 'you are easing back in after two weeks or more without a ride',
};

function listEventLoadWarnings({ targetTss }: Week, { eventTss }: Budget): PlanNotice[] {
  if (eventTss <= Math.round(targetTss)) return [];
  const text = `Your events alone come to ${eventTss} TSS, above your target of ${Math.round(targetTss)}. The other days are for rest or a gentle spin.`;
  return [{ severity: 'warning', text, action: null }];
}

function listConsecutiveEventWarnings({ days, today }: Week): PlanNotice[] {
  const secondDay = days.find(
    ({ date, index, event }) => date >= today && event?.isHard && days[index - 1]?.event?.isHard,
  );
  if (!secondDay) return [];
  const text = `${getDayName(secondDay.index - 1)} and ${getDayName(secondDay.index)} are hard events back to back. Both stay in the plan, so eat and sleep well between them.`;
  return [{ severity: 'warning', text, action: null }];
}

/** Names the largest of the causes that keep the ridden and remaining TSS below the target. */
function explainShortfall(week: Week, budget: Budget): PlanNotice[] {
  const rides = week.days.flatMap((day) => day.rides);
  const projectedTss =
    sumRoundedRideTss(rides) + sumTargetTss(listRemainingItems(week.items, rides));
  // A done item counts in full, so that a ride slightly below its plan raises no notice.
  const countedTss = Math.max(projectedTss, calculateScheduledTss(week.items));
  if (week.targetTss - countedTss <= calculateToleranceTss(week.targetTss)) return [];

  const easyDay = week.days.find(({ phase }) => phase !== 'build');
  const isEdited = week.items.some(({ isPinned }) => isPinned);
  const causes = [
    { tss: budget.phaseReductionTss, clause: `${PHASE_CLAUSES[easyDay?.phase ?? 'build']}.` },
    {
      tss: budget.absentTss,
      clause: week.days.some(({ timeOffCause }) => timeOffCause)
        ? 'you have time off, and its training is not squeezed into the other days.'
        : `your plan began on ${getWeekdayName(week.firstPlannedDate)}, so next week is the first full one.`,
    },
    { tss: budget.deficitTss, clause: 'missed training is not piled onto the days that are left.' },
    isEdited
      ? { tss: budget.freeTss, clause: 'that is what fits around your time and your changes.' }
      : {
          tss: budget.freeTss,
          clause:
            'that is what fits your time with enough recovery. More time would close the gap; more intensity would only wear you out.',
          action: 'edit_availability' as const,
        },
  ];
  const { clause, action = null } = findMinBy(causes, ({ tss }) => -tss)!;
  const text = `The week adds up to ${projectedTss} TSS, ${Math.round(week.targetTss) - projectedTss} below the target: ${clause}`;
  return [{ severity: 'info', text, action }];
}

export function listWeekNotices(week: Week, budget: Budget): PlanNotice[] {
  return [
    ...listEventLoadWarnings(week, budget),
    ...listConsecutiveEventWarnings(week),
    ...explainShortfall(week, budget),
  ];
}
