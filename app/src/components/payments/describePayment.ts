import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import {
  besideInvoices,
  rowDetail,
  rowName,
} from '@pbm/shared/rules/payments/moneyWords';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import type { PaymentKind } from '@pbm/shared/model/records/kinds';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { Studio } from '@/sync/Studio';
import type { ListRowProps } from '../ui/ListRow';

type Look = Pick<ListRowProps, 'icon' | 'tone'>;

const LOOKS: Record<PaymentKind | 'fromHeld', Look> = {
  payment: { icon: 'arrow-down-outline', tone: 'success' },
  tip: { icon: 'heart-outline', tone: 'success' },
  fromHeld: { icon: 'swap-horizontal-outline', tone: 'muted' },
  refund: { icon: 'return-up-back-outline', tone: 'warning' },
  credit: { icon: 'remove-outline', tone: 'warning' },
};

export const invoicesOf = (
  rows: readonly Payment[],
  studio: Studio,
): BillingDocument[] =>
  Array.from(new Set(rows.map(({ documentId }) => documentId))).flatMap(
    (id) => (id && studio.get('documents', id)) || [],
  );

export const isOnVoid = ({ documentId }: Payment, studio: Studio): boolean =>
  documentId !== null && studio.get('documents', documentId)?.status === 'void';

/** A transfer in a list: what it is, how it came and where it went. `struck` when all of it is on void invoices. */
export function describeTransfer(
  rows: Transfer,
  studio: Studio,
  format: MoneyFormatter,
): ListRowProps {
  const [first] = rows;
  return {
    ...LOOKS[first.fromHeld ? 'fromHeld' : first.kind],
    title: rowName(first),
    subtitle: joinDetails(
      rowDetail(first),
      ...invoicesOf(rows, studio).map(numberLabel),
      besideInvoices(rows, format),
    ),
    struck: rows.every((row) => isOnVoid(row, studio)),
  };
}
