import { isLiveInvoice } from '../rules/documents/invoiceBalance';
import { invalid, Refusal } from '../helpers/errors/Refusal';
import type { BillingDocument } from '../model/records/types';
import type { CreateInput } from '../model/requests/bodies';
import type { WritePlan } from './WritePlan';
import { haveSameName, payerToday, type Parties } from '../rules/people/payers';

/** What a new document takes from its order or its quotation. */
interface Origin {
  fixed: Pick<BillingDocument, 'customerId' | 'orderId' | 'orderTitle'>;
  /** Taken where the create leaves it out. */
  suggested: Pick<
    BillingDocument,
    'taxRate' | 'taxIncluded' | 'notes' | 'reference' | 'instalments'
  > &
    Partial<Pick<BillingDocument, 'billTo' | 'terms'>>;
}

const BLANK = { notes: '', reference: null, instalments: [] };

export const partiesOf = async (
  plan: WritePlan,
  customerId: string,
): Promise<Parties> => ({
  customer: await plan.require('customers', customerId),
  merged: await plan.source.list('customers', 'mergedInto', customerId),
});

export async function isConverted(
  { source }: WritePlan,
  { id, customerId }: BillingDocument,
): Promise<boolean> {
  const documents = await source.list('documents', 'customerId', customerId);
  return documents.some(
    (each) => each.sourceQuotationId === id && isLiveInvoice(each),
  );
}

async function convertQuotation(plan: WritePlan, id: string): Promise<Origin> {
  const field = 'sourceQuotationId';
  const quotation = await plan.require('documents', id, field);
  if (quotation.kind !== 'quotation') {
    throw new Refusal('not_a_quotation', { field });
  }
  if (quotation.status === 'void') {
    throw new Refusal('document_void', { field });
  }
  if (await isConverted(plan, quotation)) {
    throw new Refusal('already_converted', { field });
  }
  plan.put('documents', { ...quotation, status: 'accepted' });

  const { customerId, orderId } = quotation;
  const { taxRate, taxIncluded, notes, reference, instalments } = quotation;
  const parties = await partiesOf(plan, customerId);
  // The customer may have been renamed since, or the order moved to another.
  const billTo = haveSameName(quotation.billTo, parties.customer)
    ? quotation.billTo
    : payerToday(quotation.billTo, parties);
  const order = orderId ? await plan.source.get('orders', orderId) : undefined;
  const orderTitle = order?.title ?? quotation.orderTitle;
  return {
    fixed: { customerId, orderId, orderTitle },
    suggested: { taxRate, taxIncluded, notes, reference, instalments, billTo },
  };
}

export async function findOrigin(
  plan: WritePlan,
  { kind, orderId, sourceQuotationId }: CreateInput<'documents'>,
): Promise<Origin> {
  if (sourceQuotationId) {
    if (kind === 'invoice') return convertQuotation(plan, sourceQuotationId);
    throw invalid('sourceQuotationId', 'A quotation converts to an invoice.');
  }
  const { imported = {} } = plan.context;
  if (!orderId && 'customerId' in imported && imported.customerId) {
    const { customerId, orderTitle = '' } = imported;
    return {
      fixed: { customerId, orderId, orderTitle },
      suggested: { ...BLANK, taxRate: 0, taxIncluded: false, terms: '' },
    };
  }
  if (!orderId) throw invalid('orderId', 'Choose an order.');
  const order = await plan.require('orders', orderId, 'orderId');
  return {
    fixed: { customerId: order.customerId, orderId, orderTitle: order.title },
    suggested: {
      taxRate: order.taxRate ?? plan.source.user.defaultTaxRate,
      taxIncluded: order.taxIncluded,
      ...BLANK,
    },
  };
}

/** Gives an invoice that has no order one of its customer's. No other document changes its order. */
export async function attachToOrder(
  plan: WritePlan,
  document: BillingDocument,
  orderId: string | null,
): Promise<BillingDocument> {
  const field = 'orderId';
  if (orderId === document.orderId) return document;
  if (!orderId || document.orderId || document.kind !== 'invoice')
    throw new Refusal('field_fixed', { field });
  const order = await plan.require('orders', orderId, field);
  if (order.customerId !== document.customerId)
    throw invalid(field, "Choose an order of this invoice's customer.");
  const orderTitle = (document.sentAt && document.orderTitle) || order.title;
  return { ...document, orderId, orderTitle };
}
