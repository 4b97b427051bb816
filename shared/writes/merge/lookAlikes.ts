import { isLiveInvoice } from '../../rules/documents/invoiceBalance';
import { sumBy } from '../../helpers/money/amount';
import { cashMoved } from '../../rules/payments/rowFigures';
import { groupByTransfer, type Transfer } from '../../rules/payments/transfers';
import type { RecordSource, Write } from '../../model/requests/write';

export interface LookAlike {
  resource: 'payments' | 'documents';
  recordId: string;
  otherId: string;
}

const cashOf = (transfer: Transfer): number => sumBy(transfer, cashMoved);

const isSameMoney = (a: Transfer, b: Transfer): boolean =>
  a[0].date === b[0].date && cashOf(a) === cashOf(b) && cashOf(a) !== 0;

async function likePayments(
  source: RecordSource,
  ids: string[],
): Promise<LookAlike[]> {
  const row = ids[0] && (await source.get('payments', ids[0]));
  if (!row) return [];
  const transfers = groupByTransfer(
    await source.list('payments', 'customerId', row.customerId),
  );
  const isNew = (rows: Transfer): boolean =>
    rows.some(({ id }) => ids.includes(id));
  const others = transfers.filter((each) => !isNew(each));
  return transfers.filter(isNew).flatMap((own) =>
    others
      .filter((other) => isSameMoney(own, other))
      .map(([other]) => ({
        resource: 'payments' as const,
        recordId: own[0].id,
        otherId: other.id,
      })),
  );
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
