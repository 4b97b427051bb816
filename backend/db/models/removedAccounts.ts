import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** The ids of deleted accounts, kept so that their other devices can be told and no restore brings them back. */
export const removedAccounts = pgTable('removedAccounts', {
  id: uuid().primaryKey(),
});
