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
import { letterheadOf, savedTerms } from '../rules/documents/letterhead';
import { invalid, Refusal } from '../helpers/errors/Refusal';
import {
  billToOf,
  haveSameName,
  partyOf,
  type Parties,
} from '../rules/people/payers';
import type { DocumentStatus } from '../model/records/kinds';
import type { BillingDocument, BillTo } from '../model/records/types';
import { checkPricing, checkTotal } from '../rules/checkAmounts';
import { confirmSettledPrice } from './confirmPrice';
import {
  attachToOrder,
  findOrigin,
  isConverted,
  partiesOf,
} from './documentOrigin';
import type { ResourceRules } from './ResourceRules';
import { settleInvoice } from './settleInvoice';
import type { WritePlan } from './WritePlan';

/** A payer whose party is left out is who they were if their name stays, and else whoever has that name. */
function withParty(billTo: BillTo, parties: Parties, before?: BillTo): BillTo {
  const stays = before && !billTo.party && haveSameName(billTo, before);
  return { ...billTo, party: partyOf(stays ? before : billTo, parties) };
}

async function withPayer(
  plan: WritePlan,
  document: BillingDocument,
  wanted: BillTo,
): Promise<BillingDocument> {
  const parties = await partiesOf(plan, document.customerId);
  const before = withParty(document.billTo, parties);
  const billTo = withParty(wanted, parties, before);
  const billToFixed = document.billToFixed || !dequal(billTo, before);
  return { ...document, billTo, billToFixed };
}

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
  { source }: WritePlan,
  document: BillingDocument,
  before: BillingDocument,
): Promise<BillingDocument> {
  const { sentAt, orderId, refreshedAt } = document;
  if (!sentAt || (before.sentAt && refreshedAt === before.refreshedAt))
    return document;
  const order = orderId ? await source.get('orders', orderId) : undefined;
  const orderTitle = order?.title ?? document.orderTitle;
  return { ...document, orderTitle, issued: letterheadOf(source.user) };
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
    const parties = await partiesOf(plan, fixed.customerId);
    const customer = billToOf(parties.customer);
    const terms = savedTerms(plan.source.user, input.kind);
    const draft = { billTo: customer, terms, ...suggested, ...input, ...fixed };
    const billTo = withParty(draft.billTo, parties);
    if (!plan.context.imported) checkDates(draft);
    const document = priced(
      plan,
      { ...draft, billTo, billToFixed: !dequal(billTo, customer) },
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
    const { billTo, orderId = current.orderId, ...values } = patch;
    let edited = await attachToOrder(plan, { ...current, ...values }, orderId);
    if (billTo) edited = await withPayer(plan, edited, billTo);
    if (status === 'void' && paidBeforeVoid)
      edited.paidBeforeVoid = paidBeforeVoid;
    if (!plan.context.imported) checkDates(edited, current);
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
    if (
      document.total !== current.total ||
      orderId !== current.orderId ||
      status === 'void'
    ) {
      await confirmSettledPrice(plan, document.orderId);
    }
  },

  async remove(plan, document) {
    if (document.status !== 'draft' && !plan.context.imported)
      throw new Refusal('not_a_draft');
    await plan.remove('documents', document);
  },
};
