import { MODELS } from '@pbm/shared/model/models';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, wideInteger } from '../columns';
import { columnsOf } from '../modelTable';
import type { FieldEdits } from './ledger';

/** An account. Every write locks this row first. */
export const users = pgTable('users', {
  ...columnsOf(MODELS.me.fields),
  id: uuid().primaryKey(),
  email: text().notNull().unique(),

  fieldEdits: jsonb().$type<FieldEdits>().notNull(),
  /** The newest row of `issuedStamps`, kept here so that a sync with nothing new reads nothing else. */
  stamp: wideInteger().notNull(),
  stampTag: integer().notNull(),
  /** When the last write arrived. It rises even while the clock stands still. */
  lastWriteAt: instant().notNull(),
});

export type Owner = typeof users.$inferSelect;
