import { nextStatus } from '@pbm/shared/rules/orders/orderStatus';
import { ORDER_STEPS, type OrderStatus } from '@pbm/shared/model/records/kinds';
import { ORDER_STATUS_LABELS } from '@pbm/shared/model/records/labels';
import type { Order } from '@pbm/shared/model/records/types';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useUndoableStep, useWaitingKey } from '@/hooks/useUndoableStep';
import type { Studio } from '@/sync/Studio';
import { useMayComplete } from './useMayComplete';

interface Advance {
  /** The order's status, or the step that can still be undone. */
  status: OrderStatus;
  next: OrderStatus | null;
  advanceTo: (step: OrderStatus) => void;
}

/** Steps go forward only, so each is taken a few seconds after its tap. */
export function useAdvance(order: Order, studio: Studio): Advance {
  const { id } = order;
  const { sync } = useSession();
  const attempt = useAttempt();
  const mayComplete = useMayComplete(order, studio);
  const takeUndoably = useUndoableStep();
  const waitingKey = useWaitingKey();
  const keyOf = (step: OrderStatus): string => `order ${id} ${step}`;
  const waiting = ORDER_STEPS.find((step) => keyOf(step) === waitingKey);
  const status =
    order.status === 'cancelled' ? order.status : (waiting ?? order.status);

  function isOvertaken(): boolean {
    const latest = sync.studio().get('orders', id);
    return !latest || latest.status === 'cancelled';
  }

  return {
    status,
    next: nextStatus(status),
    advanceTo: (step) =>
      attempt(async () => {
        if (step === 'completed' && !(await mayComplete())) return;
        takeUndoably({
          key: keyOf(step),
          message: `Advanced to ${ORDER_STATUS_LABELS[step]}.`,
          edits: [updateOf('orders', id, { status: step })],
          isOvertaken,
        });
      }),
  };
}
