import type {
  BillingDocument,
  BillTo,
  Payment,
} from '../../model/records/types';
import type { CustomerFile } from '../standing/customerFigures';
import { billToNamed, billToOf, haveSameName, payerKey } from './payers';

export const invoicesPaidBy = (
  rows: readonly Payment[],
  { documents }: CustomerFile,
): BillingDocument[] =>
  [...new Set(rows.map(({ documentId }) => documentId))].flatMap(
    (documentId) => documents.find(({ id }) => id === documentId) ?? [],
  );

/** Who sent a transfer: its `paidBy`, else the payer that all its invoices share, else the customer. */
export function transferPayer(
  rows: readonly Payment[],
  file: CustomerFile,
): BillTo {
  const billed = invoicesPaidBy(rows, file).map(({ billTo }) => billTo);
  const customer = billToOf(file.customer);
  const paidBy = rows[0]?.paidBy;
  if (paidBy) {
    const named = billToNamed(paidBy);
    return (
      [...billed, customer].find((each) => haveSameName(each, named)) ?? named
    );
  }
  const payers = new Set(billed.map((each) => payerKey(each, file)));
  return (payers.size === 1 && billed[0]) || customer;
}
