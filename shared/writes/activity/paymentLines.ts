import type { Instant } from '../../helpers/dates/day';
import { groupBy } from '../../helpers/groupBy';
import { transferOf } from '../../rules/payments/transfers';
import { rowName, transferTotal } from '../../rules/payments/moneyWords';
import { METHOD_LABELS } from '../../model/records/labels';
import type { Payment } from '../../model/records/types';
import type { RecordSource } from '../../model/requests/write';
import type { ChangeLine, LineFacts, Subject } from './ChangeLine';
import { differenceOf } from './differences';
import { amountText, rowSubject } from './subjects';

const placeOf = ({ documentId, number, subject }: Subject): string =>
  documentId
    ? (number ?? 'a new invoice')
    : subject === 'tip'
      ? 'tips'
      : 'held money';

/** A part of a transfer can change while the amount that was sent does not. */
const amountLabel = ({ transferId, documentId }: Payment): string =>
  transferId && documentId ? 'amount on that invoice' : 'amount';

// A save's writes are planned one by one, and all that ties them together is that they come in one moment.
const SAME_SAVE_MS = 1000;

/** The transfer as it was before this save, which the line of another of its rows may have noted already. */
async function transferBefore(
  source: RecordSource,
  row: Payment,
  at: Instant,
): Promise<ChangeLine['transfer']> {
  const { transferId: id, customerId } = row;
  if (!id) return null;
  const lines = await source.list('activity', 'customerId', customerId);
  const saves = groupBy(
    lines.filter(({ transfer }) => transfer?.id === id),
    ({ transfer }) => transfer?.changedAt ?? '',
  );
  for (const [changedAt, parts] of saves) {
    const isNow =
      Math.abs(Date.parse(at) - Date.parse(changedAt)) < SAME_SAVE_MS;
    if (isNow && parts.every(({ recordId }) => recordId !== row.id))
      return parts[0]?.transfer ?? null;
  }
  const rows = await source.list('payments', 'customerId', customerId);
  const amount = amountText(source, transferTotal(transferOf(row, rows)));
  return { id, amount, changedAt: at };
}

/** The line that editing or deleting a money row leaves. It names the row as it was. */
export async function paymentLines(
  source: RecordSource,
  before: Payment,
  after: Payment | null,
  at: Instant,
): Promise<LineFacts[]> {
  const transfer = await transferBefore(source, before, at);
  // The books account for a credit note's number by this name, once the note has gone.
  const was = {
    ...(await rowSubject(source, before)),
    name: before.number,
    transfer,
  };
  if (!after) return [{ ...was, kind: 'deleted' }];

  const is = await rowSubject(source, after);
  const methods = [before, after].map(({ method }) => METHOD_LABELS[method]);
  const differences = [
    ...differenceOf(amountLabel(after), 'amount', [was.amount, is.amount]),
    ...differenceOf('moved', 'text', [was, is].map(placeOf)),
    ...differenceOf('kind', 'text', [before, after].map(rowName)),
    ...differenceOf('date', 'day', [was.date, is.date]),
    ...differenceOf('method', 'text', methods),
    ...differenceOf('reference', 'words', [before.reference, after.reference]),
    ...differenceOf('payer', 'words', [before.paidBy, after.paidBy]),
  ];
  if (differences.length === 0) return [];
  const hasMoved = was.documentId !== is.documentId;
  return [
    {
      ...was,
      kind: 'edited',
      documentId: is.documentId,
      formerDocumentId: hasMoved ? was.documentId : null,
      differences,
    },
  ];
}
