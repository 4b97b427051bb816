import { localDay } from '@pbm/shared/dates/day';
import { formatInstant, formatTime } from '@pbm/shared/dates/formatDate';
import type { OrderEvent, OrderLine } from '@pbm/shared/records/types';
import type { ReactNode } from 'react';
import { LOCALE } from '@/platform/locale';
import { ListRow } from '../ui/ListRow';

function when({ startsAt, endsAt }: OrderEvent): string {
  const start = formatInstant(startsAt, LOCALE);
  if (!endsAt) return start;
  const formatEnd =
    localDay(endsAt) === localDay(startsAt) ? formatTime : formatInstant;
  return `${start} to ${formatEnd(endsAt, LOCALE)}`;
}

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
      subtitle={`${when(event)}\n${event.location}`.trim()}
      badges={lines
        .filter(({ id }) => event.assignedLineIds.includes(id))
        .map(({ description }) => ({ label: description, tone: 'muted' }))}
    />
  );
}
