import { formatDay } from '../../helpers/dates/formatDate';
import { taxShare } from '../../rules/documents/documentTotal';
import {
  invoiceBalance,
  isLiveInvoice,
} from '../../rules/documents/invoiceBalance';
import {
  rowsByInvoice,
  type MoneyRecords,
} from '../../rules/standing/customerFigures';
import { customerStatement } from '../history/customerStatement';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { currencyDigits } from '../../helpers/money/currency';
import { formatRate, moneyFormatter } from '../../helpers/money/formatMoney';
import {
  amountCredited,
  amountHeld,
  heldIn,
} from '../../rules/payments/rowFigures';
import type { Transfer } from '../../rules/payments/transfers';
import { numberLabel } from '../../model/records/labels';
import type { BillingDocument } from '../../model/records/types';
import type { PaperContext } from './Paper';
import type { PaperPanel, Sum } from './PaperContent';

/** The tax within what was credited, which the client's books need as much as the studio's. */
export function creditedTaxSums(
  { user, locale }: PaperContext,
  rows: Transfer,
  invoice: BillingDocument,
): Sum[] {
  const credited = sumBy(rows, amountCredited);
  if (credited === 0 || invoice.tax === 0) return [];
  const money = moneyFormatter(user.currency, locale);
  const tax = taxShare(invoice, credited, currencyDigits(user.currency));
  const taxName = invoice.issued?.taxName || user.taxName || 'Tax';
  return [
    { label: 'Before tax', value: money(credited - tax) },
    {
      label: `${taxName} at ${formatRate(invoice.taxRate, locale)}`,
      value: money(tax),
    },
    { label: 'Total credited', value: money(credited), strong: true },
  ];
}

/**
 * Where a transfer's invoices and their orders stand today. The payer may not be the
 * customer, so it says nothing of other orders.
 */
export function receiptStanding(
  { user, locale, today }: PaperContext,
  rows: Transfer,
  invoices: readonly BillingDocument[],
  records: MoneyRecords,
): { panels: PaperPanel[]; outstanding: Milli } {
  const money = moneyFormatter(user.currency, locale);
  const rowsOf = rowsByInvoice(records.payments);
  const live = invoices.filter(isLiveInvoice).map((invoice) => {
    const own = rowsOf.get(invoice.id) ?? [];
    return { invoice, own, ...invoiceBalance(invoice, own) };
  });
  const outstanding = sumBy(live, (each) => each.outstanding);

  const sums: Sum[] = live.flatMap(({ invoice, own, ...balance }): Sum[] => {
    const left = money(balance.outstanding);
    if (live.length > 1) {
      return [{ label: `Left on ${numberLabel(invoice)}`, value: left }];
    }
    return [
      { label: 'Invoice total', value: money(invoice.total) },
      ...(balance.credited > 0
        ? [{ label: 'Less credited', value: money(balance.credited) }]
        : []),
      {
        label: own.some(({ kind }) => kind === 'refund')
          ? 'Less paid to date, after refunds'
          : 'Less paid to date',
        value: money(balance.paid),
      },
      { label: 'Left on this invoice', value: left, strong: true },
    ];
  });

  const orderIds = new Set(
    live.flatMap(({ invoice }) => invoice.orderId ?? []),
  );
  const onOrders = sumBy([...orderIds], (orderId) => {
    const { closing, toInvoice } = customerStatement(
      records,
      { orderId },
      user,
    );
    return closing + toInvoice;
  });
  const onInvoices = sumBy(live, (each) =>
    each.invoice.orderId ? each.outstanding : 0,
  );
  if (onOrders > onInvoices) {
    sums.push({
      label: `Left to pay on the whole ${orderIds.size > 1 ? 'of these orders' : 'order'}`,
      value: money(onOrders),
      strong: true,
    });
  }
  if (rows.some((row) => amountHeld(row) !== 0)) {
    sums.push({
      label: 'Held for you',
      value: money(heldIn(records.payments)),
    });
  }
  const heading = `As of ${formatDay(today)}`;
  return { panels: sums.length > 0 ? [{ heading, sums }] : [], outstanding };
}
