import { newClash } from '@pbm/shared/writes/merge/clashRecords';
import type { LostEdit } from '@pbm/shared/model/requests/LostEdit';
import { requireAccountRoom } from '../records/accountRoom';
import type { Changeset } from '../records/changeset/Changeset';

/** Keeps a device's lost edit as the clash `id`, unless the account has ever had that clash. */
export async function keepLostEdit(
  changeset: Changeset,
  id: string,
  lost: LostEdit,
): Promise<void> {
  const named = { resource: 'clashes', id } as const;
  await changeset.prepare([{ ...named, body: {} }]);
  if (changeset.editTimesOf(named)) return;
  const { resource, id: recordId } = lost.write;
  const values = { lost, kept: null };
  const clash = newClash(
    { kind: 'edit', resource, recordId, values },
    changeset.now,
  );
  await requireAccountRoom(
    {
      db: changeset.db,
      id: changeset.owner.id,
      unstored: () => changeset.records.changes(),
    },
    { records: 1, bytes: Buffer.byteLength(JSON.stringify(clash)) },
  );
  changeset.apply([{ ...named, record: { ...clash, id } }]);
}
