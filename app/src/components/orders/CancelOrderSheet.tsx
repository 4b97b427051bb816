import { toDecimal } from '@pbm/shared/money/amount';
import { numberLabel } from '@pbm/shared/records/labels';
import type { Order } from '@pbm/shared/records/types';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useIdsByKey } from '@/hooks/useIdsByKey';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { Edit } from '@/sync/StudioSync';
import { FormSheet } from '../forms/FormSheet';
import { SegmentField } from '../forms/SegmentField';
import { findUnpaid, useUnpaid } from '../payments/useUnpaid';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';

export const CANCEL_IS_FINAL =
  'Cancelling is final, and ends the reminders for its shoots.';

const CHOOSE = 'Choose what happens to this amount.';

const FATES = optionsOf({ void: 'Void', credit: 'Credit', keep: 'Still owed' });

export const cancelEdit = (id: string): Edit => ({
  op: 'update',
  resource: 'orders',
  id,
  body: { status: 'cancelled' },
});

/** Cancels an order that has money outstanding, and settles what becomes of each invoice. */
export function CancelOrderSheet({ order }: { order: Order }): ReactNode {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const date = useToday();
  const sheet = useSheet();
  const creditId = useIdsByKey();
  const { unpaid, whileSaving } = useUnpaid((studio) =>
    findUnpaid(studio, order.customerId, ({ orderId }) => orderId === order.id),
  );
  const ids = unpaid.map(({ invoice }) => invoice.id);

  const settle = (fates: Record<string, string>): Edit[] =>
    unpaid.flatMap(({ invoice: { id }, outstanding }): Edit[] => {
      if (fates[id] === 'keep') return [];
      if (fates[id] === 'void')
        return [
          { op: 'update', resource: 'documents', id, body: { status: 'void' } },
        ];
      const amount = toDecimal(outstanding, digits);
      const body = {
        kind: 'credit' as const,
        documentId: id,
        amount,
        date,
        reference: 'Order cancelled',
      };
      return [{ op: 'create', resource: 'payments', id: creditId(id), body }];
    });

  // One field for each invoice, named by its id.
  const form = useEditForm({
    schema: z.object(
      Object.fromEntries(
        ids.map((id) => [id, z.string(CHOOSE).min(1, CHOOSE)]),
      ),
    ),
    defaults: Object.fromEntries(ids.map((id) => [id, ''])),
    save: (fates) =>
      whileSaving(() => sync.save(...settle(fates), cancelEdit(order.id))),
    onSaved: sheet.close,
  });

  return (
    <FormSheet
      title="Cancel this order?"
      submitLabel="Cancel order"
      form={form}
    >
      <ThemedText color="muted" variant="small">
        {CANCEL_IS_FINAL} Void strikes an invoice out. Credit keeps it and what
        was paid, and writes off the rest.
      </ThemedText>
      {unpaid.map(({ invoice, outstanding }) => (
        <SegmentField
          key={invoice.id}
          name={invoice.id}
          label={`${format(outstanding)} outstanding on ${numberLabel(invoice)}`}
          options={FATES.filter(
            ({ value }) =>
              value !== 'void' || invoice.status !== 'partially_paid',
          )}
        />
      ))}
    </FormSheet>
  );
}
