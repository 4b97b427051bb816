import { asWords } from '../../helpers/asWords';
import {
  DOCUMENT_STATUSES,
  ORDER_STATUSES,
  PAYMENT_METHODS,
  type DocumentKind,
  type PaymentKind,
} from './kinds';
import type { BillingDocument } from './types';

const labelsOf = <T extends string>(values: readonly T[]): Record<T, string> =>
  Object.fromEntries(values.map((each) => [each, asWords(each)])) as Record<
    T,
    string
  >;

export const ORDER_STATUS_LABELS = labelsOf(ORDER_STATUSES);
export const DOCUMENT_STATUS_LABELS = labelsOf(DOCUMENT_STATUSES);
export const METHOD_LABELS = labelsOf(PAYMENT_METHODS);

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

export const numberLabel = (document: BillingDocument): string =>
  document.number ?? 'Number pending';
