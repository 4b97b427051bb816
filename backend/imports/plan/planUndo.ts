import { withoutCustomer } from '@pbm/shared/writes/activity/ChangeLine';
import type { Instant } from '@pbm/shared/helpers/dates/day';
import {
  invoiceBalance,
  invoiceStatus,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { completeRecord } from '@pbm/shared/model/fillFields';
import { MODELS } from '@pbm/shared/model/models';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import {
  dependantsOf,
  isTrace,
  type AnyRecord,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { Change } from '@pbm/shared/model/requests/write';
import {
  IMPORTED_RESOURCES,
  isImportable,
  type Imported,
  type ImportedLists,
  type ImportedResource,
} from '../Imported';
import { changesIn, WorkingCopy, type Copies } from './WorkingCopy';

interface StoredImport {
  id: string;
  fileName: string;
  createdAt: Instant;
  replaced: ImportedLists;
}

export interface UndoState {
  undone: StoredImport;
  others: StoredImport[];
  /** Every customer, and at least the documents and payments of those whom the import touched. */
  records: ImportedLists;
  /** At least those other records that name one which the import added. */
  linked: Map<Resource, AnyRecord[]>;
}

const NAMED_AT_MOST = 5;

/** The later work that stands in an undo's way, in words. */
class Obstacles {
  private readonly found = new Set<string>();
  private readonly state: UndoState;
  private readonly names: Map<string, string>;

  constructor(state: UndoState) {
    this.state = state;
    const { customers, documents } = state.records;
    this.names = new Map([
      ...customers.map(({ id, name }) => [id, name] as const),
      ...documents.map(
        ({ id, kind, number }) => [id, `${kind} ${number}`] as const,
      ),
    ]);
  }

  addImport({ fileName }: StoredImport): void {
    this.found.add(`the import of ${fileName}`);
  }

  add(resource: Resource, record: AnyRecord, prefix = ''): void {
    const later = this.state.others.find(
      ({ id }) => 'importId' in record && id === record.importId,
    );
    if (later && !prefix) return this.addImport(later);
    const on =
      'documentId' in record && this.names.get(record.documentId ?? '');
    const whose =
      'customerId' in record && this.names.get(record.customerId ?? '');
    const label =
      'title' in record
        ? ` “${record.title}”`
        : 'date' in record
          ? ` of ${record.date}`
          : '';
    const name =
      this.names.get(record.id) ??
      `the ${MODELS[resource].noun}${label}${on ? ` on ${on}` : ''}`;
    this.found.add(`${prefix}${name}${whose ? ` for ${whose}` : ''}`);
  }

  refuseIfAny(): void {
    if (this.found.size === 0) return;
    const more = this.found.size - NAMED_AT_MOST;
    const named = [...this.found].slice(0, NAMED_AT_MOST).join('; ');
    throw new Refusal('import_in_use', {
      detail: more > 0 ? `${named}; and ${more} more` : named,
    });
  }
}

const EDITED = 'an edit of ';
const MERGED = 'the merge of ';

function revert<R extends ImportedResource>(
  resource: R,
  copy: WorkingCopy<Imported[R]>,
  { undone, others, records }: UndoState,
  obstacles: Obstacles,
): void {
  for (const record of copy.all()) {
    if (record.importId !== undone.id) continue;
    if (record.updatedAt !== record.createdAt)
      obstacles.add(
        resource,
        record,
        'mergedInto' in record && record.mergedInto ? MERGED : EDITED,
      );
    copy.remove(record);
  }
  const replaced = new Set(undone.replaced[resource].map(({ id }) => id));
  for (const other of others) {
    const isLater = other.createdAt > undone.createdAt;
    const buildsOnIt = other.replaced[resource].some(
      ({ id, importId }) =>
        importId === undone.id || (isLater && replaced.has(id)),
    );
    if (buildsOnIt) obstacles.addImport(other);
  }
  const survivors = new Map(
    records.customers.map(({ id, mergedInto }) => [id, mergedInto]),
  );
  for (const stored of undone.replaced[resource]) {
    const record = completeRecord(resource, stored) as Imported[R];
    const current = copy.get(record.id);
    // A customer who was edited or deleted since stays so. Only details were added to them.
    if (resource === 'customers' && current?.updatedAt !== record.updatedAt)
      continue;
    if (current && current.updatedAt !== record.updatedAt)
      obstacles.add(resource, current, EDITED);
    // Their customer may have been merged since.
    const into = 'customerId' in record && survivors.get(record.customerId);
    copy.put(into ? { ...record, customerId: into } : record);
  }
}

/** Whatever names a record that is gone is either a trace, which goes too, or an obstacle. */
function removeTraces(
  copies: Copies,
  { linked }: UndoState,
  obstacles: Obstacles,
): Change[] {
  const removals: Change[] = [];
  for (const parent of IMPORTED_RESOURCES) {
    for (const { resource, link } of dependantsOf(parent)) {
      const copy = isImportable(resource) ? copies[resource] : undefined;
      for (const record of copy?.all() ?? linked.get(resource) ?? []) {
        const id = (record as Partial<Record<typeof link, string | null>>)[
          link
        ];
        const isRestored = copy?.before.has(record.id);
        if (
          !id ||
          copies[parent].get(id) ||
          !(isRestored || copies[parent].before.has(id))
        )
          continue;
        if (!isTrace(resource)) {
          obstacles.add(resource, record);
          continue;
        }
        const left = 'differences' in record ? withoutCustomer(record) : null;
        removals.push({ resource, id: record.id, record: left } as Change);
      }
    }
  }
  return removals;
}

/** Gives invoices their status again. Money recorded since must still fit them. */
function settle({ documents, payments }: Copies, obstacles: Obstacles): void {
  const changed = [
    ...documents.written(),
    ...payments.written(),
    ...payments.replaced(),
  ];
  for (const customerId of new Set(changed.map((each) => each.customerId))) {
    const rows = payments.ofCustomer(customerId);
    const rowsOf = rowsByInvoice(rows);
    const blame = (suspects: typeof rows): void => {
      const later = suspects.filter(({ id }) => !payments.before.has(id));
      for (const row of later.length > 0 ? later : suspects)
        obstacles.add('payments', row);
    };
    if (heldIn(rows) < 0) blame(rows.filter((row) => heldIn([row]) < 0));
    for (const invoice of documents.ofCustomer(customerId)) {
      if (invoice.kind !== 'invoice') continue;
      const own = rowsOf.get(invoice.id) ?? [];
      const { paid, outstanding } = invoiceBalance(invoice, own);
      if (
        paid < 0 ||
        outstanding < 0 ||
        (invoice.status === 'void' && paid > 0)
      )
        blame(own);
      const status = invoiceStatus(invoice, own);
      if (status !== invoice.status) documents.put({ ...invoice, status });
    }
  }
}

/** The changes that undo an import. It refuses, naming the records, where later work would be lost or broken. */
export function planUndo(state: UndoState): Change[] {
  const obstacles = new Obstacles(state);
  const copies: Copies = {
    customers: new WorkingCopy(state.records.customers),
    documents: new WorkingCopy(state.records.documents),
    payments: new WorkingCopy(state.records.payments),
  };
  revert('customers', copies.customers, state, obstacles);
  revert('documents', copies.documents, state, obstacles);
  revert('payments', copies.payments, state, obstacles);
  const traces = removeTraces(copies, state, obstacles);
  settle(copies, obstacles);
  obstacles.refuseIfAny();
  return [...traces, ...changesIn(copies)];
}
