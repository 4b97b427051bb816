import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { HeldBanner } from './HeldBanner';
import { usePayFromHeld } from './usePayFromHeld';

interface Props {
  invoice: BillingDocument;
  outstanding: Milli;
  studio: Studio;
}

/** Offers an unpaid invoice the money that is held for its customer. */
export function HeldOffer({ invoice, outstanding, studio }: Props): ReactNode {
  const { format } = useMoney();
  const payFromHeld = usePayFromHeld();
  const { held } = studio.totalsOf(invoice.customerId, useToday());
  const amount = Math.min(held, outstanding);
  if (amount <= 0) return null;
  return (
    <HeldBanner
      held={held}
      label={amount < held ? `Use ${format(amount)}` : 'Use it'}
      onPress={() => payFromHeld(invoice.id, amount)}
    />
  );
}
