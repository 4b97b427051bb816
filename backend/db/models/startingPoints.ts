import type { ModelName } from '@pbm/shared/model/models';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { wideInteger } from '../columns';
import { ownerColumns } from '../ownerColumns';

/**
 * Records as a restore left them, or as a device last uploaded them. Against these, a recovery
 * tells what was lost from what has been done since.
 */
export const startingPoints = pgTable(
  'startingPoints',
  {
    ...ownerColumns,
    /** The restore that left the record, or the history that it was uploaded from. */
    source: text().notNull(),
    resource: text().$type<ModelName>().notNull(),
    id: uuid().notNull(),
    /** The account's last write in that source. */
    sequence: wideInteger().notNull(),
    /** Null for a record that was deleted. */
    record: jsonb().$type<object>(),
  },
  (table) => [
    primaryKey({
      columns: [table.ownerId, table.source, table.resource, table.id],
    }),
  ],
);
