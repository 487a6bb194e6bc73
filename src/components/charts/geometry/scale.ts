export type Range = readonly [start: number, end: number];

/** Maps `domain` onto `range` and extrapolates outside it. An empty domain maps to `range[0]`. */
export function createLinearScale([domainStart, domainEnd]: Range, [rangeStart, rangeEnd]: Range) {
  const slope = domainEnd === domainStart ? 0 : (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value: number) => rangeStart + (value - domainStart) * slope;
}

export function clampToRange(value: number, [min, max]: Range): number {
  return Math.max(min, Math.min(max, value));
}
