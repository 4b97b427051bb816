import type { ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { ownerColumns } from '../ownerColumns';

/** The saves and batches of the last months, so that one that is sent again gets the same answer. */
export const answeredSaves = pgTable(
  'answeredSaves',
  {
    ...ownerColumns,
    key: text().notNull(),
    answeredAt: instant().notNull(),
    /** Null where the save was accepted. */
    error: jsonb().$type<ErrorBody>(),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.ownerId] }),
    index().on(table.ownerId, table.answeredAt),
  ],
);
