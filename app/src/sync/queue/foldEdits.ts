import { fieldsOf } from '@pbm/shared/model/models';
import type { Write } from '@pbm/shared/model/requests/write';
import type { QueuedSave } from './QueuedSave';

function canFold(create: Write, { op, id, resource, body }: Write): boolean {
  if (create.op !== 'create' || create.id !== id) return false;
  const fields = fieldsOf(resource);
  return (
    op === 'delete' ||
    Object.keys(body).every(
      (name) => !fields[name]?.steps && fields[name]?.setBy !== 'update',
    )
  );
}

/**
 * Refused saves with each create as the edits straight behind it left it, and without a record that is
 * created only to be deleted. Nothing is folded past another write, which may need the earlier state.
 */
export function foldEdits(saves: readonly QueuedSave[]): QueuedSave[] {
  const folded: QueuedSave[] = [];
  for (const save of saves) {
    const last = folded.at(-1);
    const create = last?.writes.at(-1);
    const [edit, ...more] = save.writes;
    if (
      !last ||
      !create ||
      !edit ||
      more.length > 0 ||
      !canFold(create, edit)
    ) {
      folded.push(save);
      continue;
    }
    const writes = last.writes.slice(0, -1);
    if (edit.op === 'update') {
      writes.push({ ...create, body: { ...create.body, ...edit.body } });
    }
    folded.pop();
    if (writes.length > 0) folded.push({ ...last, writes });
  }
  return folded;
}
