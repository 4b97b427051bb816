import type { Milli } from '../../helpers/money/amount';
import { amountCredited, amountPaid } from '../payments/rowFigures';
import type { DocumentStatus } from '../../model/records/kinds';
import { DOCUMENT_STATUS_LABELS } from '../../model/records/labels';
import type { BillingDocument, Payment } from '../../model/records/types';

export interface InvoiceBalance {
  /** Payments less refunds. */
  paid: Milli;
  credited: Milli;
  outstanding: Milli;
}

/** True for an invoice that counts towards a customer's totals. */
export const isLiveInvoice = ({ kind, status }: BillingDocument): boolean =>
  kind === 'invoice' && status !== 'void';

/** True for an invoice that its client has, and has not settled. */
export const isAwaitingPayment = ({ kind, status }: BillingDocument): boolean =>
  kind === 'invoice' && (status === 'sent' || status === 'partially_paid');

/** True for an invoice with something left to pay, drafts included. The status tells, so no rows are needed. */
export const hasOutstanding = (document: BillingDocument): boolean =>
  isLiveInvoice(document) && document.status !== 'paid' && document.total > 0;

/** `rows` are the invoice's own. A quotation or a void invoice has nothing outstanding. */
export function invoiceBalance(
  invoice: BillingDocument,
  rows: readonly Payment[],
): InvoiceBalance {
  let paid = 0;
  let credited = 0;
  for (const row of rows) {
    paid += amountPaid(row);
    credited += amountCredited(row);
  }
  const outstanding = isLiveInvoice(invoice)
    ? invoice.total - credited - paid
    : 0;
  return { paid, credited, outstanding };
}

export function invoiceStatus(
  invoice: BillingDocument,
  rows: readonly Payment[],
): DocumentStatus {
  if (invoice.status === 'void') return 'void';
  if (invoice.sentAt === null && rows.length === 0) return 'draft';
  const { paid, outstanding } = invoiceBalance(invoice, rows);
  if (outstanding === 0) return 'paid';
  return paid > 0 ? 'partially_paid' : 'sent';
}

/** A document as it will stand once its client has it. */
export const asSent = (document: BillingDocument): BillingDocument => ({
  ...document,
  status: document.status === 'draft' ? 'sent' : document.status,
  sentAt: document.sentAt ?? document.updatedAt,
});

export function documentStatusLabel(
  document: BillingDocument,
  { paid, credited }: InvoiceBalance,
): string {
  if (document.status !== 'paid' || credited === 0) {
    return DOCUMENT_STATUS_LABELS[document.status];
  }
  return paid === 0 ? 'Credited' : 'Part paid, part credited';
}
