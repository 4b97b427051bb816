import type { Day } from '../../helpers/dates/day';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { numberLabel } from '../../model/records/labels';
import type { BillingDocument, User } from '../../model/records/types';
import {
  invoiceBalance,
  isLiveInvoice,
} from '../../rules/documents/invoiceBalance';
import { openInvoicesOf } from '../../rules/documents/openInvoicesOf';
import { amountHeld, heldIn } from '../../rules/payments/rowFigures';
import type { Transfer } from '../../rules/payments/transfers';
import { CUSTOMER, partyOf, payerKey } from '../../rules/people/payers';
import {
  invoicesPaidBy,
  transferPayer,
} from '../../rules/people/transferPayer';
import {
  rowsByInvoice,
  type CustomerFile,
} from '../../rules/standing/customerFigures';
import { standingOf, type Standing } from '../../rules/standing/standing';
import {
  closingLines,
  unlessZero,
  type StandingLine,
} from '../history/standingLines';
import type { PaperContent } from './PaperContent';
import { paymentAskedFor } from './paymentAskedFor';

function invoiceLines(
  invoices: readonly BillingDocument[],
  { payments }: CustomerFile,
): { lines: StandingLine[]; outstanding: Milli } {
  const rowsOf = rowsByInvoice(payments);
  const live = invoices.filter(isLiveInvoice).map((invoice) => {
    const own = rowsOf.get(invoice.id) ?? [];
    return { invoice, own, ...invoiceBalance(invoice, own) };
  });
  const lines = live.flatMap(
    ({ invoice, own, paid, credited, outstanding }): StandingLine[] => {
      if (live.length > 1) {
        return [
          {
            label: `Outstanding on ${numberLabel(invoice)}`,
            amount: outstanding,
          },
        ];
      }
      const hasRefunds = own.some(({ kind }) => kind === 'refund');
      return [
        { label: 'Invoice total', amount: invoice.total },
        ...unlessZero('Less written off', credited),
        {
          label: `Less paid to date${hasRefunds ? ', after refunds' : ''}`,
          amount: paid,
        },
        {
          label: 'Outstanding on this invoice',
          amount: outstanding,
          strong: true,
        },
      ];
    },
  );
  return { lines, outstanding: sumBy(live, (each) => each.outstanding) };
}

const isFromCustomer = (rows: Transfer, file: CustomerFile): boolean =>
  partyOf(transferPayer(rows, file), file) === CUSTOMER;

function standingAround(
  invoices: readonly BillingDocument[],
  file: CustomerFile,
  user: User,
): Standing {
  const only = invoices.map(({ id, orderId }) => orderId ?? id);
  return standingOf(file, user, { only, forClient: true });
}

/** What a receipt goes on to ask for on its reader's own invoices, less the held money that it deducts. */
export function receiptPay(
  rows: Transfer,
  file: CustomerFile,
  user: User,
  today: Day,
): PaperContent['pay'] {
  const invoices = invoicesPaidBy(rows, file);
  const held = isFromCustomer(rows, file)
    ? standingAround(invoices, file, user).held
    : 0;
  const reader = payerKey(transferPayer(rows, file), file);
  const own = openInvoicesOf({ ...file, documents: invoices }, reader);
  return paymentAskedFor(own, file.payments, today, held);
}

/**
 * Where things stand after a transfer. The customer learns what is left on its invoices' orders.
 * Anyone else learns only of the invoices that they paid, and of what they gave to be held.
 */
export function receiptSums(
  rows: Transfer,
  file: CustomerFile,
  user: User,
): StandingLine[] {
  const invoices = invoicesPaidBy(rows, file);
  const { lines, outstanding } = invoiceLines(invoices, file);
  const held = heldIn(file.payments);
  if (!isFromCustomer(rows, file)) {
    const given = Math.max(0, heldIn(rows));
    return [
      ...lines,
      ...unlessZero('Held, not yet used', Math.min(held, given)),
    ];
  }
  if (invoices.length === 0) {
    return rows.some(amountHeld)
      ? [{ label: 'Held for you', amount: held }]
      : [];
  }
  const standing = standingAround(invoices, file, user);
  return [
    ...lines,
    ...unlessZero(
      'Outstanding on other invoices',
      standing.outstanding - outstanding,
    ),
    ...closingLines(standing),
  ];
}
