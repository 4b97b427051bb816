import type { PaymentKind, PaymentMethod } from '@pbm/shared/records/kinds';
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { recordColumns } from '../recordColumns';

/** Payments, refunds and credits. */
export const payments = pgTable(
  'payments',
  {
    ...recordColumns,
    documentId: uuid().notNull(),
    customerId: uuid().notNull(),
    kind: text().$type<PaymentKind>().notNull(),
    amount: wideInteger().notNull(),
    date: date().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    reference: text(),
    credited: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.customerId, table.ownerId),
    index().on(table.documentId, table.ownerId),
  ],
);
