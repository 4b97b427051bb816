import type { ThemeChoice } from '@pbm/shared/records/kinds';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, wideInteger } from '../columns';
import type { FieldEdits } from './ledger';

/** An account. Every write locks this row first. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  businessName: text().notNull(),
  businessAddress: text().notNull(),
  businessPhone: text().notNull(),
  businessEmail: text().notNull(),
  taxId: text().notNull(),
  paymentInstructions: text().notNull(),
  currency: text().notNull(),
  currencyConfirmed: boolean().notNull(),
  defaultTaxRate: integer().notNull(),
  reminderLeads: jsonb().$type<number[]>().notNull(),
  dueReminderLeads: jsonb().$type<number[]>().notNull(),
  theme: text().$type<ThemeChoice>().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),

  fieldEdits: jsonb().$type<FieldEdits>().notNull(),
  /** The newest row of `issuedStamps`, kept here so that a sync with nothing new reads nothing else. */
  stamp: wideInteger().notNull(),
  stampTag: integer().notNull(),
  /** When the last write arrived. It rises even while the clock stands still. */
  lastWriteAt: instant().notNull(),
});

export type Owner = typeof users.$inferSelect;
