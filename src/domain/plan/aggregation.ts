export function sumBy<T>(values: readonly T[], getNumber: (value: T) => number): number {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

/** Returns the first value of the lowest finite cost. */
export function findMinBy<T>(values: readonly T[], getCost: (value: T) => number): T | undefined {
  let bestValue: T | undefined;
  let minCost = Infinity;
  for (const value of values) {
    const cost = getCost(value);
    if (cost < minCost) [bestValue, minCost] = [value, cost];
  }
  return bestValue;
}

export function sumTargetTss(items: readonly { targetTss: number }[]): number {
  return sumBy(items, ({ targetTss }) => targetTss);
}
