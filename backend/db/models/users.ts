import type { EditTimes } from '@pbm/shared/model/requests/write';
import { MODELS } from '@pbm/shared/model/models';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, wideInteger } from '../columns';
import { columnsOf } from '../modelTable';

/** An account. Every write locks this row first. */
export const users = pgTable('users', {
  ...columnsOf(MODELS.me.fields),
  id: uuid().primaryKey(),
  email: text().notNull().unique(),

  editTimes: jsonb().$type<EditTimes>().notNull(),
  /** The newest row of `sequenceRuns`, kept here so that a sync with nothing new reads nothing else. */
  sequence: wideInteger().notNull(),
  runTag: integer().notNull(),
  /** When the last write arrived. It rises even while the clock stands still. */
  lastWriteAt: instant().notNull(),
});

export type Owner = typeof users.$inferSelect;
