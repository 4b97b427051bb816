import { Refusal } from '@pbm/shared/errors/Refusal';
import { seenItems } from '@pbm/shared/merge/seenValues';
import { hasItems, type Item, type Values } from '@pbm/shared/merge/Spot';
import { parsedBody } from '@pbm/shared/merge/withWhatWasSeen';
import { fieldsOf } from '@pbm/shared/model/models';
import { currencyDigits } from '@pbm/shared/money/currency';
import type { AnyRecord } from '@pbm/shared/records/resources';
import { recordToWire } from '@pbm/shared/records/wire';
import type { Write } from '@pbm/shared/writes/write';
import type { Records } from '../cache/Records';
import type { NotSaved } from '../StudioSync';
import { targetOf } from './editTime';
import type { QueuedSave } from './QueuedSave';
import type { AnyEdit } from './queueEdits';

type Source = Pick<Records, 'user' | 'get'>;

/** Nothing, for a write of an earlier release that today's rules cannot read. */
function enteredIn(write: Write): Values {
  try {
    return parsedBody(write);
  } catch (error) {
    if (error instanceof Refusal) return {};
    throw error;
  }
}

/** The record of the write at fault as that write would leave it, for its form to open on. */
export function refusedRecord(
  source: Source,
  { atFault, record }: Pick<NotSaved, 'atFault' | 'record'>,
): AnyRecord | undefined {
  if (!atFault || atFault.op === 'delete') return undefined;
  const known = targetOf(source, atFault) ?? record;
  if (!known) return undefined;
  const fields = fieldsOf(atFault.resource);
  const entered = Object.entries(enteredIn(atFault)).filter(
    ([name]) => !fields[name]?.steps,
  );
  if (entered.length === 0) return undefined;
  return { ...known, ...Object.fromEntries(entered) } as AnyRecord;
}

/** `record` with the values that `write` replaced put back: what its user first had in sight. */
function beforeWrite(record: Values, write: Write): Values {
  const seen = write.seen?.values ?? {};
  const fields = fieldsOf(write.resource);
  const before = { ...record };
  for (const [name, value] of Object.entries(enteredIn(write))) {
    if (!(name in seen)) continue;
    before[name] = hasItems(fields[name])
      ? seenItems(seen, name, value as Item[])
      : seen[name];
  }
  return before;
}

/** An edit of a record that another device has deleted can only stand as a new record. */
function asNewRecord(
  { user }: Source,
  { resource }: Write,
  record: Values,
): Values {
  const fields = fieldsOf(resource);
  const wire = recordToWire(resource, record, currencyDigits(user.currency));
  return Object.fromEntries(
    Object.entries(wire).filter(([name]) => !fields[name]?.steps),
  );
}

function withCorrection(
  source: Source,
  save: QueuedSave,
  write: Write,
  correction: AnyEdit,
  newId: () => string,
): AnyEdit {
  const { op, resource, id } = write;
  const body = { ...write.body, ...correction.body };
  if (op === 'create') return { op, resource, id, body };
  const live = targetOf(source, write);
  if (live) {
    const opened = beforeWrite({ ...live, ...correction.opened }, write);
    return { op, resource, id, body, opened };
  }
  const whole = asNewRecord(source, write, { ...save.refused?.record });
  return { op: 'create', resource, id: newId(), body: { ...whole, ...body } };
}

/**
 * A refused save as a form has corrected it. An update of a record that the save wrote is folded into
 * that write. Any other edits take the place of the save's writes to the same resources.
 */
export function correctedEdits(
  source: Source,
  save: QueuedSave,
  edits: readonly AnyEdit[],
  newId: () => string,
): AnyEdit[] {
  const isFor = (write: Write, edit: AnyEdit): boolean =>
    edit.op === 'update' && write.op !== 'delete' && edit.id === write.id;
  const others = edits.filter(
    (edit) => !save.writes.some((write) => isFor(write, edit)),
  );
  const kept = save.writes.flatMap((write): AnyEdit[] => {
    const correction = edits.find((edit) => isFor(write, edit));
    if (correction) {
      return [withCorrection(source, save, write, correction, newId)];
    }
    const isReplaced = others.some(
      ({ op, resource }) => op === write.op && resource === write.resource,
    );
    return isReplaced ? [] : [write];
  });
  return [...kept, ...others];
}
