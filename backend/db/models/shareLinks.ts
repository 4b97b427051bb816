import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { recordColumns } from '../recordColumns';

export const shareLinks = pgTable(
  'shareLinks',
  {
    ...recordColumns,
    albumId: uuid().notNull(),
    token: text().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
    views: integer().notNull(),
    lastViewedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.albumId, table.ownerId),
    uniqueIndex().on(table.token),
  ],
);
