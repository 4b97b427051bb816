import type { Day } from '@pbm/shared/helpers/dates/day';
import {
  compositionOf,
  type Composition,
  type ComposingRecords,
} from '@pbm/shared/rules/documents/composition';
import type {
  BillingDocument,
  Customer,
} from '@pbm/shared/model/records/types';
import {
  compositionForOrder,
  compositionFromQuotation,
} from '@pbm/shared/rules/documents/newComposition';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import { catalogueOf, orderRecords } from '../orders/orderRecords';
import { customerFile } from './customerFile';

/** The editor's address: a document to edit, a quotation and its effect on the price, or an order and a kind. */
export type DocumentParams = Partial<
  Record<'id' | 'quotationId' | 'effect' | 'orderId' | 'kind', string>
>;

export interface OpenedComposition {
  composition: Composition;
  records: ComposingRecords;
  /** Missing while a refused save is corrected whose customer has gone. */
  customer?: Customer;
}

export function recordsAround(
  studio: Studio,
  { orderId, customerId, orderTitle }: BillingDocument,
): ComposingRecords {
  const order = studio.get('orders', orderId ?? '');
  if (order) return orderRecords(studio, order);
  // Once an order is deleted, its title is all that ties its documents together.
  const documents = studio
    .list('documents', 'customerId', customerId)
    .filter((each) => !each.orderId && each.orderTitle === orderTitle);
  return {
    user: studio.user,
    documents,
    catalogue: catalogueOf(studio),
    newId,
  };
}

export function openComposition(
  studio: Studio,
  { id, quotationId, effect, orderId = '', kind }: DocumentParams,
  today: Day,
): OpenedComposition | undefined {
  const document = studio.get('documents', id ?? quotationId ?? '');
  if (document) {
    const records = recordsAround(studio, document);
    const customer = studio.get('customers', document.customerId);
    if (id) return { composition: compositionOf(document), records, customer };
    const parties = customerFile(studio, document.customerId);
    const known = effect === 'replace' || effect === 'add' ? effect : undefined;
    const composition = compositionFromQuotation(records, document, known, {
      parties,
      today,
    });
    return { composition, records, customer };
  }

  const order = studio.get('orders', orderId);
  if (!order) return undefined;
  const records = orderRecords(studio, order);
  const parties = customerFile(studio, order.customerId);
  const wanted = kind === 'quotation' ? kind : 'invoice';
  const composition = compositionForOrder(records, wanted, { parties, today });
  return { composition, records, customer: parties.customer };
}

/** With any invoice that another device has made since the editor opened, so that billing twice asks first. */
export const withLatestDocuments = (
  studio: Studio,
  records: ComposingRecords,
): ComposingRecords =>
  records.order
    ? {
        ...records,
        documents: studio.list('documents', 'orderId', records.order.id),
      }
    : records;
