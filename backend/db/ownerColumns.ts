import { uuid } from 'drizzle-orm/pg-core';
import { users } from './models/users';

/** Deleting a user takes every row that they own. */
export const ownerColumns = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};
