import { compareText } from '@pbm/shared/dates/day';
import type { Order } from '@pbm/shared/records/types';
import { foldText, wordMatcher } from '@pbm/shared/search/foldText';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column, layout } from '../ui/layout';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchBox } from '../ui/SearchBox';
import { optionsOf, Segments } from '../ui/Segments';
import { OrderRow } from './OrderRow';

const FILTERS = {
  all: 'All',
  open: 'Open',
  completed: 'Completed',
  cancelled: 'Cancelled',
};
type Filter = keyof typeof FILTERS;

const filterOf = ({ status }: Order): Filter =>
  status === 'completed' || status === 'cancelled' ? status : 'open';

const newOrder = (): void => router.push('/orders/form');

const newestFirst = (orders: readonly Order[]): Order[] =>
  [...orders].sort(
    (a, b) =>
      compareText(b.date, a.date) || compareText(b.createdAt, a.createdAt),
  );

function findOrders(
  studio: Studio,
  orders: Order[],
  filter: Filter,
  search: string,
): Order[] {
  const inFilter =
    filter === 'all'
      ? orders
      : orders.filter((order) => filterOf(order) === filter);
  if (search.trim() === '') return inFilter;
  const matches = wordMatcher(search);
  return inFilter.filter(({ title, customerId }) =>
    matches(
      foldText(`${title} ${studio.get('customers', customerId)?.name ?? ''}`),
    ),
  );
}

export function OrdersScreen(): ReactNode {
  const studio = useStudio();
  const [filter, setFilter] = useState<Filter>('all');
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const unsorted = studio.all('orders');
  const orders = useMemo(() => newestFirst(unsorted), [unsorted]);

  return (
    <>
      <ScreenHeader title="Orders">
        <IconButton icon="add" label="New order" onPress={newOrder} />
      </ScreenHeader>
      <Column
        padded
        gap="sm"
        style={[layout.content, { paddingBottom: SPACE.xs }]}
      >
        <SearchBox
          label="Search orders"
          placeholder="Title or customer"
          value={typed}
          onChange={setTyped}
        />
        <Segments
          label="Show"
          options={optionsOf(FILTERS)}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <RecordList
        data={findOrders(studio, orders, filter, search)}
        topKey={`${filter} ${search}`}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <OrderRow order={item} studio={studio} showCustomer />
        )}
        ListEmptyComponent={
          orders.length > 0 ? (
            <EmptyState icon="search-outline" title="No order matches" />
          ) : (
            <EmptyState
              icon="camera-outline"
              title="No orders yet"
              message="An order holds a job's shoots, lines, expenses and invoices."
              action={{ label: 'Take your first order', onPress: newOrder }}
            />
          )
        }
      />
    </>
  );
}
