import type { CustomerTotals } from '../history/customerTotals';
import type { Customer } from '../../model/records/types';
import { toCsv } from './toCsv';

const HEADINGS = [
  'Customer',
  'Phone',
  'E-mail',
  'Billed',
  'Paid',
  'Outstanding',
  'In drafts',
  'Overdue',
  'Overdue since',
  'Currency',
  'Hidden',
  'Held',
  'Still to invoice',
  'Left to pay',
];

export const balancesCsv = (
  rows: readonly { customer: Customer; totals: CustomerTotals }[],
  currency: string,
): string =>
  toCsv(
    HEADINGS,
    rows.map(({ customer, totals }) => [
      customer.name,
      customer.phone,
      customer.email,
      totals.billed,
      totals.paid,
      totals.outstanding,
      totals.unsent,
      totals.overdue,
      totals.overdueSince,
      currency,
      customer.deletedAt && 'Yes',
      totals.held,
      totals.toInvoice,
      totals.leftToPay,
    ]),
    currency,
  );
