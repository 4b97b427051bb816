import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { ownerColumns } from '../ownerColumns';

/**
 * Where each run of an account's writes ends. A run is all that one backend wrote between two starts
 * or restores. A cursor beyond the end of its run comes from a history that a restore has undone.
 */
export const sequenceRuns = pgTable(
  'sequenceRuns',
  {
    ...ownerColumns,
    sequence: wideInteger().notNull(),
    /** Random, so that a sequence number given out twice across a restore is still told apart. */
    tag: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.sequence] })],
);
