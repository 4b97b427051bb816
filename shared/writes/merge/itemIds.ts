import { dequal } from 'dequal';
import { withoutId, type Item, type Values } from './Spot';

/**
 * The id of each item of a list that is about to be saved. One that has none takes that of an item in
 * `opened` that would otherwise be removed: an equal one, or else the next. The rest are new.
 */
export function itemIds(
  items: readonly Values[],
  opened: readonly Item[],
  newId: (position: number) => string,
): string[] {
  const named = new Set(items.map(({ id }) => id));
  const free = opened.filter(({ id }) => !named.has(id));
  const takeEqual = (item: Values): string | undefined => {
    const at = free.findIndex((old) => dequal(withoutId(old), withoutId(item)));
    return at < 0 ? undefined : free.splice(at, 1)[0]?.id;
  };
  return items
    .map((item) => (item.id ? (item as Item).id : takeEqual(item)))
    .map((id, position) => id ?? free.shift()?.id ?? newId(position));
}
