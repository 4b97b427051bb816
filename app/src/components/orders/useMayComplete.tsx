import { isDelivered, orderItems } from '@pbm/shared/rules/orders/orderItems';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { Order } from '@pbm/shared/model/records/types';
import { standingOf } from '@pbm/shared/rules/standing/standing';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import { useDialog } from '@/platform/dialog';
import type { Studio } from '@/sync/Studio';
import { useQuotationActions } from '../documents/useQuotationActions';
import { HeldSheet } from '../payments/HeldSheet';

/** Warns of what completing an order would leave undone. Resolves to true to go ahead. */
export function useMayComplete(
  order: Order,
  studio: Studio,
): () => Promise<boolean> {
  const { id, customerId, lines } = order;
  const { format } = useMoney();
  const dialog = useDialog();
  const sheet = useSheet();
  const { createDocument } = useQuotationActions(studio);

  return async () => {
    const standing = standingOf(studio.recordsOf(customerId), studio.user, {
      only: [id],
    });
    const { outstanding, toInvoice, leftToPay } = standing;
    // Money that may be meant for another order matters here only while this one needs some.
    const held = standing.held || (leftToPay > 0 ? standing.heldApart : 0);
    const undelivered = orderItems(lines).filter(
      (item) => !isDelivered(item),
    ).length;
    const message = [
      undelivered > 0 && `${countOf(undelivered, 'line')} not yet delivered.`,
      outstanding > 0 && `${format(outstanding)} is still outstanding.`,
      toInvoice > 0 &&
        `${format(toInvoice)} is not invoiced, and completing gives it up.`,
      held > 0 && `You hold ${format(held)} of theirs, not yet used.`,
      standing.held > 0 &&
        outstanding + toInvoice > 0 &&
        `With that, ${format(leftToPay)} is left to pay.`,
    ]
      .filter(Boolean)
      .join(' ');
    if (!message) return true;

    const complete = { label: 'Complete anyway' };
    const settle = {
      label: toInvoice > 0 ? 'Invoice it first' : 'Open held money',
    };
    const choices = held > 0 ? [settle, complete] : [complete];
    const choice = await dialog({
      title: 'Complete this order?',
      message,
      choices,
    });
    if (choice === null) return false;
    if (choices[choice] === complete) return true;
    if (toInvoice > 0) createDocument(order, 'invoice');
    else sheet.open(<HeldSheet customerId={customerId} />);
    return false;
  };
}
