import type { Resource } from '@pbm/shared/model/records/resources';
import type { EditTimes } from '@pbm/shared/model/requests/write';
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

/** One row for every record that an owner has ever had. Syncs page through it, and it remembers removals. */
export const changeLog = pgTable(
  'changeLog',
  {
    ...ownerColumns,
    resource: text().$type<Resource>().notNull(),
    id: uuid().notNull(),
    sequence: wideInteger().notNull(),
    removed: boolean().notNull(),
    /** The record's size as JSON, so that a page can be cut before it is read. */
    bytes: integer().notNull(),
    editTimes: jsonb().$type<EditTimes>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.resource, table.ownerId] }),
    index().on(table.ownerId, table.sequence),
  ],
);
