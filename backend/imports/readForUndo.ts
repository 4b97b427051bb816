import { compareText } from '@pbm/shared/helpers/dates/day';
import {
  dependantsOf,
  type AnyRecord,
  type Resource,
} from '@pbm/shared/model/records/resources';
import { sql } from 'drizzle-orm';
import type { AccountRecords } from '../records/AccountRecords';
import {
  IMPORTED_RESOURCES,
  isImportable,
  type ImportedLists,
} from './Imported';
import type { UndoState } from './plan/planUndo';

const idsOf = (records: { id: string }[]): string[] =>
  records.map(({ id }) => id);

/** So that a refusal names the same records on any database. */
const inOrder = <T extends { id: string }>(records: T[]): T[] =>
  records.sort((a, b) => compareText(a.id, b.id));

/** The other records that name one of `added`. */
async function readLinked(
  stored: AccountRecords,
  added: ImportedLists,
): Promise<UndoState['linked']> {
  const linked = new Map<Resource, AnyRecord[]>();
  for (const parent of IMPORTED_RESOURCES) {
    for (const { resource, link } of dependantsOf(parent)) {
      if (isImportable(resource)) continue;
      const found = await stored.allWhere<Resource>(
        resource,
        link,
        idsOf(added[parent]),
      );
      linked.set(
        resource,
        inOrder([...(linked.get(resource) ?? []), ...found]),
      );
    }
  }
  return linked;
}

/** What an undo looks at: every customer, and the documents and money of those whom the import touched. */
export async function readForUndo(
  stored: AccountRecords,
  { id, replaced }: UndoState['undone'],
): Promise<Pick<UndoState, 'records' | 'linked'>> {
  const customers = await stored.all('customers');
  const isAdded = sql`"importId" = ${id}`;
  const added = {
    customers: customers.filter(({ importId }) => importId === id),
    documents: await stored.all('documents', isAdded),
    payments: await stored.all('payments', isAdded),
  };
  const touched = new Set([
    ...idsOf(added.customers),
    ...[
      ...added.documents,
      ...added.payments,
      ...replaced.documents,
      ...replaced.payments,
      // They may belong to another customer by now.
      ...(await stored.allWhere('payments', 'id', idsOf(replaced.payments))),
      ...(await stored.allWhere('documents', 'id', [
        ...idsOf(replaced.documents),
        ...replaced.payments.map(({ documentId }) => documentId),
      ])),
    ].map(({ customerId }) => customerId),
  ]);
  for (const { id, mergedInto } of customers)
    if (mergedInto && touched.has(id)) touched.add(mergedInto);

  return {
    records: {
      customers,
      documents: inOrder(
        await stored.allWhere('documents', 'customerId', touched),
      ),
      payments: inOrder(
        await stored.allWhere('payments', 'customerId', touched),
      ),
    },
    linked: await readLinked(stored, added),
  };
}
