import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { ownerColumns } from '../ownerColumns';

/** The last stamp of every write. A cursor that is not here comes from a history that a restore has undone. */
export const issuedStamps = pgTable(
  'issuedStamps',
  {
    ...ownerColumns,
    stamp: wideInteger().notNull(),
    /** Random, so that a stamp issued twice across a restore is still told apart. */
    tag: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.stamp] })],
);
