import { withoutCustomer } from '@pbm/shared/writes/activity/ChangeLine';
import type { Instant } from '@pbm/shared/helpers/dates/day';
import {
  invoiceBalance,
  invoiceStatus,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { completeRecord } from '@pbm/shared/model/fillFields';
import { MODELS } from '@pbm/shared/model/models';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import {
  dependantsOf,
  isTrace,
  type AnyRecord,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { Payment } from '@pbm/shared/model/records/types';
import type { Change } from '@pbm/shared/model/requests/write';
import type { Filed } from '@pbm/shared/writes/removal';
import {
  IMPORTED_RESOURCES,
  isImportable,
  type ImportedLists,
  type ImportedResource,
} from '../Imported';
import { WorkingCopy } from '../WorkingCopy';

interface StoredImport {
  id: string;
  fileName: string;
  createdAt: Instant;
  replaced: Partial<ImportedLists>;
  /** The change lines that it left. */
  lines?: string[] | null;
}

export interface UndoState {
  undone: StoredImport;
  others: StoredImport[];
  /** Every customer, and at least the records of those whom the import touched. */
  records: ImportedLists;
  /** The other records that name one which the import added. */
  linked: Filed[];
}

const NAMED_AT_MOST = 5;

/** The later work that stands in an undo's way, in words. */
class Obstacles {
  private readonly found = new Set<string>();
  private readonly names: Map<string, string>;

  constructor(private readonly state: UndoState) {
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
    const named = [...this.found].sort().slice(0, NAMED_AT_MOST).join('; ');
    throw new Refusal('import_in_use', {
      detail: more > 0 ? `${named}; and ${more} more` : named,
    });
  }
}

function revert(
  resource: ImportedResource,
  copy: WorkingCopy,
  { undone, others }: UndoState,
  obstacles: Obstacles,
): void {
  for (const record of copy.list(resource)) {
    if (record.importId !== undone.id) continue;
    const isMerged = 'mergedInto' in record && record.mergedInto;
    if (record.updatedAt !== record.createdAt)
      obstacles.add(
        resource,
        record,
        isMerged ? 'the merge of ' : 'an edit of ',
      );
    copy.set(resource, record.id, null);
  }
  const replaced = new Set(undone.replaced[resource]?.map(({ id }) => id));
  for (const other of others) {
    const isLater = other.createdAt > undone.createdAt;
    const buildsOnIt = other.replaced[resource]?.some(
      ({ id, importId }) =>
        importId === undone.id || (isLater && replaced.has(id)),
    );
    if (buildsOnIt) obstacles.addImport(other);
  }
  for (const stored of undone.replaced[resource] ?? []) {
    const record = completeRecord(resource, stored) as typeof stored;
    const current = copy.get(resource, record.id);
    // A customer who was edited or deleted since stays so. Only details were added to them.
    if (resource === 'customers' && current?.updatedAt !== record.updatedAt)
      continue;
    if (current && current.updatedAt !== record.updatedAt)
      obstacles.add(resource, current, 'an edit of ');
    // Their customer may have been merged since.
    const into =
      'customerId' in record &&
      copy.get('customers', record.customerId)?.mergedInto;
    copy.set(
      resource,
      record.id,
      into ? { ...record, customerId: into } : record,
    );
  }
}

/** Whatever names a record that is gone is either a trace, which goes too, or an obstacle. */
function removeTraces(
  copy: WorkingCopy,
  { linked, undone }: UndoState,
  obstacles: Obstacles,
): Change[] {
  for (const parent of IMPORTED_RESOURCES) {
    for (const { resource, link } of dependantsOf(parent)) {
      for (const record of isImportable(resource) ? copy.list(resource) : []) {
        const id = Reflect.get(record, link) as string | null;
        if (id && !copy.get(parent, id)) obstacles.add(resource, record);
      }
    }
  }
  const lines = (undone.lines ?? []).map((id): Change => ({
    resource: 'activity',
    id,
    record: null,
  }));
  return lines.concat(
    linked.map(({ resource, record }) => {
      if (!isTrace(resource)) obstacles.add(resource, record);
      const left = 'differences' in record ? withoutCustomer(record) : null;
      return { resource, id: record.id, record: left } as Change;
    }),
  );
}

/** Gives invoices their status again. Money recorded since must still fit them. */
function settle(copy: WorkingCopy, obstacles: Obstacles): void {
  const restored = new Set(copy.edits().map(({ id }) => id));
  const blame = (rows: Payment[]): void => {
    const later = rows.filter(({ id }) => !restored.has(id));
    for (const row of later.length > 0 ? later : rows)
      obstacles.add('payments', row);
  };
  for (const { id } of copy.list('customers')) {
    const rows = copy.list('payments', id);
    if (heldIn(rows) < 0) blame(rows.filter((row) => heldIn([row]) < 0));
  }
  for (const invoice of copy.list('documents')) {
    if (invoice.kind !== 'invoice') continue;
    const rows = copy.list('payments', invoice.id);
    const { paid, outstanding } = invoiceBalance(invoice, rows);
    if (paid < 0 || outstanding < 0 || (invoice.status === 'void' && paid > 0))
      blame(rows);
    const status = invoiceStatus(invoice, rows);
    if (status !== invoice.status)
      copy.set('documents', invoice.id, { ...invoice, status });
  }
}

/** The changes that undo an import. It refuses, naming the records, where later work would be lost or broken. */
export function planUndo(state: UndoState): Change[] {
  const obstacles = new Obstacles(state);
  const copy = new WorkingCopy(state.records);
  for (const resource of IMPORTED_RESOURCES)
    revert(resource, copy, state, obstacles);
  const traces = removeTraces(copy, state, obstacles);
  settle(copy, obstacles);
  obstacles.refuseIfAny();
  return [...traces, ...copy.edits()];
}
