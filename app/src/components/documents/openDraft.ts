import type { Day } from '@pbm/shared/helpers/dates/day';
import {
  draftOf,
  type DocumentDraft,
  type DraftRecords,
} from '@pbm/shared/rules/documents/documentDraft';
import type {
  BillingDocument,
  Customer,
} from '@pbm/shared/model/records/types';
import {
  draftForOrder,
  draftFromQuotation,
} from '@pbm/shared/rules/documents/newDraft';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import { catalogueOf, orderRecords } from '../orders/orderRecords';
import { customerFile } from './customerFile';

/** The editor's address: a document to edit, a quotation and its effect on the price, or an order and a kind. */
export type DocumentParams = Partial<
  Record<'id' | 'quotationId' | 'effect' | 'orderId' | 'kind', string>
>;

export interface OpenedDraft {
  draft: DocumentDraft;
  records: DraftRecords;
  /** Missing while a refused save is corrected whose customer has gone. */
  customer?: Customer;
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
    const customer = studio.get('customers', document.customerId);
    if (id) return { draft: draftOf(document), records, customer };
    const parties = customerFile(studio, document.customerId);
    const known = effect === 'replace' || effect === 'add' ? effect : undefined;
    const draft = draftFromQuotation(records, document, known, {
      parties,
      today,
    });
    return { draft, records, customer };
  }

  const order = studio.get('orders', orderId);
  if (!order) return undefined;
  const records = orderRecords(studio, order);
  const parties = customerFile(studio, order.customerId);
  const wanted = kind === 'quotation' ? kind : 'invoice';
  const draft = draftForOrder(records, wanted, { parties, today });
  return { draft, records, customer: parties.customer };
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
