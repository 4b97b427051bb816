import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSave } from '@/hooks/useSave';
import type { Studio } from '@/sync/Studio';
import { orderOption } from '../orders/orderRecords';
import { ListRow } from '../ui/ListRow';
import { PickerButton } from '../ui/PickerButton';

interface Props {
  document: BillingDocument;
  studio: Studio;
}

/** Leads to a document's order. An invoice that has none can be attached to one. */
export function OrderLink({ document, studio }: Props): ReactNode {
  const { id, kind, status, customerId, orderId, orderTitle, importId } =
    document;
  const save = useSave();

  const attach = (to: string): void =>
    save(updateOf('documents', id, { orderId: to }), {
      title: `Attach it to ${studio.get('orders', to)?.title}?`,
      message:
        'It then counts towards that order’s price, and cannot be moved again.',
      confirm: 'Attach',
    });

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
    <ListRow
      icon={importId ? 'cloud-upload-outline' : 'camera-outline'}
      title={orderTitle || 'No order'}
      subtitle={importId ? 'Imported' : 'This order was deleted'}
      trailing={
        kind === 'invoice' &&
        status !== 'void' && (
          <PickerButton
            small
            kind="plain"
            label="Attach to an order"
            picker={() => ({
              title: 'Attach to an order',
              options: studio
                .list('orders', 'customerId', customerId)
                .map(orderOption),
              empty: 'Add an order for this customer first.',
              onPick: attach,
            })}
          />
        )
      }
    />
  );
}
