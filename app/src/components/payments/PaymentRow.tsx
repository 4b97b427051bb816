import { formatDay } from '@pbm/shared/dates/formatDate';
import { numberLabel } from '@pbm/shared/records/labels';
import type { Payment } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { PAYMENT_LOOK, paymentDetails, paymentTitle } from './describePayment';
import { PaymentSheet } from './PaymentSheet';

interface Props {
  payment: Payment;
  studio: Studio;
  showCustomer?: boolean;
}

export function PaymentRow({
  payment,
  studio,
  showCustomer,
}: Props): ReactNode {
  const { id, kind, amount, date } = payment;
  const sheet = useSheet();
  const invoice = studio.get('documents', payment.documentId ?? '');
  const struck = invoice?.status === 'void';
  return (
    <ListRow
      {...PAYMENT_LOOK[kind]}
      title={paymentTitle(payment)}
      subtitle={joinDetails(
        showCustomer && studio.get('customers', payment.customerId)?.name,
        formatDay(date),
        paymentDetails(payment),
        invoice && numberLabel(invoice),
      )}
      struck={struck}
      badges={[
        struck && { label: 'Void invoice', tone: 'muted' },
        studio.isPending(id) && PENDING_BADGE,
      ]}
      trailing={
        <Amount
          value={kind === 'refund' ? -amount : amount}
          strong
          struck={struck}
          color={struck ? 'muted' : 'text'}
        />
      }
      onPress={() => sheet.open(<PaymentSheet id={id} />)}
    />
  );
}
