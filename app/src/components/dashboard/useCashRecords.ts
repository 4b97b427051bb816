import {
  cashRecordsIn,
  type CashRecords,
} from '@pbm/shared/views/dashboard/cashFlow';
import type { DayRange } from '@pbm/shared/helpers/dates/period';
import { useMemo } from 'react';
import type { Studio } from '@/sync/Studio';

export function useCashRecords(studio: Studio, range: DayRange): CashRecords {
  const payments = studio.all('payments');
  const expenses = studio.all('expenses');
  const { from, to } = range;
  return useMemo(
    () => cashRecordsIn({ payments, expenses }, { from, to }),
    [payments, expenses, from, to],
  );
}
