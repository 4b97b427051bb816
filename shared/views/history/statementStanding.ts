import type { Day } from '../../helpers/dates/day';
import { formatDay } from '../../helpers/dates/formatDate';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { Statement, StatementScope } from './customerStatement';

export interface StandingLine {
  label: string;
  amount: Milli;
}

/** How a statement ends: what is to pay, and when. */
export interface Standing {
  /** The parts of `result`. Those of 0 are left out. */
  parts: StandingLine[];
  /** Below 0 when the client is in credit. */
  left: Milli;
  result: StandingLine;
  /** On one order's statement, held money stands apart, since it may be meant for another. */
  apart: StandingLine[];
}

const MOST_DATES = 6;

function laterLines(later: Statement['due']): StandingLine[] {
  const byDay = new Map<Day, Milli>();
  for (const [day, amount] of later) {
    byDay.set(day, (byDay.get(day) ?? 0) + amount);
  }
  return byDay.size > MOST_DATES
    ? [{ label: 'Due later', amount: sumBy(later, ([, amount]) => amount) }]
    : Array.from(byDay, ([day, amount]) => ({
        label: `Due ${formatDay(day)}`,
        amount,
      }));
}

const notZero = (lines: StandingLine[]): StandingLine[] =>
  lines.filter(({ amount }) => amount !== 0);

export function statementStanding(
  { due, toInvoice, held }: Statement,
  { orderId }: StatementScope,
  today: Day,
): Standing {
  const owed = [
    {
      label: 'Due now',
      amount: sumBy(due, ([day, amount]) => (day <= today ? amount : 0)),
    },
    ...laterLines(due.filter(([day]) => day > today)),
    { label: 'Still to invoice', amount: toInvoice },
  ];
  const [deducted, apart] = orderId ? [0, held] : [held, 0];
  const left = sumBy(owed, ({ amount }) => amount) - deducted;
  return {
    parts: notZero([...owed, { label: 'Less held for you', amount: deducted }]),
    left,
    result: {
      label: left < 0 ? 'In credit' : 'Left to pay',
      amount: Math.abs(left),
    },
    apart: notZero([{ label: 'Held for you, not yet used', amount: apart }]),
  };
}
