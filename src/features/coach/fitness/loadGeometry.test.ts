import { expect, it } from 'vitest';
import { shiftDate } from '@/domain/calendar';
import { buildLoadChart, buildSparklinePath } from './loadGeometry';

const colors = { ctl: '#111111', atl: '#222222', tsb: '#333333', grid: '#444444' };
const size = { width: 300, height: 200 };

function createDays(dayCount, getLoad) {
  return Array.from({ length: dayCount }, (_, index) => {
    const { ctl, atl } = getLoad(index);
    return { date: shiftDate('2026-01-01', index), tss: 0, ctl, atl, tsb: ctl - atl };
  });
}

function parsePoints(path) {
  return [...path.matchAll(/[ML](\S+?) ([^MLZ]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
}

it('starts a dashed projection at the last point of each solid curve', () => {
  const days = createDays(11, (index) => ({ ctl: 40 + index, atl: 70 - index }));
  const { shapes } = buildLoadChart(days, 8, size, colors);
  for (const name of ['ctl', 'atl', 'tsb']) {
    const history = shapes.find(({ key }) => key === `${name}-history`);
    const projection = shapes.find(({ key }) => key === `${name}-projection`);
    expect(history.dashLengths).toBeUndefined();
    expect(projection.dashLengths).toBeDefined();
    expect(parsePoints(projection.path)[0]).toEqual(parsePoints(history.path).at(-1));
    expect(parsePoints(projection.path).map(({ x }) => x)).toEqual([240, 270, 300]);
  }
});

it('starts the curves on the first day with load', () => {
  const days = createDays(11, (index) => (index < 5 ? { ctl: 0, atl: 0 } : { ctl: 50, atl: 50 }));
  const { path } = buildLoadChart(days, 8, size, colors).shapes.find(
    ({ key }) => key === 'ctl-history',
  );
  expect(parsePoints(path).map(({ x }) => x)).toEqual([150, 180, 210, 240]);
});

it.each([
  ['no load', () => ({ ctl: 0, atl: 0 })],
  ['extreme load', (index) => ({ ctl: 160, atl: index * 9 })],
])('keeps every point inside the chart with %s', (_, getLoad) => {
  const days = createDays(42, getLoad);
  const paths = [
    ...buildLoadChart(days, 41, size, colors).shapes.map(({ path }) => path),
    buildSparklinePath(days, size),
  ];
  const points = paths.flatMap(parsePoints);
  expect(points.length).toBeGreaterThan(4 * 42);
  expect(points.filter(({ x, y }) => !(x >= 0 && x <= 300 && y >= 0 && y <= 200))).toEqual([]);
});

it.each([50, 100, 375])(
  'spaces the date labels of %i days at least 70 points apart',
  (dayCount) => {
    const days = createDays(dayCount, () => ({ ctl: 50, atl: 50 }));
    const { dateLabels } = buildLoadChart(days, dayCount - 10, size, colors);
    expect(dateLabels.length).toBeGreaterThanOrEqual(3);
    expect(dateLabels[1].x - dateLabels[0].x).toBeGreaterThanOrEqual(70);
  },
);
