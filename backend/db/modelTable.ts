import type { Field, Fields, ValueOf } from '@pbm/shared/model/Field';
import { earlierValue } from '@pbm/shared/model/fillFields';
import type { $Type, NotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgColumnBuilderBase,
  type PgJsonbBuilderInitial,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { instant, wideInteger } from './columns';

interface Column extends PgColumnBuilderBase {
  notNull(): Column;
  default(value: unknown): Column;
}

const COLUMN_TYPES: Record<Field['kind'], () => Column> = {
  text,
  flag: boolean,
  id: uuid,
  day: date,
  instant,
  integer,
  wideInteger,
  amount: wideInteger,
  rate: integer,
  json: jsonb,
};

type ColumnOf<Value> = null extends Value
  ? $Type<PgJsonbBuilderInitial<''>, NonNullable<Value>>
  : NotNull<$Type<PgJsonbBuilderInitial<''>, Value>>;

export type ColumnsOf<F extends Fields> = {
  -readonly [Name in keyof F]: ColumnOf<ValueOf<F[Name]>>;
};

// The column's default is what a migration gives the rows that are already there.
function columnOf(field: Field): Column {
  const column = COLUMN_TYPES[field.kind]();
  const value = earlierValue(field);
  if (!field.nullable) column.notNull();
  if (value != null) column.default(value);
  return column;
}

/** A column for each field of a model. */
export const columnsOf = <F extends Fields>(fields: F): ColumnsOf<F> =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, columnOf(field)]),
  ) as ColumnsOf<F>;

type KeyColumns = Record<'ownerId' | 'id', ExtraConfigColumn>;

/** A resource's key, and an index for each link. Clients choose ids, so an id is unique only within its owner. */
export const keysOf = (
  fields: Fields,
  table: KeyColumns,
): PgTableExtraConfigValue[] => [
  primaryKey({ columns: [table.ownerId, table.id] }),
  ...Object.entries(table)
    .filter(([name]) => fields[name]?.link)
    .map(([, column]) => index().on(column, table.ownerId)),
];
