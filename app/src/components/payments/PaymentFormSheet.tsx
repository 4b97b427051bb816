import type { Day } from '@pbm/shared/helpers/dates/day';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { firstPaidOn } from '@pbm/shared/rules/payments/firstPaidOn';
import type { PaymentKind } from '@pbm/shared/model/records/kinds';
import { KIND_LABELS } from '@pbm/shared/model/records/labels';
import type { Payment } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { FormSheet } from '../forms/FormSheet';
import { SegmentField } from '../forms/SegmentField';
import { amountText } from '../forms/typedValues';
import { ThemedText } from '../ui/ThemedText';
import { PaymentFields, paymentShape } from './PaymentFields';
import { useConfirmDate } from './useConfirmDate';
import { useReceipts } from './useReceipts';

interface Props {
  kind: PaymentKind;
  /** Null for a refund of held money, which then needs `customerId`. */
  invoiceId: string | null;
  customerId?: string;
  suggested: Milli;
  /** The row to correct. Left out, a new one is made. */
  payment?: Payment;
}

const AFTER_REFUND = [
  { value: 'true', label: 'No longer owed' },
  { value: 'false', label: 'Owed again' },
];

/** Makes a refund or a credit, or corrects one, or a use of held money. */
export function PaymentFormSheet({
  kind,
  invoiceId,
  customerId,
  suggested,
  payment,
}: Props): ReactNode {
  const { digits } = useMoney();
  const today = useToday();
  const sheet = useSheet();
  const confirmDate = useConfirmDate();
  const { sync } = useSession();
  const receipts = useReceipts();
  const isInvoiceRefund = kind === 'refund' && invoiceId !== null;

  function firstPaid(): Day | undefined {
    const studio = sync.studio();
    const rows = invoiceId
      ? studio.list('payments', 'documentId', invoiceId)
      : studio.list('payments', 'customerId', customerId ?? '');
    return kind === 'refund' ? firstPaidOn(rows, invoiceId) : undefined;
  }

  const form = useRecordForm({
    resource: 'payments',
    id: payment?.id,
    origin: { documentId: invoiceId, customerId, kind },
    schema: z.object({
      ...paymentShape(digits),
      credited: z.stringbool('Choose one of the two.'),
    }),
    defaults: {
      amount: amountText(suggested, digits),
      date: payment?.date ?? today,
      method:
        payment?.method ?? (kind === 'credit' ? 'other' : 'bank_transfer'),
      reference: payment?.reference ?? '',
      // A new refund has no default, since either guess would misstate what is owed.
      credited:
        !payment && isInvoiceRefund ? '' : String(payment?.credited ?? false),
    },
    approve: (body, changed) =>
      confirmDate((payment ? changed : body).date, firstPaid()),
    onSaved(id) {
      sheet.close();
      if (!payment) receipts.offer(id, `${KIND_LABELS[kind]} saved.`);
    },
  });

  return (
    <FormSheet
      title={`${payment ? 'Edit' : 'New'} ${kind}`}
      submitLabel={`Save ${kind}`}
      form={form}
    >
      {kind === 'credit' && (
        <ThemedText variant="small" color="muted">
          The client no longer owes this amount. No money moves.
        </ThemedText>
      )}
      <PaymentFields movesNoCash={kind === 'credit' || payment?.fromHeld} />
      {isInvoiceRefund && (
        <SegmentField
          name="credited"
          label="After the refund, this amount is"
          options={AFTER_REFUND}
          hint="A payment that bounced or was mistyped is not a refund: edit or delete that payment instead."
        />
      )}
    </FormSheet>
  );
}
