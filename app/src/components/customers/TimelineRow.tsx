import type { Day } from '@pbm/shared/dates/day';
import { formatShortDay } from '@pbm/shared/dates/formatDate';
import { invoiceBalance } from '@pbm/shared/documents/invoiceBalance';
import {
  isVoidEntry,
  type HistoryEntry,
} from '@pbm/shared/history/customerHistory';
import { KIND_LABELS, numberLabel } from '@pbm/shared/records/labels';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSheet, type SheetControls } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { documentBadges } from '../documents/documentBadges';
import { orderBadge } from '../orders/orderBadge';
import {
  PAYMENT_LOOK,
  paymentDetails,
  paymentTitle,
} from '../payments/describePayment';
import { PaymentSheet } from '../payments/PaymentSheet';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';

type MoneyEntry = Exclude<HistoryEntry, { kind: 'note' }>;

function describe(
  entry: MoneyEntry,
  studio: Studio,
  today: Day,
  sheet: SheetControls,
): ListRowProps {
  const { kind, record, document } = entry;
  switch (kind) {
    case 'order':
      return {
        icon: 'camera-outline',
        tone: 'muted',
        title: record.title,
        subtitle: KIND_LABELS.order,
        badges: [orderBadge(record.status)],
        onPress: () => router.push(`/orders/${record.id}`),
      };
    case 'quotation':
    case 'invoice':
      return {
        icon: kind === 'invoice' ? 'document-text-outline' : 'pricetag-outline',
        tone: kind === 'invoice' ? 'brand' : 'muted',
        title:
          record.number ?? joinDetails(KIND_LABELS[kind], numberLabel(record)),
        subtitle: record.orderTitle,
        badges: documentBadges(
          record,
          invoiceBalance(
            record,
            studio.list('payments', 'documentId', record.id),
          ),
          today,
        ),
        onPress: () => router.push(`/documents/${record.id}`),
      };
    case 'payment':
    case 'refund':
    case 'credit':
    case 'tip':
      return {
        ...PAYMENT_LOOK[kind],
        title: paymentTitle(record),
        subtitle: joinDetails(
          paymentDetails(record),
          document && numberLabel(document),
        ),
        onPress: () => sheet.open(<PaymentSheet id={record.id} />),
      };
  }
}

/** An entry of the All tab: what happened, what it did to the balance, and the balance after it. */
export function TimelineRow({
  entry,
  studio,
}: {
  entry: MoneyEntry;
  studio: Studio;
}): ReactNode {
  const { kind, record, date, amount, balance } = entry;
  const row = describe(entry, studio, useToday(), useSheet());
  const struck = isVoidEntry(entry);
  const onAccount = kind !== 'order' && kind !== 'quotation';
  const lowersBalance = kind === 'payment' || kind === 'credit';
  return (
    <ListRow
      {...row}
      subtitle={joinDetails(formatShortDay(date), row.subtitle)}
      struck={struck}
      badges={[
        ...(row.badges ?? []),
        studio.isPending(record.id) && PENDING_BADGE,
      ]}
      trailing={
        <>
          <Amount
            value={lowersBalance ? -amount : amount}
            strong={onAccount}
            struck={struck}
            color={
              struck || !onAccount
                ? 'muted'
                : kind === 'payment'
                  ? 'success'
                  : 'text'
            }
          />
          {onAccount && (
            <Amount
              value={balance}
              prefix="Balance"
              variant="caption"
              color="muted"
            />
          )}
        </>
      }
    />
  );
}
