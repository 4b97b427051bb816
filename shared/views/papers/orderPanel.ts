import { countOf } from '../../helpers/countOf';
import { formatDay } from '../../helpers/dates/formatDate';
import { LIMITS } from '../../helpers/limits';
import { sumBy } from '../../helpers/money/amount';
import { moneyFormatter } from '../../helpers/money/formatMoney';
import type { BillingDocument, Order } from '../../model/records/types';
import { isLiveInvoice } from '../../rules/documents/invoiceBalance';
import { orderAsLines, withQuantity } from '../../rules/documents/orderAsLines';
import {
  invoicesOf,
  stillToInvoice,
  unbilled,
} from '../../rules/orders/orderBilling';
import { CUSTOMER, partyOf } from '../../rules/people/payers';
import type { CustomerFile } from '../../rules/standing/customerFigures';
import { standingOf } from '../../rules/standing/standing';
import {
  heldAndResult,
  unlessZero,
  type StandingLine,
} from '../history/standingLines';
import { asSums } from './asSums';
import type { PaperContext } from './Paper';
import type { PaperPanel } from './PaperContent';

// A reminder of the order, which must not outgrow the invoice that it stands beside.
const MOST_LISTED = 10;

function whatWasBought({ lines }: Order): string {
  const names = orderAsLines(lines).map(({ qty, description, contents }) =>
    contents
      ? `${description} (${contents.replaceAll('\n', ', ')})`
      : withQuantity(qty, description),
  );
  const listed = names
    .slice(0, MOST_LISTED)
    .filter(({ length }) => length < LIMITS.textLength / (MOST_LISTED + 1));
  const more = names.length - listed.length;
  return listed.concat(more > 0 ? countOf(more, 'more item') : []).join('\n');
}

/** Where a part invoice stands in its order's price today. Null where the order's figures would not add up. */
export function orderPanel(
  { user, locale, today }: PaperContext,
  invoice: BillingDocument,
  order: Order,
  file: CustomerFile,
): PaperPanel | null {
  const addsUp =
    order.lines.length > 0 &&
    order.status !== 'cancelled' &&
    unbilled(order, file.documents, user) ===
      stillToInvoice(order, file.documents, user);
  if (!isLiveInvoice(invoice) || !addsUp) return null;

  const sent = invoicesOf(order, file.documents).filter(
    ({ status }) => status !== 'draft',
  );
  const standing = standingOf(file, user, {
    only: [order.id],
    forClient: true,
  });
  const { toInvoice, outstanding } = standing;
  // An invoice for the whole price needs no account of it.
  if (sent.length === 1 && toInvoice === 0) return null;

  const lines: StandingLine[] = [
    {
      label: 'Agreed total',
      amount: sumBy(sent, ({ total }) => total) + toInvoice,
    },
    ...sent.map(({ id, number, issueDate, total }) => ({
      label:
        id === invoice.id
          ? 'This invoice'
          : `${number ?? 'Invoice'}, ${formatDay(issueDate)}`,
      amount: total,
    })),
    { label: 'Still to invoice', amount: toInvoice, strong: true },
  ];
  // What the customer has paid or left with the studio is no other payer's business.
  if (partyOf(invoice.billTo, file) === CUSTOMER) {
    lines.push(
      ...unlessZero('Plus outstanding', outstanding),
      ...heldAndResult(standing),
    );
  }
  return {
    heading: `Your order, as of ${formatDay(today)}`,
    text: whatWasBought(order),
    sums: asSums(lines, moneyFormatter(user.currency, locale)),
  };
}
