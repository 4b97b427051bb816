import { compareText } from '@pbm/shared/helpers/dates/day';
import { letterheadOf } from '@pbm/shared/rules/documents/letterhead';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import { trimmedUnseen } from '@pbm/shared/writes/merge/trimmedUnseen';
import { amountHeld, heldIn } from '@pbm/shared/rules/payments/rowFigures';
import type {
  BillingDocument,
  Payment,
  Customer,
} from '@pbm/shared/model/records/types';
import { checkPricing } from '@pbm/shared/rules/checkAmounts';
import { priced } from '@pbm/shared/writes/documentRules';
import { settleInvoice } from '@pbm/shared/writes/settleInvoice';
import type { WritePlan } from '@pbm/shared/writes/WritePlan';
import { dequal } from 'dequal';
import type { EndState } from './EndState';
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

// Each round goes through the whole account, so after these all that is in the way goes at once.
const CAREFUL_ROUNDS = 10;

/** The money rows of an end state. An uploaded change to one is left out, newest first, until the rest fit. */
class MoneyCheck {
  /** By invoice, customer and transfer: their rows, both as stored and as uploaded. */
  private readonly versions = new Map<string, Payment[]>();

  constructor(
    private readonly state: EndState,
    private readonly plan: WritePlan,
    private readonly atOnce: number,
  ) {
    const replaced = state
      .changes(['payments'])
      .flatMap(({ id }) => state.stored('payments', id) ?? []);
    for (const row of [...state.all('payments'), ...replaced]) {
      for (const id of [row.documentId, row.customerId, row.transferId])
        if (id) getOrAdd(this.versions, id, () => []).push(row);
    }
  }

  /** Gives an invoice its status, or else leaves out one thing that is in the way. Returns whether it did that. */
  settle(invoice: BillingDocument): boolean {
    const { state, plan } = this;
    const { id, status } = invoice;
    const rows = this.rowsOf(id).filter(({ documentId }) => documentId === id);
    const check = (
      cause: Parameters<typeof settleInvoice>[3],
    ): Refusal | undefined =>
      refusalOf(() =>
        state.set('documents', id, settleInvoice(plan, invoice, rows, cause)),
      );
    const refusal = check('invoice');
    if (!refusal) return false;
    const uploaded = this.uploadedTo(id);
    if (uploaded[0]) {
      const cause = state.get('payments', uploaded[0].id) ?? 'removal';
      const reason =
        status === 'void' ? new Refusal('document_void') : check(cause);
      return this.leaveOut(uploaded, reason ?? refusal);
    }

    // Money recorded since rules out a voiding or a lower total. That the invoice was sent, and its other edits, stand.
    const fields = refusal.code === 'void_needs_refund' ? VOIDING : TERMS;
    if (state.isLeftOut(id, fields[0])) return false;
    state.leaveOut('documents', id, refusal, fields);
    return true;
  }

  /** The same for what is held for a customer. */
  checkHeld({ id }: Customer): boolean {
    if (
      heldIn(this.rowsOf(id).filter(({ customerId }) => customerId === id)) >= 0
    )
      return false;
    const uploaded = this.uploadedTo(id).filter(amountHeld);
    return this.leaveOut(uploaded, new Refusal('held_spent'));
  }

  private rowsOf(id: string): Payment[] {
    const ids = new Set(this.versions.get(id)?.map((row) => row.id));
    return [...ids].flatMap((each) => this.state.get('payments', each) ?? []);
  }

  /** A row that has only followed its customer's merge is the backend's own, and leaving it out would change no sum. */
  private uploadedTo(id: string | null): Payment[] {
    const { state } = this;
    const unfiled = (row?: Payment): object => ({ ...row, customerId: null });
    return (this.versions.get(id ?? '') ?? [])
      .filter(
        (row) =>
          !dequal(
            unfiled(state.get('payments', row.id)),
            unfiled(state.stored('payments', row.id)),
          ),
      )
      .sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  }

  /** The rows of one transfer stand or fall together. */
  private leaveOut(newestFirst: Payment[], reason: Refusal): boolean {
    const rows = newestFirst.slice(0, this.atOnce);
    const transfers = [...new Set(rows.map(({ transferId }) => transferId))];
    for (const { id } of rows.concat(
      transfers.flatMap((each) => this.uploadedTo(each)),
    ))
      this.state.leaveOut('payments', id, reason);
    return rows.length > 0;
  }
}

function checkPrices(state: EndState, plan: WritePlan): void {
  for (const { resource, id, record } of state.changes([
    'orders',
    'documents',
  ])) {
    const refusal = refusalOf(() => {
      if (record && resource === 'orders') checkPricing(record);
      if (record && resource === 'documents') reprice(state, plan, record);
    });
    if (refusal) state.leaveOut(resource, id, refusal);
  }
}

/** Works out totals and statuses afresh, and leaves out what breaks a rule. Returns whether the money fitted as it was. */
export function checkEndState(
  state: EndState,
  plan: WritePlan,
  round: number,
): boolean {
  checkPrices(state, plan);
  followParents(state);
  const money = new MoneyCheck(
    state,
    plan,
    round < CAREFUL_ROUNDS ? 1 : Infinity,
  );
  const invoices = state
    .all('documents')
    .filter(({ kind }) => kind === 'invoice');
  return (
    !invoices.map((each) => money.settle(each)).includes(true) &&
    !state
      .all('customers')
      .map((each) => money.checkHeld(each))
      .includes(true)
  );
}
