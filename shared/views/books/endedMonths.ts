import type { Day } from '../../helpers/dates/day';
import { periodRange } from '../../helpers/dates/period';
import type { Milli } from '../../helpers/money/amount';
import type { Change } from '../../model/requests/write';
import { isInEndedMonth } from '../../rules/endedMonth';
import {
  bookRecords,
  type BookRecords,
  type BookSource,
  type BookTerms,
} from './BookRecords';
import { booksFor, bookTotals } from './books';

export interface MovedMonth {
  /** Its first day. */
  month: Day;
  figures: { label: string; from: Milli; to: Milli }[];
}

/** What a studio files for one month. */
function filedFigures(
  records: BookRecords,
  month: Day,
  taxName: string,
  terms: BookTerms,
): [label: string, value: Milli][] {
  const { invoiced, credited, received, expenses } = bookTotals(
    booksFor(records, periodRange('month', month), terms),
  );
  return [
    ['Invoiced', invoiced.total],
    [`${taxName} invoiced`, invoiced.tax],
    ['Written off', credited.total],
    [`${taxName} written off`, credited.tax],
    ['Received', received.total],
    [`${taxName} received`, received.tax],
    ['Expenses', expenses],
  ];
}

/** The changed records and all that their figures depend on, so that an everyday save does not read the whole account. */
function recordsAround(
  source: BookSource,
  changedIds: readonly string[],
  invoiceIds: readonly string[],
): BookRecords {
  const ids = [...new Set([...changedIds, ...invoiceIds])];
  return {
    documents: ids.flatMap((id) => source.get('documents', id) ?? []),
    payments: changedIds
      .flatMap((id) => source.get('payments', id) ?? [])
      .filter(({ documentId }) => !documentId)
      .concat(ids.flatMap((id) => source.list('payments', 'documentId', id))),
    expenses: changedIds.flatMap((id) => source.get('expenses', id) ?? []),
  };
}

function monthsOf(records: BookRecords, today: Day, terms: BookTerms): Day[] {
  const books = booksFor(records, { from: '', to: today }, terms);
  return [
    ...books.invoices,
    ...books.credits,
    ...books.money.map(({ row }) => row),
    ...books.expenses,
  ]
    .filter(({ date }) => isInEndedMonth(date, today))
    .map(({ date }) => periodRange('month', date).from);
}

/** The ended months whose figures differ once `changes` have made `before` into `after`, oldest first. */
export function movedMonths(
  before: BookSource,
  after: BookSource,
  changes: Iterable<Change>,
  today: Day,
  terms: BookTerms,
): MovedMonth[] {
  const { taxName } = after.user;
  function compare(was: BookRecords, is: BookRecords, month: Day): MovedMonth {
    const old = filedFigures(was, month, taxName, terms);
    const figures = filedFigures(is, month, taxName, terms)
      .map(([label, to], place) => ({ label, from: old[place]?.[1] ?? 0, to }))
      .filter(({ from, to }) => from !== to);
    return { month, figures };
  }

  const changedIds = [...new Set(Array.from(changes, ({ id }) => id))];
  const invoiceIds = [before, after].flatMap((source) =>
    changedIds.flatMap((id) => source.get('payments', id)?.documentId ?? []),
  );
  const was = recordsAround(before, changedIds, invoiceIds);
  const is = recordsAround(after, changedIds, invoiceIds);
  return [...new Set([was, is].flatMap((each) => monthsOf(each, today, terms)))]
    .sort()
    .filter((month) => compare(was, is, month).figures.length > 0)
    .map((month) => compare(bookRecords(before), bookRecords(after), month));
}
