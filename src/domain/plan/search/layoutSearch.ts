import { estimateMaxTss, listRideSlots } from './allocation';
import { scoreTotalTss } from './costs';
import { estimateTargetCost, scoreBalance, scoreIntensity, scoreDaySequence } from './layoutScore';
import { isIntenseRole, type Layout, type Role, type SearchSpace } from './searchSpace';

const MAX_RESTING_LAYOUT_COUNT = 4;

interface RankedLayout {
  layout: Layout;
  /** Excludes the cost of missing the target, which depends on the workouts chosen. */
  cost: number;
  estimatedCost: number;
}

/**
 * Calls `visitLayout`, with one reused array, for each way to give easy roles to the open days that
 * `intensityLayout` leaves at rest. Away from races, a week has at most one recovery ride.
 */
function forEachCompletion(
  { slots }: SearchSpace,
  intensityLayout: Layout,
  visitLayout: (layout: Layout, restDayCount: number) => void,
): void {
  const layout = [...intensityLayout];
  const variableSlots = slots.filter(({ day, isOpen }) => isOpen && layout[day.index] === 'rest');
  function assignSlot(slotIndex: number, restDayCount: number, hasRecoveryRide: boolean): void {
    const slot = variableSlots[slotIndex];
    if (!slot) return visitLayout(layout, restDayCount);
    const { day, roles } = slot;
    for (const role of roles) {
      const isRecoveryRide = role === 'recovery' && !day.isAfterRace && !day.isBeforeRace;
      if (isIntenseRole(role) || (isRecoveryRide && hasRecoveryRide)) continue;
      layout[day.index] = role;
      assignSlot(
        slotIndex + 1,
        role === 'rest' ? restDayCount : restDayCount - 1,
        hasRecoveryRide || isRecoveryRide,
      );
    }
  }
  assignSlot(0, layout.filter((role) => role === 'rest').length, false);
}

/** Returns each way to place the intense days, with every other open day at rest. */
function listIntensityLayouts({ slots, maxHardCount, maxIntenseCount }: SearchSpace): Layout[] {
  function extendLayout(layout: Layout, startIndex: number): Layout[] {
    if (layout.filter(isIntenseRole).length >= maxIntenseCount) return [layout];
    const canAddRole = (role: Role) =>
      role === 'hard'
        ? layout.filter((other) => other === 'hard').length < maxHardCount
        : role === 'sweet_spot' && !layout.includes(role);
    const extensions = slots
      .slice(startIndex)
      .filter(({ isOpen }) => isOpen)
      .flatMap(({ day, roles }) =>
        roles.filter(canAddRole).flatMap((role) =>
          extendLayout(
            layout.map((other, index) => (index === day.index ? role : other)),
            day.index + 1,
          ),
        ),
      );
    return [layout, ...extensions];
  }
  return extendLayout(
    slots.map(({ isOpen, roles }) => (isOpen ? 'rest' : roles[0]!)),
    0,
  );
}

/**
 * Returns the best layouts with a rest day and the best without one, because only real workouts
 * show whether a seventh ride is needed. It uses branch and bound: no cost is negative, so a layout
 * is dropped as soon as a part of its cost rules it out.
 */
export function findBestLayouts(space: SearchSpace): RankedLayout[] {
  const restingLayouts: RankedLayout[] = [];
  const fullLayouts: RankedLayout[] = [];
  const minTargetCost = scoreTotalTss(space, Math.min(space.budgetTss, estimateMaxTss(space)));
  const getRestingBound = () =>
    restingLayouts[MAX_RESTING_LAYOUT_COUNT - 1]?.estimatedCost ?? Infinity;
  const intensityLayouts = listIntensityLayouts(space)
    .map((layout) => ({ layout, intensityCost: scoreIntensity(space, layout) }))
    .filter(({ intensityCost }) => intensityCost < Infinity)
    .sort((a, b) => a.intensityCost - b.intensityCost);

  for (const { layout: intensityLayout, intensityCost } of intensityLayouts) {
    if (intensityCost + minTargetCost >= getRestingBound()) break;
    forEachCompletion(space, intensityLayout, (layout, restDayCount) => {
      const hasRestDay = restDayCount > 0;
      const bound = hasRestDay ? getRestingBound() : (fullLayouts[0]?.estimatedCost ?? Infinity);
      const structureCost = intensityCost + scoreDaySequence(space, layout);
      if (structureCost + minTargetCost >= bound) return;
      const rideSlots = listRideSlots(space, layout);
      const targetCost = estimateTargetCost(space, rideSlots);
      if (structureCost + targetCost >= bound) return;
      const cost = structureCost + scoreBalance(space, rideSlots);
      if (cost + targetCost >= bound) return;
      const bestLayouts = hasRestDay ? restingLayouts : fullLayouts;
      bestLayouts.push({ layout: [...layout], cost, estimatedCost: cost + targetCost });
      bestLayouts.sort((a, b) => a.estimatedCost - b.estimatedCost);
      bestLayouts.splice(hasRestDay ? MAX_RESTING_LAYOUT_COUNT : 1);
    });
  }
  return [...restingLayouts, ...fullLayouts];
}
