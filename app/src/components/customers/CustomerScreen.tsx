import { customerHistory } from '@pbm/shared/views/history/customerHistory';
import { joinTransfers } from '@pbm/shared/views/history/joinTransfers';
import { survivorOf } from '@pbm/shared/rules/people/survivorOf';
import type { Customer } from '@pbm/shared/model/records/types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { useIsWide } from '@/platform/useIsWide';
import type { Studio } from '@/sync/Studio';
import { SPACE, WIDE_CONTENT_WIDTH } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/layout';
import { MenuButton } from '../ui/MenuButton';
import { MissingRecord } from '../ui/MissingRecord';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchBox } from '../ui/SearchBox';
import { optionsOf, Segments } from '../ui/Segments';
import { TableContext, TableHead } from '../ui/Table';
import { CustomerButtons } from './CustomerButtons';
import { CustomerSummary } from './CustomerSummary';
import { EmptyTab } from './EmptyTab';
import { historyColumns } from './historyColumns';
import {
  countByTab,
  pinnedOf,
  TAB_LABELS,
  tabItems,
  type HistoryTab,
} from './historyItems';
import { HistoryRow } from './HistoryRow';
import { useCustomerActions } from './useCustomerActions';
import { useTimeline } from './useTimeline';

function CustomerHistory({
  customer,
  studio,
}: {
  customer: Customer;
  studio: Studio;
}): ReactNode {
  const actions = useCustomerActions(customer);
  const [tab, setTab] = useState<HistoryTab>('all');
  const history = joinTransfers(
    customerHistory(studio.recordsOf(customer.id), studio.user),
  );
  const pinned = pinnedOf(customer);
  const counts = countByTab(history, pinned);
  const timeline = useTimeline(customer, history, studio);
  const { query, setQuery } = timeline;
  const owes = studio.totalsOf(customer.id, useToday()).leftToPay > 0;
  const items = tab === 'all' ? timeline.items : tabItems(history, pinned, tab);
  const isWide = useIsWide();
  const { format } = useMoney();
  const columns =
    isWide && tab === 'all' ? historyColumns(history, format) : null;

  const header = (
    <Column padded gap="sm" style={isWide && { paddingVertical: SPACE.xs }}>
      <CustomerSummary customer={customer} studio={studio} />
      <Segments
        label="History"
        options={optionsOf(TAB_LABELS).map((option) => ({
          ...option,
          count: counts[option.value],
        }))}
        value={tab}
        onChange={(chosen) => {
          setTab(chosen);
          setQuery(query || null);
        }}
      />
      {tab === 'all' && query !== null && (
        <SearchBox
          autoFocus={query === ''}
          label="Filter history"
          placeholder="Text, number or amount"
          value={query}
          onChange={setQuery}
        />
      )}
    </Column>
  );

  return (
    <>
      <ScreenHeader title="Customer">
        <Button
          small
          kind="plain"
          label="Statement"
          onPress={actions.statement}
        />
        <IconButton icon="create-outline" label="Edit" onPress={actions.edit} />
        <MenuButton
          title={customer.name}
          items={[
            {
              label: 'New order',
              icon: 'camera-outline',
              onPress: actions.newOrder,
            },
            {
              label: 'Record a deposit or tip',
              hint: 'Money that belongs to no invoice',
              icon: 'wallet-outline',
              onPress: actions.recordWithoutInvoice,
            },
            {
              label: 'Export history as CSV',
              icon: 'download-outline',
              onPress: actions.exportCsv,
            },
            {
              label: 'Merge with a duplicate',
              icon: 'git-merge-outline',
              onPress: actions.merge,
            },
            !customer.deletedAt && {
              label: 'Delete',
              icon: 'trash-outline',
              destructive: true,
              onPress: actions.remove,
            },
          ]}
        />
      </ScreenHeader>
      <TableContext value={columns}>
        <RecordList
          maxWidth={WIDE_CONTENT_WIDTH}
          data={items}
          keyExtractor={(item) =>
            typeof item !== 'object'
              ? String(item)
              : `${item.kind} ${item.record.id}`
          }
          getItemType={(item) =>
            typeof item === 'object' ? item.kind : typeof item
          }
          renderItem={({ item }) => (
            <HistoryRow
              item={item}
              tab={tab}
              studio={studio}
              timeline={timeline}
            />
          )}
          ListHeaderComponent={
            <>
              {header}
              {columns && items.length > 0 && <TableHead columns={columns} />}
            </>
          }
          ListEmptyComponent={
            tab === 'all' && query ? (
              <EmptyState icon="search-outline" title="Nothing matches" />
            ) : (
              <EmptyTab
                tab={tab}
                hasOrders={counts.orders > 0}
                actions={actions}
                onShowOrders={() => setTab('orders')}
              />
            )
          }
        />
      </TableContext>
      <CustomerButtons
        actions={actions}
        owes={owes}
        onNotes={tab === 'notes'}
      />
    </>
  );
}

export function CustomerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const studio = useStudio();
  const customer = survivorOf(id, (each) => studio.get('customers', each));
  return customer ? (
    <CustomerHistory customer={customer} studio={studio} />
  ) : (
    <MissingRecord noun="customer" />
  );
}
