import {
  cancelOrder,
  HELD_FATES,
  INVOICE_FATES,
} from '@pbm/shared/rules/orders/cancelOrder';
import { ratedOrder } from '@pbm/shared/rules/orders/OrderRecords';
import { heldIn } from '@pbm/shared/rules/payments/rowFigures';
import { rowsWithSenders } from '@pbm/shared/rules/people/senders';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument, Order } from '@pbm/shared/model/records/types';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useIdsByKey } from '@/hooks/useIdsByKey';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { customerFile } from '../documents/customerFile';
import { FormSheet } from '../forms/FormSheet';
import { SegmentField } from '../forms/SegmentField';
import { findUnpaid, useUnpaid } from '../payments/useUnpaid';
import { optionsOf, type Option } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { orderRecords } from './orderRecords';

export const CANCEL_IS_FINAL =
  'Cancelling is final, and ends the reminders for its shoots.';

const CHOOSE = 'Choose what happens to this amount.';

const HELD_OPTIONS = optionsOf({
  refund: 'Refund',
  keep: 'Keep held',
  fee: 'Bill as a fee',
});

// A draft is not credited, and an invoice with money on it is not voided here.
const optionsFor = ({ status }: BillingDocument): Option<string>[] =>
  optionsOf({ void: 'Void', credit: 'Credit', keep: 'Still owed' }).filter(
    ({ value }) =>
      !(value === 'void' && status === 'partially_paid') &&
      !(value === 'credit' && status === 'draft'),
  );

const chosen = <T extends string>(fates: readonly T[]): z.ZodType<T, string> =>
  z.string(CHOOSE).pipe(z.enum(fates, CHOOSE));

/** Cancels an order, and settles what becomes of each unpaid invoice and of any held money. */
export function CancelOrderSheet({ order }: { order: Order }): ReactNode {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const date = useToday();
  const sheet = useSheet();
  const idOf = useIdsByKey();
  const { unpaid, whileSaving } = useUnpaid((studio) =>
    findUnpaid(studio, order.customerId, ({ orderId }) => orderId === order.id),
  );
  const ids = unpaid.map(({ invoice }) => invoice.id);
  const [rows] = useState(() =>
    rowsWithSenders(customerFile(sync.studio(), order.customerId)),
  );
  const held = heldIn(rows);

  const form = useEditForm({
    schema: z.object({
      invoices: z.object(
        Object.fromEntries(ids.map((id) => [id, chosen(INVOICE_FATES)])),
      ),
      held: chosen(HELD_FATES),
    }),
    defaults: {
      invoices: Object.fromEntries(ids.map((id) => [id, ''])),
      held: held > 0 ? '' : 'keep',
    },
    save(fates) {
      const cancellation = {
        order: ratedOrder(orderRecords(sync.studio(), order)),
        invoices: unpaid.map(({ invoice: { id }, outstanding }) => ({
          id,
          outstanding,
          fate: fates.invoices[id] ?? 'keep',
        })),
        held: { fate: fates.held, rows },
        date,
      };
      const edits = cancelOrder(cancellation, { digits, idOf });
      return whileSaving(() => sync.save(...edits));
    },
    onSaved: sheet.close,
  });

  return (
    <FormSheet
      title="Cancel this order?"
      submitLabel="Cancel order"
      form={form}
    >
      <ThemedText color="muted" variant="small">
        {CANCEL_IS_FINAL}
        {unpaid.length > 0 &&
          ' Void strikes an invoice out. Credit keeps it and what was paid, and writes off the rest.'}
      </ThemedText>
      {unpaid.map(({ invoice, outstanding }) => (
        <SegmentField
          key={invoice.id}
          name={`invoices.${invoice.id}`}
          label={`${format(outstanding)} outstanding on ${numberLabel(invoice)}`}
          options={optionsFor(invoice)}
        />
      ))}
      {held > 0 && (
        <SegmentField
          name="held"
          label={`${format(held)} held for this customer`}
          hint="A fee makes an invoice that this money pays."
          options={HELD_OPTIONS}
        />
      )}
    </FormSheet>
  );
}
