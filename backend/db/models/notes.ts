import {
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { recordColumns } from '../recordColumns';

export const notes = pgTable(
  'notes',
  {
    ...recordColumns,
    customerId: uuid().notNull(),
    orderId: uuid(),
    date: date().notNull(),
    text: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.customerId, table.ownerId),
    index().on(table.orderId, table.ownerId),
  ],
);
