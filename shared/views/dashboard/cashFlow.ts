import type { Day } from '../../helpers/dates/day';
import { groupBy } from '../../helpers/groupBy';
import { sumBy, type Milli } from '../../helpers/money/amount';
import { cashMoved } from '../../rules/payments/rowFigures';
import type { Expense, Payment } from '../../model/records/types';
import { datedIn, daysOf, type DayRange } from '../../helpers/dates/period';

export interface CashRecords {
  payments: readonly Payment[];
  expenses: readonly Expense[];
}

export interface CashFigures {
  /** Payments and tips, less refunds. Held money counts on the day that it came. */
  revenue: Milli;
  expenses: Milli;
  profit: Milli;
}

export type CashFlowStep = 'week' | 'month';

export interface CashFlowBar extends DayRange {
  net: Milli;
}

const movedCash = (row: Payment): boolean =>
  !row.undated && cashMoved(row) !== 0;

/** The money that moved in a range. A void invoice's payments moved too, and undated money is in no range. */
export const cashRecordsIn = (
  { payments, expenses }: CashRecords,
  range: DayRange,
): CashRecords => ({
  payments: datedIn(payments, range).filter(movedCash),
  expenses: datedIn(expenses, range),
});

export const revenueIn = (
  payments: readonly Payment[],
  range: DayRange,
): Milli => sumBy(datedIn(payments, range).filter(movedCash), cashMoved);

/** Each month's revenue, under its first day. */
export function revenueByMonth(payments: readonly Payment[]): [Day, Milli][] {
  const months = groupBy(
    payments.filter(movedCash),
    ({ date }) => `${date.slice(0, 7)}-01`,
  );
  return Array.from(months, ([month, rows]) => [month, sumBy(rows, cashMoved)]);
}

export function cashFigures(records: CashRecords): CashFigures {
  const revenue = sumBy(records.payments, cashMoved);
  const expenses = sumBy(records.expenses, ({ amount }) => amount);
  return { revenue, expenses, profit: revenue - expenses };
}

/**
 * Weeks are cut at the range's ends, so that the bars add up to its profit.
 * `firstWeekday` is 0 for Sunday.
 */
export function cashFlow(
  { payments, expenses }: CashRecords,
  range: DayRange,
  step: CashFlowStep,
  firstWeekday: number,
): CashFlowBar[] {
  const netByDay = new Map<Day, Milli>();
  const add = (day: Day, amount: Milli): void =>
    void netByDay.set(day, (netByDay.get(day) ?? 0) + amount);
  for (const payment of payments) add(payment.date, cashMoved(payment));
  for (const expense of expenses) add(expense.date, -expense.amount);

  const opensBar = (day: Day): boolean =>
    step === 'month'
      ? day.endsWith('-01')
      : new Date(day).getUTCDay() === firstWeekday;

  const bars: CashFlowBar[] = [];
  for (const day of daysOf(range)) {
    const bar = bars.at(-1);
    const net = netByDay.get(day) ?? 0;
    if (!bar || opensBar(day)) bars.push({ from: day, to: day, net });
    else Object.assign(bar, { to: day, net: bar.net + net });
  }
  return bars;
}

/** Among the bars that have begun, since one that is still to come is empty. */
export function bestAndWorst(
  bars: readonly CashFlowBar[],
  today: Day,
): { best: Milli; worst: Milli } | null {
  const nets = bars.filter(({ from }) => from <= today).map(({ net }) => net);
  return nets.length > 0
    ? { best: Math.max(...nets), worst: Math.min(...nets) }
    : null;
}
