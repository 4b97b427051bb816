import { Refusal } from '../../helpers/errors/Refusal';
import { derivedId } from '../../helpers/derivedId';
import type { Payment } from '../../model/records/types';
import type { Seen } from '../../model/requests/Seen';
import type { RecordSource, Write } from '../../model/requests/write';

// A transfer's parts add up to what the client sent. Two devices' ways of splitting it must never mix.

type TransferInSight = NonNullable<Seen['transfer']>;

/** A row that is split gives its own id to the transfer that it becomes. */
const transferIdOf = ({ id, transferId }: Payment): string => transferId ?? id;

async function partsWith(
  source: RecordSource,
  row: Payment | undefined,
): Promise<Payment[]> {
  if (!row) return [];
  const rows = await source.list('payments', 'customerId', row.customerId);
  return rows.filter((each) => transferIdOf(each) === transferIdOf(row));
}

const digestOf = (parts: readonly Payment[]): string =>
  derivedId(Object.fromEntries(parts.map(({ id, amount }) => [id, amount])));

/** A form may have been open while the amount changed. */
function asOpened(row: Payment, writes: readonly Write[]): Payment {
  const amount = writes.find(({ id }) => id === row.id)?.seen?.values?.amount;
  return typeof amount === 'number' ? { ...row, amount } : row;
}

/** A save's writes. The first on each stored transfer whose amounts it changes says what they were and become. */
export async function withTransfersInSight(
  writes: readonly Write[],
  before: RecordSource,
  after: RecordSource,
): Promise<Write[]> {
  const met = new Set<string>();

  async function inSight(write: Write): Promise<TransferInSight | undefined> {
    const { resource, id, seen } = write;
    const row = resource === 'payments' && (await after.get(resource, id));
    if (!row || met.has(transferIdOf(row))) return undefined;
    met.add(transferIdOf(row));
    const was = await partsWith(before, row);
    if (!was[0]) return undefined;
    const is = await partsWith(after, row);
    const opened = was.map((each) => asOpened(each, writes));
    if (digestOf(opened) === digestOf(is)) return undefined;
    return {
      rowId: was[0].id,
      before: seen?.transfer?.before ?? digestOf(opened),
      after: digestOf(is),
      isSplit: was.length > 1 || is.length > 1,
    };
  }

  const marked: Write[] = [];
  for (const write of writes) {
    const transfer = await inSight(write);
    marked.push(
      transfer ? { ...write, seen: { ...write.seen, transfer } } : write,
    );
  }
  return marked;
}

/** Refuses new amounts for a transfer that another device has given others. One that stays a single row merges like any record. */
export async function checkTransfer(
  source: RecordSource,
  { rowId, before, after, isSplit }: TransferInSight,
): Promise<void> {
  const parts = await partsWith(source, await source.get('payments', rowId));
  if (!isSplit && parts.length < 2) return;
  if (![before, after].includes(digestOf(parts)))
    throw new Refusal('changed_elsewhere');
}
