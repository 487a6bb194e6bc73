import { countDaysBetween, shiftDate, type LocalDate } from '../../calendar';
import { getOverrideEndDate, type AvailabilityOverride } from '../availability';

export type Phase =
  | 'build'
  | 'reduced'
  | 'taper'
  | 'race_week'
  | 'after_priority_race'
  | 'after_illness'
  | 'after_break';

interface PhaseRules {
  /** The share of a normal day's load. */
  loadFactor: number;
  maxIntensity: 'endurance' | 'sweet_spot' | 'hard';
  /** Added to the rider's progression level: less work time at the same intensity. */
  levelOffset: number;
  maxMinutes?: number;
}

export const PHASE_RULES: Record<Phase, PhaseRules> = {
  build: { loadFactor: 1, maxIntensity: 'hard', levelOffset: 0 },
  reduced: { loadFactor: 0.6, maxIntensity: 'sweet_spot', levelOffset: -2 },
  taper: { loadFactor: 0.57, maxIntensity: 'hard', levelOffset: -1.5 },
  race_week: { loadFactor: 0.36, maxIntensity: 'hard', levelOffset: -2.5 },
  after_priority_race: { loadFactor: 0.5, maxIntensity: 'endurance', levelOffset: 0 },
  after_illness: { loadFactor: 0.5, maxIntensity: 'endurance', levelOffset: 0, maxMinutes: 60 },
  after_break: { loadFactor: 0.7, maxIntensity: 'endurance', levelOffset: 0 },
};

const TAPER_DAY_COUNT = 14;
const RACE_WEEK_DAY_COUNT = 6;
const PRIORITY_RACE_RECOVERY_DAY_COUNT = 3;
const ILLNESS_RECOVERY_DAY_COUNTS = { min: 2, max: 7 };

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

interface PhaseInput {
  overrides: readonly AvailabilityOverride[];
  returnPeriod: DateRange | null;
  isReduced: boolean;
}

/** Returns the days from `date` to each priority race; negative for a past race. */
export function listPriorityRaceOffsets({ overrides }: PhaseInput, date: LocalDate): number[] {
  return overrides.flatMap((override) =>
    override.kind === 'event' && override.eventKind === 'race' && override.isPriority
      ? countDaysBetween(date, override.date)
      : [],
  );
}

/** Returns the last day on which `override` applies or, after an illness, keeps the riding easy. */
export function getLastAffectedDate(override: AvailabilityOverride): LocalDate {
  if (override.kind !== 'time_off') return override.date;
  const { date, endDate, cause } = override;
  if (cause !== 'illness') return endDate;
  const { min, max } = ILLNESS_RECOVERY_DAY_COUNTS;
  const illDayCount = countDaysBetween(date, endDate) + 1;
  return shiftDate(endDate, Math.min(max, Math.max(min, illDayCount)));
}

function isAfterIllness({ overrides }: PhaseInput, date: LocalDate): boolean {
  return overrides.some(
    (override) => date > getOverrideEndDate(override) && date <= getLastAffectedDate(override),
  );
}

export function resolvePhase(input: PhaseInput, date: LocalDate): Phase {
  const { returnPeriod } = input;
  const raceOffsets = listPriorityRaceOffsets(input, date);
  const hasRaceWithin = (minOffset: number, maxOffset: number) =>
    raceOffsets.some((offset) => offset >= minOffset && offset <= maxOffset);

  if (isAfterIllness(input, date)) return 'after_illness';
  if (returnPeriod && returnPeriod.startDate <= date && date <= returnPeriod.endDate) {
    return 'after_break';
  }
  if (hasRaceWithin(-PRIORITY_RACE_RECOVERY_DAY_COUNT, -1)) return 'after_priority_race';
  if (input.isReduced) return 'reduced';
  if (hasRaceWithin(0, RACE_WEEK_DAY_COUNT)) return 'race_week';
  return hasRaceWithin(0, TAPER_DAY_COUNT) ? 'taper' : 'build';
}
