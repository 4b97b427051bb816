import type { Field, Fields } from '../../model/Field';
import { asWords } from '../../helpers/asWords';
import type { Cell } from './toCsv';

type Values = Record<string, unknown>;

export interface Column<Row = Values> {
  heading: string;
  cell: (row: Row) => Cell;
}

/** A CSV file's name, without its ending, and contents. */
export interface Table {
  name: string;
  headings: string[];
  rows: Cell[][];
}

export interface Layout<Row> {
  name: string;
  /** What one record is called, in headings and in the names of its lists' files. */
  noun: string;
  /** Columns that come first, and that no field holds. */
  leading?: Column<Row>[];
  /** Headings for the fields whose names would not do. Null leaves a field out. */
  headings?: Partial<Record<keyof Row, string | null>>;
}

function cellOf({ kind }: Field, value: unknown): Cell {
  if (value == null) return null;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (kind === 'json') return JSON.stringify(value);
  if (typeof value !== 'number') return value as string;
  return kind === 'amount' || kind === 'rate' ? value : { count: value };
}

const headingOf = (name: string): string =>
  asWords(name)
    .replace('Tax id', 'Tax number')
    .replace(/\b(e)mail/i, '$1-mail')
    .replace(/\bid(s?)\b/i, 'ID$1');

/** A field of a record, or of an object within it. */
interface Leaf {
  heading: string;
  field: Field;
  read: (values: Values) => unknown;
}

function leavesOf(
  fields: Fields,
  headings: Record<string, string | null | undefined>,
): Leaf[] {
  return Object.entries(fields).flatMap(([name, field]): Leaf[] => {
    const heading = name in headings ? headings[name] : headingOf(name);
    if (!heading) return [];
    if (!field.parts || field.list) {
      return [{ heading, field, read: (values) => values[name] }];
    }
    return leavesOf(field.parts, {}).map((part) => ({
      heading: `${heading}: ${part.heading}`,
      field: part.field,
      read: (values) => values[name] && part.read(values[name] as Values),
    }));
  });
}

const fileName = (words: string): string =>
  words.toLowerCase().replace(/[^a-z]+/g, '-');

/** A column for every field of the model, and a further table for each of its lists, so that a new field is exported unasked. */
export function modelTables<Row extends Values>(
  fields: Fields,
  records: readonly Row[],
  { name, noun, leading = [], headings = {} }: Layout<Row>,
): Table[] {
  const key = `${noun} ID`;
  const leaves = leavesOf(fields, { id: key, ...headings });
  const cellsOf = (plain: Leaf[], values: Values): Cell[] =>
    plain.map(({ field, read }) => cellOf(field, read(values)));
  const headingsOf = (columns: { heading: string }[]): string[] =>
    columns.map(({ heading }) => heading);

  const plain = leaves.filter(({ field }) => !field.list);
  const own = {
    name,
    headings: headingsOf([...leading, ...plain]),
    rows: records.map((record) => [
      ...leading.map(({ cell }) => cell(record)),
      ...cellsOf(plain, record),
    ]),
  };
  const lists = leaves
    .filter(({ field }) => field.list)
    .map(({ heading, field, read }) => {
      const parts = leavesOf(field.parts ?? {}, {});
      return {
        name: fileName(`${noun} ${heading}`),
        headings: [key, ...headingsOf(parts)],
        rows: records.flatMap((record) =>
          ((read(record) ?? []) as Values[]).map((item) => [
            record.id as string,
            ...cellsOf(parts, item),
          ]),
        ),
      };
    });
  return [own, ...lists.filter(({ rows }) => rows.length > 0)];
}
