import type { DeletedDraft } from '../books/numberGaps';
import { localDay } from '../dates/day';
import type { ChangeLine } from './ChangeLine';

/** The numbered draft invoices that have been deleted, also those whose customer has gone since. */
export const deletedDrafts = (lines: readonly ChangeLine[]): DeletedDraft[] =>
  lines.flatMap(({ kind, subject, number, date, createdAt }) =>
    kind === 'deleted' && subject === 'invoice' && number && date
      ? { number, issueDate: date, deletedOn: localDay(createdAt) }
      : [],
  );
