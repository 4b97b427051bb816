import type { ClashFacts } from '@pbm/shared/writes/merge/clashRecords';
import {
  mergeItems,
  UNSEEN,
  type Versions,
} from '@pbm/shared/writes/merge/mergeItems';
import {
  hasItems,
  type Item,
  type Spot,
  type Values,
} from '@pbm/shared/writes/merge/Spot';
import { valueAsSent } from '@pbm/shared/writes/merge/valueAsSent';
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

/** Chooses among the versions of one value of a record, and collects what lost. */
class Chooser {
  readonly clashes: ClashFacts[] = [];
  private readonly about: { resource: ModelName; recordId: string };
  private readonly isMineLater: boolean;
  private readonly digits: number;

  constructor(
    resource: ModelName,
    mine: Values,
    theirs: Values,
    digits: number,
  ) {
    this.about = { resource, recordId: String(mine.id) };
    this.isMineLater = String(mine.updatedAt) > String(theirs.updatedAt);
    this.digits = digits;
  }

  choose<T>(field: Field, spot: Spot, { was, mine, theirs }: Versions<T>): T {
    if (dequal(mine, was) || dequal(mine, theirs)) return theirs;
    if (dequal(theirs, was)) return mine;
    // A save whose answer was lost can get a second number. The first is the one that a client may hold.
    if (spot.field === 'number') {
      return String(mine) < String(theirs)
        ? this.clash(spot, mine, theirs)
        : this.clash(spot, theirs, mine);
    }
    const [later, earlier] = this.isMineLater ? [mine, theirs] : [theirs, mine];
    // Nobody typed these, so nobody has lost anything.
    if (field.steps || field.setBy === 'rules' || field.setBy === 'create')
      return furthest(field, later, earlier);
    // With no telling who removed or added an item, it stays.
    if (was === UNSEEN && spot.itemId && !spot.part) return later ?? earlier;
    if (spot.field === 'deletedAt' && earlier) {
      if (!later) this.clashes.push({ kind: 'deletion', ...this.about });
      return later;
    }
    return this.clash(spot, later, earlier);
  }

  private clash<T>(spot: Spot, kept: T, lost: T): T {
    const asSent = (value: T): unknown =>
      valueAsSent(this.about.resource, spot, value, this.digits);
    const values = { lost: asSent(lost), kept: asSent(kept) };
    this.clashes.push({ kind: 'value', ...this.about, ...spot, values });
    return kept;
  }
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
  const chooser = new Chooser(resource, mine, theirs, digits);
  const record: Values = {};
  for (const [name, field] of Object.entries(fieldsOf(resource))) {
    const versions = {
      was: was === UNSEEN ? UNSEEN : was[name],
      mine: mine[name],
      theirs: theirs[name],
    };
    record[name] = hasItems(field)
      ? await mergeItems(name, versions as Versions<Item[]>, (spot, each) =>
          Promise.resolve(chooser.choose(field, spot, each)),
        )
      : chooser.choose(field, { field: name }, versions);
  }
  return { record, clashes: chooser.clashes };
}
