import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { seenItems } from '@pbm/shared/writes/merge/seenValues';
import {
  hasItems,
  type Item,
  type Values,
} from '@pbm/shared/writes/merge/Spot';
import { parsedBody } from '@pbm/shared/writes/merge/withWhatWasSeen';
import { DEFAULTS } from '@pbm/shared/model/fillFields';
import { fieldsOf } from '@pbm/shared/model/models';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { AnyRecord, Resource } from '@pbm/shared/model/records/resources';
import { recordToWire } from '@pbm/shared/model/records/wire';
import type { Write } from '@pbm/shared/model/requests/write';
import { dequal } from 'dequal';
import type { Records } from '../cache/Records';
import type { NotSaved } from '../StudioSync';
import { targetOf } from './editTime';
import { idAgain, relinked, withParentsAgain } from './madeAgain';
import type { QueuedSave } from './QueuedSave';
import type { AnyEdit } from './queueEdits';

type Source = Pick<Records, 'user' | 'get' | 'wasRemoved'>;

/** Nothing, for a write of an earlier release that today's rules cannot read. */
function enteredIn(write: Write): Values {
  try {
    return parsedBody(write);
  } catch (error) {
    if (error instanceof Refusal) return {};
    throw error;
  }
}

/** A payment that no longer fitted by the time it was listed was never laid out as a record. */
function unshownPayment(write: Write, { about }: NotSaved): Values | undefined {
  if (write.op !== 'create' || write.resource !== 'payments') return undefined;
  const customer = about.find(({ resource }) => resource === 'customers');
  return { ...DEFAULTS.payments, id: write.id, customerId: customer?.id };
}

/** The record of the write at fault as that write would leave it, for its form to open on. */
export function refusedRecord(
  source: Pick<Records, 'user' | 'get'>,
  notSaved: NotSaved,
): AnyRecord | undefined {
  const { atFault, record, reason } = notSaved;
  if (!atFault || atFault.op === 'delete') return undefined;
  // The rest of the save was worked out from records that no longer stand.
  if (reason.code === 'changed_elsewhere') return undefined;
  // One part of a transfer must not come back alone.
  if (
    notSaved.transfer &&
    atFault.op === 'update' &&
    !targetOf(source, atFault)
  )
    return undefined;
  const known =
    targetOf(source, atFault) ?? record ?? unshownPayment(atFault, notSaved);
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

/**
 * An edit of a record that another device has deleted can only stand as a new record. A device that makes it
 * second has its create passed over, so an update repeats what was entered. A change of status follows.
 */
export function recordAgain(
  source: Source,
  write: Write,
  record: Values,
  body = write.body,
): AnyEdit[] {
  const resource = write.resource as Resource;
  const fields = fieldsOf(resource);
  const pick = (values: Values, steps: boolean): Values =>
    Object.fromEntries(
      Object.entries(values).filter(
        ([name]) => Boolean(fields[name]?.steps) === steps,
      ),
    );
  const digits = currencyDigits(source.user.currency);
  const whole = { ...recordToWire(resource, record, digits), ...body };
  const id = idAgain(source, resource, write.id);
  const opened = beforeWrite(record, write);
  const edits: AnyEdit[] = [
    { op: 'create', resource, id, body: pick(whole, false) },
    { op: 'update', resource, id, body: pick(body, false), opened },
    { op: 'update', resource, id, body: pick(body, true) },
  ];
  return edits.filter((edit) => Object.keys({ ...edit.body }).length > 0);
}

/** Whether `write` only repeats what `create` holds. */
const repeats = (write: Write, create: Write): boolean =>
  create.op === 'create' &&
  write.op === 'update' &&
  write.id === create.id &&
  dequal({ ...create.body, ...write.body }, create.body);

function withCorrection(
  source: Source,
  save: QueuedSave,
  write: Write,
  correction: AnyEdit,
): AnyEdit[] {
  const { op, resource, id } = write;
  const body = { ...write.body, ...correction.body };
  if (op === 'create') return [{ op, resource, id, body }];
  const live = targetOf(source, write);
  if (!live)
    return recordAgain(source, write, { ...save.refused?.record }, body);
  const opened = beforeWrite({ ...live, ...correction.opened }, write);
  return [{ op, resource, id, body, opened }];
}

/**
 * A refused save with a form's edits in the place of the write at fault. An update of that write's record
 * is folded into it. A form that makes its records afresh, as for a transfer, replaces all their creates.
 */
export function correctedEdits(
  source: Source,
  save: QueuedSave,
  edits: readonly AnyEdit[],
): AnyEdit[] {
  const atFault = save.writes[save.refused?.reason.index ?? 0];
  if (!atFault) return [...save.writes, ...edits];
  const isCorrection = ({ op, id }: AnyEdit): boolean =>
    op === 'update' && id === atFault.id;
  const own = edits.flatMap((edit) =>
    isCorrection(edit)
      ? withParentsAgain(
          source,
          save,
          withCorrection(source, save, atFault, edit),
        )
      : // The form saw other records without this save's writes to them.
        { opened: targetOf(source, edit), ...edit },
  );
  const again =
    atFault.op === 'update' &&
    own.find(
      ({ op, resource }) => op === 'create' && resource === atFault.resource,
    );
  const isMadeAgain = again && !targetOf(source, atFault);
  const isAfresh = atFault.op === 'create' && !edits.some(isCorrection);
  return save.writes.flatMap((write): AnyEdit[] => {
    if (write === atFault) return own;
    const isSibling =
      write.op === 'create' && write.resource === atFault.resource;
    if ((isAfresh && isSibling) || repeats(write, atFault)) return [];
    return [isMadeAgain ? relinked(write, atFault.id, again.id) : write];
  });
}
