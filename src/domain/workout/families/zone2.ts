import { createWork, fillDuration, MINUTE } from '../steps';
import { defineFamily } from './family';

const durationsMin = [30, 45, 60, 75, 90, 105, 120];

/** `pct` is the centre of a pattern that reaches at most 6 points either side, within zone 2. */
const STAGES = [
  { prefix: 'Light ', pct: 63, durationsMin },
  { prefix: '', pct: 68, durationsMin },
];

export const ZONE_2_FAMILIES = [
  defineFamily({
    id: 'rolling-base',
    description:
      'Zone 2 over rolling roads: the load changes every five minutes but always lets you talk. Builds the aerobic base that everything else rests on.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Rolling Base`,
    buildMainSet: ({ pct }, availableSec) =>
      fillDuration(availableSec, [
        createWork('Flat', 5 * MINUTE, pct),
        createWork('Rise', 5 * MINUTE, pct + 6),
        createWork('Descent', 5 * MINUTE, pct - 5),
      ]),
  }),
  defineFamily({
    id: 'steady-base',
    description:
      'Unbroken zone 2, which improves fat use and endurance at little cost in fatigue. A heart rate that barely drifts shows a solid base.',
    stages: [...STAGES, { prefix: 'Strong ', pct: 73, durationsMin }],
    formatName: ({ prefix }) => `${prefix}Steady Base`,
    buildMainSet: ({ pct }, availableSec) => [createWork('Steady', availableSec, pct)],
  }),
  defineFamily({
    id: 'base-pyramid',
    description:
      'Five steps up through zone 2 and down again. Builds endurance and teaches you how small changes of pace feel.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Base Pyramid`,
    buildMainSet: ({ pct }, availableSec) =>
      [-4, 1, 6, 1, -4].map((offsetPct) => createWork('Step', availableSec / 5, pct + offsetPct)),
  }),
  defineFamily({
    id: 'progressive-base',
    description:
      'Each step is a little firmer than the last, so you finish at your strongest. Trains the pacing and durability that long rides demand.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Progressive Base`,
    buildMainSet: ({ pct }, availableSec) =>
      [-6, -3, 0, 3, 6].map((offsetPct) => createWork('Step', availableSec / 5, pct + offsetPct)),
  }),
  defineFamily({
    id: 'cadence-drills',
    description:
      'Zone 2 at 80, 90 and 100 rpm in turn. Widens the range of cadences at which you pedal efficiently; keep your hips still as the legs speed up.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Cadence Drills`,
    buildMainSet: ({ pct }, availableSec) =>
      fillDuration(availableSec, [
        createWork('Slow', 5 * MINUTE, pct + 2, 80),
        createWork('Natural', 5 * MINUTE, pct, 90),
        createWork('Fast', 5 * MINUTE, pct - 2, 100),
      ]),
  }),
  defineFamily({
    id: 'big-gear-base',
    description:
      'Aerobic riding with spells at 65 rpm, as on a long, shallow climb. Stay seated, and raise the cadence if your knees complain.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Big Gear Base`,
    buildMainSet: ({ pct }, availableSec) =>
      fillDuration(availableSec, [
        createWork('Spin', 5 * MINUTE, pct - 4, 90),
        createWork('Big gear', 5 * MINUTE, pct + 6, 65),
      ]),
  }),
  defineFamily({
    id: 'spin-ups',
    description:
      'Zone 2 with one minute at 110 rpm in every five. Sharpens coordination and leg speed; back off a little if you start to bounce.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Spin-Ups`,
    buildMainSet: ({ pct }, availableSec) =>
      fillDuration(availableSec, [
        createWork('Steady', 4 * MINUTE, pct - 1, 90),
        createWork('Spin-up', MINUTE, pct + 6, 110),
      ]),
  }),
  defineFamily({
    id: 'base-climbs',
    description:
      'Ten-minute drags that steepen gradually, each followed by easier road. Endurance work that keeps your attention without leaving zone 2.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Base Climbs`,
    buildMainSet: ({ pct }, availableSec) =>
      fillDuration(availableSec, [
        createWork('Valley', 5 * MINUTE, pct - 3),
        createWork('Climb', 10 * MINUTE, [pct - 1, pct + 6], 80),
      ]),
  }),
  defineFamily({
    id: 'aero-base',
    description:
      'Zone 2 with long spells in the drops or on aero bars. Conditions your back, neck and hips to hold a fast position outdoors.',
    stages: STAGES,
    formatName: ({ prefix }) => `${prefix}Aero Base`,
    buildMainSet: ({ pct }, availableSec) =>
      fillDuration(availableSec, [
        createWork('Ride low', 12 * MINUTE, pct + 2, 90),
        createWork('Sit up', 3 * MINUTE, pct - 6),
      ]),
  }),
];
