import { fieldsOf } from '@pbm/shared/model/models';
import type { AnyRecord } from '@pbm/shared/model/records/resources';
import type { Write } from '@pbm/shared/model/requests/write';
import { dequal } from 'dequal';
import type { Records } from '../cache/Records';
import type { NotSaved } from '../StudioSync';
import { targetOf } from './editTime';
import { beforeWrite, enteredIn } from './enteredIn';
import { recordAgain, relinked, withParentsAgain } from './madeAgain';
import type { QueuedSave } from './QueuedSave';
import type { AnyEdit } from './queueEdits';
import { transferRecordedBy } from './refusedMoney';

type Source = Pick<Records, 'user' | 'get' | 'wasRemoved'>;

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
    targetOf(source, atFault) ??
    record ??
    notSaved.recorded?.find(({ id }) => id === atFault.id);
  if (!known) return undefined;
  const fields = fieldsOf(atFault.resource);
  const entered = Object.entries(enteredIn(atFault)).filter(
    ([name]) => !fields[name]?.steps,
  );
  if (entered.length === 0) return undefined;
  return { ...known, ...Object.fromEntries(entered) } as AnyRecord;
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
 * is folded into it. A transfer that is recorded afresh replaces all its rows, and the booking that came with it.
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
  const replaced = edits.some(isCorrection)
    ? undefined
    : transferRecordedBy(save);
  const isReplaced = ({ id, body }: Write): boolean =>
    replaced?.some((row) => row.id === id || body.status === 'booked') ?? false;
  return save.writes.flatMap((write): AnyEdit[] => {
    if (write === atFault) return own;
    if (isReplaced(write) || repeats(write, atFault)) return [];
    return [isMadeAgain ? relinked(write, atFault.id, again.id) : write];
  });
}
