import { newClash } from '@pbm/shared/writes/merge/clashRecords';
import type { LostEdit } from '@pbm/shared/model/requests/LostEdit';
import { requireAccountRoom } from '../records/accountRoom';
import type { Draft } from '../records/draft/Draft';

/** Keeps a device's lost edit as the clash `id`, unless the account has ever had that clash. */
export async function keepLostEdit(
  draft: Draft,
  id: string,
  lost: LostEdit,
): Promise<void> {
  const named = { resource: 'clashes', id } as const;
  await draft.prepare([{ ...named, body: {} }]);
  if (draft.editTimesOf(named)) return;
  const { resource, id: recordId } = lost.write;
  const values = { lost, kept: null };
  const clash = newClash(
    { kind: 'edit', resource, recordId, values },
    draft.now,
  );
  await requireAccountRoom(
    {
      db: draft.db,
      id: draft.owner.id,
      unstored: () => draft.records.changes(),
    },
    { records: 1, bytes: Buffer.byteLength(JSON.stringify(clash)) },
  );
  draft.apply([{ ...named, record: { ...clash, id } }]);
}
