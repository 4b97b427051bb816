import { formatShoot } from '@pbm/shared/rules/orders/shootTimes';
import { formatShortDay } from '@pbm/shared/helpers/dates/formatDate';
import type { ShootEntry } from '@pbm/shared/views/history/timeline';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { thisReader } from '@/platform/calendar';
import { orderBadge } from '../orders/orderBadge';
import { ListRow } from '../ui/ListRow';
import { TableContext } from '../ui/Table';

export function TimelineShootRow({
  record: event,
  order,
  date,
}: ShootEntry): ReactNode {
  const { startsAt, timeZone, type, location } = event;
  const isCancelled = order.status === 'cancelled';
  const inTable = use(TableContext) !== null;
  return (
    <ListRow
      icon="calendar-outline"
      tone="muted"
      date={inTable ? formatShortDay(date) : undefined}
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
