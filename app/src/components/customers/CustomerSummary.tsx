import type { Customer } from '@pbm/shared/model/records/types';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import type { ReactNode } from 'react';
import { useSave } from '@/hooks/useSave';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { RemindSheet } from '../activity/RemindSheet';
import { ClashBanner } from '../sync/ClashBanner';
import { Banner } from '../ui/Banner';
import { ContactCard } from './ContactCard';
import { CustomerPanel } from './CustomerPanel';
import { LeftToPaySheet } from './LeftToPaySheet';

/** Who this is, and what they owe. */
export function CustomerSummary({
  customer,
  studio,
}: {
  customer: Customer;
  studio: Studio;
}): ReactNode {
  const { id } = customer;
  const save = useSave();
  const sheet = useSheet();
  const totals = studio.totalsOf(id, useToday());
  const restore = (): void =>
    save(updateOf('customers', id, { deletedAt: null }));

  return (
    <>
      {customer.deletedAt && (
        <Banner
          tone="muted"
          icon="eye-off-outline"
          message="This customer is hidden."
          action={{ label: 'Restore', onPress: restore }}
        />
      )}
      <ClashBanner id={id} studio={studio} />
      <ContactCard customer={customer} pending={studio.isPending(id)} />
      <CustomerPanel
        totals={totals}
        onRemind={() => sheet.open(<RemindSheet customerId={id} />)}
        onBreakdown={() => sheet.open(<LeftToPaySheet customerId={id} />)}
      />
    </>
  );
}
