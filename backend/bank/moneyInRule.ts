import { foldText } from '@pbm/shared/helpers/foldText';
import { quoted } from '../imports/read/problems';
import { textOf, type Row } from '../imports/read/Sheet';
import { MARK_IN } from './bankWords';
import { roughValue, type Column } from './findColumns';

/** One way of telling which rows of a statement are money in. */
export interface MoneyInRule {
  id: string;
  text: string;
  /** Where the amount is. */
  column: Column;
  isIn: (value: number, row: Row) => boolean;
}

const bySign = (column: Column, sign: 1 | -1): MoneyInRule => ({
  id: `${sign > 0 ? 'positive' : 'negative'} ${column.index + 1}`,
  text: `${sign > 0 ? 'The' : 'The negative'} amounts under ${quoted(column.heading)}`,
  column,
  isIn: (value) => value * sign > 0,
});

const byMark = (
  column: Column,
  mark: Column,
  test: (text: string) => boolean,
): MoneyInRule => ({
  ...bySign(column, 1),
  isIn: (_, { cells }) => test(foldText(textOf(cells[mark.index]))),
});

/** A column with two short values may be a mark in a language that is not known here. */
const byUnknownMarks = (column: Column, columns: Column[]): MoneyInRule[] =>
  columns.flatMap((mark) => {
    const values = [...new Set(mark.sample)];
    const mayBeMark =
      mark.meaning === 'text' &&
      values.length === 2 &&
      values.every((text) => /^\D{1,12}$/.test(text));
    return (mayBeMark ? values : []).map((value) => ({
      ...byMark(column, mark, (text) => text === foldText(value)),
      id: `marked ${column.index + 1} ${mark.index + 1} ${value}`,
      text: `The rows with ${quoted(value)} under ${quoted(mark.heading)}`,
    }));
  });

/** The rule that the file itself gives, or else those to choose from. */
export function moneyInRule(
  columns: Column[],
  rows: Row[],
): MoneyInRule | MoneyInRule[] {
  const has = ({ index }: Column, test: (text: string) => boolean): boolean =>
    rows.some(({ cells }) => test(textOf(cells[index])));
  const hasSign = (column: Column, sign: 1 | -1): boolean =>
    has(column, (text) => (roughValue(text) ?? 0) * sign > 0);
  const asWritten = (column: Column): MoneyInRule =>
    bySign(column, hasSign(column, 1) ? 1 : -1);

  const moneyIn = columns.find(({ meaning }) => meaning === 'moneyIn');
  if (moneyIn) return bySign(moneyIn, 1);
  const amounts = columns.filter(({ meaning }) => meaning === 'amount');
  const [amount] = amounts;
  if (!amount || amounts.length > 1) return amounts.map(asWritten);

  if (has(amount, (text) => /cr\b/i.test(text)))
    return byMark(amount, amount, (text) => /cr\b/.test(text));
  if (has(amount, (text) => /(?<!i)dr\b/i.test(text)))
    return byMark(amount, amount, (text) => !/dr\b/.test(text));
  if (hasSign(amount, 1) && hasSign(amount, -1)) return bySign(amount, 1);
  const mark = columns.find(({ meaning }) => meaning === 'mark');
  if (mark) return byMark(amount, mark, (text) => MARK_IN.test(text));
  return [...byUnknownMarks(amount, columns), asWritten(amount)];
}
