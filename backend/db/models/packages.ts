import type { PackageItem } from '@pbm/shared/records/types';
import { boolean, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { recordColumns } from '../recordColumns';

export const packages = pgTable(
  'packages',
  {
    ...recordColumns,
    name: text().notNull(),
    price: wideInteger().notNull(),
    items: jsonb().$type<PackageItem[]>().notNull(),
    archived: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
