import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { ownerColumns } from '../ownerColumns';

/** The saves and batches of the last months, so that one whose answer was lost counts once. */
export const acceptedSaves = pgTable(
  'acceptedSaves',
  {
    ...ownerColumns,
    key: text().notNull(),
    acceptedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.ownerId] }),
    index().on(table.ownerId, table.acceptedAt),
  ],
);
