import { createWork, fillDuration, MINUTE } from '../steps';
import { defineFamily } from './family';

const SHORT_DURATIONS_MIN = [30, 40, 45, 50, 60];

export const RECOVERY_FAMILIES = [
  defineFamily({
    id: 'easy-spin',
    description:
      'Light, even pedalling that gets blood moving through tired legs without adding fatigue. It should feel almost too easy.',
    stages: [{ durationsMin: [...SHORT_DURATIONS_MIN, 75, 90, 105, 120] }],
    formatName: () => 'Easy Spin',
    buildMainSet: (_, availableSec) => [createWork('Easy spin', availableSec, 50)],
  }),
  defineFamily({
    id: 'recovery-waves',
    description:
      'The resistance swells and fades within zone 1, so the time passes while your legs recover. Keep your shoulders and hands loose.',
    stages: [{ durationsMin: [...SHORT_DURATIONS_MIN, 75, 90, 120] }],
    formatName: () => 'Recovery Waves',
    buildMainSet: (_, availableSec) =>
      fillDuration(availableSec, [
        createWork('Rise', 2.5 * MINUTE, [46, 54]),
        createWork('Fall', 2.5 * MINUTE, [54, 46]),
      ]),
  }),
  defineFamily({
    id: 'recovery-cadence',
    description:
      'Cadence steps from 85 to 95 rpm under very little load. Practises a smooth, quiet pedal stroke on a day when you need to recover.',
    stages: [{ durationsMin: [...SHORT_DURATIONS_MIN, 75, 90] }],
    formatName: () => 'Easy Cadence Steps',
    buildMainSet: (_, availableSec) =>
      fillDuration(availableSec, [
        createWork('Relaxed', 5 * MINUTE, 48, 85),
        createWork('Smooth', 5 * MINUTE, 50, 90),
        createWork('Light and quick', 5 * MINUTE, 52, 95),
      ]),
  }),
  defineFamily({
    id: 'recovery-pyramid',
    description:
      'One gentle rise to the top of zone 1 and back down. Eases stiff legs into moving the day after a race or a long ride.',
    stages: [{ durationsMin: [...SHORT_DURATIONS_MIN, 75] }],
    formatName: () => 'Gentle Pyramid',
    buildMainSet: (_, availableSec) => [
      createWork('Ease up', availableSec / 2, [45, 54]),
      createWork('Ease down', availableSec / 2, [54, 45]),
    ],
  }),
  defineFamily({
    id: 'leg-loosener',
    description:
      'Easy riding with half a minute of fast, light pedalling every five minutes. Takes the heaviness out of your legs without tiring them.',
    stages: [{ durationsMin: SHORT_DURATIONS_MIN }],
    formatName: () => 'Leg Loosener',
    buildMainSet: (_, availableSec) =>
      fillDuration(availableSec, [
        createWork('Easy spin', 4.5 * MINUTE, 48),
        createWork('Quick feet', 30, 54, 105),
      ]),
  }),
  defineFamily({
    id: 'wind-down',
    description:
      'Starts easy and only gets easier. Suits an evening or the end of a hard week: breathe slowly and finish fresher than you began.',
    stages: [{ durationsMin: SHORT_DURATIONS_MIN }],
    formatName: () => 'Wind-Down',
    buildMainSet: (_, availableSec) => [createWork('Wind down', availableSec, [53, 45])],
  }),
];
