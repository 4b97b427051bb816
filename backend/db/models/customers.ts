import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { recordColumns } from '../recordColumns';

export const customers = pgTable(
  'customers',
  {
    ...recordColumns,
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: text(),
    notes: text().notNull(),
    deletedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
