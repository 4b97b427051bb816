import { compareText, later, type Day } from '@pbm/shared/helpers/dates/day';
import { invoiceBalance } from '@pbm/shared/rules/documents/invoiceBalance';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import type { InvoiceEntry, MoneyEntry } from '../read/entries';
import type { ImportPlan } from './ImportPlan';
import {
  isFromList,
  isKnownByPayments,
  isMadeForPayments,
  type InvoiceBook,
} from './InvoiceBook';
import { shapeOf } from './ListedNumbers';
import type { Named, PaidBefore } from './nearbyPayments';
import { isStandIn } from './OpenInvoice';
import { pairByMoney } from './pairByMoney';
import { sumOfKind } from './placeOnInvoice';

/** Where payments stand, in time and in the lists' series. */
function placeOf(
  { listed }: InvoiceBook,
  number: string,
  days: Day[],
  otherwise: Day,
): Omit<Named, 'paid' | 'canMove'> {
  const [firstDay = otherwise] = days.sort(compareText);
  return {
    firstDay,
    lastDay: days.at(-1) ?? otherwise,
    series: listed.seriesOf(number),
    isAfterLists: listed.endBefore(number, firstDay),
  };
}

function paidBefore(
  plan: ImportPlan,
  customerId: string,
  rowsOf: ReturnType<typeof rowsByInvoice>,
): PaidBefore {
  const latest: PaidBefore = new Map();
  for (const invoice of plan.documents.ofCustomer(customerId)) {
    if (!isFromList(plan, invoice)) continue;
    const paid = sumBy(rowsOf.get(invoice.id) ?? [], (row) =>
      row.kind === 'payment' && !isStandIn(plan, row) ? row.amount : 0,
    );
    latest.set(paid, later(latest.get(paid) ?? '', invoice.issueDate));
  }
  return latest;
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
          series: shapeOf(entry.number),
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
        canMove: isKnownByPayments(plan, invoice) && credited === 0,
        ...placeOf(
          book,
          invoice.number ?? '',
          rows.map(({ date }) => date),
          invoice.issueDate,
        ),
      };
    }),
    paidBefore(plan, made[0].customerId, rowsOf),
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
          series: shapeOf(invoice.number ?? ''),
          number: invoice.number ?? '',
          paid,
          open,
          paidOn: paidOn || null,
          isPaidStated: !plan.memoryOf(invoice)?.lacksPaid,
        }
      : [];
  });
  const { pairs, doubts } = pairByMoney(
    listed,
    groups.map((group) => ({
      group,
      number: group[0]?.invoiceNumber ?? '',
      paid: sumOfKind(group, 'payment'),
      canMove: true,
      ...placeOf(
        book,
        group[0]?.invoiceNumber ?? '',
        group.flatMap(({ date }) => date ?? []),
        plan.today,
      ),
    })),
    paidBefore(plan, unnamed[0].customerId, rowsOf),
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
