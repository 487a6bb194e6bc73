import { createSamples, createSummary } from '../../ride/rideData';
import { storeRides } from './storedRides';

/** Three hours of climbs, coasting and sprints, with no readings from 1:20:00 to 1:30:00. */
function createOutdoorSamples() {
  return createSamples([10_800, {}]).map((sample) => {
    const { t } = sample;
    if (t >= 4800 && t < 5400) return sample;
    const effort = Math.sin(t / 400) + Math.sin(t / 130) / 2;
    const pedallingW = Math.round(200 + 55 * effort + 45 * Math.sin(t * t));
    const powerW = t % 97 < 9 ? 0 : t % 2500 > 2490 ? 900 : pedallingW;
    return { ...sample, powerW, hr: Math.round(142 + 20 * effort) };
  });
}

/** Stores one outdoor ride of each kind, and returns the paths of their Ride detail screens. */
export async function storeOutdoorRides(page) {
  const powerSamples = createOutdoorSamples();
  const heartRateSamples = powerSamples.map((sample) => ({ ...sample, powerW: null }));
  const header = { source: 'imported', workoutName: 'Hill loop', durationSec: 10_800 };
  const rides = [powerSamples, heartRateSamples, []].map((samples) => ({
    summary: createSummary(samples, header),
    samples,
  }));
  await storeRides(page, rides);
  const [power, heartRate, manual] = rides.map(({ summary }) => `/history/${summary.id}`);
  return { power, heartRate, manual };
}
