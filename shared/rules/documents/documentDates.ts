import type { BillingDocument } from '../../model/records/types';

export type DocumentDates = Pick<BillingDocument, 'issueDate' | 'dueDate'>;

export const DUE_TOO_EARLY = 'This cannot be before the issue date.';

/** An imported invoice may be due before its issue, so dates that stay as they were always pass. */
export const isDueTooEarly = (
  { issueDate, dueDate }: DocumentDates,
  before?: DocumentDates,
): boolean =>
  dueDate < issueDate &&
  (issueDate !== before?.issueDate || dueDate !== before.dueDate);
