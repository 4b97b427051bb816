import { addDays, type Day } from '@pbm/shared/dates/day';
import { isLiveInvoice } from '@pbm/shared/documents/invoiceBalance';
import {
  copyLines,
  prefillInvoice,
  type Prefill,
} from '@pbm/shared/documents/prefill';
import type { DocumentKind } from '@pbm/shared/records/kinds';
import type { BillingDocument, BillTo } from '@pbm/shared/records/types';
import type { Studio } from '@/sync/Studio';

/** The editor's address: a document to edit, a quotation to convert, or an order and a kind. */
export type DocumentParams = Partial<
  Record<'id' | 'quotationId' | 'orderId' | 'kind', string>
>;

/** What the editor opens with. */
export interface DocumentDraft
  extends
    Pick<
      BillingDocument,
      | 'kind'
      | 'orderId'
      | 'orderTitle'
      | 'sourceQuotationId'
      | 'issueDate'
      | 'dueDate'
      | 'taxRate'
      | 'notes'
    >,
    Prefill {
  id?: string;
  billTo?: BillTo;
  /** The order has invoices already, so only the rest is pre-filled. */
  isBalance?: boolean;
}

const DAYS_UNTIL_DUE: Record<DocumentKind, number> = {
  invoice: 14,
  quotation: 30,
};

export function documentDraft(
  studio: Studio,
  params: DocumentParams,
  today: Day,
): DocumentDraft | undefined {
  if (params.id) return studio.get('documents', params.id);

  const quotation = studio.get('documents', params.quotationId ?? '');
  const order = studio.get(
    'orders',
    quotation?.orderId ?? params.orderId ?? '',
  );
  const source = quotation ?? order;
  if (!source) return undefined;

  const kind =
    !quotation && params.kind === 'quotation' ? 'quotation' : 'invoice';
  const orderTitle = order?.title ?? quotation?.orderTitle ?? '';
  // Once an order is deleted, its title is all that ties its documents together.
  const earlier = studio
    .list('documents', 'customerId', source.customerId)
    .filter(
      (each) =>
        each.orderId === (order?.id ?? null) && each.orderTitle === orderTitle,
    );
  return {
    kind,
    orderId: order?.id ?? null,
    orderTitle,
    sourceQuotationId: quotation?.id ?? null,
    issueDate: today,
    dueDate: addDays(today, DAYS_UNTIL_DUE[kind]),
    taxRate: quotation?.taxRate ?? studio.user.defaultTaxRate,
    notes: '',
    isBalance: kind === 'invoice' && earlier.some(isLiveInvoice),
    ...(kind === 'invoice'
      ? prefillInvoice(source, orderTitle, earlier)
      : copyLines(source)),
  };
}
