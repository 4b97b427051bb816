import { formatShoot } from '@pbm/shared/calendar/shootTimes';
import type { ShootEntry } from '@pbm/shared/history/timeline';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { thisReader } from '@/platform/calendar';
import { orderBadge } from '../orders/orderBadge';
import { ListRow } from '../ui/ListRow';

export function TimelineShootRow({
  record: event,
  order,
}: ShootEntry): ReactNode {
  const { startsAt, timeZone, type, location } = event;
  const isCancelled = order.status === 'cancelled';
  return (
    <ListRow
      icon="calendar-outline"
      tone="muted"
      title={joinDetails(type || 'Shoot', order.title)}
      subtitle={joinDetails(
        formatShoot({ startsAt, timeZone }, thisReader()),
        location.split('\n')[0],
      )}
      struck={isCancelled}
      badges={[isCancelled && orderBadge(order.status)]}
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
