import { balancesCsv } from '@pbm/shared/export/balancesCsv';
import { sumBy } from '@pbm/shared/money/amount';
import { countOf } from '@pbm/shared/text/countOf';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { shareCsv } from '@/platform/shareFile';
import type { CustomerQuery } from '@/sync/Studio';
import { Button } from '../ui/Button';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/layout';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchBox } from '../ui/SearchBox';
import { optionsOf, Segments } from '../ui/Segments';
import { ThemedText } from '../ui/ThemedText';
import { CustomerListRow } from './CustomerListRow';
import { everyCustomer } from './everyCustomer';

type Filter = NonNullable<CustomerQuery['filter']>;

const FILTERS = optionsOf<Filter>({
  all: 'All',
  owing: 'Owing',
  overdue: 'Overdue',
  hidden: 'Hidden',
});

const addCustomer = (): void => router.push('/customers/form');

const importFile = (): void => router.push('/customers/import');

const EMPTY: Record<Filter | 'search', EmptyStateProps> = {
  all: {
    icon: 'people-outline',
    title: 'No customers yet',
    message:
      'Add one, and their orders, invoices and payments gather in one place.',
    action: { label: 'Add your first customer', onPress: addCustomer },
    otherAction: { label: 'Import from a file', onPress: importFile },
  },
  owing: { icon: 'checkmark-done-outline', title: 'Nobody owes you anything' },
  overdue: { icon: 'checkmark-done-outline', title: 'Nothing is overdue' },
  hidden: {
    icon: 'eye-off-outline',
    title: 'No hidden customers',
    message:
      'A deleted customer who has invoices or payments is kept here, and can be restored.',
  },
  search: {
    icon: 'search-outline',
    title: 'No customer matches',
    message: 'Try part of a name, phone number or e-mail address.',
  },
};

export function CustomersScreen(): ReactNode {
  const params = useLocalSearchParams<{ filter?: string }>();
  const studio = useStudio();
  const today = useToday();
  const attempt = useAttempt();
  const { currency, format } = useMoney();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<CustomerQuery['sort']>('name');
  const filter =
    FILTERS.find(({ value }) => value === params.filter)?.value ?? 'all';
  const rows = studio.customerRows({ today, search, filter, sort });
  const hiddenMatches =
    search && rows.length === 0
      ? studio.customerRows({ today, search, filter: 'hidden' }).length
      : 0;
  const overdueOnly = filter === 'overdue';
  const owed = sumBy(rows, ({ totals }) =>
    overdueOnly ? totals.overdue : totals.outstanding,
  );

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
        <IconButton
          icon="download-outline"
          label="Export balances as CSV"
          onPress={() => attempt(exportBalances)}
        />
        <IconButton icon="add" label="Add customer" onPress={addCustomer} />
      </ScreenHeader>
      <Column padded gap="sm" style={layout.content}>
        <SearchBox
          label="Search customers"
          placeholder="Name, phone or e-mail"
          value={search}
          onChange={setSearch}
        />
        <Segments
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={(value) => router.setParams({ filter: value })}
        />
      </Column>
      <RecordList
        data={rows}
        topKey={`${filter} ${sort} ${search}`}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => (
          <CustomerListRow
            row={item}
            overdueOnly={overdueOnly}
            pending={studio.isPending(item.customer.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            {...EMPTY[search ? 'search' : filter]}
            {...(hiddenMatches > 0 && {
              action: {
                label: `Show ${countOf(hiddenMatches, 'hidden customer')}`,
                onPress: () => router.setParams({ filter: 'hidden' }),
              },
            })}
          />
        }
        ListHeaderComponent={
          rows.length > 0 ? (
            <Row style={layout.padded}>
              <ThemedText variant="small" color="muted" style={layout.fill}>
                {joinDetails(
                  countOf(rows.length, 'customer'),
                  owed > 0 &&
                    `${format(owed)} ${overdueOnly ? 'overdue' : 'owed'}`,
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
