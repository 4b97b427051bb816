import { shootsAhead } from '@pbm/shared/calendar/eventsIn';
import { formatShoot } from '@pbm/shared/calendar/shootTimes';
import type { Customer } from '@pbm/shared/records/types';

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { thisReader } from '@/platform/calendar';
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
  const [shoot] = shootsAhead(
    studio.list('orders', 'customerId', id),
    useNow(),
  );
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
            {formatShoot({ ...shoot.event, endsAt: null }, thisReader())}
          </ThemedText>
          <Icon name="chevron-forward" size={16} />
        </Tappable>
      )}
    </>
  );
}
