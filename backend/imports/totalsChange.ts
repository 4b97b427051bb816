import type { Day } from '@pbm/shared/helpers/dates/day';
import type { MoneyRecords } from '@pbm/shared/rules/standing/customerFigures';
import { customerTotals } from '@pbm/shared/views/history/customerTotals';
import type { ImportSummary } from '@pbm/shared/model/imports/ImportReport';
import type { User } from '@pbm/shared/model/records/types';

type Ledger = Omit<MoneyRecords, 'orders'>;

export function totalsChange(
  from: Ledger,
  to: Ledger,
  user: User,
  today: Day,
): ImportSummary['totals'] {
  const before = customerTotals({ ...from, orders: [] }, user, today);
  const after = customerTotals({ ...to, orders: [] }, user, today);
  return {
    billed: after.billed - before.billed,
    paid: after.paid - before.paid,
    outstanding: after.outstanding - before.outstanding,
    held: after.held - before.held,
  };
}
