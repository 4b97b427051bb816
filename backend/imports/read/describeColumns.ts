import type {
  Columns,
  Meaning,
} from '@pbm/shared/model/imports/columnMeanings';
import { withAmountsCompared } from './compareAmounts';
import { isDate } from './dates';
import type { Table } from './findTable';
import { matchHeading, type HeadingMatch } from './headings';
import { readNumber } from './numbers';
import { cutTo, filledTexts, textOf } from './Sheet';
import { readRowType, readStatus, readYesOrNo } from './words';

export interface Column extends Partial<HeadingMatch> {
  heading: string;
  /** Its first few different values. */
  values: string[];
  /** True where it is empty in a row that lists something. */
  hasGaps: boolean;
  /** True once the user has said what it means. */
  chosen?: boolean;
}

const SAMPLED_VALUES = 200;
const SAMPLE_LENGTH = 80;

function sample({ rows }: Table, index: number): string[] {
  const values = new Set<string>();
  for (const { cells } of rows) {
    const text = textOf(cells[index]);
    if (/[\p{L}\d✓✔]/u.test(text)) values.add(cutTo(text, SAMPLE_LENGTH));
    if (values.size === SAMPLED_VALUES) break;
  }
  return [...values];
}

const hasGaps = ({ rows }: Table, index: number): boolean =>
  rows
    .slice(0, SAMPLED_VALUES)
    .some((row) => !row.cells[index] && filledTexts(row).length > 2);

export const mostly = (
  values: string[],
  fits: (text: string) => unknown,
): boolean => values.filter(fits).length > values.length / 2;

const AMOUNT_MEANING =
  /total|tax$|discount$|^paid$|^deposit$|credited|balance$|refunded|tip|unapplied|price/i;
const DATE_IN_DIGITS = /^\d{1,2}[-/. ]+\d{1,2}[-/. ]+\d{2,4}\b/;

// Rows are matched by e-mail, so one that is not the customer's would join strangers.
const SOMEONE_ELSE =
  /supplier|vendor|seller|merchant|studio|owner|staff|employee|sales|photographer|planner|venue|user|member|assign|creat|modif|sender|refer|^(to|b?cc)\b/i;

/** Some headings mean one thing or another by what stands under them. */
function meaningByValues({
  heading,
  meaning,
  hint,
  values,
}: Column): Meaning | undefined {
  const isFlag = mostly(values, readYesOrNo);
  if (
    hint === 'deposit' &&
    (mostly(values, isDate) || mostly(values, readStatus))
  )
    return 'depositPaid';
  if (meaning === 'discount' && mostly(values, (text) => text.includes('%')))
    return 'discountRate';
  if (meaning === 'paid' && mostly(values, isDate)) return 'paidDate';
  if (meaning && AMOUNT_MEANING.test(meaning) && mostly(values, isDate))
    return /due/i.test(heading) ? 'dueDate' : undefined;
  if (meaning === 'item' && mostly(values, (text) => /^inv\W?\d+$/i.test(text)))
    return 'invoiceNumber';
  if (meaning === 'paid' && mostly(values, readStatus)) return 'status';
  if (meaning === 'openingBalance' && isFlag) return 'broughtForward';
  if (meaning === 'refunded' && isFlag) return undefined;
  if (meaning === 'tax' && mostly(values, (text) => text.includes('%')))
    return 'taxRate';
  if (meaning === 'tax' && !mostly(values, readNumber)) return undefined;
  if (meaning === 'type' && !values.some(readRowType)) return undefined;
  if (meaning === 'dueDate' && /^(payment |invoice )?due$/i.test(heading))
    return values.some(isDate) ? meaning : 'balance';
  const isEmail = mostly(values, (text) => /^\S+@\S+\.\S+$/.test(text));
  if (
    isEmail &&
    (meaning ? /^contact$/i.test(heading) : !SOMEONE_ELSE.test(heading))
  )
    return 'email';
  return meaning;
}

/** A report may leave the heading above its customers empty. */
function withNameColumn(columns: Column[], { rows }: Table): Column[] {
  const [first, ...rest] = columns;
  if (first?.heading !== 'Column 1' || first.chosen) return columns;
  const namesSomeone = columns.some(({ meaning = '' }) =>
    /^customer$|Name$|company/.test(meaning),
  );
  // A name that stands alone in its row heads a group of rows instead.
  const hasNames = rows.some(
    (row) =>
      /^(?!total)\p{L}/iu.test(textOf(row.cells[0])) &&
      filledTexts(row).length > 1,
  );
  return hasNames && !namesSomeone
    ? [{ ...first, meaning: 'customer' }, ...rest]
    : columns;
}

/** Each column with what it might mean. Several may still claim one meaning. */
export function describeColumns(table: Table, chosen: Columns = {}): Column[] {
  const columns = table.headings.map((heading, index): Column => {
    const match = matchHeading(heading);
    const seen = {
      heading,
      values: sample(table, index),
      hasGaps: hasGaps(table, index),
    };
    const column = { ...seen, ...match };
    const choice = Object.hasOwn(chosen, heading) ? chosen[heading] : undefined;
    const meaning = meaningByValues(column);
    if (choice === undefined) return { ...column, meaning };
    // A guess that is sent back keeps what its heading hints at.
    return choice === meaning
      ? { ...column, meaning, chosen: true }
      : { ...seen, meaning: choice ?? undefined, chosen: true };
  });
  return withAmountsCompared(withNameColumn(columns, table), table);
}

/** The different texts that show how a table spells its dates and its amounts. */
export function datesAndAmounts(
  { rows }: Table,
  columns: Column[],
): { dates: string[]; amounts: string[] } {
  const under = (isWanted: (column: Column) => boolean): string[] => {
    const cells = columns.flatMap((column, index) =>
      isWanted(column) ? rows.map((row) => row.cells[index]) : [],
    );
    return [...new Set(cells)].filter((cell) => typeof cell === 'string');
  };
  return {
    dates: under(({ meaning, heading, values }) =>
      meaning
        ? /^date$|Date$|Paid$|Due$/.test(meaning)
        : /date|created/i.test(heading) &&
          values.some((each) => DATE_IN_DIGITS.test(each)),
    ),
    amounts: under(({ meaning = '' }) => AMOUNT_MEANING.test(meaning)),
  };
}
