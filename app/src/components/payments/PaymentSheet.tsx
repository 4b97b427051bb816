import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import {
  rowDetail,
  rowName,
  transferTotal,
} from '@pbm/shared/rules/payments/moneyWords';
import { isCredit } from '@pbm/shared/rules/payments/creditNotes';
import { destinationOf } from '@pbm/shared/rules/payments/splitTransfer';
import {
  transferOf,
  type Transfer,
} from '@pbm/shared/rules/payments/transfers';
import { numberLabel } from '@pbm/shared/model/records/labels';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { FigureRow } from '../ui/FigureRow';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { ThemedText } from '../ui/ThemedText';
import { invoicesOf } from './describePayment';
import { destinationLabel } from './SplitPreview';
import { paperName, useReceipts } from './useReceipts';
import { useTransferChanges } from './useTransferChanges';

function TransferMenu({
  rows,
  studio,
}: {
  rows: Transfer;
  studio: Studio;
}): ReactNode {
  const { format } = useMoney();
  const receipts = useReceipts();
  const pathname = usePathname();
  const changeItems = useTransferChanges(rows, studio);
  const [first] = rows;
  const invoices = invoicesOf(rows, studio);
  return (
    <MenuSheet
      title={rowName(first)}
      items={[
        {
          label: `Share ${paperName(first)}`,
          icon: 'share-outline',
          onPress: () => receipts.share(first.id),
        },
        {
          label: `Print ${paperName(first)}`,
          icon: 'print-outline',
          onPress: () => receipts.print(first.id),
        },
        // A script can put several credits into one transfer.
        ...rows
          .slice(1)
          .filter(isCredit)
          .map((row): MenuItem => ({
            label: `Share ${row.number ?? 'credit note'}`,
            icon: 'share-outline',
            onPress: () => receipts.share(row.id),
          })),
        ...invoices.map(
          (invoice): MenuItem | false =>
            pathname !== `/documents/${invoice.id}` && {
              label: 'Open invoice',
              hint: joinDetails(numberLabel(invoice), invoice.orderTitle),
              icon: 'document-text-outline',
              onPress: () => router.push(`/documents/${invoice.id}`),
            },
        ),
        ...changeItems,
      ]}
    >
      <View>
        <ThemedText variant="figure">{format(transferTotal(rows))}</ThemedText>
        <ThemedText color="muted">
          {joinDetails(formatDay(first.date), rowDetail(first))}
        </ThemedText>
      </View>
      {rows.length > 1 && (
        <View>
          {rows.map((row) => (
            <FigureRow
              small
              key={row.id}
              label={destinationLabel(destinationOf(row), invoices)}
              value={row.amount}
            />
          ))}
        </View>
      )}
    </MenuSheet>
  );
}

/** The transfer that a money row is part of, with what can be done to it. */
export function PaymentSheet({ id }: { id: string }): ReactNode {
  const studio = useStudio();
  const row = studio.get('payments', id);
  if (!row) return <MenuSheet title="This payment was deleted" items={[]} />;
  const rows = transferOf(row, studio.recordsOf(row.customerId).payments);
  return <TransferMenu rows={rows} studio={studio} />;
}
