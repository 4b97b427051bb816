import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { DocumentRow } from '../documents/DocumentRow';
import { NoteRow } from '../notes/NoteRow';
import { OrderBilling } from '../orders/OrderBilling';
import { OrderRow } from '../orders/OrderRow';
import { TransferRow } from '../payments/PaymentRow';
import { ThemedText } from '../ui/ThemedText';
import type { HistoryItem, HistoryTab } from './historyItems';
import { TimelineRow } from './TimelineRow';

interface Props {
  item: HistoryItem;
  tab: HistoryTab;
  studio: Studio;
}

export function HistoryRow({ item, tab, studio }: Props): ReactNode {
  if (typeof item === 'string') {
    return (
      <ThemedText
        role="heading"
        variant="small"
        strong
        color="muted"
        style={styles.heading}
      >
        {item}
      </ThemedText>
    );
  }
  if (item.kind === 'note')
    return (
      <NoteRow
        note={item.record}
        studio={studio}
        lines={tab === 'all' ? 3 : undefined}
      />
    );
  if (tab === 'all') return <TimelineRow entry={item} studio={studio} />;
  switch (item.kind) {
    case 'order':
      return (
        <OrderRow order={item.record} studio={studio}>
          <OrderBilling order={item.record} studio={studio} />
        </OrderRow>
      );
    case 'quotation':
    case 'invoice':
      return <DocumentRow document={item.record} studio={studio} />;
    case 'payment':
    case 'refund':
    case 'credit':
    case 'tip':
      return <TransferRow rows={item.rows} studio={studio} />;
  }
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
});
