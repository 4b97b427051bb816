import { inCredit } from '@pbm/shared/history/customerTotals';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { daysLate } from '../documents/documentBadges';
import { HeldSheet } from '../payments/HeldSheet';
import { PanelNote, TotalsPanel, type PanelFigure } from '../ui/TotalsPanel';

interface Props {
  customerId: string;
  studio: Studio;
}

/** A customer's totals. Outstanding leads for as long as it is the whole answer. */
export function CustomerPanel({ customerId, studio }: Props): ReactNode {
  const today = useToday();
  const sheet = useSheet();
  const { format } = useMoney();
  const totals = studio.totalsOf(customerId, today);
  const { outstanding, unsent, held, toInvoice, overdue, overdueSince } =
    totals;
  const credit = inCredit(totals);

  const owed: PanelFigure = { label: 'Outstanding', value: outstanding };
  const beside = [
    { label: 'Still to invoice', value: toInvoice },
    {
      label: 'Held',
      value: held,
      onPress: () => sheet.open(<HeldSheet customerId={customerId} />),
    },
  ].filter(({ value }) => value > 0);
  const answer =
    credit > 0
      ? { label: 'In credit', value: credit }
      : { label: 'Left to pay', value: totals.leftToPay };

  return (
    <TotalsPanel
      {...(beside.length > 0
        ? { ...answer, figures: [owed, ...beside] }
        : owed)}
      progress={totals}
    >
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
