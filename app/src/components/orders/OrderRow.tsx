import { shootDay } from '@pbm/shared/rules/orders/shootTimes';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { byStart } from '@pbm/shared/rules/orders/firstShoot';
import { agreedTotal } from '@pbm/shared/rules/orders/orderBilling';
import type { Order } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { orderBadge } from './orderBadge';

interface Props {
  order: Order;
  studio: Studio;
  showCustomer?: boolean;
  children?: ReactNode;
}

export function OrderRow({
  order,
  studio,
  showCustomer,
  children,
}: Props): ReactNode {
  const today = useToday();
  const days = [...order.events].sort(byStart).map(shootDay);
  const shownDay = days.find((day) => day >= today) ?? days.at(-1);
  const documents = studio.list('documents', 'orderId', order.id);
  const agreed = agreedTotal(order, documents, studio.user);
  return (
    <ListRow
      title={order.title}
      subtitle={joinDetails(
        showCustomer && studio.get('customers', order.customerId)?.name,
        shownDay
          ? `Shoot ${formatDay(shownDay)}`
          : `Taken ${formatDay(order.date)}`,
      )}
      badges={[
        orderBadge(order.status),
        studio.isPending(order.id) && PENDING_BADGE,
      ]}
      trailing={agreed !== null && <Amount value={agreed} strong />}
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      {children}
    </ListRow>
  );
}
