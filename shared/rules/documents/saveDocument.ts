import { dequal } from 'dequal';
import { invalid } from '../../helpers/errors/Refusal';
import type { Milli } from '../../helpers/money/amount';
import type { Pricing } from '../orders/changePrice';
import { orderEdits, toolsOf } from '../orders/OrderRecords';
import { moveToHeld } from '../payments/heldEdits';
import type { BillingDocument, Payment } from '../../model/records/types';
import { recordToWire } from '../../model/records/wire';
import { checkPricing } from '../checkAmounts';
import { updatesTo, type RecordEdit } from '../../model/requests/RecordEdit';
import {
  amountOf,
  composePricing,
  type EnteredPricing,
  type Share,
} from './composeDocument';
import {
  withOrder,
  type DocumentContent,
  type Composition,
  type ComposingRecords,
} from './composition';
import { DUE_TOO_EARLY, isDueTooEarly } from './documentDates';
import { parseNumber } from './documentNumber';
import { priceOf } from './documentTotal';
import { checkInstalments } from './instalments';
import { invoiceBalance } from './invoiceBalance';
import type { Ask, SaveQuestion } from './SaveQuestion';
import { settlePrice } from './settlePrice';
import { later } from '../../helpers/dates/day';
import { asBooked } from '../orders/bookEnquiries';

export interface EnteredDocument
  extends EnteredPricing, Omit<DocumentContent, keyof Pricing | 'instalments'> {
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

/** Refuses what the rules would, so that nobody answers questions about a document that cannot be saved. */
function checkedContent(
  { kind, existing }: Composition,
  entered: EnteredDocument,
  pricing: Pricing,
  digits: number,
): DocumentContent & { total: Milli } {
  const { issueDate, dueDate, notes, terms, reference, billTo } = entered;
  if (isDueTooEarly(entered, existing)) throw invalid('dueDate', DUE_TOO_EARLY);
  checkPricing(pricing);
  const { total } = priceOf(pricing, digits);
  const staysAsItWas = (each: { id: string; dueDate: string }): boolean =>
    existing?.issueDate === issueDate &&
    existing.instalments.some(
      (was) => was.id === each.id && was.dueDate === each.dueDate,
    );
  const instalments = entered.instalments.map((each) => ({
    id: each.id,
    // Nobody can be late with what they had not yet been asked for.
    dueDate: staysAsItWas(each) ? each.dueDate : later(each.dueDate, issueDate),
    amount: amountOf(each, total, digits),
  }));
  if (!dequal(instalments, existing?.instalments)) {
    checkInstalments({ kind, dueDate, total, instalments });
  }
  return {
    ...pricing,
    issueDate,
    dueDate,
    notes,
    terms,
    reference,
    billTo,
    instalments,
    total,
  };
}

/**
 * The edits that save the editor as a document, with what they do to its order.
 * Null when the user goes back to the editor.
 */
export async function saveDocument(
  records: ComposingRecords,
  composition: Composition,
  entered: EnteredDocument,
  { id, rows, ask }: SaveOptions,
): Promise<RecordEdit[] | null> {
  const { kind, existing, quotation } = composition;
  const { digits } = toolsOf(records);
  const composed = composePricing(records, composition, entered);
  const { total, ...content } = checkedContent(
    composition,
    entered,
    composed.pricing,
    digits,
  );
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
    order = await settlePrice(found, composition, composed, order, isPart, ask);
    if (!order) return null;
  }
  if (order && quotation) order = asBooked(order);
  const ofOrder = found && order ? orderEdits(found, order) : [];

  const question = yearQuestion(existing, content.issueDate);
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
