import { balancesCsv } from '@pbm/shared/views/export/balancesCsv';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { countOf } from '@pbm/shared/helpers/countOf';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { shareCsv } from '@/platform/shareFile';
import type { CustomerQuery } from '@/sync/Studio';
import { remindedWords } from '../activity/remindedWords';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/layout';
import { MenuButton } from '../ui/MenuButton';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchBox } from '../ui/SearchBox';
import { optionsOf, Segments } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import {
  addCustomer,
  FILTER_LABELS,
  importFile,
  useOpenCustomer,
  useShowFilter,
} from './customerListActions';
import { CustomerListRow } from './CustomerListRow';
import { everyCustomer } from './everyCustomer';
import { hiddenNotice } from './hiddenNotice';
import { NoCustomerRows } from './NoCustomerRows';
import { usePreparedSearch } from './usePreparedSearch';

const FILTERS = optionsOf(FILTER_LABELS);

export function CustomersScreen(): ReactNode {
  const params = useLocalSearchParams<{ filter?: string }>();
  const studio = useStudio();
  const today = useToday();
  const showFilter = useShowFilter();
  const attempt = useAttempt();
  const { currency, format } = useMoney();
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState<CustomerQuery['sort']>('name');
  const filter =
    FILTERS.find(({ value }) => value === params.filter)?.value ?? 'all';
  const query = { today, search: typed.trim(), filter, sort };
  const { search } = query;
  usePreparedSearch(studio, search !== '');
  const rows = studio.customerRows(query);
  const notice = hiddenNotice(studio, query, rows.length === 0, format);
  const overdueOnly = filter === 'overdue';
  const figure = overdueOnly ? 'overdue' : 'outstanding';
  const owed = sumBy(rows, ({ totals }) => totals[figure]);
  const openCustomer = useOpenCustomer();

  function exportBalances(): Promise<void> {
    return shareCsv(
      `Balances ${today}`,
      balancesCsv(everyCustomer(studio, today), currency),
    );
  }

  return (
    <>
      <ScreenHeader title="Customers">
        <IconButton
          icon="cloud-upload-outline"
          label="Import"
          onPress={importFile}
        />
        <MenuButton
          title="All customers"
          label="More for all customers"
          items={[
            {
              label: 'Bank statement',
              hint: 'Record the payments in a file from your bank',
              icon: 'business-outline',
              onPress: () => router.push('/bank'),
            },
            {
              label: 'Export balances as CSV',
              icon: 'download-outline',
              onPress: () => attempt(exportBalances),
            },
          ]}
        />
        <IconButton icon="add" label="Add customer" onPress={addCustomer} />
      </ScreenHeader>
      <Column padded gap="sm" style={layout.content}>
        <SearchBox
          label="Search customers"
          placeholder="Name, phone, invoice, order"
          value={typed}
          onChange={setTyped}
          onEnter={() => rows[0] && openCustomer(rows[0].customer.id)}
        />
        <Segments
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={showFilter}
        />
        {notice && (
          <Banner
            tone="muted"
            icon="eye-off-outline"
            message={notice}
            action={{ label: 'Show', onPress: () => showFilter('hidden') }}
          />
        )}
      </Column>
      <RecordList
        data={rows}
        topKey={`${filter} ${sort} ${search}`}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => (
          <CustomerListRow
            row={item}
            foundBy={
              search ? studio.foundBy(item.customer.id, search) : undefined
            }
            reminded={
              overdueOnly
                ? remindedWords(studio, today, item.customer.id)
                : undefined
            }
            overdueOnly={overdueOnly}
            pending={studio.isPending(item.customer.id)}
          />
        )}
        ListEmptyComponent={
          <NoCustomerRows
            query={query}
            studio={studio}
            leavesOutHidden={notice !== null}
          />
        }
        ListHeaderComponent={
          rows.length > 0 ? (
            <Row style={layout.padded}>
              <ThemedText variant="caption" color="muted" style={layout.fill}>
                {joinDetails(
                  countOf(rows.length, 'customer'),
                  owed > 0 && `${format(owed)} ${figure}`,
                )}
              </ThemedText>
              <Button
                small
                kind="plain"
                icon="swap-vertical"
                label={sort === 'name' ? 'By name' : 'By amount'}
                onPress={() => setSort(sort === 'name' ? 'owed' : 'name')}
              />
            </Row>
          ) : null
        }
      />
    </>
  );
}
