import { dequal } from 'dequal';
import { invalid, Refusal } from '../helpers/errors/Refusal';
import { amountHeld, heldIn } from '../rules/payments/rowFigures';
import { transferOf } from '../rules/payments/transfers';
import type { BillingDocument, Payment } from '../model/records/types';
import { withCreditNote } from './creditNoteRules';
import type { ResourceRules } from './ResourceRules';
import { settleInvoice } from './settleInvoice';
import type { WritePlan } from './WritePlan';

async function requireOpenInvoice(
  plan: WritePlan,
  documentId: string,
): Promise<BillingDocument> {
  const invoice = await plan.require('documents', documentId, 'documentId');
  if (invoice.kind !== 'invoice') throw new Refusal('not_an_invoice');
  if (invoice.status === 'void' && !plan.context.imported)
    throw new Refusal('document_void');
  return invoice;
}

/** A row as it is stored: a tip belongs to no invoice, and only an invoice's refund is credited. */
function checkedRow(row: Payment): Payment {
  const { kind, fromHeld } = row;
  const documentId = kind === 'tip' ? null : row.documentId;
  if (fromHeld && kind !== 'payment') {
    throw invalid('fromHeld', 'Only a payment can come from held money.');
  }
  if (!documentId && (fromHeld || kind === 'credit')) {
    throw invalid('documentId', 'Choose an invoice.');
  }
  const credited = row.credited && kind === 'refund' && documentId !== null;
  return { ...row, documentId, credited };
}

/** One row before and after a write. */
interface RowChange {
  id: string;
  customerId: string;
  old: Payment | null;
  row: Payment | null;
}

async function checkHeld(
  plan: WritePlan,
  { id, customerId, old, row }: RowChange,
): Promise<void> {
  const adds = row ? amountHeld(row) : 0;
  if (adds >= (old ? amountHeld(old) : 0)) return;
  const rows = await plan.source.list('payments', 'customerId', customerId);
  const others = heldIn(rows.filter((each) => each.id !== id));
  if (others + adds >= 0) return;
  const field = row ? 'amount' : undefined;
  throw adds < 0 && others >= 0
    ? new Refusal('held_too_low', { field, detail: plan.money(others) })
    : new Refusal('held_spent', { field });
}

async function resettle(
  plan: WritePlan,
  documentId: string,
  { id, customerId, row }: RowChange,
): Promise<BillingDocument[]> {
  const invoice = await requireOpenInvoice(plan, documentId);
  if (invoice.customerId !== customerId) {
    throw new Refusal('invoice_of_other_customer', { field: 'documentId' });
  }
  const stored = await plan.source.list('payments', 'documentId', documentId);
  const own = row?.documentId === documentId ? row : null;
  const rows = stored.filter((each) => each.id !== id).concat(own ?? []);
  const settled = settleInvoice(plan, invoice, rows, own ?? 'removal');
  return settled.status === invoice.status ? [] : [settled];
}

/** Checks the invoice that a row leaves, the one that it joins, and what is held. */
async function changeRow(plan: WritePlan, change: RowChange): Promise<void> {
  const { old, row } = change;
  const settled: BillingDocument[] = [];
  for (const id of new Set([old?.documentId, row?.documentId])) {
    if (id) settled.push(...(await resettle(plan, id, change)));
  }
  await checkHeld(plan, change);
  if (row) plan.put('payments', await withCreditNote(plan, row, old));
  else if (old) await plan.remove('payments', old);
  for (const invoice of settled) plan.put('documents', invoice);
}

async function findCustomerId(
  plan: WritePlan,
  { documentId, customerId }: Partial<Payment>,
): Promise<string> {
  if (documentId) {
    return (await requireOpenInvoice(plan, documentId)).customerId;
  }
  if (!customerId) {
    throw invalid('documentId', 'Choose an invoice or a customer.');
  }
  return (await plan.require('customers', customerId, 'customerId')).id;
}

/** A part that is split off undated money has no date either. */
async function joinsUndated(plan: WritePlan, row: Payment): Promise<boolean> {
  if (!row.transferId) return false;
  const rows = await plan.source.list('payments', 'customerId', row.customerId);
  return transferOf(row, rows).some(({ undated }) => undated);
}

/** A void invoice's money is final, but its part of a transfer keeps the details of the other parts. */
async function followsTransfer(
  plan: WritePlan,
  old: Payment,
  row: Payment,
): Promise<boolean> {
  if (!old.transferId || !old.documentId) return false;
  const { date, method, reference, paidBy, undated } = row;
  const details = { date, method, reference, paidBy, undated };
  if (!dequal(row, { ...old, ...details })) return false;
  const invoice = await plan.source.get('documents', old.documentId);
  return invoice?.status === 'void';
}

export const paymentRules: ResourceRules<'payments'> = {
  async create(plan, input) {
    // A credit and the use of held money move none, so they need no method.
    if (!input.method && input.kind !== 'credit' && !input.fromHeld) {
      throw invalid('method', 'Choose how the money was paid.');
    }
    const customerId = await findCustomerId(plan, input);
    const row = checkedRow({ method: 'other', ...input, customerId });
    row.undated ||= await joinsUndated(plan, row);
    await changeRow(plan, { id: row.id, customerId, old: null, row });
  },

  async update(plan, old, patch) {
    const { id, customerId } = old;
    const edited = { ...old, ...patch };
    // Giving undated money a date puts it into that day's figures.
    edited.undated &&= edited.date === old.date;
    const row = checkedRow(edited);
    if (await followsTransfer(plan, old, row)) plan.put('payments', row);
    else await changeRow(plan, { id, customerId, old, row });
  },

  remove(plan, old) {
    const { id, customerId } = old;
    return changeRow(plan, { id, customerId, old, row: null });
  },
};
