import { estimateMaxTss } from './allocation';
import { scoreTotalTss } from './costs';
import { scoreAllocation, scoreIntensity, scoreRhythm } from './layoutScore';
import { isIntenseRole, type Layout, type Role, type SearchSpace } from './searchSpace';

const SHORTLIST_LENGTH = 4;
const MAX_RECOVERY_RIDE_COUNT = 2;

interface RankedLayout {
  layout: Layout;
  /** Excludes the cost of missing the target, which depends on the workouts chosen. */
  cost: number;
  estimatedCost: number;
}

/** Calls `visitLayout` with the combinations of `roleOptions`, in one reused array. */
function forEachLayout(
  roleOptions: readonly (readonly Role[])[],
  visitLayout: (layout: Layout) => void,
): void {
  const layout: Role[] = [];
  function assignDay(index: number, recoveryCount: number): void {
    if (recoveryCount > MAX_RECOVERY_RIDE_COUNT) return;
    const roles = roleOptions[index];
    if (!roles) return visitLayout(layout);
    for (const role of roles) {
      layout[index] = role;
      assignDay(index + 1, recoveryCount + Number(role === 'recovery' && roles.length > 1));
    }
  }
  assignDay(0, 0);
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
  const getRestingBound = () => restingLayouts[SHORTLIST_LENGTH - 1]?.estimatedCost ?? Infinity;
  const intensityLayouts = listIntensityLayouts(space)
    .map((layout) => ({ layout, intensityCost: scoreIntensity(space, layout) }))
    .filter(({ intensityCost }) => intensityCost < Infinity)
    .sort((a, b) => a.intensityCost - b.intensityCost);

  for (const { layout: intensityLayout, intensityCost } of intensityLayouts) {
    if (intensityCost + minTargetCost >= getRestingBound()) break;
    const roleOptions = space.slots.map(({ day, isOpen, roles }) => {
      const role = intensityLayout[day.index]!;
      return isOpen && role === 'rest' ? roles.filter((other) => !isIntenseRole(other)) : [role];
    });
    forEachLayout(roleOptions, (layout) => {
      const hasRestDay = layout.includes('rest');
      const bound = hasRestDay ? getRestingBound() : (fullLayouts[0]?.estimatedCost ?? Infinity);
      const structureCost = intensityCost + scoreRhythm(space, layout);
      if (structureCost + minTargetCost >= bound) return;
      const { balanceCost, targetCost } = scoreAllocation(space, layout);
      const cost = structureCost + balanceCost;
      if (cost + targetCost >= bound) return;
      const shortlist = hasRestDay ? restingLayouts : fullLayouts;
      shortlist.push({ layout: [...layout], cost, estimatedCost: cost + targetCost });
      shortlist.sort((a, b) => a.estimatedCost - b.estimatedCost);
      shortlist.splice(hasRestDay ? SHORTLIST_LENGTH : 1);
    });
  }
  return [...restingLayouts, ...fullLayouts];
}
