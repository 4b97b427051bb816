import { compareText } from '@pbm/shared/dates/day';
import { formatDay } from '@pbm/shared/dates/formatDate';
import { invalid, Refusal } from '@pbm/shared/errors/Refusal';
import { splitPayment } from '@pbm/shared/history/splitPayment';
import { sumBy, toDecimal } from '@pbm/shared/money/amount';
import type { PaymentMethod } from '@pbm/shared/records/kinds';
import { numberLabel } from '@pbm/shared/records/labels';
import type { Payment } from '@pbm/shared/records/types';
import { CREATE_BODIES } from '@pbm/shared/schemas/bodies';
import { parseInput } from '@pbm/shared/schemas/parseInput';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useIdsByKey } from '@/hooks/useIdsByKey';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';

import { FormSheet } from '../forms/FormSheet';
import { PickerField } from '../forms/PickerField';
import { amountText } from '../forms/typedValues';
import { ThemedText } from '../ui/ThemedText';
import { PaymentFields, paymentShape } from './PaymentFields';
import { inPayingOrder, SplitPreview } from './SplitPreview';
import { useConfirmDate } from './useConfirmDate';
import { findUnpaid, useUnpaid } from './useUnpaid';

interface Props {
  customerId: string;
  /** Pays this invoice alone. Left out, the amount can cover several. */
  invoiceId?: string;
}

const lastMethod = (payments: readonly Payment[]): PaymentMethod =>
  payments
    .filter(({ kind }) => kind === 'payment')
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .at(-1)?.method ?? 'bank_transfer';

export function RecordPaymentSheet(props: Props): ReactNode {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const today = useToday();
  const sheet = useSheet();
  const confirmDate = useConfirmDate();
  const paymentId = useIdsByKey();
  const { unpaid, whileHeld } = useUnpaid((studio) =>
    findUnpaid(
      studio,
      props.customerId,
      ({ id }) => id === (props.invoiceId ?? id),
    ),
  );
  const [oldest] = unpaid;

  const form = useEditForm({
    schema: z.object({ ...paymentShape(digits), invoiceId: z.string() }),
    defaults: {
      invoiceId: oldest?.invoice.id ?? '',
      amount: amountText(oldest?.outstanding ?? 0, digits),
      date: today,
      method: lastMethod(sync.studio().recordsOf(props.customerId).payments),
      reference: '',
    },
    async save({ invoiceId, ...body }) {
      const { amount } = parseInput(CREATE_BODIES.payments, {
        ...body,
        documentId: invoiceId,
      });
      if (!unpaid.some(({ invoice }) => invoice.id === invoiceId)) {
        throw invalid('amount', 'This invoice was settled on another device.');
      }
      const shares = splitPayment(amount, inPayingOrder(unpaid, invoiceId));
      if (!shares) {
        const detail = format(sumBy(unpaid, ({ outstanding }) => outstanding));
        throw unpaid.length > 1
          ? invalid(
              'amount',
              `That is more than the ${detail} that this customer owes.`,
            )
          : new Refusal('payment_too_large', { field: 'amount', detail });
      }
      if (!(await confirmDate(body.date))) return false;
      await whileHeld(() =>
        sync.save(
          ...shares.map((share) => ({
            op: 'create' as const,
            resource: 'payments' as const,
            id: paymentId(share.invoice.id),
            body: {
              ...body,
              documentId: share.invoice.id,
              amount: toDecimal(share.amount, digits),
            },
          })),
        ),
      );
    },
    onSaved: sheet.close,
  });

  const options = unpaid.map(({ invoice, outstanding }) => ({
    value: invoice.id,
    label: joinDetails(
      numberLabel(invoice),
      invoice.status === 'draft' && 'Draft',
      `${format(outstanding)} left`,
    ),
    detail: joinDetails(
      invoice.orderTitle,
      `Due ${formatDay(invoice.dueDate)}`,
    ),
    amount: amountText(outstanding, digits),
  }));

  function suggestAmount(invoiceId: string): void {
    const { getValues, setValue } = form.methods;
    const amount = options.find(({ value }) => value === invoiceId)?.amount;
    // What the user typed stays.
    if (amount && options.some((each) => each.amount === getValues('amount'))) {
      setValue('amount', amount);
    }
  }

  return (
    <FormSheet
      title="Record payment"
      submitLabel="Save payment"
      form={form}
      summary={<SplitPreview unpaid={unpaid} />}
    >
      {options.length > 1 ? (
        <PickerField
          name="invoiceId"
          label="Invoice"
          options={options}
          onPicked={suggestAmount}
        />
      ) : (
        <ThemedText color="muted">{options[0]?.label}</ThemedText>
      )}
      <PaymentFields kind="payment" />
    </FormSheet>
  );
}
