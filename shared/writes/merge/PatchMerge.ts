import { dequal } from 'dequal';
import { z } from 'zod';
import { later, type Instant } from '../../helpers/dates/day';
import type { Field } from '../../model/Field';
import { completeRecord } from '../../model/fillFields';
import { fieldsOf } from '../../model/models';
import { parseInput } from '../../helpers/input/parseInput';
import type { Write } from '../../model/requests/write';
import type { WritePlan } from '../WritePlan';
import { clashIdOf, keepClash, type ClashFacts } from './clashRecords';
import { mergeItems, UNSEEN, type Versions } from './mergeItems';
import { seenItems } from './seenValues';
import {
  hasItems,
  pathOf,
  withoutId,
  type Item,
  type Spot,
  type Values,
} from './Spot';
import { valueAsSent } from './valueAsSent';

/** Works out how much of one update stands against what others have done to its record, and keeps what lost. */
export class PatchMerge {
  constructor(
    private readonly plan: WritePlan,
    private readonly write: Write,
    private readonly current: Values,
  ) {}

  /** The fields to set, or null when there is none. */
  async standing(patch: Values): Promise<Values | null> {
    const { editedPaths } = this.plan.outcome;
    const { seen, resource } = this.write;
    const stands: Values = {};
    for (const [name, field] of Object.entries(fieldsOf(resource))) {
      if (!(name in patch)) continue;
      const edited = editedPaths.length;
      let value = patch[name];
      if (field.steps) editedPaths.push(name);
      else if (!seen) await this.settleByTime(name, field, value);
      else value = await this.merge(name, field, value, seen.values ?? {});
      // A value that is saved again unchanged still reaches the rules, which may take it as confirmed.
      const isConfirmed = seen && dequal(patch[name], this.current[name]);
      if (editedPaths.length > edited || isConfirmed) stands[name] = value;
    }
    return Object.keys(stands).length > 0 ? stands : null;
  }

  /** For a script's write, which does not say what it saw. A list is one value. */
  private async settleByTime(
    name: string,
    field: Field,
    mine: unknown,
  ): Promise<void> {
    const { updatedAt, body } = this.write;
    const editedAt = this.editedAt(name);
    if (updatedAt > editedAt)
      return void this.plan.outcome.editedPaths.push(name);
    // A repeat has lost nothing. Nor has a record that is sent back whole, with the old values that it was read with.
    if (updatedAt === editedAt || 'createdAt' in body) return;
    const [lost, kept] = [mine, this.current[name]].map((value) =>
      hasItems(field) ? (value as Item[]).map(withoutId) : value,
    );
    if (dequal(lost, kept)) return;
    await keepClash(this.plan, this.clash({ field: name }, lost, kept));
  }

  private async merge(
    name: string,
    field: Field,
    mine: unknown,
    seen: Values,
  ): Promise<unknown> {
    const theirs = this.current[name];
    if (!hasItems(field)) {
      // An earlier release saw an object without the parts that were added since.
      const whole: Values = field.list
        ? seen
        : completeRecord(this.write.resource, { [name]: seen[name] });
      const was = name in seen ? whole[name] : UNSEEN;
      return this.settle({ field: name }, { was, mine, theirs });
    }
    const own = mine as Item[];
    const was = seenItems(seen, name, own) ?? UNSEEN;
    const merged = await mergeItems(
      name,
      { was, mine: own, theirs: theirs as Item[] },
      (spot, versions) => this.settle(spot, versions),
    );
    // A new order of the items is an edit too, though of no one item.
    if (!dequal(merged, theirs)) this.plan.outcome.editedPaths.push(`${name}/`);
    // Two sound lists can make an unsound one, such as an event that ends before it starts.
    if (!dequal(merged, own)) {
      parseInput(z.object({ [name]: field.schema }), {
        [name]: this.asSent({ field: name }, merged),
      });
    }
    return merged;
  }

  private async settle<T>(spot: Spot, versions: Versions<T>): Promise<T> {
    const { was, mine, theirs } = versions;
    if (dequal(mine, was)) return theirs;
    const path = pathOf(spot);
    if (dequal(theirs, was) || dequal(theirs, mine)) {
      this.plan.outcome.editedPaths.push(path);
      return mine;
    }
    const removesUnseen = was === UNSEEN && spot.itemId && !spot.part;
    const wins = !removesUnseen && this.write.updatedAt > this.editedAt(path);
    const [kept, lost] = wins ? [mine, theirs] : [theirs, mine];
    if (wins) this.plan.outcome.editedPaths.push(path);
    if (was !== UNSEEN) await this.dropClashOver(spot, was);
    await keepClash(this.plan, this.clash(spot, lost, kept));
    return kept;
  }

  /** A value that lost is of no more interest once its own writer has replaced it. */
  private async dropClashOver(spot: Spot, replaced: unknown): Promise<void> {
    const { plan } = this;
    const id = clashIdOf(this.clash(spot, replaced, null));
    const clash = await plan.source.get('clashes', id);
    if (clash) await plan.remove('clashes', clash);
  }

  /** The last edit of a path, of anything within it, or of what holds it. A create sets them all. */
  private editedAt(path: string): Instant {
    const { editTimes } = this.plan.context;
    if (!editTimes) return '';
    const created = this.write.resource === 'me' ? '' : this.current.createdAt;
    return Object.entries(editTimes)
      .filter(
        ([other]) =>
          `${other}/`.startsWith(`${path}/`) || path.startsWith(`${other}/`),
      )
      .map(([, time]) => time)
      .reduce(later, String(created));
  }

  private clash(spot: Spot, lost: unknown, kept: unknown): ClashFacts {
    const { resource, id: recordId } = this.write;
    const values = {
      lost: this.asSent(spot, lost),
      kept: this.asSent(spot, kept),
    };
    return { kind: 'value', resource, recordId, ...spot, values };
  }

  private asSent(spot: Spot, value: unknown): unknown {
    return valueAsSent(this.write.resource, spot, value, this.plan.digits);
  }
}
