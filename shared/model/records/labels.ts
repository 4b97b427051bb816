import type {
  DocumentKind,
  DocumentStatus,
  OrderStatus,
  PaymentKind,
  PaymentMethod,
} from './kinds';
import type { BillingDocument } from './types';

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  enquiry: 'Enquiry',
  booked: 'Booked',
  shot: 'Shot',
  editing: 'Editing',
  delivered: 'Delivered',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
  partially_paid: 'Partially paid',
  paid: 'Paid',
  void: 'Void',
};

export const KIND_LABELS: Record<
  DocumentKind | PaymentKind | 'order' | 'note',
  string
> = {
  order: 'Order',
  quotation: 'Quotation',
  invoice: 'Invoice',
  payment: 'Payment',
  refund: 'Refund',
  credit: 'Credit note',
  tip: 'Tip',
  note: 'Note',
};

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  card: 'Card',
  other: 'Other',
};

export const numberLabel = (document: BillingDocument): string =>
  document.number ?? 'Number pending';
