import type { Day } from '@pbm/shared/dates/day';
import { notYetInvoiced } from '@pbm/shared/documents/prefill';
import {
  customerTotals,
  type CustomerTotals,
} from '@pbm/shared/history/customerTotals';
import type { Order } from '@pbm/shared/records/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { FigureRow } from '../ui/FigureRow';

export function orderTotals(
  studio: Studio,
  orderId: string,
  today: Day,
): CustomerTotals {
  const documents = studio.list('documents', 'orderId', orderId);
  const rows = documents.flatMap(({ id }) =>
    studio.list('payments', 'documentId', id),
  );
  return customerTotals(
    { orders: [], documents, payments: rows },
    studio.user,
    today,
  );
}

/** How far an order has been invoiced and paid. */
export function OrderBilling({
  order,
  studio,
}: {
  order: Order;
  studio: Studio;
}): ReactNode {
  const { billed, paid } = orderTotals(studio, order.id, useToday());
  return (
    <View>
      <FigureRow small label="Invoiced" value={billed} />
      <FigureRow small label="Paid" value={paid} />
      {order.status !== 'cancelled' && (
        <FigureRow
          small
          label="Not yet invoiced"
          value={notYetInvoiced(
            order,
            studio.list('documents', 'orderId', order.id),
          )}
        />
      )}
    </View>
  );
}
