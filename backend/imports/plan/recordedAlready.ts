import { groupBy } from '@pbm/shared/helpers/groupBy';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { Payment } from '@pbm/shared/model/records/types';
import type { MoneyEntry } from '../read/entries';
import type { ImportPlan } from './ImportPlan';
import type { InvoiceBook } from './InvoiceBook';

/**
 * Tells whether an entry is one of a customer's rows, or one of their transfers, by its day, kind,
 * amount and invoice. So money that was typed in, or came from another file, does not come twice.
 * Each row answers for one entry.
 */
export function recordedAlready(
  plan: ImportPlan,
  book: InvoiceBook,
  customerId: string,
): (entry: MoneyEntry) => boolean {
  const rows = plan.payments
    .ofCustomer(customerId)
    .filter(
      (row) =>
        row.importId !== plan.id &&
        !(row.documentId && (row.undated || plan.isProvisional(row))),
    );
  const transfers = groupBy(
    rows.filter((row) => row.transferId),
    (row) => `${row.transferId} ${row.kind}`,
  );
  const sums = groupBy(
    [...rows.map((row) => [row]), ...transfers.values()],
    (parts: Payment[]) =>
      [
        parts[0]?.date,
        parts[0]?.undated,
        parts[0]?.kind,
        sumBy(parts, ({ amount }) => amount),
      ].join(),
  );
  const used = new Set<Payment>();

  return ({ date, undated, kind, amount, invoiceNumber }) => {
    const candidates = sums.get([date, undated, kind, amount].join()) ?? [];
    const invoiceId =
      invoiceNumber && kind !== 'tip'
        ? book.find(invoiceNumber, customerId)?.id
        : null;
    // A restore also loses the other numbers by which payments knew their invoices.
    const fits = (row: Payment): boolean =>
      row.documentId === null ||
      row.documentId === invoiceId ||
      (invoiceId === undefined && plan.memoryOf(row)?.isRecovered === true);
    const at = candidates.findIndex(
      (parts) =>
        !parts.some((row) => used.has(row)) &&
        (invoiceId === null || parts.some(fits)),
    );
    if (at < 0) return false;
    for (const row of candidates.splice(at, 1).flat()) used.add(row);
    return true;
  };
}
