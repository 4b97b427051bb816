import type { DocumentKind } from '@pbm/shared/model/records/kinds';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../ownerColumns';

/** The highest serial given out for each kind of document and year. */
export const numberCounters = pgTable(
  'numberCounters',
  {
    ...ownerColumns,
    kind: text().$type<DocumentKind>().notNull(),
    year: integer().notNull(),
    serial: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.kind, table.year] })],
);
