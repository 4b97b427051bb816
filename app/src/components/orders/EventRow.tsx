import { formatShoot } from '@pbm/shared/rules/orders/shootTimes';
import type { OrderEvent } from '@pbm/shared/model/records/types';
import type { OrderItem } from '@pbm/shared/rules/orders/orderItems';
import type { ReactNode } from 'react';
import { thisReader } from '@/platform/calendar';
import { ListRow } from '../ui/ListRow';

export function EventRow({
  event,
  items,
}: {
  event: OrderEvent;
  items: readonly OrderItem[];
}): ReactNode {
  return (
    <ListRow
      icon="calendar-outline"
      title={event.type || 'Shoot'}
      subtitle={`${formatShoot(event, thisReader())}\n${event.location}`.trim()}
      badges={items
        .filter((item) =>
          item.some(({ id }) => event.assignedLineIds.includes(id)),
        )
        .map(([{ description }]) => ({ label: description, tone: 'muted' }))}
    />
  );
}
