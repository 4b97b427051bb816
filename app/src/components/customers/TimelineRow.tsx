import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatShortDay } from '@pbm/shared/helpers/dates/formatDate';
import { isVoidEntry } from '@pbm/shared/views/history/customerHistory';
import {
  isTransferEntry,
  type TimelineEntry,
} from '@pbm/shared/views/history/joinTransfers';
import { ledgerColumns } from '@pbm/shared/views/history/ledgerColumns';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { signedTotal } from '@pbm/shared/rules/payments/moneyWords';
import { cashMoved } from '@pbm/shared/rules/payments/rowFigures';
import { KIND_LABELS, numberLabel } from '@pbm/shared/model/records/labels';
import { BROUGHT_FORWARD } from '@pbm/shared/model/imports/broughtForward';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet, type SheetControls } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { documentBadges } from '../documents/documentBadges';
import { orderBadge } from '../orders/orderBadge';
import { describeTransfer } from '../payments/describePayment';
import { PaymentSheet } from '../payments/PaymentSheet';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { TableContext } from '../ui/Table';
import { historyCells } from './historyColumns';

type PricedEntry = Exclude<TimelineEntry, { kind: 'note' }>;

function describe(
  entry: PricedEntry,
  studio: Studio,
  today: Day,
  sheet: SheetControls,
  format: MoneyFormatter,
): ListRowProps {
  const { kind, record } = entry;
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
        title: record.broughtForward
          ? BROUGHT_FORWARD
          : (record.number ??
            joinDetails(KIND_LABELS[kind], numberLabel(record))),
        subtitle: record.broughtForward
          ? numberLabel(record)
          : record.orderTitle,
        badges: documentBadges(
          record,
          studio.list('payments', 'documentId', record.id),
          today,
        ),
        onPress: () => router.push(`/documents/${record.id}`),
      };
    case 'payment':
    case 'refund':
    case 'credit':
    case 'tip':
      return {
        ...describeTransfer(entry.rows, studio, format),
        onPress: () => sheet.open(<PaymentSheet id={record.id} />),
      };
  }
}

/** An entry of the All tab: what happened, its amount, and the balance after it. */
export function TimelineRow({
  entry,
  studio,
}: {
  entry: PricedEntry;
  studio: Studio;
}): ReactNode {
  const { kind, record, date, amount, balance } = entry;
  const { format } = useMoney();
  const inTable = use(TableContext) !== null;
  const row = describe(entry, studio, useToday(), useSheet(), format);
  const struck = row.struck ?? isVoidEntry(entry);
  const onAccount = kind !== 'order' && kind !== 'quotation';
  const rows = isTransferEntry(entry) ? entry.rows : null;
  const isQuiet = struck || !onAccount || rows?.[0].fromHeld;
  const isPending = (rows ?? [record]).some(({ id }) => studio.isPending(id));
  const common = {
    ...row,
    date: formatShortDay(date),
    struck,
    badges: [...(row.badges ?? []), isPending && PENDING_BADGE],
  };

  if (inTable) {
    const { billed, paid } = ledgerColumns(entry);
    // An amount that the columns do not show, such as an order's or a tip's, is said in the details.
    const isInColumns = amount === Math.abs(paid || billed);
    return (
      <ListRow
        {...common}
        subtitle={joinDetails(row.subtitle, !isInColumns && format(amount))}
        cells={onAccount ? historyCells(entry, format) : []}
      />
    );
  }
  return (
    <ListRow
      {...common}
      trailing={
        <>
          <Amount
            value={rows ? signedTotal(rows) : amount}
            strong={onAccount}
            struck={struck}
            color={
              isQuiet
                ? 'muted'
                : rows && cashMoved(rows[0]) > 0
                  ? 'success'
                  : 'text'
            }
          />
          {onAccount && (
            <Amount value={balance} prefix="Balance" variant="caption" />
          )}
        </>
      }
    />
  );
}
