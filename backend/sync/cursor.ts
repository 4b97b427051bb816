import { toInstant } from '@pbm/shared/dates/day';
import { Refusal } from '@pbm/shared/errors/Refusal';
import { and, eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Database } from '../db/Database';
import { issuedStamps } from '../db/models/issuedStamps';
import type { Owner } from '../db/models/users';

/** Microseconds since 1970. Every change of a record takes its owner's next one. */
export type Stamp = number;

/** The last write of an account. */
export type Head = Pick<Owner, 'stamp' | 'stampTag'>;

export interface Cursor {
  /** The account's last write when the cursor was given. */
  head: Head;
  /** The last change read: below the head while pages remain. */
  position: Stamp;
}

export const stampAt = (ms: number): Stamp => Math.floor(ms) * 1000;
export const newStampTag = (): number => randomInt(1e9);

const padded = (value: number, width: number): string =>
  String(value).padStart(width, '0');

/** An ISO instant whose last nine decimals are the tag, then `~position` between pages. */
export function formatCursor(
  { stamp, stampTag }: Head,
  position = stamp,
): string {
  const toMillisecond = toInstant(Math.floor(stamp / 1000)).slice(0, -1);
  const head = `${toMillisecond}${padded(stamp % 1000, 3)}${padded(stampTag, 9)}Z`;
  return position === stamp ? head : `${head}~${position}`;
}

export function parseCursor(text: string): Cursor | null {
  const [, instant, micro, tag, position] =
    /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3})(\d{3})(\d{9})Z(?:~(\d{1,16}))?$/.exec(
      text,
    ) ?? [];
  const stamp = stampAt(Date.parse(`${instant}Z`)) + Number(micro);
  if (Number.isNaN(stamp)) return null;
  return {
    head: { stamp, stampTag: Number(tag) },
    position: position ? Number(position) : stamp,
  };
}

/** Where a cursor stands. Refuses one that this database did not give to `owner`. */
export async function requireKnownCursor(
  db: Database,
  owner: Owner,
  text: string,
): Promise<Stamp> {
  const cursor = parseCursor(text);
  if (!cursor) throw new Refusal('cursor_unknown');
  const { stamp, stampTag } = cursor.head;
  if (stamp === owner.stamp && stampTag === owner.stampTag)
    return cursor.position;

  const [issued] = await db
    .select({ tag: issuedStamps.tag })
    .from(issuedStamps)
    .where(
      and(eq(issuedStamps.ownerId, owner.id), eq(issuedStamps.stamp, stamp)),
    );
  if (issued?.tag !== stampTag) throw new Refusal('cursor_unknown');
  return cursor.position;
}
