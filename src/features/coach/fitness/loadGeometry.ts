import dayjs from 'dayjs';
import { createLinearScale } from '@/components/charts/geometry/scale';
import {
  buildLinePath,
  buildPolygonPath,
  type Shape,
  type Size,
} from '@/components/charts/geometry/shapes';
import type { LoadDay } from '@/domain/load/loadDay';
import { RECOVERY_FORM } from '@/domain/plan/week/fatigue';

type SeriesName = 'ctl' | 'atl' | 'tsb';
export type LoadChartColors = Record<SeriesName | 'grid', string>;

/** The share of the height for fitness and fatigue; form has the rest. */
const LOAD_PANE_FRACTION = 0.62;
const PANE_GAP = 22;
const STROKE_INSET = 2;
const MIN_LABEL_SPACING = 70;
const DASH_LENGTHS = [3, 6];
const MIN_SPARKLINE_SPAN = 10;

/** Drawing the days before the first ride or the weekly-hours estimate would show a false jump. */
function findFirstKnownIndex(days: readonly LoadDay[]): number {
  return Math.max(
    0,
    days.findIndex(({ ctl }) => ctl > 0),
  );
}

export function buildSparklinePath(days: readonly LoadDay[], { width, height }: Size): string {
  const knownValues = days.slice(findFirstKnownIndex(days)).map(({ ctl }) => ctl);
  const values = knownValues.length > 1 ? knownValues : [0, 0];
  const minValue = Math.min(...values);
  const maxValue = Math.max(minValue + MIN_SPARKLINE_SPAN, ...values);
  const toX = createLinearScale([0, values.length - 1], [STROKE_INSET, width - STROKE_INSET]);
  const toY = createLinearScale([minValue, maxValue], [height - STROKE_INSET, STROKE_INSET]);
  return buildLinePath(values.map((value, index) => ({ x: toX(index), y: toY(value) })));
}

function createScales(days: readonly LoadDay[], { width, height }: Size) {
  const maxLoad = Math.ceil(Math.max(1, ...days.flatMap(({ ctl, atl }) => [ctl, atl])) / 20) * 20;
  const forms = days.map(({ tsb }) => tsb);
  const loadBottom = height * LOAD_PANE_FRACTION;
  const toLoadY = createLinearScale([0, maxLoad], [loadBottom, PANE_GAP]);
  const toFormY = createLinearScale(
    [Math.min(RECOVERY_FORM, ...forms), Math.max(10, ...forms)],
    [height - STROKE_INSET, loadBottom + PANE_GAP],
  );
  return {
    maxLoad,
    toX: createLinearScale([0, days.length - 1], [0, width]),
    toY: { ctl: toLoadY, atl: toLoadY, tsb: toFormY },
  };
}

function listDateLabels(days: readonly LoadDay[], toX: (index: number) => number, width: number) {
  const labelCount = Math.max(1, Math.floor(width / MIN_LABEL_SPACING));
  const stepDayCount = Math.ceil(days.length / labelCount / 7) * 7;
  return days.flatMap(({ date }, index) =>
    index % stepDayCount === Math.floor(stepDayCount / 2)
      ? { x: toX(index), text: dayjs(date).format('D MMM') }
      : [],
  );
}

/** `days` is the history followed by the projection, which is dashed from `currentIndex` on. */
export function buildLoadChart(
  days: readonly LoadDay[],
  currentIndex: number,
  size: Size,
  colors: LoadChartColors,
) {
  const { maxLoad, toX, toY } = createScales(days, size);
  const firstIndex = findFirstKnownIndex(days.slice(0, currentIndex + 1));
  const gridLines = [
    ...[maxLoad, maxLoad / 2, 0].map((value) => ({ value, y: toY.ctl(value) })),
    ...[0, RECOVERY_FORM].map((value) => ({ value, y: toY.tsb(value) })),
  ];

  function buildSeriesShapes(name: SeriesName, strokeWidth: number, fillOpacity: number): Shape[] {
    const color = colors[name];
    const points = days.map((day, index) => ({ x: toX(index), y: toY[name](day[name]) }));
    const history = points.slice(firstIndex, currentIndex + 1);
    const baseline = [toX(currentIndex), toX(firstIndex)].map((x) => ({ x, y: toY[name](0) }));
    return [
      {
        key: `${name}-area`,
        path: buildPolygonPath([...history, ...baseline]),
        color,
        opacity: fillOpacity,
      },
      { key: `${name}-history`, path: buildLinePath(history), color, strokeWidth },
      {
        key: `${name}-projection`,
        path: buildLinePath(points.slice(currentIndex)),
        color,
        strokeWidth,
        dashLengths: DASH_LENGTHS,
      },
    ].filter(({ opacity }) => opacity !== 0);
  }

  const gridPath = gridLines
    .map(({ y }) => buildLinePath([0, size.width].map((x) => ({ x, y }))))
    .join('');
  const shapes: Shape[] = [
    { key: 'grid', path: gridPath, color: colors.grid, strokeWidth: 1 },
    ...buildSeriesShapes('atl', 1.5, 0),
    ...buildSeriesShapes('ctl', 3, 0.16),
    ...buildSeriesShapes('tsb', 1.5, 0.2),
  ];
  return { shapes, gridLines, dateLabels: listDateLabels(days, toX, size.width), toX };
}
