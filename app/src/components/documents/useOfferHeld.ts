import type { BillingDocument } from '@pbm/shared/model/records/types';
import { invoiceBalance } from '@pbm/shared/rules/documents/invoiceBalance';
import { withBookings } from '@pbm/shared/rules/orders/bookEnquiries';
import { payFromHeld } from '@pbm/shared/rules/payments/heldEdits';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useDialog } from '@/platform/dialog';
import { newId } from '@/platform/newId';

/** Before an invoice is first shared, so that it asks for no money that the studio has already. Resolves to false to stop. */
export function useOfferHeld(): (
  document: BillingDocument,
) => Promise<boolean> {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const today = useToday();
  const dialog = useDialog();

  return async (document) => {
    const { id, customerId } = document;
    const studio = sync.studio();
    const { held } = studio.totalsOf(customerId, today);
    const rows = studio.list('payments', 'documentId', id);
    const { outstanding } = invoiceBalance(document, rows);
    const amount = Math.min(held, outstanding);
    if (amount <= 0) return true;

    const choice = await dialog({
      title: 'Use held money first?',
      message: `You hold ${format(held)} for this customer. With it, this invoice ${amount < outstanding ? `asks for only ${format(outstanding - amount)}` : 'is paid'}.`,
      choices: [{ label: `Use ${format(amount)}` }, { label: 'Keep it held' }],
    });
    if (choice === 0) {
      const payment = payFromHeld(id, amount, today, { digits, idOf: newId });
      await sync.save(...withBookings([payment], studio.recordsOf(customerId)));
    }
    return choice !== null;
  };
}
