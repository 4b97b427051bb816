import { customerHistory } from '@pbm/shared/history/customerHistory';
import { joinTransfers } from '@pbm/shared/history/joinTransfers';
import { survivorOf } from '@pbm/shared/people/survivorOf';
import type { Customer } from '@pbm/shared/records/types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { SPACE } from '@/theme/tokens';
import { ActionBar } from '../ui/ActionBar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/layout';
import { MenuButton } from '../ui/MenuButton';
import { MissingRecord } from '../ui/MissingRecord';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchBox } from '../ui/SearchBox';
import { optionsOf, Segments } from '../ui/Segments';
import { CustomerSummary } from './CustomerSummary';
import { EmptyTab } from './EmptyTab';
import { filterHistory } from './filterHistory';
import {
  countByTab,
  historyItems,
  TAB_LABELS,
  type HistoryTab,
} from './historyItems';
import { HistoryRow } from './HistoryRow';
import { useCustomerActions } from './useCustomerActions';

function CustomerHistory({
  customer,
  studio,
}: {
  customer: Customer;
  studio: Studio;
}): ReactNode {
  const { digits } = useMoney();
  const actions = useCustomerActions(customer);
  const [tab, setTab] = useState<HistoryTab>('all');
  // Null until the filter is asked for, so that the history starts higher up.
  const [query, setQuery] = useState<string | null>(null);
  const history = joinTransfers(
    customerHistory(studio.recordsOf(customer.id), studio.user),
  );
  const counts = countByTab(history);
  const owes = studio.totalsOf(customer.id, useToday()).leftToPay > 0;
  const items = historyItems(
    tab === 'all' ? filterHistory(history, query ?? '', digits) : history,
    tab,
  );

  const header = (
    <Column padded gap="sm" style={{ paddingBottom: SPACE.xs }}>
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
      {tab === 'notes' && customer.notes !== '' && (
        <Banner tone="brand" icon="pin-outline" message={customer.notes} />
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
              label: 'Add note',
              icon: 'chatbox-outline',
              onPress: actions.addNote,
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
      <RecordList
        data={items}
        keyExtractor={(item) =>
          typeof item === 'string' ? item : `${item.kind} ${item.record.id}`
        }
        getItemType={(item) =>
          typeof item === 'string' ? 'heading' : item.kind
        }
        renderItem={({ item }) => (
          <HistoryRow
            item={item}
            tab={tab}
            studio={studio}
            onFilter={
              tab === 'all' && query === null && item === items[0]
                ? () => setQuery('')
                : undefined
            }
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          counts[tab] > 0 ? (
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
      <ActionBar>
        <Row wrap>
          {tab === 'notes' ? (
            <Button
              grow
              kind="secondary"
              label="Add note"
              onPress={actions.addNote}
            />
          ) : (
            <Button
              grow
              kind={owes ? 'secondary' : 'primary'}
              label="New order"
              onPress={actions.newOrder}
            />
          )}
          <Button
            grow
            kind={owes ? 'primary' : 'secondary'}
            label="Record payment"
            onPress={actions.recordPayment}
          />
        </Row>
      </ActionBar>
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
