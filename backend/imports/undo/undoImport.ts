import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  dependantsOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import { and, eq, sql } from 'drizzle-orm';
import { imports } from '../../db/models/imports';
import type { AccountRecords } from '../../records/AccountRecords';
import { withOwnerLock } from '../../records/withOwner';
import type { Services } from '../../Services';
import { IMPORTED_RESOURCES, isImportable } from '../Imported';
import { planUndo, type UndoState } from './planUndo';

const idsOf = (records: { id: string }[] = []): string[] =>
  records.map(({ id }) => id);

/** What an undo looks at: every customer, and the records of those whom the import touched. */
async function readForUndo(
  stored: AccountRecords,
  { id, replaced }: UndoState['undone'],
): Promise<Pick<UndoState, 'records' | 'linked'>> {
  const customers = await stored.all('customers');
  const linked: UndoState['linked'] = [];
  const touched = new Set<string>();
  for (const parent of IMPORTED_RESOURCES) {
    const added = await stored.all(parent, sql`"importId" = ${id}`);
    // What it changed may belong to another customer by now.
    const changed = await stored.where(parent, 'id', [
      ...idsOf(replaced[parent]),
      ...(replaced.payments ?? []).flatMap(
        ({ documentId }) => (parent === 'documents' && documentId) || [],
      ),
    ]);
    for (const record of [...added, ...changed, ...(replaced[parent] ?? [])])
      touched.add('customerId' in record ? record.customerId : record.id);
    for (const { resource, link } of dependantsOf(parent)) {
      if (isImportable(resource)) continue;
      for (const record of await stored.where<Resource>(
        resource,
        link,
        idsOf(added),
      ))
        linked.push({ resource, record });
    }
  }
  for (const { id, mergedInto } of customers)
    if (mergedInto && touched.has(id)) touched.add(mergedInto);
  const records = {
    customers,
    orders: await stored.where('orders', 'customerId', [...touched]),
    documents: await stored.where('documents', 'customerId', [...touched]),
    payments: await stored.where('payments', 'customerId', [...touched]),
  };
  return { records, linked };
}

/** Removes what an import added and puts back what it changed, unless later work depends on either. */
export const undoImport = (
  services: Services,
  ownerId: string,
  id: string,
): Promise<void> =>
  withOwnerLock(services, ownerId, async ({ tx, records, commit }) => {
    const { fileName, replaced, createdAt, summary } = imports;
    const lines = sql<string[] | null>`${imports.memory} -> 'lines'`;
    const isOwn = eq(imports.ownerId, ownerId);
    const all = await tx
      .select({ id: imports.id, fileName, replaced, createdAt, summary, lines })
      .from(imports)
      .where(isOwn);
    const undone = all.find((each) => each.id === id);
    if (!undone) throw new Refusal('not_found', { detail: 'import' });
    if (undone.summary.undo === 'none') throw new Refusal('import_restored');
    const others = all.filter((each) => each !== undone);
    const changes = planUndo({
      undone,
      others,
      ...(await readForUndo(records, undone)),
    });
    await tx.delete(imports).where(and(isOwn, eq(imports.id, id)));
    if (changes.length > 0) await commit(changes);
  });
