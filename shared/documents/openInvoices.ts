import { invoiceBalance, isLiveInvoice } from './invoiceBalance';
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
  documents
    // Most of a studio's invoices are settled, and need no sum.
    .filter((each) => each.status !== 'paid' && isLiveInvoice(each))
    .map((invoice) => ({
      invoice,
      outstanding: invoiceBalance(invoice, rowsOf(invoice.id)).outstanding,
    }))
    .filter(({ outstanding }) => outstanding > 0);
