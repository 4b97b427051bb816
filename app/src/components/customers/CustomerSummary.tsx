import type { Customer } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import type { Studio } from '@/sync/Studio';
import { ClashBanner } from '../sync/ClashBanner';
import { Banner } from '../ui/Banner';
import { ContactCard } from './ContactCard';
import { CustomerPanel } from './CustomerPanel';

/** Who this is, and what they owe. */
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
    </>
  );
}
