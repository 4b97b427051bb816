import { uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './models/users';

/** Deleting a user takes every row that they own. */
export const ownerColumns = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** Clients choose ids, so an id is unique only within its owner. */
export const recordColumns = {
  ...ownerColumns,
  id: uuid().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
};
