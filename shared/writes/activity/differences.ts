import { groupBy } from '../../helpers/groupBy';
import type { Difference } from './ChangeLine';

type Value = string | null | undefined;

/** One difference, or none where the two values read alike. */
export const differenceOf = (
  label: string,
  form: Difference['form'],
  [from, to]: readonly Value[],
  more: Partial<Pick<Difference, 'item' | 'fromZone' | 'toZone'>> = {},
): Difference[] =>
  (from || null) === (to || null)
    ? []
    : [
        {
          label,
          form,
          from: from || null,
          to: to || null,
          item: more.item || null,
          fromZone: more.fromZone ?? null,
          toZone: more.toZone ?? null,
        },
      ];

export type Pair<Item> = [before: Item | undefined, after: Item | undefined];

/** Each item beside what it became. A script may send a list without its ids, so the rest are paired by `nameOf`. */
export function pairItems<Item extends { id: string }>(
  before: readonly Item[],
  after: readonly Item[],
  nameOf: (item: Item) => string,
): Pair<Item>[] {
  const byId = new Map(before.map((item) => [item.id, item]));
  const kept = new Set(after.map(({ id }) => id));
  const spare = groupBy(
    before.filter(({ id }) => !kept.has(id)),
    nameOf,
  );
  const pairs = after.map((item): Pair<Item> => [
    byId.get(item.id) ?? spare.get(nameOf(item))?.shift(),
    item,
  ]);
  const removed = [...spare.values()].flat();
  return [...pairs, ...removed.map((item): Pair<Item> => [item, undefined])];
}
