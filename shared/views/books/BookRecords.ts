import { later, type Day, type Instant } from '../../helpers/dates/day';
import type { RecordOf, Resource } from '../../model/records/resources';
import type {
  BillingDocument,
  Expense,
  Payment,
  User,
} from '../../model/records/types';

export interface BookRecords {
  documents: readonly BillingDocument[];
  payments: readonly Payment[];
  expenses: readonly Expense[];
}

/** An account's records, in memory. */
export interface BookSource {
  user: User;
  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined;
  list(
    resource: 'payments',
    link: 'documentId',
    id: string,
  ): readonly Payment[];
  all<R extends Resource>(resource: R): readonly RecordOf[R][];
}

export const bookRecords = (source: Pick<BookSource, 'all'>): BookRecords => ({
  documents: source.all('documents'),
  payments: source.all('payments'),
  expenses: source.all('expenses'),
});

export interface BookTerms {
  digits: number;
  /** The day of a moment where the books are kept. */
  dayOf: (moment: Instant) => Day;
}

/** An invoice that its client was given or has paid on. A draft never was, even if it is void now. */
export const wasIssued = (
  { kind, sentAt }: BillingDocument,
  rows: readonly Payment[],
): boolean => kind === 'invoice' && (sentAt !== null || rows.length > 0);

/** The day from which an invoice no longer counts, or null while it stands. */
export function voidedOn(
  { status, issueDate, importId, createdAt, updatedAt }: BillingDocument,
  { dayOf }: BookTerms,
): Day | null {
  if (status !== 'void') return null;
  // A file does not say when an invoice was voided, so it never counts.
  if (importId && updatedAt === createdAt) return issueDate;
  // Nothing can be edited once it is void, so its last edit is the voiding.
  return later(issueDate, dayOf(updatedAt));
}
