import { dequal } from 'dequal';
import {
  DUE_TOO_EARLY,
  isDueTooEarly,
  type DocumentDates,
} from '../rules/documents/documentDates';
import { priceOf } from '../rules/documents/documentTotal';
import {
  checkInstalments,
  trimInstalments,
} from '../rules/documents/instalments';
import { paperDetailsOf } from '../rules/documents/paperDetails';
import { invalid, Refusal } from '../helpers/errors/Refusal';
import { billToOf } from '../rules/people/payers';
import type { DocumentStatus } from '../model/records/kinds';
import type { BillingDocument, BillTo } from '../model/records/types';
import { checkPricing, checkTotal } from '../rules/checkAmounts';
import { confirmSettledPrice } from './confirmPrice';
import { findOrigin, isConverted } from './documentOrigin';
import type { ResourceRules } from './ResourceRules';
import { settleInvoice } from './settleInvoice';
import type { WritePlan } from './WritePlan';

const differs = (wanted: BillTo | undefined, current: BillTo): boolean =>
  wanted !== undefined &&
  (wanted.name !== current.name || wanted.address !== current.address);

function checkDates(dates: DocumentDates, before?: DocumentDates): void {
  if (isDueTooEarly(dates, before)) throw invalid('dueDate', DUE_TOO_EARLY);
}

/** Instalments that this write sets must fit. Those that were there already give way. */
export function priced(
  plan: WritePlan,
  draft: Omit<BillingDocument, 'total' | 'tax'>,
  setsInstalments: boolean,
): BillingDocument {
  checkPricing(draft);
  const document = { ...draft, ...priceOf(draft, plan.digits) };
  checkTotal(document.total);
  if (setsInstalments) checkInstalments(document);
  return { ...document, instalments: trimInstalments(document) };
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

/** Takes a sent document's details when it is first sent, and again when the user asks. */
async function withIssuedDetails(
  plan: WritePlan,
  document: BillingDocument,
  before: BillingDocument,
): Promise<BillingDocument> {
  const { issued, sentAt, orderId, refreshedAt, total } = document;
  const keeps = issued !== null && refreshedAt === before.refreshedAt;
  if (!sentAt || (keeps && total === before.total)) return document;

  const { source } = plan;
  const order = orderId ? await source.get('orders', orderId) : undefined;
  const siblings = order
    ? await source.list('documents', 'orderId', order.id)
    : [];
  const details = paperDetailsOf(document, order, siblings, source.user);
  if (!keeps) {
    const orderTitle = order?.title ?? document.orderTitle;
    return { ...document, orderTitle, issued: details };
  }
  // With a new total, the old account of the whole order would not add up.
  return { ...document, issued: { ...issued, part: details.part } };
}

const isRepricedOrDeclined = (
  quotation: BillingDocument,
  before: BillingDocument,
): boolean =>
  quotation.total !== before.total ||
  quotation.tax !== before.tax ||
  (quotation.status === 'declined' && before.status !== 'declined');

export const documentRules: ResourceRules<'documents'> = {
  async create(plan, input) {
    const { fixed, suggested } = await findOrigin(plan, input);
    const customer = billToOf(
      await plan.require('customers', fixed.customerId),
    );
    const draft = { billTo: customer, ...suggested, ...input, ...fixed };
    checkDates(draft);
    const document = priced(
      plan,
      { ...draft, billToFixed: differs(draft.billTo, customer) },
      input.instalments !== undefined,
    );
    if (document.kind === 'quotation') return plan.put('documents', document);
    plan.put('documents', settleInvoice(plan, document, [], 'invoice'));
    await confirmSettledPrice(plan, document.orderId);
  },

  async update(plan, current, { status, paidBeforeVoid, ...patch }) {
    if (current.status === 'void') {
      const isTaken =
        status === 'void' || (status === 'sent' && current.sentAt !== null);
      if (isTaken && Object.keys(patch).length === 0) return;
      throw new Refusal('document_void');
    }
    const edited = { ...current, ...patch };
    if (status === 'void' && paidBeforeVoid)
      edited.paidBeforeVoid = paidBeforeVoid;
    checkDates(edited, current);
    edited.billToFixed ||= differs(patch.billTo, current.billTo);
    const document = await withIssuedDetails(
      plan,
      priced(
        plan,
        status ? withStatus(plan, edited, status) : edited,
        !dequal(edited.instalments, current.instalments),
      ),
      current,
    );

    if (document.kind === 'quotation') {
      if (
        isRepricedOrDeclined(document, current) &&
        (await isConverted(plan, current))
      ) {
        throw new Refusal('already_converted');
      }
      return plan.put('documents', document);
    }
    const rows = await plan.source.list('payments', 'documentId', current.id);
    plan.put('documents', settleInvoice(plan, document, rows, 'invoice'));
    if (document.total !== current.total || status === 'void') {
      await confirmSettledPrice(plan, document.orderId);
    }
  },

  async remove(plan, document) {
    if (document.status !== 'draft') throw new Refusal('not_a_draft');
    await plan.remove('documents', document);
  },
};
