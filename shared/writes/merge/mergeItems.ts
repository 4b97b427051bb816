import { dequal } from 'dequal';
import { byId, type Item, type Spot } from './Spot';

/** Stands for a value that the writer may never have seen. It equals nothing. */
export const UNSEEN = Symbol('unseen');

export interface Versions<T> {
  /** What the writer had in sight. */
  was: T | typeof UNSEEN;
  mine: T;
  theirs: T;
}

/** Gives the version that stands. */
export type Settle = <T>(spot: Spot, versions: Versions<T>) => Promise<T>;

const idsOf = (items: readonly Item[]): string[] => items.map(({ id }) => id);

/** The ids of `first` in their order, with each that only `second` has before the one that follows it there. */
function interleave(first: string[], second: string[]): string[] {
  const placed = new Set(first);
  const before = new Map<string, string[]>();
  let run: string[] = [];
  for (const id of second) {
    if (placed.has(id)) {
      before.set(id, run);
      run = [];
    } else {
      run.push(id);
    }
  }
  return [...first.flatMap((id) => [...(before.get(id) ?? []), id]), ...run];
}

function orderOf({ was, mine, theirs }: Versions<Item[]>): string[] {
  const [own, other] = [idsOf(mine), idsOf(theirs)];
  const seen = was === UNSEEN ? other : idsOf(was);
  const common = (ids: string[], within: string[]): string[] => {
    const known = new Set(within);
    return ids.filter((id) => known.has(id));
  };
  const isReordered = !dequal(common(own, seen), common(seen, own));
  return isReordered ? interleave(own, other) : interleave(other, own);
}

async function mergeItem(
  spot: Spot,
  versions: Versions<Item | null>,
  settle: Settle,
): Promise<Item | null> {
  const { was, mine, theirs } = versions;
  if (!was || !mine || !theirs) return settle(spot, versions);
  const merged = { ...theirs };
  for (const part of Object.keys(mine)) {
    if (part === 'id') continue;
    merged[part] = await settle(
      { ...spot, part },
      {
        was: was === UNSEEN ? UNSEEN : was[part],
        mine: mine[part],
        theirs: theirs[part],
      },
    );
  }
  return merged;
}

/** A list with the changes of both sides, item by item and field by field. */
export async function mergeItems(
  field: string,
  lists: Versions<Item[]>,
  settle: Settle,
): Promise<Item[]> {
  const seen = lists.was === UNSEEN ? undefined : byId(lists.was);
  const [own, other] = [byId(lists.mine), byId(lists.theirs)];
  const merged: Item[] = [];
  for (const itemId of orderOf(lists)) {
    const mine = own.get(itemId) ?? null;
    const theirs = other.get(itemId) ?? null;
    const was = seen ? (seen.get(itemId) ?? null) : theirs && UNSEEN;
    const item = await mergeItem(
      { field, itemId },
      { was, mine, theirs },
      settle,
    );
    if (item) merged.push(item);
  }
  return merged;
}
