import type { Customer } from '../../model/records/types';
import { isLiveInvoice } from '../../rules/documents/invoiceBalance';
import type { RecordSource, Write } from '../../model/requests/write';
import {
  moneyMovedBy,
  alikeTransfers,
} from '../../rules/payments/alikeTransfers';
import { transferOf } from '../../rules/payments/transfers';
import { areTwins } from '../../rules/people/findDuplicates';
import { isUnmerged } from '../../rules/people/survivorOf';
import type { ClashFacts } from './clashRecords';

export type AlikeSource = Pick<RecordSource, 'get' | 'list'> & {
  all(resource: 'customers'): Promise<readonly Customer[]>;
};

export interface LookAlike {
  resource: 'payments' | 'documents' | 'customers';
  recordId: string;
  otherId: string;
  /** Every row of the other, where it is a transfer. */
  otherRows?: string[];
}

export const asDuplicate = ({
  resource,
  recordId,
  otherId,
}: LookAlike): ClashFacts => ({
  kind: 'duplicate',
  resource,
  recordId,
  otherId,
});

export const idsOfOther = ({ otherId, otherRows }: LookAlike): string[] =>
  otherRows ?? [otherId];

async function likePayments(
  source: AlikeSource,
  recordId: string,
): Promise<LookAlike[]> {
  const row = await source.get('payments', recordId);
  if (!row) return [];
  const rows = await source.list('payments', 'customerId', row.customerId);
  const own = transferOf(row, rows);
  // A transfer goes by its first row.
  if (own[0].id !== recordId) return [];
  return alikeTransfers(moneyMovedBy(own), rows).map((other) => ({
    resource: 'payments',
    recordId,
    otherId: other[0].id,
    otherRows: other.map(({ id }) => id),
  }));
}

async function likeInvoices(
  source: AlikeSource,
  recordId: string,
): Promise<LookAlike[]> {
  const invoice = await source.get('documents', recordId);
  if (!invoice?.orderId || !isLiveInvoice(invoice)) return [];
  return (await source.list('documents', 'orderId', invoice.orderId))
    .filter(isLiveInvoice)
    .map(({ id }) => ({ resource: 'documents', recordId, otherId: id }));
}

async function likeCustomers(
  source: AlikeSource,
  recordId: string,
): Promise<LookAlike[]> {
  const customer = await source.get('customers', recordId);
  if (!customer) return [];
  return (await source.all('customers'))
    .filter((other) => isUnmerged(other) && areTwins(customer, other))
    .map(({ id }) => ({ resource: 'customers', recordId, otherId: id }));
}

const FINDERS: Partial<Record<string, typeof likePayments>> = {
  payments: likePayments,
  documents: likeInvoices,
  customers: likeCustomers,
};

/**
 * What the `arrived` records, which `source` already holds, may have entered a second time: an alike
 * transfer, another invoice of the same order, or the same customer.
 */
export async function lookAlikes(
  source: AlikeSource,
  arrived: readonly Pick<Write, 'resource' | 'id'>[],
): Promise<LookAlike[]> {
  const own = new Set(arrived.map(({ id }) => id));
  const found: LookAlike[][] = [];
  for (const { resource, id } of arrived)
    found.push((await FINDERS[resource]?.(source, id)) ?? []);
  return found.flat().filter(({ otherId }) => !own.has(otherId));
}
