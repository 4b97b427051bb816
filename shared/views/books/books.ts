import { datedIn, type DayRange } from '../../helpers/dates/period';
import { rowsByInvoice } from '../../rules/standing/customerFigures';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { cashMoved } from '../../rules/payments/rowFigures';
import type {
  BillingDocument,
  Expense,
  Payment,
} from '../../model/records/types';
import {
  debtorsOn,
  debtsOn,
  sumByAge,
  type Age,
  type Debtor,
} from './agedDebts';
import { wasIssued, type BookRecords, type BookTerms } from './BookRecords';
import { moneyEntries, type MoneyEntry } from './moneyEntries';
import { rowsBeforeVoid } from './rowsBeforeVoid';
import {
  creditEntries,
  invoiceEntries,
  sumOf,
  type SalesEntry,
  type TaxedSum,
} from './salesEntries';

/** The lists of one period. */
export interface Books {
  range: DayRange;
  invoices: SalesEntry[];
  /** Invoices of the period that were never issued. They have a number, and count for nothing. */
  drafts: BillingDocument[];
  credits: SalesEntry[];
  money: MoneyEntry[];
  expenses: Expense[];
  /** As of the period's last day. */
  debtors: Debtor[];
}

export interface BookTotals {
  invoiced: TaxedSum;
  credited: TaxedSum;
  /** Cash in less cash out to customers. */
  received: { total: Milli; tax: Milli };
  expenses: Milli;
  aged: Record<Age, Milli>;
  held: Milli;
}

export function booksFor(
  { documents, payments: stored, expenses }: BookRecords,
  range: DayRange,
  terms: BookTerms,
): Books {
  const payments = stored.concat(
    documents.flatMap((each) => rowsBeforeVoid(each, terms)),
  );
  const groups = rowsByInvoice(payments);
  const rowsOf = (id: string): Payment[] => groups.get(id) ?? [];
  const byId = new Map(documents.map((each) => [each.id, each]));
  const issued = documents.filter((each) => wasIssued(each, rowsOf(each.id)));
  // An opening balance is owed, but its sale belongs to earlier books.
  const sales = issued.filter(({ broughtForward }) => !broughtForward);
  return {
    range,
    invoices: datedIn(
      sales.flatMap((each) => invoiceEntries(each, terms)),
      range,
    ),
    drafts: documents.filter(
      (each) =>
        each.kind === 'invoice' &&
        each.issueDate >= range.from &&
        each.issueDate <= range.to &&
        !wasIssued(each, rowsOf(each.id)),
    ),
    credits: datedIn(
      sales.flatMap((each) => creditEntries(each, rowsOf(each.id), terms)),
      range,
    ),
    money: moneyEntries(
      payments,
      range,
      { invoiceOf: (id) => byId.get(id), rowsOf },
      terms.digits,
    ),
    expenses: datedIn(expenses, range),
    debtors: debtorsOn(
      range.to,
      debtsOn(range.to, issued, rowsOf, terms),
      payments,
    ),
  };
}

export const bookTotals = (books: Books): BookTotals => ({
  invoiced: sumOf(books.invoices),
  credited: sumOf(books.credits),
  received: {
    total: sumBy(books.money, ({ row }) => cashMoved(row)),
    tax: sumBy(books.money, ({ tax }) => tax),
  },
  expenses: sumBy(books.expenses, ({ amount }) => amount),
  aged: sumByAge(books.debtors.flatMap(({ debts }) => debts)),
  held: sumBy(books.debtors, ({ held }) => held),
});
