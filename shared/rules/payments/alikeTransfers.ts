import { daysBetween, type Day } from '../../helpers/dates/day';
import { searchWords } from '../../helpers/foldText';
import { sumBy, type Milli } from '../../helpers/money/amount';
import type { Payment } from '../../model/records/types';
import { cashMoved } from './rowFigures';
import { groupByTransfer, type Transfer } from './transfers';

const DAYS_APART = 3;

/** Money that moved, whether or not it has been recorded. */
export interface MovedMoney {
  /** Below 0 where it went out. */
  cash: Milli;
  date: Day;
  paidBy?: string | null;
  reference?: string | null;
}

export const moneyMovedBy = (transfer: Transfer): MovedMoney => ({
  ...transfer[0],
  cash: sumBy(transfer, cashMoved),
});

const gist = (text?: string | null): string =>
  searchWords(text ?? '')
    .join('')
    .replace(/[.,#/_-]/g, '');

const contradicts = (a: string, b: string): boolean =>
  a !== '' && b !== '' && a !== b;

const areAlike = (a: MovedMoney, b: MovedMoney): boolean =>
  a.cash !== 0 &&
  a.cash === b.cash &&
  Math.abs(daysBetween(a.date, b.date)) <= DAYS_APART &&
  !contradicts(gist(a.paidBy), gist(b.paidBy)) &&
  !contradicts(gist(a.reference), gist(b.reference));

/** The transfers among one customer's `rows` that may be the same money as `moved`. */
export const alikeTransfers = (
  moved: MovedMoney,
  rows: readonly Payment[],
): Transfer[] =>
  groupByTransfer(rows).filter((each) => areAlike(moved, moneyMovedBy(each)));
