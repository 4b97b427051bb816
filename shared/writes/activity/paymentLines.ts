import { rowName } from '../../rules/payments/moneyWords';
import { METHOD_LABELS } from '../../model/records/labels';
import type { Payment } from '../../model/records/types';
import type { RecordSource } from '../../model/requests/write';
import type { LineFacts, Subject } from './ChangeLine';
import { differenceOf } from './differences';
import { rowSubject } from './subjects';

const placeOf = ({ documentId, number, subject }: Subject): string =>
  documentId
    ? (number ?? 'a new invoice')
    : subject === 'tip'
      ? 'tips'
      : 'held money';

/** A part of a transfer can change while the amount that was sent does not. */
const amountLabel = ({ transferId, documentId }: Payment): string =>
  transferId && documentId ? 'amount on that invoice' : 'amount';

/** The line that editing or deleting a money row leaves. It names the row as it was. */
export async function paymentLines(
  source: RecordSource,
  before: Payment,
  after: Payment | null,
): Promise<LineFacts[]> {
  // The books account for a credit note's number by this name, once the note has gone.
  const was = { ...(await rowSubject(source, before)), name: before.number };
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
