import { is, sql, type SQLWrapper } from 'drizzle-orm';
import { PgCustomColumn, type PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from './Database';
import { selectRows } from './selectRows';

/** A select of plain columns from one table. */
export interface Select<Row> extends SQLWrapper {
  _: { result: Row[]; selectedFields: object };
}

/**
 * The rows that awaiting `query` would give, each sent as one JSON value. The embedded engine's
 * driver takes several times as long to decode them cell by cell.
 */
export async function rowsAsJson<Row>(
  db: Database,
  query: Select<Row>,
): Promise<Row[]> {
  const fields = Object.entries(
    query._.selectedFields as Record<string, PgColumn>,
  ).map(([key, column]) => ({
    key,
    column,
    // JSON gives every other type as drizzle does.
    isCustom: is(column, PgCustomColumn),
  }));
  const names = sql.raw(fields.map(({ column }) => `"${column.name}"`).join());
  const found = await selectRows<{ cells: unknown[] }>(
    db,
    sql`select json_build_array(${names}) as cells from ${query} found`,
  );
  return found.map(({ cells }) => {
    const row: Record<string, unknown> = {};
    fields.forEach(({ key, column, isCustom }, index) => {
      const value = cells[index];
      row[key] =
        isCustom && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return row as Row;
  });
}
