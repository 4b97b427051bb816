import { formatShoot } from '@pbm/shared/rules/orders/shootTimes';
import type { OrderEvent, OrderLine } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { thisReader } from '@/platform/calendar';
import { ListRow } from '../ui/ListRow';

export function EventRow({
  event,
  lines,
}: {
  event: OrderEvent;
  lines: readonly OrderLine[];
}): ReactNode {
  return (
    <ListRow
      icon="calendar-outline"
      title={event.type || 'Shoot'}
      subtitle={`${formatShoot(event, thisReader())}\n${event.location}`.trim()}
      badges={lines
        .filter(({ id }) => event.assignedLineIds.includes(id))
        .map(({ description }) => ({ label: description, tone: 'muted' }))}
    />
  );
}
