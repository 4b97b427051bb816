import type { CustomerTotals } from '@pbm/shared/views/history/customerTotals';
import { resultLine } from '@pbm/shared/views/history/standingLines';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import { daysLate } from '../documents/documentBadges';
import { PanelLine, PanelNote, TotalsPanel } from '../ui/TotalsPanel';

interface Props {
  totals: CustomerTotals;
  onRemind?: () => void;
  onBreakdown?: () => void;
}

/** Billed, paid and outstanding. Left to pay joins them only where it is another figure. */
export function CustomerPanel({
  totals,
  onRemind,
  onBreakdown,
}: Props): ReactNode {
  const today = useToday();
  const { format } = useMoney();
  const { outstanding, toInvoice, held, unsent, overdue, overdueSince } =
    totals;
  const result = resultLine(totals);
  return (
    <TotalsPanel label="Outstanding" value={outstanding} progress={totals}>
      {overdueSince && (
        <PanelNote
          urgent
          text={`${format(overdue)} overdue, the oldest for ${daysLate(overdueSince, today)}`}
          action={onRemind && { label: 'Remind', onPress: onRemind }}
        />
      )}
      {unsent > 0 && (
        <PanelNote text={`Includes ${format(unsent)} in drafts`} />
      )}
      {toInvoice + held > 0 && (
        <PanelLine
          label={result.label}
          value={result.amount}
          onPress={onBreakdown}
        />
      )}
    </TotalsPanel>
  );
}
