import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Studio } from '@/sync/Studio';
import { SPACE, TOUCH_TARGET } from '@/theme/tokens';
import { ChangeRow } from '../activity/ChangeRow';
import { DocumentRow } from '../documents/DocumentRow';
import { NoteRow } from '../notes/NoteRow';
import { PinnedNoteRow } from '../notes/PinnedNoteRow';
import { OrderBilling } from '../orders/OrderBilling';
import { OrderRow } from '../orders/OrderRow';
import { TransferRow } from '../payments/PaymentRow';
import { Button } from '../ui/Button';
import { layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import type { HistoryItem, HistoryTab } from './historyItems';
import { TimelineRow } from './TimelineRow';
import { TimelineShootRow } from './TimelineShootRow';
import { TimelineTools } from './TimelineTools';
import type { Timeline } from './useTimeline';

interface Props {
  item: HistoryItem;
  tab: HistoryTab;
  studio: Studio;
  timeline: Timeline;
}

export function HistoryRow({ item, tab, studio, timeline }: Props): ReactNode {
  if (typeof item === 'string') {
    const hasTools =
      tab === 'all' &&
      item === timeline.items.find((each) => typeof each === 'string');
    return (
      <Row wrap style={hasTools ? styles.withButton : styles.heading}>
        <ThemedText
          role="heading"
          variant="small"
          strong
          color="muted"
          style={layout.fill}
        >
          {item}
        </ThemedText>
        {hasTools && <TimelineTools timeline={timeline} />}
      </Row>
    );
  }
  if (typeof item === 'number') {
    return (
      <Button
        small
        kind="plain"
        label={`Show ${item} later shoots`}
        onPress={timeline.showAllShoots}
      />
    );
  }
  if (item.kind === 'change') return <ChangeRow line={item.record} />;
  if (item.kind === 'shoot') return <TimelineShootRow {...item} />;
  if (item.kind === 'pinned')
    return (
      <PinnedNoteRow
        customer={item.record}
        lines={tab === 'all' ? 2 : undefined}
      />
    );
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
    paddingTop: SPACE.sm + SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  withButton: {
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
});
