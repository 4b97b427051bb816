import type { OrderAmount } from '@pbm/shared/views/dashboard/ordersToInvoice';
import {
  pendingShoots,
  type Undelivered,
} from '@pbm/shared/views/dashboard/pendingActions';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { ShootRow } from '../calendar/ShootRow';
import { DocumentRow } from '../documents/DocumentRow';
import { Amount } from '../ui/Amount';
import { ListRow } from '../ui/ListRow';
import { OverdueRow } from './OverdueRow';
import { pendingIn, type Pending } from './pendingIn';

export interface PendingGroup {
  key: keyof Pending | 'shoots';
  title: string;
  count: number;
  /** Rows are made on demand, since a group can hold thousands. */
  rowAt: (index: number) => ReactElement | null;
}

function group<T>(
  key: PendingGroup['key'],
  title: string,
  items: readonly T[],
  rowOf: (item: T) => ReactElement,
): PendingGroup {
  return {
    key,
    title,
    count: items.length,
    rowAt(index) {
      const item = items[index];
      return item ? rowOf(item) : null;
    },
  };
}

export function usePendingGroups(studio: Studio): PendingGroup[] {
  const today = useToday();
  const pending = pendingIn(studio, today);
  const now = useNow();
  const orders = studio.all('orders');
  const shoots = useMemo(() => pendingShoots(orders, now), [orders, now]);
  const { overdue, notSent, awaitingReply, undelivered } = pending;

  const documentRow = (document: BillingDocument): ReactElement => (
    <DocumentRow document={document} studio={studio} showCustomer />
  );
  const deliveryRow = ({ order, lines }: Undelivered): ReactElement => (
    <ListRow
      icon="gift-outline"
      title={joinDetails(...new Set(lines.map((line) => line.description)))}
      titleLines={2}
      subtitle={joinDetails(
        studio.get('customers', order.customerId)?.name,
        order.title,
      )}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
  const amountRow = ({ order, amount }: OrderAmount): ReactElement => (
    <ListRow
      icon="document-text-outline"
      title={order.title}
      subtitle={studio.get('customers', order.customerId)?.name}
      trailing={<Amount value={amount} strong />}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );

  return [
    group('overdue', 'Overdue invoices', overdue, (invoice) => (
      <OverdueRow invoice={invoice} studio={studio} />
    )),
    group('notSent', 'Not sent, and past due', notSent, documentRow),
    group('shoots', 'Events in the next 7 days', shoots, (shoot) => (
      <ShootRow {...shoot} studio={studio} />
    )),
    group(
      'needsInvoicing',
      'Still to invoice',
      pending.needsInvoicing,
      amountRow,
    ),
    group('priceInDoubt', 'Confirm the price', pending.priceInDoubt, amountRow),
    group('awaitingReply', 'Awaiting a reply', awaitingReply, documentRow),
    group('undelivered', 'Not yet delivered', undelivered, deliveryRow),
  ];
}
