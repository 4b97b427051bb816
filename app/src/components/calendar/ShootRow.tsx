import type { Shoot } from '@pbm/shared/views/calendar/eventsIn';
import {
  dayIn,
  formatTimeIn,
  shootDay,
  withZoneNamed,
} from '@pbm/shared/rules/orders/shootTimes';
import type { Day, Instant } from '@pbm/shared/helpers/dates/day';
import { formatShortDay } from '@pbm/shared/helpers/dates/formatDate';
import { ORDER_STATUS_LABELS } from '@pbm/shared/model/records/labels';
import type { OrderEvent } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { thisReader } from '@/platform/calendar';
import type { Studio } from '@/sync/Studio';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

interface Props extends Shoot {
  studio: Studio;
  /** The day that the list is headed by, which the row need not repeat. */
  day?: Day;
}

function hoursOf(event: OrderEvent, headedBy?: Day): string {
  const { startsAt, endsAt, timeZone } = event;
  const reader = thisReader();
  const timeOf = (instant: Instant, knownDay?: Day): string => {
    const day = dayIn(instant, timeZone);
    const time = formatTimeIn(instant, timeZone, reader);
    return day === knownDay ? time : `${formatShortDay(day)}, ${time}`;
  };
  const end = endsAt ? ` – ${timeOf(endsAt, shootDay(event))}` : '';
  return withZoneNamed(timeOf(startsAt, headedBy) + end, timeZone, reader);
}

export function ShootRow({ order, event, studio, day }: Props): ReactNode {
  const { id, status } = order;
  const cancelled = status === 'cancelled';
  const customer = studio.get('customers', order.customerId);
  const details = joinDetails(customer?.name, event.type, event.location);
  return (
    <ListRow
      icon="camera-outline"
      tone={cancelled ? 'muted' : 'brand'}
      title={order.title}
      subtitle={`${hoursOf(event, day)}\n${details}`}
      struck={cancelled}
      badges={[
        (cancelled || status === 'enquiry') && {
          label: ORDER_STATUS_LABELS[status],
          tone: 'muted',
        },
        studio.isPending(id) && PENDING_BADGE,
      ]}
      onPress={() => router.push(`/orders/${id}`)}
    />
  );
}
