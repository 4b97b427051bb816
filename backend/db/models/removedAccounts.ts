import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** Deleted accounts whose album files may still be on disk. A row goes once they have. */
export const removedAccounts = pgTable('removedAccounts', {
  id: uuid().primaryKey(),
});
