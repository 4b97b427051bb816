import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/**
 * The database, or a transaction in it. Inside a transaction use only its own handle:
 * the embedded engine runs one transaction at a time, so the outer handle would wait forever.
 */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface OpenDatabase {
  db: Database;
  close(): Promise<void>;
}

/** Runs several reads against one moment of the database. */
export const inSnapshot = <T>(
  db: Database,
  read: (tx: Database) => Promise<T>,
): Promise<T> =>
  db.transaction(read, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
