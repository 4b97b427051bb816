import { isLiveInvoice } from '../rules/documents/invoiceBalance';
import { invalid, Refusal } from '../helpers/errors/Refusal';
import type { BillingDocument } from '../model/records/types';
import type { CreateInput } from '../model/requests/bodies';
import type { WritePlan } from './WritePlan';

/** What a new document takes from its order or its quotation. */
interface Origin {
  fixed: Pick<BillingDocument, 'customerId' | 'orderId' | 'orderTitle'>;
  /** Taken where the create leaves it out. */
  suggested: Pick<
    BillingDocument,
    'taxRate' | 'taxIncluded' | 'notes' | 'instalments'
  > &
    Partial<Pick<BillingDocument, 'billTo'>>;
}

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
  const { taxRate, taxIncluded, notes, instalments, billTo } = quotation;
  const order = orderId ? await plan.source.get('orders', orderId) : undefined;
  const orderTitle = order?.title ?? quotation.orderTitle;
  return {
    fixed: { customerId, orderId, orderTitle },
    suggested: { taxRate, taxIncluded, notes, instalments, billTo },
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
  if (!orderId) throw invalid('orderId', 'Choose an order.');
  const order = await plan.require('orders', orderId, 'orderId');
  return {
    fixed: { customerId: order.customerId, orderId, orderTitle: order.title },
    suggested: {
      taxRate: order.taxRate ?? plan.source.user.defaultTaxRate,
      taxIncluded: order.taxIncluded,
      notes: '',
      instalments: [],
    },
  };
}
