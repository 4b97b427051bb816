import { compareText } from '@pbm/shared/helpers/dates/day';
import { parseDecimal } from '@pbm/shared/helpers/money/amount';
import { withBookings } from '@pbm/shared/rules/orders/bookEnquiries';
import { transferTotal } from '@pbm/shared/rules/payments/moneyWords';
import { planTransfer } from '@pbm/shared/rules/payments/planTransfer';
import { cashMoved } from '@pbm/shared/rules/payments/rowFigures';
import {
  AS_RECORDED,
  EARLIEST_DUE,
  HELD,
  type SplitChoice,
} from '@pbm/shared/rules/payments/splitTransfer';
import type { TransferDetails } from '@pbm/shared/rules/payments/transferEdits';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import { likelyAmount } from '@pbm/shared/rules/payments/unpaidInvoices';
import type { PaymentMethod } from '@pbm/shared/model/records/kinds';
import type { Payment } from '@pbm/shared/model/records/types';
import type { RecordEdit } from '@pbm/shared/model/requests/RecordEdit';
import { shortText } from '@pbm/shared/helpers/input/fields';
import { useEffect, useRef, type ReactNode } from 'react';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useIdsByKey } from '@/hooks/useIdsByKey';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { FormSheet } from '../forms/FormSheet';
import { amountText } from '../forms/typedValues';
import { ThemedText } from '../ui/ThemedText';
import { DestinationField } from './DestinationField';
import { ExcessOffer } from './ExcessOffer';
import { PaidByField } from './PaidByField';
import { PaymentFields, paymentShape } from './PaymentFields';
import { SplitPreview } from './SplitPreview';
import { useConfirmDate } from './useConfirmDate';
import { usePaymentQuestions } from './usePaymentQuestions';
import { useReceipts } from './useReceipts';
import { findUnpaid, useUnpaid } from './useUnpaid';

interface Props {
  customerId: string;
  /** Pays this invoice alone, or with null no invoice. Left out, the amount can cover several. */
  invoiceId?: string | null;
  /** Pays only this order's invoices. */
  orderId?: string;
  /** The transfer to correct. */
  stored?: Transfer;
  /** What a new payment starts with, such as one that was not saved. */
  prefill?: TransferDetails & Pick<Payment, 'amount'>;
  hint?: string;
  /** In place of the plain save, for a caller that adds to it. */
  store?: (...edits: RecordEdit[]) => Promise<void>;
}

const lastMethod = (payments: readonly Payment[]): PaymentMethod =>
  payments
    .filter((row) => cashMoved(row) > 0)
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .at(-1)?.method ?? 'bank_transfer';

/** Records what a client sent, or corrects it, as one transfer. */
export function RecordPaymentSheet({
  customerId,
  invoiceId,
  orderId,
  stored,
  prefill,
  hint,
  store,
}: Props): ReactNode {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const today = useToday();
  const sheet = useSheet();
  const receipts = useReceipts();
  const confirmDate = useConfirmDate();
  const { confirmAnother, offerToBook } = usePaymentQuestions(customerId);
  const idOf = useIdsByKey();
  const { unpaid, whileSaving } = useUnpaid((studio) =>
    findUnpaid(
      studio,
      customerId,
      (invoice) =>
        (invoiceId === undefined || invoice.id === invoiceId) &&
        (!orderId || invoice.orderId === orderId),
      stored,
    ),
  );
  const start = stored
    ? { ...stored[0], amount: transferTotal(stored) }
    : prefill;

  function suggestionFor(to: string): string {
    const open = unpaid.find(
      ({ invoice }) => to === EARLIEST_DUE || to === invoice.id,
    );
    return open ? amountText(likelyAmount(open, today), digits) : '';
  }

  const excessChoice = useRef<SplitChoice['excessTo']>(undefined);
  const form = useEditForm({
    schema: z.object({
      ...paymentShape(digits),
      to: z.string(),
      paidBy: shortText,
    }),
    defaults: {
      to: stored ? AS_RECORDED : unpaid.length > 0 ? EARLIEST_DUE : HELD,
      amount: start
        ? amountText(start.amount, digits)
        : suggestionFor(EARLIEST_DUE),
      date: start?.date ?? today,
      method:
        start?.method ??
        lastMethod(sync.studio().recordsOf(customerId).payments),
      reference: start?.reference ?? '',
      paidBy: start?.paidBy ?? '',
    },
    async save({ to, ...body }, changed) {
      // The choice is for one try, so that an amount typed afterwards is checked again.
      const excessTo = excessChoice.current;
      excessChoice.current = undefined;
      const edits = planTransfer(
        { ...body, customerId },
        { to, unpaid, stored, excessTo },
        { digits, idOf, format },
      );
      if (!(await confirmDate((stored ? changed : body).date))) return false;
      const [edit] = edits;
      if (!edit) return;
      if (!stored) {
        const cash = parseDecimal(body.amount) ?? 0;
        if (!(await confirmAnother({ ...body, cash }))) return false;
        if (to === HELD) edits.push(...(await offerToBook()));
      }
      const records = sync.studio().recordsOf(customerId);
      const all = withBookings(edits, records);
      await whileSaving(() => store?.(...all) ?? sync.save(...all));
      if (!stored) receipts.offer(edit.id, 'Payment saved.');
    },
    onSaved: sheet.close,
  });

  // A suggestion follows the chosen invoice until the user types an amount.
  const isTyped = useRef(start !== undefined);
  const { subscribe, setValue } = form.methods;
  useEffect(
    () =>
      subscribe({
        name: 'amount',
        formState: { values: true },
        callback: ({ type }) => void (isTyped.current ||= type === 'change'),
      }),
    [subscribe],
  );
  function suggestAmount(to: string): void {
    if (!isTyped.current) setValue('amount', suggestionFor(to));
  }

  return (
    <FormSheet
      title={stored ? `Edit ${stored[0].kind}` : 'Record payment'}
      submitLabel="Save payment"
      form={form}
      summary={<SplitPreview unpaid={unpaid} stored={stored} />}
    >
      <DestinationField
        unpaid={unpaid}
        isCorrection={stored !== undefined}
        onPicked={suggestAmount}
      />
      {hint ? (
        <ThemedText variant="small" color="muted">
          {hint}
        </ThemedText>
      ) : null}
      <PaymentFields
        underAmount={
          <ExcessOffer
            unpaid={unpaid}
            stored={stored}
            onChoose={(to) => {
              excessChoice.current = to;
              form.submit();
            }}
          />
        }
      />
      <PaidByField customerId={customerId} />
    </FormSheet>
  );
}
