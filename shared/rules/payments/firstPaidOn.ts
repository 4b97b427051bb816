import type { Day } from '../../helpers/dates/day';
import type { Payment } from '../../model/records/types';

/** The day of the first payment on an invoice, or into held money where `documentId` is null. */
export const firstPaidOn = (
  rows: readonly Payment[],
  documentId: string | null,
): Day | undefined =>
  rows
    .filter((row) => row.kind === 'payment' && row.documentId === documentId)
    .map(({ date }) => date)
    .sort()[0];
