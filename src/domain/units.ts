import type { Profile } from './profile';

type UnitSystem = Profile['units'];

/** A formatted number and its unit, which screens set in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export const METRES_PER_MILE = 1609.344;
export const POUNDS_PER_KILOGRAM = 2.20462;

/** Formats as `m:ss`, or `h:mm:ss` from one hour. */
export function formatClockTime(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = String(wholeSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats as `90 min` or `<1 min`. */
export function formatMinutes(totalSec: number): string {
  return `${totalSec > 0 && totalSec < 60 ? '<1' : Math.round(totalSec / 60)} min`;
}

export function formatDistance(distanceM: number, units: UnitSystem): Quantity {
  return units === 'metric'
    ? { value: (distanceM / 1000).toFixed(1), unit: 'km' }
    : { value: (distanceM / METRES_PER_MILE).toFixed(1), unit: 'mi' };
}

export function formatSpeed(speedMs: number, units: UnitSystem): Quantity {
  return {
    value: formatDistance(speedMs * 3600, units).value,
    unit: units === 'metric' ? 'km/h' : 'mph',
  };
}

/** Rounds to an integer and formats as `+5`, `0` or `−27`. */
export function formatSignedInteger(value: number): string {
  const integer = Math.round(value);
  return `${integer > 0 ? '+' : integer < 0 ? '−' : ''}${Math.abs(integer)}`;
}

/** Formats as `1 ride` or `3 rides`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
