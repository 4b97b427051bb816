import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { OrderRow } from '../orders/OrderRow';
import { EmptyState } from '../ui/EmptyState';
import { MissingRecord } from '../ui/MissingRecord';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { useBookingLists } from './useBookingLists';

export function BookingsScreen(): ReactNode {
  const params = useLocalSearchParams<{ list?: string }>();
  const studio = useStudio();
  const lists = useBookingLists(studio.all('orders'));
  const list = lists.find(({ key }) => key === params.list);
  if (!list) return <MissingRecord noun="list" />;
  return (
    <>
      <ScreenHeader title="Bookings" />
      <RecordList
        data={list.orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <OrderRow order={item} studio={studio} showCustomer />
        )}
        ListHeaderComponent={<Section title={list.label} />}
        ListEmptyComponent={
          <EmptyState
            icon="camera-outline"
            title="No bookings here"
            message="An order counts once it is Booked."
          />
        }
      />
    </>
  );
}
