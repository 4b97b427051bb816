import { bookings, type Bookings } from '@pbm/shared/views/dashboard/bookings';
import type { Order } from '@pbm/shared/model/records/types';
import { useMemo } from 'react';
import { useNow } from '@/hooks/useNow';
import { usePeriod } from './usePeriod';

export interface BookingList {
  key: keyof Bookings;
  label: string;
  orders: Order[];
}

export function useBookingLists(orders: readonly Order[]): BookingList[] {
  const now = useNow();
  const { name, range } = usePeriod();
  const { from, to } = range;
  const { upcoming, soon, taken } = useMemo(
    () => bookings(orders, now, { from, to }),
    [orders, now, from, to],
  );
  return [
    { key: 'upcoming', label: 'Upcoming', orders: upcoming },
    { key: 'soon', label: 'Next 30 days', orders: soon },
    { key: 'taken', label: `Taken in ${name}`, orders: taken },
  ];
}
