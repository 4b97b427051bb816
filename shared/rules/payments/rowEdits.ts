import type { Payment } from '../../model/records/types';
import type { CreateBody, PatchBody } from '../../model/requests/bodies';
import { updateOf, type RecordEdit } from '../../model/requests/RecordEdit';

export interface EditContext {
  /** The currency's decimals. */
  digits: number;
  /** The id for a new record. A key keeps its id, so that saving again doubles nothing. */
  idOf: (key: string) => string;
}

export const createRow = (
  id: string,
  body: CreateBody<'payments'>,
): RecordEdit => ({ resource: 'payments', op: 'create', id, body });

export const updateRow = (
  opened: Payment,
  body: PatchBody<'payments'>,
): RecordEdit => updateOf('payments', opened.id, body, opened);

export const deleteRow = ({ id }: Payment): RecordEdit => ({
  resource: 'payments',
  op: 'delete',
  id,
});
