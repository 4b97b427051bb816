import {
  HELD,
  TIP,
  type Share,
} from '@pbm/shared/rules/payments/splitTransfer';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/layout';
import { useTypedSplit, type SplitBasis } from './useTypedSplit';

export function destinationLabel(
  to: string,
  invoices: readonly BillingDocument[],
): string {
  const invoice = invoices.find(({ id }) => id === to);
  if (invoice) return numberLabel(invoice);
  return to === HELD ? 'Held' : to === TIP ? 'Tip' : 'Invoice';
}

/** Where the typed amount will go, unless the form already says so. */
export function SplitPreview(basis: SplitBasis): ReactNode {
  const { unpaid } = basis;
  const { shares, to: chosen } = useTypedSplit(basis);
  const isObvious =
    (unpaid.length === 1 && shares.length === 1) ||
    shares.every(({ to }) => to === chosen);
  if (isObvious) return null;
  const invoices = unpaid.map(({ invoice }) => invoice);
  function labelOf({ to, amount }: Share): string {
    const name = destinationLabel(to, invoices);
    const open = unpaid.find(({ invoice }) => invoice.id === to);
    if (!open) return name;
    return `${name}, ${amount === open.outstanding ? 'in full' : 'in part'}`;
  }
  return (
    <Column gap="xs">
      {shares.map((share) => (
        <FigureRow
          small
          key={share.to}
          label={labelOf(share)}
          value={share.amount}
        />
      ))}
    </Column>
  );
}
