import { newestFirst } from '@pbm/shared/helpers/newestFirst';
import { isClosed } from '@pbm/shared/rules/orders/orderBilling';
import { ORDER_STATUS_LABELS } from '@pbm/shared/model/records/labels';
import type { Order } from '@pbm/shared/model/records/types';
import { searchableText, wordMatcher } from '@pbm/shared/helpers/foldText';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/layout';
import { PickerButton } from '../ui/PickerButton';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchBox } from '../ui/SearchBox';
import { optionsOf } from '../ui/Segments';
import { OrderRow } from './OrderRow';

const FILTERS = { all: 'All', open: 'All open', ...ORDER_STATUS_LABELS };
type Filter = keyof typeof FILTERS;

const isShown = (order: Order, filter: Filter): boolean =>
  filter === 'open' ? !isClosed(order) : order.status === filter;

const newOrder = (): void => router.push('/orders/form');

function findOrders(
  studio: Studio,
  orders: Order[],
  filter: Filter,
  search: string,
): Order[] {
  const inFilter =
    filter === 'all'
      ? orders
      : orders.filter((order) => isShown(order, filter));
  if (search.trim() === '') return inFilter;
  const matches = wordMatcher(search);
  return inFilter.filter(({ title, customerId, events }) => {
    const customer = studio.get('customers', customerId)?.name ?? '';
    const shoots = events.map(({ type, location }) => `${type} ${location}`);
    return matches(searchableText([title, customer, ...shoots].join(' ')));
  });
}

export function OrdersScreen(): ReactNode {
  const studio = useStudio();
  const [filter, setFilter] = useState<Filter>('all');
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const unsorted = studio.all('orders');
  const orders = useMemo(
    () => newestFirst(unsorted, (order) => order),
    [unsorted],
  );

  function openFirst(): void {
    const [first] = findOrders(studio, orders, filter, typed);
    if (first) router.push(`/orders/${first.id}`);
  }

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
          placeholder="Title, customer or venue"
          value={typed}
          onChange={setTyped}
          onEnter={openFirst}
        />
        <Row>
          <PickerButton
            small
            kind="secondary"
            icon="filter"
            label={`Status: ${FILTERS[filter]}`}
            picker={() => ({
              title: 'Status',
              options: optionsOf(FILTERS),
              value: filter,
              onPick: (picked) => setFilter(picked as Filter),
            })}
          />
        </Row>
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
