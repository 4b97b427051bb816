import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { ownerColumns } from '../ownerColumns';

/** A device's sign-in. */
export const signIns = pgTable(
  'sessions',
  {
    ...ownerColumns,
    tokenHash: text().primaryKey(),
    id: uuid().notNull().defaultRandom(),
    name: text().notNull().default('Unnamed device'),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
    /** When it showed a code from the mailbox or the terminal. Null if another device let it in. */
    provedAt: instant(),
    /** The sign-in whose spare code let this one in, and all that let that one in. */
    cameFrom: uuid().array().notNull().default([]),
  },
  (table) => [index().on(table.ownerId)],
);

export type SignIn = typeof signIns.$inferSelect;
