import { formatDay } from '../dates/formatDate';
import { billedAndPaid } from '../history/billedAndPaid';
import type { HistoryEntry } from '../history/customerHistory';
import type { Period, Statement } from '../history/customerStatement';
import { sumBy } from '../money/amount';
import { moneyFormatter, type MoneyFormatter } from '../money/formatMoney';
import { numberLabel } from '../records/labels';
import type { Customer } from '../records/types';
import { joinDetails } from '../text/joinDetails';
import type { Paper, PaperContext } from './Paper';
import type { PaperRow } from './PaperContent';
import { howToPay, rowDetail, rowName } from './paperWords';
import { renderPaper } from './renderPaper';

function describePeriod({ from, to }: Period): string {
  if (from && to) return `${formatDay(from)} to ${formatDay(to)}`;
  if (from) return `From ${formatDay(from)}`;
  return to ? `Up to ${formatDay(to)}` : 'All time';
}

function entryRow(entry: HistoryEntry, money: MoneyFormatter): PaperRow[] {
  const { record, document, date, balance } = entry;
  if (!document) return [];
  const { billed, paid } = billedAndPaid(entry);
  const number = numberLabel(document);
  const [text, detail] =
    'documentId' in record
      ? [rowName(record), joinDetails(number, rowDetail(record))]
      : [
          `Invoice ${number}`,
          joinDetails(
            document.orderTitle,
            `due ${formatDay(document.dueDate)}`,
          ),
        ];
  const figures = [billed, paid].map((each) => (each ? money(each) : ''));
  return [
    { cells: [formatDay(date), text, ...figures, money(balance)], detail },
  ];
}

export function statementPaper(
  { user, locale, today }: PaperContext,
  customer: Customer,
  { opening, entries, closing }: Statement,
  period: Period,
): Paper {
  const money = moneyFormatter(user.currency, locale);
  const figures = entries.map(billedAndPaid);
  const rows = entries.flatMap((entry) => entryRow(entry, money));
  if (rows.length === 0) {
    rows.push({
      cells: [
        '',
        'No invoices or payments in this period.',
        '',
        '',
        money(closing),
      ],
    });
  }
  // A period that has ended says nothing of what is owed today.
  const isCurrent = !period.to || period.to >= today;

  return renderPaper(user, {
    kind: 'Statement',
    reference: formatDay(today),
    recipientLabel: 'Prepared for',
    recipient: { name: customer.name, address: customer.address },
    facts: [{ label: 'Period', value: describePeriod(period) }],
    headline:
      closing < 0
        ? { label: 'Paid in advance', value: money(-closing) }
        : {
            label: isCurrent ? 'Left to pay' : 'Closing balance',
            value: money(closing),
          },
    table: {
      columns: [
        { heading: 'Date', style: 'date' },
        { heading: 'Details', style: 'text' },
        { heading: 'Billed', style: 'figure' },
        { heading: 'Paid', style: 'figure' },
        { heading: 'Balance', style: 'figure' },
      ],
      rows,
    },
    sums: [
      { label: 'Opening balance', value: money(opening) },
      { label: 'Billed', value: money(sumBy(figures, ({ billed }) => billed)) },
      { label: 'Paid', value: money(-sumBy(figures, ({ paid }) => paid)) },
      { label: 'Closing balance', value: money(closing), strong: true },
    ],
    remarks: [howToPay(user, closing)],
  });
}
