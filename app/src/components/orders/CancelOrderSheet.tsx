import { invoiceBalance } from '@pbm/shared/documents/invoiceBalance';
import type { UnpaidInvoice } from '@pbm/shared/history/splitPayment';
import { toDecimal } from '@pbm/shared/money/amount';
import { numberLabel } from '@pbm/shared/records/labels';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/platform/newId';
import type { Edit } from '@/sync/StudioSync';
import { FormSheet } from '../forms/FormSheet';
import { SegmentField } from '../forms/SegmentField';
import { optionsOf } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';

export const CANCEL_IS_FINAL =
  'Cancelling is final, and ends the reminders for its shoots.';

const schema = z.object({
  fates: z.array(z.string().min(1, 'Choose what happens to this amount.')),
});

const FATES = optionsOf({ void: 'Void', credit: 'Credit', keep: 'Still owed' });

export const cancelEdit = (id: string): Edit => ({
  op: 'update',
  resource: 'orders',
  id,
  body: { status: 'cancelled' },
});

/** Cancels an order that has money outstanding, and settles what becomes of each invoice. */
export function CancelOrderSheet({
  orderId,
  unpaid,
}: {
  orderId: string;
  unpaid: UnpaidInvoice[];
}): ReactNode {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const date = useToday();
  const sheet = useSheet();
  const [invoices] = useState(() =>
    unpaid.map((each) => {
      const rows = sync
        .studio()
        .list('payments', 'documentId', each.invoice.id);
      return {
        ...each,
        creditId: newId(),
        canVoid: invoiceBalance(each.invoice, rows).paid === 0,
      };
    }),
  );

  const form = useEditForm({
    schema,
    defaults: { fates: invoices.map(() => '') },
    save: ({ fates }) =>
      sync.save(
        ...invoices.flatMap(
          ({ invoice: { id }, outstanding, creditId }, index): Edit[] => {
            if (fates[index] === 'keep') return [];
            if (fates[index] === 'void')
              return [
                {
                  op: 'update',
                  resource: 'documents',
                  id,
                  body: { status: 'void' },
                },
              ];
            const amount = toDecimal(outstanding, digits);
            const body = {
              kind: 'credit' as const,
              documentId: id,
              amount,
              date,
              reference: 'Order cancelled',
            };
            return [{ op: 'create', resource: 'payments', id: creditId, body }];
          },
        ),
        cancelEdit(orderId),
      ),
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
      {invoices.map(({ invoice, outstanding, canVoid }, index) => (
        <SegmentField
          key={invoice.id}
          name={`fates.${index}`}
          label={`${format(outstanding)} outstanding on ${numberLabel(invoice)}`}
          options={FATES.filter(({ value }) => canVoid || value !== 'void')}
        />
      ))}
    </FormSheet>
  );
}
