import type { Milli } from '@pbm/shared/helpers/money/amount';
import { withBookings } from '@pbm/shared/rules/orders/bookEnquiries';
import { payFromHeld } from '@pbm/shared/rules/payments/heldEdits';
import { useMoney } from '@/hooks/useMoney';
import { useSave } from '@/hooks/useSave';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/platform/newId';

export function usePayFromHeld(): (invoiceId: string, amount: Milli) => void {
  const { sync } = useSession();
  const { digits } = useMoney();
  const today = useToday();
  const save = useSave();
  const context = { digits, idOf: () => newId() };
  return (invoiceId, amount) => {
    const studio = sync.studio();
    const { customerId = '' } = studio.get('documents', invoiceId) ?? {};
    const use = payFromHeld(invoiceId, amount, today, context);
    save(withBookings([use], studio.recordsOf(customerId)));
  };
}
