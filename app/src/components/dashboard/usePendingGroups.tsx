import {
  pendingActions,
  type PendingActions,
  type Undelivered,
} from '@pbm/shared/dashboard/pendingActions';
import type { BillingDocument } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { ShootRow } from '../calendar/ShootRow';
import { DocumentRow } from '../documents/DocumentRow';
import { ListRow } from '../ui/ListRow';

export interface PendingGroup {
  key: keyof PendingActions;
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
  const orders = studio.all('orders');
  const documents = studio.all('documents');
  const catalog = studio.all('catalog');
  const { overdue, notSent, shoots, awaitingReply, undelivered } = useMemo(
    () => pendingActions({ orders, documents, catalog }, today),
    [orders, documents, catalog, today],
  );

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

  return [
    group('overdue', 'Overdue invoices', overdue, documentRow),
    group('notSent', 'Not sent, and past due', notSent, documentRow),
    group('shoots', 'Events in the next 7 days', shoots, (shoot) => (
      <ShootRow {...shoot} studio={studio} />
    )),
    group('awaitingReply', 'Awaiting a reply', awaitingReply, documentRow),
    group('undelivered', 'Not yet delivered', undelivered, deliveryRow),
  ];
}
