import { randomUUID } from 'node:crypto';
import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/Database';
import { albums } from '../db/models/albums';
import type { AlbumKey } from './albumFiles';

/** One backend's right to render one album. It lapses by itself if that backend dies. */
export interface Claim extends AlbumKey {
  renderClaim: string;
}

export const RENEW_EVERY_MS = 5000;

// By the database's clock, which all backends share.
const LEASE_END = sql`now() + interval '30 seconds'`;

export const NO_CLAIM = { renderClaim: null, renderLeaseUntil: null };

export const heldBy = ({ ownerId, id, renderClaim }: Claim): SQL | undefined =>
  and(
    eq(albums.ownerId, ownerId),
    eq(albums.id, id),
    eq(albums.renderClaim, renderClaim),
  );

/** Claims the oldest album that waits to be rendered, if there is one. */
export async function claimNextAlbum(db: Database): Promise<Claim | undefined> {
  const key = { ownerId: albums.ownerId, id: albums.id };
  const waiting = db
    .select(key)
    .from(albums)
    .where(
      and(
        eq(albums.status, 'processing'),
        or(
          isNull(albums.renderLeaseUntil),
          lt(albums.renderLeaseUntil, sql`now()`),
        ),
      ),
    )
    .orderBy(albums.createdAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const renderClaim = randomUUID();
  const [album] = await db
    .update(albums)
    .set({ renderClaim, renderLeaseUntil: LEASE_END })
    .where(sql`(${albums.ownerId}, ${albums.id}) = ${waiting}`)
    .returning(key);
  return album && { ...album, renderClaim };
}

/** False when the album is gone, or another backend has taken it over. */
export async function renewClaim(db: Database, claim: Claim): Promise<boolean> {
  const held = await db
    .update(albums)
    .set({ renderLeaseUntil: LEASE_END })
    .where(heldBy(claim))
    .returning({ id: albums.id });
  return held.length > 0;
}

export async function releaseClaim(db: Database, claim: Claim): Promise<void> {
  await db.update(albums).set(NO_CLAIM).where(heldBy(claim));
}
