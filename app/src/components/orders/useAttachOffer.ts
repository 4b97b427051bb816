import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import { hasOutstanding } from '@pbm/shared/rules/documents/invoiceBalance';
import { byIssue } from '@pbm/shared/rules/orders/orderBilling';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useDialog } from '@/platform/dialog';
import type { Edit } from '@/sync/StudioSync';

/** A customer with many old invoices is asked about the latest only. */
const MOST_OFFERED = 3;

/** Offers a new order its customer's unpaid invoices that have none. Resolves to null to keep editing. */
export function useAttachOffer(): (
  customerId: string,
  orderId: string,
) => Promise<Edit[] | null> {
  const { sync } = useSession();
  const { format } = useMoney();
  const dialog = useDialog();

  return async (customerId, orderId) => {
    const invoices = sync
      .studio()
      .list('documents', 'customerId', customerId)
      .filter((each) => !each.orderId && hasOutstanding(each))
      .sort((a, b) => byIssue(b, a));
    const edits: Edit[] = [];
    for (const { id, number, total, issueDate } of invoices.slice(
      0,
      MOST_OFFERED,
    )) {
      const choice = await dialog({
        title: `Is invoice ${number ?? formatDay(issueDate)} for this order?`,
        message: `It billed ${format(total)} on ${formatDay(issueDate)}, and has no order. Attach it, and the work is counted once.`,
        choices: [{ label: 'Attach it' }, { label: 'It is other work' }],
        cancel: 'Keep editing',
      });
      if (choice === null) return null;
      if (choice === 0) edits.push(updateOf('documents', id, { orderId }));
    }
    return edits;
  };
}
