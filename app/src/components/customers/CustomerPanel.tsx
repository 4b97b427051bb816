import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { useIsWide } from '@/platform/useIsWide';
import type { Studio } from '@/sync/Studio';
import { daysLate } from '../documents/documentBadges';
import { HeldSheet } from '../payments/HeldSheet';
import { PanelNote, TotalsPanel } from '../ui/TotalsPanel';
import { customerPanelProps } from './customerPanelProps';

interface Props {
  customerId: string;
  studio: Studio;
}

export function CustomerPanel({ customerId, studio }: Props): ReactNode {
  const today = useToday();
  const sheet = useSheet();
  const { format } = useMoney();
  const isWide = useIsWide();
  const totals = studio.totalsOf(customerId, today);
  const { unsent, overdue, overdueSince } = totals;
  const showHeld = (): void =>
    sheet.open(<HeldSheet customerId={customerId} />);

  return (
    <TotalsPanel across={isWide} {...customerPanelProps(totals, showHeld)}>
      {overdueSince && (
        <PanelNote
          urgent
          text={`${format(overdue)} overdue, the oldest for ${daysLate(overdueSince, today)}`}
        />
      )}
      {unsent > 0 && (
        <PanelNote text={`Includes ${format(unsent)} in drafts`} />
      )}
    </TotalsPanel>
  );
}
