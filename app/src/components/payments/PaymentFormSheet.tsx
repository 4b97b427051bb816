import { shortText } from '@pbm/shared/helpers/input/fields';
import { returnedPayment } from '@pbm/shared/rules/payments/heldEdits';
import { rowsWithSenders } from '@pbm/shared/rules/people/senders';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { firstPaidOn } from '@pbm/shared/rules/payments/firstPaidOn';
import type { PaymentKind } from '@pbm/shared/model/records/kinds';
import { KIND_LABELS } from '@pbm/shared/model/records/labels';
import type { Payment } from '@pbm/shared/model/records/types';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { customerFile } from '../documents/customerFile';
import { FormSheet } from '../forms/FormSheet';
import { SegmentField } from '../forms/SegmentField';
import { amountText } from '../forms/typedValues';
import { ThemedText } from '../ui/ThemedText';
import { PaidByField } from './PaidByField';
import { PaymentFields, paymentShape } from './PaymentFields';
import { useConfirmDate } from './useConfirmDate';
import { useReceipts } from './useReceipts';

interface Props {
  kind: PaymentKind;
  /** Null for a refund of held money, which then needs `customerId`. */
  invoiceId: string | null;
  customerId?: string;
  suggested?: Milli;
  /** For a new refund whose amount is known to be no longer owed. */
  credited?: boolean;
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
  credited,
  payment,
}: Props): ReactNode {
  const { digits } = useMoney();
  const today = useToday();
  const sheet = useSheet();
  const confirmDate = useConfirmDate();
  const { sync } = useSession();
  const receipts = useReceipts();
  const isRefund = kind === 'refund';
  const asksIfOwed = isRefund && invoiceId !== null && !credited;
  const noun = KIND_LABELS[kind].toLowerCase();

  const [rows] = useState(() => {
    const studio = sync.studio();
    const invoice = studio.get('documents', invoiceId ?? '');
    const id = invoice?.customerId ?? customerId ?? '';
    return studio.get('customers', id)
      ? rowsWithSenders(customerFile(studio, id))
      : [];
  });
  const start =
    payment ?? (isRefund ? returnedPayment(rows, invoiceId) : undefined);

  const form = useRecordForm({
    resource: 'payments',
    id: payment?.id,
    origin: { documentId: invoiceId, customerId, kind },
    schema: z.object({
      ...paymentShape(digits),
      paidBy: shortText,
      credited: z.stringbool('Choose one of the two.'),
    }),
    defaults: {
      amount: suggested ? amountText(suggested, digits) : '',
      date: payment?.date ?? today,
      method: start?.method ?? 'other',
      paidBy: start?.paidBy ?? '',
      reference: payment?.reference ?? '',
      // A new refund has no default, since either guess would misstate what is owed.
      credited:
        !payment && asksIfOwed
          ? ''
          : String(payment?.credited ?? credited ?? false),
    },
    approve: (body, changed) =>
      confirmDate(
        (payment ? changed : body).date,
        isRefund ? firstPaidOn(rows, invoiceId) : undefined,
      ),
    onSaved(id) {
      sheet.close();
      if (!payment) receipts.offer(id, `${KIND_LABELS[kind]} saved.`);
    },
  });

  return (
    <FormSheet
      title={`${payment ? 'Edit' : 'New'} ${noun}`}
      submitLabel={`Save ${noun}`}
      form={form}
    >
      {(kind === 'credit' || credited) && (
        <ThemedText variant="small" color="muted">
          The customer no longer owes this amount, tax included.{' '}
          {isRefund
            ? 'They have paid it, so you give it back.'
            : 'No money moves.'}
        </ThemedText>
      )}
      <PaymentFields
        movesNoCash={kind === 'credit' || payment?.fromHeld}
        keepsDate={payment?.fromHeld}
      />
      {isRefund && start && (
        <PaidByField customerId={start.customerId} isRefund />
      )}
      {asksIfOwed && (
        <SegmentField
          name="credited"
          label="After the refund, this amount is"
          options={AFTER_REFUND}
          hint="If a payment bounced or was mistyped, open that payment and delete or edit it instead."
        />
      )}
    </FormSheet>
  );
}
