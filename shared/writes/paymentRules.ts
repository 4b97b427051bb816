import { invalid, Refusal } from '../errors/Refusal';
import type { BillingDocument, Payment } from '../records/types';
import type { ResourceRules } from './ResourceRules';
import { settleInvoice } from './settleInvoice';
import type { WritePlan } from './WritePlan';

async function requireOpenInvoice(
  plan: WritePlan,
  documentId: string,
): Promise<BillingDocument> {
  const invoice = await plan.require('documents', documentId, 'documentId');
  if (invoice.kind !== 'invoice') throw new Refusal('not_an_invoice');
  if (invoice.status === 'void') throw new Refusal('document_void');
  return invoice;
}

/** Settles `invoice` with its row `old` replaced by `row`, or removed. */
async function replaceRow(
  plan: WritePlan,
  invoice: BillingDocument,
  old: Payment,
  row: Payment | null,
): Promise<void> {
  const stored = await plan.source.list('payments', 'documentId', invoice.id);
  const rows = stored.filter((each) => each.id !== old.id).concat(row ?? []);
  const settled = settleInvoice(plan, invoice, rows, row ?? 'removal');
  if (row) plan.put('payments', row);
  else await plan.remove('payments', old);
  if (settled.status !== invoice.status) plan.put('documents', settled);
}

const putRow = (
  plan: WritePlan,
  invoice: BillingDocument,
  row: Payment,
): Promise<void> =>
  replaceRow(plan, invoice, row, {
    ...row,
    credited: row.kind === 'refund' && row.credited,
  });

export const paymentRules: ResourceRules<'payments'> = {
  async create(plan, input) {
    // A credit moves no money, so it needs no method.
    if (!input.method && input.kind !== 'credit') {
      throw invalid('method', 'Choose how the money was paid.');
    }
    const invoice = await requireOpenInvoice(plan, input.documentId);
    await putRow(plan, invoice, {
      method: 'other',
      ...input,
      customerId: invoice.customerId,
    });
  },

  async update(plan, current, patch) {
    const invoice = await requireOpenInvoice(plan, current.documentId);
    await putRow(plan, invoice, { ...current, ...patch });
  },

  async remove(plan, row) {
    const invoice = await requireOpenInvoice(plan, row.documentId);
    await replaceRow(plan, invoice, row, null);
  },
};
