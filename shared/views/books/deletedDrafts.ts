import type { DeletedDraft } from './numberGaps';
import { localDay } from '../../helpers/dates/day';
import type { ChangeLine } from '../../writes/activity/ChangeLine';

/** The numbered draft invoices that have been deleted, also those whose customer has gone since. */
export const deletedDrafts = (lines: readonly ChangeLine[]): DeletedDraft[] =>
  lines.flatMap(({ kind, subject, number, date, createdAt }) =>
    kind === 'deleted' && subject === 'invoice' && number && date
      ? { number, issueDate: date, deletedOn: localDay(createdAt) }
      : [],
  );
