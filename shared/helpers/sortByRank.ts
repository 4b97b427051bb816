/**
 * Sorted by a whole number from 0 to a billion, and by `compare` where that is equal.
 * Numbers sort much faster than a comparison can, so each item's rank and place are packed into one.
 */
export function sortByRank<T>(
  items: readonly T[],
  rankOf: (item: T) => number,
  compare: (a: T, b: T) => number,
): T[] {
  const count = items.length;
  const keys = new Float64Array(count);
  items.forEach((item, place) => (keys[place] = rankOf(item) * count + place));
  keys.sort();

  const sorted: T[] = [];
  for (let start = 0; start < count; start = sorted.length) {
    const lowest = Math.floor((keys[start] ?? 0) / count) * count;
    for (let at = start; at < count; at++) {
      const place = (keys[at] ?? 0) - lowest;
      if (place >= count) break;
      sorted.push(items[place] as T);
    }
    if (sorted.length - start > 1) sortFrom(sorted, start, compare);
  }
  return sorted;
}

/** Ties are mostly this few, and `sort` takes longer to start than they take to place. */
const FEW_TIES = 8;

function sortFrom<T>(
  items: T[],
  start: number,
  compare: (a: T, b: T) => number,
): void {
  if (items.length - start > FEW_TIES) {
    for (const item of items.splice(start).sort(compare)) items.push(item);
    return;
  }
  for (let next = start + 1; next < items.length; next++) {
    const item = items[next] as T;
    let at = next;
    for (; at > start && compare(items[at - 1] as T, item) > 0; at--) {
      items[at] = items[at - 1] as T;
    }
    items[at] = item;
  }
}
