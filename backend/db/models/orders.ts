import type { OrderStatus } from '@pbm/shared/records/kinds';
import type { OrderEvent, OrderLine } from '@pbm/shared/records/types';
import {
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { recordColumns } from '../recordColumns';

export const orders = pgTable(
  'orders',
  {
    ...recordColumns,
    customerId: uuid().notNull(),
    title: text().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    date: date().notNull(),
    discount: wideInteger().notNull(),
    notes: text().notNull(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    events: jsonb().$type<OrderEvent[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.customerId, table.ownerId),
  ],
);
