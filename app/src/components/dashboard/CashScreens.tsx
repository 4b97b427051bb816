import {
  cashFigures,
  type CashFigures,
} from '@pbm/shared/views/dashboard/cashFlow';
import { nearestDayIn } from '@pbm/shared/helpers/dates/period';
import { newestFirst } from '@pbm/shared/helpers/newestFirst';
import {
  groupByTransfer,
  type Transfer,
} from '@pbm/shared/rules/payments/transfers';
import type { Expense, Payment } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { Stepper } from '../calendar/Stepper';
import { ExpenseRow } from '../expenses/ExpenseRow';
import { ExpenseSheet } from '../expenses/ExpenseSheet';
import { TransferRow } from '../payments/PaymentRow';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FigureRow } from '../ui/FigureRow';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ListSummary } from './ListSummary';
import { useCashRecords } from './useCashRecords';
import { usePeriod } from './usePeriod';

type CashRecord = Transfer | Expense;

const firstOf = (record: CashRecord): Payment | Expense =>
  Array.isArray(record) ? record[0] : record;

const TITLES = {
  revenue: 'Revenue collected',
  expenses: 'Expenses',
  profit: 'Profit',
};

const NOUNS = {
  revenue: 'payments',
  expenses: 'expenses',
  profit: 'payments or expenses',
};

function CashRow({
  record,
  studio,
  mixed,
}: {
  record: CashRecord;
  studio: Studio;
  mixed: boolean;
}): ReactNode {
  if (Array.isArray(record)) {
    return <TransferRow rows={record} studio={studio} inCashFlow />;
  }
  return (
    <ExpenseRow
      expense={record}
      negative={mixed}
      pending={studio.isPending(record.id)}
      orderTitle={studio.get('orders', record.orderId ?? '')?.title}
    />
  );
}

function CashList({ figure }: { figure: keyof CashFigures }): ReactNode {
  const studio = useStudio();
  const { period, range, name, step } = usePeriod();
  const cash = useCashRecords(studio, range);
  const figures = cashFigures(cash);
  const records = newestFirst(
    [
      ...(figure === 'expenses' ? [] : groupByTransfer(cash.payments)),
      ...(figure === 'revenue' ? [] : cash.expenses),
    ],
    firstOf,
  );
  return (
    <>
      <ScreenHeader title={TITLES[figure]} />
      <RecordList
        data={records}
        keyExtractor={(record) => firstOf(record).id}
        getItemType={(record) =>
          Array.isArray(record) ? 'payment' : 'expense'
        }
        renderItem={({ item }) => (
          <CashRow record={item} studio={studio} mixed={figure === 'profit'} />
        )}
        ListHeaderComponent={
          <>
            <Stepper title={name} unit={period} onStep={step} />
            <ListSummary>
              {figure === 'profit' && (
                <>
                  <FigureRow label={TITLES.revenue} value={figures.revenue} />
                  <FigureRow
                    label={TITLES.expenses}
                    value={-figures.expenses}
                  />
                </>
              )}
              <FigureRow
                strong
                label={TITLES[figure]}
                value={figures[figure]}
              />
            </ListSummary>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="wallet-outline"
            title={`No ${NOUNS[figure]} in ${name}`}
            message={`The arrows above lead to another ${period}.`}
          />
        }
      />
    </>
  );
}

export const RevenueScreen = (): ReactNode => <CashList figure="revenue" />;

export const ProfitScreen = (): ReactNode => <CashList figure="profit" />;

export function ExpensesScreen(): ReactNode {
  const sheet = useSheet();
  const date = nearestDayIn(usePeriod().range, useToday());
  return (
    <>
      <CashList figure="expenses" />
      <ActionBar>
        <Button
          label="Add expense"
          icon="add"
          onPress={() => sheet.open(<ExpenseSheet date={date} />)}
        />
      </ActionBar>
    </>
  );
}
