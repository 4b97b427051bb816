import { toInstant } from '@pbm/shared/dates/day';
import { formatInstant } from '@pbm/shared/dates/formatDate';
import { nextEvent } from '@pbm/shared/orders/nextEvent';
import type { Customer } from '@pbm/shared/records/types';

import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { LOCALE } from '@/platform/locale';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { ClashBanner } from '../sync/ClashBanner';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';
import { ContactCard } from './ContactCard';
import { CustomerPanel } from './CustomerPanel';

/** Who this is, what they owe, and when you see them next. */
export function CustomerSummary({
  customer,
  studio,
}: {
  customer: Customer;
  studio: Studio;
}): ReactNode {
  const { id } = customer;
  const { sync } = useSession();
  const attempt = useAttempt();
  const [openedAt] = useState(() => toInstant(Date.now()));
  const shoot = nextEvent(studio.list('orders', 'customerId', id), openedAt);
  const restore = (): Promise<void> =>
    sync.save({
      op: 'update',
      resource: 'customers',
      id,
      body: { deletedAt: null },
    });

  return (
    <>
      {customer.deletedAt && (
        <Banner
          tone="muted"
          icon="eye-off-outline"
          message="This customer is hidden."
          action={{ label: 'Restore', onPress: () => attempt(restore) }}
        />
      )}
      <ClashBanner id={id} studio={studio} />
      <ContactCard customer={customer} pending={studio.isPending(id)} />
      <CustomerPanel customerId={id} studio={studio} />
      {shoot && (
        <Tappable
          onPress={() => router.push(`/orders/${shoot.order.id}`)}
          style={[layout.row, { gap: SPACE.sm, marginVertical: -SPACE.xs }]}
        >
          <Icon name="camera-outline" color="brand" size={18} />
          <ThemedText variant="small" style={layout.fill}>
            <ThemedText variant="small" strong>
              Next shoot{' '}
            </ThemedText>
            {formatInstant(shoot.event.startsAt, LOCALE)}
          </ThemedText>
          <Icon name="chevron-forward" size={16} />
        </Tappable>
      )}
    </>
  );
}
