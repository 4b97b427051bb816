import type { AlbumStatus } from '@pbm/shared/records/kinds';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, wideInteger } from '../columns';
import { recordColumns } from '../recordColumns';

export interface PageSize {
  width: number;
  height: number;
}

export const albums = pgTable(
  'albums',
  {
    ...recordColumns,
    orderId: uuid().notNull(),
    title: text().notNull(),
    status: text().$type<AlbumStatus>().notNull(),
    pageCount: integer(),
    sizeBytes: wideInteger().notNull(),
    error: text(),

    // The renderer's own. They are not part of the record, and record writes leave them alone.
    pages: jsonb().$type<PageSize[]>(),
    renderClaim: text(),
    renderLeaseUntil: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.orderId, table.ownerId),
  ],
);
