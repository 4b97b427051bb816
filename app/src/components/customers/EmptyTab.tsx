import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import type { HistoryTab } from './historyItems';
import type { CustomerActions } from './useCustomerActions';

interface Props {
  tab: HistoryTab;
  hasOrders: boolean;
  actions: CustomerActions;
  onShowOrders: () => void;
}

/** An empty tab offers the step that would fill it. */
export function EmptyTab({
  tab,
  hasOrders,
  actions,
  onShowOrders,
}: Props): ReactNode {
  const takeOrder = { label: 'Take an order', onPress: actions.newOrder };
  const toInvoice = hasOrders
    ? { label: 'Choose an order to invoice', onPress: onShowOrders }
    : takeOrder;
  const states: Record<HistoryTab, EmptyStateProps> = {
    all: {
      icon: 'time-outline',
      title: 'No history yet',
      message: 'Orders, invoices, payments and notes line up here.',
      action: takeOrder,
    },
    orders: {
      icon: 'camera-outline',
      title: 'No orders yet',
      action: takeOrder,
    },
    invoices: {
      icon: 'document-text-outline',
      title: 'No invoices yet',
      message: 'Invoices and quotations are made from an order.',
      action: toInvoice,
    },
    payments: {
      icon: 'cash-outline',
      title: 'No payments yet',
      action: { label: 'Record the first one', onPress: actions.recordPayment },
    },
    notes: {
      icon: 'chatbox-outline',
      title: 'No notes yet',
      message: 'Keep what was said and agreed. Only you see notes.',
      action: { label: 'Write a note', onPress: actions.addNote },
    },
  };
  return <EmptyState {...states[tab]} />;
}
