import { compareText } from '@pbm/shared/helpers/dates/day';
import { invoiceBalance } from '@pbm/shared/rules/documents/invoiceBalance';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import type { InvoiceEntry } from '../read/entries';
import type { CustomerMatcher } from './CustomerMatcher';
import type { ImportPlan } from './ImportPlan';
import {
  isKnownByPayments,
  completedKey,
  type InvoiceBook,
} from './InvoiceBook';
import { Replaceable } from './Replaceable';
import { compareWithStored, sameInvoice } from './sameInvoice';

/** Payments that an earlier file brought before their invoices, and that are still held. */
interface Strays {
  rows: Replaceable;
  held: Milli;
}

/** Adds the rows that bring an invoice from how it stands to how its entry has it. */
function settleAsListed(
  plan: ImportPlan,
  invoice: BillingDocument,
  entry: InvoiceEntry,
  rows: Payment[],
  strays: Strays,
): void {
  const { paidOn, method } = entry;
  const { customerId } = invoice;
  const has = invoiceBalance(invoice, rows);
  const undated = {
    customerId,
    documentId: invoice.id,
    date: invoice.issueDate,
    undated: true,
  };
  const dated = {
    ...undated,
    method,
    ...(paidOn && { date: paidOn, undated: false }),
  };
  const refunded = rows.length === 0 ? entry.refunded : 0;

  const kept = Math.min(entry.paid, entry.total);
  const lacking = Math.max(
    0,
    Math.min(kept - (entry.refunded - refunded) - has.paid, has.outstanding),
  );
  const wanted =
    entry.isPaidStated || entry.stage !== 'sent' ? lacking : has.outstanding;
  let amount = lacking;
  for (const part of strays.rows.takeParts(Math.min(wanted, strays.held))) {
    plan.claimed.add(plan.addPayment({ ...part, documentId: invoice.id }).id);
    strays.held -= part.amount;
    amount -= part.amount;
  }
  const excess = rows.length === 0 ? entry.paid - kept : 0;
  const received = [
    { ...dated, amount },
    { ...dated, amount: excess, documentId: null, undated: true },
    { ...dated, amount: entry.tip, documentId: null, kind: 'tip' as const },
  ].filter((row) => row.amount > 0);
  const transferId = received.length > 1 && !excess ? plan.newId() : null;
  const others = [
    { ...dated, amount: refunded, kind: 'refund' as const, credited: true },
    {
      ...undated,
      amount: Math.min(
        entry.credited - has.credited,
        has.outstanding - lacking,
      ),
      kind: 'credit' as const,
    },
  ].filter((row) => row.amount > 0);
  for (const fields of [
    ...received.map((row) => ({ ...row, transferId })),
    ...others,
  ]) {
    const row = plan.addPayment(fields);
    if (!row.undated && row.documentId) plan.markProvisional(row);
  }
}

/** Why an entry cannot take the number of a document that is here, or null if it can complete that. */
function clashWith(
  plan: ImportPlan,
  book: InvoiceBook,
  current: BillingDocument,
  entry: InvoiceEntry,
  rows: Payment[],
): string | null {
  const { paid, credited } = invoiceBalance(current, rows);
  if (isKnownByPayments(plan, current)) {
    const fits =
      entry.stage === 'void' ? paid === 0 : paid + credited <= entry.total;
    return fits
      ? null
      : `More was paid on invoice ${entry.number} than this row bills.`;
  }
  if (current.kind !== 'invoice' || current.total !== entry.total)
    return book.describeClash(current);
  return paid === Math.min(entry.paid, entry.total) - entry.refunded
    ? 'It is here already.'
    : 'It is here already, with another amount paid. Import or record its payments to change that.';
}

/** Adds a file's invoices with what was paid on them, one customer at a time. */
export function* planInvoices(
  plan: ImportPlan,
  book: InvoiceBook,
  matcher: CustomerMatcher,
  entries: InvoiceEntry[],
): Generator<void> {
  for (const [customerId, own] of groupBy(entries, ({ person }) =>
    matcher.idOf(person),
  )) {
    const stored = plan.payments.ofCustomer(customerId);
    const strays = {
      rows: new Replaceable(
        plan,
        stored.filter(
          (row) => !row.documentId && plan.isProvisional(row) && !row.undated,
        ),
      ),
      held: heldIn(stored),
    };
    if (strays.rows.amount > 0)
      own.sort((a, b) => compareText(a.issueDate, b.issueDate));
    const compared = compareWithStored(plan, book, customerId, own);
    const rowsOf = rowsByInvoice(plan.payments.ofCustomer(customerId));
    for (const { entry, key, paidEarlier, whyNotNew } of compared) {
      const current = paidEarlier ?? sameInvoice(plan, book, customerId, entry);
      const rows = (current && rowsOf.get(current.id)) ?? [];
      const reason = !current
        ? whyNotNew
        : current.customerId === customerId
          ? clashWith(plan, book, current, entry, rows)
          : book.describeClash(current);
      if (reason) {
        plan.skip(entry, reason);
        continue;
      }
      const title = entry.title || matcher.jobOf(entry.person);
      const invoice = book.write(customerId, { ...entry, title }, current);
      settleAsListed(plan, invoice, entry, rows, strays);
      plan.remember(key);
      if (current) plan.remember(completedKey(current));
    }
    yield;
  }
}
