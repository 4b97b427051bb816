import type { DocumentKind, DocumentStatus } from '@pbm/shared/records/kinds';
import type { BillTo, DocumentLine } from '@pbm/shared/records/types';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, wideInteger } from '../columns';
import { recordColumns } from '../recordColumns';

/** Quotations and invoices. */
export const documents = pgTable(
  'documents',
  {
    ...recordColumns,
    kind: text().$type<DocumentKind>().notNull(),
    number: text().notNull(),
    status: text().$type<DocumentStatus>().notNull(),
    customerId: uuid().notNull(),
    orderId: uuid(),
    orderTitle: text().notNull(),
    sourceQuotationId: uuid(),
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    lines: jsonb().$type<DocumentLine[]>().notNull(),
    discount: wideInteger().notNull(),
    taxRate: integer().notNull(),
    total: wideInteger().notNull(),
    notes: text().notNull(),
    sentAt: instant(),
    billTo: jsonb().$type<BillTo>().notNull(),
    billToFixed: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.customerId, table.ownerId),
    index().on(table.orderId, table.ownerId),
    uniqueIndex().on(table.number, table.ownerId),
  ],
);
