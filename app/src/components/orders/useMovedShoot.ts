import {
  daysMoved,
  moveDueDates,
} from '@pbm/shared/rules/documents/moveDueDates';
import { invoicesOf } from '@pbm/shared/rules/orders/orderBilling';
import type { Order } from '@pbm/shared/model/records/types';
import { countOf } from '@pbm/shared/helpers/countOf';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useDialog } from '@/platform/dialog';
import type { Edit } from '@/sync/StudioSync';

type Events = Parameters<typeof daysMoved>[1];

/** Offers to move an order's unpaid dates with a shoot. Resolves to null to keep editing. */
export function useMovedShoot(
  order: Order | undefined,
): (events: Events) => Promise<Edit[] | null> {
  const { sync } = useSession();
  const { digits } = useMoney();
  const dialog = useDialog();

  return async (events) => {
    const days = order ? daysMoved(order.events, events) : 0;
    if (!order || days === 0) return [];
    const studio = sync.studio();
    const documents = studio.list('documents', 'orderId', order.id);
    const edits = invoicesOf(order, documents).flatMap((invoice) => {
      const rows = studio.list('payments', 'documentId', invoice.id);
      return moveDueDates(invoice, rows, days, digits);
    });
    if (edits.length === 0) return [];
    const choice = await dialog({
      title: 'Move the payment dates too?',
      message: `The shoot is now ${countOf(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}. What is not paid yet can move with it.`,
      choices: [{ label: 'Move them' }, { label: 'Keep the dates' }],
      cancel: 'Keep editing',
    });
    return choice === null ? null : choice === 0 ? edits : [];
  };
}
