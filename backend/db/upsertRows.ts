import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const names = (columns: readonly string[], prefix = ''): SQL =>
  sql.raw(columns.map((name) => `${prefix}"${name}"`).join(', '));

/** Any number of rows as one parameter, from a JSON array whose keys are the column names. */
export const insertJson = (table: SQLWrapper, json: string): SQL =>
  sql`insert into ${table} select * from jsonb_populate_recordset(null::${table}, ${json}::text::jsonb)`;

/** Inserts `rows`. Where one's `key` is taken, overwrites just the `updated` columns. */
export const upsertRows = (
  table: SQLWrapper,
  rows: readonly object[],
  key: readonly string[],
  updated: readonly string[],
): SQL =>
  sql`${insertJson(table, JSON.stringify(rows))}
    on conflict (${names(key)})
    do update set (${names(updated)}) = row(${names(updated, 'excluded.')})`;
