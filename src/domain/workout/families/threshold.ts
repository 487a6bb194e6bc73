import { createWork, fillDuration, joinSets, MINUTE, repeatSet } from '../steps';
import { defineFamily } from './family';

export const THRESHOLD_FAMILIES = [
  defineFamily({
    id: 'over-unders',
    description:
      'Three minutes just under threshold, one minute over, with no let-up between. Trains you to clear lactate while still riding hard.',
    stages: [
      { count: 2, workMin: 8, restMin: 3, durationsMin: [30, 45] },
      { count: 3, workMin: 8, restMin: 4, durationsMin: [45, 75] },
      { count: 2, workMin: 12, restMin: 5, durationsMin: [45] },
      { count: 4, workMin: 8, restMin: 4, durationsMin: [60, 120] },
      { count: 2, workMin: 16, restMin: 6, durationsMin: [60, 90] },
      { count: 3, workMin: 12, restMin: 4, durationsMin: [60] },
      { count: 2, workMin: 20, restMin: 6, durationsMin: [60, 90] },
      { count: 4, workMin: 12, restMin: 5, durationsMin: [75] },
      { count: 3, workMin: 16, restMin: 6, durationsMin: [75, 120] },
      { count: 5, workMin: 12, restMin: 5, durationsMin: [105] },
      { count: 3, workMin: 20, restMin: 7, durationsMin: [90] },
    ],
    formatName: ({ count, workMin }) => `Over-Unders ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const pattern = [
        createWork('Under', 3 * MINUTE, 92, 90),
        createWork('Over', MINUTE, 108, 95),
      ];
      return repeatSet(count, fillDuration(workMin * MINUTE, pattern), restMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'threshold',
    description:
      'Even efforts at about your FTP, the most direct way to raise it. Expect deep, controlled breathing and a hard last few minutes.',
    stages: [
      { count: 2, workMin: 8, pct: 97, restMin: 3, durationsMin: [30] },
      { count: 2, workMin: 10, pct: 98, restMin: 5, durationsMin: [45] },
      { count: 4, workMin: 6, pct: 98, restMin: 2, durationsMin: [45] },
      { count: 3, workMin: 8, pct: 100, restMin: 4, durationsMin: [45, 105] },
      { count: 3, workMin: 10, pct: 98, restMin: 5, durationsMin: [60] },
      { count: 2, workMin: 15, pct: 98, restMin: 6, durationsMin: [60] },
      { count: 4, workMin: 8, pct: 100, restMin: 4, durationsMin: [60] },
      { count: 3, workMin: 12, pct: 98, restMin: 5, durationsMin: [60, 120] },
      { count: 2, workMin: 20, pct: 97, restMin: 5, durationsMin: [60, 120] },
      { count: 4, workMin: 10, pct: 100, restMin: 5, durationsMin: [75] },
      { count: 3, workMin: 15, pct: 98, restMin: 6, durationsMin: [75] },
      { count: 2, workMin: 25, pct: 97, restMin: 8, durationsMin: [75] },
      { count: 5, workMin: 10, pct: 100, restMin: 5, durationsMin: [90] },
      { count: 3, workMin: 20, pct: 96, restMin: 7, durationsMin: [90] },
      { count: 2, workMin: 30, pct: 96, restMin: 10, durationsMin: [90] },
    ],
    formatName: ({ count, workMin }) => `Threshold ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, pct, restMin }) =>
      repeatSet(count, createWork('Threshold', workMin * MINUTE, pct), restMin * MINUTE),
  }),
  defineFamily({
    id: 'cruise-intervals',
    description:
      'Short threshold efforts with one minute off. The breaks are long enough to refresh your mind and too short for your aerobic system to notice.',
    stages: [
      { count: 4, workMin: 4, durationsMin: [30] },
      { count: 5, workMin: 4, durationsMin: [45, 75] },
      { count: 5, workMin: 5, durationsMin: [45, 90] },
      { count: 7, workMin: 4, durationsMin: [60, 90] },
      { count: 6, workMin: 5, durationsMin: [60, 120] },
      { count: 7, workMin: 5, durationsMin: [60, 105] },
      { count: 8, workMin: 5, durationsMin: [60] },
      { count: 7, workMin: 6, durationsMin: [60, 120] },
      { count: 10, workMin: 5, durationsMin: [75] },
    ],
    formatName: ({ count, workMin }) => `Cruise Intervals ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin }) =>
      repeatSet(count, createWork('Cruise', workMin * MINUTE, 98), MINUTE),
  }),
  defineFamily({
    id: 'high-threshold',
    description:
      'Efforts slightly above FTP with generous recovery. They pull your threshold up from above and make race pace feel calmer.',
    stages: [
      { count: 3, workMin: 6, pct: 103, restMin: 4, durationsMin: [45, 60] },
      { count: 4, workMin: 5, pct: 105, restMin: 3, durationsMin: [45, 90] },
      { count: 3, workMin: 8, pct: 103, restMin: 4, durationsMin: [45, 90] },
      { count: 5, workMin: 6, pct: 104, restMin: 4, durationsMin: [60, 105] },
      { count: 4, workMin: 8, pct: 103, restMin: 5, durationsMin: [60, 90] },
      { count: 6, workMin: 6, pct: 104, restMin: 4, durationsMin: [75, 120] },
      { count: 4, workMin: 10, pct: 102, restMin: 6, durationsMin: [75] },
      { count: 5, workMin: 8, pct: 104, restMin: 5, durationsMin: [75] },
    ],
    formatName: ({ count, workMin }) => `High Threshold ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, pct, restMin }) =>
      repeatSet(count, createWork('Effort', workMin * MINUTE, pct, 95), restMin * MINUTE),
  }),
  defineFamily({
    id: 'criss-cross',
    description:
      'The load slides from just below threshold to just above and back every four minutes. Builds control on rolling roads and in gusty wind.',
    stages: [
      { count: 2, workMin: 8, restMin: 3, durationsMin: [30, 60] },
      { count: 3, workMin: 8, restMin: 4, durationsMin: [45, 90] },
      { count: 2, workMin: 12, restMin: 5, durationsMin: [45, 75] },
      { count: 2, workMin: 16, restMin: 6, durationsMin: [60, 120] },
      { count: 3, workMin: 12, restMin: 5, durationsMin: [60] },
      { count: 2, workMin: 20, restMin: 6, durationsMin: [60] },
      { count: 3, workMin: 16, restMin: 6, durationsMin: [75] },
      { count: 3, workMin: 20, restMin: 7, durationsMin: [90, 120] },
    ],
    formatName: ({ count, workMin }) => `Criss-Cross ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const pattern = [
        createWork('Up', 2 * MINUTE, [88, 106]),
        createWork('Down', 2 * MINUTE, [106, 88]),
      ];
      return repeatSet(count, fillDuration(workMin * MINUTE, pattern), restMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'breakaways',
    description:
      'Attack for 30 seconds, then hold threshold to stay away. The hard start raises your oxygen uptake early, as a real move does.',
    stages: [
      { count: 2, workMin: 8, restMin: 3, durationsMin: [30] },
      { count: 3, workMin: 6, restMin: 4, durationsMin: [45] },
      { count: 3, workMin: 8, restMin: 4, durationsMin: [45, 75] },
      { count: 3, workMin: 10, restMin: 5, durationsMin: [60] },
      { count: 4, workMin: 8, restMin: 4, durationsMin: [60, 105] },
      { count: 3, workMin: 12, restMin: 5, durationsMin: [60, 90] },
      { count: 4, workMin: 10, restMin: 5, durationsMin: [75, 120] },
      { count: 3, workMin: 15, restMin: 6, durationsMin: [75] },
      { count: 4, workMin: 12, restMin: 6, durationsMin: [90] },
    ],
    formatName: ({ count, workMin }) => `Breakaways ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const set = [
        createWork('Attack', 30, 140, 105),
        createWork('Hold', workMin * MINUTE - 30, 95),
      ];
      return repeatSet(count, set, restMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'threshold-pyramid',
    description:
      'Threshold efforts that lengthen to a peak and shorten as you tire. Gathers time at FTP while every effort stays within reach.',
    stages: [
      { workMins: [5, 6, 5], restMin: 2, durationsMin: [30] },
      { workMins: [6, 8, 6], restMin: 3, durationsMin: [45, 90] },
      { workMins: [7, 10, 7], restMin: 4, durationsMin: [45] },
      { workMins: [4, 6, 8, 6, 4], restMin: 3, durationsMin: [60, 75] },
      { workMins: [10, 12, 10], restMin: 5, durationsMin: [60, 120] },
      { workMins: [5, 8, 10, 8, 5], restMin: 3, durationsMin: [60] },
      { workMins: [12, 16, 12], restMin: 5, durationsMin: [75, 105] },
      { workMins: [8, 10, 12, 10, 8], restMin: 4, durationsMin: [90] },
    ],
    formatName: ({ workMins }) => `Threshold Pyramid ${workMins.join('-')}`,
    buildMainSet: ({ workMins, restMin }) =>
      joinSets(
        workMins.map((workMin) => createWork('Threshold', workMin * MINUTE, 99)),
        restMin * MINUTE,
      ),
  }),
  defineFamily({
    id: 'threshold-ladder',
    description:
      'Starts long and just under FTP, and ends short and just over it. Works the whole threshold range in one session.',
    stages: [
      { workMins: [7, 5, 4], restMin: 2, durationsMin: [30, 45] },
      { workMins: [9, 7, 5], restMin: 4, durationsMin: [45, 90] },
      { workMins: [10, 8, 6], restMin: 4, durationsMin: [45] },
      { workMins: [12, 9, 6, 3], restMin: 4, durationsMin: [60, 105] },
      { workMins: [12, 10, 8], restMin: 5, durationsMin: [60, 75] },
      { workMins: [15, 12, 9], restMin: 5, durationsMin: [60] },
      { workMins: [20, 15, 10], restMin: 6, durationsMin: [75] },
      { workMins: [20, 15, 10, 5], restMin: 6, durationsMin: [90, 120] },
    ],
    formatName: ({ workMins }) => `Threshold Ladder ${workMins.join('-')}`,
    buildMainSet: ({ workMins, restMin }) =>
      joinSets(
        workMins.map((workMin, index) => createWork('Rung', workMin * MINUTE, 96 + 3 * index)),
        restMin * MINUTE,
      ),
  }),
  defineFamily({
    id: 'time-trial',
    description:
      'Rehearses a well-paced time trial: start just under FTP, build to it and empty the tank in the last minute. Ride in your race position.',
    stages: [
      { count: 1, workMin: 16, restMin: 0, durationsMin: [30] },
      { count: 2, workMin: 10, restMin: 5, durationsMin: [45] },
      { count: 1, workMin: 25, restMin: 0, durationsMin: [45, 75] },
      { count: 2, workMin: 15, restMin: 6, durationsMin: [60, 120] },
      { count: 1, workMin: 30, restMin: 0, durationsMin: [45, 90] },
      { count: 3, workMin: 12, restMin: 5, durationsMin: [60, 90] },
      { count: 2, workMin: 20, restMin: 8, durationsMin: [60, 120] },
      { count: 1, workMin: 40, restMin: 0, durationsMin: [60, 90] },
      { count: 3, workMin: 15, restMin: 6, durationsMin: [75, 105] },
      { count: 2, workMin: 25, restMin: 8, durationsMin: [75] },
    ],
    formatName: ({ count, workMin }) => `Time Trial ${count} × ${workMin}`,
    buildMainSet: ({ count, workMin, restMin }) => {
      const set = [
        createWork('Build', (workMin - 1) * MINUTE, [94, 100]),
        createWork('Finish', MINUTE, 112, 100),
      ];
      return repeatSet(count, set, restMin * MINUTE);
    },
  }),
];
