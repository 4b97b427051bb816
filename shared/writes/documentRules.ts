import { documentTotal } from '../documents/documentTotal';
import { isLiveInvoice } from '../documents/invoiceBalance';
import { invalid, Refusal } from '../errors/Refusal';
import type { DocumentStatus } from '../records/kinds';
import type { BillingDocument, BillTo, Payment } from '../records/types';
import type { CreateInput } from '../schemas/bodies';
import { checkPricing, checkTotal } from './checkAmounts';
import { billToOf } from './customerRules';
import type { ResourceRules } from './ResourceRules';
import { settleInvoice } from './settleInvoice';
import type { WritePlan } from './WritePlan';

type Origin = Pick<
  BillingDocument,
  'customerId' | 'orderId' | 'orderTitle' | 'taxRate'
>;

const differs = (wanted: BillTo | undefined, current: BillTo): boolean =>
  wanted !== undefined &&
  (wanted.name !== current.name || wanted.address !== current.address);

function putDocument(
  plan: WritePlan,
  draft: Omit<BillingDocument, 'total'>,
  rows: readonly Payment[],
): void {
  if (draft.dueDate < draft.issueDate) {
    throw invalid('dueDate', 'This cannot be before the issue date.');
  }
  checkPricing(draft);
  const document = { ...draft, total: documentTotal(draft, plan.digits) };
  checkTotal(document.total);
  plan.put(
    'documents',
    document.kind === 'invoice'
      ? settleInvoice(plan, document, rows, 'invoice')
      : document,
  );
}

async function convertQuotation(plan: WritePlan, id: string): Promise<Origin> {
  const field = 'sourceQuotationId';
  const quotation = await plan.require('documents', id, field);
  const { customerId, orderId, orderTitle, taxRate } = quotation;
  if (quotation.kind !== 'quotation') {
    throw new Refusal('not_a_quotation', { field });
  }
  if (quotation.status === 'void')
    throw new Refusal('document_void', { field });
  const siblings = await plan.source.list(
    'documents',
    'customerId',
    customerId,
  );
  if (siblings.some((each) => each[field] === id && isLiveInvoice(each))) {
    throw new Refusal('already_converted', { field });
  }
  plan.put('documents', { ...quotation, status: 'accepted' });
  return { customerId, orderId, orderTitle, taxRate };
}

async function findOrigin(
  plan: WritePlan,
  { kind, orderId, sourceQuotationId }: CreateInput<'documents'>,
): Promise<Origin> {
  if (sourceQuotationId) {
    if (kind === 'invoice') return convertQuotation(plan, sourceQuotationId);
    throw invalid('sourceQuotationId', 'A quotation converts to an invoice.');
  }
  if (!orderId) throw invalid('orderId', 'Choose an order.');
  const { customerId, title } = await plan.require(
    'orders',
    orderId,
    'orderId',
  );
  const taxRate = plan.source.user.defaultTaxRate;
  return { customerId, orderId, orderTitle: title, taxRate };
}

function withStatus(
  plan: WritePlan,
  document: BillingDocument,
  wanted: DocumentStatus,
): BillingDocument {
  switch (wanted) {
    case 'sent':
      return {
        ...document,
        status: document.status === 'draft' ? 'sent' : document.status,
        sentAt: document.sentAt ?? plan.at,
        billToFixed: true,
      };
    case 'void':
      return { ...document, status: 'void', billToFixed: true };
    case 'accepted':
    case 'declined':
      if (document.kind === 'quotation') return { ...document, status: wanted };
      throw new Refusal('not_a_quotation', { field: 'status' });
    case 'draft':
    case 'partially_paid':
    case 'paid':
      if (wanted === document.status) return document;
      throw new Refusal('status_derived', { field: 'status' });
  }
}

export const documentRules: ResourceRules<'documents'> = {
  async create(plan, input) {
    const origin = await findOrigin(plan, input);
    const billTo = billToOf(await plan.require('customers', origin.customerId));
    putDocument(
      plan,
      {
        billTo,
        billToFixed: differs(input.billTo, billTo),
        ...input,
        ...origin,
        taxRate: input.taxRate ?? origin.taxRate,
      },
      [],
    );
  },

  async update(plan, current, { status, ...patch }) {
    if (current.status === 'void') {
      const isTaken =
        status === 'void' || (status === 'sent' && current.sentAt !== null);
      if (isTaken && Object.keys(patch).length === 0) return;
      throw new Refusal('document_void');
    }
    const edited = { ...current, ...patch };
    edited.billToFixed ||= differs(patch.billTo, current.billTo);
    putDocument(
      plan,
      status ? withStatus(plan, edited, status) : edited,
      await plan.source.list('payments', 'documentId', current.id),
    );
  },

  async remove(plan, document) {
    if (document.status !== 'draft') throw new Refusal('not_a_draft');
    await plan.remove('documents', document);
  },
};
