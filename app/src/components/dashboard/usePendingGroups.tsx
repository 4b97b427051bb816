import {
  ordersToInvoice,
  type OrderAmount,
  type OrdersToInvoice,
} from '@pbm/shared/dashboard/ordersToInvoice';
import {
  pendingActions,
  pendingShoots,
  type PendingActions,
  type PendingSources,
  type Undelivered,
} from '@pbm/shared/dashboard/pendingActions';
import type { Day } from '@pbm/shared/dates/day';
import type { BillingDocument } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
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

export interface PendingGroup {
  key: keyof PendingActions | keyof OrdersToInvoice | 'shoots';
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

function pendingIn(
  studio: Studio,
  today: Day,
): PendingActions & OrdersToInvoice {
  const orders = studio.all('orders');
  const sources: PendingSources = {
    orders,
    documents: studio.all('documents'),
    catalog: studio.all('catalog'),
    rowsOf: (id) => studio.list('payments', 'documentId', id),
  };
  const documentsOf = (id: string): readonly BillingDocument[] =>
    studio.list('documents', 'orderId', id);
  return {
    ...pendingActions(sources, today),
    ...ordersToInvoice(orders, documentsOf, studio.user, today),
  };
}

export function usePendingGroups(studio: Studio): PendingGroup[] {
  const today = useToday();
  const pending = useMemo(() => pendingIn(studio, today), [studio, today]);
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
      'Needs invoicing',
      pending.needsInvoicing,
      amountRow,
    ),
    group('priceInDoubt', 'Confirm the price', pending.priceInDoubt, amountRow),
    group('awaitingReply', 'Awaiting a reply', awaitingReply, documentRow),
    group('undelivered', 'Not yet delivered', undelivered, deliveryRow),
  ];
}
