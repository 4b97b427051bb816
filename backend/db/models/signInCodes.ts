import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** An address's current code, and the counts that outlast it. */
export const signInCodes = pgTable('signInCodes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  triesLeft: integer().notNull(),
  requests: integer().notNull(),
  requestsResetAt: instant().notNull(),
  failures: integer().notNull(),
  failuresResetAt: instant().notNull(),
});
