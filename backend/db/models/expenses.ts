import {
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { recordColumns } from '../recordColumns';

export const expenses = pgTable(
  'expenses',
  {
    ...recordColumns,
    orderId: uuid(),
    amount: wideInteger().notNull(),
    category: text().notNull(),
    date: date().notNull(),
    note: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.orderId, table.ownerId),
  ],
);
