import type { Instant } from '../../helpers/dates/day';
import { DEFAULTS } from '../../model/fillFields';
import { derivedId } from '../../helpers/derivedId';
import type { RecordOf } from '../../model/records/resources';

export type ChangeLine = RecordOf['activity'];
export type Difference = ChangeLine['differences'][number];

/** What a line is about. */
export type Subject = Pick<ChangeLine, 'subject' | 'recordId' | 'customerId'> &
  Partial<
    Pick<
      ChangeLine,
      'orderId' | 'documentId' | 'number' | 'name' | 'date' | 'amount'
    >
  >;

export type LineFacts = Subject &
  Pick<ChangeLine, 'kind'> &
  Partial<Pick<ChangeLine, 'differences' | 'formerDocumentId' | 'transfer'>>;

/** A record is deleted, voided or merged only once, so that line's id follows from the record alone. */
export const finalLineId = (
  kind: ChangeLine['kind'],
  recordId: string,
): string => derivedId(kind, recordId);

export const newLine = (
  facts: LineFacts,
  id: string,
  at: Instant,
  currency: string,
): ChangeLine => ({
  ...DEFAULTS.activity,
  ...facts,
  id,
  createdAt: at,
  updatedAt: at,
  currency,
});

/** Whether a line accounts for a gap in the invoice or quotation numbers. */
export const isDeletedDocument = ({ kind, subject }: ChangeLine): boolean =>
  kind === 'deleted' && (subject === 'invoice' || subject === 'quotation');

/** What stays of a line once its customer is deleted: a paper's number and date, an order's last status, and nothing that tells of them. */
export function withoutCustomer(line: ChangeLine): ChangeLine | null {
  const { kind, subject, name, differences } = line;
  if (subject === 'expense') return line;
  if (kind !== 'deleted') return null;
  const bare = { ...line, customerId: null, orderId: null, amount: null };
  if (subject === 'credit' || subject === 'refund') return name ? bare : null;
  return isDeletedDocument(line) ||
    (subject === 'order' && differences.length > 0)
    ? { ...bare, name: null }
    : null;
}
