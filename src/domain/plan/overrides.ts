import { getWeekStartDate, shiftDate, type LocalDate } from '../calendar';
import { EVENT_KIND_LABELS, getOverrideEndDate, type AvailabilityOverride } from './availability';
import { getLastAffectedDate } from './week/phase';

const MAX_OVERRIDE_COUNT = 200;
const MAX_LEAD_DAYS = 2 * 365;
/** An illness affects up to seven days after its end. */
const RETENTION_DAYS = 7;

/** Returns the dates to offer for a new override. Time off can be entered after it has begun. */
export function getOverrideDateRange(kind: AvailabilityOverride['kind'], today: LocalDate) {
  return {
    minDate: kind === 'time_off' ? shiftDate(today, -RETENTION_DAYS) : today,
    maxDate: shiftDate(today, MAX_LEAD_DAYS),
  };
}

/** Time off that has ended still lowers the budget of its week. */
export function isOverrideInEffect(override: AvailabilityOverride, today: LocalDate): boolean {
  const minDate = override.kind === 'time_off' ? getWeekStartDate(today) : today;
  return getLastAffectedDate(override) >= minDate;
}

function isExpired(override: AvailabilityOverride, today: LocalDate): boolean {
  return getOverrideEndDate(override) < shiftDate(getWeekStartDate(today), -RETENTION_DAYS);
}

function sharesDate(first: AvailabilityOverride, second: AvailabilityOverride): boolean {
  return first.kind !== 'time_off' && second.kind !== 'time_off' && first.date === second.date;
}

/** `override` replaces the one with its id and a duration on its date. The result is in date order. */
export function mergeOverride(
  overrides: readonly AvailabilityOverride[],
  override: AvailabilityOverride,
  today: LocalDate,
): AvailabilityOverride[] {
  return overrides
    .filter(
      (other) =>
        other.id !== override.id && !sharesDate(other, override) && !isExpired(other, today),
    )
    .concat(override)
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/** Returns why `override` cannot be saved, in the rider's words, or null. */
export function findOverrideRefusal(
  overrides: readonly AvailabilityOverride[],
  override: AvailabilityOverride,
  today: LocalDate,
): string | null {
  if (isExpired(override, today)) return 'That date is too long ago to affect your plan.';
  if (override.date > getOverrideDateRange(override.kind, today).maxDate)
    return 'Choose a date within the next two years.';
  const existing = overrides.find(
    (other) => other.id !== override.id && sharesDate(other, override),
  );
  if (existing?.kind === 'event') {
    const name = existing.label || EVENT_KIND_LABELS[existing.eventKind];
    return `That date already has ${name}. Change or remove it first.`;
  }
  return mergeOverride(overrides, override, today).length > MAX_OVERRIDE_COUNT
    ? `Your calendar holds at most ${MAX_OVERRIDE_COUNT} dates. Remove one first.`
    : null;
}
