import { createWork, fillDuration, joinSets, MINUTE, repeatSet } from '../steps';
import { defineFamily } from './family';

export const VO2MAX_FAMILIES = [
  defineFamily({
    id: 'vo2max',
    description:
      'Hard efforts with equal recovery, to raise the most oxygen that you can use. Keep the cadence high and expect to be breathing very hard.',
    stages: [
      { count: 4, workMin: 2, pct: 116, durationsMin: [30] },
      { count: 3, workMin: 3, pct: 116, durationsMin: [30] },
      { count: 5, workMin: 2, pct: 118, durationsMin: [30, 75] },
      { count: 4, workMin: 3, pct: 116, durationsMin: [45, 105] },
      { count: 6, workMin: 2, pct: 118, durationsMin: [45, 90] },
      { count: 5, workMin: 3, pct: 116, durationsMin: [45, 120] },
      { count: 6, workMin: 3, pct: 116, durationsMin: [60] },
      { count: 8, workMin: 2, pct: 120, durationsMin: [60, 75] },
      { count: 7, workMin: 3, pct: 115, durationsMin: [60] },
      { count: 10, workMin: 2, pct: 118, durationsMin: [60] },
      { count: 8, workMin: 3, pct: 114, durationsMin: [60] },
    ],
    formatName: ({ count, workMin }) => `VO2max ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, pct }) =>
      repeatSet(count, createWork('Effort', workMin * MINUTE, pct, 100), workMin * MINUTE),
  }),
  defineFamily({
    id: 'long-vo2max',
    description:
      'Longer efforts that hold you near your maximum oxygen uptake for minutes at a time. The first should feel controlled; the last will not.',
    stages: [
      { count: 2, workMin: 4, pct: 112, durationsMin: [30] },
      { count: 3, workMin: 4, pct: 112, durationsMin: [30] },
      { count: 3, workMin: 5, pct: 108, durationsMin: [45] },
      { count: 3, workMin: 6, pct: 107, durationsMin: [45, 75] },
      { count: 4, workMin: 4, pct: 112, durationsMin: [45] },
      { count: 4, workMin: 5, pct: 110, durationsMin: [60] },
      { count: 4, workMin: 6, pct: 107, durationsMin: [60, 105] },
      { count: 5, workMin: 4, pct: 112, durationsMin: [60, 90] },
      { count: 5, workMin: 5, pct: 110, durationsMin: [60, 90] },
      { count: 6, workMin: 4, pct: 112, durationsMin: [60, 120] },
    ],
    formatName: ({ count, workMin }) => `Long VO2max ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, pct }) =>
      repeatSet(count, createWork('Effort', workMin * MINUTE, pct, 95), workMin * MINUTE),
  }),
  defineFamily({
    id: 'hard-starts',
    description:
      'A 30-second kick drives your oxygen uptake up quickly, and a lower power keeps it there. You spend more of each effort where it counts.',
    stages: [
      { count: 3, workMin: 3, durationsMin: [30] },
      { count: 3, workMin: 4, durationsMin: [30] },
      { count: 4, workMin: 3, durationsMin: [45] },
      { count: 5, workMin: 3, durationsMin: [45] },
      { count: 4, workMin: 4, durationsMin: [45, 75] },
      { count: 6, workMin: 3, durationsMin: [45, 75] },
      { count: 4, workMin: 5, durationsMin: [60, 90] },
      { count: 5, workMin: 4, durationsMin: [60] },
      { count: 6, workMin: 4, durationsMin: [60] },
      { count: 5, workMin: 5, durationsMin: [60, 120] },
    ],
    formatName: ({ count, workMin }) => `Hard Starts ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin }) => {
      const set = [
        createWork('Kick', 30, 135, 105),
        createWork('Hold', workMin * MINUTE - 30, 107, 95),
      ];
      return repeatSet(count, set, workMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'vo2max-ramps',
    description:
      'Each effort steepens like a hill that saves its worst for the top. Trains aerobic power and the will to keep pushing.',
    stages: [
      { count: 5, workMin: 2, durationsMin: [30] },
      { count: 4, workMin: 3, durationsMin: [45] },
      { count: 7, workMin: 2, durationsMin: [45, 90] },
      { count: 5, workMin: 3, durationsMin: [45, 120] },
      { count: 4, workMin: 4, durationsMin: [45] },
      { count: 6, workMin: 3, durationsMin: [45, 75] },
      { count: 5, workMin: 4, durationsMin: [60] },
      { count: 8, workMin: 3, durationsMin: [60, 90] },
    ],
    formatName: ({ count, workMin }) => `VO2max Ramps ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin }) =>
      repeatSet(count, createWork('Ramp', workMin * MINUTE, [106, 120], 95), workMin * MINUTE),
  }),
  defineFamily({
    id: 'vo2max-pyramid',
    description:
      'The efforts lengthen and then shorten, and the shortest are the hardest. Covers the whole VO2max range with no two in a row alike.',
    stages: [
      { workMins: [1, 2, 3, 2, 1], restMin: 2, durationsMin: [30] },
      { workMins: [3, 4, 3], restMin: 4, durationsMin: [30] },
      { workMins: [4, 5, 4], restMin: 5, durationsMin: [45, 90] },
      { workMins: [2, 3, 4, 3, 2], restMin: 3, durationsMin: [45, 75] },
      { workMins: [1, 2, 3, 4, 3, 2, 1], restMin: 3, durationsMin: [60, 105] },
      { workMins: [3, 4, 5, 4, 3], restMin: 4, durationsMin: [60] },
      { workMins: [2, 3, 4, 5, 4, 3, 2], restMin: 4, durationsMin: [60] },
    ],
    formatName: ({ workMins }) => `VO2max Pyramid ${workMins.join('-')}`,
    buildMainSet: ({ workMins, restMin }) =>
      joinSets(workMins.map(createScaledEffort), restMin * MINUTE),
  }),
  defineFamily({
    id: 'vo2max-ladder',
    description:
      'The longest effort comes first, while you are fresh, and each one after it is shorter and sharper. Keeps the quality high to the end.',
    stages: [
      { workMins: [4, 3, 2], restMin: 3, durationsMin: [30, 75] },
      { workMins: [4, 3, 2, 1], restMin: 3, durationsMin: [30, 75] },
      { workMins: [5, 4, 3], restMin: 4, durationsMin: [30] },
      { workMins: [5, 4, 3, 2, 1], restMin: 4, durationsMin: [45, 90] },
      { workMins: [6, 5, 4, 3], restMin: 5, durationsMin: [45] },
      { workMins: [6, 5, 4, 3, 2, 1], restMin: 4, durationsMin: [60] },
      { workMins: [4, 4, 3, 3, 2, 2], restMin: 3, durationsMin: [60, 120] },
      { workMins: [5, 5, 4, 4, 3, 3], restMin: 4, durationsMin: [60, 105] },
    ],
    formatName: ({ workMins }) => `VO2max Ladder ${workMins.join('-')}`,
    buildMainSet: ({ workMins, restMin }) =>
      joinSets(workMins.map(createScaledEffort), restMin * MINUTE),
  }),
  defineFamily({
    id: 'vo2max-60-30s',
    description:
      'One minute on, 30 seconds off, in sets. The short breaks spare your legs while your heart and lungs stay near their limit.',
    stages: [
      { setCount: 2, count: 4, durationsMin: [30] },
      { setCount: 2, count: 5, durationsMin: [30] },
      { setCount: 3, count: 4, durationsMin: [45] },
      { setCount: 2, count: 6, durationsMin: [45, 75] },
      { setCount: 3, count: 5, durationsMin: [45, 120] },
      { setCount: 2, count: 8, durationsMin: [45, 90] },
      { setCount: 3, count: 6, durationsMin: [60] },
      { setCount: 4, count: 5, durationsMin: [60] },
      { setCount: 3, count: 8, durationsMin: [60, 75] },
    ],
    formatName: ({ setCount, count }) => `60/30s ${setCount} × ${count}`,
    buildMainSet: ({ setCount, count }) =>
      repeatSet(setCount, repeatSet(count, createWork('Effort', MINUTE, 117, 100), 30), 5 * MINUTE),
  }),
  defineFamily({
    id: 'vo2max-surges',
    description:
      'Half-minute surges with a minute just above FTP between them. Changing pace draws more oxygen than an even effort, and feels like a contested climb.',
    stages: [
      { count: 4, workMin: 2, durationsMin: [30] },
      { count: 6, workMin: 2, durationsMin: [45, 90] },
      { count: 3, workMin: 5, durationsMin: [45, 75] },
      { count: 8, workMin: 2, durationsMin: [45] },
      { count: 10, workMin: 2, durationsMin: [60, 105] },
      { count: 4, workMin: 5, durationsMin: [60, 120] },
      { count: 5, workMin: 5, durationsMin: [60] },
    ],
    formatName: ({ count, workMin }) => `VO2max Surges ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin }) => {
      const pattern = [createWork('Surge', 30, 124, 105), createWork('Hold', MINUTE, 101, 95)];
      return repeatSet(count, fillDuration(workMin * MINUTE, pattern), workMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'summit-finishes',
    description:
      'A hard climb that ends with a 30-second kick for the line. Trains you to find more when you are already at your limit.',
    stages: [
      { count: 3, workMin: 3, durationsMin: [30] },
      { count: 3, workMin: 4, durationsMin: [30, 75] },
      { count: 4, workMin: 3, durationsMin: [45, 90] },
      { count: 5, workMin: 3, durationsMin: [45, 120] },
      { count: 4, workMin: 4, durationsMin: [45] },
      { count: 6, workMin: 3, durationsMin: [45] },
      { count: 5, workMin: 4, durationsMin: [60, 90] },
      { count: 5, workMin: 5, durationsMin: [60] },
    ],
    formatName: ({ count, workMin }) => `Summit Finishes ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin }) => {
      const set = [
        createWork('Climb', workMin * MINUTE - 30, 108, 85),
        createWork('Kick', 30, 130, 100),
      ];
      return repeatSet(count, set, workMin * MINUTE);
    },
  }),
];

/** Intensity falls with duration, from 120 % of FTP for 1 minute to 106 % for 6. */
function createScaledEffort(workMin: number) {
  return createWork('Effort', workMin * MINUTE, Math.min(120, 124 - 3 * workMin), 100);
}
