import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** An address's current code, which follows from the seed and the signing key. */
export const signInCodes = pgTable('signInCodes', {
  email: text().primaryKey(),
  seed: text().notNull(),
  expiresAt: instant().notNull(),
});

/** How often something was tried for an address. Counts outlast its codes. */
export const signInCounts = pgTable(
  'signInCounts',
  {
    email: text().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    resetAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.name] })],
);
