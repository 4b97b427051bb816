import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { DocumentRow } from '../documents/DocumentRow';
import { NoteRow } from '../notes/NoteRow';
import { OrderBilling } from '../orders/OrderBilling';
import { OrderRow } from '../orders/OrderRow';
import { TransferRow } from '../payments/PaymentRow';
import { IconButton } from '../ui/IconButton';
import { layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import type { HistoryItem, HistoryTab } from './historyItems';
import { TimelineRow } from './TimelineRow';

interface Props {
  item: HistoryItem;
  tab: HistoryTab;
  studio: Studio;
  /** Gives a heading the button that opens the filter. */
  onFilter?: () => void;
}

export function HistoryRow({ item, tab, studio, onFilter }: Props): ReactNode {
  if (typeof item === 'string') {
    return (
      <Row style={onFilter ? styles.withButton : styles.heading}>
        <ThemedText
          role="heading"
          variant="small"
          strong
          color="muted"
          style={layout.fill}
        >
          {item}
        </ThemedText>
        {onFilter && (
          <IconButton
            icon="search-outline"
            label="Search history"
            onPress={onFilter}
          />
        )}
      </Row>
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
  withButton: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
});
