import { countDaysBetween, shiftDate, type LocalDate } from '../../calendar';
import type { DateRange } from '../week/phase';

const BREAK_DAY_COUNT = 14;
const RETURN_DAY_COUNT = 7;

/**
 * Returns the easy days of the latest break: from its 15th rideless day until a week after the first
 * ride back. `activeDates` are in order and not after `today`.
 */
export function findReturnPeriod(
  activeDates: readonly LocalDate[],
  today: LocalDate,
): DateRange | null {
  const getNextDate = (index: number) => activeDates[index + 1] ?? today;
  const index = activeDates.findLastIndex(
    (date, dateIndex) => countDaysBetween(date, getNextDate(dateIndex)) > BREAK_DAY_COUNT,
  );
  if (index < 0) return null;
  return {
    startDate: shiftDate(activeDates[index]!, BREAK_DAY_COUNT + 1),
    endDate: shiftDate(getNextDate(index), RETURN_DAY_COUNT - 1),
  };
}
