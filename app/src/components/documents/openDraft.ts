import type { Day } from '@pbm/shared/helpers/dates/day';
import {
  draftForOrder,
  draftFromQuotation,
  draftOf,
  type DocumentDraft,
  type DraftRecords,
} from '@pbm/shared/rules/documents/documentDraft';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { billToOf } from '@pbm/shared/rules/people/payers';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import { catalogueOf, orderRecords } from '../orders/orderRecords';

/** The editor's address: a document to edit, a quotation and its effect on the price, or an order and a kind. */
export type DocumentParams = Partial<
  Record<'id' | 'quotationId' | 'effect' | 'orderId' | 'kind', string>
>;

export interface OpenedDraft {
  draft: DocumentDraft;
  records: DraftRecords;
  customerId: string;
}

export function recordsAround(
  studio: Studio,
  { orderId, customerId, orderTitle }: BillingDocument,
): DraftRecords {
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

export function openDraft(
  studio: Studio,
  { id, quotationId, effect, orderId = '', kind }: DocumentParams,
  today: Day,
): OpenedDraft | undefined {
  const document = studio.get('documents', id ?? quotationId ?? '');
  if (document) {
    const records = recordsAround(studio, document);
    const known = effect === 'replace' || effect === 'add' ? effect : undefined;
    const draft = id
      ? draftOf(document)
      : draftFromQuotation(records, document, known, today);
    return { draft, records, customerId: document.customerId };
  }

  const order = studio.get('orders', orderId);
  const customer = studio.get('customers', order?.customerId ?? '');
  if (!order || !customer) return undefined;
  const records = orderRecords(studio, order);
  const wanted = kind === 'quotation' ? kind : 'invoice';
  const draft = draftForOrder(records, wanted, billToOf(customer), today);
  return { draft, records, customerId: customer.id };
}

/** With any invoice that another device has made since the editor opened, so that billing twice asks first. */
export const withLatestDocuments = (
  studio: Studio,
  records: DraftRecords,
): DraftRecords =>
  records.order
    ? {
        ...records,
        documents: studio.list('documents', 'orderId', records.order.id),
      }
    : records;
