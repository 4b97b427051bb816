import type { Meaning } from '@pbm/shared/model/imports/columnMeanings';
import type { Column } from './describeColumns';
import type { Table } from './findTable';
import { readNumber } from './numbers';
import type { Cell } from './Sheet';

const COMPARED_ROWS = 500;

function roughValue(cell: Cell | undefined): number {
  if (typeof cell === 'object') return cell.value;
  const values = readNumber(cell ?? '')?.values;
  return values?.['.'] ?? values?.[','] ?? 0;
}

const isSame = (a: number, b: number): boolean => Math.abs(a - b) < 0.005;

/** A balance above its row's amount cannot be that invoice's, if it is the one before plus that amount. */
function isRunning(balances: number[], amounts: number[]): boolean {
  const fits = balances.flatMap((balance, at) => {
    const amount = amounts[at] ?? 0;
    return amount > 0 && balance > amount
      ? isSame(balance, (balances[at - 1] ?? 0) + amount)
      : [];
  });
  return fits.filter(Boolean).length > fits.length / 2;
}

/** "Amount", "Amount due" and "Balance" each have two meanings. How a row's amounts add up tells which. */
export function withAmountsCompared(
  columns: Column[],
  { rows }: Table,
): Column[] {
  const all = (...meanings: Meaning[]): Column[] =>
    columns.filter(
      ({ meaning, values }) =>
        meaning && meanings.includes(meaning) && values.length > 0,
    );
  const under = (column: Column | undefined): number[] => {
    const index = column ? columns.indexOf(column) : -1;
    return rows
      .slice(0, COMPARED_ROWS)
      .map(({ cells }) => roughValue(cells[index]));
  };
  const [total, ...otherTotals] = all('total');

  function isBeforeTax(column: Column): boolean {
    if (otherTotals.length > 0 || all('subtotal').length > 0) return false;
    const [amounts, taxes] = [under(column), under(all('tax')[0])];
    return all('paid', 'balance').some((other) =>
      under(other).some((value, at) => {
        const tax = taxes[at] ?? 0;
        return tax > 0 && isSame(value, (amounts[at] ?? 0) + tax);
      }),
    );
  }

  function isWholePrice(column: Column): boolean {
    const isPriced = all('total', 'subtotal', 'lineTotal', 'unitPrice');
    if (isPriced.length > 0 || !/^(total|amount|amt)/i.test(column.heading))
      return false;
    const [due, paid] = [under(column), under(all('paid')[0])];
    const isPaidUp = (value: number, at: number): boolean =>
      value > 0 && isSame(value, due[at] ?? 0);
    const [first, second] = all('balance');
    return (
      paid.some(Boolean) &&
      paid.every((value, at) => value <= (due[at] ?? 0)) &&
      (second ? column === first : paid.some(isPaidUp))
    );
  }

  return columns.map((column) => {
    if (column.chosen) return column;
    if (column === total && isBeforeTax(column))
      return { ...column, meaning: 'subtotal' };
    if (column.meaning !== 'balance') return column;
    if (isWholePrice(column)) return { ...column, meaning: 'total' };
    return total && isRunning(under(column), under(total))
      ? { ...column, meaning: undefined, hint: 'running' }
      : column;
  });
}
