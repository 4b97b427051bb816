import { confirmOldPrice } from '@pbm/shared/rules/orders/confirmOldPrice';
import { amountInDoubt } from '@pbm/shared/rules/orders/orderBilling';
import type { Order } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useDialog } from '@/platform/dialog';
import type { Studio } from '@/sync/Studio';
import { Banner } from '../ui/Banner';
import { orderRecords } from './orderRecords';

/** Asks about an order from 0.1.0 whose invoices come to less than its lines. */
export function OldPriceQuestion({
  order,
  studio,
}: {
  order: Order;
  studio: Studio;
}): ReactNode {
  const { sync } = useSession();
  const { format } = useMoney();
  const attempt = useAttempt();
  const dialog = useDialog();
  const records = orderRecords(studio, order);
  const gap = amountInDoubt(order, records.documents, studio.user);
  if (gap === 0) return null;

  async function ask(): Promise<void> {
    const choice = await dialog({
      title: `Is ${format(gap)} still to invoice?`,
      message:
        'Until you say, it does not count in what the customer has left to pay.',
      choices: [{ label: 'Still to invoice' }, { label: 'It was a discount' }],
    });
    if (choice === null) return;
    await sync.save(...confirmOldPrice(records, choice === 1));
  }

  return (
    <Banner
      tone="warning"
      message={`This order's invoices come to ${format(gap)} less than its price.`}
      action={{ label: 'Confirm price', onPress: () => attempt(ask) }}
    />
  );
}
