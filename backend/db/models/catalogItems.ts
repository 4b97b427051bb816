import type { CatalogType, DeliverableKind } from '@pbm/shared/records/kinds';
import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { recordColumns } from '../recordColumns';

export const catalogItems = pgTable(
  'catalogItems',
  {
    ...recordColumns,
    type: text().$type<CatalogType>().notNull(),
    kind: text().$type<DeliverableKind>(),
    name: text().notNull(),
    price: wideInteger().notNull(),
    cost: wideInteger().notNull(),
    archived: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
