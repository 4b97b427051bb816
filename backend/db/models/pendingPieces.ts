import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../ownerColumns';

/** A large write that is decided, and is being stored piece by piece. */
export const pendingPieces = pgTable(
  'pendingPieces',
  {
    ...ownerColumns,
    /** Counts down to 1, as the owner's `piecesLeft` does. */
    place: integer().notNull(),
    pieceCount: integer().notNull(),
    /** Changes as JSON, deflated and in base 64. */
    changes: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.place] })],
);
