import { later } from '@pbm/shared/helpers/dates/day';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { BROUGHT_FORWARD } from '@pbm/shared/model/imports/broughtForward';
import type { FileKind } from '@pbm/shared/model/imports/ImportReport';
import type {
  BillingDocument,
  Payment,
  User,
} from '@pbm/shared/model/records/types';
import type { imports } from '../db/models/imports';
import { listsOf, type ImportedLists } from './Imported';
import type { ImportMemory } from './ImportMemory';
import { changeOfTotals, countCreated, totalsOf } from './summarise';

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
function memoryOf({
  orders,
  documents,
  payments,
}: ImportedLists): ImportMemory {
  const rowsOf = rowsByInvoice(payments);
  const dated = (id: string | null): Payment[] =>
    (rowsOf.get(id) ?? []).filter(
      ({ undated, kind }) => !undated && (id || kind === 'payment'),
    );
  const provisional = documents.flatMap((invoice): { id: string }[] =>
    looksMadeForPayments(invoice, rowsOf.get(invoice.id) ?? [])
      ? [invoice]
      : [...dated(invoice.id), ...(orders.length > 0 ? [invoice] : [])],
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

function kindOf({ orders, documents, payments }: ImportedLists): FileKind {
  if (orders.length > 0) return 'bookings';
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
  const part = (isOwn: boolean): ImportedLists =>
    listsOf((resource) =>
      records[resource].filter(({ importId }) => (importId === id) === isOwn),
    );
  const own = part(true);
  const { customers, orders, documents, payments } = own;
  const { createdAt } =
    customers[0] ?? orders[0] ?? documents[0] ?? payments[0] ?? {};
  if (!createdAt) return undefined;
  // Money for a customer who was here before may have replaced some of theirs, and nothing tells what that was.
  const added = new Set(customers.map((each) => each.id));
  const isSelfContained = [...orders, ...documents, ...payments].every(
    ({ customerId }) => added.has(customerId),
  );
  return {
    id,
    createdAt,
    fileName: 'a file that came back after a restore',
    summary: {
      kind: kindOf(own),
      created: countCreated(own),
      totals: changeOfTotals([
        { before: totalsOf(part(false), user), after: totalsOf(records, user) },
      ]),
      undo: isSelfContained ? 'added' : 'none',
    },
    memory: memoryOf(own),
    replaced: {},
  };
}
