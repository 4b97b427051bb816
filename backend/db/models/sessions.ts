import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { ownerColumns } from '../ownerColumns';

export const sessions = pgTable(
  'sessions',
  {
    ...ownerColumns,
    tokenHash: text().primaryKey(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
