import type { Order } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { LOCALE } from '@/platform/locale';
import { Section } from '../ui/Section';
import { Tile, TileRow } from './Tile';
import { useBookingLists } from './useBookingLists';

export function BookingCounts({
  orders,
}: {
  orders: readonly Order[];
}): ReactNode {
  const lists = useBookingLists(orders);
  return (
    <Section title="Bookings">
      <TileRow>
        {lists.map(({ key, label, orders: { length } }) => (
          <Tile
            key={key}
            narrow
            label={label}
            figure={length.toLocaleString(LOCALE)}
            href={`/dashboard/bookings?list=${key}`}
          />
        ))}
      </TileRow>
    </Section>
  );
}
