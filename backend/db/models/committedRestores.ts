import { pgTable, text } from 'drizzle-orm/pg-core';

/** A restore names its folder here in the transaction that replaces the accounts. See `settleRestores`. */
export const committedRestores = pgTable('committedRestores', {
  folder: text().primaryKey(),
});
