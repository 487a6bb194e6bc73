export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** One drawing command. Every renderer paints a list of these in order. */
export interface Shape {
  /** Unique within the list. */
  key: string;
  /** SVG path data in points, with the origin at the top left. */
  path: string;
  color: string;
  opacity?: number;
  /** The path is stroked with this width, or filled if it is absent. */
  strokeWidth?: number;
  dashLengths?: number[];
}

const roundCoordinate = (value: number) => Math.round(value * 10) / 10;

export function buildLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${roundCoordinate(x)} ${roundCoordinate(y)}`)
    .join('');
}

export function buildPolygonPath(points: readonly Point[]): string {
  return points.length > 0 ? `${buildLinePath(points)}Z` : '';
}

export function buildRectPath(x: number, y: number, width: number, height: number): string {
  return buildPolygonPath([
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ]);
}
