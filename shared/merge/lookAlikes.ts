import { isLiveInvoice } from '../documents/invoiceBalance';
import { sumBy } from '../money/amount';
import type { Payment } from '../records/types';
import type { RecordSource, Write } from '../writes/write';

export interface LookAlike {
  resource: 'payments' | 'documents';
  recordId: string;
  otherId: string;
}

const isSameKind = (a: Payment, b: Payment): boolean =>
  a.date === b.date && (a.kind === 'refund') === (b.kind === 'refund');

const totalOf = (rows: Payment[]): number =>
  sumBy(rows, ({ amount }) => amount);

async function likePayments(
  source: RecordSource,
  ids: string[],
): Promise<LookAlike[]> {
  const row = ids[0] && (await source.get('payments', ids[0]));
  if (!row) return [];
  const rows = (
    await source.list('payments', 'customerId', row.customerId)
  ).filter((each) => each.kind !== 'credit' && isSameKind(each, row));
  const own = rows.filter(({ id }) => ids.includes(id));
  return rows
    .filter((each) => !own.includes(each) && each.amount === totalOf(own))
    .map(({ id }) => ({ resource: 'payments', recordId: row.id, otherId: id }));
}

async function likeInvoices(
  source: RecordSource,
  ids: string[],
): Promise<LookAlike[]> {
  const found: LookAlike[] = [];
  for (const recordId of ids) {
    const invoice = await source.get('documents', recordId);
    if (!invoice?.orderId || !isLiveInvoice(invoice)) continue;
    const siblings = await source.list('documents', 'orderId', invoice.orderId);
    for (const { id: otherId } of siblings.filter(isLiveInvoice)) {
      if (ids.includes(otherId)) continue;
      found.push({ resource: 'documents', recordId, otherId });
    }
  }
  return found;
}

/**
 * The records that a save, which `source` already holds, may have entered a second time: money of
 * the same amount, customer and day, and other invoices of the order that it bills.
 */
export async function lookAlikes(
  source: RecordSource,
  writes: readonly Pick<Write, 'op' | 'resource' | 'id'>[],
): Promise<LookAlike[]> {
  const created = (wanted: LookAlike['resource']): string[] =>
    writes
      .filter(({ op, resource }) => op === 'create' && resource === wanted)
      .map(({ id }) => id);
  return [
    ...(await likePayments(source, created('payments'))),
    ...(await likeInvoices(source, created('documents'))),
  ];
}
