import type { Endpoint } from '@/domain/contract/endpoint';
import { DEFAULT_AVAILABILITY } from '@/domain/plan/availability';
import { findBundledWorkout } from '@/domain/workout/library';
import { SEED_PROFILE } from '@dev/seed/rideHistory';
import { FEATURES } from '@server/features';
import { createVerifier } from './apiClient';
import { createRideRecording } from './rideRecording';

/** Every endpoint of the server, so that a new one joins the tests that iterate over this list. */
export const ALL_ENDPOINTS = FEATURES.flatMap(({ endpoints = [] }) => endpoints).map(
  ({ endpoint }) => ({ ...endpoint, name: `${endpoint.method} ${endpoint.path}` }),
);

const SESSION_ENDING_ENDPOINTS = [
  'POST /auth/sign-out',
  'DELETE /auth/ride-service',
  'DELETE /account-data',
];

export const isSessionEnding = ({ name }: { name: string }) =>
  SESSION_ENDING_ENDPOINTS.includes(name);

/** A valid value for each field name in the contract, for the week of 2027-01-04. */
function createExampleValues(id: string, text: string) {
  const workout = { ...findBundledWorkout('easy-spin-30')!, name: text };
  const ride = createRideRecording({
    id,
    workoutId: workout.id,
    workoutName: text,
    workoutCategory: workout.category,
    plannedDurationSec: workout.durationSec,
    durationSec: 360,
    targetPowerW: 200,
    pauses: [{ t: 100, durationSec: 20 }],
    laps: [{ segment: { ...workout.segments[0]!, role: 'work' }, startT: 0, durationSec: 300 }],
  });
  return {
    ...SEED_PROFILE,
    ...createVerifier(),
    ...ride,
    ...{ id, text, label: text, workout, profile: SEED_PROFILE, timeZone: 'UTC' },
    ...{ client: 'web', code: 'unknown-code', providerId: 'intervals_icu', format: 'fit' },
    ...{
      effortRating: 'hard',
      cursor: `2027-01-09T00:00:00.000Z_${id}`,
      before: '2027-01-09T00:00:00.000Z',
      limit: 50,
      beforeSequence: 1000,
    },
    ...{ date: '2027-01-09', weekStartDate: '2027-01-04', range: '6w', days: DEFAULT_AVAILABILITY },
    ...{
      kind: 'event',
      eventKind: 'race',
      minutes: 90,
      direction: 'easier',
      isAccepted: true,
      weeklyHours: 7,
    },
  };
}

/** Returns a valid request in which every UUID is `id` and all free text is `text`. */
export function createExampleRequest(endpoint: Endpoint, id: string, text = 'Example') {
  const idParams = (endpoint.path.match(/(?<=:)\w+/g) ?? []).map((name) => [name, id]);
  const values = { ...Object.fromEntries(idParams), ...createExampleValues(id, text) };
  const request: Record<string, unknown> = {};
  for (const partName of ['params', 'query', 'body'] as const) {
    // Parsing drops the fields that the schema does not declare.
    const result = endpoint[partName]?.safeParse(values);
    if (result?.error) {
      throw new Error(`createExampleValues lacks a value for ${endpoint.path}: ${result.error}`);
    }
    if (result) request[partName] = result.data;
  }
  return request;
}
