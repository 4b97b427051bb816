import type { Instant } from '@pbm/shared/dates/day';
import type { Resource } from '@pbm/shared/records/resources';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { ownerColumns } from '../ownerColumns';

/** The `updatedAt` of the last edit of each field that has been edited. */
export type FieldEdits = Record<string, Instant>;

/** One row for every record that an owner has ever had. Syncs page through it, and it remembers removals. */
export const ledger = pgTable(
  'ledger',
  {
    ...ownerColumns,
    resource: text().$type<Resource>().notNull(),
    id: uuid().notNull(),
    stamp: wideInteger().notNull(),
    removed: boolean().notNull(),
    /** The record's size as JSON, so that a page can be cut before it is read. */
    bytes: integer().notNull(),
    fieldEdits: jsonb().$type<FieldEdits>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.resource, table.ownerId] }),
    index().on(table.ownerId, table.stamp),
  ],
);
