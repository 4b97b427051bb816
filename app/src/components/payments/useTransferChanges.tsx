import { transferTotal } from '@pbm/shared/rules/payments/moneyWords';
import { deleteRow } from '@pbm/shared/rules/payments/rowEdits';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import type { MenuItem } from '../ui/MenuSheet';
import { isOnVoid } from './describePayment';
import { PaymentFormSheet } from './PaymentFormSheet';
import { RecordPaymentSheet } from './RecordPaymentSheet';

/** Edit and Delete, for a transfer's menu. Its money on a void invoice is final. */
export function useTransferChanges(rows: Transfer, studio: Studio): MenuItem[] {
  const { sync } = useSession();
  const { format } = useMoney();
  const sheet = useSheet();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [{ kind, fromHeld, customerId }] = rows;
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
    const agreed = await confirm({
      title: `Delete this ${kind}?`,
      message: fromHeld
        ? `The ${total} is held again, and owed again on the invoice.`
        : `The customer's totals are worked out again without this ${total}.${stays}`,
      confirm: 'Delete',
      destructive: true,
    });
    if (agreed) await sync.save(...edits);
  }

  const edit = { label: `Edit ${kind}`, icon: 'create-outline' } as const;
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
      label: `Delete ${kind}`,
      icon: 'trash-outline',
      destructive: true,
      onPress: () => attempt(remove),
    },
  ];
}
