import {
  ordersToInvoice,
  type OrdersToInvoice,
} from '@pbm/shared/views/dashboard/ordersToInvoice';
import {
  pendingActions,
  type PendingActions,
} from '@pbm/shared/views/dashboard/pendingActions';
import type { Day } from '@pbm/shared/helpers/dates/day';
import type { Studio } from '@/sync/Studio';

export type Pending = PendingActions & OrdersToInvoice;

// Keyed by the user, so that signing out frees it.
const latest = new WeakMap<object, { inputs: unknown[]; pending: Pending }>();

/** It goes through every record, so the dashboard and its lists share the answer until one of those changes. */
export function pendingIn(studio: Studio, today: Day): Pending {
  const { user } = studio;
  const orders = studio.all('orders');
  const documents = studio.all('documents');
  const catalog = studio.all('catalog');
  const payments = studio.all('payments');
  const inputs = [orders, documents, catalog, payments, today];
  const known = latest.get(user);
  if (known?.inputs.every((input, at) => input === inputs[at]))
    return known.pending;

  const pending = {
    ...pendingActions(
      {
        orders,
        documents,
        catalog,
        rowsOf: (id) => studio.list('payments', 'documentId', id),
      },
      today,
    ),
    ...ordersToInvoice({ orders, documents, payments }, user, today),
  };
  latest.set(user, { inputs, pending });
  return pending;
}
