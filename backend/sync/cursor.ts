import { toInstant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { and, eq, gte } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Database } from '../db/Database';
import { sequenceRuns } from '../db/models/sequenceRuns';
import type { Owner } from '../db/models/users';

/** A place in the change log, in microseconds since 1970. Every change of a record takes its owner's next one. */
export type Sequence = number;

/** The last write of an account. */
export type Head = Pick<Owner, 'sequence' | 'runTag'>;

export interface Cursor {
  /** The account's last write when the cursor was given. */
  head: Head;
  /** The last change read: below the head while pages remain. */
  position: Sequence;
}

export const sequenceAt = (ms: number): Sequence => Math.floor(ms) * 1000;
export const newRunTag = (): number => randomInt(1e9);

const padded = (value: number, width: number): string =>
  String(value).padStart(width, '0');

/** An ISO instant whose last nine decimals are the tag, then `~position` between pages. */
export function formatCursor(
  { sequence, runTag }: Head,
  position = sequence,
): string {
  const toMillisecond = toInstant(Math.floor(sequence / 1000)).slice(0, -1);
  const head = `${toMillisecond}${padded(sequence % 1000, 3)}${padded(runTag, 9)}Z`;
  return position === sequence ? head : `${head}~${position}`;
}

export function parseCursor(text: string): Cursor | null {
  const [, instant, micro, tag, position] =
    /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3})(\d{3})(\d{9})Z(?:~(\d{1,16}))?$/.exec(
      text,
    ) ?? [];
  const sequence = sequenceAt(Date.parse(`${instant}Z`)) + Number(micro);
  if (Number.isNaN(sequence)) return null;
  return {
    head: { sequence, runTag: Number(tag) },
    position: position ? Number(position) : sequence,
  };
}

/** Whether this database has the write that `head` names. */
export async function isKnownHead(
  db: Database,
  owner: Owner,
  { sequence, runTag }: Head,
): Promise<boolean> {
  if (runTag === owner.runTag) return sequence <= owner.sequence;
  const runs = await db
    .select({ tag: sequenceRuns.tag })
    .from(sequenceRuns)
    .where(
      and(
        eq(sequenceRuns.ownerId, owner.id),
        gte(sequenceRuns.sequence, sequence),
        eq(sequenceRuns.tag, runTag),
      ),
    )
    .limit(1);
  return runs.length > 0;
}

/** Where a cursor stands. Refuses one that this database did not give to `owner`. */
export async function requireKnownCursor(
  db: Database,
  owner: Owner,
  text: string,
): Promise<Sequence> {
  const cursor = parseCursor(text);
  if (cursor && (await isKnownHead(db, owner, cursor.head))) {
    return cursor.position;
  }
  throw new Refusal('cursor_unknown');
}
