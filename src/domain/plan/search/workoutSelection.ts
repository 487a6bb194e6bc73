import { findMinBy, sumBy } from '../aggregation';
import type { Candidate } from '../catalog';
import type { WeekDay } from '../week/week';
import { allocateTss, listRideSlots, type RideSlot } from './allocation';
import { COSTS, isTargetMet, scoreDeviation, scoreTotalTss } from './costs';
import { findBestLayouts } from './layoutSearch';
import { isIntenseRole, type Layout, type SearchSpace } from './searchSpace';
import {
  assignCategories,
  createOptionTableCache,
  type GetOptionTable,
  type OptionTable,
  type WorkoutOption,
} from './workoutOptions';

const MAX_IMPROVEMENT_PASS_COUNT = 3;
/** Outweighs every preference except those against repeating a workout. */
const FILL_COST_PER_MISSING_TSS = 4;

interface Selection {
  rideSlot: RideSlot;
  table: OptionTable;
  idealTss: number;
  option: WorkoutOption;
}

function sumSelectedTss(selections: readonly Selection[]): number {
  return sumBy(selections, ({ option }) => option.candidate.targetTss);
}

/** Scores `candidate` against the week's other workouts. */
function scoreConflicts(candidate: Candidate, isLong: boolean, others: readonly Selection[]) {
  let cost = 0;
  for (const { rideSlot, option } of others) {
    const other = option.candidate;
    if (other.familyId === candidate.familyId) {
      cost +=
        other.workoutId === candidate.workoutId ? COSTS.sameWorkoutInWeek : COSTS.sameFamilyInWeek;
    }
    const excessSec = candidate.durationSec - other.durationSec;
    if ((rideSlot.isLong && excessSec > 0) || (isLong && excessSec < 0)) {
      cost += COSTS.rideLongerThanLongRide;
    }
  }
  return cost;
}

/**
 * Searches outwards from `idealTss`, until the deviation rules out a better option. `scoreTss` must
 * not increase with `tss`, up to `availableTss`.
 */
function findBestOption(
  { rideSlot, table, idealTss }: Omit<Selection, 'option'>,
  others: readonly Selection[],
  availableTss: number,
  scoreTss: (tss: number) => number,
): WorkoutOption | undefined {
  const maxTss = Math.min(table.maxTss, availableTss);
  const minTssCost = scoreTss(maxTss);
  let bestOption: WorkoutOption | undefined;
  let minCost = Infinity;
  let lowerTss = Math.min(maxTss, Math.floor(idealTss));
  let upperTss = lowerTss + 1;
  while (lowerTss > 0 || upperTss <= maxTss) {
    const isLowerNearer = lowerTss > 0 && idealTss - lowerTss <= upperTss - idealTss;
    const tss = isLowerNearer || upperTss > maxTss ? lowerTss-- : upperTss++;
    const deviationCost = scoreDeviation(tss, idealTss);
    if (deviationCost + minTssCost >= minCost) break;
    const tssCost = deviationCost + scoreTss(tss);
    if (tssCost >= minCost) continue;
    for (const option of table.listOptions(tss)) {
      if (tssCost + option.cost >= minCost) continue;
      const cost =
        tssCost + option.cost + scoreConflicts(option.candidate, rideSlot.isLong, others);
      if (cost < minCost) [bestOption, minCost] = [option, cost];
    }
  }
  return bestOption;
}

function findMaxOptionTss({ maxTss, listOptions }: OptionTable): number {
  let tss = maxTss;
  while (tss > 0 && listOptions(tss).length === 0) tss--;
  return tss;
}

/**
 * Chooses the intense workouts first. The last ride absorbs the remainder: normally the long ride,
 * but another easy ride when a rebuild has to remove load.
 */
function selectInitialWorkouts(space: SearchSpace, layout: Layout, getTable: GetOptionTable) {
  const rideSlots = listRideSlots(space, layout);
  const categories = assignCategories(space, rideSlots);
  const longRideRank = space.isReducing ? 1 : 3;
  const getRank = ({ role, isLong }: RideSlot) =>
    isLong ? longRideRank : isIntenseRole(role) ? 0 : 2;
  const orderedSlots = [...rideSlots].sort(
    (a, b) => getRank(a) - getRank(b) || a.maxTss - b.maxTss,
  );

  const selections: Selection[] = [];
  for (const [index, rideSlot] of orderedSlots.entries()) {
    const remainingTss = space.budgetTss - sumSelectedTss(selections);
    const maxTss = remainingTss - sumBy(orderedSlots.slice(index + 1), ({ minTss }) => minTss);
    const table = getTable(rideSlot, categories[rideSlots.indexOf(rideSlot)]!);
    const idealTss = allocateTss(orderedSlots.slice(index), remainingTss)[0]!;
    const option = findBestOption({ rideSlot, table, idealTss }, selections, maxTss, () => 0);
    if (!option) return null;
    selections.push({ rideSlot, table, idealTss, option });
  }
  return selections;
}

/** Replaces one workout at a time, in place, while that lowers the cost of the whole week. */
function improveSelections(
  { budgetTss }: SearchSpace,
  selections: Selection[],
  scoreTss: (totalTss: number) => number,
): void {
  for (let passIndex = 0; passIndex < MAX_IMPROVEMENT_PASS_COUNT; passIndex++) {
    let isImproved = false;
    for (const selection of selections) {
      const others = selections.filter((other) => other !== selection);
      const otherTss = sumSelectedTss(others);
      const option = findBestOption(selection, others, budgetTss - otherTss, (tss) =>
        scoreTss(otherTss + tss),
      )!;
      isImproved ||= option !== selection.option;
      selection.option = option;
    }
    if (!isImproved) return;
  }
}

/** Returns a copy with the most TSS, because no single replacement may reach the target. */
function fillSelections(space: SearchSpace, selections: readonly Selection[]): Selection[] {
  const filledSelections = selections.map((selection) => ({ ...selection }));
  improveSelections(
    space,
    filledSelections,
    (tss) => scoreTotalTss(space, tss) + (space.budgetTss - tss) * FILL_COST_PER_MISSING_TSS,
  );
  return filledSelections;
}

function selectWorkouts(space: SearchSpace, layout: Layout, getTable: GetOptionTable) {
  const selections = selectInitialWorkouts(space, layout, getTable);
  if (!selections) return null;
  improveSelections(space, selections, (tss) => scoreTotalTss(space, tss));
  if (isTargetMet(space, sumSelectedTss(selections))) return selections;
  const maxTss = sumBy(selections, ({ table }) => findMaxOptionTss(table));
  if (!isTargetMet(space, maxTss)) return selections;
  const filledSelections = fillSelections(space, selections);
  return findMinBy([selections, filledSelections], (other) => scoreSelections(space, other));
}

function scoreSelections(space: SearchSpace, selections: readonly Selection[]): number {
  return selections.reduce(
    (cost, { rideSlot, idealTss, option }, index) =>
      cost +
      option.cost +
      scoreDeviation(option.candidate.targetTss, idealTss) +
      scoreConflicts(option.candidate, rideSlot.isLong, selections.slice(0, index)),
    scoreTotalTss(space, sumSelectedTss(selections)),
  );
}

/** Fills each of the best layouts with workouts and returns those of the best complete week. */
export function searchWorkouts(space: SearchSpace): { day: WeekDay; candidate: Candidate }[] {
  const getTable = createOptionTableCache(space);
  const filledWeeks = findBestLayouts(space).flatMap(({ layout, cost }) => {
    const selections = selectWorkouts(space, layout, getTable);
    if (!selections) return [];
    return { selections, cost: cost + scoreSelections(space, selections) };
  });
  return (findMinBy(filledWeeks, ({ cost }) => cost)?.selections ?? []).map(
    ({ rideSlot, option }) => ({ day: rideSlot.slot.day, candidate: option.candidate }),
  );
}
