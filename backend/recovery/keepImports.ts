import { eq } from 'drizzle-orm';
import { imports } from '../db/models/imports';
import { IMPORTED_RESOURCES } from '../imports/Imported';
import { recoveredImport } from '../imports/recoveredImport';
import type { Changeset } from '../records/changeset/Changeset';
import type { EndState } from './EndState';

/** Lists again each import that the backup lacks, and whose records have come back. */
export async function keepImports(
  changeset: Changeset,
  state: EndState,
): Promise<void> {
  const ids = new Set(
    IMPORTED_RESOURCES.flatMap((resource) =>
      state.added(resource).flatMap(({ importId }) => importId ?? []),
    ),
  );
  if (ids.size === 0) return;
  const ownerId = changeset.owner.id;
  const listed = await changeset.db
    .select({ id: imports.id })
    .from(imports)
    .where(eq(imports.ownerId, ownerId));
  for (const { id } of listed) ids.delete(id);

  const records = {
    customers: state.all('customers'),
    orders: state.all('orders'),
    documents: state.all('documents'),
    payments: state.all('payments'),
  };
  for (const id of ids) {
    await changeset.pace();
    const row = recoveredImport(id, records, changeset.records.user);
    if (!row) continue;
    changeset.alsoStore(async ({ tx }) => {
      await tx.insert(imports).values({ ...row, ownerId });
    });
  }
}
