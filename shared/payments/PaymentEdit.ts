import type { Payment } from '../records/types';
import type { CreateBody, PatchBody } from '../schemas/bodies';

/** One change to a money row, as part of a save. */
export type PaymentEdit = { resource: 'payments'; id: string } & (
  | { op: 'create'; body: CreateBody<'payments'> }
  | { op: 'update'; body: PatchBody<'payments'> }
  | { op: 'delete' }
);

export interface EditContext {
  /** The currency's decimals. */
  digits: number;
  /** The id for a new record. A key keeps its id, so that saving again doubles nothing. */
  idOf: (key: string) => string;
}

export const createRow = (
  id: string,
  body: CreateBody<'payments'>,
): PaymentEdit => ({ resource: 'payments', op: 'create', id, body });

export const updateRow = (
  { id }: Payment,
  body: PatchBody<'payments'>,
): PaymentEdit => ({ resource: 'payments', op: 'update', id, body });

export const deleteRow = ({ id }: Payment): PaymentEdit => ({
  resource: 'payments',
  op: 'delete',
  id,
});
