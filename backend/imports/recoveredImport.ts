import { later, utcDay } from '@pbm/shared/helpers/dates/day';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { BROUGHT_FORWARD } from '@pbm/shared/model/imports/broughtForward';
import type { FileKind } from '@pbm/shared/model/imports/ImportReport';
import type {
  BillingDocument,
  Payment,
  User,
} from '@pbm/shared/model/records/types';
import type { imports } from '../db/models/imports';
import type { ImportedLists } from './Imported';
import type { ImportMemory } from './ImportMemory';
import { totalsChange } from './totalsChange';

// Devices hold an import's records, but not its own row. After a restore, that is worked out from them.

type RecoveredImport = Omit<typeof imports.$inferSelect, 'ownerId'>;

/** An invoice that was made for its payments is paid, has one line, and is dated and due on the first one's day. */
const looksMadeForPayments = (
  invoice: BillingDocument,
  rows: Payment[],
): boolean =>
  invoice.status === 'paid' &&
  invoice.lines.length === 1 &&
  invoice.dueDate === invoice.issueDate &&
  rows.some(({ date }) => date === invoice.issueDate) &&
  !rows.some(({ undated }) => undated);

/** What later files need, so that they replace this one's stand-ins and do not add to them. */
function memoryOf({ documents, payments }: ImportedLists): ImportMemory {
  const rowsOf = rowsByInvoice(payments);
  const dated = (id: string | null): Payment[] =>
    (rowsOf.get(id) ?? []).filter(
      ({ undated, kind }) => !undated && (id || kind === 'payment'),
    );
  const provisional = documents.flatMap((invoice): { id: string }[] =>
    looksMadeForPayments(invoice, rowsOf.get(invoice.id) ?? [])
      ? [invoice]
      : dated(invoice.id),
  );
  const balanceDays: ImportMemory['balanceDays'] = {};
  for (const { customerId, date } of [
    ...documents.flatMap((each) =>
      each.broughtForward ? { ...each, date: each.issueDate } : [],
    ),
    ...payments.filter(({ reference }) => reference === BROUGHT_FORWARD),
  ])
    balanceDays[customerId] = later(balanceDays[customerId] ?? '', date);
  return {
    entries: [],
    people: {},
    balanceDays,
    provisional: [...provisional, ...dated(null)].map(({ id }) => id),
  };
}

function kindOf({ documents, payments }: ImportedLists): FileKind {
  if (documents.length === 0)
    return payments.length > 0 ? 'payments' : 'customers';
  return documents.every((each) => each.broughtForward)
    ? 'balances'
    : 'invoices';
}

/** The row of the import `id`, from an account's records. Undefined if none of them is from it. */
export function recoveredImport(
  id: string,
  records: ImportedLists,
  user: User,
): RecoveredImport | undefined {
  const part = (isOwn: boolean): ImportedLists => {
    const fits = ({ importId }: { importId: string | null }): boolean =>
      (importId === id) === isOwn;
    const { customers, documents, payments } = records;
    return {
      customers: customers.filter(fits),
      documents: documents.filter(fits),
      payments: payments.filter(fits),
    };
  };
  const own = part(true);
  const { customers, documents, payments } = own;
  const { createdAt } = customers[0] ?? documents[0] ?? payments[0] ?? {};
  if (!createdAt) return undefined;
  // Money for a customer who was here before may have replaced some of theirs, and nothing tells what that was.
  const added = new Set(customers.map((each) => each.id));
  const isSelfContained = [...documents, ...payments].every(({ customerId }) =>
    added.has(customerId),
  );
  return {
    id,
    createdAt,
    fileName: 'a file that came back after a restore',
    summary: {
      kind: kindOf(own),
      created: {
        customers: customers.length,
        invoices: documents.length,
        payments: payments.length,
      },
      totals: totalsChange(part(false), records, user, utcDay(createdAt)),
      undo: isSelfContained ? 'added' : 'none',
    },
    memory: { ...memoryOf(own), importId: id, isRecovered: true },
    replaced: { customers: [], documents: [], payments: [] },
  };
}
