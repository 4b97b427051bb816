import { completeRecord } from '@pbm/shared/model/fillFields';
import { and, eq } from 'drizzle-orm';
import { promisify } from 'node:util';
import { deflateRaw, inflateRawSync } from 'node:zlib';
import type { Database } from '../db/Database';
import { pendingPieces } from '../db/models/pendingPieces';
import type { Owner } from '../db/models/users';
import type { LoggedChange } from './storeChanges';
import type { LockedAccount } from './withOwner';

// The embedded database has one connection, so one long transaction would stop every account.
// A large write is therefore decided in one short transaction, which files all of its changes, and
// then stored in pieces. Whoever opens the account stores the pieces that are left first. So nobody
// sees a part of it, and after a crash the next request finishes it.

const PIECE_RECORDS = 500;

/** A write, ready to be decided. The first piece is stored with the decision. */
export interface Pieces {
  first: LoggedChange[];
  packed: string[];
}

export async function cutIntoPieces(changes: LoggedChange[]): Promise<Pieces> {
  const packed: string[] = [];
  for (let at = PIECE_RECORDS; at < changes.length; at += PIECE_RECORDS) {
    const json = JSON.stringify(changes.slice(at, at + PIECE_RECORDS));
    packed.push(
      (await promisify(deflateRaw)(json, { level: 1 })).toString('base64'),
    );
  }
  return { first: changes.slice(0, PIECE_RECORDS), packed };
}

/** Once this transaction commits, the whole write stands. */
export async function commitPieces(
  { tx, owner, commit }: LockedAccount,
  { first, packed }: Pieces,
  ownerColumns: Partial<Owner> = {},
): Promise<void> {
  const pieceCount = packed.length;
  if (pieceCount > 0) {
    await tx.insert(pendingPieces).values(
      packed.map((changes, index) => ({
        ownerId: owner.id,
        place: pieceCount - index,
        pieceCount,
        changes,
      })),
    );
  }
  await commit(first, { owner: { ...ownerColumns, piecesLeft: pieceCount } });
}

export async function storeNextPiece({
  tx,
  owner,
  commit,
}: LockedAccount): Promise<void> {
  const [piece] = await tx
    .delete(pendingPieces)
    .where(
      and(
        eq(pendingPieces.ownerId, owner.id),
        eq(pendingPieces.place, owner.piecesLeft),
      ),
    )
    .returning();
  if (!piece) throw new Error('A piece of a large write is missing.');
  const changes = JSON.parse(
    inflateRawSync(Buffer.from(piece.changes, 'base64')).toString(),
  ) as LoggedChange[];
  // An upgrade may have come between a crash and this request.
  const completed = changes.map((change) => ({
    ...change,
    record: change.record && completeRecord(change.resource, change.record),
  }));
  await commit(completed as LoggedChange[], {
    owner: { piecesLeft: piece.place - 1 },
  });
}

/** How much of an account's large write is stored, from 0 to 1, or null if none is under way. */
export async function progressOfPieces(
  db: Database,
  ownerId: string,
): Promise<number | null> {
  const { place, pieceCount } = pendingPieces;
  const left = await db
    .select({ place, pieceCount })
    .from(pendingPieces)
    .where(eq(pendingPieces.ownerId, ownerId));
  return left[0] ? 1 - left.length / (left[0].pieceCount + 1) : null;
}
