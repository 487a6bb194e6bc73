import type { ZoneIndex } from '@/domain/workout/zones';
import { buildBlocksPath, buildZoneShapes } from './blockShapes';
import type { ChartProfile } from './chartProfile';
import { clampToRange, createLinearScale, type Range } from './scale';
import { buildLinePath, buildRectPath, type Shape } from './shapes';
import { buildTracePath } from './trace';
import type { Viewport } from './viewport';

export interface ChartColors {
  zones: Readonly<Record<ZoneIndex, string>>;
  background: string;
  /** Ridden power, the cursor and the highlight. */
  foreground: string;
  /** Reference lines, and segments that were skipped or have no target. */
  muted: string;
  heartRate: string;
}

const ZONE_OPACITIES = { finished: 0.32, upcoming: 0.65, solid: 1 } as const;
/** Heart rate has a fixed axis of its own, on which its line usually runs below that of power. */
const HEART_RATE_RANGE: Range = [50, 260];
const HEART_RATE_ONLY_RANGE: Range = [50, 210];
const REFERENCE_HR = 150;

function createHeartRateScale({ subject }: ChartProfile, { height }: Viewport) {
  const heartRateRange = subject === 'heartRate' ? HEART_RATE_ONLY_RANGE : HEART_RATE_RANGE;
  const scale = createLinearScale(heartRateRange, [height, 0]);
  return (hr: number) => scale(clampToRange(hr, heartRateRange));
}

function buildHighlightPath(highlightRange: Range | null, { timeRange, toX, height }: Viewport) {
  if (!highlightRange) return '';
  const left = toX(clampToRange(highlightRange[0], timeRange));
  return buildRectPath(left, 0, toX(clampToRange(highlightRange[1], timeRange)) - left, height);
}

/** Returns the highlight and the segments of `profile`. */
export function buildSegmentShapes(
  { blocks, highlightRange }: ChartProfile,
  viewport: Viewport,
  { zones, foreground, muted }: ChartColors,
): Shape[] {
  const highlightPath = buildHighlightPath(highlightRange, viewport);
  const freeRidePath = buildBlocksPath(blocks.freeRide ?? [], viewport);
  const skippedPath = buildBlocksPath(blocks.skipped ?? [], viewport);
  return [
    { key: 'highlight', path: highlightPath, color: foreground, opacity: 0.1 },
    { key: 'free-ride', path: freeRidePath, color: muted, opacity: 0.2 },
    { key: 'skipped', path: skippedPath, color: muted, strokeWidth: 1, dashLengths: [2, 3] },
    ...(['finished', 'upcoming', 'solid'] as const).flatMap((style) =>
      buildZoneShapes(blocks[style] ?? [], viewport, {
        keyPrefix: style,
        zoneColors: zones,
        opacity: ZONE_OPACITIES[style],
      }),
    ),
  ];
}

export interface RiddenLine {
  metric: 'hr' | 'powerW';
  toY: (value: number) => number;
  color: string;
  strokeWidth: number;
}

export function listRiddenLines(
  profile: ChartProfile,
  viewport: Viewport,
  colors: ChartColors,
): [heartRate: RiddenLine, power: RiddenLine] {
  // A downsampled line fills the band between its extremes, so it needs less weight.
  const isDownsampled = viewport.toX(4) - viewport.toX(0) < 1;
  const strokeWidth = isDownsampled && profile.subject === 'targets' ? 1.1 : 1.75;
  const toPowerY = (powerW: number) => viewport.toY((powerW * 100) / profile.ftpW);
  const toHeartRateY = createHeartRateScale(profile, viewport);
  return [
    { metric: 'hr', toY: toHeartRateY, color: colors.heartRate, strokeWidth },
    { metric: 'powerW', toY: toPowerY, color: colors.foreground, strokeWidth },
  ];
}

/** Locates the line that gives the plot its scale: FTP, or a heart rate in a ride without power. */
export function findReference(profile: ChartProfile, viewport: Viewport) {
  return profile.subject !== 'heartRate'
    ? { y: viewport.toY(100), text: `FTP\n${profile.ftpW}` }
    : { y: createHeartRateScale(profile, viewport)(REFERENCE_HR), text: `${REFERENCE_HR}\nbpm` };
}

function buildLineShape(
  { timeline }: ChartProfile,
  viewport: Viewport,
  { metric, toY, ...style }: RiddenLine,
): Shape {
  const getValue = (timeSec: number) => timeline[timeSec]?.[metric] ?? null;
  return { key: metric, path: buildTracePath({ getValue, toY }, viewport), ...style };
}

/** Returns the segments, the reference line and the ridden lines of `profile`. */
export function buildDetailedShapes(
  profile: ChartProfile,
  viewport: Viewport,
  colors: ChartColors,
): Shape[] {
  const { y } = findReference(profile, viewport);
  const path = buildLinePath([0, viewport.width].map((x) => ({ x, y })));
  const [heartRateLine, powerLine] = listRiddenLines(profile, viewport, colors);
  const powerShape = buildLineShape(profile, viewport, powerLine);
  const heartRateShape = buildLineShape(profile, viewport, heartRateLine);
  const shapes = [
    ...buildSegmentShapes(profile, viewport, colors),
    { key: 'reference', path, color: colors.muted, strokeWidth: 1, dashLengths: [2, 4] },
  ];
  if (profile.subject !== 'averagePower') return [...shapes, heartRateShape, powerShape];
  // Pink does not show on solid red and orange blocks.
  const outline = {
    ...heartRateShape,
    key: 'hr-outline',
    color: colors.background,
    strokeWidth: 4,
  };
  // Power without a target varies so much that its line would hide the blocks.
  return [{ ...powerShape, opacity: 0.25 }, ...shapes, outline, heartRateShape];
}
