import { sumBy, type Milli } from '../money/amount';
import type { BillingDocument, DocumentLine } from '../records/types';
import { netAmount } from './documentTotal';
import { isLiveInvoice } from './invoiceBalance';

export interface Prefill {
  lines: Omit<DocumentLine, 'id' | 'contents'>[];
  discount: Milli;
}

export const copyLines = ({ lines, discount }: Prefill): Prefill => ({
  lines: lines.map(({ description, qty, unitPrice }) => ({
    description,
    qty,
    unitPrice,
  })),
  discount,
});

/** The part of an order or quotation that the order's invoices do not cover, before tax. */
export const notYetInvoiced = (
  source: Prefill,
  orderDocuments: readonly BillingDocument[],
): Milli =>
  Math.max(
    0,
    netAmount(source) - sumBy(orderDocuments.filter(isLiveInvoice), netAmount),
  );

/** A new invoice's lines, from an order or a quotation. After a retainer it bills only the rest. */
export function prefillInvoice(
  source: Prefill,
  orderTitle: string,
  orderDocuments: readonly BillingDocument[],
): Prefill {
  if (!orderDocuments.some(isLiveInvoice)) return copyLines(source);
  const unitPrice = notYetInvoiced(source, orderDocuments);
  return {
    lines: [{ description: `Balance: ${orderTitle}`, qty: 1, unitPrice }],
    discount: 0,
  };
}
