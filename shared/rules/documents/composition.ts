import { type Milli } from '../../helpers/money/amount';
import type { Pricing, RatedOrder } from '../orders/changePrice';
import { ratedOrder, type OrderRecords } from '../orders/OrderRecords';
import type { DocumentKind } from '../../model/records/kinds';
import type { BillingDocument } from '../../model/records/types';
import { orderWithQuotation, type PriceEffect } from './quotations';

/** What the editor edits. */
export type DocumentContent = Pricing &
  Pick<
    BillingDocument,
    | 'issueDate'
    | 'dueDate'
    | 'instalments'
    | 'notes'
    | 'terms'
    | 'reference'
    | 'billTo'
  >;

/** What the editor opens with. */
export interface Composition {
  kind: DocumentKind;
  orderTitle: string;
  content: DocumentContent;
  /** The document that is edited, if it is not new. */
  existing?: BillingDocument;
  /** The quotation that is converted, and what it does to the price. */
  quotation?: BillingDocument;
  effect?: PriceEffect;
  /** What a new invoice is filled in with. Either can be billed in part instead. */
  covers?: 'whole' | 'rest';
}

export interface ComposingRecords extends Omit<OrderRecords, 'order'> {
  /** Left out once the order is deleted. `documents` are then those that share its title. */
  order?: OrderRecords['order'];
}

export const withOrder = (records: ComposingRecords): OrderRecords | null =>
  records.order ? { ...records, order: records.order } : null;

export const DAYS_UNTIL_DUE: Record<DocumentKind, number> = {
  invoice: 14,
  quotation: 30,
};

/** One line of `amount` with the tax in it, so that parts add up to the price exactly. */
export const partPricing = (
  { id, description }: { id: string; description: string },
  amount: Milli,
  taxRate: number,
): Pricing => ({
  lines: [{ id, description, qty: 1, unitPrice: amount, contents: '' }],
  discount: 0,
  taxRate,
  taxIncluded: true,
});

/** The order as the document will leave it, before anything is typed. */
export const orderAfter = (
  records: OrderRecords,
  { quotation, effect }: Pick<Composition, 'quotation' | 'effect'>,
): RatedOrder =>
  quotation
    ? orderWithQuotation(records, quotation, effect)
    : ratedOrder(records);

export const compositionOf = (existing: BillingDocument): Composition => ({
  kind: existing.kind,
  orderTitle: existing.orderTitle,
  content: existing,
  existing,
});
