import { cancelEdit } from '@pbm/shared/rules/orders/cancelOrder';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import type { DocumentKind } from '@pbm/shared/model/records/kinds';
import type { Order } from '@pbm/shared/model/records/types';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import type { OrderItem } from '@pbm/shared/rules/orders/orderItems';
import { router } from 'expo-router';
import { useDelete } from '@/hooks/useDelete';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { describeLinksEnd } from '../albums/describeLinksEnd';
import { useQuotationActions } from '../documents/useQuotationActions';
import { CANCEL_IS_FINAL, CancelOrderSheet } from './CancelOrderSheet';
import { billingOf } from './orderRecords';

export interface OrderActions {
  edit: () => void;
  copy: () => void;
  setDelivered: (item: OrderItem, delivered: boolean) => void;
  createDocument: (kind: DocumentKind) => void;
  cancel: () => void;
  remove: () => void;
}

export function useOrderActions(order: Order, studio: Studio): OrderActions {
  const { id, lines } = order;
  const { sync } = useSession();
  const { digits } = useMoney();
  const save = useSave();
  const remove = useDelete();
  const goBack = useGoBack();
  const sheet = useSheet();
  const { createDocument } = useQuotationActions(studio);
  const { outstanding } = billingOf(studio, order);

  function setDelivered(item: OrderItem, delivered: boolean): void {
    const ticked = lines.map((line) =>
      item.some((each) => each.id === line.id) ? { ...line, delivered } : line,
    );
    const body = recordToWire('orders', { lines: ticked }, digits);
    save(updateOf('orders', id, body, order));
  }

  function cancel(): void {
    const held = heldIn(
      studio.list('payments', 'customerId', order.customerId),
    );
    if (outstanding > 0 || held > 0)
      return sheet.open(<CancelOrderSheet order={order} />);
    save(cancelEdit(id), {
      title: 'Cancel this order?',
      message: CANCEL_IS_FINAL,
      confirm: 'Cancel order',
      cancel: 'Keep it',
      destructive: true,
    });
  }

  return {
    edit: () => router.push({ pathname: '/orders/form', params: { id } }),
    copy: () =>
      router.push({ pathname: '/orders/form', params: { copyOf: id } }),
    setDelivered,
    createDocument: (kind) => createDocument(order, kind),
    cancel,
    remove: () =>
      remove({
        resource: 'orders',
        id,
        leave: goBack,
        title: 'Delete this order?',
        message: `Its events, reminders and albums go. ${describeLinksEnd(sync.status())} Its quotations, invoices, payments, notes and expenses stay, so nothing billed or paid changes.`,
      }),
  };
}
