import { createWork, joinSets, MINUTE, repeatSet } from '../steps';
import { defineFamily } from './family';

interface OnOffDefinition {
  onSec: number;
  offSec: number;
  description: string;
  stages: { setCount: number; count: number; pct: number; durationsMin: number[] }[];
}

function defineOnOffFamily({ onSec, offSec, description, stages }: OnOffDefinition) {
  return defineFamily({
    id: `${onSec}-${offSec}s`,
    description,
    stages,
    formatName: ({ setCount, count }) => `${onSec}/${offSec}s ${setCount} × ${count}`,
    buildMainSet: ({ setCount, count, pct }) => {
      const set = repeatSet(count, createWork('Effort', onSec, pct, 100), offSec);
      return repeatSet(setCount, set, 5 * MINUTE);
    },
  });
}

export const INTERVAL_FAMILIES = [
  defineFamily({
    id: 'attacks',
    description:
      'One-minute efforts far above threshold, with enough recovery to repeat them well. Builds the anaerobic capacity for attacks and short, steep hills.',
    stages: [
      { count: 4, pct: 130, restMin: 3, durationsMin: [30, 90] },
      { count: 5, pct: 132, restMin: 2, durationsMin: [30, 105] },
      { count: 6, pct: 135, restMin: 3, durationsMin: [45, 120] },
      { count: 7, pct: 135, restMin: 3, durationsMin: [45] },
      { count: 8, pct: 138, restMin: 3, durationsMin: [45] },
      { count: 9, pct: 138, restMin: 4, durationsMin: [60] },
      { count: 10, pct: 140, restMin: 4, durationsMin: [60] },
      { count: 12, pct: 138, restMin: 4, durationsMin: [75] },
    ],
    formatName: ({ count }) => `Attacks ${count} × 1`,
    buildMainSet: ({ count, pct, restMin }) =>
      repeatSet(count, createWork('Attack', MINUTE, pct, 105), restMin * MINUTE),
  }),
  defineOnOffFamily({
    onSec: 30,
    offSec: 15,
    description:
      'Thirty seconds on, fifteen off. The breaks are so short that you stay near your maximum oxygen uptake for most of each set.',
    stages: [
      { setCount: 2, count: 6, pct: 122, durationsMin: [30, 75] },
      { setCount: 2, count: 8, pct: 122, durationsMin: [30] },
      { setCount: 2, count: 10, pct: 120, durationsMin: [30] },
      { setCount: 3, count: 8, pct: 122, durationsMin: [45, 90] },
      { setCount: 2, count: 13, pct: 120, durationsMin: [45] },
      { setCount: 3, count: 10, pct: 122, durationsMin: [45, 105] },
      { setCount: 4, count: 8, pct: 124, durationsMin: [60] },
      { setCount: 3, count: 13, pct: 120, durationsMin: [60] },
      { setCount: 4, count: 10, pct: 122, durationsMin: [60, 120] },
    ],
  }),
  defineOnOffFamily({
    onSec: 30,
    offSec: 30,
    description:
      'Equal parts hard and easy. An approachable way to gather time well above threshold and to learn to recover quickly.',
    stages: [
      { setCount: 2, count: 5, pct: 125, durationsMin: [30] },
      { setCount: 2, count: 7, pct: 125, durationsMin: [30] },
      { setCount: 2, count: 8, pct: 130, durationsMin: [30] },
      { setCount: 3, count: 6, pct: 130, durationsMin: [45] },
      { setCount: 2, count: 10, pct: 130, durationsMin: [45, 120] },
      { setCount: 3, count: 8, pct: 130, durationsMin: [45, 75] },
      { setCount: 3, count: 10, pct: 130, durationsMin: [60] },
      { setCount: 4, count: 8, pct: 132, durationsMin: [60, 90] },
      { setCount: 4, count: 10, pct: 128, durationsMin: [75, 105] },
    ],
  }),
  defineOnOffFamily({
    onSec: 40,
    offSec: 20,
    description:
      'Forty seconds on, twenty off, as in the closing laps of a race. Fatigue builds through each set, so hold your form on the last efforts.',
    stages: [
      { setCount: 2, count: 4, pct: 122, durationsMin: [30] },
      { setCount: 2, count: 6, pct: 122, durationsMin: [30, 90] },
      { setCount: 2, count: 8, pct: 120, durationsMin: [45] },
      { setCount: 3, count: 5, pct: 124, durationsMin: [45, 75] },
      { setCount: 3, count: 6, pct: 124, durationsMin: [45, 120] },
      { setCount: 4, count: 5, pct: 125, durationsMin: [60] },
      { setCount: 3, count: 8, pct: 121, durationsMin: [45] },
      { setCount: 4, count: 7, pct: 122, durationsMin: [60] },
      { setCount: 3, count: 10, pct: 120, durationsMin: [60, 90] },
    ],
  }),
  defineOnOffFamily({
    onSec: 15,
    offSec: 15,
    description:
      'Microbursts that mimic the constant accelerations of a criterium or cyclocross race. Stay in one gear and let your legs do the switching.',
    stages: [
      { setCount: 2, count: 8, pct: 135, durationsMin: [30] },
      { setCount: 2, count: 12, pct: 135, durationsMin: [30] },
      { setCount: 3, count: 10, pct: 138, durationsMin: [45] },
      { setCount: 2, count: 16, pct: 135, durationsMin: [45, 120] },
      { setCount: 3, count: 12, pct: 140, durationsMin: [45, 75] },
      { setCount: 3, count: 16, pct: 135, durationsMin: [60] },
      { setCount: 4, count: 12, pct: 140, durationsMin: [60] },
      { setCount: 3, count: 20, pct: 134, durationsMin: [60, 90] },
    ],
  }),
  defineOnOffFamily({
    onSec: 20,
    offSec: 40,
    description:
      'A sharp 20-second kick every minute, like accelerating out of corners. Trains you to repeat high power without fading.',
    stages: [
      { setCount: 2, count: 4, pct: 145, durationsMin: [30] },
      { setCount: 2, count: 6, pct: 150, durationsMin: [30] },
      { setCount: 3, count: 5, pct: 150, durationsMin: [45] },
      { setCount: 2, count: 8, pct: 150, durationsMin: [30, 75] },
      { setCount: 3, count: 6, pct: 155, durationsMin: [45] },
      { setCount: 3, count: 8, pct: 150, durationsMin: [45, 75] },
      { setCount: 4, count: 6, pct: 155, durationsMin: [60] },
      { setCount: 4, count: 8, pct: 150, durationsMin: [60, 90] },
    ],
  }),
  defineFamily({
    id: 'sprints',
    description:
      'Short sprints with full recovery, for leg speed and muscle recruitment. Raise your cadence just before each one; turn ERG off to go all out.',
    stages: [
      { count: 6, workSec: 20, pct: 170, restMin: 3, durationsMin: [30, 75] },
      { count: 8, workSec: 15, pct: 190, restMin: 4, durationsMin: [45] },
      { count: 10, workSec: 15, pct: 200, restMin: 4, durationsMin: [60] },
      { count: 8, workSec: 20, pct: 180, restMin: 4, durationsMin: [45, 75] },
      { count: 12, workSec: 15, pct: 200, restMin: 4, durationsMin: [60, 90] },
      { count: 10, workSec: 20, pct: 185, restMin: 4, durationsMin: [60] },
      { count: 6, workSec: 30, pct: 170, restMin: 5, durationsMin: [45, 90] },
      { count: 8, workSec: 30, pct: 170, restMin: 5, durationsMin: [60, 120] },
    ],
    formatName: ({ count, workSec }) => `Sprints ${count} × ${workSec}s`,
    buildMainSet: ({ count, workSec, pct, restMin }) =>
      repeatSet(count, createWork('Sprint', workSec, pct, 115), restMin * MINUTE),
  }),
  defineFamily({
    id: 'lead-outs',
    description:
      'Fight for position for 45 seconds, then sprint for 15. Practises producing a finish when your legs are already loaded.',
    stages: [
      { count: 3, restMin: 4, durationsMin: [30] },
      { count: 4, restMin: 4, durationsMin: [30] },
      { count: 5, restMin: 4, durationsMin: [45] },
      { count: 6, restMin: 4, durationsMin: [45, 90] },
      { count: 7, restMin: 5, durationsMin: [60, 105] },
      { count: 8, restMin: 5, durationsMin: [60] },
      { count: 10, restMin: 5, durationsMin: [75, 120] },
    ],
    formatName: ({ count }) => `Lead-Outs ${count} × 1`,
    buildMainSet: ({ count, restMin }) => {
      const set = [createWork('Lead-out', 45, 122, 100), createWork('Sprint', 15, 180, 115)];
      return repeatSet(count, set, restMin * MINUTE);
    },
  }),
  defineFamily({
    id: 'power-climbs',
    description:
      'Ninety-second hills ridden well above VO2max power. They burn, and they teach you to tolerate it; stand for the last stretch if you like.',
    stages: [
      { count: 3, pct: 125, durationsMin: [30] },
      { count: 4, pct: 125, durationsMin: [30, 120] },
      { count: 5, pct: 126, durationsMin: [45] },
      { count: 6, pct: 128, durationsMin: [45] },
      { count: 7, pct: 128, durationsMin: [60, 90] },
      { count: 8, pct: 128, durationsMin: [60] },
      { count: 10, pct: 125, durationsMin: [75] },
    ],
    formatName: ({ count }) => `Power Climbs ${count} × 90s`,
    buildMainSet: ({ count, pct }) =>
      repeatSet(count, createWork('Climb', 90, pct, 85), 4 * MINUTE),
  }),
  defineFamily({
    id: 'anaerobic-ladders',
    description:
      'Sets of 60, 45, 30 and 15 seconds, each effort harder than the last. Works everything from a long attack to the final sprint.',
    stages: [
      { setCount: 2, durationsMin: [30] },
      { setCount: 3, durationsMin: [45] },
      { setCount: 4, durationsMin: [60, 90] },
      { setCount: 5, durationsMin: [75, 105] },
    ],
    formatName: ({ setCount }) => `Anaerobic Ladders ${setCount} × 4`,
    buildMainSet: ({ setCount }) => {
      const rungs = [60, 45, 30, 15].map((workSec, index) =>
        createWork('Rung', workSec, 125 + 10 * index, 105),
      );
      return repeatSet(setCount, joinSets(rungs, 90), 5 * MINUTE);
    },
  }),
];
