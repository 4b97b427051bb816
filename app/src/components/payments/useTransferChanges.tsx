import { formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import { isInEndedMonth, refundBounced } from '@pbm/shared/rules/endedMonth';
import { KIND_LABELS } from '@pbm/shared/model/records/labels';
import { transferTotal } from '@pbm/shared/rules/payments/moneyWords';
import { deleteRow } from '@pbm/shared/rules/payments/rowEdits';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { useDialog } from '@/platform/dialog';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import type { MenuItem } from '../ui/MenuSheet';
import { isOnVoid } from './describePayment';
import { PaymentFormSheet } from './PaymentFormSheet';
import { RecordPaymentSheet } from './RecordPaymentSheet';

/** Edit and Delete, for a transfer's menu. Its money on a void invoice is final. */
export function useTransferChanges(rows: Transfer, studio: Studio): MenuItem[] {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const sheet = useSheet();
  const attempt = useAttempt();
  const dialog = useDialog();
  const today = useToday();
  const [{ kind, fromHeld, customerId, date, number }] = rows;
  const noun = KIND_LABELS[kind].toLowerCase();
  const open = rows.filter((row) => !isOnVoid(row, studio));
  if (open.length === 0) return [];
  const total = format(transferTotal(open));
  const staying = transferTotal(rows) - transferTotal(open);
  const stays =
    staying > 0 ? ` The ${format(staying)} on a void invoice stays.` : '';

  async function remove(): Promise<void> {
    const edits = await Promise.all(
      open.map(async (row) => ({
        ...deleteRow(row),
        counted: await sync.countDeletion('payments', row.id),
      })),
    );
    const bounce =
      isInEndedMonth(date, today) &&
      refundBounced(rows, studio.recordsOf(customerId).payments, today, {
        digits,
        idOf: newId,
      });
    const effect = fromHeld
      ? `The ${total} is held again, and outstanding again on the invoice.`
      : `The customer's totals are worked out again without this ${total}.${stays}`;
    const choices = [
      ...(bounce ? [{ label: 'It bounced', edits: bounce }] : []),
      { label: 'Delete', destructive: true, edits },
    ];
    const choice = await dialog({
      title: `Delete this ${noun}?`,
      message: [
        effect,
        number && `${number} will not be given out again.`,
        bounce &&
          `If it bounced, it is refunded today instead, and ${formatMonth(date)} stays as it was.`,
      ]
        .filter(Boolean)
        .join(' '),
      choices,
    });
    const chosen = choices[choice ?? -1];
    if (chosen) await sync.save(...chosen.edits);
  }

  const edit = { label: `Edit ${noun}`, icon: 'create-outline' } as const;
  const isReceived = kind === 'tip' || (kind === 'payment' && !fromHeld);
  const edits: MenuItem[] = isReceived
    ? [
        {
          ...edit,
          onPress: () =>
            sheet.open(
              <RecordPaymentSheet customerId={customerId} stored={rows} />,
            ),
        },
      ]
    : open.map((row, index) => ({
        ...edit,
        ...(open.length > 1 && { label: `Edit part ${index + 1}` }),
        onPress: () =>
          sheet.open(
            <PaymentFormSheet
              kind={kind}
              customerId={customerId}
              invoiceId={row.documentId}
              suggested={row.amount}
              payment={row}
            />,
          ),
      }));
  return [
    ...edits,
    {
      label: `Delete ${noun}`,
      icon: 'trash-outline',
      destructive: true,
      onPress: () => attempt(remove),
    },
  ];
}
