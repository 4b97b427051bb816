import {
  inCredit,
  type CustomerTotals,
} from '@pbm/shared/views/history/customerTotals';
import type { ComponentProps } from 'react';
import type { TotalsPanel } from '../ui/TotalsPanel';

/** A customer's totals as a panel shows them. Outstanding leads for as long as it is the whole answer. */
export function customerPanelProps(
  totals: CustomerTotals,
  onPressHeld?: () => void,
): ComponentProps<typeof TotalsPanel> {
  const owed = { label: 'Outstanding', value: totals.outstanding };
  const beside = [
    { label: 'Still to invoice', value: totals.toInvoice },
    { label: 'Held', value: totals.held, onPress: onPressHeld },
  ].filter(({ value }) => value > 0);
  if (beside.length === 0) return { ...owed, progress: totals };

  const credit = inCredit(totals);
  const answer =
    credit > 0
      ? { label: 'In credit', value: credit }
      : { label: 'Left to pay', value: totals.leftToPay };
  return { ...answer, figures: [owed, ...beside], progress: totals };
}
