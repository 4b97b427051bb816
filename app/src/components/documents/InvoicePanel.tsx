import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { InvoiceBalance } from '@pbm/shared/rules/documents/invoiceBalance';
import type { Overdue } from '@pbm/shared/rules/documents/invoiceDues';
import { standingOf } from '@pbm/shared/rules/standing/standing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import type { Studio } from '@/sync/Studio';
import { PanelLine, PanelNote, TotalsPanel } from '../ui/TotalsPanel';

interface Props {
  invoice: BillingDocument;
  balance: InvoiceBalance;
  overdue: Overdue | null;
  studio: Studio;
}

/** An invoice's totals, and what is left to pay on its order where that is another figure. */
export function InvoicePanel({
  invoice,
  balance,
  overdue,
  studio,
}: Props): ReactNode {
  const { orderId, customerId, total } = invoice;
  const { outstanding, credited, paid } = balance;
  const { format } = useMoney();
  const leftToPay = orderId
    ? standingOf(studio.recordsOf(customerId), studio.user, { only: [orderId] })
        .leftToPay
    : outstanding;
  return (
    <TotalsPanel
      label="Outstanding"
      value={outstanding}
      progress={{ billed: total - credited, paid }}
    >
      {overdue && overdue.amount < outstanding && (
        <PanelNote
          urgent
          text={`${format(overdue.amount)} overdue since ${formatDay(overdue.since)}`}
        />
      )}
      {leftToPay !== outstanding && (
        <PanelLine
          label="Left to pay on the order"
          value={leftToPay}
          onPress={() => router.push(`/orders/${orderId}`)}
        />
      )}
    </TotalsPanel>
  );
}
