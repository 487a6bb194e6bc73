import type { LocalDate } from '../calendar';
import type { PlanNotice } from '../contract/plan';
import { explainItem } from './explain/itemReasons';
import { explainRestDay } from './explain/restReasons';
import { listWeekNotices } from './explain/weekNotices';
import { isPending, type PlanItem } from './planItem';
import { updateOptionalRides } from './search/optionalRides';
import { rebuildWeek } from './search/rebuildWeek';
import { calculateBudget } from './week/budget';
import { createWeek, findMainItem, type Week } from './week/week';
import type { WeekInput } from './week/weekInput';

const DEFAULT_ID_NAMESPACE = '00000000-0000-4000-8000-000000000000';

export interface WeeklyPlan {
  weekStartDate: LocalDate;
  /** Unrounded. */
  targetTss: number;
  /** In date order; a day's optional ride follows its required item. */
  items: PlanItem[];
  /** One for each day, Monday first; null for a day with a required item. */
  restReasons: (string | null)[];
  notices: PlanNotice[];
}

type WeeklyPlanInput = Partial<WeekInput> &
  Pick<WeekInput, 'weekStartDate' | 'ctl' | 'availability'> & {
    /** At the end of the Sunday before `weekStartDate`. */
    atl: number;
  };

/** Orders the items of `week` and gives every day its reason. */
export function describeWeek(week: Week): WeeklyPlan {
  const budget = calculateBudget(week);
  return {
    weekStartDate: week.weekStartDate,
    targetTss: week.targetTss,
    items: week.items
      .map((item) =>
        isPending(item) || item.reason === '' ? { ...item, reason: explainItem(week, item) } : item,
      )
      .sort(
        (a, b) =>
          Date.parse(a.date) - Date.parse(b.date) || Number(a.isOptional) - Number(b.isOptional),
      ),
    restReasons: week.days.map((day) =>
      findMainItem(week, day.date) ? null : explainRestDay(week, day, budget),
    ),
    notices: listWeekNotices(week, budget),
  };
}

export function planNewWeek(input: WeekInput): Week {
  return updateOptionalRides(rebuildWeek(createWeek(input), 'replace'));
}

/** Plans a week, by default on its Monday and for a rider with no history. It is deterministic. */
export function buildWeeklyPlan({ atl, ...input }: WeeklyPlanInput): WeeklyPlan {
  const today = input.today ?? input.weekStartDate;
  return describeWeek(
    planNewWeek({
      today,
      firstPlannedDate: today,
      form: input.ctl - atl,
      overrides: [],
      rides: [],
      earlierItems: [],
      returnPeriod: null,
      isReduced: false,
      ftpW: null,
      idNamespace: DEFAULT_ID_NAMESPACE,
      ...input,
    }),
  );
}
