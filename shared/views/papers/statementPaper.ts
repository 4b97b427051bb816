import { formatDay } from '../../helpers/dates/formatDate';
import { openInvoicesOf } from '../../rules/documents/openInvoicesOf';
import type { CustomerFile } from '../../rules/standing/customerFigures';
import {
  customerStatement,
  type Period,
  type StatementScope,
} from '../history/customerStatement';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import type {
  BillingDocument,
  Customer,
  Order,
} from '../../model/records/types';
import type { Paper, PaperContext } from './Paper';
import type { PaperRow } from './PaperContent';
import { statementLines } from './statementLines';
import { resultLine, standingByDate } from '../history/standingLines';
import { asSums } from './asSums';
import { billToOf } from '../../rules/people/payers';
import { byIssue } from '../../rules/orders/orderBilling';
import { recordsWithin } from '../../rules/standing/standing';
import { panelsAsOf } from './paperParts';
import { paymentAskedFor } from './paymentAskedFor';

function describePeriod({ from, to }: Period): string {
  if (from && to) return `${formatDay(from)} to ${formatDay(to)}`;
  if (from) return `From ${formatDay(from)}`;
  return to ? `Up to ${formatDay(to)}` : 'All time';
}

/** An order's title as its client last saw it on `documents`, since it may have been renamed in private. */
const titleForClient = (
  order: Order,
  documents: readonly BillingDocument[],
): string =>
  documents
    .filter(({ issued }) => issued)
    .sort(byIssue)
    .at(-1)?.orderTitle ?? order.title;

/** It shows every payer's invoices, and asks the customer to pay only their own. */
export function statementPaper(
  { user, locale, today }: PaperContext,
  customer: Customer,
  records: CustomerFile,
  scope: StatementScope,
): Paper {
  const money = moneyFormatter(user.currency, locale);
  const unlessZero = (amount: Milli): string => (amount ? money(amount) : '');
  const asBalance = (amount: Milli): string =>
    amount < 0 ? `${money(-amount)} CR` : money(amount);

  const statement = customerStatement(records, scope, user);
  const { opening, closing, standing } = statement;
  const result = resultLine(standing);
  const lines = statementLines(statement.entries, records.payments, money);
  const rows: PaperRow[] = lines.map((line) => ({
    cells: [
      formatDay(line.date),
      line.text,
      unlessZero(line.billed),
      unlessZero(line.paid),
      asBalance(line.balance),
    ],
    detail: line.detail,
  }));
  const balanceRow = (date: string, text: string): PaperRow => ({
    cells: [date, text, '', '', asBalance(opening)],
  });
  if (rows.length === 0) {
    rows.push(balanceRow('', 'No invoices or payments in this period.'));
  }
  if (scope.from) {
    rows.unshift(balanceRow(formatDay(scope.from), 'Brought forward'));
  }
  const closingSum = { label: 'Closing balance', value: asBalance(closing) };
  // A period that has ended is about its own balance, and says apart how things stand today.
  const hasEnded = scope.to !== undefined && scope.to < today;
  const order = records.orders.find(({ id }) => id === scope.orderId);
  const { documents } = order ? recordsWithin(records, [order.id]) : records;
  const own = openInvoicesOf({ ...records, documents });

  return {
    business: user,
    kind: 'Statement',
    reference: formatDay(today),
    recipientLabel: 'Prepared for',
    recipient: billToOf(customer),
    facts: [
      {
        label: 'For',
        value: order ? titleForClient(order, documents) : '',
      },
      { label: 'Period', value: describePeriod(scope) },
    ],
    headline: hasEnded
      ? closingSum
      : { label: result.label, value: money(result.amount) },
    table: {
      columns: [
        { heading: 'Date', style: 'date' },
        { heading: 'Details', style: 'text' },
        { heading: 'Billed', style: 'figure' },
        { heading: 'Received', style: 'figure' },
        { heading: 'Balance', style: 'figure' },
      ],
      rows,
    },
    sums: [
      { label: 'Brought forward', value: scope.from ? asBalance(opening) : '' },
      { label: 'Billed', value: money(sumBy(lines, ({ billed }) => billed)) },
      {
        label: 'Less received',
        value: money(sumBy(lines, ({ paid }) => paid)),
      },
      { ...closingSum, strong: true },
    ],
    panels: panelsAsOf(today, asSums(standingByDate(standing, today), money)),
    remarks: [],
    pay: paymentAskedFor(own, records.payments, today, standing.held),
  };
}
