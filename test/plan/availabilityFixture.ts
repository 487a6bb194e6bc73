import type { Availability } from '@/domain/plan/availability';

const EVENT_FIELDS = {
  R: { eventKind: 'race', label: 'Road race' },
  G: { eventKind: 'group_ride', label: 'Club ride' },
  E: { eventKind: 'group_ride', label: 'Café ride', isEasy: true },
} as const;

/** Parses minutes from Monday: `0` is off; the prefix R is a race, G a group ride, E an easy one. */
export function parseAvailability(text: string): Availability[] {
  return text.split(' ').map((token, weekday) => {
    const event = EVENT_FIELDS[token[0] as keyof typeof EVENT_FIELDS];
    if (event) return { weekday, mode: 'event', minutes: Number(token.slice(1)), ...event };
    return { weekday, mode: token === '0' ? 'off' : 'available', minutes: Number(token) };
  });
}
