import type { NumberKind } from '@pbm/shared/rules/documents/documentNumber';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../ownerColumns';

/** The highest serial given out for each kind of paper and year. */
export const numberCounters = pgTable(
  'numberCounters',
  {
    ...ownerColumns,
    kind: text().$type<NumberKind>().notNull(),
    year: integer().notNull(),
    serial: integer().notNull(),
    /** The last serial that the user chose to pass over. Unlike `serial`, it can go down again. */
    skippedTo: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.kind, table.year] })],
);
