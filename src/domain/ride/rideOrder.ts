/** Compares parsed times, because ISO strings with and without milliseconds do not sort as text. */
export function sortNewestFirst<T>(items: readonly T[], getStartedAt: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, startedAtMs: Date.parse(getStartedAt(item)) }))
    .sort((a, b) => b.startedAtMs - a.startedAtMs)
    .map(({ item }) => item);
}
