import { createWork, fillDuration, joinSets, MINUTE, repeatSet } from '../steps';
import { defineFamily } from './family';

export const SWEET_SPOT_FAMILIES = [
  defineFamily({
    id: 'sweet-spot',
    description:
      'Steady efforts just below threshold. They raise your FTP and muscular endurance, and leave you able to train again tomorrow.',
    stages: [
      { count: 2, workMin: 8, pct: 90, restMin: 3, durationsMin: [30] },
      { count: 3, workMin: 6, pct: 88, restMin: 1, durationsMin: [30] },
      { count: 3, workMin: 8, pct: 90, restMin: 3, durationsMin: [45, 90] },
      { count: 2, workMin: 12, pct: 92, restMin: 4, durationsMin: [45, 60] },
      { count: 3, workMin: 10, pct: 90, restMin: 2, durationsMin: [45, 120] },
      { count: 2, workMin: 15, pct: 92, restMin: 4, durationsMin: [45, 60] },
      { count: 3, workMin: 12, pct: 90, restMin: 4, durationsMin: [60] },
      { count: 4, workMin: 10, pct: 90, restMin: 2, durationsMin: [60] },
      { count: 3, workMin: 15, pct: 90, restMin: 2, durationsMin: [60, 90] },
      { count: 4, workMin: 12, pct: 90, restMin: 4, durationsMin: [75] },
      { count: 5, workMin: 10, pct: 92, restMin: 3, durationsMin: [75, 120] },
      { count: 4, workMin: 15, pct: 90, restMin: 4, durationsMin: [90] },
      { count: 6, workMin: 12, pct: 90, restMin: 3, durationsMin: [105] },
      { count: 5, workMin: 15, pct: 90, restMin: 3, durationsMin: [105] },
    ],
    formatName: ({ count, workMin }) => `Sweet Spot ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, pct, restMin }) =>
      repeatSet(count, createWork('Sweet spot', workMin * MINUTE, pct), restMin * MINUTE),
  }),
  defineFamily({
    id: 'long-sweet-spot',
    description:
      'Long, unbroken efforts that extend how long you can hold a strong pace. Ideal for mountain passes and long time trials; eat and drink as you go.',
    stages: [
      { count: 1, workMin: 20, pct: 88, durationsMin: [30, 45, 60] },
      { count: 1, workMin: 30, pct: 88, durationsMin: [45, 60, 90] },
      { count: 1, workMin: 40, pct: 88, durationsMin: [60] },
      { count: 2, workMin: 20, pct: 90, durationsMin: [60, 90] },
      { count: 2, workMin: 25, pct: 89, durationsMin: [75] },
      { count: 1, workMin: 60, pct: 88, durationsMin: [75] },
      { count: 2, workMin: 30, pct: 89, durationsMin: [75] },
      { count: 3, workMin: 20, pct: 90, durationsMin: [90, 120] },
      { count: 3, workMin: 25, pct: 88, durationsMin: [105] },
      { count: 2, workMin: 40, pct: 88, durationsMin: [105] },
      { count: 4, workMin: 20, pct: 90, durationsMin: [105] },
      { count: 3, workMin: 30, pct: 88, durationsMin: [120] },
    ],
    formatName: ({ count, workMin }) => `Long Sweet Spot ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, pct }) =>
      repeatSet(count, createWork('Sweet spot', workMin * MINUTE, pct), 5 * MINUTE),
  }),
  defineFamily({
    id: 'sweet-spot-bursts',
    description:
      'Sweet spot with a 15-second surge every four minutes. Teaches you to close a gap and settle straight back into a hard pace.',
    stages: [
      { count: 2, workMin: 8, restMin: 3, durationsMin: [30, 60] },
      { count: 3, workMin: 8, restMin: 3, durationsMin: [45, 60] },
      { count: 2, workMin: 12, restMin: 4, durationsMin: [45, 75] },
      { count: 2, workMin: 16, restMin: 3, durationsMin: [45, 75] },
      { count: 3, workMin: 12, restMin: 4, durationsMin: [60, 90] },
      { count: 2, workMin: 20, restMin: 5, durationsMin: [60] },
      { count: 3, workMin: 16, restMin: 5, durationsMin: [75] },
      { count: 3, workMin: 20, restMin: 5, durationsMin: [90, 120] },
      { count: 4, workMin: 16, restMin: 4, durationsMin: [90, 120] },
    ],
    formatName: ({ count, workMin }) => `Sweet Spot Bursts ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const pattern = [
        createWork('Sweet spot', 3.75 * MINUTE, 88),
        createWork('Burst', 15, 130, 105),
      ];
      return repeatSet(count, fillDuration(workMin * MINUTE, pattern), restMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'big-gear-climbs',
    description:
      'Sweet spot at a low cadence, for the strength that steep climbs need. Stay seated with a quiet upper body, and spin faster if your knees complain.',
    stages: [
      { count: 4, workMin: 4, cadence: 70, restMin: 1, durationsMin: [30, 45] },
      { count: 4, workMin: 5, cadence: 65, restMin: 3, durationsMin: [45] },
      { count: 4, workMin: 6, cadence: 65, restMin: 3, durationsMin: [45, 60] },
      { count: 5, workMin: 6, cadence: 60, restMin: 3, durationsMin: [60, 90] },
      { count: 4, workMin: 8, cadence: 65, restMin: 4, durationsMin: [60, 90] },
      { count: 5, workMin: 8, cadence: 60, restMin: 4, durationsMin: [75] },
      { count: 4, workMin: 12, cadence: 65, restMin: 4, durationsMin: [75] },
      { count: 6, workMin: 10, cadence: 65, restMin: 4, durationsMin: [90, 120] },
    ],
    formatName: ({ count, workMin }) => `Big Gear Climbs ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, cadence, restMin }) =>
      repeatSet(count, createWork('Climb', workMin * MINUTE, 88, cadence), restMin * MINUTE),
  }),
  defineFamily({
    id: 'sweet-spot-steps',
    description:
      'Each effort climbs through sweet spot in three steps. Practises starting with restraint and finishing strongly.',
    stages: [
      { count: 2, workMin: 9, restMin: 2, durationsMin: [30, 60] },
      { count: 2, workMin: 12, restMin: 4, durationsMin: [45, 90] },
      { count: 3, workMin: 9, restMin: 3, durationsMin: [45, 60] },
      { count: 2, workMin: 15, restMin: 4, durationsMin: [45, 60] },
      { count: 3, workMin: 12, restMin: 4, durationsMin: [60, 120] },
      { count: 3, workMin: 15, restMin: 5, durationsMin: [75, 120] },
      { count: 3, workMin: 18, restMin: 4, durationsMin: [75] },
      { count: 4, workMin: 15, restMin: 5, durationsMin: [90] },
      { count: 3, workMin: 24, restMin: 5, durationsMin: [105] },
    ],
    formatName: ({ count, workMin }) => `Sweet Spot Steps ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const stepSec = (workMin * MINUTE) / 3;
      const set = [
        createWork('Settle', stepSec, 88),
        createWork('Build', stepSec, 91),
        createWork('Press', stepSec, 94),
      ];
      return repeatSet(count, set, restMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'sweet-spot-pyramid',
    description:
      'The efforts lengthen to a peak and then shorten, so the hardest part is over by halfway. A manageable way to gather a lot of sweet spot.',
    stages: [
      { workMins: [5, 7, 5], restMin: 1, durationsMin: [30, 60] },
      { workMins: [6, 10, 6], restMin: 3, durationsMin: [45, 60] },
      { workMins: [8, 12, 8], restMin: 3, durationsMin: [45, 75] },
      { workMins: [4, 8, 10, 8, 4], restMin: 2, durationsMin: [60, 90] },
      { workMins: [10, 15, 10], restMin: 4, durationsMin: [60, 120] },
      { workMins: [6, 9, 12, 9, 6], restMin: 3, durationsMin: [75] },
      { workMins: [15, 20, 15], restMin: 5, durationsMin: [75] },
      { workMins: [8, 12, 16, 12, 8], restMin: 3, durationsMin: [90] },
      { workMins: [10, 15, 20, 15, 10], restMin: 4, durationsMin: [105] },
    ],
    formatName: ({ workMins }) => `Sweet Spot Pyramid ${workMins.join('-')}`,
    buildMainSet: ({ workMins, restMin }) =>
      joinSets(
        workMins.map((workMin) => createWork('Sweet spot', workMin * MINUTE, 90)),
        restMin * MINUTE,
      ),
  }),
  defineFamily({
    id: 'sweet-spot-ladder',
    description:
      'Every effort is shorter and a little harder than the one before. Builds the habit of lifting the pace on tired legs.',
    stages: [
      { workMins: [8, 6, 4], restMin: 1, durationsMin: [30, 60] },
      { workMins: [10, 8, 6], restMin: 3, durationsMin: [45, 60] },
      { workMins: [12, 10, 8], restMin: 2, durationsMin: [45, 75] },
      { workMins: [15, 12, 9], restMin: 4, durationsMin: [60, 90] },
      { workMins: [20, 15, 10], restMin: 4, durationsMin: [75, 120] },
      { workMins: [16, 14, 12, 10], restMin: 3, durationsMin: [75] },
      { workMins: [25, 20, 15], restMin: 5, durationsMin: [90] },
      { workMins: [30, 25, 20], restMin: 5, durationsMin: [105] },
    ],
    formatName: ({ workMins }) => `Sweet Spot Ladder ${workMins.join('-')}`,
    buildMainSet: ({ workMins, restMin }) =>
      joinSets(
        workMins.map((workMin, index) => createWork('Rung', workMin * MINUTE, 88 + 2 * index)),
        restMin * MINUTE,
      ),
  }),
  defineFamily({
    id: 'sweet-spot-shifts',
    description:
      'Alternates two minutes of climbing cadence with two of fast spinning, at sweet spot throughout. Prepares you for roads whose gradient keeps changing.',
    stages: [
      { count: 2, workMin: 8, restMin: 3, durationsMin: [30, 45] },
      { count: 2, workMin: 12, restMin: 4, durationsMin: [45, 75] },
      { count: 4, workMin: 8, restMin: 3, durationsMin: [60] },
      { count: 3, workMin: 12, restMin: 4, durationsMin: [60, 120] },
      { count: 2, workMin: 20, restMin: 5, durationsMin: [60, 90] },
      { count: 3, workMin: 16, restMin: 4, durationsMin: [75] },
      { count: 3, workMin: 20, restMin: 5, durationsMin: [90] },
      { count: 3, workMin: 24, restMin: 5, durationsMin: [105] },
    ],
    formatName: ({ count, workMin }) => `Cadence Shifts ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const pattern = [
        createWork('Climb', 2 * MINUTE, 92, 75),
        createWork('Spin', 2 * MINUTE, 88, 100),
      ];
      return repeatSet(count, fillDuration(workMin * MINUTE, pattern), restMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'surge-and-settle',
    description:
      'A hard first minute, then sweet spot while your breathing comes back. This is how a climb starts in a group.',
    stages: [
      { count: 2, workMin: 8, restMin: 3, durationsMin: [30, 60] },
      { count: 3, workMin: 8, restMin: 3, durationsMin: [45, 60] },
      { count: 3, workMin: 10, restMin: 2, durationsMin: [45, 90] },
      { count: 3, workMin: 12, restMin: 4, durationsMin: [60, 75] },
      { count: 4, workMin: 10, restMin: 4, durationsMin: [75, 120] },
      { count: 3, workMin: 15, restMin: 5, durationsMin: [75] },
      { count: 4, workMin: 15, restMin: 5, durationsMin: [90, 120] },
      { count: 4, workMin: 18, restMin: 5, durationsMin: [105] },
    ],
    formatName: ({ count, workMin }) => `Surge and Settle ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const set = [
        createWork('Surge', MINUTE, 112, 100),
        createWork('Settle', (workMin - 1) * MINUTE, 88),
      ];
      return repeatSet(count, set, restMin * MINUTE);
    },
  }),
];
