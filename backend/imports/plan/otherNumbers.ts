import { compareText, later, type Day } from '@pbm/shared/dates/day';
import { invoiceBalance } from '@pbm/shared/documents/invoiceBalance';
import { rowsByInvoice } from '@pbm/shared/history/customerFigures';
import { sumBy } from '@pbm/shared/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/records/types';
import type { InvoiceEntry, MoneyEntry } from '../read/entries';
import type { ImportPlan } from './ImportPlan';
import {
  isKnownByPayments,
  isMadeForPayments,
  type InvoiceBook,
} from './InvoiceBook';
import { isStandIn } from './OpenInvoice';
import { pairByMoney, seriesOf } from './pairByMoney';
import { sumOfKind } from './placeOnInvoice';

function spanOf(days: Day[], otherwise: Day): { firstDay: Day; lastDay: Day } {
  days.sort(compareText);
  return { firstDay: days[0] ?? otherwise, lastDay: days.at(-1) ?? otherwise };
}

/** Makes one invoice of several, under the first one's id. Later payments find it by any of their numbers. */
function joinInvoices(
  plan: ImportPlan,
  book: InvoiceBook,
  invoices: { invoice: BillingDocument; rows: Payment[] }[],
): BillingDocument | undefined {
  const kept = invoices[0]?.invoice;
  if (!kept) return undefined;
  for (const { invoice, rows } of invoices) {
    book.addOtherNumber(invoice.number ?? '', kept);
    if (invoice === kept) continue;
    for (const row of rows) plan.payments.put({ ...row, documentId: kept.id });
    plan.documents.remove(invoice);
  }
  return kept;
}

/**
 * For a list that comes after its payments. Each new entry that may be an invoice made for them gets
 * that invoice to complete, or else the reason to leave it out. `unlisted` are the invoices that the list lacks.
 */
export function invoicesPaidEarlier(
  plan: ImportPlan,
  book: InvoiceBook,
  unlisted: BillingDocument[],
  entries: InvoiceEntry[],
): Map<InvoiceEntry, { invoice?: BillingDocument; doubt?: string }> {
  const found: ReturnType<typeof invoicesPaidEarlier> = new Map();
  const made = unlisted.filter(
    (each) => isMadeForPayments(plan, each) && each.status !== 'void',
  );
  if (!made[0]) return found;
  const rowsOf = rowsByInvoice(plan.payments.ofCustomer(made[0].customerId));
  const { pairs, doubts } = pairByMoney(
    entries
      .filter(({ stage }) => stage === 'sent')
      .map((entry) => {
        const { total, refunded, credited } = entry;
        const kept = entry.isPaidStated ? Math.min(entry.paid, total) : total;
        return {
          ...entry,
          entry,
          series: seriesOf(entry.number),
          paid: kept - refunded,
          open: Math.max(0, total - kept - credited),
        };
      }),
    made.map((invoice) => {
      const rows = rowsOf.get(invoice.id) ?? [];
      const { paid, credited } = invoiceBalance(invoice, rows);
      return {
        invoice,
        rows,
        paid,
        number: invoice.number ?? '',
        series: seriesOf(invoice.number ?? ''),
        canMove: isKnownByPayments(plan, invoice) && credited === 0,
        ...spanOf(
          rows.map(({ date }) => date),
          invoice.issueDate,
        ),
      };
    }),
  );
  for (const [{ entry }, named] of pairs) {
    found.set(entry, { invoice: joinInvoices(plan, book, named) });
    plan.notices.add(
      'payments imported earlier under another number fit this invoice by amount and date, so they are its payments.',
      entry.row,
    );
  }
  for (const [{ entry }, { number }] of doubts) {
    found.set(entry, {
      doubt: `What was imported earlier as paid for invoice ${number} may be this invoice’s, and would count twice. If it is, undo that import and take this file first. If not, add invoice ${number} to this file.`,
    });
  }
  return found;
}

/**
 * For payments that come after their list. Each of `groups` names a number that is not here. Those that fit
 * an imported invoice make it known by that number too, and those in doubt get the reason to leave them out.
 */
export function invoicesListedEarlier(
  plan: ImportPlan,
  book: InvoiceBook,
  unnamed: BillingDocument[],
  groups: MoneyEntry[][],
): Map<MoneyEntry[], string> {
  if (!unnamed[0] || groups.length === 0) return new Map();
  const rowsOf = rowsByInvoice(plan.payments.ofCustomer(unnamed[0].customerId));
  const listed = unnamed.flatMap((invoice) => {
    const rows = rowsOf.get(invoice.id) ?? [];
    const standIns = rows.filter(
      (row) => row.kind === 'payment' && isStandIn(plan, row),
    );
    const paid = sumBy(standIns, ({ amount }) => amount);
    const open = invoiceBalance(invoice, rows).outstanding;
    const paidOn = standIns.reduce(
      (last, row) => (row.undated ? last : later(last, row.date)),
      '',
    );
    return paid + open > 0
      ? {
          ...invoice,
          invoice,
          series: seriesOf(invoice.number ?? ''),
          number: invoice.number ?? '',
          paid,
          open,
          paidOn: paidOn || null,
        }
      : [];
  });
  const { pairs, doubts } = pairByMoney(
    listed,
    groups.map((group) => ({
      group,
      number: group[0]?.invoiceNumber ?? '',
      paid: sumOfKind(group, 'payment'),
      series: seriesOf(group[0]?.invoiceNumber ?? ''),
      canMove: true,
      ...spanOf(
        group.flatMap(({ date }) => date ?? []),
        plan.today,
      ),
    })),
  );
  for (const [{ invoice }, named] of pairs) {
    for (const { number, group } of named) {
      book.addOtherNumber(number, invoice);
      for (const { row } of group) {
        plan.notices.add(
          'its invoice number is not here, but it fits one of the customer’s invoices by amount and date, so it goes to that.',
          row,
        );
      }
    }
  }
  return new Map(
    doubts.map(([invoice, { number, group }]) => [
      group,
      `Invoice ${number} is not here, and may be invoice ${invoice.number} under another number, which would then count twice. If it is, correct the number or mark its column “Not used”. If not, import invoice ${number} first.`,
    ]),
  );
}
