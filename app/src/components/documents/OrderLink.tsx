import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import type { Studio } from '@/sync/Studio';
import { attachEdit } from '../orders/useAttachOffer';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Picker } from '../ui/Picker';

interface Props {
  document: BillingDocument;
  studio: Studio;
}

/** Leads to a document's order. An invoice that has none can be attached to one. */
export function OrderLink({ document, studio }: Props): ReactNode {
  const { id, kind, status, customerId, orderId, orderTitle, importId } =
    document;
  const { sync } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [isPicking, setPicking] = useState(false);

  async function attach(to: string): Promise<void> {
    const isSure = await confirm({
      title: `Attach it to ${studio.get('orders', to)?.title}?`,
      message:
        'It then counts towards that order’s price, and cannot be moved again.',
      confirm: 'Attach',
    });
    if (isSure) await sync.save(attachEdit(id, to));
  }

  if (orderId) {
    return (
      <ListRow
        icon="camera-outline"
        title={studio.get('orders', orderId)?.title ?? orderTitle}
        subtitle={joinDetails('Order', importId && 'Imported')}
        onPress={() => router.push(`/orders/${orderId}`)}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={importId ? 'cloud-upload-outline' : 'camera-outline'}
        title={orderTitle || 'No order'}
        subtitle={importId ? 'Imported' : 'This order was deleted'}
        trailing={
          kind === 'invoice' &&
          status !== 'void' && (
            <Button
              small
              kind="plain"
              label="Attach to an order"
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      {isPicking && (
        <Picker
          title="Attach to an order"
          options={studio
            .list('orders', 'customerId', customerId)
            .map((order) => ({
              value: order.id,
              label: order.title,
              detail: formatDay(order.date),
            }))}
          empty="Add an order for this customer first."
          onPick={(to) => attempt(() => attach(to))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
