import { groupBy } from './groupBy';

/** Sorted by a whole number, and by `compare` where that is equal. Numbers sort much faster than a comparison can. */
export function sortByRank<T>(
  items: readonly T[],
  rankOf: (item: T) => number,
  compare: (a: T, b: T) => number,
): T[] {
  const groups = groupBy(items, rankOf);
  const sorted: T[] = [];
  for (const rank of new Int32Array([...groups.keys()]).sort()) {
    const group = groups.get(rank) ?? [];
    if (group.length > 1) group.sort(compare);
    for (const item of group) sorted.push(item);
  }
  return sorted;
}
