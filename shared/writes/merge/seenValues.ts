import { dequal } from 'dequal';
import type { Fields } from '../../model/Field';
import { byId, hasItems, pathOf, type Item, type Values } from './Spot';

/** By path, what a parsed patch replaces in the record that its user had in sight. A list's own path holds its ids. */
export function seenValues(
  fields: Fields,
  opened: Values,
  patch: Values,
): Values {
  const seen: Values = {};
  for (const [field, value] of Object.entries(patch)) {
    if (!hasItems(fields[field])) {
      seen[field] = opened[field];
      continue;
    }
    const items = opened[field] as Item[];
    const mine = byId(value as Item[]);
    seen[field] = items.map(({ id }) => id);
    for (const item of items) {
      const edited = mine.get(item.id);
      if (!edited) seen[pathOf({ field, itemId: item.id })] = item;
      for (const [part, now] of Object.entries(edited ?? {})) {
        if (dequal(now, item[part])) continue;
        seen[pathOf({ field, itemId: item.id, part })] = item[part];
      }
    }
  }
  return seen;
}

/** The reverse, for one list: its items as the user saw them. Undefined where that is not known. */
export function seenItems(
  seen: Values,
  field: string,
  mine: readonly Item[],
): Item[] | undefined {
  const ids = seen[field];
  if (!Array.isArray(ids)) return undefined;
  const edited = byId(mine);
  return ids.map(String).map((itemId) => {
    const item = edited.get(itemId);
    if (!item) {
      const removed = seen[pathOf({ field, itemId })] as Values | undefined;
      return { ...removed, id: itemId };
    }
    const was = { ...item };
    for (const part of Object.keys(item)) {
      const path = pathOf({ field, itemId, part });
      if (path in seen) was[part] = seen[path];
    }
    return was;
  });
}
