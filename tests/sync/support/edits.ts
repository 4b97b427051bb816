import { randomUUID } from 'node:crypto';
import type { Resource } from '@pbm/shared/model/records/resources';
import type { CreateBody, PatchBody } from '@pbm/shared/model/requests/bodies';
import type { Edit } from '../../../app/src/sync/StudioSync';
import { TODAY } from './TestPhone';

interface Target<R extends Resource> {
  resource: R;
  id: string;
}

export const create = <R extends Resource>(
  resource: R,
  body: CreateBody<R>,
  id: string = randomUUID(),
): Edit & Target<R> =>
  ({ op: 'create', resource, id, body }) as Edit & Target<R>;

export const update = <R extends Resource>(
  { resource, id }: Target<R>,
  body: PatchBody<R>,
): Edit => ({ op: 'update', resource, id, body }) as Edit;

export const remove = ({ resource, id }: Target<Resource>): Edit => ({
  op: 'delete',
  resource,
  id,
});

export const oneLine = (
  unitPrice: number | string,
): CreateBody<'documents'>['lines'] => [
  {
    id: '00000000-0000-4000-8000-000000000001',
    description: 'Photography',
    qty: 1,
    unitPrice,
  },
];

export const invoiceFor = (
  order: { id: string },
  price: number | string,
  more: Partial<CreateBody<'documents'>> = {},
  id?: string,
): Edit & Target<'documents'> =>
  create(
    'documents',
    {
      kind: 'invoice',
      orderId: order.id,
      issueDate: '2027-03-01',
      dueDate: '2027-03-31',
      lines: oneLine(price),
      ...more,
    },
    id,
  );

export const paymentOn = (
  invoice: { id: string },
  amount: number | string,
  more: Partial<CreateBody<'payments'>> = {},
  id?: string,
): Edit & Target<'payments'> =>
  create(
    'payments',
    { documentId: invoice.id, amount, date: TODAY, method: 'cash', ...more },
    id,
  );

export interface Job {
  customer: Edit & Target<'customers'>;
  order: Edit & Target<'orders'>;
  invoice: Edit & Target<'documents'>;
  edits: Edit[];
}

/** A new customer with an order and a draft invoice. */
export function newJob(price: number, newId: () => string = randomUUID): Job {
  const customer = create('customers', { name: 'Ada Quinn' }, newId());
  const body = { customerId: customer.id, title: 'Wedding' };
  const order = create('orders', body, newId());
  const invoice = invoiceFor(order, price, {}, newId());
  return { customer, order, invoice, edits: [customer, order, invoice] };
}
