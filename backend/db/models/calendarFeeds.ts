import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../ownerColumns';

/** An account's calendar feed. Its address follows from the id and the signing key, so no table holds it. */
export const calendarFeeds = pgTable(
  'calendarFeeds',
  { ...ownerColumns, id: uuid().notNull().unique() },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);
