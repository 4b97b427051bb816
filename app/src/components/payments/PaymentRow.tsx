import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import {
  signedTotal,
  transferTotal,
} from '@pbm/shared/rules/payments/moneyWords';
import {
  transferOf,
  type Transfer,
} from '@pbm/shared/rules/payments/transfers';
import type { Payment } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { describeTransfer } from './describePayment';
import { PaymentSheet } from './PaymentSheet';

interface Props {
  rows: Transfer;
  studio: Studio;
  /** Names the customer. Cash counts there even on a void invoice, so nothing is struck. */
  inCashFlow?: boolean;
  note?: string;
}

export function TransferRow({
  rows,
  studio,
  inCashFlow,
  note,
}: Props): ReactNode {
  const [{ id, customerId, date, fromHeld }] = rows;
  const sheet = useSheet();
  const look = describeTransfer(rows, studio, useMoney().format);
  const struck = look.struck && !inCashFlow;
  return (
    <ListRow
      {...look}
      subtitle={joinDetails(
        inCashFlow && studio.get('customers', customerId)?.name,
        formatDay(date),
        look.subtitle,
        note,
      )}
      struck={struck}
      badges={[
        look.struck === true && { label: 'Void invoice', tone: 'muted' },
        rows.some((row) => studio.isPending(row.id)) && PENDING_BADGE,
      ]}
      trailing={
        <Amount
          value={signedTotal(rows)}
          strong
          struck={struck}
          color={struck || fromHeld ? 'muted' : 'text'}
        />
      }
      onPress={() => sheet.open(<PaymentSheet id={id} />)}
    />
  );
}

/** One invoice's own row, which may be part of a larger transfer. */
export function PaymentRow({
  payment,
  studio,
}: {
  payment: Payment;
  studio: Studio;
}): ReactNode {
  const { format } = useMoney();
  const sent = transferTotal(
    transferOf(payment, studio.recordsOf(payment.customerId).payments),
  );
  return (
    <TransferRow
      rows={[payment]}
      studio={studio}
      note={sent > payment.amount ? `Part of ${format(sent)}` : undefined}
    />
  );
}
