import type { ClashFacts } from '@pbm/shared/merge/clashRecords';
import {
  mergeItems,
  UNSEEN,
  type Versions,
} from '@pbm/shared/merge/mergeItems';
import {
  hasItems,
  type Item,
  type Spot,
  type Values,
} from '@pbm/shared/merge/Spot';
import { valueAsSent } from '@pbm/shared/merge/valueAsSent';
import type { Field } from '@pbm/shared/model/Field';
import { fieldsOf, type ModelName } from '@pbm/shared/model/models';
import { dequal } from 'dequal';
import { z } from 'zod';

/** A status only moves forward, and its values are listed in that order. */
function furthest<T>({ schema }: Field, later: T, earlier: T): T {
  const steps: unknown[] = schema instanceof z.ZodEnum ? schema.options : [];
  return steps.indexOf(earlier) > steps.indexOf(later)
    ? earlier
    : later || earlier;
}

/**
 * A record with the changes of both histories, field by field and item by item. Where both changed
 * one value, the record that was edited later wins, and the other value is kept as a clash.
 */
export async function mergeRecord(
  resource: ModelName,
  { was, mine, theirs }: Versions<Values>,
  digits: number,
): Promise<{ record: Values; clashes: ClashFacts[] }> {
  const isMineLater = String(mine.updatedAt) > String(theirs.updatedAt);
  const record: Values = {};
  const clashes: ClashFacts[] = [];

  for (const [name, field] of Object.entries(fieldsOf(resource))) {
    const settle = <T>(spot: Spot, value: Versions<T>): Promise<T> =>
      Promise.resolve(choose(spot, value));
    const choose = <T>(spot: Spot, value: Versions<T>): T => {
      if (dequal(value.mine, value.was) || dequal(value.mine, value.theirs))
        return value.theirs;
      if (dequal(value.theirs, value.was)) return value.mine;
      // A save whose answer was lost can get a second number. The first is the one that a client may hold.
      const isNumber = name === 'number';
      const mineWins = isNumber
        ? String(value.mine) < String(value.theirs)
        : isMineLater;
      const [kept, lost] = mineWins
        ? [value.mine, value.theirs]
        : [value.theirs, value.mine];
      // Nobody typed these, so nobody has lost anything.
      if (
        !isNumber &&
        (field.steps || field.setBy === 'rules' || field.setBy === 'create')
      )
        return furthest(field, kept, lost);
      // With no telling who removed or added an item, it stays.
      if (value.was === UNSEEN && spot.itemId && !spot.part)
        return kept ?? lost;
      const values = {
        lost: valueAsSent(resource, spot, lost, digits),
        kept: valueAsSent(resource, spot, kept, digits),
      };
      clashes.push({
        kind: 'value',
        resource,
        recordId: String(mine.id),
        ...spot,
        values,
      });
      return kept;
    };
    const versions = {
      was: was === UNSEEN ? UNSEEN : was[name],
      mine: mine[name],
      theirs: theirs[name],
    };
    record[name] = hasItems(field)
      ? await mergeItems(name, versions as Versions<Item[]>, settle)
      : choose({ field: name }, versions);
  }
  return { record, clashes };
}
