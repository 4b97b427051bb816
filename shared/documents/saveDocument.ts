import { orderEdits, toolsOf } from '../orders/OrderRecords';
import { moveToHeld } from '../payments/heldEdits';
import type { BillingDocument, Payment } from '../records/types';
import { recordToWire } from '../records/wire';
import { updatesTo, type RecordEdit } from '../writes/RecordEdit';
import {
  amountOf,
  composePricing,
  type EnteredPricing,
  type Share,
} from './composeDocument';
import {
  withOrder,
  type DocumentContent,
  type DocumentDraft,
  type DraftRecords,
} from './documentDraft';
import { parseNumber } from './documentNumber';
import { priceOf } from './documentTotal';
import { invoiceBalance } from './invoiceBalance';
import type { Ask, SaveQuestion } from './SaveQuestion';
import { settlePrice } from './settlePrice';

export interface EnteredDocument
  extends
    EnteredPricing,
    Pick<DocumentContent, 'issueDate' | 'dueDate' | 'notes' | 'billTo'> {
  instalments: (Share & { id: string; dueDate: string })[];
}

interface SaveOptions {
  /** For a new document, or a copy. */
  id: string;
  /** The payments, refunds and credits on the invoice that is edited. */
  rows: readonly Payment[];
  ask: Ask;
}

/** The question for a numbered draft whose issue date has left its number's year. */
function yearQuestion(
  existing: BillingDocument | undefined,
  issueDate: string,
): SaveQuestion | null {
  if (existing?.status !== 'draft' || !existing.orderId) return null;
  const { number } = existing;
  const numbered = parseNumber(number ?? '');
  const year = Number(issueDate.slice(0, 4));
  const hasMoved = !existing.issueDate.startsWith(`${year}-`);
  return number && numbered && hasMoved && numbered.year !== year
    ? { about: 'year', number, year }
    : null;
}

/**
 * The edits that save the editor as a document, with what they do to its order.
 * Null when the user goes back to the editor. The order comes first, so that a sent paper sees its new price.
 */
export async function saveDocument(
  records: DraftRecords,
  draft: DocumentDraft,
  entered: EnteredDocument,
  { id, rows, ask }: SaveOptions,
): Promise<RecordEdit[] | null> {
  const { kind, existing, quotation } = draft;
  const { digits } = toolsOf(records);
  const composed = composePricing(records, draft, entered);
  const { total } = priceOf(composed.pricing, digits);
  const isInvoice = kind === 'invoice';
  if (isInvoice && total === 0 && existing?.total !== 0) {
    if (!(await ask({ about: 'zero' }))) return null;
  }

  const { paid, credited } = existing
    ? invoiceBalance(existing, rows)
    : { paid: 0, credited: 0 };
  const overpaid = Math.min(paid, paid + credited - total);
  if (overpaid > 0 && !(await ask({ about: 'held', amount: overpaid })))
    return null;

  const found = withOrder(records);
  let { order } = composed;
  if (
    found &&
    order?.lines.length &&
    isInvoice &&
    order.status !== 'cancelled'
  ) {
    const isPart = entered.part !== undefined;
    order = await settlePrice(found, draft, composed, order, isPart, ask);
    if (!order) return null;
  }
  if (order?.status === 'enquiry' && draft.books) {
    order = { ...order, status: 'booked' };
  }
  const ofOrder = found && order ? orderEdits(found, order) : [];

  const { issueDate, dueDate, notes, billTo } = entered;
  const content: DocumentContent = {
    ...composed.pricing,
    issueDate,
    dueDate,
    notes,
    billTo,
    instalments: entered.instalments.map((each) => ({
      id: each.id,
      dueDate: each.dueDate,
      amount: amountOf(each, total, digits),
    })),
  };
  const question = yearQuestion(existing, issueDate);
  const isCopy = question ? await ask(question) : false;
  if (isCopy === null) return null;
  if (existing && !isCopy) {
    const held = moveToHeld(rows, overpaid, { digits, idOf: records.newId });
    return [
      ...ofOrder,
      ...held,
      ...updatesTo('documents', existing, content, digits),
    ];
  }
  const body = {
    ...recordToWire('documents', content, digits),
    kind,
    orderId: records.order?.id ?? null,
    sourceQuotationId: quotation?.id ?? existing?.sourceQuotationId ?? null,
  };
  const removal: RecordEdit[] = existing
    ? [{ op: 'delete', resource: 'documents', id: existing.id }]
    : [];
  return [
    ...ofOrder,
    ...removal,
    { op: 'create', resource: 'documents', id, body },
  ];
}
