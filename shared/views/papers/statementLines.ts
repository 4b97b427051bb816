import type { Day } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import { isVoidEntry, type HistoryEntry } from '../history/customerHistory';
import {
  isTransferEntry,
  joinTransfers,
  type TransferEntry,
} from '../history/joinTransfers';
import { ledgerColumns } from '../history/ledgerColumns';
import { BROUGHT_FORWARD } from '../../model/imports/broughtForward';
import type { Milli } from '../../helpers/money/amount';
import type { MoneyFormatter } from '../../helpers/money/formatMoney';
import {
  besideInvoices,
  rowDetail,
  rowName,
  transferTotal,
} from '../../rules/payments/moneyWords';
import { groupByTransfer, transferKey } from '../../rules/payments/transfers';
import { numberLabel } from '../../model/records/labels';
import type { BillingDocument, Payment } from '../../model/records/types';
import { countOf } from '../../helpers/countOf';
import { joinDetails } from '../../helpers/joinDetails';

export interface StatementLine {
  date: Day;
  text: string;
  detail: string;
  billed: Milli;
  /** What the client's money took off the balance. */
  paid: Milli;
  balance: Milli;
}

const dueWords = ({ instalments, dueDate }: BillingDocument): string =>
  instalments.length > 0
    ? `${countOf(instalments.length + 1, 'instalment')}, the last due ${formatDay(dueDate)}`
    : `due ${formatDay(dueDate)}`;

function transferLine(
  entry: TransferEntry,
  sent: Milli,
  money: MoneyFormatter,
): StatementLine {
  const { record, parts, rows, date, balance } = entry;
  const { billed, paid } = ledgerColumns(entry);
  const invoices = parts.map(
    (part) =>
      part.document &&
      `${numberLabel(part.document)}${isVoidEntry(part) ? ' (void)' : ''}`,
  );
  // Where the columns do not show all that was sent, the words do.
  const isInColumns = sent === Math.abs(paid || billed);
  return {
    date,
    text: rowName(record) + (isInColumns ? '' : `, ${money(sent)}`),
    detail: joinDetails(
      ...new Set(invoices),
      besideInvoices(rows, money),
      rowDetail(record),
    ),
    billed,
    paid,
    balance,
  };
}

/** A line for each invoice and each transfer. `payments` are all of the customer's. */
export function statementLines(
  entries: readonly HistoryEntry[],
  payments: readonly Payment[],
  money: MoneyFormatter,
): StatementLine[] {
  const sent = new Map(
    groupByTransfer(payments).map((rows) => [
      transferKey(rows[0]),
      transferTotal(rows),
    ]),
  );
  return joinTransfers(entries).flatMap((entry) => {
    const { document, date, amount, change, balance } = entry;
    if (isTransferEntry(entry)) {
      const whole = sent.get(transferKey(entry.record)) ?? amount;
      return transferLine(entry, whole, money);
    }
    if (!document) return [];
    return {
      date,
      ...(document.broughtForward
        ? { text: BROUGHT_FORWARD, detail: numberLabel(document) }
        : {
            text: `Invoice ${numberLabel(document)}`,
            detail: joinDetails(document.orderTitle, dueWords(document)),
          }),
      billed: change,
      paid: 0,
      balance,
    };
  });
}
