import type { OrderStatus } from '@pbm/shared/model/records/kinds';
import type { Order } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { StatementSheet } from '../customers/StatementSheet';
import { NoteSheet } from '../notes/NoteSheet';
import { RecordPaymentSheet } from '../payments/RecordPaymentSheet';
import { IconButton } from '../ui/IconButton';
import { MenuButton } from '../ui/MenuButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import type { OrderActions } from './useOrderActions';

interface Props {
  order: Order;
  /** As it shows, which is ahead of the order's while a step can still be undone. */
  status: OrderStatus;
  actions: OrderActions;
}

export function OrderHeader({ order, status, actions }: Props): ReactNode {
  const { id } = order;
  const sheet = useSheet();
  return (
    <ScreenHeader title="Order">
      <IconButton
        icon="chatbox-ellipses-outline"
        label="Add note"
        onPress={() =>
          sheet.open(<NoteSheet customerId={order.customerId} orderId={id} />)
        }
      />
      <IconButton
        icon="copy-outline"
        label="Copy order"
        onPress={actions.copy}
      />
      <IconButton icon="create-outline" label="Edit" onPress={actions.edit} />
      <MenuButton
        title={order.title}
        items={[
          {
            label: 'Record payment',
            icon: 'cash-outline',
            onPress: () =>
              sheet.open(
                <RecordPaymentSheet
                  customerId={order.customerId}
                  orderId={id}
                />,
              ),
          },
          {
            label: 'Statement',
            hint: 'For this order alone',
            icon: 'reader-outline',
            onPress: () =>
              sheet.open(
                <StatementSheet customerId={order.customerId} orderId={id} />,
              ),
          },
          status !== 'cancelled' && {
            label: 'Cancel order',
            icon: 'ban-outline',
            destructive: true,
            onPress: actions.cancel,
          },
          {
            label: 'Delete order',
            icon: 'trash-outline',
            destructive: true,
            onPress: actions.remove,
          },
        ]}
      />
    </ScreenHeader>
  );
}
