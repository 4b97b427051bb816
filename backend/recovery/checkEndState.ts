import { compareText } from '@pbm/shared/helpers/dates/day';
import { letterheadOf } from '@pbm/shared/rules/documents/letterhead';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { trimmedUnseen } from '@pbm/shared/writes/merge/trimmedUnseen';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { checkPricing } from '@pbm/shared/rules/checkAmounts';
import { priced } from '@pbm/shared/writes/documentRules';
import { settleInvoice } from '@pbm/shared/writes/settleInvoice';
import type { WritePlan } from '@pbm/shared/writes/WritePlan';
import { dequal } from 'dequal';
import type { EndState } from './EndState';
import { moveToSurvivors } from './followMerges';
import { followParents } from './repairLinks';

// Each history kept the rules by itself. Together they may not, as when a lost payment has been entered again by hand.

function refusalOf(check: () => unknown): Refusal | undefined {
  try {
    check();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** A document that release 0.1.0 sent keeps the studio's details as they are now, as in the database's upgrade. */
function withPaper(
  { source }: WritePlan,
  document: BillingDocument,
): BillingDocument {
  const { sentAt, issued, importId } = document;
  if (!sentAt || issued || importId) return document;
  return { ...document, issued: letterheadOf(source.user) };
}

function reprice(
  state: EndState,
  plan: WritePlan,
  merged: BillingDocument,
): void {
  const document = priced(plan, withPaper(plan, merged), false);
  state.set('documents', document.id, document);
  state.clashes.push(
    ...trimmedUnseen(merged.instalments, document, [], plan.digits),
  );
}

function checkPrices(state: EndState, plan: WritePlan): void {
  for (const resource of ['orders', 'documents'] as const) {
    for (const id of state.changed[resource].keys()) {
      const record = state.get(resource, id);
      if (!record) continue;
      const refusal = refusalOf(() =>
        'total' in record ? reprice(state, plan, record) : checkPricing(record),
      );
      if (refusal) state.leaveOut(resource, id, refusal);
    }
  }
}

type InvoiceFields = (keyof BillingDocument)[];

const VOIDING: InvoiceFields = ['status', 'paidBeforeVoid'];
// Instalments must fit the total and the dates, so they all go together.
const TERMS: InvoiceFields = [
  'lines',
  'discount',
  'taxRate',
  'taxIncluded',
  'total',
  'tax',
  'instalments',
  'issueDate',
  'dueDate',
];

/** Settles one customer's invoices and held money, leaving out the uploaded rows that do not fit. */
class CustomerCheck {
  private readonly state: EndState;
  private readonly plan: WritePlan;
  /** Each row as it is stored and as it was uploaded, newest first. */
  private readonly versions: Payment[];

  constructor(state: EndState, plan: WritePlan, versions: Payment[]) {
    this.state = state;
    this.plan = plan;
    this.versions = versions.sort((a, b) =>
      compareText(b.updatedAt, a.updatedAt),
    );
  }

  run(customerId: string, invoiceIds: Set<string>): void {
    let leftOut;
    // Leaving a row out changes what the invoices and the held money checked before it have.
    do {
      leftOut = this.state.leftOut.length;
      for (const id of invoiceIds) this.checkInvoice(id);
      this.checkHeld(customerId);
    } while (this.state.leftOut.length > leftOut);
    for (const id of invoiceIds) this.setStatus(id);
  }

  private checkInvoice(id: string): void {
    const invoice = this.state.get('documents', id);
    if (invoice?.kind !== 'invoice') return;
    const isOwn = (row: Payment): boolean => row.documentId === id;
    const check = (
      cause: Parameters<typeof settleInvoice>[3],
    ): Refusal | undefined =>
      refusalOf(() =>
        settleInvoice(this.plan, invoice, this.rows(isOwn), cause),
      );
    const refusal = check('invoice');
    if (!refusal) return;
    const row = this.newestUploaded(isOwn);
    if (row && invoice.status === 'void')
      this.leaveOut(row, new Refusal('document_void'));
    else if (row)
      this.leaveOut(
        row,
        check(this.state.get('payments', row.id) ?? 'removal') ?? refusal,
      );
    else if (this.state.changed.documents.has(id))
      this.leaveOutEdit(id, refusal);
  }

  /** Money recorded since rules out a voiding or a lower total. That the invoice was sent, and its other edits, stand. */
  private leaveOutEdit(id: string, reason: Refusal): void {
    const { state } = this;
    const [field, fields] =
      reason.code === 'void_needs_refund'
        ? ['status', VOIDING]
        : ['total', TERMS];
    if (!state.stored.documents.has(id) || state.isLeftOut(id, field)) {
      state.leaveOut('documents', id, reason);
      return;
    }
    state.leaveOutFields('documents', id, reason, fields);
    this.checkInvoice(id);
  }

  private checkHeld(customerId: string): void {
    if (heldIn(this.rows((row) => row.customerId === customerId)) >= 0) return;
    const row = this.newestUploaded((each) => heldIn([each]) !== 0);
    if (row) this.leaveOut(row, new Refusal('held_spent'));
  }

  private setStatus(id: string): void {
    const invoice = this.state.get('documents', id);
    if (invoice?.kind !== 'invoice') return;
    const rows = this.rows((row) => row.documentId === id);
    refusalOf(() =>
      this.state.set(
        'documents',
        id,
        settleInvoice(this.plan, invoice, rows, 'invoice'),
      ),
    );
  }

  private rows(test: (row: Payment) => boolean): Payment[] {
    const ids = new Set(this.versions.map(({ id }) => id));
    return Array.from(ids)
      .flatMap((id) => this.state.get('payments', id) ?? [])
      .filter(test);
  }

  /** A row that has only followed its customer's merge is the backend's own, and leaving it out would change no sum. */
  private isUploaded(id: string): boolean {
    const { changed, stored } = this.state;
    const [is, was] = [changed, stored].map(({ payments }) => ({
      ...payments.get(id),
      customerId: null,
    }));
    return changed.payments.has(id) && !dequal(is, was);
  }

  private newestUploaded(test: (row: Payment) => boolean): Payment | undefined {
    return this.versions.find((row) => test(row) && this.isUploaded(row.id));
  }

  /** The rows of one transfer stand or fall together. */
  private leaveOut({ id, transferId }: Payment, reason: Refusal): void {
    for (const row of this.versions) {
      const goes =
        row.id === id || (transferId && row.transferId === transferId);
      if (goes && this.isUploaded(row.id))
        this.state.leaveOut('payments', row.id, reason);
    }
  }
}

/** The one check of a recovery. It works out totals and statuses afresh, and leaves out what breaks a rule. */
export function checkEndState(state: EndState, plan: WritePlan): void {
  checkPrices(state, plan);
  const customers = new Map<
    string,
    { rows: Payment[]; invoiceIds: Set<string> }
  >();
  for (const resource of ['documents', 'payments'] as const) {
    for (const id of state.changed[resource].keys()) {
      for (const record of state.versionsOf(resource, id)) {
        const own = customers.get(record.customerId) ?? {
          rows: [],
          invoiceIds: new Set(),
        };
        const invoiceId = 'documentId' in record ? record.documentId : id;
        if (invoiceId) own.invoiceIds.add(invoiceId);
        customers.set(record.customerId, own);
      }
    }
  }
  for (const id of state.idsOf('payments')) {
    const versions = state.versionsOf('payments', id);
    // A merge or a move gives an invoice two customers, and under either it needs all its rows.
    const invoices = versions.flatMap(({ documentId }) =>
      documentId ? state.versionsOf('documents', documentId) : [],
    );
    const concerned = [...versions, ...invoices].map((each) => each.customerId);
    for (const customerId of new Set(concerned))
      customers.get(customerId)?.rows.push(...versions);
  }
  for (const [id, { rows, invoiceIds }] of customers) {
    new CustomerCheck(state, plan, rows).run(id, invoiceIds);
  }
  if (state.leftOut.length === 0) return;
  // What is left out is as it was stored again, and must still follow a merge or a move.
  moveToSurvivors(state);
  followParents(state);
}
