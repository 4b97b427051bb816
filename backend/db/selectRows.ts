import type { SQL } from 'drizzle-orm';
import type { Database } from './Database';

/** The rows of a query written as SQL. Drizzle leaves their type to each driver, and both give `rows`. */
export const selectRows = async <Row>(
  db: Database,
  query: SQL,
): Promise<Row[]> => ((await db.execute(query)) as { rows: Row[] }).rows;
