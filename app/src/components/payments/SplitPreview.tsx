import {
  splitPayment,
  type OpenInvoice,
} from '@pbm/shared/history/splitPayment';
import { numberLabel } from '@pbm/shared/records/labels';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { amountOrZero } from '../forms/typedValues';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

/** The chosen invoice first, then the others from the oldest. */
export const inPayingOrder = (
  unpaid: readonly OpenInvoice[],
  firstId: string,
): OpenInvoice[] => [
  ...unpaid.filter(({ invoice }) => invoice.id === firstId),
  ...unpaid.filter(({ invoice }) => invoice.id !== firstId),
];

/** Shows how the typed amount will be spread, when it covers more than one invoice. */
export function SplitPreview({
  unpaid,
}: {
  unpaid: readonly OpenInvoice[];
}): ReactNode {
  const { digits } = useMoney();
  const [amount, invoiceId] = useWatch<
    Record<string, string>,
    ['amount', 'invoiceId']
  >({ name: ['amount', 'invoiceId'] });
  const shares =
    splitPayment(
      amountOrZero(amount, digits),
      inPayingOrder(unpaid, invoiceId),
    ) ?? [];
  if (shares.length < 2) return null;
  return (
    <Column gap="xs">
      <ThemedText variant="small" strong>
        Split over {shares.length} invoices
      </ThemedText>
      {shares.map((share) => (
        <FigureRow
          small
          key={share.invoice.id}
          label={`${numberLabel(share.invoice)}, ${share.amount === share.outstanding ? 'in full' : 'in part'}`}
          value={share.amount}
        />
      ))}
    </Column>
  );
}
