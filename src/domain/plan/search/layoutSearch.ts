import { estimateMaxTss, listRideSlots } from './allocation';
import { scoreTotalTss } from './costs';
import {
  appendDay,
  EMPTY_DAY_SEQUENCE,
  estimateTargetCost,
  isCountedDay,
  scoreBalance,
  scoreDaySequence,
  scoreIntensity,
  scoreRoleMix,
  type DaySequence,
} from './layoutScore';
import { isIntenseRole, type Layout, type Role, type SearchSpace } from './searchSpace';

const MAX_RESTING_LAYOUT_COUNT = 4;

interface RankedLayout {
  layout: Layout;
  /** Excludes the cost of missing the target, which depends on the workouts chosen. */
  cost: number;
  estimatedCost: number;
}

/** The best layouts so far, in order. */
interface Ranking {
  layouts: RankedLayout[];
  maxCount: number;
}

type IntensityLayout = Pick<RankedLayout, 'layout' | 'cost'>;

/** Returns each way to place the intense days, with every other open day at rest. */
function listIntensityLayouts({ slots, maxHardCount, maxIntenseCount }: SearchSpace): Layout[] {
  const layouts: Layout[] = [];
  function extendLayout(layout: Layout, startIndex: number): void {
    layouts.push(layout);
    const intenseRoles = layout.filter(isIntenseRole);
    if (intenseRoles.length >= maxIntenseCount) return;
    const canAddHardDay = intenseRoles.filter((role) => role === 'hard').length < maxHardCount;
    const canAddSweetSpot = !intenseRoles.includes('sweet_spot');
    for (const { day, isOpen, roles } of slots.slice(startIndex)) {
      for (const role of isOpen ? roles : []) {
        if (role === 'hard' ? canAddHardDay : role === 'sweet_spot' && canAddSweetSpot) {
          extendLayout(
            layout.map((other, index) => (index === day.index ? role : other)),
            day.index + 1,
          );
        }
      }
    }
  }
  extendLayout(
    slots.map(({ isOpen, roles }) => (isOpen ? 'rest' : roles[0]!)),
    0,
  );
  return layouts;
}

/** Returns the cost from which a layout can no longer enter `ranking`. */
function getBound({ layouts, maxCount }: Ranking): number {
  return layouts.length < maxCount ? Infinity : layouts[maxCount - 1]!.estimatedCost;
}

/** Adds a copy of `layout` to `ranking` if it is among the best. The cheaper checks come first. */
function rankLayout(space: SearchSpace, ranking: Ranking, layout: Layout, structureCost: number) {
  const bound = getBound(ranking);
  const rideSlots = listRideSlots(space, layout);
  const targetCost = estimateTargetCost(space, rideSlots);
  if (structureCost + targetCost >= bound) return;
  const cost = structureCost + scoreBalance(space, rideSlots);
  if (cost + targetCost >= bound) return;
  ranking.layouts.push({ layout: [...layout], cost, estimatedCost: cost + targetCost });
  ranking.layouts.sort((a, b) => a.estimatedCost - b.estimatedCost).splice(ranking.maxCount);
}

/**
 * Returns the best layouts with a rest day and the best without one, because only real workouts
 * show whether a seventh ride is needed. It places the intense days, then the easy ones from Monday
 * on. No cost is negative, so a branch ends as soon as a part of its cost rules it out.
 */
export function findBestLayouts(space: SearchSpace): RankedLayout[] {
  const { slots } = space;
  const withRestDay: Ranking = { layouts: [], maxCount: MAX_RESTING_LAYOUT_COUNT };
  const withoutRestDay: Ranking = { layouts: [], maxCount: 1 };
  const minTargetCost = scoreTotalTss(space, Math.min(space.budgetTss, estimateMaxTss(space)));
  const easyRoles = slots.map(({ roles }) => roles.filter((role) => !isIntenseRole(role)));
  const openDayCounts = slots.map(
    (_, index) => slots.slice(index).filter(({ isOpen }) => isOpen).length,
  );
  const hasClosedRestDay = slots.some(({ isOpen, roles }) => !isOpen && roles[0] === 'rest');
  const layout: Role[] = [];

  /** Away from races, a week has at most one recovery ride. */
  function assignDay(
    intensity: IntensityLayout,
    index: number,
    sequence: DaySequence,
    hasRestDay: boolean,
    hasRecoveryRide: boolean,
  ): void {
    const cost = intensity.cost + scoreDaySequence(space, sequence, openDayCounts[index] ?? 0);
    const ranking = hasRestDay ? withRestDay : withoutRestDay;
    if (cost + minTargetCost >= Math.max(getBound(ranking), getBound(withRestDay))) return;
    if (index === slots.length) {
      const structureCost = cost + scoreRoleMix(space, layout);
      if (structureCost + minTargetCost < getBound(ranking))
        rankLayout(space, ranking, layout, structureCost);
      return;
    }
    const slot = slots[index]!;
    const fixedRole = intensity.layout[index]!;
    for (const role of fixedRole === 'rest' ? easyRoles[index]! : [fixedRole]) {
      const isRecoveryRide = role === 'recovery' && isCountedDay(slot);
      if (isRecoveryRide && hasRecoveryRide) continue;
      layout[index] = role;
      assignDay(
        intensity,
        index + 1,
        appendDay(space, sequence, slot, role),
        hasRestDay || role === 'rest',
        hasRecoveryRide || isRecoveryRide,
      );
    }
  }

  const intensityLayouts = listIntensityLayouts(space)
    .map((layout) => ({ layout, cost: scoreIntensity(space, layout) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);
  for (const intensity of intensityLayouts) {
    if (intensity.cost + minTargetCost >= getBound(withRestDay)) break;
    assignDay(intensity, 0, EMPTY_DAY_SEQUENCE, hasClosedRestDay, false);
  }
  return [...withRestDay.layouts, ...withoutRestDay.layouts];
}
