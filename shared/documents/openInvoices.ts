import { hasOutstanding, invoiceBalance } from './invoiceBalance';
import type { Milli } from '../money/amount';
import type { BillingDocument, Payment } from '../records/types';

export interface OpenInvoice {
  invoice: BillingDocument;
  outstanding: Milli;
}

/** Every invoice with something left to pay: drafts and hidden customers' too. */
export const openInvoices = (
  documents: readonly BillingDocument[],
  rowsOf: (documentId: string) => readonly Payment[],
): OpenInvoice[] =>
  documents.filter(hasOutstanding).map((invoice) => ({
    invoice,
    outstanding: invoiceBalance(invoice, rowsOf(invoice.id)).outstanding,
  }));
